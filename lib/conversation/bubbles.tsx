import type { ReactElement, ReactNode } from 'react';

import { Text, View } from '../platform/primitives';

export function LearnerBubble({ text }: { text: string }): ReactElement {
  return (
    <View className="mt-2 max-w-[85%] self-end rounded-card bg-accent px-3 py-2">
      <Text className="text-base text-on-accent">{text}</Text>
    </View>
  );
}

export function ReplyBubble({
  children,
  actions,
}: {
  children: ReactNode;
  actions: ReactNode;
}): ReactElement {
  return (
    <View className="mt-2 max-w-[92%] self-start rounded-card bg-card">
      <View className="gap-1 px-3 pt-2">{children}</View>
      <View className="-mt-1 flex-row">{actions}</View>
    </View>
  );
}

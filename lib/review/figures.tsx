import type { ReactElement } from 'react';

import { Text, View } from '../platform/primitives';

/** A row of violet numbers, each above its name. */
export function Figures({
  figures,
}: {
  figures: { label: string; value: number }[];
}): ReactElement {
  return (
    <View role="list" className="flex-row flex-wrap">
      {figures.map(({ label, value }) => (
        <View key={label} role="listitem" className="min-w-[33%] grow items-center px-1">
          <Text className="text-2xl font-bold text-link">{value}</Text>
          <Text className="text-center text-sm text-muted">{label}</Text>
        </View>
      ))}
    </View>
  );
}

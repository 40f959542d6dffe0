import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { Text, View } from '../platform/primitives';
import type { Answer } from './round';
import { scoreLook } from './score-look';

interface AttemptRowProps {
  answer: Answer;
  aside?: string;
}

export function AttemptRow({
  answer: { id, input, output },
  aside,
}: AttemptRowProps): ReactElement {
  return (
    <Touchable
      role="link"
      className="-mt-px flex-row items-center gap-3 border-t border-rule py-3 pl-3 pr-4"
      onPress={() => router.push({ pathname: '/practice/[id]', params: { id } })}
    >
      <Text className={`min-w-10 text-center text-xl font-bold ${scoreLook(output.score).text}`}>
        {output.score}
      </Text>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text className="shrink text-base font-semibold text-ink">{input.word}</Text>
          <Text className="text-xs text-muted">{aside}</Text>
        </View>
        <Text numberOfLines={2} className="text-sm text-muted">
          {output.sentence}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

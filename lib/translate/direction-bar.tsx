import type { ReactElement } from 'react';

import { TEXT_LANGUAGES } from '@/core/protocol/ai/text';
import type { TextLanguage } from '@/core/protocol/ai/text';

import { IconButton } from '../components/buttons';
import { PickerChip } from '../components/pickers';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';

type Source = TextLanguage | 'auto';

interface DirectionBarProps<From extends Source> {
  sources: readonly From[];
  from: From;
  to: TextLanguage;
  onChange: (direction: { from: From; to: TextLanguage }) => void;
  onSwap: () => void;
}

/** Choosing the other side's language swaps the two. */
export function DirectionBar<From extends Source>({
  sources,
  from,
  to,
  onChange,
  onSwap,
}: DirectionBarProps<From>): ReactElement {
  const t = useText();
  const nameOf = (language: Source): string => t(`textLanguages.${language}`);
  const change: typeof onChange = (next) => (next.from === next.to ? onSwap() : onChange(next));
  return (
    <View className="shrink flex-row flex-wrap items-center">
      <View role="group" aria-label={t('translate.from')}>
        <PickerChip
          title={t('translate.from')}
          choices={sources}
          labelOf={nameOf}
          selected={from}
          onSelect={(next) => change({ from: next, to })}
        />
      </View>
      <IconButton
        icon="swap-horizontal"
        color="link"
        label={t('translate.swap')}
        onPress={onSwap}
      />
      <View role="group" aria-label={t('translate.to')}>
        <PickerChip
          title={t('translate.to')}
          choices={TEXT_LANGUAGES}
          labelOf={nameOf}
          selected={to}
          onSelect={(next) => change({ from, to: next })}
        />
      </View>
    </View>
  );
}

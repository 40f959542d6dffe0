import type { ReactElement } from 'react';

import type { Pronunciation } from '@/core/spanish/pronunciation';

import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';

/** The IPA of a word, twice where Spain and Latin America differ. */
export function IpaLine({
  pronunciation: { es, latam },
}: {
  pronunciation: Pronunciation;
}): ReactElement {
  const t = useText();
  const accents =
    es === latam
      ? [['', es]]
      : [
          [t('speech.spainMark'), es],
          [t('speech.americaMark'), latam],
        ];
  return (
    <View className="shrink flex-row flex-wrap gap-x-3">
      {accents.map(([mark = '', ipa = '']) => (
        <Text key={mark} className="text-xs text-muted">
          {mark === '' ? '' : `${mark} `}
          <Text className="font-ipa text-base">{`/${ipa}/`}</Text>
        </Text>
      ))}
    </View>
  );
}

/** A word in syllables, with the stressed one marked. */
export function Syllables({
  pronunciation: { syllables, stress },
}: {
  pronunciation: Pronunciation;
}): ReactElement {
  return (
    <Text className="text-2xl text-ink">
      {syllables.map((syllable, place) => (
        <Text key={place}>
          {place > 0 && <Text className="text-muted">·</Text>}
          <Text className={place === stress ? 'font-bold text-link' : ''}>{syllable}</Text>
        </Text>
      ))}
    </Text>
  );
}

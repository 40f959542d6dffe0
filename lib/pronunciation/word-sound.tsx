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
    <View className="max-w-full shrink flex-row flex-wrap gap-x-3">
      {accents.map(([mark = '', ipa = '']) => (
        <Text key={mark} className="max-w-full text-xs text-muted">
          {mark === '' ? '' : `${mark} `}
          <Text className="font-ipa text-base">{`/${ipa}/`}</Text>
        </Text>
      ))}
    </View>
  );
}

/** With room for a line to break. A Chinese font would set the dot as wide as a character. */
const SYLLABLE_BREAK = '·\u200b';

/** A word in syllables, with the stressed one marked. */
export function Syllables({
  pronunciation: { syllables, stress },
}: {
  pronunciation: Pronunciation;
}): ReactElement {
  return (
    <Text className="max-w-full text-2xl text-ink">
      {syllables.map((syllable, place) => (
        <Text key={place}>
          {place > 0 && <Text className="font-ipa text-muted">{SYLLABLE_BREAK}</Text>}
          <Text className={place === stress ? 'font-bold text-link' : ''}>{syllable}</Text>
        </Text>
      ))}
    </Text>
  );
}

import type { ReactElement } from 'react';

import { readSections } from '@/core/dictionary/entry';
import type { Lemma } from '@/core/dictionary/model';
import type { Pack } from '@/core/dictionary/pack';
import type { FrequentWord } from '@/core/papers/frequency';

import { Notice, ReadError } from '../components/notice';
import { Touchable } from '../components/touchable';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { useIsCramped } from '../theme/large-text';
import { Gloss, WordTitle } from '../words/word-row';
import { ExamFrequency } from './exam-frequency';

async function withLemmas(
  packs: Pack[],
  words: FrequentWord[],
): Promise<(FrequentWord & { lemma: Lemma })[]> {
  const sections = await readSections(
    packs,
    words.map(({ headword }) => headword),
  );
  return words.flatMap((word) => {
    const lemma = sections.find((section) => section.lemma.headword === word.headword)?.lemma;
    return lemma === undefined ? [] : [{ ...word, lemma }];
  });
}

export function FrequentWords({ words }: { words: FrequentWord[] }): ReactElement {
  const t = useText();
  const isCramped = useIsCramped();
  const { value: rows = [], error } = usePackQuery(withLemmas, words);
  if (words.length === 0) return <Notice icon="text-search" title={t('papers.noWords')} />;
  return (
    <View>
      <ReadError error={error} />
      {rows.map(({ headword, lemma, counts }) => (
        <Touchable
          key={headword}
          role="link"
          className={`gap-2 border-t border-rule py-2 ${isCramped ? '' : 'flex-row items-center'}`}
          onPress={() => {
            openEntry(headword);
          }}
        >
          <View className={isCramped ? '' : 'flex-1'}>
            <WordTitle lemma={lemma} />
            <Gloss lemma={lemma} lines={1} />
          </View>
          <View className={`gap-1 ${isCramped ? 'items-start' : 'items-end'}`}>
            <ExamFrequency counts={counts} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

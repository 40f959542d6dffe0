import type { ReactElement } from 'react';

import { sortBy, uniqueBy } from '@/core/collections';
import { readEntry, readSpellings } from '@/core/dictionary/entry';
import type { Pack } from '@/core/dictionary/pack';
import { sentencesWithSpanish } from '@/core/dictionary/sentences';
import type { Sentence } from '@/core/dictionary/sentences';
import { everydaySenses } from '@/core/practice/exercise';
import type { Attempt } from '@/core/practice/mistakes';

import { Card, Heading } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { SentenceList } from '../words/sentence-list';

const EXAMPLES_SHOWN = 3;

/** Those of the sense that the learner used come first. */
async function readExamples(
  packs: Pack[],
  word: string,
  meaning: string | null,
): Promise<{ sentences: Sentence[]; forms: string[] }> {
  const entry = await readEntry(packs, word);
  if (entry === null) return { sentences: [], forms: [] };
  const forms = await readSpellings(packs, entry.headword);
  const senses = sortBy(everydaySenses(entry), ({ zh, en, es }) =>
    Number(![zh, en, es].includes(meaning ?? '')),
  );
  const own = senses.flatMap(({ source, examples = [] }) =>
    examples.flatMap(({ es, zh }) => (zh === undefined ? [] : { es, zh, source })),
  );
  const more = await sentencesWithSpanish(packs, forms, EXAMPLES_SHOWN);
  return { sentences: uniqueBy([...own, ...more], ({ es }) => es), forms };
}

/** The dictionary's own wording of a translation, and its examples of the word. */
export function DictionaryExamples({ input: { word, challenge }, output }: Attempt): ReactElement {
  const t = useText();
  const { sentences = [], forms = [] } =
    usePackQuery(readExamples, word, output.review?.sense ?? null).value ?? {};
  const isReference = ({ zh }: Sentence): boolean =>
    challenge?.type === 'translation' && zh === challenge.chinese;
  const groups = [
    { title: t('practice.reference'), shown: sentences.filter(isReference) },
    {
      title: t('practice.examples'),
      shown: sentences.filter((each) => !isReference(each)).slice(0, EXAMPLES_SHOWN),
    },
  ];
  return (
    <>
      {groups.map(
        ({ title, shown }) =>
          shown.length > 0 && (
            <View key={title}>
              <Heading>{title}</Heading>
              <Card className="px-4 py-2">
                <SentenceList sentences={shown} matched={forms} />
              </Card>
            </View>
          ),
      )}
    </>
  );
}

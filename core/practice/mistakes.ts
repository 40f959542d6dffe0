import { groupBy, sortBy, uniqueBy } from '../collections';
import { errorsOf } from '../protocol/ai/corrections';
import type { Correction } from '../protocol/ai/corrections';
import type { SentenceInput, SentenceOutput } from '../protocol/ai/sentence';

export interface Attempt {
  input: SentenceInput;
  output: SentenceOutput;
}

export interface MistakeTally {
  count: number;
  /** One mistake of the kind, from those that share its commonest article. */
  example: { sentence: string; correction: Correction };
}

const largestFirst = <Group extends unknown[]>(groups: Iterable<Group>): Group[] =>
  sortBy(groups, ({ length }) => -length);

/** The kinds of mistake, commonest first. One that survives a revision is counted once. */
export function tallyMistakes(attempts: readonly Attempt[]): MistakeTally[] {
  const all = attempts.flatMap(({ input: { word }, output: { sentence, corrections } }) =>
    errorsOf(corrections).map((correction) => ({ word, sentence, correction })),
  );
  const distinct = uniqueBy(all, ({ word, sentence, correction: { start, end, replacement } }) =>
    [word, sentence.slice(start, end), replacement].join('\n'),
  );
  return largestFirst(groupBy(distinct, ({ correction }) => correction.kind).values()).map(
    (ofKind) => {
      const [ofArticle = ofKind] = largestFirst(
        groupBy(ofKind, ({ correction }) => correction.article).values(),
      );
      return { count: ofKind.length, example: ofArticle[0] };
    },
  );
}

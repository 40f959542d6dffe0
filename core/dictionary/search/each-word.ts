import { groupBy, unique } from '../../collections';
import type { Pack } from '../pack';
import { findForms } from './forms';
import { hypothesesFor } from './hypotheses';
import { readingsOf } from './readings';
import type { Reading } from './readings';

/** Looks up any number of single words with one query a pack. The likeliest reading comes first. */
export async function readEachWord(
  packs: readonly Pack[],
  words: string[],
): Promise<(word: string) => Reading[]> {
  const spellings = unique(words.map((word) => word.toLowerCase()));
  const { found } = await findForms(
    packs,
    spellings.flatMap((word) => hypothesesFor([word], 0, 1)),
  );
  const rows = groupBy(found, ({ hypothesis }) => hypothesis.typed);
  return (word) => readingsOf(rows.get(word.toLowerCase()) ?? []);
}

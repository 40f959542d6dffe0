/** The dictionary's meanings of recognised text, with no network. */
import { sortBy } from '../collections';
import type { Pack } from '../dictionary/pack';
import { meantLemma } from '../dictionary/search/equivalents';
import { lookUp, search } from '../dictionary/search/search';
import type { GlossedSegment } from '../dictionary/search/word-by-word';
import { hasChinese, wordsOf } from '../spanish/text';
import type { Aim } from './regions';

const READINGS_SHOWN = 3;
const RUN = /\p{Script=Han}+|\p{Script=Latin}+/gu;

/** Word by word, or as a whole if it is one word or phrase. */
export async function meaningsOf(packs: readonly Pack[], text: string): Promise<GlossedSegment[]> {
  const { gloss, hits } = await search(packs, text);
  if (gloss.length > 0 || !/\p{L}/u.test(text)) return gloss;
  // A search of Spanish also offers words that merely start with the text.
  const [whole, readings] = hasChinese(text)
    ? [text, hits]
    : [wordsOf(text).join(' '), await lookUp(packs, text)];
  const shown = readings.slice(0, READINGS_SHOWN).map((hit) => ({
    lemma: meantLemma(hit),
    via: hit.via,
    collocation: hit.equivalent?.collocation,
  }));
  return [{ text: whole, readings: shown }];
}

/** The word that is aimed at. Where a Chinese word begins and ends, only the dictionary can tell. */
export async function meaningAt(
  packs: readonly Pack[],
  { line, offset }: Aim,
): Promise<GlossedSegment | null> {
  const [run] = sortBy(line.matchAll(RUN), ({ index, 0: text }) =>
    Math.max(0, index - offset, offset + 1 - index - text.length),
  );
  if (run === undefined) return null;
  const segments = await meaningsOf(packs, run[0]);
  let end = run.index;
  return segments.find(({ text }) => (end += text.length) > offset) ?? segments.at(-1) ?? null;
}

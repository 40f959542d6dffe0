/** Finds given words in a text, in whatever form they take there. */
import { groupBy, sortBy } from '../collections';
import { wordSpans } from '../spanish/text';
import type { WordClass } from './model';
import type { Pack } from './pack';
import { findForms } from './search/forms';
import { readingsOf } from './search/readings';
import type { Reading } from './search/readings';
import { lookUp } from './search/search';
import { sentenceHypotheses } from './search/word-by-word';

interface Range {
  start: number;
  end: number;
}

/** A run of words, by their places, with what it can be a form of. */
interface Stretch extends Range {
  readings: Reading[];
}

const BEFORE_NOUN: WordClass[] = ['article', 'determiner', 'contraction', 'preposition'];
const FUNCTION_WORDS: WordClass[] = [...BEFORE_NOUN, 'conjunction', 'adverb', 'pronoun'];

/** La casa has no form of casar, nor has alto como tú one of comer; yo como has. */
function isPlausible(reading: Reading, [likeliest]: Reading[], before: WordClass[]): boolean {
  if (reading.lemma.pos !== 'verb' || likeliest === undefined || likeliest.lemma.pos === 'verb')
    return true;
  if (FUNCTION_WORDS.includes(likeliest.lemma.pos)) return before[0] === 'pronoun';
  return !before.some((pos) => BEFORE_NOUN.includes(pos));
}

async function readStretches(packs: readonly Pack[], words: string[]): Promise<Stretch[]> {
  const { found } = await findForms(packs, sentenceHypotheses(words));
  const groups = groupBy(found, ({ hypothesis: { start, end } }) => `${start}-${end}`);
  const readingsAt = (start: number, end: number): Reading[] =>
    readingsOf(groups.get(`${start}-${end}`) ?? []).filter(({ exact }) => exact);
  return Array.from(groups.values(), ([{ hypothesis }]) => {
    const { start, end } = hypothesis;
    const before = readingsAt(start - 1, start).map(({ lemma }) => lemma.pos);
    const all = readingsAt(start, end);
    return { start, end, readings: all.filter((each) => isPlausible(each, all, before)) };
  });
}

function literalPlaces(words: string[], phrase: string[]): Range[] {
  return words.flatMap((_, start) =>
    phrase.length > 0 && phrase.every((part, i) => words[start + i] === part)
      ? [{ start, end: start + phrase.length }]
      : [],
  );
}

function mergeOverlaps(ranges: Range[]): Range[] {
  const merged: Range[] = [];
  for (const { start, end } of sortBy(ranges, (range) => range.start)) {
    const last = merged.at(-1);
    if (last !== undefined && start < last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

const lowerWords = (text: string): string[] =>
  wordSpans(text).map((span) => span.text.toLowerCase());

/** The offsets of every use, in order and apart, and the targets that are never used. */
export async function findUses(
  packs: readonly Pack[],
  text: string,
  targets: string[],
): Promise<{ uses: Range[]; missing: string[] }> {
  const words = lowerWords(text);
  const stretches = await readStretches(packs, words);
  const places = await Promise.all(
    targets.map(async (target) => {
      const headword = (await lookUp(packs, target))[0]?.lemma.headword;
      return [
        ...literalPlaces(words, lowerWords(target)),
        ...stretches.filter(({ readings }) =>
          readings.some(({ lemma }) => lemma.headword === headword),
        ),
      ];
    }),
  );
  const spans = wordSpans(text);
  return {
    uses: mergeOverlaps(places.flat()).map(({ start, end }) => ({
      start: spans[start]?.start ?? 0,
      end: spans[end - 1]?.end ?? 0,
    })),
    missing: targets.filter((_, i) => places[i]?.length === 0),
  };
}

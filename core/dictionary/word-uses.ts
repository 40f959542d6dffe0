/** Finds given words in a text, in whatever form they take there. */
import { groupBy, sortBy } from '../collections';
import { tagText } from '../spanish/checker/tagged-words';
import type { TaggedWord } from '../spanish/checker/tagged-words';
import { wordSpans } from '../spanish/text';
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

const lowerWords = (text: string): string[] =>
  wordSpans(text).map((span) => span.text.toLowerCase());

/** La casa has no form of casar, nor has tú cuentas one of cuenta. A participle may be an adjective. */
function fitsSentence({ lemma }: Reading, { pos }: TaggedWord): boolean {
  return lemma.pos === 'verb'
    ? pos === 'verb' || pos === 'adjective'
    : pos !== 'verb' || lemma.pos === 'adjective';
}

async function readStretches(packs: readonly Pack[], text: string): Promise<Stretch[]> {
  const spans = wordSpans(text);
  const tagged = groupBy((await tagText(packs, text)).flat(), ({ start }) => start);
  const { found } = await findForms(packs, sentenceHypotheses(lowerWords(text)));
  const groups = groupBy(found, ({ hypothesis: { start, end } }) => `${start}-${end}`);
  return Array.from(groups.values(), (group) => {
    const { start, end } = group[0].hypothesis;
    const readings = readingsOf(group).filter(({ exact }) => exact);
    const isAmbiguous = end - start === 1 && readings.length > 1;
    const word = isAmbiguous ? tagged.get(spans[start]?.start ?? -1)?.[0] : undefined;
    return {
      start,
      end,
      readings: readings.filter((each) => word === undefined || fitsSentence(each, word)),
    };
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

/** The offsets of every use, in order and apart, and the targets that are never used. */
export async function findUses(
  packs: readonly Pack[],
  text: string,
  targets: string[],
): Promise<{ uses: Range[]; missing: string[] }> {
  const words = lowerWords(text);
  const stretches = await readStretches(packs, text);
  const places = await Promise.all(
    targets.map(async (target) => {
      // In a list of words, vino is the noun, though venir is the commoner reading.
      const hits = await lookUp(packs, target);
      const hit = hits.find(({ lemma }) => lemma.headword === target.toLowerCase()) ?? hits[0];
      const headword = hit?.lemma.headword;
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

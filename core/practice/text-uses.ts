/** Finds given words in a whole text, in whatever form they take there. */
import { sortBy, unique } from '../collections';
import type { Pack } from '../dictionary/pack';
import type { ShortTextOutput } from '../protocol/ai/short-text';
import { findUses, readTarget } from './word-use';
import { readSentences } from './words';
import type { Word } from './words';

/** A use with the phrase's own articles, which the search skips: metió la pata. */
function withOwnWords(use: Word[], target: Word[], sentence: Word[]): Word[] {
  const places = use.map((word) => sentence.indexOf(word));
  return sentence
    .slice(Math.min(...places), Math.max(...places) + 1)
    .filter(
      (word) => use.includes(word) || target.some(({ spelling }) => spelling === word.spelling),
    );
}

function rangesOf(text: string, words: Word[]): ShortTextOutput['bold'] {
  const ranges: ShortTextOutput['bold'] = [];
  for (const { start, end } of sortBy(unique(words), (word) => word.start)) {
    const last = ranges.at(-1);
    if (last !== undefined && text.slice(last.end, start) === ' ') last.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

/** The offsets of every use, in order and apart, and the words that are never used. */
export async function markUses(
  packs: readonly Pack[],
  text: string,
  words: string[],
): Promise<Pick<ShortTextOutput, 'bold' | 'missing'>> {
  const sentences = await readSentences(packs, text);
  const used = await Promise.all(
    words.map(async (word) => {
      const { target } = await readTarget(packs, word);
      return sentences.flatMap((sentence) =>
        findUses(target, sentence).flatMap((use) => withOwnWords(use, target, sentence)),
      );
    }),
  );
  return {
    bold: rangesOf(text, used.flat()),
    missing: words.filter((_, place) => used[place]?.length === 0),
  };
}

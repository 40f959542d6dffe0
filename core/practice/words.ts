/** The words of a practice sentence: what the tagger takes each for, and all that it could be. */
import type { Pack } from '../dictionary/pack';
import { readEachWord } from '../dictionary/search/each-word';
import type { Reading } from '../dictionary/search/readings';
import { tagText } from '../spanish/checker/tagged-words';
import type { TaggedWord } from '../spanish/checker/tagged-words';
import { isFiniteSlot } from '../spanish/slots';
import type { Slot } from '../spanish/slots';

export interface Word extends TaggedWord {
  /** In lower case. */
  spelling: string;
  /** Those that have exactly its accents. */
  readings: Reading[];
  /** The punctuation between it and the next word. */
  marks: string;
}

export async function readSentences(packs: readonly Pack[], text: string): Promise<Word[][]> {
  const sentences = (await tagText(packs, text)).filter(({ length }) => length > 0);
  const readingsOf = await readEachWord(
    packs,
    sentences.flat().map((word) => word.text),
  );
  return sentences.map((words, number) =>
    words.map((word, place) => {
      const next = words[place + 1] ?? sentences[number + 1]?.[0];
      return {
        ...word,
        spelling: word.text.toLowerCase(),
        readings: readingsOf(word.text).filter(({ exact }) => exact),
        marks: text.slice(word.end, next?.start).trim(),
      };
    }),
  );
}

export async function readWords(packs: readonly Pack[], text: string): Promise<Word[]> {
  return (await readSentences(packs, text)).flat();
}

export function canFill(word: Word | undefined, fits: (slot: Slot) => boolean): boolean {
  return word?.readings.some(({ via }) => via?.slots.some(fits)) ?? false;
}

export function isOnlyConjugated({ readings }: Word): boolean {
  return readings.length > 0 && readings.every(({ via }) => via?.slots.every(isFiniteSlot));
}

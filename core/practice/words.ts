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

export async function readWords(packs: readonly Pack[], text: string): Promise<Word[]> {
  const tagged = (await tagText(packs, text)).flat();
  const readingsOf = await readEachWord(
    packs,
    tagged.map((word) => word.text),
  );
  return tagged.map((word, place) => ({
    ...word,
    spelling: word.text.toLowerCase(),
    readings: readingsOf(word.text).filter(({ exact }) => exact),
    marks: text.slice(word.end, tagged[place + 1]?.start).trim(),
  }));
}

export function canFill(word: Word | undefined, fits: (slot: Slot) => boolean): boolean {
  return word?.readings.some(({ via }) => via?.slots.some(fits)) ?? false;
}

export function isOnlyConjugated({ readings }: Word): boolean {
  return readings.length > 0 && readings.every(({ via }) => via?.slots.every(isFiniteSlot));
}

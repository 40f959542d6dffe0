import { AUXILIARY_TENSE, isCompoundTense } from '../spanish/slots';
import type { Tense } from '../spanish/slots';
import { mayBeMainVerb } from './completeness';
import { canFill } from './words';
import type { Word } from './words';

/** Whether any verb can be read in the tense. Hablamos is both present and preterite. */
export function usesTense(words: Word[], tense: Tense): boolean {
  const simple = isCompoundTense(tense) ? AUXILIARY_TENSE[tense] : tense;
  return words.some((word, place) => {
    const isAuxiliary =
      word.lemmas.includes('haber') && canFill(words[place + 1], (slot) => slot === 'participle');
    return (
      isAuxiliary === isCompoundTense(tense) &&
      mayBeMainVerb(word, place, words) &&
      canFill(word, (slot) => slot.startsWith(`${simple}/`))
    );
  });
}

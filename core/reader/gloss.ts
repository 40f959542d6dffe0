import { meaningsOf } from '../camera/meanings';
import { unique } from '../collections';
import { splitGloss, withoutBrackets } from '../dictionary/glosses';
import type { Pack } from '../dictionary/pack';
import { findForms } from '../dictionary/search/forms';
import { glossSpanish, sentenceHypotheses } from '../dictionary/search/word-by-word';
import { cleanText, wordsOf } from '../spanish/text';

export interface GlossedWord {
  word: string;
  /** Empty for a word that no pack knows. */
  meaning: string;
}

const MEANINGS = 2;
const LONGEST_MEANING = 24;

/** Each sense's first equivalent. A word such as `el` has none, only a description in brackets. */
function briefSenses(gloss: string): string[] {
  const senses = withoutBrackets(gloss)
    .split(/[；;]/)
    .flatMap((sense) => splitGloss(sense)[0]?.text ?? []);
  return senses.length > 0 ? unique(senses) : (/[^（）()，；]+/.exec(gloss) ?? []);
}

/** A word or two under each word of a passage, from the dictionary alone. */
export async function glossPassage(
  packs: readonly Pack[],
  passage: string,
): Promise<GlossedWord[]> {
  const text = cleanText(passage);
  if (!/\p{Script=Latin}/u.test(text)) {
    return (await meaningsOf(packs, text)).map(({ text: word, readings: [best] }) => ({
      word,
      meaning: best?.collocation ?? best?.lemma.headword ?? '',
    }));
  }
  const { found } = await findForms(packs, sentenceHypotheses(wordsOf(text.toLowerCase())));
  return glossSpanish(text, found).map(({ text: word, readings }) => ({
    word,
    meaning: readings
      .flatMap(({ lemma }) => briefSenses(lemma.gloss).slice(0, MEANINGS / readings.length))
      .map((meaning) => meaning.slice(0, LONGEST_MEANING))
      .join('；'),
  }));
}

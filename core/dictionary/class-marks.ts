/** The abbreviations of word classes, as entries show them and word lists use them. */
import type { WordClass } from './model';

/** A noun is marked by its gender. */
export const CLASS_MARKS = {
  verb: 'v.',
  adjective: 'adj.',
  adverb: 'adv.',
  pronoun: 'pron.',
  determiner: 'det.',
  article: 'art.',
  preposition: 'prep.',
  conjunction: 'conj.',
  interjection: 'interj.',
  numeral: 'num.',
  contraction: 'contr.',
  properNoun: 'n. pr.',
  expression: 'expr.',
} satisfies Partial<Record<WordClass, string>>;

export const MARKED_CLASSES = Object.entries(CLASS_MARKS).map(
  ([pos, mark]): [string, WordClass] => [mark, pos as WordClass],
);

import type { Gender, LemmaBody, WordClass } from '@/core/dictionary/model';

/** What one row of an outside source says about one word. */
export interface SourceWord extends Partial<Omit<LemmaBody, 'forms' | 'note'>> {
  headword: string;
  pos: WordClass;
  gender?: Gender;
  feminine?: string;
  plurals?: string[];
  pluralOnly?: boolean;
  /** The word's place in a frequency list. */
  frequencyPlace?: number;
  /** The row is too unsure to make a lemma, and only adds to one that another source has. */
  addsOnly?: boolean;
  /** The source lost its capitals, so the row may be about a name. */
  lowerCased?: boolean;
  /** Its senses are from an older edition of another source, or an English word's table turned round. */
  standing?: 'older' | 'reversed';
}

export type WordSource = Iterable<SourceWord> | AsyncIterable<SourceWord>;

const CLASS_NAMES: Partial<Record<WordClass, string>> = {
  noun: 'noun n m f mf mp fp mpfp sust.',
  verb: 'verb v v. vt vi vr vp vtr vit vir vrr vitr',
  adjective: 'adj adj. a s',
  adverb: 'adv adv. r',
  pronoun: 'pron pron.',
  determiner: 'det determiner',
  article: 'article art',
  preposition: 'prep prep. prep_phrase',
  conjunction: 'conj conj.',
  interjection: 'intj interj onomatopoeia',
  numeral: 'num cardinal',
  contraction: 'contraction',
  properNoun: 'name prop propm propf',
  expression: 'phrase proverb idiom',
  abbreviation: 'abbrev abbr initialism acronym',
  affix: 'prefix suffix infix interfix',
};
const CLASS_BY_NAME = new Map(
  Object.entries(CLASS_NAMES).flatMap(([pos, names]) =>
    names.split(' ').map((name) => [name, pos as WordClass]),
  ),
);

/** Maps any source's name for a class onto ours. */
export function wordClassOf(name: string | undefined): WordClass {
  return CLASS_BY_NAME.get(name?.split(' ')[0] ?? '') ?? 'unclassed';
}

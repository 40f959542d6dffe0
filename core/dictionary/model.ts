/** What a dictionary holds, as the builder writes it and the app reads it. */
import type { Form } from '../spanish/slots';
import type { Label } from './labels';

/** `unclassed` holds what a source says of a spelling without naming its class. */
export const WORD_CLASSES = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'article',
  'preposition',
  'conjunction',
  'interjection',
  'numeral',
  'contraction',
  'properNoun',
  'expression',
  'abbreviation',
  'affix',
  'unclassed',
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

/** `mf` is a noun for either sex, or of either gender. */
export type Gender = 'm' | 'f' | 'mf';

export interface LemmaName {
  headword: string;
  pos: WordClass;
  gender: Gender | null;
}

/**
 * A lemma's lasting id: spelling, class and homograph key. The key tells a feminine noun from
 * its masculine homograph (la cura, el cura).
 */
export function lemmaId({ headword, pos, gender }: LemmaName): string {
  return `${headword}|${pos}${pos === 'noun' && gender === 'f' ? '|f' : ''}`;
}

export interface Example {
  es: string;
  zh?: string;
  en?: string;
  /** The sentence's author, where its licence asks for the name. */
  credit?: string;
}

export interface Collocation {
  es: string;
  zh: string;
  en: string;
}

/** One meaning. A core sense has all three languages; an imported one usually has one. */
export interface Sense {
  /** The id of a source in the pack's credits. */
  source: string;
  labels?: Label[];
  /** How the word is built into a sentence, with ~ for the headword. */
  pattern?: string;
  zh?: string;
  en?: string;
  es?: string;
  examples?: Example[];
  collocations?: Collocation[];
  synonyms?: string[];
  antonyms?: string[];
  /** A pack that says this better. While it is open, the entry page leaves this sense out. */
  hiddenBy?: string;
}

export type RelationKind = 'synonym' | 'antonym' | 'base' | 'derivative' | 'associated' | 'phrase';

export interface Relation {
  kind: RelationKind;
  word: string;
  source: string;
  /** For the word family: the affix that links the two words, such as -ción or des-. */
  affix?: string;
}

export interface Credited {
  text: string;
  source: string;
}

/** Everything that one pack says about one lemma. */
export interface LemmaBody {
  senses: Sense[];
  /** The plural and other forms of a word that is no verb. */
  forms?: Form[];
  note?: Credited;
  etymology?: Credited;
  /** Examples that belong to the word and not to one sense. */
  examples?: (Example & { source: string })[];
  relations?: Relation[];
}

/** Whether a verb is used with reflexive pronouns: quejarse only, quedarse also. */
export type Pronominal = 'only' | 'also';

/** What a list row shows of a lemma. */
export interface Lemma extends LemmaName {
  feminine: string | null;
  pluralOnly: boolean;
  pronominal: Pronominal | null;
  /** Place in frequency order, from 1. */
  rank: number;
  /** 1 to 5 for words of the core dictionary. */
  band: number | null;
  /** The first meanings: in Chinese where a source has them, else in English or Spanish. */
  gloss: string;
  /** Whether the gloss comes from joining two sources by machine. */
  glossMatched: boolean;
}

/** One way to read a word: its lemma, class and features. */
import type { Slot } from '../../slots';

/** Finer than the dictionary's classes where syntax needs it. `edge` lies round a sentence. */
// prettier-ignore
export const TAGS = [
  'NOUN', 'NAME', 'ADJ', 'ADV', 'VERB', 'INF', 'GER', 'PART', 'DET', 'NUM', 'PRON', 'CLITIC',
  'PREP', 'CONJ', 'SUB', 'INTERJ', 'PUNCT', 'FOREIGN', 'EDGE',
] as const;
export type Tag = (typeof TAGS)[number];

/** Null where the form does not show it. */
export interface Features {
  gender: 'm' | 'f' | null;
  number: 'sg' | 'pl' | null;
}

export interface Reading extends Features {
  /** The word as this reading spells it. */
  form: string;
  lemma: string;
  tag: Tag;
  /** The places that it could fill in its paradigm, the likeliest first. */
  slots: Slot[];
  /** Pronouns attached to a verb. */
  clitics: string[];
  /** How rare the reading is, on a natural-log scale. */
  cost: number;
  /** `core` words are described in full, `rare` ones are known to exist, and the rest are guesses. */
  source: 'core' | 'rare' | 'guess';
  /** A noun for either sex, as those for people and animals are. */
  hasSex: boolean;
  /** Another form of the same lemma. */
  formAt: (slot: Slot) => string | undefined;
}

/** What the lexicon knows of one spelling. */
export interface Entry {
  readings: Reading[];
  /** Readings of the same letters with other accents or capitals. */
  variants: Reading[];
}

export function plainReading(form: string, tag: Tag, rest: Partial<Reading> = {}): Reading {
  return {
    form,
    lemma: form,
    tag,
    gender: null,
    number: null,
    slots: [],
    clitics: [],
    cost: 0,
    source: 'guess',
    hasSex: false,
    formAt: () => undefined,
    ...rest,
  };
}

export function differ<Value>(a: Value | null, b: Value | null): boolean {
  return a !== null && b !== null && a !== b;
}

export function agree(a: Features, b: Features): boolean {
  return !differ(a.gender, b.gender) && !differ(a.number, b.number);
}

export const AGREEING_SLOTS = ['base', 'feminine', 'plural', 'femininePlural'] as const;

/** The features and other forms of a word that ends in -o, -a, -os or -as. */
export function byVowelEnding(form: string): Features & Pick<Reading, 'formAt'> {
  const stem = form.replace(/[oa]s?$/, '');
  const endings: Partial<Record<Slot, string>> = {
    base: 'o',
    feminine: 'a',
    plural: 'os',
    femininePlural: 'as',
  };
  return {
    gender: /as?$/.test(form) ? 'f' : 'm',
    number: form.endsWith('s') ? 'pl' : 'sg',
    formAt: (slot) => (endings[slot] === undefined ? undefined : stem + endings[slot]),
  };
}

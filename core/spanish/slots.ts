/** The names of the places that a form can fill in a word's paradigm. */

export const SIMPLE_TENSES = [
  'indicative.present',
  'indicative.imperfect',
  'indicative.preterite',
  'indicative.future',
  'indicative.conditional',
  'subjunctive.present',
  'subjunctive.imperfect',
  'subjunctive.future',
] as const;
export type SimpleTense = (typeof SIMPLE_TENSES)[number];

/** Each compound tense is haber, in the simple tense named here, and a participle. */
export const AUXILIARY_TENSE = {
  'indicative.presentPerfect': 'indicative.present',
  'indicative.pluperfect': 'indicative.imperfect',
  'indicative.pastAnterior': 'indicative.preterite',
  'indicative.futurePerfect': 'indicative.future',
  'indicative.conditionalPerfect': 'indicative.conditional',
  'subjunctive.presentPerfect': 'subjunctive.present',
  'subjunctive.pluperfect': 'subjunctive.imperfect',
  'subjunctive.futurePerfect': 'subjunctive.future',
} as const satisfies Record<string, SimpleTense>;
export type CompoundTense = keyof typeof AUXILIARY_TENSE;
export const COMPOUND_TENSES = Object.keys(AUXILIARY_TENSE) as CompoundTense[];

export type Tense = SimpleTense | CompoundTense | 'imperative.affirmative' | 'imperative.negative';

/** All 18 tenses as they are shown: everyday ones first in each mood, the archaic ones last. */
export const TENSE_GROUPS = {
  indicative: [
    'indicative.present',
    'indicative.preterite',
    'indicative.imperfect',
    'indicative.presentPerfect',
    'indicative.future',
    'indicative.conditional',
    'indicative.pluperfect',
    'indicative.futurePerfect',
    'indicative.conditionalPerfect',
  ],
  subjunctive: [
    'subjunctive.present',
    'subjunctive.imperfect',
    'subjunctive.presentPerfect',
    'subjunctive.pluperfect',
  ],
  imperative: ['imperative.affirmative', 'imperative.negative'],
  archaic: ['indicative.pastAnterior', 'subjunctive.future', 'subjunctive.futurePerfect'],
} as const satisfies Record<string, readonly Tense[]>;
export type TenseGroup = keyof typeof TENSE_GROUPS;
export const TENSES: Tense[] = Object.values(TENSE_GROUPS).flat();

/** 1 to 3 are singular and 4 to 6 plural. Vos stands apart from tú, and has few forms of its own. */
export type Person = 1 | 2 | 3 | 4 | 5 | 6 | 'vos';
export const SIX_PERSONS = [1, 2, 3, 4, 5, 6] as const;
export const PERSONS: readonly Person[] = [...SIX_PERSONS, 'vos'];

export type FiniteSlot = `${Tense}/${Person}`;
export type WordSlot =
  | 'base'
  | 'variant'
  | 'plural'
  | 'feminine'
  | 'femininePlural'
  | 'short'
  | 'superlative'
  | 'gerund'
  | 'participle'
  | 'participleAgreeing'
  | 'perfectInfinitive'
  | 'perfectGerund';
/** `base` is the dictionary form: a verb's infinitive, a noun's singular. */
export type Slot = FiniteSlot | WordSlot;

export interface Form {
  text: string;
  slot: Slot;
}

export function finiteSlot(tense: Tense, person: Person): FiniteSlot {
  return `${tense}/${person}`;
}

export function isFiniteSlot(slot: Slot): slot is FiniteSlot {
  return slot.includes('/');
}

export function parseFiniteSlot(slot: FiniteSlot): { tense: Tense; person: Person } {
  const [tense, person] = slot.split('/') as [Tense, string];
  return { tense, person: person === 'vos' ? person : (Number(person) as Person) };
}

export function isCompoundTense(tense: Tense): tense is CompoundTense {
  return tense in AUXILIARY_TENSE;
}

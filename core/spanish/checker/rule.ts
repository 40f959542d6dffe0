/** What a rule is: one mistake, how to find and mend it, and how to explain it. */
import type { Language } from '../../protocol/languages';
import type { Slot } from '../slots';
import type { Kind } from './kinds';
import type { Token } from './syntax/token';

export type Wording = Record<Language, string>;

export interface Fix {
  /** The tokens to replace. Both default to the token that the rule was given. */
  first?: Token;
  last?: Token;
  /** As written in mid-sentence. Undefined, when a word lacks the form needed, cancels the fix. */
  text: string | undefined;
  /** An article that fits this case better than the rule's. */
  article?: string;
  /** Values for the reason's placeholders: Spanish words, or terms in each language. */
  names?: Record<string, string | Wording>;
}

/** The verbs that a fix may put in another's place. */
export const HELPER_VERBS = [
  'ser',
  'estar',
  'haber',
  'tener',
  'hacer',
  'saber',
  'conocer',
  'pedir',
  'tocar',
  'tomar',
  'cometer',
  'encender',
  'apagar',
  'asistir',
];
export type Conjugate = (verb: string, slot: Slot | undefined) => string | undefined;

export interface Explanation {
  id: string;
  kind: Kind;
  /** Defaults to the kind's article. */
  article?: string;
  /** For what is correct but unidiomatic. */
  isStyle?: true;
  /** `{from}` is what was written, and `{to}` the fix. */
  reason: Wording;
}

export interface Rule extends Explanation {
  /** Describes the tokens that the rule is tried on. */
  on: string;
  fix(token: Token, conjugate: Conjugate): Fix | undefined;
}

const QUOTES: Record<Language, [string, string]> = { zh: ['', ''], en: ['“', '”'], es: ['«', '»'] };

export function inEachLanguage(say: (language: Language) => string): Wording {
  return { zh: say('zh'), en: say('en'), es: say('es') };
}

export function fillReason(reason: Wording, names: NonNullable<Fix['names']>): Wording {
  return inEachLanguage((language) =>
    reason[language].replace(/\{(\w+)\}/g, (placeholder, name: string) => {
      const value = names[name] ?? placeholder;
      return typeof value === 'string' ? QUOTES[language].join(value) : value[language];
    }),
  );
}

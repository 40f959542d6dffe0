/** The scenarios and partners of Chat, which the app shows and the server prompts with. */
import type { Language } from '../protocol/languages';
import partners from './partners.json';
import scenarios from './scenarios.json';

type Translated = Record<Language, string>;

export const SCENARIO_GROUPS = ['daily', 'exam'] as const;

export interface Scenario {
  id: string;
  group: string;
  level: string;
  icon: string;
  title: Translated;
  goal: Translated;
  /** Whom the partner plays, for the prompt. */
  role: string;
  /** Every partner says it, so it has no form in which tú and vos differ. */
  opening: Translated;
}

export interface Partner {
  /** ISO 3166 code, which also chooses the voice. */
  country: string;
  home: Translated;
  accent: Translated;
  /** How the partner talks, for the prompt. */
  manner: string;
  words: { word: string; means: string }[];
}

export const SCENARIOS: readonly Scenario[] = scenarios;
export const PARTNERS: readonly Partner[] = partners;

export interface Cast {
  scenario: Scenario;
  partner: Partner;
}

/** Takes ids that the chat protocol has accepted. */
export function castOf(ids: { scenario: string; partner: string }): Cast {
  const scenario = SCENARIOS.find(({ id }) => id === ids.scenario);
  const partner = PARTNERS.find(({ country }) => country === ids.partner);
  if (scenario === undefined || partner === undefined)
    throw new Error('No such scenario or partner');
  return { scenario, partner };
}

/** The ways that typed words might be one dictionary form with something added to it. */
import { CLITICS, splitClitics } from '../../spanish/clitics';
import { AUXILIARY_FORMS } from '../../spanish/conjugation/regular';
import { splitDerivation } from '../../spanish/derivation';
import type { Derivation } from '../../spanish/derivation';
import { AUXILIARY_TENSE, COMPOUND_TENSES, finiteSlot, SIX_PERSONS } from '../../spanish/slots';
import type { Form, Person } from '../../spanish/slots';
import { fold } from '../../spanish/text';
import { groupBy } from '../../collections';

/** What stands before the form. Each part narrows what the form can be. */
export interface Lead {
  /** The words as they should be spelled. */
  words: string[];
  /** The article's gender. */
  article?: 'm' | 'f';
  persons?: readonly Person[];
  negated?: true;
  clitics?: string[];
  /** The compound slots that the auxiliary makes of a participle. */
  auxiliary?: Form[];
}

export interface Hypothesis {
  /** The typed words that it explains, in lower case. */
  typed: string;
  start: number;
  end: number;
  lead: Lead;
  /** The folded form to look up: its first word, and the rest with a leading space. */
  head: string;
  tail: string;
  attached?: string[];
  derivation?: Derivation;
}

const ARTICLES = new Map<string, Lead['article']>([
  ...['el', 'los', 'un', 'unos'].map((word) => [word, 'm'] as const),
  ...['la', 'las', 'una', 'unas'].map((word) => [word, 'f'] as const),
]);
const SUBJECTS: [string, Person[]][] = [
  ['yo', [1]],
  ['tú', [2]],
  ['vos', ['vos', 2]],
  ['él', [3]],
  ['ella', [3]],
  ['usted', [3]],
  ['nosotros', [4]],
  ['nosotras', [4]],
  ['vosotros', [5]],
  ['vosotras', [5]],
  ['ellos', [6]],
  ['ellas', [6]],
  ['ustedes', [6]],
];
const SUBJECT_BY_KEY = new Map(SUBJECTS.map((subject) => [fold(subject[0]), subject]));

const AUXILIARIES = groupBy<Form, string>(
  [
    { text: 'haber', slot: 'perfectInfinitive' },
    { text: 'haberse', slot: 'perfectInfinitive' },
    { text: 'habiendo', slot: 'perfectGerund' },
    { text: 'habiéndose', slot: 'perfectGerund' },
    ...COMPOUND_TENSES.flatMap((tense) =>
      SIX_PERSONS.flatMap((person) =>
        (AUXILIARY_FORMS[AUXILIARY_TENSE[tense]][person - 1] ?? []).map((text) => ({
          text,
          slot: finiteSlot(tense, person),
        })),
      ),
    ),
  ],
  ({ text }) => fold(text),
);

/** Reads subject, no, pronouns and auxiliary, in that order, giving the lead after each. */
function verbLeads(keys: string[]): Lead[] {
  const leads: Lead[] = [];
  let lead: Lead = { words: [] };
  const next = (): string => keys[lead.words.length] ?? '';
  const extend = (word: string, part: Partial<Lead>): void => {
    lead = { ...lead, ...part, words: [...lead.words, word] };
    leads.push(lead);
  };
  const subject = SUBJECT_BY_KEY.get(next());
  if (subject !== undefined) extend(subject[0], { persons: subject[1] });
  if (next() === 'no') extend('no', { negated: true });
  while (CLITICS.has(next()) && (lead.clitics?.length ?? 0) < 3) {
    extend(next(), { clitics: [...(lead.clitics ?? []), next()] });
  }
  const auxiliary = AUXILIARIES.get(next());
  if (auxiliary !== undefined) extend(auxiliary[0].text, { auxiliary });
  return leads;
}

/** Every hypothesis that explains exactly the lower-case words from `start` up to `end`. */
export function hypothesesFor(words: string[], start: number, end: number): Hypothesis[] {
  const span = words.slice(start, end);
  const keys = span.map(fold);
  const [first = ''] = keys;
  const leads: Lead[] = [
    { words: [] },
    ...(ARTICLES.has(first) ? [{ words: [first], article: ARTICLES.get(first) }] : []),
    ...verbLeads(keys),
  ];
  return leads.flatMap((lead) => {
    const [head, ...rest] = keys.slice(lead.words.length);
    if (head === undefined) return [];
    const tail = rest.map((word) => ` ${word}`).join('');
    const plain: Hypothesis = { typed: span.join(' '), start, end, lead, head, tail };
    if (lead.words.length > 0) return [plain];
    return [
      plain,
      ...splitClitics(head).map(({ host, clitics }) => ({
        ...plain,
        head: host,
        attached: clitics,
      })),
      ...(tail === '' ? splitDerivation(head) : []).map(({ base, derivation }) => ({
        ...plain,
        head: base,
        derivation,
      })),
    ];
  });
}

/** How well one reading follows another: 0 is neutral, and each unit is a factor of e less likely. */
import { parseFiniteSlot, isFiniteSlot } from '../../slots';
import { differ, TAGS } from '../lexicon/reading';
import type { Reading, Tag } from '../lexicon/reading';
import { list } from '../words/list';
import { SUBJECT_PERSONS } from '../words/grammar';

/** `else` is for the tags that a row does not name. */
type Row = Partial<Record<Tag | 'else', number>>;

const OPENING: Row = { NOUN: 1.3, ADJ: 1.8, PART: 1.8, INF: 0.5, CLITIC: -0.2, INTERJ: -1 };
// prettier-ignore
const NEXT: Record<Tag, Row> = {
  EDGE: OPENING,
  PUNCT: { ...OPENING, NOUN: 0.8, ADJ: 1.4, PART: 1 },
  DET: { NOUN: -1.6, ADJ: -0.4, NAME: 0, NUM: 0, FOREIGN: 0, DET: 1, PART: 1.5, ADV: 2, SUB: 2, INF: 2.5, PRON: 2, PREP: 3, else: 6 },
  NUM: { NOUN: -1.5, VERB: 1.5, ADJ: 0.3 },
  NOUN: { ADJ: -1, PART: -0.5, PREP: -0.6, CONJ: -0.6, PUNCT: -0.6, NOUN: 3, DET: 1.3, INF: 1.5, CLITIC: 0.4, PRON: 1, INTERJ: 4 },
  NAME: { NOUN: 2.5, ADJ: 1, VERB: -0.5, DET: 1.3, INTERJ: 4 },
  ADJ: { NOUN: 0.4, ADJ: 1.2, PREP: -0.4, CONJ: -0.7, PUNCT: -0.7, DET: 1.3, VERB: 0.4, CLITIC: 0.5, INTERJ: 4 },
  PART: { PREP: -1, PUNCT: -0.3, NOUN: 0.8, VERB: 1.3, CLITIC: 1.5, INTERJ: 4 },
  ADV: { VERB: -0.5, CLITIC: -0.5, ADJ: -0.5, PART: -0.5, NOUN: 1.2, INTERJ: 3 },
  VERB: { DET: -0.5, PREP: -0.3, INF: -0.8, GER: -1, ADV: -0.6, SUB: -0.4, NOUN: 0.3, PART: 0.5, PUNCT: 0.5, CONJ: 1, CLITIC: 2.5, VERB: 3.5, INTERJ: 3 },
  INF: { DET: -0.6, PREP: -0.3, ADV: -0.3, NOUN: 0.1, ADJ: 0.5, PART: 0.7, CLITIC: 2, VERB: 2, INTERJ: 3 },
  GER: { DET: -0.5, PREP: -0.4, NOUN: 0.2, ADJ: 0.5, CLITIC: 2, VERB: 2.5, INTERJ: 3 },
  PRON: { VERB: -1, CLITIC: -1, ADV: -0.3, NOUN: 3.5, ADJ: 1.5, DET: 1, NAME: 2, NUM: 2, INTERJ: 3 },
  CLITIC: { VERB: -2.2, CLITIC: -0.8, INF: 3, GER: 4, else: 6 },
  PREP: { DET: -1.1, INF: -1, NAME: -0.8, NUM: -0.8, NOUN: -0.4, PRON: -0.5, ADJ: 0.8, ADV: 0.8, SUB: 0.5, FOREIGN: 0, PART: 2, PREP: 3, GER: 3, else: 5 },
  CONJ: { NOUN: 0.3, ADJ: 0.2, PART: 0.6, PUNCT: 2, CONJ: 3, INTERJ: 2 },
  SUB: { VERB: -1, CLITIC: -1.1, PRON: -0.5, NOUN: 1.2, ADJ: 1.6, PART: 2, PUNCT: 2.5, CONJ: 3, INTERJ: 3 },
  INTERJ: { PUNCT: -1, EDGE: 0, PREP: 1, else: 3 },
  FOREIGN: {},
};
const COSTS = new Map(
  TAGS.map((from) => [
    from,
    new Map(TAGS.map((to) => [to, NEXT[from][to] ?? NEXT[from].else ?? 0])),
  ]),
);

/** What some words, or any form of some verbs, add to their tag's row. */
const AFTER_WORDS: [string, Row][] = [
  ['haber', { PART: -4 }],
  ['ser parecer', { ADJ: -1.3, PART: -0.8 }],
  ['estar sentir quedar', { ADJ: -1.5, PART: -1.5, NOUN: 1.5 }],
  ['tener hacer dar', { NOUN: -1 }],
  ['muy tan', { ADJ: -1.5, PART: -0.5, ADV: -1, NOUN: 2, VERB: 5, CLITIC: 4, PREP: 3, PUNCT: 3 }],
  ['más menos bastante demasiado', { ADJ: -0.7, NOUN: -1, VERB: 2 }],
  ['poco', { VERB: 1.5 }],
  ['mucho tanto', { VERB: 1.5, PART: 3, ADJ: 1 }],
  ['no', { VERB: -1.2, CLITIC: -1.2, NOUN: 1.5, ADJ: 1.5, DET: 1 }],
  ['al del', { NOUN: -1.2, ADJ: -1, DET: 2.5, VERB: 2 }],
  ['lo', { NOUN: 3, ADJ: -0.7, SUB: -3, ADV: -1.5 }],
  ['todo toda todos todas', { DET: -2.5 }],
  // These are so often written for él, tú and me that a verb may well follow.
  ['el tu mi', { VERB: -2 }],
  ['esta estas', { ADJ: -0.5, GER: -1 }],
  ['ojalá', { SUB: -4, VERB: -4, CLITIC: -4, ADV: -3 }],
  ['que', { NOUN: 1.5 }],
  ['yo', { VERB: -1, SUB: 2 }],
  ['siempre nunca ayer anoche', { VERB: -1.2 }],
  ['muchos muchas', { INTERJ: 3 }],
  ['como', { NOUN: -1.2, VERB: 0.8, CLITIC: 0.8 }],
];
const EXTRA = new Map(
  AFTER_WORDS.flatMap(([words, row]) => Array.from(list(words), (word) => [word, row] as const)),
);

const AGREEING = new Set<Tag>(['DET', 'NOUN', 'ADJ', 'PART', 'NUM']);
const VERBAL = new Set<Tag>(['VERB', 'INF', 'GER', 'PART']);
/** Small, since learners do break agreement, and the tagger must see through that. */
const DISAGREEMENT_COST = 2.2;
const WRONG_PERSON_COST = 2;
/** Mucho before a noun is not the adverb, and mal with no noun after it is. */
const STRANDED_COST = 5;

function agreementCost(first: Reading, second: Reading): number {
  if (AGREEING.has(first.tag) && AGREEING.has(second.tag) && second.tag !== 'DET') {
    return (
      DISAGREEMENT_COST *
      (Number(differ(first.gender, second.gender)) + Number(differ(first.number, second.number)))
    );
  }
  const persons =
    first.tag === 'PRON' && second.tag === 'VERB' ? SUBJECT_PERSONS.get(first.form) : undefined;
  if (persons === undefined) return 0;
  const fits = second.slots.some(
    (slot) => isFiniteSlot(slot) && persons.includes(parseFiniteSlot(slot).person),
  );
  return fits ? -1 : WRONG_PERSON_COST;
}

export function transitionCost(first: Reading, second: Reading): number {
  const extra = EXTRA.get(VERBAL.has(first.tag) ? first.lemma : first.form)?.[second.tag] ?? 0;
  // Fui is of ser and of ir, and only ir goes somewhere.
  if (first.lemma === 'ir' && (second.form === 'a' || second.form === 'al')) return -STRANDED_COST;
  const isStranded =
    second.tag === 'NOUN'
      ? first.tag !== 'DET' && first.form === 'mucho'
      : first.slots[0] === 'short';
  return (
    (COSTS.get(first.tag)?.get(second.tag) ?? 0) +
    extra +
    (isStranded ? STRANDED_COST : agreementCost(first, second))
  );
}

/** Checks each hypothesis against the forms that the packs hold, and says what the form is. */
import { groupBy, sortBy, unique } from '../../collections';
import { attachClitics, REFLEXIVE_PRONOUN, takesAttachedClitics } from '../../spanish/clitics';
import type { Derivation } from '../../spanish/derivation';
import { finiteSlot, isFiniteSlot, parseFiniteSlot } from '../../spanish/slots';
import type { Slot, WordSlot } from '../../spanish/slots';
import { fold, splitHead, wordsOf } from '../../spanish/text';
import { fullerLemma, rarity, toLemma } from '../lemma-rows';
import type { LemmaRow } from '../lemma-rows';
import { lemmaId } from '../model';
import type { Lemma } from '../model';
import type { Hypothesis, Lead } from './hypotheses';

/** What a typed form is, in terms of its lemma. */
export interface Analysis {
  /** The form as it should be spelled. */
  form: string;
  /** Every place in the paradigm that it could fill, the likeliest first. */
  slots: Slot[];
  clitics: string[];
  pronominal: boolean;
  derivation: Derivation | null;
}

export interface Reading {
  lemma: Lemma;
  /** Null when the headword itself was typed. */
  via: Analysis | null;
  /** Whether the accents were typed as they are spelled. */
  exact: boolean;
  /** Lower is likelier. */
  cost: number;
}

/** A cost by which any exact spelling comes before any with other accents. */
export function exactFirstCost({ cost, exact }: Pick<Reading, 'cost' | 'exact'>): number {
  return cost + (exact ? 0 : 100);
}

export interface FormRow extends LemmaRow {
  form: string;
  slot: Slot;
}

const WORD_SLOT_COSTS: Record<WordSlot, number> = {
  base: 0,
  short: 0.2,
  variant: 0.4,
  plural: 0.4,
  feminine: 0.6,
  femininePlural: 0.9,
  superlative: 1,
  gerund: 1.5,
  perfectInfinitive: 2,
  perfectGerund: 2,
  participle: 3,
  participleAgreeing: 3.5,
};
const UNUSUAL_SLOT = /subjunctive\.future|pastAnterior|\/5|\/vos/;
const COSTS = {
  clitic: 0.7,
  derivation: 3.5,
  notInCore: 2,
  noMeaning: 3,
  droppedReflexive: 2,
  /** Se fue is of irse, since ser takes no pronoun. */
  idleReflexive: 1.5,
  /** Enough for the article to choose el parte over the far commoner la parte. */
  otherGender: 4.5,
};

function slotCost(slot: Slot): number {
  if (!isFiniteSlot(slot)) return WORD_SLOT_COSTS[slot];
  if (slot.startsWith('imperative.negative')) return 2.9;
  return 3 + (slot.startsWith('indicative') ? 0 : 0.3) + (UNUSUAL_SLOT.test(slot) ? 1.5 : 0);
}

function canDerive({ pos, slot, feminine }: FormRow, derivation: Derivation): boolean {
  if (derivation === 'adverb') {
    return pos === 'adjective' && slot === (feminine === null ? 'base' : 'feminine');
  }
  const takesSuffix =
    pos === 'adjective' || pos === 'adverb' || (pos === 'noun' && derivation === 'diminutive');
  return takesSuffix && (slot === 'base' || slot === 'feminine');
}

/** The slots that a verb form fills after its subject, negation, pronouns or auxiliary. */
function slotsAfterLead(slot: Slot, { auxiliary, negated, persons }: Lead): Slot[] {
  let slots: Slot[] = [];
  if (auxiliary !== undefined) {
    if (slot === 'participle') slots = auxiliary.map((form) => form.slot);
  } else if (isFiniteSlot(slot) && !takesAttachedClitics(slot)) {
    const { tense, person } = parseFiniteSlot(slot);
    const isCommand = negated === true && tense === 'subjunctive.present' && person !== 1;
    slots = isCommand ? [finiteSlot('imperative.negative', person), slot] : [slot];
  }
  return slots.filter(
    (each) =>
      persons === undefined ||
      (isFiniteSlot(each) && persons.includes(parseFiniteSlot(each).person)),
  );
}

function slotsFor({ lead, attached, derivation }: Hypothesis, row: FormRow): Slot[] {
  const onlyIf = (fits: boolean): Slot[] => (fits ? [row.slot] : []);
  if (derivation !== undefined) return onlyIf(canDerive(row, derivation));
  if (attached !== undefined) return onlyIf(row.pos === 'verb' && takesAttachedClitics(row.slot));
  if (lead.article !== undefined) return onlyIf(row.pos === 'noun' || row.pos === 'properNoun');
  if (lead.words.length === 0) return [row.slot];
  return row.pos === 'verb' ? slotsAfterLead(row.slot, lead) : [];
}

function spelledOut({ lead, attached = [], derivation, typed }: Hypothesis, form: string): string {
  if (derivation === 'adverb') return `${form}mente`;
  if (derivation !== undefined)
    return derivation === 'superlative' ? fold(typed).replace(/isim(?=.s?$)/, 'ísim') : typed;
  const { head, tail } = splitHead(form);
  return [...lead.words, attachClitics(head, attached) + tail].join(' ');
}

function isReflexive(slot: Slot, clitics: string[], lemma: Lemma): boolean {
  const [first] = clitics;
  if (isFiniteSlot(slot)) return first === REFLEXIVE_PRONOUN[parseFiniteSlot(slot).person];
  return (
    clitics.length === 1 && (first === 'se' || (lemma.pronominal === 'only' && first !== 'lo'))
  );
}

interface Match {
  lemma: Lemma;
  hypothesis: Hypothesis;
  form: string;
  slot: Slot;
  clitics: string[];
  exact: boolean;
  cost: number;
}

function matchesOf(hypothesis: Hypothesis, row: FormRow): Match[] {
  const slots = slotsFor(hypothesis, row);
  if (slots.length === 0) return [];
  const form = spelledOut(hypothesis, row.form);
  // Attaching may drop a letter (vámonos), so a split that keeps it is no word.
  if (fold(form) !== fold(hypothesis.typed)) return [];
  const lemma = toLemma(row);
  const clitics = hypothesis.attached ?? hypothesis.lead.clitics ?? [];
  const lacksReflexive = clitics.length === 0 && /^\S+rse /.test(lemma.headword);
  const cost =
    clitics.length * COSTS.clitic +
    (hypothesis.derivation === undefined ? 0 : COSTS.derivation) +
    (lacksReflexive ? COSTS.droppedReflexive : 0);
  const exact = form.toLowerCase() === hypothesis.typed;
  return slots.map((slot) => ({
    lemma,
    hypothesis,
    form,
    slot,
    clitics,
    exact,
    cost: cost + slotCost(slot),
  }));
}

/** Vos shares most forms with tú, and is named only for those that are its own. */
function withoutSharedVos(slots: Slot[]): Slot[] {
  return slots.filter(
    (slot) => !slot.endsWith('/vos') || !slots.includes(slot.replace('vos', '2') as Slot),
  );
}

/** La cura is not el cura. A feminine that starts with a may take el: el agua. */
function disagrees({ lead: { article }, head }: Hypothesis, { gender, feminine }: Lemma): boolean {
  if (article === 'm') return gender === 'f' && !/^h?a/.test(head);
  return article === 'f' && gender === 'm' && feminine === null;
}

function readingOf(matches: [Match, ...Match[]]): Reading {
  const lemma = matches.map((match) => match.lemma).reduce(fullerLemma);
  const ranked = sortBy(matches, exactFirstCost);
  const [best = matches[0]] = ranked;
  const { form, clitics, exact, hypothesis } = best;
  const sameForm = ranked.filter((match) => match.form === form && match.hypothesis === hypothesis);
  const allSlots = withoutSharedVos(unique(sameForm.map(({ slot }) => slot)));
  const reflexiveSlots = allSlots.filter((slot) => isReflexive(slot, clitics, lemma));
  const pronominal =
    reflexiveSlots.length > 0 && (lemma.pronominal !== null || lemma.headword.includes('rse '));
  const slots = pronominal ? reflexiveSlots : allSlots;
  const isHeadword =
    wordsOf(lemma.headword).join(' ') === form ||
    (hypothesis.lead.article !== undefined && best.slot === 'base');
  const via = isHeadword
    ? null
    : { form, slots, clitics, pronominal, derivation: hypothesis.derivation ?? null };
  const obscurity =
    (lemma.band === null ? COSTS.notInCore : 0) + (lemma.gloss === '' ? COSTS.noMeaning : 0);
  const disagreement =
    (disagrees(hypothesis, lemma) ? COSTS.otherGender : 0) +
    (reflexiveSlots.length > 0 && !pronominal ? COSTS.idleReflexive : 0);
  const cost = (isHeadword ? 0 : best.cost) + rarity(lemma.rank) + obscurity + disagreement;
  return { lemma, via, exact, cost };
}

/** One reading for each lemma that the rows lead to: exact spellings first, then by cost. */
export function readingsOf(found: { hypothesis: Hypothesis; row: FormRow }[]): Reading[] {
  const matches = found.flatMap(({ hypothesis, row }) => matchesOf(hypothesis, row));
  const readings = Array.from(groupBy(matches, ({ lemma }) => lemmaId(lemma)).values(), readingOf);
  // Visita is no little visa: a suffix is not guessed at when the word is a common one.
  const isCommonWord = readings.some(
    ({ lemma, via, exact }) => exact && lemma.band !== null && (via?.derivation ?? null) === null,
  );
  const kept = readings.filter(({ via }) => !isCommonWord || (via?.derivation ?? null) === null);
  return sortBy(kept, exactFirstCost);
}

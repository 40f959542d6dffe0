/** Builds the 18 tenses, plain or pronominal, from a verb's simple forms. */
import { groupBy, uniqueBy } from '../../collections';
import { attachClitics, REFLEXIVE_PRONOUN } from '../clitics';
import {
  AUXILIARY_TENSE,
  finiteSlot,
  isCompoundTense,
  PERSONS,
  SIMPLE_TENSES,
  TENSES,
} from '../slots';
import type { CompoundTense, Form, Person, Slot, Tense } from '../slots';
import { changeIn } from './changes';
import type { Change, Reason } from './changes';
import { AUXILIARY_FORMS } from './regular';

export interface Variant {
  text: string;
  change: Change | null;
}

/** The variants of one person in one tense. A defective verb has empty cells. */
export type Cell = Variant[];
export type TenseCells = Record<Person, Cell>;

export interface ConjugationTable {
  infinitive: string;
  gerund: Cell;
  participle: Cell;
  tenses: Record<Tense, TenseCells>;
}

function prefixed(words: string, { text, change }: Variant): Variant {
  const shift = words.length + 1;
  return {
    text: `${words} ${text}`,
    change: change && { ...change, start: change.start + shift, end: change.end + shift },
  };
}

function suffixed({ text, change }: Variant, pronoun: string): Variant {
  return { text: attachClitics(text, [pronoun]), change };
}

type CellAt = (slot: Slot) => Cell;

function simpleCell(cellAt: CellAt, tense: Tense, person: Person): Cell {
  const cell = cellAt(finiteSlot(tense, person));
  return person === 'vos' && cell.length === 0 ? cellAt(finiteSlot(tense, 2)) : cell;
}

function compoundCell(cellAt: CellAt, tense: CompoundTense, person: Person): Cell {
  const auxiliaryTense = AUXILIARY_TENSE[tense];
  // A defective verb lacks the same persons and tenses in its compound forms.
  const isUsed =
    SIMPLE_TENSES.some((simple) => simpleCell(cellAt, simple, person).length > 0) &&
    PERSONS.some((other) => simpleCell(cellAt, auxiliaryTense, other).length > 0);
  if (!isUsed) return [];
  // Inscripto and its like are regional, and stay in the participle's own cell.
  const participles = cellAt('participle').filter(({ text }) => !text.endsWith('ipto'));
  const auxiliaries = AUXILIARY_FORMS[auxiliaryTense][(person === 'vos' ? 2 : person) - 1] ?? [];
  return auxiliaries.flatMap((auxiliary) => participles.map((form) => prefixed(auxiliary, form)));
}

function cellOf(cellAt: CellAt, tense: Tense, person: Person, pronominal: boolean): Cell {
  const pronoun = REFLEXIVE_PRONOUN[person];
  if (tense === 'imperative.affirmative') {
    const commands = simpleCell(cellAt, tense, person);
    return pronominal ? commands.map((form) => suffixed(form, pronoun)) : commands;
  }
  if (tense === 'imperative.negative') {
    if (simpleCell(cellAt, 'imperative.affirmative', person).length === 0) return [];
    return cellOf(cellAt, 'subjunctive.present', person, pronominal).map((form) =>
      prefixed('no', form),
    );
  }
  const cell = isCompoundTense(tense)
    ? compoundCell(cellAt, tense, person)
    : simpleCell(cellAt, tense, person);
  return pronominal ? cell.map((form) => prefixed(pronoun, form)) : cell;
}

function recordOf<Key extends string | number, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

export function buildTable(
  infinitive: string,
  forms: Form[],
  pronominal: boolean,
): ConjugationTable {
  const variants = forms.map((form) => ({ ...form, change: changeIn(form, infinitive) }));
  const bySlot = groupBy(variants, ({ slot }) => slot);
  const cellAt: CellAt = (slot) => bySlot.get(slot) ?? [];
  return {
    infinitive: pronominal ? `${infinitive}se` : infinitive,
    gerund: cellAt('gerund').map((form) => (pronominal ? suffixed(form, 'se') : form)),
    participle: cellAt('participle'),
    tenses: recordOf(TENSES, (tense) =>
      recordOf(PERSONS, (person) => cellOf(cellAt, tense, person, pronominal)),
    ),
  };
}

/** Each distinct reason for the changes in some cells. */
export function reasonsIn(cells: Cell[]): Reason[] {
  const changes = cells.flat().flatMap(({ change }) => change ?? []);
  return uniqueBy(changes, ({ reason }) => reason);
}

export function cellsOf(table: ConjugationTable): Cell[] {
  const finite = TENSES.flatMap((tense) => Object.values(table.tenses[tense]));
  return [...finite, table.gerund, table.participle];
}

/** Whether the verb lacks forms that other verbs have. No verb has a command for yo. */
export function isDefective({ tenses }: ConjugationTable): boolean {
  return TENSES.some((tense) => tenses[tense][2].length === 0);
}

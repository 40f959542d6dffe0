/** Other forms of a tagged word. */
import { unique } from '../../../collections';
import { finiteSlot, isFiniteSlot, parseFiniteSlot } from '../../slots';
import type { Person, Tense } from '../../slots';
import { AGREEING_SLOTS } from '../lexicon/reading';
import type { Features, Reading } from '../lexicon/reading';
import type { Token } from './token';

export function capitalise(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

/** The word in a gender and number. It keeps its own where one is null. */
export function declined(token: Token, { gender, number }: Features): string | undefined {
  const plural = (number ?? token.number) === 'pl' && token.tag !== 'NUM' ? 2 : 0;
  const at = (place: number): string | undefined =>
    token.reading.formAt(AGREEING_SLOTS[place] ?? 'base');
  return (gender ?? token.gender) === 'f' ? (at(plural + 1) ?? at(plural)) : at(plural);
}

export function definiteArticle(noun: Token): string | undefined {
  if (noun.gender === null) return undefined;
  if (noun.number === 'pl') return noun.gender === 'f' ? 'las' : 'los';
  return noun.is('@f&-@stressedA') ? 'la' : 'el';
}

/** The tenses and persons that a verb form could be, commands aside, the likeliest first. */
function statements({ slots }: Reading): { tense: Tense; person: Person }[] {
  return slots
    .filter(isFiniteSlot)
    .map(parseFiniteSlot)
    .filter(({ tense }) => !tense.startsWith('imperative'));
}

/** Every person that the spelling could be, of whichever verb. */
export function personsOf(verb: Token): Person[] {
  const readings = [
    verb.reading,
    ...verb.options.filter(({ form, source }) => form === verb.word && source === 'core'),
  ];
  return unique(readings.flatMap(statements).map(({ person }) => person));
}

/** The verb with its tense or its person changed. */
export function conjugated(
  verb: Token,
  change: { tense?: Tense; person?: Person },
): string | undefined {
  const [current] = statements(verb.reading);
  const tense = change.tense ?? current?.tense;
  const person = change.person ?? current?.person;
  if (tense === undefined || person === undefined) return undefined;
  const form =
    verb.reading.formAt(finiteSlot(tense, person)) ??
    (person === 'vos' ? verb.reading.formAt(finiteSlot(tense, 2)) : undefined);
  if (form !== 'ha' && form !== 'hay') return form;
  return verb.next.tag === 'PART' ? 'ha' : 'hay';
}

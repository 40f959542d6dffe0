/** An adjective after ser, estar and their like agrees with the subject. */
import { agree } from '../lexicon/reading';
import type { Features } from '../lexicon/reading';
import { isReflexive, subjectOf, subjectText } from '../syntax/clause';
import { declined, personsOf } from '../syntax/inflect';
import type { Token } from '../syntax/token';
import { agreementRules } from './terms';
import type { Mismatch } from './terms';

/** The linking verb that an adjective follows, alone or in a list of adjectives. */
export function copulaBefore(adjective: Token): Token | undefined {
  let before = adjective.before('@degree|@aside&ADV');
  if (before.is('un') && before.next.is('poco')) before = before.prev;
  if (before.is('@copula&@verbal') || (before.is('~sentir|~poner|~quedar') && isReflexive(before)))
    return before;
  if (before.is('!,|y|e|pero|ni|o') || adjective.next.is('!@pause|CONJ|también|porque|con'))
    return undefined;
  const other = before.before(',');
  return other.is('ADJ|PART') ? copulaBefore(other) : undefined;
}

/** The conjugated verb of a chain: ha sido, quiere ser, va a estar. */
function finiteOf(verb: Token): Token | undefined {
  if (verb.is('VERB')) return verb;
  const before = verb.prev.is('a') && verb.prev.prev.is('~ir') ? verb.prev.prev : verb.prev;
  return before.is('~haber|@modal|~ir') ? finiteOf(before) : undefined;
}

function predicate(adjective: Token): Mismatch | undefined {
  const copula = copulaBefore(adjective);
  const verb = copula && finiteOf(copula);
  if (
    verb === undefined ||
    adjective.is('@invariable|sido') ||
    adjective.next.is('NOUN|ADJ|PART|DET|NUM|GER|NAME')
  )
    return undefined;
  if (
    adjective.is('solo|justo|junto|debido|mejor|peor|igual|primero|medio') &&
    adjective.next.is('!@pause')
  )
    return undefined;
  if (adjective.is('mejor|peor|igual|fatal|genial|regular') && copula?.is('!~ser'))
    return undefined;
  // Mi comida favorita es helado names a thing, and nos fuimos is of ir.
  if (
    copula?.is('~ser') === true &&
    (copula.prev.is('nos|se|~favorito') ||
      (adjective.is('@colour') && subjectOf(verb)?.head.is('~color') === true))
  )
    return undefined;
  const persons = personsOf(verb);
  const subject = subjectOf(verb);
  if (
    subject !== undefined &&
    subject.head.is('!NAME') &&
    subject.persons.some((person) => persons.includes(person))
  ) {
    const isImpersonal = adjective.next.is('INF|que') || subject.head.is('@partitive');
    const isWhen =
      subject.head.is('@time') && (copula?.is('!~ser') === true || persons.includes(1));
    if (isImpersonal || isWhen || agree(adjective, subject)) return undefined;
    // A woman's nosotros is the slip as often as her adjective is.
    const wanted: Features = {
      gender: subject.head.is('nosotros|ellos') ? null : subject.gender,
      number: subject.number,
    };
    return { wanted, text: declined(adjective, wanted), names: { subject: subjectText(subject) } };
  }
  if (
    subject?.head.is('!NAME') === true ||
    !persons.every((person) => person === 4 || person === 6)
  )
    return undefined;
  const wanted: Features = { gender: null, number: 'pl' };
  return { wanted, text: declined(adjective, wanted), names: { subject: verb.word } };
}

export const PREDICATE_RULES = agreementRules(
  {
    id: 'predicate',
    article: 'adjective-agreement',
    reason: {
      zh: '作表语的形容词要与主语性数一致：{subject} 是{features}，{from} 应改为 {to}。',
      en: 'The adjective agrees with the subject. {subject} is {features}, so {from} becomes {to}.',
      es: 'El atributo concuerda con el sujeto: {subject} es {features}, así que va {to}, no {from}.',
    },
    on: 'ADJ|PART',
  },
  predicate,
);

/** An adjective after ser, estar and their like agrees with the subject. */
import { agree } from '../lexicon/reading';
import type { Features } from '../lexicon/reading';
import type { Rule } from '../rule';
import { isReflexive, verbStart } from '../syntax/clause';
import { antecedentOf, subjectOf, subjectText } from '../syntax/subject';
import type { Subject } from '../syntax/subject';
import { declined, personsOf } from '../syntax/inflect';
import { headFrom, nounFeatures, phraseStart } from '../syntax/noun-phrase';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';
import { agreementRules } from './agreement-rules';
import type { Mismatch } from './agreement-rules';

/** The linking verb that an adjective follows, alone or in a list of adjectives. */
function copulaBefore(adjective: Token): Token | undefined {
  let before = adjective.before('@degree|@aside&ADV');
  if (before.is('un') && before.next.is('poco')) before = before.prev;
  if (
    before.is('@copula&@verbal') ||
    (before.is('~sentir|~poner|~quedar|~volver') && isReflexive(before))
  )
    return before;
  if (
    before.is('!,|y|e|pero|ni|o') ||
    adjective.next.is('!@pause|CONJ|también|porque|con|para|cuando')
  )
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

/** The subject of the verb before y, when this one has none: mi tía canta y es muy alta. */
function sharedSubject(verb: Token, adjective: Token): Subject | undefined {
  const and = verbStart(verb).prev;
  const earlier = and.before('!VERB|SUB|@person|@sexed|NAME');
  if (and.is('!y') || earlier.is('!VERB') || adjective.is('!@trait')) return undefined;
  const subject = subjectOf(earlier);
  return subject?.head.is('~él|@person|@givenName') === true ? subject : undefined;
}

function predicate(adjective: Token): Mismatch | undefined {
  const copula = copulaBefore(adjective);
  const verb = copula && finiteOf(copula);
  if (
    verb === undefined ||
    adjective.is('@invariable|sido|@language&@m&@sg') ||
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
  // Mi comida favorita es helado and es baja por lesión name things, and nos fuimos is of ir.
  if (
    copula?.is('~ser') === true &&
    (copula.prev.is('nos|se|~favorito') ||
      (adjective.is('baja') && adjective.next.is('por')) ||
      (adjective.is('@colour') && subjectOf(verb)?.head.is('~color') === true))
  )
    return undefined;
  // Son hermosas y elegantes aves: both go with the noun that follows.
  if (
    adjective.next.is('y|e') &&
    adjective.next.next.is('ADJ') &&
    adjective.next.next.next.is('NOUN')
  )
    return undefined;
  const persons = personsOf(verb);
  const subject = subjectOf(verb) ?? sharedSubject(verb, adjective);
  if (
    subject !== undefined &&
    subject.head.is('!NAME&-@givenName') &&
    subject.persons.some((person) => persons.includes(person))
  ) {
    const isImpersonal = adjective.next.is('INF|que') || subject.head.is('@partitive');
    const isWhen =
      subject.head.is('@time') && (copula?.is('!~ser') === true || persons.includes(1));
    if (isImpersonal || isWhen || agree(adjective, subject)) return undefined;
    // A woman's nosotros may be the slip, and the adjective may follow a partner's own sex.
    const wanted: Features = {
      gender: subject.head.is('nosotros|ellos|pareja|víctima|majestad') ? null : subject.gender,
      number: subject.number,
    };
    return { wanted, text: declined(adjective, wanted), names: { subject: subjectText(subject) } };
  }
  const antecedent = antecedentOf(verb);
  if (antecedent?.is('@pl') === true && persons.includes(6)) {
    const wanted = nounFeatures(antecedent);
    return { wanted, text: declined(adjective, wanted), names: { subject: antecedent.word } };
  }
  if (
    persons.length === 0 ||
    subject?.head.is('!NAME') === true ||
    !persons.every((person) => person === 4 || person === 6)
  )
    return undefined;
  const wanted: Features = { gender: null, number: 'pl' };
  return { wanted, text: declined(adjective, wanted), names: { subject: verb.word } };
}

/** Whether the subject of ser is known to be a man or a woman. */
function sexBefore(first: Token): Subject | undefined {
  const copula = first.before('@aside&ADV');
  const verb = copula.is('~ser&@verbal') ? finiteOf(copula) : undefined;
  const subject = verb && subjectOf(verb);
  return subject?.head.is('él|ella|@kin|@givenName|~amigo') === true && subject.number === 'sg'
    ? subject
    : undefined;
}

/** Mi madre es profesora, ella es una cantante: the noun shows the sex, or else its article. */
export const PREDICATE_NOUN: Rule = {
  id: 'predicate-noun',
  kind: 'gender',
  reason: {
    zh: '指人的名词及其冠词要与此人的性别一致：说的是 {subject}，{from} 应改为 {to}。',
    en: 'A word for a person follows that person’s sex. For {subject}, {from} becomes {to}.',
    es: 'El nombre de persona sigue el sexo de esta: para {subject}, va {to}, no {from}.',
  },
  on: 'NOUN&@sexed&@sg&-@eitherGender',
  fix(noun) {
    const first = phraseStart(noun);
    const subject = noun.is('@person') || noun.gender === null ? sexBefore(first) : undefined;
    const marked = noun.gender === null ? first : noun;
    if (subject === undefined || agree(marked, subject)) return undefined;
    return {
      first: marked,
      last: marked,
      text: declined(marked, subject),
      names: { subject: subjectText(subject) },
    };
  },
};

/** Esta es mi madre: a demonstrative takes its features from what it presents. */
const PRESENTING_RULES = agreementRules(
  {
    id: 'presenting',
    article: 'demonstratives',
    reason: {
      zh: '指示代词要与它所指的名词一致：{noun} 是{features}，{from} 应改为 {to}。',
      en: 'The pronoun points to {noun}, which is {features}: {to}, not {from}.',
      es: 'El demostrativo señala a {noun}, que es {features}: {to}, no {from}.',
    },
    on: 'PRON&@demonstrative&@opening',
  },
  (pronoun) => {
    const { next: verb } = pronoun;
    const noun =
      verb.is('~ser&VERB') && verb.next.is('@possessive|~el') ? headFrom(verb.next) : undefined;
    if (noun === undefined || noun.is('!@core') || noun.is('?ADJ&-@person')) return undefined;
    const wanted = nounFeatures(noun);
    return { wanted, text: declined(pronoun, wanted), names: { noun: noun.word } };
  },
);

/** Soy alta y delgado: with no subject to go by, the feminine is the one that was meant. */
const MIXED_ADJECTIVES: Rule = {
  id: 'mixed-adjectives',
  kind: 'gender',
  article: 'adjective-agreement',
  reason: {
    zh: '{other} 和 {from} 形容的是同一个人，性要一致：{from} 应改为 {to}。',
    en: '{other} and {from} describe the same person, so they share a gender: {to}.',
    es: '{other} y {from} describen a la misma persona y comparten género: {to}.',
  },
  on: 'ADJ&@m&@sg&-@linking',
  fix(adjective) {
    const copula = copulaBefore(adjective);
    if (
      copula?.is('soy|estoy|eres|estás|es') !== true ||
      (copula.is('es') && verbStart(copula).prev.is('!EDGE')) ||
      adjective.next.is('NOUN')
    )
      return undefined;
    const other = span(copula).find(
      (token) => token.is('ADJ&@f&@sg') && token.next.is('!NOUN') && copulaBefore(token) === copula,
    );
    return other && { text: declined(adjective, other), names: { other: other.word } };
  },
};

const ADJECTIVE_RULES = agreementRules(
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

export const PREDICATE_RULES = [...ADJECTIVE_RULES, ...PRESENTING_RULES, MIXED_ADJECTIVES];

/** A verb takes its subject's person and number. */
import { patternRule } from '../patterns';
import type { Fix, Rule } from '../rule';
import { verbsAround, verbStart } from '../syntax/clause';
import { subjectOf, subjectText } from '../syntax/subject';
import type { Subject } from '../syntax/subject';
import { conjugated, personsOf } from '../syntax/inflect';
import { headFrom } from '../syntax/noun-phrase';
import { isSetInPast } from '../syntax/time';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';

/** Whether a noun before the verb may be its object, a time, or what the subject is said to be. */
function mayBeOther({ head, first, number }: Subject, verb: Token): boolean {
  const { next } = verb;
  // It may belong to a later verb: yo es que no sé, yo hace años que no fumo.
  if (
    verb.is('puede|parece|es') &&
    (next.is('que') || (next.is('@evaluating') && next.next.is('INF')))
  )
    return true;
  if (verb.is('hace|hacía') && verb.after('NUM|DET|ADV').is('@duration|que')) return true;
  if (head.is('vos') && personsOf(verb).includes(5)) return true;
  if (head.is('PRON'))
    return head.is('tú|vos') && verb.is('@command&-@stative') && verb.prev.is('!CLITIC|no');
  if (
    verb.is('@believing|~decir|~suponer|~imaginar') &&
    next.is('que|si|@question') &&
    verb.is('!@third')
  )
    return true;
  // A name may be a call: Ana ven aquí.
  if (head.is('NAME') && verb.is('ven|-@first&-@they')) return true;
  if (verb.is('@impersonal&@third|@enclitic') || (verb.is('~ser') && next.is('@subject|NUM')))
    return true;
  if (head.is('@time')) return first.is('!@possessive') || verb.is('!~ser');
  if (span(verbStart(verb), verb).some((token) => token.is('lo|la|los|las'))) return true;
  if (verb.is('~ser&@they') && number === 'sg')
    return verb.after('ADV').is('!ADJ|PART') || headFrom(verb.after('ADV')) !== undefined;
  // Things joined by y may count as one, and a thing before a verb in another person is its object.
  return (
    head.is('!@person|@group|NAME') &&
    (verb.is('!@third|@they') || (number === 'pl' && head.is('@sg')))
  );
}

/** Hablo for habló and hable for hablé differ from the right form by an accent alone. */
function withAccent(verb: Token, { persons }: Subject): string | undefined {
  return verb.entry.variants.find(
    ({ lemma, slots }) =>
      lemma === verb.lemma && slots.includes(`indicative.preterite/${persons[0] ?? 3}`),
  )?.form;
}

function agreeing(verb: Token): Fix | undefined {
  const subject = subjectOf(verb);
  if (subject === undefined) return undefined;
  const persons = personsOf(verb);
  if (persons.length === 0 || subject.persons.some((person) => persons.includes(person)))
    return undefined;
  // A lone unknown word may be no name at all, but a misspelled adverb.
  const isUnsure =
    subject.head.is('NAME&-@givenName') &&
    subject.number !== 'pl' &&
    (subject.first === subject.head || subject.first.prev.is('!EDGE'));
  if (isUnsure || mayBeOther(subject, verb)) return undefined;
  const isHabit =
    verb.is('@stative|~llamar|~estudiar|~trabajar|~hablar') ||
    (verb.prev.is('!CLITIC') &&
      verbsAround(verb).some((other) => other !== verb && other.is('@present')));
  const accented = isHabit && !isSetInPast(verb) ? undefined : withAccent(verb, subject);
  return {
    text: accented ?? conjugated(verb, { person: subject.persons[0] }),
    names: { subject: subjectText(subject) },
  };
}

export const SUBJECT_VERB_RULES: Rule[] = [
  {
    id: 'subject-verb',
    kind: 'subjectVerb',
    reason: {
      zh: '动词要随主语变位：主语是 {subject}，{from} 应改为 {to}。',
      en: 'The verb agrees with its subject, {subject}: {from} becomes {to}.',
      es: 'El verbo concuerda con el sujeto, {subject}: va {to}, no {from}.',
    },
    on: 'VERB&@core&-@liking&-hay&-acerca&-respecto',
    fix: agreeing,
  },
  {
    id: 'se-agreement',
    kind: 'subjectVerb',
    article: 'accidental-se',
    reason: {
      zh: '在这种带 se 的句子里，主语是 {subject}，动词要与它一致：{from} 应改为 {to}。',
      en: 'With this “se”, the subject is {subject}, so the verb is {to}, not {from}.',
      es: 'Con este «se», el sujeto es {subject}, así que el verbo es {to}, no {from}.',
    },
    on: '~olvidar&VERB|~caer&VERB|~romper&VERB|~perder&VERB',
    fix(verb) {
      const noun =
        verb.prev.is('me|te|le|nos|les') && verb.prev.prev.is('se') && verb.next.is('@definite')
          ? headFrom(verb.next)
          : undefined;
      if (
        noun === undefined ||
        noun.is('@time') ||
        noun.number === null ||
        (noun.is('@sg') && verb.is('@they'))
      )
        return undefined;
      return {
        text: conjugated(verb, { person: noun.is('@pl') ? 6 : 3 }),
        names: { subject: noun.word },
      };
    },
  },
  patternRule(
    {
      id: 'plural-predicate',
      kind: 'subjectVerb',
      reason: {
        zh: 'ser 连接单数名词和复数名词时，一般与复数的一方一致：{from} 应改为 {to}。',
        en: 'Between a singular noun and a plural one, “ser” follows the plural: {to}, not {from}.',
        es: 'Entre un sustantivo singular y otro plural, «ser» concuerda con el plural: {to}, no {from}.',
      },
    },
    `~favorito|~preferido [es] los|las|mis|sus NOUN&@pl → son
    ~favorito|~preferido [era] los|las|mis|sus NOUN&@pl → eran`,
  ),
  {
    id: 'command-for-past',
    kind: 'irregularForm',
    article: 'preterite',
    reason: {
      zh: '{from} 是 vos 的命令式，不是过去时。{verb} 的简单过去时在这里是 {to}。',
      en: '{from} is a command to “vos”. The preterite of {verb} here is {to}.',
      es: '{from} es el imperativo de «vos»; el indefinido de {verb} es aquí {to}.',
    },
    on: 'VERB&@command&@core&-@enclitic',
    fix(verb) {
      if (!/[áé]$/.test(verb.word) || personsOf(verb).length > 0) return undefined;
      const subject = subjectOf(verb);
      const isStatement =
        verb.prev.is('CLITIC|no|cuando|que') || subject?.head.is('yo|~él|NOUN&@person') === true;
      if (!isStatement) return undefined;
      return {
        text: conjugated(verb, { tense: 'indicative.preterite', person: subject?.persons[0] ?? 1 }),
        names: { verb: verb.lemma },
      };
    },
  },
  {
    id: 'second-verb',
    kind: 'subjectVerb',
    reason: {
      zh: '{from} 与 {verb} 并列作谓语，也要同样变位：{to}。',
      en: '{from} is joined to {verb}, and is conjugated like it: {to}.',
      es: '{from} va coordinado con {verb} y se conjuga igual: {to}.',
    },
    on: '=INF&@core&-@enclitic&-@liking',
    fix(infinitive) {
      const verb = infinitive.before('!@verbal|SUB|@pause|CONJ&-y');
      const isLast = !span(infinitive).some((token) => token.is('VERB'));
      if (
        infinitive.before('@aside').is('!y') ||
        !isLast ||
        !(
          verb.is('VERB&@activity|VERB&@intransitive|~ir&@preterite') ||
          (verb.is('~ser&VERB') &&
            infinitive.prev.is('siempre') &&
            infinitive.prev.prev.prev.is('ADJ'))
        )
      )
        return undefined;
      const [slot] = verb.reading.slots;
      return slot && { text: infinitive.reading.formAt(slot), names: { verb: verb.word } };
    },
  },
  {
    id: 'unconjugated-clause',
    kind: 'subjectVerb',
    reason: {
      zh: '{opener} 引出的是从句，动词必须变位：{from} 应改为 {to}。',
      en: '{opener} opens a clause, whose verb must be conjugated: {to}, not {from}.',
      es: '{opener} abre una oración, cuyo verbo se conjuga: {to}, no {from}.',
    },
    on: 'cuando|porque|mientras',
    fix(opener) {
      const [main, verb] = [opener.before('!VERB'), opener.after('no')];
      // The infinitive may be the subject of a later verb: porque fumar mata.
      if (
        main.is('!VERB') ||
        verb.is('!=INF&@core&-@enclitic&-@liking') ||
        verb.after('!VERB').is('VERB')
      )
        return undefined;
      const person = span(main.prev, opener).some((token) => token.is('me|mí'))
        ? 1
        : personsOf(main)[0];
      if (person !== 1 && person !== 4 && subjectOf(main)?.head.is('@subject|@person') !== true)
        return undefined;
      const tense = main.is('@past') ? 'indicative.preterite' : 'indicative.present';
      return {
        first: verb,
        last: verb,
        text: conjugated(verb, { tense, person }),
        names: { opener: opener.word },
      };
    },
  },
  {
    id: 'unconjugated',
    kind: 'subjectVerb',
    reason: {
      zh: '作谓语的动词必须变位：主语是 {subject}，原形 {from} 应改为 {to}。',
      en: 'The main verb must be conjugated. With {subject}, {from} becomes {to}.',
      es: 'El verbo principal se conjuga: con {subject}, va {to}, no {from}.',
    },
    on: 'INF&@core&-@enclitic&-@liking',
    fix(verb) {
      const subject = subjectOf(verb);
      if (
        subject === undefined ||
        subject.head.is('!PRON|@person|@group|@givenName') ||
        subject.first.prev.is('¿|¡')
      )
        return undefined;
      const isWished =
        subject.first.prev.is('que') && subject.first.prev.prev.is('@wishing&@present|espero');
      if (!isWished && subject.first.prev.is('que')) return undefined;
      const stated = isSetInPast(verb) ? 'indicative.preterite' : 'indicative.present';
      const tense = isWished ? 'subjunctive.present' : stated;
      return {
        text: conjugated(verb, { tense, person: subject.persons[0] }),
        names: { subject: subjectText(subject) },
      };
    },
  },
];

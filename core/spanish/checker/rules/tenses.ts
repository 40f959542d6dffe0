/** Tenses that clash with the sentence's own words for time. */
import type { Tense } from '../../slots';
import type { Fix, Rule } from '../rule';
import { mainVerbBeside, sentenceStart, verbAfter, verbsAround } from '../syntax/clause';
import { conjugated, personsOf } from '../syntax/inflect';
import { comingTimeAt, pastTimeAt } from '../syntax/time';
import { span, textOf } from '../syntax/token';
import type { Token } from '../syntax/token';

const WITHIN_CLAUSE = '!VERB|SUB|CONJ|PUNCT|INF|PART|GER';

/** The time that a verb's own clause names: at the sentence's start, or after the verb. */
function timeOf(verb: Token, timeAt: (token: Token) => Token[] | undefined): Token[] | undefined {
  const rest = span(verb.next, verb.after(WITHIN_CLAUSE));
  if (rest.some((token) => token.is('hoy|ahora|todavía|aún|mañana|desde'))) return undefined;
  const opening = timeAt(sentenceStart(verb));
  const last = opening?.at(-1);
  if (last === undefined)
    return rest.at(-1)?.is('@verbal') === true
      ? undefined
      : rest.map(timeAt).find((time) => time !== undefined);
  const first = verbAfter(last.next.is(',') ? last.next : last);
  // The same person's next action shares the time: ayer fui al cine y vi una película.
  const goesOn =
    first?.is('@preterite') === true &&
    verb.before('CLITIC|luego|después').is('y') &&
    verb.is('!@stative|@modal|@believing|~seguir|~sentir|~esperar|~ir') &&
    verb.before('!VERB|SUB') === first &&
    personsOf(verb).some((person) => personsOf(first).includes(person));
  return verb === first || goesOn ? opening : undefined;
}

/** Whether a verb gives someone's age or time of life: tenía diez años, era niño. */
function tellsAge(verb: Token): boolean {
  if (verb.is('~tener')) return verb.next.is('NUM') && verb.after('NUM|y').is('años');
  return (
    verb.is('~ser|fui|fue') && verb.after('un|una|muy|más').is('~niño|~pequeño|~joven|~adolescente')
  );
}

function inTense(verb: Token, tense: Tense, names: Fix['names']): Fix {
  return { first: verb, last: verb, text: conjugated(verb, { tense }), names };
}

export const TENSE_RULES: Rule[] = [
  {
    id: 'past-time',
    kind: 'tense',
    article: 'preterite',
    reason: {
      zh: '{time} 指过去，动词也要用过去时：{from} 应改为 {to}。',
      en: '{time} is in the past, so the verb must be too: {to}, not {from}.',
      es: '{time} sitúa la acción en el pasado: va {to}, no {from}.',
    },
    on: '@present&@core&-~haber&-~parecer&-~recordar&-~decir&-~contar|@future&-~haber|hay',
    fix(verb) {
      const time = timeOf(verb, pastTimeAt);
      // Casi me caigo tells of the past in the present.
      if (
        time === undefined ||
        verb.before('CLITIC').is('casi|poco') ||
        (verb.is('~ser') && verb.next.is('NOUN&-@weekday'))
      )
        return undefined;
      return {
        text: conjugated(verb, { tense: 'indicative.preterite' }),
        names: { time: textOf(time) },
      };
    },
  },
  {
    id: 'coming-time',
    kind: 'tense',
    article: 'future',
    reason: {
      zh: '{time} 指将来，不能用过去时：{from} 应改为 {to}。',
      en: '{time} is still to come, so the verb cannot be past: {to}, not {from}.',
      es: '{time} señala el futuro y no admite un pasado: {to}, no {from}.',
    },
    on: '@past&@preterite&@core',
    fix(verb) {
      const time = timeOf(verb, comingTimeAt);
      return time?.[0]?.prev.is('EDGE') === true
        ? { text: conjugated(verb, { tense: 'indicative.future' }), names: { time: textOf(time) } }
        : undefined;
    },
  },
  {
    id: 'age-in-past',
    kind: 'tense',
    article: 'imperfect',
    reason: {
      zh: '交代过去的年龄是在描写背景，用过去未完成时：{from} 应改为 {to}。',
      en: 'Someone’s age in the past is background, and takes the imperfect: {to}, not {from}.',
      es: 'La edad en el pasado es el marco de la acción y va en imperfecto: {to}, no {from}.',
    },
    on: 'cuando',
    fix(opener) {
      const verb = verbAfter(opener);
      if (verb === undefined || verb.is('!@present|@preterite') || !tellsAge(verb))
        return undefined;
      if (
        verb.is('@present') &&
        !verbsAround(verb).some((other) => other !== verb && other.is('@past'))
      )
        return undefined;
      return {
        first: verb,
        last: verb,
        text: verb.is('fui|fue') ? 'era' : conjugated(verb, { tense: 'indicative.imperfect' }),
      };
    },
  },
  {
    id: 'past-frame',
    kind: 'tense',
    reason: {
      zh: '{time} 说的是过去，主句也要用过去时：{from} 应改为 {to}。',
      en: '{time} sets the sentence in the past, so the main verb is {to}, not {from}.',
      es: '{time} sitúa la oración en el pasado: el verbo principal es {to}, no {from}.',
    },
    on: 'cuando&@opening',
    fix(opener) {
      const frame = verbAfter(opener);
      const comma = frame?.after('!VERB|SUB|PUNCT');
      const verb = frame && verbAfter(comma?.is(',') === true ? comma : frame);
      if (
        frame === undefined ||
        verb === undefined ||
        frame.is('!@past') ||
        verb.is('!@present&@core') ||
        verb.is('~recordar|~acordar|~decir|~parecer|~suponer|@believing|hace')
      )
        return undefined;
      const tense =
        verb.is('@stative') || (tellsAge(frame) && frame.is('~ser'))
          ? 'indicative.imperfect'
          : 'indicative.preterite';
      return inTense(verb, tense, { time: textOf(span(opener, frame)) });
    },
  },
  {
    id: 'past-when',
    kind: 'tense',
    reason: {
      zh: '主句的 {main} 是过去时，{opener} 引出的同时发生的事也要用过去时：{from} 应改为 {to}。',
      en: '{main} is past, so what {opener} sets at the same time is too: {to}, not {from}.',
      es: '{main} está en pasado, y lo que {opener} sitúa a la vez, también: {to}, no {from}.',
    },
    on: 'cuando|mientras',
    fix(opener) {
      const verb = verbAfter(opener);
      const main = verb && mainVerbBeside(verb);
      if (
        verb?.is('@present&@core&-~haber') !== true ||
        main?.is('@past') !== true ||
        opener.prev.is(',')
      )
        return undefined;
      const tense =
        verb.is('@stative') || main.is('@imperfect') || opener.is('mientras')
          ? 'indicative.imperfect'
          : 'indicative.preterite';
      return inTense(verb, tense, { main: main.word, opener: opener.word });
    },
  },
  {
    id: 'past-belief',
    kind: 'tense',
    article: 'sequence-of-tenses',
    reason: {
      zh: '{main} 说的是过去的想法，从句的时态要与它呼应：{from} 应改为 {to}。',
      en: '{main} tells what someone used to think, so the next verb is past too: {to}, not {from}.',
      es: '{main} cuenta lo que se pensaba entonces, y el otro verbo lo sigue: {to}, no {from}.',
    },
    on: 'que',
    fix(que) {
      const verb = que.prev.is('~pensar&@imperfect|~creer&@past') ? verbAfter(que) : undefined;
      if (verb?.is('@present|@future') !== true) return undefined;
      const tense = verb.is('@future') ? 'indicative.conditional' : 'indicative.imperfect';
      return inTense(verb, tense, { main: que.prev.word });
    },
  },
];

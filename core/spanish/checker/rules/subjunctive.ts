/** Words that settle the mood of the clause that they open. */
import type { Tense } from '../../slots';
import type { Rule } from '../rule';
import {
  follows,
  isMainVerb,
  isNegated,
  isQuestion,
  mainVerbBeside,
  verbStart,
} from '../syntax/clause';
import { conjugated, personsOf } from '../syntax/inflect';
import { subjectOf } from '../syntax/subject';
import { isSetInPast } from '../syntax/time';
import type { Token } from '../syntax/token';
import { clauseRule, needsSubjunctive } from './clause-rule';

function subjunctiveAfter(main: Token | undefined, verb: Token): Tense {
  return verb.is('@past|@conditional') || main?.is('@past|@conditional|@pastSubjunctive') === true
    ? 'subjunctive.imperfect'
    : 'subjunctive.present';
}

export const SUBJUNCTIVE_RULES: Rule[] = [
  clauseRule(
    {
      id: 'wish',
      article: 'subjunctive-wishes',
      reason: needsSubjunctive(
        '表示愿望或要求',
        'is a wish or a request',
        'expresa deseo o petición',
      ),
    },
    'que|ojalá',
    (opener, verb) => {
      const cue = opener.is('ojalá') ? opener : opener.prev;
      if (
        verb.is('!@indicative') ||
        cue.is('!ojalá|@wishing&VERB&-quiera|~esperar&VERB') ||
        cue.before('CLITIC').is('que')
      )
        return undefined;
      // Hope may be expectation, and what is not doubted is asserted.
      const isAsserted = cue.is('~dudar')
        ? isNegated(cue)
        : cue.is('~esperar') && verb.is('@future|@conditional');
      if (isAsserted || (cue.is('@present') && verb.is('@past'))) return undefined;
      return [cue, cue.is('@present') ? 'subjunctive.present' : subjunctiveAfter(cue, verb)];
    },
  ),
  clauseRule(
    {
      id: 'judgement',
      article: 'subjunctive-emotion',
      reason: needsSubjunctive(
        '表达的是感受或评价',
        'is a feeling or a judgement',
        'expresa un sentimiento o una valoración',
      ),
    },
    'que',
    ({ prev }, verb) => {
      const main = prev.is('@judging') ? prev.before('@degree') : prev.next.before('mucho');
      const judges = prev.is('@judging')
        ? main.is('es|era|fue|sería|será') && prev.prev.is('!tan|más|menos')
        : main.is('@gustar&VERB|alegra|molesta') && main.prev.is('CLITIC');
      return judges && verb.is('@indicative') && !(main.is('@present') && verb.is('@past'))
        ? [main, subjunctiveAfter(main, verb)]
        : undefined;
    },
  ),
  clauseRule(
    {
      id: 'feeling',
      article: 'subjunctive-emotion',
      reason: needsSubjunctive('表达的是情感', 'is a feeling', 'expresa un sentimiento'),
    },
    'que',
    ({ prev }, verb) => {
      const cue = prev.is('de') ? prev.prev : prev;
      const feels = prev.is('de')
        ? cue.is('~alegrar&VERB')
        : cue.is('pena|lástima') && cue.prev.is('una') && cue.prev.prev.is('es');
      return feels && verb.is('@present')
        ? [verbStart(cue), subjunctiveAfter(cue, verb)]
        : undefined;
    },
  ),
  clauseRule(
    {
      id: 'doubt',
      article: 'subjunctive-doubt',
      reason: needsSubjunctive('表示不相信', 'denies a belief', 'niega una creencia'),
    },
    'que',
    ({ prev }, verb) =>
      prev.is('creo|pienso|creemos') && prev.prev.is('no') && verb.is('@present|@future')
        ? [prev.prev, 'subjunctive.present']
        : undefined,
  ),
  clauseRule(
    {
      id: 'purpose',
      article: 'subjunctive-purpose',
      reason: needsSubjunctive(
        '引出目的、条件或尚未发生的事',
        'brings in what has not happened',
        'introduce algo no realizado',
      ),
    },
    'que',
    ({ prev }, verb) => {
      const isPhrase =
        (prev.is('de') && prev.prev.is('antes')) || (prev.is('menos') && prev.prev.is('a'));
      if (
        verb.is('!@indicative') ||
        (!isPhrase && prev.is('!para|sin')) ||
        prev.prev.is('~saber|¿')
      )
        return undefined;
      return [isPhrase ? prev.prev : prev, subjunctiveAfter(mainVerbBeside(verb), verb)];
    },
  ),
  clauseRule(
    {
      id: 'future-time',
      article: 'subjunctive-time',
      reason: needsSubjunctive(
        '在这里指将来',
        'points to the future here',
        'se refiere aquí al futuro',
      ),
    },
    'cuando',
    (opener, verb) => {
      const main = mainVerbBeside(verb);
      const isAhead =
        main?.is('@future&-~ser') === true ||
        (main?.is('quiero|espero|gustaría') === true &&
          (verb.is('~graduar') ||
            (verb.is('soy') && verb.after('más').is('mayor|grande|~viejo')))) ||
        (main?.is('~ir&@present') === true && main.next.is('a') && main.next.next.is('INF'));
      const isRelative = opener.prev.is(',|~ser|~saber');
      return !isRelative && (verb.is('@future') || (verb.is('@present') && isAhead))
        ? [opener, 'subjunctive.present']
        : undefined;
    },
  ),
  clauseRule(
    {
      id: 'assertion',
      article: 'subjunctive-doubt',
      reason: {
        zh: '{cue} 是肯定的判断，从句用陈述式：{from} 应改为 {to}。',
        en: '{cue} asserts something, so the indicative follows: {to}, not {from}.',
        es: '{cue} afirma algo y pide indicativo: {to}, no {from}.',
      },
    },
    'que',
    ({ prev }, verb) => {
      const main = prev.is('@asserting') && prev.prev.is('es') ? prev.prev : prev;
      const asserts =
        (main !== prev || main.is('@believing&@present')) &&
        !isNegated(main) &&
        !isQuestion(main) &&
        main.before('@subject|@aside').is('EDGE|,|y|pero');
      return asserts && verb.is('@subjunctive&@presentSubjunctive')
        ? [main, 'indicative.present']
        : undefined;
    },
  ),
  clauseRule(
    {
      id: 'no-antecedent',
      article: 'subjunctive-relative',
      reason: needsSubjunctive(
        '说的是并不存在的人或物',
        'speaks of what does not exist',
        'habla de lo que no existe',
      ),
    },
    'que',
    ({ prev }, verb) =>
      prev.is('nadie|nada') &&
      prev.before('a').is('hay|conozco|tengo|encuentro') &&
      verb.is('@present')
        ? [prev, 'subjunctive.present']
        : undefined,
  ),
  {
    id: 'needless-subjunctive',
    kind: 'subjunctive',
    reason: {
      zh: '{from} 是虚拟式，而这里是在陈述事实，应该用 {to}。',
      en: '{from} is a subjunctive, but this states a fact: {to}.',
      es: '{from} es subjuntivo, pero aquí se afirma un hecho: {to}.',
    },
    on: '@subjunctive&@presentSubjunctive&@core&-@enclitic',
    fix(verb) {
      const subject = subjectOf(verb);
      const link = (subject?.first ?? verbStart(verb)).prev;
      const earlier = link.before('!VERB');
      // It goes on from a statement, or gives the cause of one that is not denied.
      const goesOn =
        link.is('y|pero|porque') &&
        earlier.is('@indicative') &&
        isMainVerb(earlier) &&
        (link.is('porque')
          ? !follows(link, 'no|nunca|ni|solo|o|¿') && earlier.is('@stative')
          : subjectOf(earlier)?.head.is('!usted|ustedes') === true &&
            personsOf(verb).some((person) => personsOf(earlier).includes(person)) &&
            subjectOf(earlier)?.head.is('@subject|@person') === true &&
            verb.prev.is('!no|CLITIC'));
      if (
        (!isMainVerb(verb) && !goesOn) ||
        verb.next.is('lo|o|como|quien') ||
        verb.is('~perdonar|~bendecir|~devenir')
      )
        return undefined;
      if (subject === undefined && verbStart(verb).prev.is('ayer|anoche'))
        return { text: conjugated(verb, { tense: 'indicative.preterite', person: 1 }) };
      if (!goesOn && subject?.head.is('yo|~él|NOUN&-@time') !== true) return undefined;
      // With another subject it may be a wish or a notice: la suerte te acompañe, los socios pasen.
      const mayBeWish = verb.prev.is('CLITIC') || (!goesOn && subject?.first.is('!@possessive'));
      if (subject?.head.is('PRON|@kin') !== true && mayBeWish === true) return undefined;
      const past = verb.is('@stative') ? 'indicative.imperfect' : 'indicative.preterite';
      const isPast =
        isSetInPast(verb) || (subject?.head.is('yo') === true && verb.word.endsWith('e'));
      return {
        text: conjugated(verb, {
          tense: isPast ? past : 'indicative.present',
          person: (subject ?? subjectOf(earlier))?.persons.find((each) =>
            personsOf(verb).includes(each),
          ),
        }),
      };
    },
  },
];

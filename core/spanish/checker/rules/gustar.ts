/** Verbs like gustar, whose subject is the thing liked. */
import type { Person } from '../../slots';
import { patternRule } from '../patterns';
import type { Fix, Rule } from '../rule';
import { verbStart } from '../syntax/clause';
import { antecedentOf, subjectOf, subjectText } from '../syntax/subject';
import type { Subject } from '../syntax/subject';
import { conjugated, definiteArticle } from '../syntax/inflect';
import { headFrom, isHuman, nounFeatures, phraseEnd, phraseStart } from '../syntax/noun-phrase';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';

const DATIVE = 'me|te|le|nos|os|les';
const DATIVE_OF: Record<Person, string> = {
  1: 'me',
  2: 'te',
  vos: 'te',
  3: 'le',
  4: 'nos',
  5: 'os',
  6: 'les',
};

/** The first word of what is liked, when that follows the verb. */
function likedAfter(verb: Token): Token | undefined {
  const first = verb.after('ADV|mucho');
  const noun = headFrom(first);
  if (noun === undefined)
    return first.is('INF|que|NAME') || (first.is('~el') && verb.is('@gustar')) ? first : undefined;
  // These say when or how much, not what: los domingos, un pepino, horrores.
  const isHowMuch = verb.is('!@gustar') && first.is('!@definite');
  // With nothing else to like, a time is what is liked: me gustan los veranos.
  const isWhen =
    noun.is('@time') &&
    !(
      verb.is('@gustar') &&
      noun.is('@season|vida|vacaciones|parte|curso|navidad') &&
      phraseEnd(noun).next.is('!INF|DET')
    );
  return isHowMuch || isWhen || noun.is('horrores') ? undefined : first;
}

/** The person who likes, wrongly put as the subject. */
function likerBefore(verb: Token): Subject | undefined {
  const subject = subjectOf(verb);
  if (subject === undefined || likedAfter(verb) === undefined) return undefined;
  return subject.head.is('PRON|NAME') ||
    isHuman(subject.head) ||
    (subject.head.is('!@time') && likedAfter(verb)?.is('INF') === true)
    ? subject
    : undefined;
}

/** The person of whoever an opening a names: a mí, a mi padre. */
function markedLiker(verb: Token): Person | undefined {
  const liker = verbStart(verb).prev;
  if (phraseStart(liker).prev.is('!a&@opening') || likedAfter(verb) === undefined) return undefined;
  if (liker.is('mí|ti')) return liker.is('mí') ? 1 : 2;
  if (liker.is('!@kin|~él')) return undefined;
  return liker.is('@pl') ? 6 : 3;
}

function agreeWithLiked(verb: Token): Fix | undefined {
  const antecedent =
    verb.is('@gustar&@third') && verb.after('ADV').is('@stop|VERB')
      ? antecedentOf(verb)
      : undefined;
  if (antecedent?.is('@pl') === true)
    return { text: conjugated(verb, { person: 6 }), names: { liked: antecedent.word } };
  const liked = likedAfter(verb);
  if (liked === undefined || verb.prev.is(`!${DATIVE}`) || liked.is('que')) return undefined;
  if (liked.is('NAME'))
    return verb.is('@first&-@third')
      ? { text: conjugated(verb, { person: 3 }), names: { liked: liked.text } }
      : undefined;
  const before = verbStart(verb).before('más');
  if (before.is('que') && before.prev.is('!VERB')) return undefined;
  const tense = verb.is('INF') ? 'indicative.present' : undefined;
  if (liked.is('INF'))
    return { text: conjugated(verb, { tense, person: 3 }), names: { liked: liked.word } };
  const noun = headFrom(liked);
  const number = noun && nounFeatures(noun).number;

  if (noun === undefined || number === null) return undefined;
  if (
    number === 'sg' &&
    verb.is('@they') &&
    span(phraseEnd(noun)).some((token) => token.is('y|e|,|como|ni'))
  )
    return undefined;
  return {
    text: conjugated(verb, { tense, person: number === 'pl' ? 6 : 3 }),
    names: { liked: noun.word },
  };
}

export const GUSTAR_RULES: Rule[] = [
  patternRule(
    {
      id: 'liker-pronoun',
      kind: 'gustar',
      reason: {
        zh: '{cue} 前面要用与格代词表示“谁”有这种感受：{from} 应改为 {to}。',
        en: 'With {cue}, the person is an indirect object: {to}, not {from}.',
        es: 'Con {cue}, la persona es objeto indirecto: {to}, no {from}.',
      },
    },
    `!PREP [mi|mí] gusta|gustan|encanta|encantan|gustaría|gustaba|gustó|encantaría → me
    [se] @gustar&@third ADV|mucho* INF|DET|NOUN|NAME → le
    [se] @gustar&@they ADV|mucho* los|las|@possessive NOUN → le
    [lo|la] @gustar&VERB&@third ADV|mucho* INF|DET|NOUN → le
    !PREP [mi|mí] me @gustar&VERB → a mí
    [los|las] gusta|gustan|encanta ADV|mucho* INF|DET|NOUN → les
    !y [yo] @gustar&@verbal&-@enclitic ADV|mucho* INF|DET|NOUN|NAME → me
    !y [yo no] @gustar&VERB ADV|mucho* INF|DET|NOUN → no me
    !y|que|como [yo me] @gustar&-@first|gustaría|gustaba|encantaría → me
    !y|que|como [yo] @aside @aside* me @gustar&-@first|gustaría|gustaba → a mí
    !y|que|como [tú] @aside* te @gustar&@third|@gustar&@they → a ti`,
  ),
  {
    id: 'missing-dative',
    kind: 'gustar',
    reason: {
      zh: '{verb} 的主语是引起感受的事物，人要用与格代词表示：{to}。',
      en: 'The subject of {verb} is the thing liked, and the person needs a pronoun: {to}.',
      es: 'El sujeto de {verb} es lo que gusta, y la persona necesita un pronombre: {to}.',
    },
    on: 'VERB&@gustar',
    fix(verb) {
      const person = verb.prev.is('CLITIC')
        ? undefined
        : (likerBefore(verb)?.persons[0] ?? markedLiker(verb));
      return person === undefined
        ? undefined
        : { text: `${DATIVE_OF[person]} ${verb.word}`, names: { verb: verb.lemma } };
    },
  },
  {
    id: 'liker-without-a',
    kind: 'gustar',
    reason: {
      zh: '{liker} 不是 {verb} 的主语，而是间接宾语，前面要加 a。',
      en: '{liker} is the indirect object of {verb}, not its subject, so it needs “a”.',
      es: '{liker} es el objeto indirecto de {verb}, no su sujeto, y lleva «a».',
    },
    on: 'VERB&@liking',
    fix(verb) {
      const liker = verb.prev.is('le|les|nos') ? likerBefore(verb) : undefined;
      if (
        liker === undefined ||
        liker.first.is('yo|tú') ||
        verb.prev.is('nos') !== (liker.persons[0] === 4)
      )
        return undefined;
      const { first } = liker;
      return {
        first,
        last: first,
        text: first.is('el') ? 'al' : `a ${first.plain}`,
        names: { liker: subjectText(liker), verb: verb.lemma },
      };
    },
  },
  patternRule(
    {
      id: 'second-liker',
      kind: 'gustar',
      reason: {
        zh: '“我”也是 {cue} 的间接宾语：{from} 应改为 {to}。',
        en: 'The speaker is an indirect object of {cue} too: {to}, not {from}.',
        es: 'Quien habla también es objeto indirecto de {cue}: {to}, no {from}.',
      },
    },
    'y [yo] @aside* nos @gustar ADV|mucho* INF|DET|NOUN → a mí',
  ),
  {
    id: 'dative-number',
    kind: 'gustar',
    reason: {
      zh: '与格代词要与它所指的 {liker} 单复数一致：{from} 应改为 {to}。',
      en: 'The pronoun stands for {liker}, so it is {to}, not {from}.',
      es: 'El pronombre se refiere a {liker}, así que es {to}, no {from}.',
    },
    on: 'le|les',
    fix(pronoun) {
      const liker = pronoun.before('@aside|ADJ');
      if (pronoun.next.is('!@liking') || liker.is('!NOUN|~él') || liker.number === null)
        return undefined;
      const marker = phraseStart(liker).prev;
      if (
        marker.is('!a') ||
        marker.prev.is('!@pause|SUB|pero') ||
        marker.prev.is(',') ||
        liker.is('@partitive')
      )
        return undefined;
      return { text: liker.number === 'pl' ? 'les' : 'le', names: { liker: liker.word } };
    },
  },
  {
    id: 'liked-agreement',
    kind: 'gustar',
    reason: {
      zh: '这里真正的主语是 {liked}，动词要与它一致：{from} 应改为 {to}。',
      en: 'The subject here is {liked}, and the verb agrees with it: {to}, not {from}.',
      es: 'El sujeto aquí es {liked}, y el verbo concuerda con él: {to}, no {from}.',
    },
    on: 'VERB&@liking&-~molestar&-~interesar|INF&@gustar|interesa|interesan|molesta',
    fix: agreeWithLiked,
  },
  {
    id: 'liked-article',
    kind: 'article',
    article: 'gustar',
    reason: {
      zh: '{noun} 是 {verb} 的主语，泛指一类事物时也要带定冠词：{to}。',
      en: '{noun} is the subject of {verb}, and needs its article even in a general sense: {to}.',
      es: '{noun} es el sujeto de {verb} y lleva artículo aunque sea genérico: {to}.',
    },
    on: 'NOUN&@core&-?INF&-?ADV&-@kin&-horrores',
    fix(noun) {
      const verb = noun.before('mucho|muchísimo|más|también');
      const article = definiteArticle(noun);
      if (verb.is('!VERB&@gustar') || verb.prev.is(`!${DATIVE}`) || article === undefined)
        return undefined;
      return { text: `${article} ${noun.word}`, names: { noun: noun.word, verb: verb.lemma } };
    },
  },
];

/** An adjective agrees with the noun that it follows, unless it describes something else. */
import { agree, differ } from '../lexicon/reading';
import type { Rule } from '../rule';
import { verbsAround } from '../syntax/clause';
import { declined } from '../syntax/inflect';
import { nounFeatures, phraseStart } from '../syntax/noun-phrase';
import type { Token } from '../syntax/token';
import { agreementRules } from './agreement-rules';
import type { Mismatch } from './agreement-rules';

/** The noun that an adjective follows, perhaps after another: el pelo largo y rizado. */
function nounBefore(adjective: Token): Token | undefined {
  const before = adjective.before('@degree');
  if (before.is('NOUN')) return before;
  const other = before.is('y|e') ? before.prev : before;
  // In ojos azul claro, the second word describes the colour.
  if (
    other.is('!ADJ') ||
    before.is('@colour') ||
    adjective.next.is('!@pause|CONJ|también|porque|que')
  )
    return undefined;
  return adjective.is('=ADJ|?PART|@colour') || adjective.prev.is('@degree')
    ? nounBefore(other)
    : undefined;
}

/** Whether the word may not be an agreeing adjective at all: el viaje dura, azul marino. */
function isDoubtful(adjective: Token): boolean {
  const { next } = adjective;
  if (
    adjective.is('@invariable|?NOUN&PART|buen') ||
    next.is('=NOUN') ||
    next.next.word === adjective.word
  )
    return true;
  if (adjective.is('@colour')) return next.is('?ADJ&-PREP|NOUN');
  return adjective.is('?VERB') && (next.is('NUM|DET') || verbsAround(adjective).length === 0);
}

/** Whether an earlier noun may be the one described: una casa de campo bonita, pan y leche frescos. */
function hasOtherHead(noun: Token, adjective: Token): boolean {
  const link = phraseStart(noun).prev;
  if (link.is('y|e|o|ni')) return adjective.is('@pl') && link.prev.is('NOUN|ADJ|NAME');
  if (link.is('!PREP')) return false;
  const earlier = link.before('ADJ|PART|ADV|@quote|)');
  if (
    earlier.is('NAME|PRON|NUM|FOREIGN|%|PREP|DET') ||
    (earlier.is('?NOUN&VERB') && link.is('de|del'))
  )
    return true;
  return (
    earlier.is('NOUN') &&
    (agree(nounFeatures(earlier), adjective) || hasOtherHead(earlier, adjective))
  );
}

/** Whether the adjective may describe someone from outside the phrase: volvió a casa cansado. */
function mayBePredicate(noun: Token, adjective: Token): boolean {
  const first = phraseStart(noun);
  const before = first.prev;
  if (
    noun.is('@time') &&
    first.is('~el') &&
    adjective.is('pasado|pasada') &&
    adjective.next.is('!DET|mañana')
  )
    return false;
  // A measure is not what is described: dos años mayor, en su mayoría blancas.
  if (
    noun.is('@time|@measure') &&
    (first.is('!DET') || noun.is('@partitive') || noun.prev.is('NUM'))
  )
    return true;
  // Nor is the noun of a set phrase: es por completo segura.
  if (first === noun && before.is('a|por|sin|en') && before.prev.is('@copula|CONJ|,')) return true;
  if (adjective.is('@linking')) return before.is('!~ser') || adjective.next.is('!@pause|CONJ');
  if (before.is('~ser|EDGE'))
    return noun.is('@time') ? adjective.is('@state') : first === noun && noun.is('?VERB');
  if (adjective.is('rápido|seguro|urgente|temprano') || noun.is('fondo|general|parte')) return true;
  if (
    adjective.is('~divertido|~variado|~complicado|~rizado|~ondulado') ||
    (adjective.is('llamado|llamada|llamados|llamadas') && adjective.next.is('NAME|@quote')) ||
    before.is('~tener|~haber|~necesitar|~querer|~buscar')
  )
    return false;
  return adjective.is('@state|?PART|@manner&-@f&-@pl');
}

/** Whether each adjective takes one of the things: las lenguas china y española. */
function isShared(noun: Token, adjective: Token): boolean {
  const { prev, next } = adjective;
  if (noun.is('!@pl') || adjective.is('!@sg') || differ(noun.gender, adjective.gender))
    return false;
  return prev.is('y|e') ? prev.prev.is('@sg') : next.is('y|e|,|o') && next.next.is('?ADJ&-@pl');
}

function afterNoun(adjective: Token): Mismatch | undefined {
  const noun = nounBefore(adjective);
  if (
    noun === undefined ||
    (noun.is('-@core|color|vez|poco|@colour') && adjective.is('!~favorito'))
  )
    return undefined;
  const { gender, number } = nounFeatures(noun);
  const wanted = {
    number,
    gender: gender ?? (noun.is('@sexed') ? phraseStart(noun).gender : null),
  };
  if (agree(adjective, wanted) || isDoubtful(adjective) || isShared(noun, adjective))
    return undefined;
  if (hasOtherHead(noun, adjective) || mayBePredicate(noun, adjective)) return undefined;
  return { wanted, text: declined(adjective, wanted), names: { noun: noun.word } };
}

export const ADJECTIVE_AGREEMENT_RULES: readonly Rule[] = agreementRules(
  {
    id: 'after-noun',
    article: 'adjective-agreement',
    reason: {
      zh: '形容词要与名词性数一致：{noun} 是{features}，{from} 应改为 {to}。',
      en: 'An adjective agrees with its noun. {noun} is {features}, so {from} becomes {to}.',
      es: 'El adjetivo concuerda con el sustantivo: {noun} es {features}, así que va {to}, no {from}.',
    },
    on: 'ADJ|PART',
  },
  afterNoun,
);

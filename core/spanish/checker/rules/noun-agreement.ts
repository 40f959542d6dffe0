/** Gender and number inside the noun phrase. */
import { agree, differ } from '../lexicon/reading';
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { verbsAround } from '../syntax/clause';
import { declined } from '../syntax/inflect';
import { headFrom, nounFeatures, phraseEnd, phraseStart } from '../syntax/noun-phrase';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';
import { agreementRules } from './terms';
import type { Mismatch } from './terms';

/** Nouns whose features can be relied on: other words are often tagged so for want of better. */
function isSureNoun(noun: Token): boolean {
  return noun.is('NOUN&@core') && !(noun.is('?ADJ') && noun.next.is('NOUN|NAME'));
}

/** Whether the phrase's other words show that its noun was meant to be plural. */
function lacksPlural(noun: Token): boolean {
  if (
    !isSureNoun(noun) ||
    nounFeatures(noun).number !== 'sg' ||
    noun.is('@mass|@month|?ADJ&-@person')
  )
    return false;
  const first = phraseStart(noun);
  const modifiers = span(first, noun).slice(0, -1);
  const count = modifiers.find((token) => token.is('NUM&@pl'));
  if (count !== undefined)
    return count.prev.is('!NOUN|NAME|@sg&DET|al|del|las|por') && count.is('!ciento');
  if (modifiers.length === 0 || !modifiers.every((token) => token.is('@pl'))) return false;
  return (
    noun.next.is('!y|e|,') &&
    (first.is('!@definite') ||
      modifiers.length > 1 ||
      noun.next.is('ADJ&@pl') ||
      phraseEnd(noun).next.is('@they'))
  );
}

/** Whether a quantifier before a noun may instead stand alone: le gusta mucho, es todo mentira. */
function standsAlone(determiner: Token, noun: Token): boolean {
  if (determiner.is('poco')) return determiner.prev.is('un|a') || noun.is('?ADJ');
  if (determiner.is('tanto|cuanto|tal')) return true;
  if (determiner.is('demasiado|bastante')) return determiner.next.is('?ADJ');
  if (determiner.is('mucho')) return determiner.next.is('@degree|~mejor|~peor|~mayor|~menor');
  if (determiner.is('~todo'))
    return (
      determiner.next.is('!DET') ||
      (determiner.is('@pl') && noun.is('@sg') && determiner.prev.is('a|de|para|VERB'))
    );
  return false;
}

function beforeNoun(modifier: Token): Mismatch | undefined {
  const noun = headFrom(modifier);
  if (noun === undefined || noun === modifier || !isSureNoun(noun)) return undefined;
  const wanted = nounFeatures(noun);
  if (agree(modifier, wanted) || standsAlone(modifier, noun)) return undefined;
  // Un poco, treinta y un años, la número uno.
  if (
    modifier.is('un') &&
    (modifier.next.is('poco') || (modifier.prev.is('y') && modifier.prev.prev.is('NUM')))
  )
    return undefined;
  if (noun.is('número') && noun.next.is('NUM|uno')) return undefined;
  const between = span(modifier.next, noun.prev).filter((token) => token.start < noun.start);
  if (
    between.some((token) => token.is('NUM')) &&
    (modifier.is('@sg') || noun.is('@sg') || modifier.prev.is('a'))
  )
    return undefined;
  if (
    modifier.is('ADJ') &&
    modifier.before('@degree|ADJ').is('!DET|EDGE') &&
    modifier.is('!@preposed&-@adverbial')
  )
    return undefined;
  if (modifier.is('ADJ&@adverbial') && modifier.prev.is('!DET')) return undefined;
  if (modifier.is('el|un|algún|ningún') && noun.is('@stressedA&@sg') && modifier.next === noun)
    return undefined;
  if (modifier.is('@pl') && noun.is('@sg') && noun.next.is('y|e') && modifier.is('ADJ'))
    return undefined;
  const keepsMasculine =
    modifier.is('~el|~un') && noun.is('@stressedA&@sg') && modifier.next === noun;
  return {
    wanted,
    text: declined(modifier, keepsMasculine ? { ...wanted, gender: 'm' } : wanted),
    names: { noun: noun.word },
  };
}

/** Whether an earlier noun may be the one described: una casa de campo bonita, pan y leche frescos. */
function hasOtherHead(noun: Token, adjective: Token): boolean {
  const link = phraseStart(noun).prev;
  if (link.is('y|e|o|ni') && adjective.is('@pl') && link.prev.is('NOUN|ADJ|NAME')) return true;
  if (link.is('!PREP')) return false;
  const earlier = link.before('ADJ|PART|ADV|@quote|)');
  if (earlier.is('NAME|PRON|NUM|FOREIGN|%') || link.prev.is('ADJ&?NOUN')) return true;
  return (
    earlier.is('NOUN') &&
    (agree(nounFeatures(earlier), adjective) || hasOtherHead(earlier, adjective))
  );
}

/** Whether the adjective may describe someone from outside the phrase: volvió a casa cansado. */
function mayBePredicate(noun: Token, adjective: Token): boolean {
  const first = phraseStart(noun);
  const before = first.prev;
  // A measure is not what is described: dos años mayor, en su mayoría blancas.
  if (
    noun.is('@time|@measure') &&
    (first.is('!DET') || noun.is('@partitive') || noun.prev.is('NUM'))
  )
    return true;
  if (adjective.is('@adverbial&-@f&-@pl&-diferente'))
    return before.is('!~ser') || adjective.next.is('!@pause|CONJ');
  if (before.is('~ser|EDGE')) return adjective.is('@state') && noun.is('@time');
  return (
    adjective.is('@state|?PART') && (before.is('!~tener|~haber') || adjective.is('~junto|~solo'))
  );
}

/** The noun that an adjective follows, perhaps after others: el pelo largo y rizado. */
function nounBefore(adjective: Token): Token | undefined {
  const before = adjective.before('@degree');
  if (before.is('NOUN')) return before;
  const other = before.is('y|e') ? before.prev : before;
  if (other.is('!ADJ') || (other.is('@colour') === (other === before) && other === before))
    return undefined;
  return adjective.next.is('@pause|CONJ') && adjective.is('=ADJ|?PART|@colour')
    ? nounBefore(other)
    : undefined;
}

function afterNoun(adjective: Token): Mismatch | undefined {
  const noun = nounBefore(adjective);
  if (noun === undefined || noun.is('!@core') || adjective.is('@invariable')) return undefined;
  const wanted = nounFeatures(noun);
  const article = phraseStart(noun);
  if (wanted.gender === null && noun.is('@sexed') && article.is('DET'))
    wanted.gender = article.gender;
  if (agree(adjective, wanted) || noun.is('~color|vez|poco|@colour') || adjective.next.is('=NOUN'))
    return undefined;
  if (
    adjective.is('?VERB') &&
    (adjective.next.is('NUM|DET') || verbsAround(adjective).length === 0)
  )
    return undefined;
  if (noun.prev.is('a|por|sin|en') || adjective.is('?NOUN&PART')) return undefined;
  if (hasOtherHead(noun, adjective) || mayBePredicate(noun, adjective)) return undefined;
  // Each adjective may take one of the things: las lenguas china y española.
  const isShared =
    noun.is('@pl') &&
    adjective.is('@sg') &&
    (adjective.prev.is('y|e')
      ? adjective.prev.prev.is('@sg')
      : adjective.next.is('y|e|,|o') && adjective.next.next.is('?ADJ&-@pl'));
  if (isShared && !differ(adjective.gender, wanted.gender)) return undefined;
  return { wanted, text: declined(adjective, wanted), names: { noun: noun.word } };
}

export const NOUN_AGREEMENT_RULES: Rule[] = [
  {
    id: 'plural-noun',
    kind: 'number',
    reason: {
      zh: '{first} 表示不止一个，名词 {from} 要变成复数 {to}。',
      en: 'After {first}, the noun {from} must be plural: {to}.',
      es: 'Tras {first}, el sustantivo {from} va en plural: {to}.',
    },
    on: 'NOUN&@sg',
    fix: (noun) =>
      lacksPlural(noun)
        ? {
            text: declined(noun, { gender: null, number: 'pl' }),
            names: { first: phraseStart(noun).word },
          }
        : undefined,
  },
  ...agreementRules(
    {
      id: 'before-noun',
      reason: {
        zh: '{noun} 是{features}名词，前面的 {from} 要与它一致，改为 {to}。',
        en: '{noun} is {features}, so {from} must agree with it: {to}.',
        es: '{noun} es {features}, así que {from} debe concordar: {to}.',
      },
      on: 'DET|ADJ|NUM&@m|NUM&@f',
    },
    beforeNoun,
  ),
  ...agreementRules(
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
  ),
  patternRule(
    {
      id: 'contracted-article',
      kind: 'gender',
      reason: {
        zh: '{from} 里含有阳性单数冠词 el，与 {next} 不一致，应改为 {to}。',
        en: '{from} holds the article “el”, which does not agree with {next}. Write {to}.',
        es: '{from} contiene el artículo «el», que no concuerda con {next}: escribe {to}.',
      },
    },
    `[al] =NOUN&@core&@f&@sg&-@stressedA&-@sexed&-@twoGenders → a la
    [del] =NOUN&@core&@f&@sg&-@stressedA&-@sexed&-@twoGenders → de la
    [al] =NOUN&@core&@m&@pl → a los
    [del] =NOUN&@core&@m&@pl → de los
    [al] =NOUN&@core&@f&@pl → a las
    [del] =NOUN&@core&@f&@pl → de las`,
  ),
  patternRule(
    {
      id: 'stressed-a',
      kind: 'article',
      reason: {
        zh: '{next} 虽是阴性名词，但以重读的 a 音开头，单数时冠词要用 {to}。',
        en: '{next} is feminine but begins with a stressed a, so its article is {to}.',
        es: '{next} es femenino, pero empieza por a tónica y lleva el artículo {to}.',
      },
    },
    '[la&DET] NOUN&@core&@f&@sg&@stressedA&-@keepsLa&-@sexed&-?ADJ → el',
  ),
  patternRule(
    {
      id: 'neuter-determiner',
      kind: 'gender',
      article: 'demonstratives',
      reason: {
        zh: '{from} 是中性形式，不能修饰名词；{next} 前面要用 {to}。',
        en: '{from} is neuter and never goes with a noun. Before {next}, use {to}.',
        es: '{from} es neutro y no acompaña a sustantivos; ante {next} va {to}.',
      },
    },
    `!~ser|~llamar|por|a [esto] NOUN&-?VERB&-?ADV&-?ADJ → este
    !~ser|~llamar|por|a [eso] NOUN&-?VERB&-?ADV&-?ADJ → ese
    [estes] ?NOUN&@pl → estos
    [lo] =NOUN&@core&@m&@sg&-@sexed → el`,
  ),
];

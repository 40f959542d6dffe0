/** Gender and number in a noun and the words before it. */
import { agree } from '../lexicon/reading';
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { declined } from '../syntax/inflect';
import { headFrom, nounFeatures, phraseEnd, phraseStart } from '../syntax/noun-phrase';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';
import { agreementRules } from './agreement-rules';
import type { Mismatch } from './agreement-rules';

/** Nouns whose features can be relied on: other words are often tagged so for want of better. */
function isSureNoun(noun: Token): boolean {
  return (
    noun.is('NOUN&@core') &&
    !(noun.is('@invariable') && noun.prev.is('?NOUN')) &&
    !(noun.is('?ADJ') && noun.next.is('NOUN|NAME')) &&
    noun.prev.is('!@invariable&ADJ')
  );
}

/** Whether the words before a phrase call for several: uno de mis amigos, somos estudiantes. */
function isOneOfMany(first: Token, noun: Token): boolean {
  const { prev } = first;
  if (prev.is('somos|éramos|son|eran'))
    return (
      first.is('!DET') && noun.is('@person&-víctima&-cliente&-líder') && noun.next.is('!y|e|,')
    );
  return (
    prev.is('de') &&
    prev.prev.is('uno|una') &&
    prev.prev.prev.is('EDGE|~ser') &&
    first.is('@definite') &&
    (noun.prev.is('mejor|mejores') ||
      noun.next.is('~favorito') ||
      (noun.is('~amigo|~compañero') && prev.prev.prev.is('EDGE')))
  );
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
  if (isOneOfMany(first, noun)) return true;
  const count = modifiers.find((token) => token.is('NUM&@pl'));
  if (count !== undefined)
    return count.prev.is('!NOUN|NAME|@sg&DET|al|del|las') && count.is('!ciento|cien');
  if (modifiers.length === 0 || !modifiers.every((token) => token.is('@pl'))) return false;
  return (
    (noun.next.is('!y|e|,') || first.is('!@definite')) &&
    (first.is('!@definite') ||
      modifiers.length > 1 ||
      noun.next.is('ADJ&@pl') ||
      phraseEnd(noun).next.is('@they'))
  );
}

/** Whether a word before a noun may instead stand alone: le gusta mucho, es todo mentira. */
function standsAlone(word: Token, noun: Token): boolean {
  const { prev, next } = word;
  if (word.is('tanto|cuanto|tal')) return true;
  if (word.is('poco')) return prev.is('un|a') || noun.is('?ADJ');
  if (word.is('un')) return next.is('poco') || (prev.is('y') && prev.prev.is('NUM'));
  if (word.is('la|los|las'))
    return noun.is('par') ? prev.is('a') : noun.is('?VERB') && prev.is('no');
  if (word.is('demasiado|bastante')) return next.is('?ADJ|?ADV');
  if (word.is('mucho|cuánto'))
    return (
      next.is('@degree|~mejor|~peor|~mayor|~menor') ||
      prev.is('@gustar') ||
      (noun.is('?VERB') && (word.is('cuánto') || prev.is('y|SUB')))
    );
  if (word.is('~todo')) {
    const isEveryone = word.is('@pl') && noun.is('@sg') && prev.is('a|de|para|VERB');
    return isEveryone || next.is('!@definite') || (word.is('todo') && prev.is('sobre|ante|del'));
  }
  if (word.is('ADJ&@manner|ADJ&@linking')) return prev.is('!DET') && word.is('!diferente');
  return word.is('ADJ&-@preposed') && word.before('@degree|ADJ').is('!DET|EDGE');
}

function beforeNoun(modifier: Token): Mismatch | undefined {
  const noun = headFrom(modifier);
  if (noun === undefined || noun === modifier || agree(modifier, noun) || !isSureNoun(noun))
    return undefined;
  const wanted = nounFeatures(noun);
  if (standsAlone(modifier, noun) || (noun.is('número') && noun.next.is('NUM|uno')))
    return undefined;
  // The article may be a date's or an hour's: a las dos horas.
  const isCounted = span(modifier.next, noun).some((token) => token.is('NUM'));
  if (isCounted && (modifier.is('@sg') || noun.is('@sg') || modifier.prev.is('a')))
    return undefined;
  const takesMasculine =
    modifier.is('~el|~un|~algún|~ningún') && noun.is('@stressedA&@sg') && modifier.next === noun;
  const short =
    wanted.gender === 'm' && wanted.number === 'sg' ? modifier.reading.formAt('short') : undefined;
  const text = short ?? declined(modifier, takesMasculine ? { ...wanted, gender: 'm' } : wanted);
  return { wanted, text, names: { noun: noun.word } };
}

/** Una de las ciudades, muchos de mis amigos. */
function oneOf(pronoun: Token): Mismatch | undefined {
  const noun =
    pronoun.next.is('de') && pronoun.next.next.is('@definite')
      ? headFrom(pronoun.next.next)
      : undefined;
  if (
    noun === undefined ||
    !isSureNoun(noun) ||
    noun.is('!@pl') ||
    pronoun.prev.is('!EDGE|~ser|en')
  )
    return undefined;
  // A woman may be one of los mejores, and a man one of las personas.
  const isOfWoman = pronoun.is('uno') && pronoun.prev.prev.is('ella|@kin&@f');
  const gender = noun.is('@sexed&@m|~persona|~estrella|~víctima|~figura')
    ? isOfWoman
      ? 'f'
      : null
    : nounFeatures(noun).gender;
  const wanted = { gender, number: pronoun.is('mucho') ? noun.number : null };
  return {
    wanted,
    text: pronoun.is('mucho') ? `much${gender === 'f' ? 'as' : 'os'}` : declined(pronoun, wanted),
    names: { noun: noun.word },
  };
}

export const NOUN_AGREEMENT_RULES: Rule[] = [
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
    `!~ser|~llamar|por|a [esto] =NOUN&@core&-@time&-frente&-gracias&-respecto&-cara → este
    !~ser|~llamar|por|a [eso] =NOUN&@core&-@time&-frente&-gracias&-respecto&-cara → ese
    EDGE [esto] NOUN&-?ADV&-?ADJ es|está → este
    [estes] ?NOUN&@pl → estos
    [lo] =NOUN&@core&@m&@sg&-@sexed → el`,
  ),
  {
    id: 'plural-noun',
    kind: 'number',
    reason: {
      zh: '这里说的不止一个，名词 {from} 要变成复数 {to}。',
      en: 'More than one is meant, so the noun {from} must be plural: {to}.',
      es: 'Se habla de más de uno, así que el sustantivo {from} va en plural: {to}.',
    },
    on: 'NOUN&@sg',
    fix: (noun) =>
      lacksPlural(noun)
        ? {
            text: declined(noun, { gender: null, number: 'pl' }),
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
      id: 'one-of',
      article: 'indefinites',
      reason: {
        zh: '{from} 指的是 {noun} 当中的一部分，要用{features}形式 {to}。',
        en: '{from} picks from {noun}, so it is {features}: {to}.',
        es: '{from} se refiere a {noun} y va en {features}: {to}.',
      },
      on: 'uno|una|alguno|algunos|algunas|mucho|muchos|muchas',
    },
    oneOf,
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
];

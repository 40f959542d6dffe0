/** Neighbours that no Spanish sentence has. The word-order model only knows them to be rare. */
import { list } from '../spanish/checker/words/list';
import { CLITICS } from '../spanish/clitics';
import { isFiniteSlot } from '../spanish/slots';
import type { Slot } from '../spanish/slots';
import { canFill, isOnlyConjugated } from './words';
import type { Word } from './words';

type Test = (word: Word) => boolean;

function oneOf(...spellings: string[]): Test {
  const words = list(spellings.join(' '));
  // A capital inside a sentence belongs to a name: en La Habana.
  return ({ text }) => words.has(text);
}

const either =
  (...tests: Test[]): Test =>
  (word) =>
    tests.some((test) => test(word));

/** Nouns are made from these forms so freely (la espera, el pase) that the packs lack some. */
const NOUN_LIKE = /^(?:indicative|subjunctive)\.present\/[123]$/;
/** Up to this frequency rank a verb has no such noun that the packs lack. */
const COMMONEST_VERBS = 60;

const isSurelyConjugated: Test = (word) => {
  const lemma = word.readings[0]?.lemma;
  // Hace is as good as a preposition: desde hace un año.
  if (
    typeof lemma?.band !== 'number' ||
    word.pos === 'properNoun' ||
    /^hac(?:e|ía)$/.test(word.spelling)
  )
    return false;
  return (
    isOnlyConjugated(word) &&
    (lemma.rank <= COMMONEST_VERBS || !canFill(word, (slot) => NOUN_LIKE.test(slot)))
  );
};

const onlyVerbIn =
  (...slots: Slot[]): Test =>
  ({ readings, pos }) =>
    pos === 'verb' &&
    readings.length > 0 &&
    readings.every(
      ({ lemma, via }) => lemma.pos === 'verb' && slots.includes(via?.slots[0] ?? 'base'),
    );

const ARTICLES = 'el la los las un al del mi mis tu tus su sus';
const DEMONSTRATIVES = 'este esta estos estas ese esa esos esas';
const WEAK_PRONOUNS = 'me te se le les nos os';
const PREPOSITIONS = 'en con por para desde hacia';
const CONJUNCTIONS = 'y pero porque cuando aunque';

/** Each of the first words cannot be followed by what the test accepts. */
const CLASHES: [Set<string>, Test][] = [
  [list('el un al del mi mis tu tus su sus muy cada'), isSurelyConjugated],
  [list(ARTICLES), oneOf(ARTICLES, WEAK_PRONOUNS, PREPOSITIONS, CONJUNCTIONS)],
  [list('un mi mis tu tus su sus'), oneOf('a de que una')],
  [list('muy tan'), oneOf('el la los las un una que', DEMONSTRATIVES, WEAK_PRONOUNS, CONJUNCTIONS)],
  // An infinitive that serves as a noun is masculine and singular.
  [list('la los las mis tus sus'), either(onlyVerbIn('base', 'gerund'), oneOf('toda todos todas'))],
  [list('un al del mi tu su'), onlyVerbIn('gerund')],
  [
    list('a de en con por sin desde hacia ante'),
    either(isSurelyConjugated, oneOf(WEAK_PRONOUNS, 'y pero porque con conmigo')),
  ],
  [list('en con sin'), oneOf('a al de del en por para')],
  [list('y pero'), oneOf('y pero')],
  [
    list(WEAK_PRONOUNS),
    (next) =>
      next.readings.length > 0 && !CLITICS.has(next.spelling) && !canFill(next, isFiniteSlot),
  ],
  [
    list('he has ha hemos habéis han'),
    (next) =>
      next.readings.length > 0 &&
      !['de', 'aquí', 'ahí'].includes(next.spelling) &&
      !canFill(next, (slot) => slot === 'participle'),
  ],
];

/** What lets one sentence hold one more conjugated verb. */
const LINKS = list(`y e o u ni pero sino que porque aunque pues si como cuando mientras donde adonde
  según conforme apenas quien quienes cual cuales cuyo cuya cuyos cuyas cuanto cuanta cuantos cuantas
  qué quién quiénes cuál cuáles cómo cuándo dónde adónde cuánto cuánta cuántos cuántas  hará`);

export function countClashes(words: Word[]): number {
  const pairs = words.filter(({ spelling, marks, pos }, place) => {
    const next = words[place + 1];
    if (next === undefined || marks !== '' || pos === 'noun' || pos === 'properNoun') return false;
    return CLASHES.some(([firsts, clashes]) => firsts.has(spelling) && clashes(next));
  });
  const links = words
    .slice(0, -1)
    .filter(({ spelling, marks }) => LINKS.has(spelling) || marks !== '');
  const unlinkedVerbs = words.filter(isSurelyConjugated).length - 1 - links.length;
  return pairs.length + Math.max(0, unlinkedVerbs);
}

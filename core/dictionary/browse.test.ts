import { corePacks } from '@/testing/helpers';

import { commonVerbs, wordOfDay } from './browse';
import { lookUp } from './search/search';

const packs = corePacks();

test('every day of a year has a word, and most days a new one', async () => {
  const days = Array.from({ length: 365 }, (_, i) => 20_800 + i);
  const words = await Promise.all(days.map((day) => wordOfDay(packs, day)));
  expect(words.filter((word) => word === null)).toHaveLength(0);
  expect(new Set(words.map((word) => word.lemma.headword)).size).toBeGreaterThan(365 / 2);
});

test('the commonest verbs are not those that share a form with a common word', async () => {
  const verbs = (await commonVerbs(packs)).slice(0, 40).map(({ headword }) => headword);
  expect(verbs).toEqual(expect.arrayContaining(['ser', 'ir', 'poder', 'deber', 'venir', 'creer']));
  expect(
    ['unir', 'partir', 'casar', 'parar', 'comer'].filter((verb) => verbs.includes(verb)),
  ).toEqual([]);
});

test.each([
  ['casa', 'casar'],
  ['parte', 'partir'],
  ['entre', 'entrar'],
  ['forma', 'formar'],
  ['bajo', 'bajar'],
])('%s keeps its frequency from %s', async (...words) => {
  const [word, verb] = await Promise.all(
    words.map(async (text) => (await lookUp(packs, text))[0].lemma),
  );
  expect(word.rank).toBeLessThan(verb.rank);
});

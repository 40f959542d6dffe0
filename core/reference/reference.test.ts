import { corePacks } from '@/testing/helpers';

import { articlesAbout, readArticle, searchArticles } from './articles';
import { judge } from './quiz';

const packs = corePacks();

test.each([
  ['系动词', 'ser-estar'],
  ['ser和estar有什麼區別', 'ser-estar'],
])('%s finds %s', async (query, id) => {
  expect((await searchArticles(packs, query))[0].id).toBe(id);
});

test('operators in a query are text', async () => {
  expect(await searchArticles(packs, '"*(: ^')).toEqual([]);
  expect((await searchArticles(packs, 'ser NOT estar')).map(({ id }) => id)).toContain('ser-estar');
});

test('a word links to its article', async () => {
  expect((await articlesAbout(packs, 'word:ser')).map(({ id }) => id)).toContain('ser-estar');
  expect(await readArticle(packs, 'none')).toBeNull();
});

test.each([
  [' Estáis。', 'right'],
  ['estais', 'accents'],
  ['sois', 'wrong'],
])('the answer "%s" to a gap is %s', (given, verdict) => {
  expect(judge({ options: [], answers: ['estáis'] }, given)).toBe(verdict);
});

import { corePacks } from '@/testing/helpers';

import {
  articlesAbout,
  readArticle,
  readContents,
  readSoundGuide,
  searchArticles,
} from './articles';
import { IRREGULARITY_ARTICLES, STRESS_ARTICLES } from './links';
import { judge } from './quiz';

const packs = corePacks();

test.each([
  ['系动词', 'ser-estar'],
  ['宾格', 'direct-object-pronouns'],
  ['自复', 'pronominal-verbs'],
  ['大舌音', 'trill'],
  ['虚拟式', 'present-subjunctive'],
  ['por para', 'por-para'],
  ['rolled r', 'trill'],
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

test('each article that the app and the sound guide link to exists', async () => {
  const { groups, contrasts } = await readSoundGuide(packs);
  const inGuide = [...groups.flatMap(({ sounds }) => sounds), ...contrasts].map(
    ({ article }) => article,
  );
  const { articles } = await readContents(packs);
  expect(articles.map(({ id }) => id)).toEqual(
    expect.arrayContaining([
      ...inGuide,
      ...Object.values(IRREGULARITY_ARTICLES),
      ...Object.values(STRESS_ARTICLES),
    ]),
  );
});

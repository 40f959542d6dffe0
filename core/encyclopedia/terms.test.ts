import { corePacks } from '@/testing/helpers';

import { search } from '../dictionary/search/search';
import { readTerm, readTopic, TOPICS } from './terms';

const packs = corePacks();
const found = async (query) => (await search(packs, query)).terms.map(({ term }) => term);
const allTerms = async () =>
  (await Promise.all(TOPICS.map((topic) => readTopic(packs, topic)))).flat();

test.each([
  ['GUEY', 'güey'],
  ['mileur', 'mileurista'],
  ['flipando', 'flipar'],
  ['papaya', 'dar papaya'],
  ['惊呆', 'flipar'],
  ['驚呆', 'flipar'],
])('Search finds a term by %s', async (query, term) => {
  expect(await found(query)).toContain(term);
});

test.each(['mi', 'de', '%', '"', '__'])('%s finds no term', async (query) => {
  expect(await found(query)).toEqual([]);
});

test('each of at least 300 terms has a page, and is the first that its name finds', async () => {
  const terms = await allTerms();
  expect(terms.length).toBeGreaterThanOrEqual(300);
  for (const summary of terms) {
    expect(await readTerm(packs, summary.term)).toMatchObject(summary);
    expect((await found(summary.term))[0]).toBe(summary.term);
  }
  expect(await readTerm(packs, 'mesa')).toBeNull();
});

import { corePacks } from '@/testing/helpers';

import { wordOfDay } from './browse';

const packs = corePacks();

test('every day of a year has a word, and most days a new one', async () => {
  const days = Array.from({ length: 365 }, (_, i) => 20_800 + i);
  const words = await Promise.all(days.map((day) => wordOfDay(packs, day)));
  expect(words.filter((word) => word === null)).toHaveLength(0);
  expect(new Set(words.map((word) => word.lemma.headword)).size).toBeGreaterThan(365 / 2);
});

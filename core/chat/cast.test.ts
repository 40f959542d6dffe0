import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { corePacks } from '@/testing/helpers';

import { unique } from '../collections';
import { checkText } from '../spanish/checker/check';
import { PARTNERS, SCENARIO_GROUPS, SCENARIOS } from './cast';

const packs = corePacks();

test('there are dozens of scenarios, and partners from many countries', () => {
  expect(unique(SCENARIOS.map(({ id }) => id))).toHaveLength(SCENARIOS.length);
  expect(SCENARIOS.length).toBeGreaterThanOrEqual(36);
  expect(unique(SCENARIOS.map(({ group }) => group))).toEqual(SCENARIO_GROUPS);
  expect(SCENARIOS.filter(({ icon }) => !(icon in glyphs))).toEqual([]);
  expect(unique(PARTNERS.map(({ country }) => country)).length).toBeGreaterThanOrEqual(6);
});

test('the checker finds nothing in the openings and goals', async () => {
  for (const text of SCENARIOS.flatMap(({ opening, goal }) => [opening.es, goal.es]))
    expect([text, await checkText(packs, text)]).toEqual([text, []]);
});

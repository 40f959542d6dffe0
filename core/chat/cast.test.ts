import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { unique } from '../collections';
import { PARTNERS, SCENARIO_GROUPS, SCENARIOS } from './cast';

test('there are dozens of scenarios, and partners from many countries', () => {
  expect(unique(SCENARIOS.map(({ id }) => id))).toHaveLength(SCENARIOS.length);
  expect(SCENARIOS.length).toBeGreaterThanOrEqual(36);
  expect(unique(SCENARIOS.map(({ group }) => group))).toEqual(SCENARIO_GROUPS);
  expect(SCENARIOS.filter(({ icon }) => !(icon in glyphs))).toEqual([]);
  expect(unique(PARTNERS.map(({ country }) => country)).length).toBeGreaterThanOrEqual(6);
});

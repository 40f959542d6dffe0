import fc from 'fast-check';

import { DEFAULT_TABS, moveTab, restoreTabs, toggleTab, visibleTabs } from './tab-config';
import { TAB_NAMES } from './tabs';

const names = fc.array(fc.constantFrom(...TAB_NAMES));

test('whatever is stored and toggled, Me and one other tab show', () => {
  const stored = fc.oneof(fc.jsonValue(), fc.record({ order: names, hidden: names }));
  fc.assert(
    fc.property(stored, names, (value, toggles) => {
      const config = toggles.reduce(toggleTab, restoreTabs(value));
      expect([...config.order].sort()).toEqual([...TAB_NAMES].sort());
      expect(visibleTabs(config)).toContain('me');
      expect(visibleTabs(config).length).toBeGreaterThanOrEqual(2);
      expect(restoreTabs(config)).toEqual(config);
    }),
    { seed: 11 },
  );
});

test('a tab that is shown again returns to its place', () => {
  const hidden = toggleTab(moveTab(DEFAULT_TABS, 3, 0), 'review');
  expect(visibleTabs(hidden)).toEqual(['reader', 'search', 'ai', 'me']);
  expect(visibleTabs(toggleTab(hidden, 'review'))).toEqual([
    'reader',
    'search',
    'review',
    'ai',
    'me',
  ]);
});

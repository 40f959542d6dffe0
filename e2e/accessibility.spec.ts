import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './app';

const SCREENS = [
  '/',
  '/?q=hablaron',
  '/me',
  '/entry/quedar',
  '/translation/开',
  '/conjugation/tener',
  '/reference',
  '/reference/ser-estar',
  '/sounds',
];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no screen has a serious accessibility fault, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    for (const screen of SCREENS) {
      await page.goto(screen);
      await page.getByRole('main').getByRole('button').nth(1).waitFor();
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect.soft(serious.map(({ id, nodes }) => `${screen} ${id}: ${nodes[0].html}`)).toEqual([]);
    }
  });
}

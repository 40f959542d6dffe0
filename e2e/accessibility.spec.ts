import { readdirSync } from 'node:fs';

import { doubleText, expectAccessible, textOffScreen } from './accessibility';
import { signInAsMember } from './account';
import { expect, test } from './app';

const FIXED_SCREENS = readdirSync('app', { recursive: true })
  .filter((file) => /^[^[_+]+\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(tabs\).|.?index|\.tsx/g, '')}`);
const PAGES = [
  '/?q=hablaron',
  '/?q=Desafortunadamente no quedan electrodomésticos',
  '/entry/quedar',
  '/translation/开',
  '/conjugation/desenvolverse',
  '/reference/ser-estar',
  '/encyclopedia/molar',
  '/papers/core_dele-a1',
];

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const [name, screens] of Object.entries({ screen: FIXED_SCREENS, page: PAGES })) {
  test(`every ${name} is accessible in light and dark, and fits with text at 200%`, async ({
    page,
    backend,
  }) => {
    page.on('pageerror', (error) => expect.soft(error, page.url()).toBeUndefined());
    await signInAsMember(page, backend);
    for (const screen of screens) {
      await page.goto(screen);
      await page.getByRole('main').getByRole('heading').first().waitFor();
      await page.waitForLoadState('networkidle');
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
      }
      await doubleText(page);
      expect.soft(await textOffScreen(page), screen).toEqual([]);
    }
  });
}

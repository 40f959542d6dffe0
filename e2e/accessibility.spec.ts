import { readdirSync } from 'node:fs';

import { expectAccessible } from './accessibility';
import { signInAsMember } from './account';
import { expect, test } from './app';
import { doubleText, misfits } from './large-text';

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
  test(`every ${name} is accessible in light and dark`, async ({ page, backend }) => {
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
    }
  });
}

for (const language of ['zh', 'es']) {
  test(`everything fits with text at 200% in ${language}`, async ({ page, backend }) => {
    await doubleText(page);
    await signInAsMember(page, backend);
    // The word of the day goes by the date.
    await page.clock.setFixedTime('2027-01-09T12:00Z');
    await page.evaluate((code) => (localStorage['setting.language'] = code), language);
    for (const screen of [...FIXED_SCREENS, ...PAGES]) {
      // Practice would draw a word at random.
      await page.goto(screen.replace(/practice$/, 'practice?word=universidad'));
      await page.getByRole('main').getByRole('heading').first().waitFor();
      await page.waitForLoadState('networkidle');
      expect.soft(await misfits(page), screen).toEqual([]);
    }
  });
}

test('a book grows with text at 200%, and still fits', async ({ page }) => {
  await doubleText(page);
  await page.goto('/');
  await page.getByRole('tab', { name: '阅读' }).click();
  await page.getByRole('link', { name: 'El paraguas amarillo' }).click();
  await expect(page.locator('.book p').first()).toHaveCSS('font-size', '36px');
  expect(await misfits(page)).toEqual([]);
});

import type { Page } from '@playwright/test';

import { expect, goOffline, searchFor, shown, test } from './app';

const tabs = (page: Page) => page.getByRole('tablist').last().getByRole('tab');

test('acceptance 11: with Review hidden and Reader first, the order survives a relaunch', async ({
  page,
}) => {
  await page.goto('/tab-bar');
  await page.getByRole('switch', { name: '显示“复习”' }).click();
  for (let step = 0; step < 3; step++)
    await page.getByRole('button', { name: '上移“阅读”' }).click();
  await page.goto('/');
  await expect(tabs(page)).toHaveText([/阅读/, /查词/, /AI/, /我的/]);
  await expect(tabs(page).first()).toHaveAttribute('aria-selected', 'true');
  await tabs(page).last().click();
  await page.getByRole('button', { name: '复习', exact: true }).click();
  await expect(page.getByRole('heading', { name: '复习', exact: true })).toBeVisible();
});

test('offline, tabs can be dragged, and Me and one other always stay', async ({
  page,
  backend,
}) => {
  await goOffline(page, backend);
  await page.goto('/tab-bar');
  const switches = page.getByRole('switch');
  await expect(async () => {
    await shown(page, 'AI').hover();
    await page.mouse.down();
    await page.mouse.move(80, 60, { steps: 20 });
    await page.mouse.up();
    await expect(switches.first()).toHaveAccessibleName('显示“AI”', { timeout: 3000 });
  }).toPass();
  for (const tab of ['查词', '复习', '阅读']) await page.getByRole('switch', { name: tab }).click();
  await expect(switches.first()).toBeDisabled();
  await expect(switches.last()).toBeDisabled();
});

test('a tablet shows the entry beside the results, and a narrow window only the list', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/');
  await searchFor(page, 'fui');
  await expect(page.getByRole('heading', { name: 'ser', exact: true })).toBeVisible();
  const second = page.getByRole('link', { name: /^ir v\./ });
  await second.click();
  await expect(page.getByRole('heading', { name: 'ir', exact: true })).toBeVisible();
  await expect(second).toBeInViewport();
  await page.setViewportSize({ width: 500, height: 768 });
  await expect(page.getByRole('tabpanel')).toBeHidden();
  await second.click();
  await expect(page).toHaveURL(/\/entry\/ir\?typed=fui$/);
});

test('the keyboard alone looks a word up, conjugates it and changes tabs', async ({ page }) => {
  await page.goto('/me');
  await page.getByRole('heading', { name: '我的' }).waitFor();
  await page.keyboard.press('ControlOrMeta+k');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.insertText('fui');
  await expect(page.getByRole('link').first()).toContainText(/^ser.*fui/);
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(shown(page, '更多例句')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+e');
  await expect(page.getByRole('tab', { name: '汉西' })).toHaveAttribute('aria-selected', 'true');
  await page.keyboard.press('ControlOrMeta+j');
  await expect(page.getByRole('heading', { name: 'ir 的变位' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('ControlOrMeta+[');
  await expect(page.getByRole('tabpanel')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+2');
  await expect(tabs(page).nth(1)).toHaveAttribute('aria-selected', 'true');

  await page.keyboard.down('ControlOrMeta');
  await expect(shown(page, '切换标签')).toBeVisible();
  await page.keyboard.up('ControlOrMeta');
  await expect(shown(page, '切换标签')).toBeHidden();
});

test('the keyboard copies a form of a conjugation', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/conjugation/tener');
  await page.getByRole('button', { name: 'yo: tengo' }).press('Tab');
  await page.keyboard.press('ControlOrMeta+c');
  await expect(shown(page, '已复制')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('tienes');
});

test('keys scroll an article, start at a word in sight, and follow it', async ({ page }) => {
  await page.goto('/reference/ser-estar');
  const [first, chosen] = [page.locator('.word').first(), page.locator('.chosen')];
  await page.locator('.word').nth(60).waitFor();
  for (const key of ['Space', 'Space', 'ArrowDown', 'ArrowRight']) await page.keyboard.press(key);
  await expect(first).not.toBeInViewport();
  await expect(chosen).toBeInViewport({ ratio: 1 });
  const place = await page
    .locator('.word')
    .evaluateAll((words) => words.findIndex((word) => word.matches('.chosen')));
  for (let step = 0; step <= place; step++) await page.keyboard.press('ArrowLeft');
  await expect(first.and(chosen)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Tab');
  await expect(chosen).toBeHidden();
});

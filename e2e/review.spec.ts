import type { Page } from '@playwright/test';

import { nameId } from '../lib/storage/ids';
import { signIn } from './account';
import { expect, installVoices, shown, test } from './app';
import { addWord, importList } from './study';

test.use({ timezoneId: 'Europe/Madrid' });

async function startReview(page: Page) {
  await page.goto('/review');
  await page.getByRole('button', { name: '开始复习' }).click();
}

async function grade(page: Page, word: string, name: string) {
  await expect(page.getByRole('heading', { name: word, exact: true })).toBeVisible();
  await page.getByRole('button', { name: '显示释义' }).click();
  await page.getByRole('button', { name }).click();
}

test('acceptance 3: three added words are three cards due today', async ({ page, backend }) => {
  await signIn(page, await backend.signUp());
  for (const word of ['casa', 'perro', 'hablar']) await addWord(page, word);
  await page.goto('/review');
  await expect(shown(page, '今天有 3 张卡片')).toBeVisible();
});

test('acceptance 4: Known at stage 2 is due four days later', async ({ page }) => {
  await addWord(page, 'casa');
  // Two earlier days bring the card to stage 2. Madrid's clocks go forward on the second.
  for (const [now, next] of [
    ['2027-03-27T23:50+01:00', '3月28日（明天）'],
    ['2027-03-28T00:10+01:00', '3月30日（2 天后）'],
    ['2027-03-30T00:10+02:00', '4月3日（4 天后）'],
  ]) {
    await page.clock.setFixedTime(now);
    await startReview(page);
    await grade(page, 'casa', '认识');
    await expect(shown(page, `下次复习：${next}`)).toBeVisible();
  }
});

test("a word reviewed before signing in takes the account's further progress", async ({
  page,
  backend,
}) => {
  const user = await backend.signUp();
  const lemmaId = 'casa|noun|f';
  const days = { firstDay: '2020-01-01', lastDay: '2020-03-01', dueAt: '2020-03-31' };
  const data = { lemmaId, stage: 6, lapses: 0, ...days };
  const updatedAt = '2020-03-01T12:00:00.000Z';
  await user.http.post('/sync/push', {
    records: [{ kind: 'card', id: nameId(lemmaId), updatedAt, deleted: false, data }],
  });
  await addWord(page, 'casa');
  await startReview(page);
  await grade(page, 'casa', '认识');
  await expect(shown(page, '复习了 1 个词')).toBeVisible();
  await Promise.all([signIn(page, user), page.waitForResponse('**/sync/push')]);
  const { records } = (await user.http.get('/sync/pull')).data;
  expect(records.filter(({ kind }) => kind === 'card')).toMatchObject([{ data }]);
});

test('each grade is saved at once, and a forgotten card comes again', async ({ page }) => {
  const spoken = await installVoices(page, ['es-ES']);
  await importList(page, 'a.txt', 'casa\nperro\ngato');
  await startReview(page);
  await page.getByRole('button', { name: /casa/ }).click();
  await expect.poll(spoken).toMatchObject([{ text: 'casa' }]);
  await grade(page, 'casa', '认识');
  await expect(shown(page, '1 / 3')).toBeVisible();
  await page.reload();
  await grade(page, 'perro', '忘记');
  await grade(page, 'gato', '模糊');
  await grade(page, 'perro', '认识');
  await expect(shown(page, '复习了 2 个词')).toBeVisible();
  await page.getByRole('button', { name: '完成' }).click();
  await expect(shown(page, '今天的卡片都完成了')).toBeVisible();
});

test('a mis-tapped grade is undone, also from the summary', async ({ page }) => {
  const undo = page.getByRole('button', { name: '撤销上一次评分' });
  await importList(page, 'a.txt', 'casa\nperro');
  await startReview(page);
  await expect(undo).toBeDisabled();
  await grade(page, 'casa', '忘记');
  await undo.click();
  await expect(undo).toBeDisabled();
  await grade(page, 'casa', '认识');
  await grade(page, 'perro', '认识');
  await expect(shown(page, '复习了 2 个词')).toBeVisible();
  await undo.click();
  await expect(shown(page, '1 / 2')).toBeVisible();
  await page.getByRole('button', { name: '返回' }).click();
  await expect(shown(page, '今天有 1 张卡片')).toBeVisible();
});

test('a vocabulary book deals as many new cards as the cap allows', async ({ page }) => {
  await page.goto('/review');
  await page.getByRole('button', { name: '每日新词上限' }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await page.getByRole('button', { name: '中频词' }).click();
  await expect(shown(page, '0 / 5')).toBeVisible();
});

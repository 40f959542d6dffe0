import { expect, goOffline, shown, test } from './app';

test('offline, a practice paper is labelled, and a frequent word opens the bubble', async ({
  page,
  backend,
}) => {
  await goOffline(page, backend);
  await page.getByRole('link', { name: '考试试卷' }).click();
  await expect(page.getByRole('heading', { name: '2027 年' })).toBeVisible();
  await expect(shown(page, '模拟题')).toHaveCount(12);
  await page.getByRole('button', { name: 'DELE B1 模拟卷' }).click();
  const word = shown(page, 'vecino').first();
  await expect(word).toHaveCSS('font-weight', '700');
  await expect(shown(page, '模拟题')).toHaveCount(1);
  await word.click();
  await page.getByRole('dialog').getByRole('link').first().click();
  await expect(page.getByRole('heading', { name: /^vecino/ })).toBeVisible();
  await expect(shown(page, /^模拟题 \d+ 次$/)).toBeVisible();
});

test('a paper keeps its answers and its word list folded until they are asked for', async ({
  page,
}) => {
  await page.goto('/papers/core_eee4-1');
  const answer = page.getByText('后用虚拟式。').first();
  await page.getByRole('button', { name: '本卷高频词' }).click();
  await expect(page.getByRole('link', { name: /模拟题 \d+ 次/ })).toHaveCount(40);
  await expect(answer).toBeHidden();
  await page.getByRole('button', { name: '参考答案' }).click();
  await expect(answer).toBeVisible();
});

test("the keyboard looks up a paper's word", async ({ page }) => {
  await page.goto('/papers/core_dele-b1');
  await shown(page, 'Lea').first().waitFor();
  for (const key of ['ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('dialog', { name: 'Lea' })).toContainText('leer');
});

import { expect, goOffline, installVoices, searchFor, shown, test } from './app';

test('offline, a Chinese query finds a term, whose page plays its example', async ({
  page,
  backend,
}) => {
  const spoken = await installVoices(page, ['es-ES']);
  await goOffline(page, backend);
  await searchFor(page, '招人喜欢');
  await page.getByRole('button', { name: /^molar 很棒/ }).click();
  await expect(page.getByRole('article')).toContainText(/地区.*西班牙.*语体.*口语/);
  await page.getByRole('button', { name: /^朗读 Este sitio/ }).click();
  await expect.poll(spoken).toMatchObject([{ text: 'Este sitio te va a molar, ya verás.' }]);
});

test('the home leads to the terms of a topic', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: '新词百科' }).click();
  await page.getByRole('switch', { name: '职场经济' }).click();
  await page.getByRole('button', { name: /^techo de cristal/ }).click();
  await expect(shown(page, '各地通用')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'techo de cristal' })).toBeVisible();
});

test('an entry leads to its word’s term', async ({ page }) => {
  await page.goto('/entry/guay');
  await page.getByRole('button', { name: /^guay 酷/ }).click();
  await expect(page.getByRole('article')).toContainText('没有阴阳性变化');
});

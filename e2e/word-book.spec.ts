import { readFileSync } from 'node:fs';

import { signInAsMember } from './account';
import { expect, shown, test } from './app';
import { addWord, chooseFile, importList } from './study';

test('a word is added from its entry, and the empty word book says so', async ({ page }) => {
  await page.goto('/word-book');
  await expect(shown(page, /在词条页点右上角的星标/)).toBeVisible();
  await addWord(page, 'quejarse');
  await page.goto('/word-book');
  await page.getByRole('link', { name: /quejarse.*抱怨/ }).click();
  await page.getByRole('button', { name: '移出生词本' }).click();
  await page.goBack();
  await expect(shown(page, '生词本还是空的')).toBeVisible();
});

test('a list is imported, sorted, moved, deleted, restored and exported', async ({ page }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const words = page.getByRole('link').filter({ hasText: /[a-z]\./ });
  await importList(page, '第一课.txt', '1. zapato 鞋\n2. hablaron\n3. xyzzy\n4. arbol');
  await expect(page.getByRole('status')).toContainText(
    /已将 3 个词加入“第一课”.*1 个词没有查到.*xyzzy/,
  );
  await button('完成').click();
  await button('最近添加').click();
  await page.getByRole('radio', { name: '最早添加' }).click();
  await expect(words).toHaveText([/zapato/, /hablar/, /árbol/]);

  await page.getByRole('checkbox', { name: 'hablar' }).click();
  await shown(page, '移动').click();
  await page.getByLabel('新建文件夹').fill('=动词');
  await button('创建并移入').click();
  await button('全部生词').click();
  await page.getByRole('radio', { name: '=动词 · 1' }).click();
  await expect(words).toHaveText([/hablar/]);

  await page.getByRole('checkbox', { name: 'hablar' }).click();
  await shown(page, '删除').click();
  await expect(words).toHaveText([/zapato/, /árbol/]);
  await button('撤销').click();
  await expect(words).toHaveText([/zapato/, /hablar/, /árbol/]);

  const download = page.waitForEvent('download');
  await button('导出为 CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/"hablar","v\. .+","'=动词"/);
});

test('a file with no list in it is explained', async ({ page }) => {
  await page.goto('/word-book');
  await shown(page, '导入词表').click();
  await chooseFile(page, 'a.txt', '\n');
  await expect(page.getByRole('alert')).toContainText('没有单词');
});

test('selected words go to a short text', async ({ page, backend }) => {
  await signInAsMember(page, backend);
  await importList(page, 'a.txt', 'quejarse');
  await page.getByRole('button', { name: '完成' }).click();
  await page.getByRole('checkbox').click();
  await page.getByRole('link', { name: '短文' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('quejarse');
});

test('a word that is removed from its entry leaves the selection', async ({ page }) => {
  await importList(page, 'a.txt', 'zapato\nárbol');
  await page.getByRole('button', { name: '完成' }).click();
  for (const name of ['zapato', 'árbol']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('heading')).toContainText('2');
  await page.getByRole('link', { name: /zapato/ }).click();
  await page.getByRole('button', { name: /生词本/ }).click();
  await page.getByRole('button', { name: '返回' }).click();
  await expect(page.getByRole('heading')).toContainText('1');
});

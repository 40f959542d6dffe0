import { expect, goOffline, searchFor, shown, test } from './app';

test('acceptance 1: offline, hablaron links to hablar and its cell is highlighted', async ({
  page,
  backend,
}) => {
  await goOffline(page, backend);
  await searchFor(page, 'hablaron');
  const result = page.getByRole('link').first();
  await expect(result).toContainText(/^hablar.*陈述式简单过去时 ellos\/ellas\/ustedes/);
  await result.click();
  await expect(page.getByRole('heading', { name: 'hablar' })).toBeVisible();
  await page.getByRole('button', { name: '动词变位' }).click();
  const highlighted = page.locator('[aria-current=true]');
  await expect(highlighted).toHaveAccessibleName('ellos/ellas/ustedes: hablaron');
  await expect(highlighted).toBeInViewport({ ratio: 1 });
});

test('acceptance 2: canción is the top result for cancion', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'cancion');
  await expect(page.getByRole('link').first()).toContainText(/^canción\s+f\.歌/);
});

test('a misspelling gets suggestions, and a sentence a gloss', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'travajo');
  await page.getByRole('button', { name: 'trabajo', exact: true }).click();
  await expect(page.getByRole('link').first()).toContainText('工作');
  await searchFor(page, 'Te echo de menos, <b>amigo</b>');
  await expect(shown(page, '逐词释义')).toBeVisible();
  await expect(page.getByRole('link').first()).toContainText('echar de menos');
});

test('pinyin being composed is left alone, and enters no history', async ({ page, context }) => {
  await page.goto('/');
  const field = page.getByRole('searchbox');
  await field.focus();
  const session = await context.newCDPSession(page);
  for (const text of ['y', 'yin', "yin'hang"]) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expect(page.getByRole('link').first()).toContainText('banco');
  await session.send('Input.insertText', { text: '银行' });
  await expect(field).toHaveValue('银行');
  await page.getByRole('button', { name: '清空', exact: true }).click();
  await expect(shown(page, '试试这样查')).toBeVisible();
});

test('history survives a reload, and can be removed', async ({ page }) => {
  await page.goto('/');
  for (const word of ['casa', 'luz']) {
    await searchFor(page, word);
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: '返回' }).click();
  }
  await searchFor(page, '');
  await expect(page.getByRole('button', { name: /^删除记录/ })).toHaveCount(2);
  await page.reload();
  await page.getByRole('button', { name: '删除记录 casa' }).click();
  await expect(page.getByRole('button', { name: /^删除记录/ })).toHaveCount(1);
  await expect(page.getByRole('button', { name: '删除记录 luz' })).toBeVisible();
  await page.getByRole('button', { name: '清空查词记录' }).click();
  await page.getByRole('button', { name: '全部清空' }).click();
  await expect(shown(page, '试试这样查')).toBeVisible();
});

test('two tabs both work, and neither loses what the other saved', async ({ page, context }) => {
  const second = await context.newPage();
  await Promise.all([page.goto('/'), second.goto('/')]);
  for (const [tab, word] of [
    [page, 'casa'],
    [second, 'luz'],
    [page, 'pie'],
  ] as const) {
    await searchFor(tab, word);
    await tab.getByRole('searchbox').press('Enter');
    await expect(tab.getByRole('heading', { name: word })).toBeVisible();
    await tab.goBack();
    await searchFor(tab, '');
    await expect(tab.getByRole('button', { name: `删除记录 ${word}` })).toBeVisible();
  }
  await page.close();
  await second.reload();
  await expect(second.getByRole('button', { name: /^删除记录/ })).toHaveCount(3);
});

test('language and theme follow the device until they are chosen', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/me');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(9, 9, 11)');
  await page.getByRole('button', { name: '外观' }).click();
  await page.getByRole('radio', { name: '浅色' }).click();
  await page.getByRole('button', { name: '界面语言' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.reload();
  await expect(shown(page, 'Idioma')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(238, 238, 242)');
});

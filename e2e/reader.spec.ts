import type { Page } from '@playwright/test';

import { makeEpub } from '../testing/books';
import { expectAccessible } from './accessibility';
import { signIn, signInAsMember } from './account';
import { expect, goOffline, installVoices, shown, test, testWithModel } from './app';
import { book, hold, importFile, pointAt } from './reader';

const PARAGRAPH = 'El faro llevaba años apagado. Nadie subía ya por la escalera.';
const NOVEL = makeEpub([
  {
    title: 'La llegada',
    body: `<p>El faro llevaba <i>años</i>\n   apagado. Nadie subía ya por la escalera.</p>
      <p>—Ven —dijo—y compra pan. <a href="c1.xhtml#n900">Ver la nota</a></p>`,
  },
  {
    title: 'La espera',
    body: Array.from({ length: 2000 }, (_, i) => `<p id="n${i}">Pasó el día ${i}.</p>`).join(''),
  },
  { title: 'El regreso', body: '<p>Por fin volvió la luz.</p>'.repeat(40) },
]);

test.use({ hasTouch: true });

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const tap = async (page: Page, word: string) =>
  page.touchscreen.tap(...(await pointAt(page, word)));

async function openNovel(page: Page, name = 'LIBRO.EPUB') {
  await page.goto('/reader');
  await importFile(page, name, NOVEL);
}

async function choose(page: Page, ...names: string[]) {
  await press(page, '阅读设置');
  for (const name of names) await page.getByRole('switch', { name, exact: true }).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

testWithModel(
  'acceptance 10: a double-tapped paragraph of an EPUB is translated below it, in the chosen language',
  async ({ page, backend, model }) => {
    model.answer({ translation: 'Le phare était éteint.' });
    await signInAsMember(page, backend);
    await openNovel(page);
    await choose(page, '法语');
    await page.mouse.dblclick(...(await pointAt(page, 'llevaba')));

    const translation = await shown(page, 'Le phare était éteint.').boundingBox();
    expect(translation.y).toBeGreaterThan((await pointAt(page, 'escalera'))[1]);
    expect(translation.y).toBeLessThan((await pointAt(page, 'dijo'))[1]);
    expect(model.requests).toHaveLength(1);
    expect(model.lastQuestion().data.text).toBe(PARAGRAPH);
    expect(model.lastQuestion().instructions).toContain('French');
  },
);

testWithModel(
  'a sentence is glossed when the engine fails, then translated in place, and asked for only once',
  async ({ page, backend, model }) => {
    await signInAsMember(page, backend);
    await openNovel(page);
    await choose(page, '替换原文');
    await tap(page, 'subía');
    await expect(book(page).getByRole('status')).toContainText('楼梯');

    model.answer({ translation: '再也没有人上楼。' });
    await press(page, '再试一次');
    await expect(book(page).locator('p').first()).toHaveText(
      'El faro llevaba años apagado. 再也没有人上楼。',
    );
    const asked = model.requests.length;
    await shown(page, '再也没有人上楼。').click();
    await expect(book(page).locator('p').first()).toHaveText(PARAGRAPH);
    await tap(page, 'subía');
    await expect(shown(page, '再也没有人上楼。')).toBeVisible();
    expect(model.requests).toHaveLength(asked);
  },
);

test('offline and signed out, the sample has a bubble for a word and a gloss for a sentence', async ({
  page,
  backend,
}) => {
  await goOffline(page, backend);
  await page.getByRole('tab', { name: '阅读' }).click();
  await page.getByRole('link', { name: 'El paraguas amarillo' }).click();
  await hold(page, 'dijo');
  await expect(page.getByRole('dialog', { name: 'dijo' })).toContainText('decir');
  await page.keyboard.press('Escape');

  await tap(page, 'maletas');
  await expect(book(page).getByRole('button', { name: /^octubre 十月/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, '开通会员');
  await expect(page).toHaveURL('/paywall');
});

test('the keyboard alone chooses words, looks one up, translates and highlights', async ({
  page,
}) => {
  const selected = book(page).locator('.selected');
  await openNovel(page);
  await pointAt(page, 'faro');
  for (const word of ['La', 'llegada', 'El', 'faro', 'llevaba']) {
    await page.keyboard.press('ArrowRight');
    await expect(selected).toHaveText(word);
  }
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'llevaba' })).toContainText('llevar');
  await page.keyboard.press('Escape');
  await expect(book(page)).toBeFocused();
  await page.keyboard.press('Shift+ArrowLeft');
  await expect(selected).toHaveText('faro llevaba');
  await page.keyboard.press('n');
  await page.getByRole('button', { name: '保存' }).press('Enter');
  await expect(book(page).locator('mark')).toHaveText('faro llevaba');

  await expect(book(page)).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await expect(selected).toHaveText('La');
  await page.keyboard.press('t');
  await expect(book(page).getByRole('status')).toContainText('到来');
  await page.keyboard.press('t');
  await expect(book(page).getByRole('status')).toBeHidden();
});

test('Tab passes over a link that is out of sight, and keeps the place', async ({ page }) => {
  await openNovel(page);
  await shown(page, 'Pasó el día 40.').scrollIntoViewIfNeeded();
  await book(page).press('ArrowRight');
  await page.getByRole('toolbar').waitFor();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: '翻译', exact: true })).toBeFocused();
  await expect(shown(page, 'Pasó el día 40.')).toBeInViewport();
});

test('a passage is read out in the voice of each of its languages', async ({ page }) => {
  const spoken = await installVoices(page, ['es-ES', 'zh-CN']);
  await page.goto('/reader');
  await importFile(page, 'a.txt', 'Buenos días 早上好');
  await tap(page, 'días');
  await press(page, '朗读');
  await expect.poll(spoken).toMatchObject([
    { text: 'Buenos días', lang: 'es-ES' },
    { text: '早上好', lang: 'zh-CN' },
  ]);
});

test('contents and links lead through the book, and the place is remembered', async ({ page }) => {
  await openNovel(page);
  // A selection that was left behind would hide the way back.
  await hold(page, 'faro', 'apagado');
  await shown(page, 'Ver la nota').click();
  await expect(shown(page, 'Pasó el día 900.')).toBeInViewport();
  await press(page, '回到原处');
  await expect(shown(page, 'Ver la nota')).toBeInViewport();

  await press(page, '目录');
  await page.getByRole('link', { name: 'El regreso' }).click();
  await expect(book(page).getByRole('heading', { name: 'El regreso' })).toBeInViewport();
  await expect(shown(page, 'Pasó el día 1990.')).toBeAttached();
  await book(page).evaluate((scroller) => scroller.scrollBy(0, -500));
  await expect(shown(page, 'La espera')).toBeInViewport();
  await expect(shown(page, 'Pasó el día 1990.')).toBeInViewport();
  await choose(page, '特大');
  await expect(shown(page, 'Pasó el día 1990.')).toBeInViewport();

  await press(page, '返回');
  await expect(page.getByRole('link', { name: /Libro de prueba 已读 9\d%/ })).toBeVisible();
  await page.reload();
  await page.getByRole('link', { name: 'Libro de prueba' }).click();
  await expect(shown(page, 'Pasó el día 1990.')).toBeInViewport();
});

test("the place is kept through a visit to a word's entry", async ({ page }) => {
  await openNovel(page);
  await press(page, '目录');
  await page.getByRole('link', { name: 'El regreso' }).click();
  await expect(shown(page, 'Pasó el día 1999.')).toBeAttached();
  await hold(page, 'volvió');
  await page
    .getByRole('dialog')
    .getByRole('link', { name: /^volver/ })
    .click();
  await expect(page.getByRole('tabpanel')).toBeVisible();
  await page.goBack();
  await expect(book(page).getByRole('heading', { name: 'El regreso' })).toBeInViewport();
});

test('a note finds its place in the same file on another device', async ({
  page,
  browser,
  backend,
}) => {
  test.slow();
  const user = await backend.signUp();
  await signIn(page, user);
  await openNovel(page);
  await hold(page, 'faro', 'apagado');
  await press(page, '笔记');
  await page.getByRole('textbox').fill('llevar + 时间');
  await press(page, '保存');
  await expect(book(page).locator('mark')).toHaveText(['faro llevaba', 'años', 'apagado']);
  // A launch syncs at once.
  await page.reload();
  await expect
    .poll(async () => JSON.stringify((await user.http.get('/sync/pull')).data))
    .toContain('llevar');

  const other = await browser.newPage({ viewport: { width: 900, height: 700 } });
  await signIn(other, user);
  await openNovel(other, 'otro nombre.epub');
  await expect(book(other).locator('mark')).toHaveText(['faro llevaba', 'años', 'apagado']);
  await book(other).locator('mark').first().click();
  await expect(other.getByRole('textbox')).toHaveValue('llevar + 时间');
  await other.close();
});

test('a deleted book keeps its highlights for when it is added again', async ({ page }) => {
  await openNovel(page);
  await tap(page, 'subía');
  await press(page, '高亮');
  await press(page, '返回');
  await press(page, '删除《Libro de prueba》');
  await press(page, '删除');
  await expect(page.getByRole('link', { name: 'Libro de prueba' })).toBeHidden();
  await importFile(page, 'libro.epub', NOVEL);
  await expect(book(page).locator('mark')).toHaveText('Nadie subía ya por la escalera.');
});

test('the list of notes opens a book at the highlight, and its place stays until one reads on', async ({
  page,
}) => {
  await openNovel(page);
  await shown(page, 'Ver la nota').click();
  await expect(shown(page, 'La espera')).toBeInViewport();
  await hold(page, '903');
  await press(page, '高亮');
  await press(page, '回到原处');
  await expect(shown(page, '0%')).toBeVisible();
  const lookAtNote = async () => {
    await page.goto('/notes');
    await shown(page, 'Libro de prueba').click();
    await expect(book(page).locator('mark')).toBeInViewport();
    await expect(shown(page, /^4\d%/)).toBeVisible();
  };
  const reopen = async () => {
    await page.goto('/reader');
    await page.getByRole('link', { name: 'Libro de prueba' }).click();
  };
  await lookAtNote();
  await reopen();
  await expect(shown(page, 'Ver la nota')).toBeInViewport();

  await press(page, '目录');
  await page.getByRole('tab', { name: '高亮' }).click();
  await page.getByRole('dialog').getByText('903').click();
  await expect(shown(page, /^4\d%/)).toBeVisible();
  await reopen();
  await expect(shown(page, 'Ver la nota')).toBeInViewport();

  await lookAtNote();
  await expect(async () => {
    await book(page).evaluate((scroller) => scroller.scrollBy(0, 20_000));
    await expect(shown(page, '100%')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  // Without a reload, which could come before the save.
  await press(page, '返回');
  await expect(page).toHaveURL('/notes');
  await press(page, '返回');
  await page.getByRole('tab', { name: '阅读' }).click();
  await page.getByRole('link', { name: 'Libro de prueba' }).click();
  await expect(shown(page, 'Por fin volvió la luz.').last()).toBeInViewport();
});

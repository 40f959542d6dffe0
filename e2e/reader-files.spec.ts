import { readFileSync } from 'node:fs';

import { encode } from 'iconv-lite';

import { makeEpub, makePdf } from '../testing/books';
import { startLoopback } from '../testing/loopback';
import { expect, goOffline, shown, test } from './app';
import { book, hold, importFile } from './reader';

const LINES = [
  'Los pescadores salían cada mañana antes del amanecer y no volvían al puer-',
  'to hasta que el faro se encendía.',
];

test.use({ hasTouch: true });

test("offline, a GBK text opens, and a PDF's words can be looked up", async ({ page, backend }) => {
  await goOffline(page, backend);
  await page.goto('/reader');
  await importFile(
    page,
    '课文.txt',
    encode('第一课 在车站\r\nLa estación 就是车站的意思。', 'gbk'),
  );
  await expect(shown(page, 'La estación 就是车站的意思。')).toBeVisible();

  await page.goBack();
  await importFile(page, 'faro.pdf', makePdf([LINES, ...Array(40).fill([]), ['Última hoja.']]));
  await expect(book(page).locator('p').first()).toHaveText(LINES.join('').replace('-', ''));
  await expect(book(page)).toContainText('这一页没有可提取的文字');
  await hold(page, 'salían');
  await expect(page.getByRole('dialog', { name: 'salían' })).toContainText('salir');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: '目录' }).click();
  await page.getByRole('link', { name: 'Hoja 12' }).click();
  await expect(book(page).getByText('12', { exact: true })).toBeInViewport();
});

test('a file that cannot be opened says why', async ({ page }) => {
  const chapters = [{ title: 'Uno', body: '<p>Hola.</p>' }];
  const drm = { 'META-INF/encryption.xml': '<CipherReference URI="OEBPS/text/c0.xhtml"/>' };
  await page.goto('/reader');
  for (const [name, content, cause] of [
    ['roto.epub', makeEpub(chapters).subarray(0, 500), /已损坏/],
    ['drm.epub', makeEpub(chapters, { files: drm }), /版权保护/],
    ['carta.docx', 'PK', /只支持/],
    ['roto.pdf', makePdf([LINES]).subarray(0, 60), /已损坏/],
    ['clave.pdf', makePdf([LINES], { locked: true }), /密码/],
  ] as const) {
    await importFile(page, name, content);
    await expect(shown(page, '无法打开文件')).toBeVisible();
    await expect(shown(page, cause)).toBeVisible();
    await page.getByRole('button', { name: /^(知道了|删除)$/ }).click();
    await expect(shown(page, '无法打开文件')).toBeHidden();
  }
  await expect(page.getByRole('button', { name: /^删除《/ })).toHaveCount(1);
});

test("a book's scripts never run and its remote content never loads", async ({ page }) => {
  const remote = await startLoopback();
  const call = `window.ran = true; fetch('${remote.url}/script')`;
  const body = `<script>${call}</script><script src="${remote.url}/a.js"/>
    <link rel="stylesheet" href="${remote.url}/a.css"/><style>@import '${remote.url}/b.css'; p { display: none }</style>
    <meta http-equiv="refresh" content="0;url=${remote.url}"/><base href="${remote.url}"/>
    <img src="${remote.url}/a.png" onerror="${call}"/><img src="../icon.png" srcset="${remote.url}/b.png" alt="icono" onload="${call}"/>
    <img src="../drawing.svg" alt="dibujo"/><svg onload="${call}"><image href="${remote.url}/c.png"/></svg>
    <iframe src="${remote.url}/frame"></iframe><object data="${remote.url}/o"></object><video poster="${remote.url}/v"></video>
    <p style="background: url(${remote.url}/d.png)" onclick="${call}"><a href="javascript:${call}">Primero</a></p>
    <p><a href="${remote.url}/page">Segundo</a></p>`;
  const files = {
    'OEBPS/icon.png': readFileSync('assets/icon.png'),
    'OEBPS/drawing.svg': `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>${call}</script><image href="${remote.url}/e.png"/></svg>`,
  };
  await page.goto('/reader');
  await importFile(page, 'libro.epub', makeEpub([{ title: 'Uno', body }], { version: 2, files }));
  await shown(page, 'Primero').click();
  await expect(book(page).getByRole('status')).toHaveCount(1);
  await shown(page, 'Segundo').click();
  await expect(book(page).getByRole('status')).toHaveCount(2);

  expect(
    await book(page)
      .locator('img')
      .evaluateAll((all) => all.map(({ alt }) => alt)),
  ).toEqual(['icono', 'dibujo']);
  expect(await book(page).innerHTML()).not.toMatch(/127\.0\.0\.1|window\.ran/);
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(remote.requests).toEqual([]);
  remote.stop();
});

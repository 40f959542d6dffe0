import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { findChromium } from '../tools/web/chromium';
import { expectAccessible } from './accessibility';
import { signInAsMember } from './account';
import { expect, shown, test } from './app';
import { button } from './assistants';

/** Chromium plays this file as its camera. One JPEG is a Motion JPEG film of one frame. */
const FILM = path.join(tmpdir(), `spanish-dictionary-camera-${process.pid}.mjpeg`);
const SPANISH = ['El niño leyó el periódico.', 'Ayer hablaron poco.', 'La señora compró café.'];

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FILM}`,
      '--deny-permission-prompts',
    ],
  },
});
// Each test starts Tesseract as well as the app.
test.slow();
test.afterAll(() => rmSync(FILM, { force: true }));

/** Puts a page, a little tilted and shaded, in front of the camera. */
async function holdUp(page: Page, lines: string[]) {
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 640, height: 480 });
  await paper.setContent(`<body style="margin:0;height:480px;display:grid;place-content:center;background:linear-gradient(#f4f0e6,#b9b4a8)">
    <div style="font:34px/2.6 serif;text-align:center;color:#222;rotate:1deg">${lines.join('<br>')}</div>`);
  writeFileSync(FILM, await paper.screenshot({ type: 'jpeg' }));
  await paper.close();
  await page.context().grantPermissions(['camera']);
}

async function takePhoto(page: Page) {
  await page.getByRole('tab', { name: '拍照翻译' }).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await button(page, '拍照').click();
}

test('acceptance 9: with the camera denied, Camera explains and links to Settings', async ({
  page,
}) => {
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));
  await holdUp(page, SPANISH);
  await page.context().clearPermissions();
  await page.goto('/');
  await button(page, '拍照查词').click();
  await expect(shown(page, '没有相机权限')).toBeVisible();
  await expect(shown(page, /取词和拍照翻译要用相机/)).toBeVisible();
  await button(page, '打开设置').click();
  await expect(shown(page, /在网站设置里允许/)).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await button(page, '重新请求权限').click();
  await expect(button(page, '暂停取词')).toBeVisible();
  expect(crashes).toEqual([]);
});

test('signed out, the word under the reticle leads to its entry, and the camera then stops', async ({
  page,
}) => {
  await holdUp(page, SPANISH);
  await page.goto('/camera');
  await button(page, '暂停取词').waitFor();
  await page.getByRole('link', { name: /hablar.*hablaron/ }).click();
  await expect(page).toHaveURL(/entry\/hablar/);
  await expect(page.locator('video')).toHaveCount(0);
});

test('a region of a photo is glossed, and opens in Translate', async ({ page, backend }) => {
  await holdUp(page, SPANISH);
  await signInAsMember(page, backend);
  await page.goto('/camera');
  await takePhoto(page);
  const text = page.getByRole('textbox');
  await expect(text).toHaveValue(SPANISH.join(' '));

  const { x, y, width } = await page.getByRole('img', { name: '拍下的照片' }).boundingBox();
  await page.mouse.move(x + 5, y + 0.6 * width);
  await page.mouse.down();
  await page.mouse.move(x + width - 5, y + 0.9 * width, { steps: 3 });
  await page.mouse.up();
  await expect(text).toHaveValue(SPANISH[2]);
  await expect(page.getByRole('link', { name: /comprar.*买/ })).toBeVisible();
  await expectAccessible(page);
  for (const [key, line] of [
    ['上一行', 1],
    ['下一行', 2],
  ] as const) {
    await button(page, key).press('Enter');
    await expect(text).toHaveValue(SPANISH[line]);
  }

  await button(page, '翻译').click();
  await expect(page).toHaveURL(/translate/);
  await expect(text).toHaveValue(SPANISH[2]);
});

test('a photo is read again when its language is put right', async ({ page }) => {
  await holdUp(page, ['我去图书馆看书']);
  await page.goto('/camera');
  await takePhoto(page);
  await page.getByRole('textbox').waitFor();
  await button(page, '西班牙语').click();
  await page.getByRole('radio', { name: /中文|汉语/ }).click();
  await expect(page.getByRole('textbox')).toHaveValue('我去图书馆看书');
});

test('Chinese is read too, and a photo that could not be sent is kept', async ({
  page,
  context,
}) => {
  await holdUp(page, ['我去图书馆看书']);
  await page.goto('/camera');
  await button(page, '西班牙语').click();
  await page.getByRole('radio', { name: /中文|汉语/ }).click();
  await expect(page.getByRole('link', { name: /^biblioteca/ }).first()).toBeVisible();

  await context.setOffline(true);
  await expect(button(page, '继续取词')).toBeVisible();
  await takePhoto(page);
  await expect(shown(page, /连不上服务器/)).toBeVisible();
  await context.setOffline(false);
  await button(page, '再试一次').click();
  await expect(page.getByRole('textbox')).toHaveValue('我去图书馆看书');
});

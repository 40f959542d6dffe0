import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { publishPack, stallNextDownload, withWord } from '../testing/packs';
import { writeRecordings } from '../tools/packs/recording-writer';
import { expect, searchFor, shown, test } from './app';
import { importList } from './study';

function publishRecording(folder: string) {
  const file = path.join(folder, 'luz.wav');
  writeFileSync(file, 'sound');
  const recording = {
    text: 'luz',
    region: 'MX' as const,
    speaker: 'Speaker 1',
    licence: 'CC0',
    file,
  };
  return publishPack(folder, 'voices', (db) => writeRecordings(db, [recording], 'voices'));
}

const publishLaw = (folder: string, changes = {}) =>
  publishPack(folder, 'law', withWord('zumbel', '绳子'), changes);
const lawCard = (page: Page) => page.getByRole('group', { name: '法律词库' });

test('acceptance 12: a download resumes after the app is killed', async ({
  page,
  context,
  backend,
}) => {
  const { bytes } = await publishLaw(backend.packsDir, { optional: true });
  const { ranges } = stallNextDownload(backend.api.server, bytes);
  await page.goto('/word-packs');
  await lawCard(page).getByRole('button', { name: '安装' }).click();
  await expect(lawCard(page).getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/word-packs');
  await expect(lawCard(reopened)).toContainText('已安装');
  expect(ranges).toEqual(['bytes=0-', expect.stringMatching(/^bytes=[1-9]\d+-$/)]);
});

test('a removed pack stays out of search, and its words stay in the word book', async ({
  page,
  backend,
}) => {
  await publishLaw(backend.packsDir);
  await page.goto('/word-packs');
  await expect(lawCard(page)).toContainText('已安装');
  await importList(page, 'a.txt', 'zumbel');
  await page.goto('/word-packs');
  await lawCard(page).getByRole('button', { name: '移除' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '移除' }).click();
  await expect(lawCard(page)).toContainText('未安装');
  await page.goto('/');
  await searchFor(page, '绳子');
  await expect(page.getByRole('link', { name: /cuerda/ }).first()).toBeVisible();
  await expect(page.getByText('zumbel')).toHaveCount(0);
  await page.goto('/word-book');
  await expect(shown(page, '绳子')).toBeVisible();
});

test('a full disk is named, and the pack installs once there is room', async ({
  page,
  context,
  backend,
}) => {
  await publishLaw(backend.packsDir, { optional: true });
  await page.goto('/word-packs');
  await lawCard(page).waitFor();
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: backend.address, quotaSize: 1 });
  await lawCard(page).getByRole('button', { name: '安装' }).click();
  await expect(lawCard(page)).toContainText('存储空间不足');
  await browser.send('Storage.overrideQuotaForOrigin', { origin: backend.address });
  await lawCard(page).getByRole('button', { name: '重试' }).click();
  await expect(lawCard(page)).toContainText('已安装');
});

test('a half-downloaded pack fails with a retry, and its recording is then credited', async ({
  page,
  backend,
}) => {
  const { download, bytes } = await publishRecording(backend.packsDir);
  writeFileSync(download, bytes.subarray(0, bytes.length / 2));
  await page.goto('/word-packs');
  await expect(shown(page, '安装失败')).toBeVisible();
  writeFileSync(download, bytes);
  await page.getByRole('button', { name: '重试' }).click();
  await expect(shown(page, '已安装')).toHaveCount(2);
  await page.goto('/entry/luz');
  await page.getByRole('button', { name: '发音与口音' }).click();
  await expect(
    page.getByRole('button', { name: '墨西哥 真人录音 · Speaker 1 · CC0' }),
  ).toBeVisible();
});

test('a damaged core pack is reported and reinstalled', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').waitFor();
  await page.goto('/manifest.json');
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('.opfs-sahpool');
      for await (const file of (await pool.getDirectoryHandle('.opaque')).values()) {
        if ((await file.getFile()).size < 1e6) continue;
        const writable = await file.createWritable({ keepExistingData: true });
        await writable.truncate(100_000);
        await writable.close();
      }
    }),
  ).toPass();
  await page.goto('/');
  await expect(page.getByRole('alert')).toHaveText('核心词库已损坏，将重新安装。');
  await searchFor(page, 'casa');
  await expect(page.getByRole('link').first()).toContainText('房子');
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a core pack that cannot be fetched gives a message and a retry', async ({
    page,
    context,
  }) => {
    await context.route('**/*.pack', (route) => route.abort());
    await page.goto('/');
    await expect(shown(page, '词库打不开')).toBeVisible();
    await context.unrouteAll();
    await page.getByRole('button', { name: '重试' }).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
});

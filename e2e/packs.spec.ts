import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { writePack } from '../tools/packs/pack-writer';
import { writeRecordings } from '../tools/packs/recording-writer';
import { expect, searchFor, shown, test } from './app';

/** Offers a pack with one recording, and returns its download's path and bytes. */
async function publishRecording(folder: string) {
  const file = path.join(folder, 'luz.wav');
  writeFileSync(file, 'sound');
  const recording = {
    text: 'luz',
    region: 'MX' as const,
    speaker: 'Speaker 1',
    licence: 'CC0',
    file,
  };
  await writePack(
    path.join(folder, 'voices.sqlite'),
    'voices',
    async (db) => (await writeRecordings(db, [recording], 'voices'), []),
  );
  const bytes = gzipSync(readFileSync(path.join(folder, 'voices.sqlite')));
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const listing = {
    id: 'voices',
    name: 'Voces',
    format: 1,
    version: 1,
    sha256,
    downloadSize: bytes.length,
    size: 1e5,
  };
  writeFileSync(path.join(folder, 'catalogue.json'), JSON.stringify([listing]));
  return { download: path.join(folder, 'voices.pack'), bytes };
}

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

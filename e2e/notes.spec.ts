import type { Page } from '@playwright/test';
import { imageSize } from 'image-size';

import { MAX_MEDIA_BYTES } from '../core/protocol/media';
import { expectAccessible } from './accessibility';
import { signIn } from './account';
import { expect, shown, test as base } from './app';
import { chooseImage, saveNote, startNote } from './study';

/** `page` is one device, and `other` a second one. */
const test = base.extend<{ other: Page }>({
  other: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
test.describe.configure({ timeout: 150_000 });

const WITHIN_30_SECONDS = { timeout: 30_000 };
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const syncRow = (page: Page) => page.getByRole('button', { name: '云同步' });

/** Launching the app syncs it. */
async function relaunchUntilSynced(page: Page) {
  await page.goto('/me');
  await expect(syncRow(page)).toContainText('已同步');
}

async function signInOnBoth(page: Page, other: Page, backend) {
  const user = await backend.signUp();
  await Promise.all([signIn(page, user), signIn(other, user)]);
  return user;
}

async function startVoiceNote(page: Page) {
  await startNote(page);
  await button(page, '录音').click();
  await expect(page.getByRole('timer')).not.toContainText(/0:0[01] /);
}

/** A 3000 × 1500 photo whose Exif data says to turn it upright, and names a place. */
async function photoWithExif(page: Page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' }).fillRect(0, 0, 2000, 1500);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const turnedRight = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), turnedRight, Buffer.from('Salamanca')]);
  return Buffer.concat([
    Buffer.of(0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}

test('acceptance 5: a note edited offline reaches the other device within 30 seconds', async ({
  page,
  other,
  backend,
}) => {
  await startNote(page);
  await saveNote(page, '登录前写的');
  await signInOnBoth(page, other, backend);
  await relaunchUntilSynced(page);
  await other.goto('/entry/hablar');
  await expect(shown(other, '登录前写的')).toBeVisible();

  await page.getByRole('button', { name: '高亮与笔记' }).click();
  await shown(page, '登录前写的').click();
  await page.context().setOffline(true);
  await saveNote(page, 'hablar con alguien');
  await button(page, '返回').click();
  await expect(syncRow(page)).toContainText('待同步');
  await expect(page.getByRole('tablist')).toContainText('待同步');

  await page.context().setOffline(false);
  await expect(shown(other, 'hablar con alguien')).toBeVisible(WITHIN_30_SECONDS);
  await expect(page.getByRole('tablist')).not.toContainText('待同步');
});

test('acceptance 6: a deleted highlight disappears on the other device', async ({
  page,
  other,
  backend,
}) => {
  await signInOnBoth(page, other, backend);
  await startNote(page);
  await page.getByRole('radio', { name: '绿色' }).click();
  await saveNote(page, '');
  await relaunchUntilSynced(page);
  await other.goto('/entry/hablar');
  const headword = other.getByRole('heading', { name: 'hablar' }).first().getByText('hablar');
  await expect(headword).toHaveCSS('background-color', /74, 222, 128/);

  await page.goto('/entry/hablar');
  await shown(page, /^已高亮/).click();
  await button(page, '删除').click();
  await expect(shown(page, /^已高亮/)).toBeHidden();
  await expect(shown(other, /^已高亮/)).toBeHidden({ timeout: 60_000 });
});

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('a recording ends by itself after five minutes, and is kept', async ({ page }) => {
    await page.clock.install();
    await startVoiceNote(page);
    await page.clock.fastForward('05:00');
    await expect(button(page, '播放语音')).toBeVisible();
  });

  test('a voice clip and a photo survive a failed upload and reach the other device', async ({
    page,
    other,
    backend,
  }) => {
    const user = await signInOnBoth(page, other, backend);
    await page.context().route('**/media', (route) => route.abort());
    await startVoiceNote(page);
    await button(page, '完成录音').click();
    await chooseImage(page, await photoWithExif(page));
    await expect(page.getByAltText('笔记图片')).toBeVisible();
    await expectAccessible(page);
    await saveNote(page, '课堂录音');

    const failedUpload = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/media'),
    );
    await page.goto('/me');
    await failedUpload;
    await expect(syncRow(page)).toContainText('待同步');
    await other.goto('/notes');
    await expect(shown(other, /^附件还没同步/)).toBeVisible();
    await page.context().unrouteAll();
    await relaunchUntilSynced(page);

    await expect(other.getByAltText('笔记图片')).toBeVisible(WITHIN_30_SECONDS);
    await shown(other, '课堂录音').click();
    await button(other, '播放语音').click();
    await expect(other.getByRole('progressbar', { name: '语音' })).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]/,
    );

    const [{ data: note }] = (await user.http.get('/sync/pull')).data.records;
    const download = async (key) =>
      (await user.http.get(`/media/${key}`, { responseType: 'arraybuffer' })).data;
    const photo = await download(note.imageKey);
    expect(imageSize(photo)).toMatchObject({ width: 1024, height: 2048 });
    expect(photo.includes('Salamanca')).toBe(false);
    expect((await download(note.audioKey)).toString('latin1', 8, 12)).toBe('WAVE');
  });
});

test('a bad image or a refused microphone is explained, and typed text is not lost', async ({
  page,
}) => {
  await startNote(page);
  await page.getByLabel('笔记内容').fill('<b>还没保存</b>');
  await button(page, '录音').click();
  await expect(shown(page, /^没有麦克风权限/)).toBeVisible();
  await chooseImage(page, Buffer.alloc(MAX_MEDIA_BYTES + 1));
  await expect(shown(page, /^图片超过 10 MB/)).toBeVisible();
  await chooseImage(page, Buffer.from('not an image'));
  await expect(shown(page, /^这张图片无法添加/)).toBeVisible();

  await button(page, '取消').click();
  const question = page.getByRole('dialog', { name: '放弃还没保存的修改' });
  await expect(question).toBeVisible();
  await expectAccessible(page);
  await question.getByRole('button', { name: '取消' }).click();
  await button(page, '保存').click();
  await expect(page.getByRole('button', { name: '<b>还没保存</b>' })).toBeVisible();
});

test("a second account on the device does not see the first one's notes", async ({
  page,
  backend,
}) => {
  const [first, second] = [await backend.signUp(), await backend.signUp()];
  const signOut = async () => {
    await page.goto('/account');
    await page.getByRole('button', { name: '退出登录' }).click();
    await page.waitForURL((url) => url.pathname !== '/account');
  };
  await signIn(page, first);
  await page.context().route('**/sync/push', (route) => route.abort());
  await startNote(page);
  await saveNote(page, '私人笔记');
  await signOut();
  await page.context().unrouteAll();
  await page.goto('/notes');
  await expect(shown(page, '私人笔记')).toBeVisible();

  await signIn(page, second);
  await relaunchUntilSynced(page);
  await page.goto('/notes');
  await expect(shown(page, '还没有高亮或笔记')).toBeVisible();
  expect((await second.http.get('/sync/pull')).data.records).toEqual([]);

  await signOut();
  await signIn(page, first);
  await relaunchUntilSynced(page);
  expect((await first.http.get('/sync/pull')).data.records).toMatchObject([
    { data: { noteText: '私人笔记' } },
  ]);
});

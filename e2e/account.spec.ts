import { readFileSync } from 'node:fs';

import { signIn, signInAsMember, submitCredentials } from './account';
import { expect, goOffline, shown, test } from './app';
import { addWord, chooseImage, saveNote, startNote } from './study';

const button = (page, name) => page.getByRole('button', { name });
const locks = (page) => page.getByRole('img', { name: '会员功能' });

test('a new user signs up, buys in the sandbox, and keeps access until expiry', async ({
  page,
}) => {
  await page.goto('/ai');
  await expect(locks(page)).toHaveCount(8);
  await button(page, 'AI 会员').click();
  await button(page, '开通会员').click();
  await submitCredentials(page, { email: 'lina', password: 'corta' }, '注册');
  await expect(page.getByRole('alert')).toHaveText([
    '请输入有效的邮箱地址',
    '密码需要 8 到 200 个字符',
  ]);
  await submitCredentials(page, { email: 'lina@example.com', password: 'una clave larga' }, '注册');
  await button(page, '开通会员').click();
  await expect(shown(page, /已开通，有效期至/)).toBeVisible();

  for (const [state, locked] of [
    ['宽限期', 0],
    ['已到期', 8],
  ]) {
    await page.getByRole('switch', { name: state }).click();
    await expect(page.getByRole('switch', { name: state })).toBeChecked();
    await button(page, '返回').click();
    await expect(shown(page, '造句练习')).toBeVisible();
    await expect(locks(page)).toHaveCount(locked);
    await button(page, 'AI 会员').click();
  }
});

test('a member who launches offline is still a member', async ({ page, backend }) => {
  await signInAsMember(page, backend);
  await goOffline(page, backend);
  await page.goto('/ai');
  await expect(shown(page, '需要联网')).toHaveCount(8);
  await expect(locks(page)).toHaveCount(0);
});

test('a wrong password is explained, and a user signs out', async ({ page, backend }) => {
  const user = await backend.signUp();
  await page.goto('/me');
  await button(page, '登录 / 注册').click();
  await submitCredentials(page, { ...user, password: 'not the one' });
  await expect(shown(page, '邮箱或密码不正确')).toBeVisible();
  await submitCredentials(page, user);
  await button(page, user.email).click();
  await button(page, '退出登录').click();
  await expect(button(page, '登录 / 注册')).toBeVisible();
});

test('a note written just before signing out reaches the account, with its picture', async ({
  page,
  backend,
}) => {
  const user = await backend.signUp();
  await signIn(page, user);
  await startNote(page);
  await chooseImage(page, readFileSync('assets/icon.png'));
  await saveNote(page, 'con alguien');
  await button(page, '返回').click();
  await page.getByRole('tab', { name: '我的' }).click();
  await button(page, user.email).click();
  await button(page, '退出登录').click();
  await expect(button(page, '登录 / 注册')).toBeVisible();
  const { records } = (await user.http.get('/sync/pull')).data;
  const note = records.find(({ kind }) => kind === 'highlight')?.data;
  expect(note).toMatchObject({ noteText: 'con alguien' });
  expect((await user.http.get(`/media/${note.imageKey}`)).status).toBe(200);
});

test('signing out says so when edits cannot be sent', async ({ page, backend, context }) => {
  await signIn(page, await backend.signUp());
  await context.route('**/sync/push', (route) => route.abort());
  await addWord(page, 'casa');
  await page.goto('/account');
  await button(page, '退出登录').click();
  await expect(shown(page, /^有改动还没同步/)).toBeVisible();
  await expect(button(page, '登录 / 注册')).toBeVisible();
});

test('the sign-in form closes once, and only while it is in front', async ({ page, backend }) => {
  const user = await backend.signUp();
  const held = [];
  await page.context().route('**/auth/sign-in', (route) => held.push(route));
  await page.goto('/me');
  await button(page, '登录 / 注册').click();
  await submitCredentials(page, user);
  await button(page, '返回').click();
  await shown(page, '生词本').click();
  await expect.poll(() => held.length).toBe(1);
  await Promise.all([page.waitForResponse('**/membership'), held[0].continue()]);
  await expect(page).toHaveURL(/word-book/);

  await page.goto('/sign-in');
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a user deletes their account, and its books and pictures with it', async ({
  page,
  backend,
}) => {
  const user = await backend.signUp();
  await signIn(page, user);
  const files = () =>
    page.evaluate(async () => (await (await caches.open('user-files')).keys()).length);
  await page.goto('/reader');
  await expect.poll(files).toBe(1);
  await startNote(page);
  await chooseImage(page, readFileSync('assets/icon.png'));
  await saveNote(page, '');
  expect(await files()).toBe(2);
  await page.goto('/account');
  await button(page, '注销账号').click();
  await page.getByLabel('密码').fill(user.password);
  await button(page, '永久删除').click();
  await expect(button(page, '登录 / 注册')).toBeVisible();
  expect((await user.http.get('/membership')).status).toBe(401);
  await expect.poll(files).toBe(0);
});

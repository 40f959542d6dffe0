import type { Page } from '@playwright/test';

import type { Credentials } from '../core/protocol/accounts';
import type { ScratchBackend, ScratchUser } from '../tools/trial/scratch-backend';

/** Fills in the form that is on screen. `action` is 登录 or 注册. */
export async function submitCredentials(
  page: Page,
  { email, password }: Credentials,
  action = '登录',
) {
  await page.getByRole('tab', { name: action }).click();
  await page.getByLabel('邮箱').fill(email);
  await page.getByLabel('密码').fill(password);
  await page.getByRole('button', { name: action, exact: true }).click();
}

/** Opens the app and signs in as a user from `backend.signUp()`. */
export async function signIn(page: Page, user: ScratchUser) {
  await page.goto('/sign-in');
  await submitCredentials(page, user);
  await page.waitForFunction((id) => localStorage.membership?.includes(id), user.account.id);
}

export async function signInAsMember(page: Page, backend: ScratchBackend) {
  const user = await backend.signUp();
  await user.setMembership('active');
  await signIn(page, user);
  return user;
}

import type { Page } from '@playwright/test';

import { signInAsMember } from './account';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const choose = (page: Page, name: string) => page.getByRole('switch', { name }).click();
export const field = (page: Page) => page.getByRole('textbox');

export async function openAsMember(page: Page, backend, screen: string) {
  const member = await signInAsMember(page, backend);
  await page.goto(screen);
  return member;
}

export async function send(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, '发送').click();
}

export async function pickLanguage(page: Page, side: string, name: string) {
  await page.getByRole('group', { name: side }).getByRole('button').click();
  await page.getByRole('radio', { name }).click();
}

export async function openSaved(page: Page, name: string) {
  await button(page, '历史记录').click();
  await page.getByRole('link', { name }).click();
}

import type { Page } from '@playwright/test';

export async function addWord(page: Page, word: string) {
  await page.goto(`/entry/${word}`);
  await page.getByRole('button', { name: '加入生词本' }).click();
  await page.getByRole('button', { name: '移出生词本' }).waitFor();
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: '选择文件' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function importList(page: Page, name: string, text: string) {
  await page.goto('/word-book');
  await page.getByRole('button', { name: '导入词表' }).filter({ hasText: '导入' }).click();
  await chooseFile(page, name, text);
  await page.getByRole('status').waitFor();
}

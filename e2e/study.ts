import type { Page } from '@playwright/test';

export async function addWord(page: Page, word: string) {
  await page.goto(`/entry/${word}`);
  await page.getByRole('button', { name: '加入生词本' }).click();
  await page.getByRole('button', { name: '移出生词本' }).waitFor();
}

async function pick(page: Page, button: string, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(file);
}

export function chooseFile(page: Page, name: string, content: string | Buffer) {
  return pick(page, '选择文件', { name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function importList(page: Page, name: string, text: string) {
  await page.goto('/word-book');
  await page.getByRole('button', { name: '导入词表' }).filter({ hasText: '导入' }).click();
  await chooseFile(page, name, text);
  await page.getByRole('status').waitFor();
}

export async function startNote(page: Page) {
  await page.goto('/entry/hablar');
  await page.getByRole('button', { name: '高亮并写笔记' }).click();
}

export function chooseImage(page: Page, buffer: Buffer) {
  return pick(page, '添加图片', { name: 'foto.jpg', mimeType: 'image/jpeg', buffer });
}

export async function saveNote(page: Page, text: string) {
  await page.getByLabel('笔记内容').fill(text);
  await page.getByRole('button', { name: '保存', exact: true }).click();
  await page.getByLabel('笔记内容').waitFor({ state: 'hidden' });
}

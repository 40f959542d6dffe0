import type { Page } from '@playwright/test';

export const book = (page: Page) => page.getByRole('document').and(page.locator('div'));

/** From the library. */
export async function importFile(page: Page, name: string, content: string | Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: '导入文件' }).click();
  const buffer = Buffer.from(content);
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** The middle of a word's first appearance in the book. */
export async function pointAt(page: Page, word: string): Promise<[number, number]> {
  await book(page).locator('[data-at]', { hasText: word }).first().waitFor();
  return book(page).evaluate((root, text) => {
    const runs = [...root.querySelectorAll('[data-at]')];
    const node = runs.find(({ textContent }) => textContent.includes(text)).firstChild;
    const range = document.createRange();
    range.setStart(node, node.textContent.indexOf(text));
    range.setEnd(node, node.textContent.indexOf(text) + text.length);
    const { x, y, width, height } = range.getBoundingClientRect();
    return [x + width / 2, y + height / 2];
  }, word);
}

/** Holds a finger on a word until it is selected, and lifts it there or on another word. */
export async function hold(page: Page, word: string, lastWord = word) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y]) => ({ x, y })),
    });
  await touch('touchStart', await pointAt(page, word));
  await book(page).locator('.selected', { hasText: word }).waitFor();
  await touch('touchMove', await pointAt(page, lastWord));
  await book(page).locator('.selected', { hasText: lastWord }).waitFor();
  await touch('touchEnd');
}

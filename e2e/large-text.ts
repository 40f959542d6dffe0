import type { Page } from '@playwright/test';

/** A little wider than the phones' own fonts, and the same on every machine. */
const FONTS = {
  '100 500': '400Regular/NotoSans_400Regular.ttf',
  '600 900': '600SemiBold/NotoSans_600SemiBold.ttf',
};

function rewrite(page: Page, url: string, change: (text: string) => string) {
  let changed;
  return page.route(url, async (route) => {
    changed ??= route.fetch().then(async (response) => ({
      contentType: response.headers()['content-type'],
      body: change(await response.text()),
    }));
    await route.fulfill(await changed);
  });
}

/** As a phone's largest font setting does, this doubles text alone, and reports a font scale of 2. */
export async function doubleText(page: Page) {
  // The service worker would serve the files unchanged.
  await page.addInitScript(() => (navigator.serviceWorker.register = () => new Promise(() => {})));
  await page.route('**/test-fonts/**', (route) => {
    const [, file] = route.request().url().split('/test-fonts/');
    return route.fulfill({ path: `node_modules/@expo-google-fonts/noto-sans/${file}` });
  });
  const faces = Object.entries(FONTS).map(
    ([weights, file]) =>
      `@font-face{font-family:Phone;font-weight:${weights};size-adjust:96%;src:url(/test-fonts/${file})}`,
  );
  await rewrite(page, '**/entry-*.js', (code) => code.replaceAll('fontScale:1', 'fontScale:2'));
  await rewrite(page, '**/css/web-*.css', (css) =>
    [
      css.replace(/(?<=font-size:|line-height:)[\d.]+(?=px|rem)/g, (size) => `${2 * size}`),
      ...faces,
      'body{font-family:Phone,sans-serif!important}',
    ].join(''),
  );
}

/** Text that runs off the screen, words that break in the middle, and titles and tabs that are cut. */
export function misfits(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    const found = [];
    const isMeantToOverflow = ({ overflowX, textOverflow }) =>
      overflowX === 'auto' || textOverflow === 'ellipsis';
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (const range = new Range(); texts.nextNode();) {
      const node = texts.currentNode;
      // A longer word is wider than the screen.
      const words = /(?<!\S)\p{Script=Latin}{2,17}(?=[.,]?(?:\s|$))/gu;
      for (const { 0: word, index } of node.textContent.matchAll(words)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (lines.length > 1) found.push(`broken: ${word}`);
      }
      range.selectNode(node);
      const { left, right } = range.getBoundingClientRect();
      if (left >= -1 && right <= innerWidth + 1) continue;
      let box = node.parentElement;
      while (box && !isMeantToOverflow(getComputedStyle(box))) box = box.parentElement;
      if (!box) found.push(`off screen: ${node.textContent}`);
    }
    for (const title of document.querySelectorAll('[role=heading], [role=tab] > *')) {
      const hasHiddenLine = title.scrollHeight > 1.3 * title.clientHeight;
      if (hasHiddenLine || title.scrollWidth > title.clientWidth + 1)
        found.push(`cut: ${title.textContent}`);
    }
    return found;
  });
}

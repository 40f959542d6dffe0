import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      page.url(),
    )
    .toEqual([]);
}

/** Doubles text and icons and nothing else, as a phone's largest font setting does. */
export function doubleText(page: Page) {
  return page.evaluate(() => {
    const sizes = [...document.querySelectorAll('[role=main] *')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes)
      Object.assign(element.style, {
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: `calc(2 * ${lineHeight})`,
      });
  });
}

/** The pieces of text that run off the side of the screen, with no scrolling or ellipsis. */
export function textOffScreen(page: Page) {
  return page.evaluate(() => {
    const lost = [];
    const isMeantToOverflow = ({ overflowX, textOverflow }) =>
      overflowX === 'auto' || textOverflow === 'ellipsis';
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (const range = new Range(); texts.nextNode();) {
      range.selectNode(texts.currentNode);
      const { left, right } = range.getBoundingClientRect();
      if (left >= -1 && right <= innerWidth + 1) continue;
      let box = texts.currentNode.parentElement;
      while (box && !isMeantToOverflow(getComputedStyle(box))) box = box.parentElement;
      if (!box) lost.push(texts.currentNode.textContent);
    }
    return lost;
  });
}

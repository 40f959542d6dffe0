/** Between points on the screen and places in the text. Each run is a `[data-at]` with one text node. */
import type { Point } from '@/core/geometry';
import type { Place } from '@/core/reader/place';

const startOf = (run: HTMLElement): number => Number(run.dataset.at);
const lengthOf = (run: HTMLElement): number => run.textContent.length;
const runsIn = (root: Element): HTMLElement[] => [
  ...root.querySelectorAll<HTMLElement>('[data-at]'),
];

/** Takes in the character before, since a space at the end of a line has no box of its own. */
function boxEndingAt(run: HTMLElement, index: number): DOMRect | undefined {
  const range = document.createRange();
  range.setStart(run.firstChild ?? run, Math.max(0, index - 1));
  range.setEnd(run.firstChild ?? run, index + 1);
  return [...range.getClientRects()].at(-1);
}

/** The first character of a run whose box is not `isBefore`, or its last. */
function search(run: HTMLElement, isBefore: (box: DOMRect) => boolean): Place {
  let [low, high] = [0, lengthOf(run) - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    const box = boxEndingAt(run, middle);
    if (box === undefined || isBefore(box)) low = middle + 1;
    else high = middle;
  }
  const section = Number(run.closest<HTMLElement>('[data-section]')?.dataset.section);
  return { section, offset: startOf(run) + low };
}

export function placeAtPoint({ x, y }: Point): Place | null {
  const run = document.elementFromPoint(x, y)?.closest<HTMLElement>('[data-at]') ?? null;
  if (run === null) return null;
  const reach = parseFloat(getComputedStyle(run).lineHeight) / 2;
  const lines = [...run.getClientRects()].map(({ top, bottom }) => (top + bottom) / 2);
  const level = Math.min(Math.max(y, lines[0] ?? y), lines.at(-1) ?? y);
  return search(run, ({ top, bottom, right }) => {
    const below = level - (top + bottom) / 2;
    return below > reach || (below >= -reach && right < x);
  });
}

export function firstPlaceBelow(root: Element, y: number): Place | null {
  const run = runsIn(root).find((each) => (boxEndingAt(each, lengthOf(each) - 1)?.bottom ?? y) > y);
  return run === undefined ? null : search(run, ({ bottom }) => bottom <= y);
}

export function topOfOffset(section: Element, offset: number): number {
  const run = runsIn(section).find((each) => startOf(each) + lengthOf(each) > offset);
  const box =
    offset === 0 || run === undefined
      ? undefined
      : boxEndingAt(run, Math.max(0, offset - startOf(run)));
  return (box ?? section.getBoundingClientRect()).top;
}

/** Finds elements in reading order. */
import { showsWithin } from '@/core/geometry';
import type { Box } from '@/core/geometry';

import { boxOf, isPageBehind, isScroller } from '../platform/elements';
import type { PageElement } from './stops';

export interface Quest {
  accepts: (element: PageElement) => boolean;
  isForward: boolean;
}

const isEmpty = ({ top, bottom }: Box): boolean => top === bottom;

function childrenOf({ children }: PageElement, { isForward }: Quest): PageElement[] {
  return isForward ? Array.from(children) : Array.from(children).reverse();
}

/** With `sight`, only what shows within it counts. */
function firstAmong(elements: PageElement[], quest: Quest, sight?: Box): PageElement | undefined {
  const isUnseen = (box: Box): boolean => sight !== undefined && !showsWithin(sight, box);
  for (const element of elements) {
    if (isPageBehind(element)) continue;
    // Hidden elements have empty boxes, but so do some wrappers of what shows.
    const box = element.getBoundingClientRect();
    if (!isEmpty(box) && isUnseen(box)) continue;
    if (quest.accepts(element)) {
      const shown = boxOf(element);
      if (!isEmpty(shown) && !isUnseen(shown)) return element;
    }
    const inner = sight !== undefined && isScroller(element) ? box : sight;
    const found = firstAmong(childrenOf(element, quest), quest, inner);
    if (found !== undefined) return found;
  }
  return undefined;
}

export function firstWithin(root: PageElement, quest: Quest): PageElement | undefined {
  return firstAmong([root], quest);
}

export function firstInSight(root: PageElement, quest: Quest): PageElement | undefined {
  return firstAmong([root], quest, root.getBoundingClientRect());
}

export function nextAfter(
  from: PageElement,
  root: PageElement,
  quest: Quest,
): PageElement | undefined {
  const parent = from.parentElement;
  if (from === root || parent === null) return undefined;
  const siblings = childrenOf(parent, quest);
  return (
    firstAmong(siblings.slice(siblings.indexOf(from) + 1), quest) ?? nextAfter(parent, root, quest)
  );
}

/** Nearest first. */
export function ancestorsOf({ parentElement }: PageElement): PageElement[] {
  return parentElement === null ? [] : [parentElement, ...ancestorsOf(parentElement)];
}

export function isOnFrontPage(element: PageElement, root: PageElement): boolean {
  const ancestors = ancestorsOf(element);
  return ancestors.includes(root) && !ancestors.some(isPageBehind) && !isEmpty(boxOf(element));
}

import { boxOf, isScroller, scrollTo } from '../platform/elements';
import { scrollDistance } from './shortcuts';
import type { PageElement } from './stops';
import { ancestorsOf, firstInSight } from './walk';

/** Room for a sticky row of tabs, and for a glimpse of what comes next. */
const MARGIN = 64;

const canScroll = (element: PageElement): boolean =>
  isScroller(element) && element.scrollHeight > element.clientHeight;

function scrollBy(scroller: PageElement, distance: number): void {
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  scrollTo(scroller, Math.max(0, Math.min(scrollTop + distance, scrollHeight - clientHeight)));
}

export function scrollIntoSight(element: PageElement): void {
  const scroller = ancestorsOf(element).find(canScroll);
  if (scroller === undefined) return;
  const [box, sight] = [boxOf(element), boxOf(scroller)];
  const roomAbove = box.top - sight.top - MARGIN;
  const lackBelow = box.bottom - sight.bottom + MARGIN;
  scrollBy(scroller, Math.min(roomAbove, Math.max(0, lackBelow)));
}

/** Of two panes, the second is the one that is read. */
export function scrollPage(root: PageElement, key: number): void {
  const scroller = firstInSight(root, { accepts: canScroll, isForward: false });
  if (scroller !== undefined) scrollBy(scroller, scrollDistance(key, scroller.clientHeight));
}

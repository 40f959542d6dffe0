import type { Box } from '@/core/geometry';

export const isPageBehind = ({ ariaHidden }: Element): boolean => ariaHidden === 'true';

export const isField = (element: Element): boolean => element.matches('input, textarea');

export const isScroller = (element: Element): boolean =>
  getComputedStyle(element).overflowY === 'auto';

export function scrollTo(scroller: Element, y: number): void {
  scroller.scrollTop = y;
}

export function focusedField(): Element | null {
  return document.querySelector('input:focus, textarea:focus');
}

/** Tab then goes on from there. */
export function takeFocus(word: HTMLElement): void {
  word.tabIndex = -1;
  word.focus({ preventScroll: true });
}

export const boxOf = (element: Element): Box => element.getBoundingClientRect();

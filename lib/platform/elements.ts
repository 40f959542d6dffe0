/** Where React Native's elements differ from the browser's, as far as the keyboard cares. */
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';
import type { HostInstance, ScrollView } from 'react-native';

import type { Box } from '@/core/geometry';

import type { PageElement } from '../keyboard/stops';

const USUAL_LINE_HEIGHT = 24;

/** The navigators keep the pages behind the front one in the tree, and list each here. */
export const pages = new WeakMap<object, { isFocused: () => boolean }>();

export const isPageBehind = (element: PageElement): boolean =>
  pages.get(element)?.isFocused() === false;

export const isField = ({ tagName }: PageElement): boolean => tagName === 'RN:TextInput';

export const isScroller = ({ tagName }: PageElement): boolean => tagName === 'RN:ScrollView';

const isPartOfText = ({ tagName }: PageElement): boolean => tagName === 'RN:Text';

export function scrollTo(scroller: PageElement, y: number): void {
  (scroller as PageElement & Pick<ScrollView, 'scrollTo'>).scrollTo({ y, animated: false });
}

export function focusedField(): PageElement | null {
  return TextInput.State.currentlyFocusedInput();
}

export function takeFocus(element: PageElement): void {
  if (isField(element)) (element as PageElement & Pick<TextInput, 'focus'>).focus();
  else Keyboard.dismiss();
  if (!isPartOfText(element))
    AccessibilityInfo.sendAccessibilityEvent(element as PageElement & HostInstance, 'focus');
}

/** Part of a text has no box of its own, so its line is judged from the letters before it. */
export function boxOf(element: PageElement): Box {
  let whole = element;
  let lettersBefore = 0;
  for (; isPartOfText(whole) && whole.parentElement !== null; whole = whole.parentElement) {
    const runs = Array.from(whole.parentElement.childNodes);
    for (const run of runs.slice(0, runs.indexOf(whole)))
      lettersBefore += run.textContent?.length ?? 0;
  }
  const { top, bottom, left, right } = whole.getBoundingClientRect();
  if (whole === element) return { top, bottom, left, right };
  const travel = Math.max(0, bottom - top - USUAL_LINE_HEIGHT);
  const above = (travel * lettersBefore) / Math.max(1, whole.textContent?.length ?? 0);
  return { top: top + above, bottom: bottom - travel + above, left, right };
}

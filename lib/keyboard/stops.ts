/** What the keyboard can rest on, by the element that shows it. */
import { useState } from 'react';

import type { Box, Point } from '@/core/geometry';

/** The part of the DOM that React Native's elements have too. */
export interface PageElement {
  readonly tagName: string;
  readonly parentElement: PageElement | null;
  readonly children: ArrayLike<PageElement>;
  readonly childNodes: ArrayLike<{ readonly textContent: string | null }>;
  readonly textContent: string | null;
  readonly scrollTop: number;
  readonly scrollHeight: number;
  readonly clientHeight: number;
  getBoundingClientRect(): Box;
}

export interface Stop {
  /** Tab goes through controls, and the arrows through words, since a page has hundreds. */
  kind: 'control' | 'word';
  /** A disabled control has none. */
  press: ((point: Point) => void) | undefined;
  show: (isChosen: boolean) => void;
}

export const stops = new WeakMap<object, Stop>();

/** Says whether the keyboard is on the element that takes the ref. */
export function useStop(
  kind: Stop['kind'],
  press: Stop['press'],
  onChange?: Stop['show'],
): [isChosen: boolean, ref: (element: object | null) => void] {
  const [isChosen, setChosen] = useState(false);
  const show = (isNowChosen: boolean): void => {
    setChosen(isNowChosen);
    onChange?.(isNowChosen);
  };
  const ref = (element: object | null): void => {
    if (element !== null) stops.set(element, { kind, press, show });
  };
  return [isChosen, ref];
}

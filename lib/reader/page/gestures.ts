/**
 * Taps, double taps, and presses that are held and perhaps dragged. The system's own selection is
 * off, since it would take the long press for itself.
 */
import type { Point } from '@/core/geometry';
import type { Place } from '@/core/reader/place';

import { placeAtPoint } from './geometry';

export interface Gestures {
  /** Null beside the text. */
  tap: (place: Place | null) => void;
  doubleTap: (place: Place) => void;
  drag: (from: Place, to: Place) => void;
  release: (from: Place, to: Place, point: Point) => void;
}

const HOLD_MS = 400;
const DOUBLE_TAP_MS = 300;
/** In pixels: how far a finger strays while it means to stay still. */
const SLACK = 10;

const pointOf = ({ clientX, clientY }: MouseEvent): Point => ({ x: clientX, y: clientY });
const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export function listenForGestures(
  root: HTMLElement,
  on: () => Gestures,
  signal: AbortSignal,
): void {
  let press: { point: Point; from: Place; to: Place } | null = null;
  let isHeld = false;
  let firstTap: Point | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let tapTimer: ReturnType<typeof setTimeout> | undefined;
  signal.onabort = () => [holdTimer, tapTimer].forEach(clearTimeout);

  const listen = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
    target = root,
  ): void => target.addEventListener(type, listener, { signal, passive: false });

  const hold = (): void => {
    isHeld = true;
    if (press !== null) on().drag(press.from, press.to);
  };
  const end = (event: MouseEvent): void => {
    clearTimeout(holdTimer);
    if (press !== null && isHeld) on().release(press.from, press.to, pointOf(event));
    press = null;
  };
  /** A held finger neither scrolls nor, when it is lifted, clicks on the bubble's backdrop. */
  const claimTouch = (event: TouchEvent): void => {
    if (isHeld && event.cancelable) event.preventDefault();
  };

  listen('touchmove', claimTouch);
  listen('pointerdown', (event) => {
    end(event);
    isHeld = false;
    const from = placeAtPoint(pointOf(event));
    if (from === null || event.button !== 0 || !event.isPrimary) return;
    press = { point: pointOf(event), from, to: from };
    holdTimer = setTimeout(hold, HOLD_MS);
    // A touch keeps to the run that it began on, even when selecting has taken that out of the page.
    listen('touchmove', claimTouch, event.target as HTMLElement);
    listen('touchend', claimTouch, event.target as HTMLElement);
  });
  listen('pointermove', (event) => {
    if (press === null || (!isHeld && distance(press.point, pointOf(event)) < SLACK)) return;
    if (!isHeld && event.pointerType !== 'mouse') {
      end(event);
      return;
    }
    const to = placeAtPoint(pointOf(event));
    if (to?.section === press.from.section) press.to = to;
    hold();
  });
  listen('pointerup', end);
  listen('pointercancel', end);
  listen('mouseleave', end);
  listen('contextmenu', (event) => {
    if (press !== null) event.preventDefault();
  });
  listen('click', (event) => {
    const isControl = (event.target as Element).closest('[role=link], .translation') !== null;
    if (isHeld || isControl) return;
    const place = placeAtPoint(pointOf(event));
    const isSecond = firstTap !== null && distance(firstTap, pointOf(event)) < 3 * SLACK;
    clearTimeout(tapTimer);
    firstTap = null;
    if (isSecond && place !== null) {
      on().doubleTap(place);
      return;
    }
    firstTap = pointOf(event);
    tapTimer = setTimeout(() => {
      firstTap = null;
      on().tap(place);
    }, DOUBLE_TAP_MS);
  });
}

/**
 * The keyboard's place on a screen or in a dialog. Phones cannot focus part of a text, and on iOS
 * React Native's views take no focus at all, so the app keeps this one itself.
 */
import { boxOf, focusedField, isField, takeFocus } from '../platform/elements';
import { scrollIntoSight, scrollPage } from './scrolling';
import { goesForward, handleKey } from './shortcuts';
import type { Handlers, Keystroke } from './shortcuts';
import { stops } from './stops';
import type { PageElement, Stop } from './stops';
import { firstInSight, firstWithin, isOnFrontPage, nextAfter } from './walk';

function isStop(element: PageElement, kind: Stop['kind']): boolean {
  if (isField(element)) return kind === 'control';
  const stop = stops.get(element);
  return stop?.kind === kind && stop.press !== undefined;
}

export class Cursor {
  private chosen: PageElement | undefined;

  readonly clear = (): void => this.choose(undefined);

  /** The screen's `shortcuts` come after a press and before a move. Says whether the key did anything. */
  hear(key: Keystroke, root: PageElement, shortcuts: Handlers[]): boolean {
    const inFront = (element?: PageElement | null): PageElement | undefined =>
      element && isOnFrontPage(element, root) ? element : undefined;
    const here = inFront(this.chosen);
    if (here !== undefined && handleKey(key, { press: () => this.press(here) })) return true;
    if (handleKey(key, ...shortcuts)) {
      // A screen's own arrows choose something else for Enter to open.
      if (!key.name.startsWith('Command')) this.clear();
      return true;
    }
    return handleKey(key, {
      chooseControl: (place) => this.move('control', place, root, inFront(focusedField()) ?? here),
      chooseWord: (place) => this.move('word', place, root, here),
      scroll: (place) => {
        this.clear();
        scrollPage(root, place);
      },
    });
  }

  private choose(element: PageElement | undefined): void {
    if (this.chosen !== undefined) stops.get(this.chosen)?.show(false);
    this.chosen = element;
    if (element !== undefined) stops.get(element)?.show(true);
  }

  private press(element: PageElement): void {
    const { top, bottom, left, right } = boxOf(element);
    stops.get(element)?.press?.({ x: (left + right) / 2, y: (top + bottom) / 2 });
  }

  /** Controls go round, and words end with the text. */
  private move(kind: Stop['kind'], place: number, root: PageElement, from?: PageElement): void {
    const quest = {
      isForward: goesForward(place),
      accepts: (each: PageElement) => isStop(each, kind),
    };
    const next =
      (from !== undefined ? nextAfter(from, root, quest) : firstInSight(root, quest)) ??
      (kind === 'control' ? firstWithin(root, quest) : undefined);
    if (next === undefined) return;
    takeFocus(next);
    this.choose(next);
    scrollIntoSight(next);
  }
}

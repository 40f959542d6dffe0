/** Keeps only the sections near the screen in the page, so that a book's length costs nothing. */
import { progressAt } from '@/core/reader/book';
import type { Book } from '@/core/reader/book';
import type { Place } from '@/core/reader/place';
import type { Section } from '@/core/reader/section';

import { firstPlaceBelow, topOfOffset } from './geometry';

export interface ShownSection {
  index: number;
  /** Null for one that is damaged. */
  section: Section | null;
}

/** In screens from the edge of what is visible. */
const LOAD_WITHIN = 2;
const DROP_BEYOND = 4;
/** In pixels: a place's line is put this far down, and a line counts as read once it ends above. */
const TOP_MARGIN = 8;

export class SectionWindow {
  private shown: ShownSection[] = [];
  private work = Promise.resolve();

  /** `draw` gives the scroller one child a section, and calls back before the next paint. */
  constructor(
    private readonly book: Book,
    private readonly scroller: HTMLElement,
    private readonly draw: (shown: ShownSection[], afterLayout: () => void) => void,
  ) {}

  goTo({ section, offset }: Place): Promise<void> {
    return this.inTurn(async () => {
      const index = Math.min(section, this.book.sizes.length - 1);
      await this.show([await this.load(index)]);
      do {
        const [element] = this.scroller.children;
        if (element === undefined) return;
        const margin = offset === 0 ? 0 : TOP_MARGIN;
        this.scroller.scrollTop += topOfOffset(element, offset) - this.top() - margin;
      } while (await this.extendBelow());
    });
  }

  /** Changing what is above stops a flick on iOS, so that waits for a pause or for the very top. */
  update(isResting: boolean): Promise<void> {
    return this.inTurn(async () => {
      while (await this.extendBelow());
      while (await this.extendAbove(isResting ? LOAD_WITHIN : 0.2));
      if (isResting) await this.dropDistant();
    });
  }

  /** The first line on the screen. */
  position(): { place: Place; progress: number } | null {
    const y = this.top() + TOP_MARGIN;
    const elements = [...this.scroller.children];
    const at = elements.findIndex((element) => element.getBoundingClientRect().bottom > y);
    const [element, shown] = [elements[at], this.shown[at]];
    if (element === undefined || shown === undefined) return null;
    const length = shown.section?.text.length ?? 0;
    const isAtItsStart = element.getBoundingClientRect().top > y - 2 * TOP_MARGIN;
    const place = isAtItsStart
      ? { section: shown.index, offset: 0 }
      : (firstPlaceBelow(element, y) ?? { section: shown.index + 1, offset: 0 });
    const isAtEnd = this.nextIndex() === this.book.sizes.length && this.screensBelow() < 0.01;
    return { place, progress: isAtEnd ? 1 : progressAt(this.book, place, length) };
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    return (this.work = this.work.then(task));
  }

  private top(): number {
    return this.scroller.getBoundingClientRect().top;
  }

  private nextIndex(): number {
    return (this.shown.at(-1)?.index ?? Infinity) + 1;
  }

  /** Not a number while another screen hides this one, and then nothing is loaded. */
  private screensBelow(): number {
    const { scrollHeight, scrollTop, clientHeight } = this.scroller;
    return (scrollHeight - scrollTop - clientHeight) / clientHeight;
  }

  private async load(index: number): Promise<ShownSection> {
    const loaded = this.shown.find((each) => each.index === index);
    return loaded ?? { index, section: await this.book.section(index).catch(() => null) };
  }

  private show(shown: ShownSection[], afterLayout?: () => void): Promise<void> {
    return new Promise((resolve) => {
      this.draw(shown, () => {
        this.shown = shown;
        afterLayout?.();
        resolve();
      });
    });
  }

  private async extendBelow(): Promise<boolean> {
    const index = this.nextIndex();
    if (!(index < this.book.sizes.length && this.screensBelow() < LOAD_WITHIN)) return false;
    await this.show([...this.shown, await this.load(index)]);
    return true;
  }

  private async extendAbove(within: number): Promise<boolean> {
    const { scroller } = this;
    const index = (this.shown[0]?.index ?? 0) - 1;
    if (!(index >= 0 && scroller.scrollTop < within * scroller.clientHeight)) return false;
    // Safari has no scroll anchoring.
    await this.show([await this.load(index), ...this.shown], () => {
      scroller.scrollTop += scroller.children[0]?.getBoundingClientRect().height ?? 0;
    });
    return true;
  }

  private async dropDistant(): Promise<void> {
    const { children, clientHeight, scrollTop } = this.scroller;
    const reach = DROP_BEYOND * clientHeight;
    const boxes = Array.from(children, (element) => element.getBoundingClientRect());
    const above = boxes.filter(({ bottom }) => bottom < this.top() - reach);
    const below = boxes.filter(({ top }) => top > this.top() + clientHeight + reach);
    if (above.length + below.length === 0) return;
    await this.show(this.shown.slice(above.length, boxes.length - below.length), () => {
      this.scroller.scrollTop = above.reduce((rest, { height }) => rest - height, scrollTop);
    });
  }
}

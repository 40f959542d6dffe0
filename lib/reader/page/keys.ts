/** A hardware keyboard in the book. */
import { showsWithin } from '@/core/geometry';
import type { Point } from '@/core/geometry';
import { wordBeside } from '@/core/reader/passages';
import type { BookRange } from '@/core/reader/place';

import { goesForward, scrollDistance } from '../../keyboard/shortcuts';
import type { Handlers } from '../../keyboard/shortcuts';
import { firstPlaceBelow } from './geometry';
import type { ShownSection } from './section-window';

export interface KeyActions {
  select: (range: BookRange) => void;
  lookUp: (range: BookRange, point: Point) => void;
  translate: (range: BookRange, unit: 'sentence' | 'paragraph') => void;
  note: (range: BookRange) => void;
}

/** The next or previous word, which may be in another section. */
function stepFrom(from: BookRange, isForward: boolean, shown: ShownSection[]): BookRange | null {
  const ahead = isForward
    ? shown.filter(({ index }) => index >= from.section)
    : shown.filter(({ index }) => index <= from.section).reverse();
  for (const { index, section } of ahead) {
    const text = section?.text ?? '';
    const { start, end } = index === from.section ? from : { start: text.length, end: 0 };
    const word = wordBeside(text, isForward ? end : start, isForward);
    if (word !== null) return { section: index, ...word };
  }
  return null;
}

/** Tab would scroll to a link or a gloss that is out of sight, and so lose the reader's place. */
export function skipUnseenControls(book: HTMLElement, signal: AbortSignal): void {
  const prepare = ({ key }: { key: string }): void => {
    if (key !== 'Tab') return;
    const screen = book.getBoundingClientRect();
    for (const control of book.querySelectorAll<HTMLElement>('button, [role=link]'))
      control.tabIndex = showsWithin(screen, control.getBoundingClientRect()) ? 0 : -1;
  };
  addEventListener('keydown', prepare, { capture: true, signal });
}

export function bookShortcuts(
  book: HTMLElement,
  shown: ShownSection[],
  selection: BookRange | null,
  on: KeyActions,
): Handlers {
  const screen = book.getBoundingClientRect();
  const boxes = Array.from(book.querySelectorAll('.selected'), (run) =>
    run.getBoundingClientRect(),
  );
  const box = boxes.find((each) => showsWithin(screen, each));
  // A selection that was scrolled away is left behind. One under a translation has no box at all.
  const chosen =
    box !== undefined || (boxes.length === 0 && shown.some((s) => s.index === selection?.section))
      ? selection
      : null;

  const chooseWord = (key: number, isAdded = false): void => {
    const top = firstPlaceBelow(book, screen.top);
    const from = chosen ?? (top === null ? null : { ...top, start: top.offset, end: top.offset });
    const word = from === null ? null : stepFrom(from, goesForward(key) || chosen === null, shown);
    if (word === null) return;
    const kept = isAdded && chosen?.section === word.section ? chosen : word;
    on.select({
      section: word.section,
      start: Math.min(kept.start, word.start),
      end: Math.max(kept.end, word.end),
    });
  };
  const { x, y, width, height } = box ?? screen;
  const link = book.querySelector('.selected')?.closest<HTMLElement>('[role=link]') ?? null;
  return {
    chooseWord,
    addWord: (key) => chooseWord(key, true),
    scroll: (key) => book.scrollBy(0, scrollDistance(key, screen.height)),
    ...(chosen !== null && {
      lookUpWord() {
        if (link === null) on.lookUp(chosen, { x: x + width / 2, y: y + height / 2 });
        else link.click();
      },
      translatePassage: (key) => on.translate(chosen, key === 0 ? 'sentence' : 'paragraph'),
      writeNote: () => on.note(chosen),
    }),
  };
}

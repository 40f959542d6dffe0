import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';

import { chapterAt } from '@/core/reader/book';
import type { Book } from '@/core/reader/book';
import { readPlace, writePlace } from '@/core/reader/place';
import type { Place } from '@/core/reader/place';

import { useLatest } from '../../hooks/use-latest';
import type { ReadingProps } from './page-props';
import { SectionWindow } from './section-window';
import type { ShownSection } from './section-window';

const REST_MS = 150;

/** The sections to draw. Follows the scrolling, the jumps and changes of size, and reports the place. */
export function useSections(
  book: Book,
  scrollerRef: RefObject<HTMLElement | null>,
  props: ReadingProps,
): ShownSection[] {
  const latest = useLatest(props);
  const [drawn, setDrawn] = useState({ shown: [] as ShownSection[], afterLayout: () => {} });
  useLayoutEffect(() => drawn.afterLayout(), [drawn]);

  const place = useRef(readPlace(props.place));
  const goTo = useRef<(target: Place) => void>(null);
  useEffect(() => {
    const scroller = scrollerRef.current;
    if (scroller === null) return;
    const sections = new SectionWindow(book, scroller, (shown, afterLayout) =>
      setDrawn({ shown, afterLayout }),
    );
    const rest = async (): Promise<void> => {
      await sections.update(true);
      const position = sections.position();
      if (position === null) return;
      place.current = position.place;
      latest.current.onMove({ ...position, place: writePlace(position.place) });
      // Finding the chapter can mean reading several pages, so saving the place does not wait for it.
      const chapter = await chapterAt(book, position.place).catch(() => -1);
      if (place.current === position.place) latest.current.onChapter(chapter);
    };
    goTo.current = (target) => {
      place.current = target;
      void sections.goTo(target).then(rest);
    };

    let timer: ReturnType<typeof setTimeout> | undefined;
    scroller.onscroll = () => {
      void sections.update(false);
      clearTimeout(timer);
      timer = setTimeout(() => void rest(), REST_MS);
    };
    // Turning the device moves every line.
    let width = scroller.clientWidth;
    const observer = new ResizeObserver(() => {
      if (scroller.clientWidth === 0 || scroller.clientWidth === width) return;
      width = scroller.clientWidth;
      goTo.current?.(place.current);
    });
    observer.observe(scroller);
    // So that the keys work at once. The ring is for whoever comes back with Tab.
    scroller.focus({ focusVisible: false } as FocusOptions);
    return () => {
      clearTimeout(timer);
      observer.disconnect();
    };
  }, [book, scrollerRef, latest]);

  useEffect(() => goTo.current?.(place.current), [props.textSize]);

  const jumpCount = props.jump?.count;
  const jumpsMade = useRef(jumpCount);
  useEffect(() => {
    const { jump } = latest.current;
    if (jump === null || jumpCount === jumpsMade.current) return;
    jumpsMade.current = jumpCount;
    const finding =
      'link' in jump ? book.locate(jump.link) : Promise.resolve(readPlace(jump.place));
    // A link into a damaged chapter leads nowhere.
    void finding.catch(() => null).then((target) => target !== null && goTo.current?.(target));
  }, [book, jumpCount, latest]);

  return drawn.shown;
}

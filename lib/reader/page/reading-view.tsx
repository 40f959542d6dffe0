import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';

import type { Book } from '@/core/reader/book';
import { paragraphAt, quote, sentenceAt, wordAt } from '@/core/reader/passages';
import { overlaps, writeRange } from '@/core/reader/place';
import type { BookRange, Passage, Place, Span } from '@/core/reader/place';

import { useLatest } from '../../hooks/use-latest';
import type { ShortcutName } from '../../keyboard/shortcuts';
import { listenForGestures } from './gestures';
import type { Gestures } from './gestures';
import { bookShortcuts, skipUnseenControls } from './keys';
import type { KeyActions } from './keys';
import type { ReadingProps } from './page-props';
import { SectionView } from './section-view';
import type { SectionActions } from './section-view';
import { useSections } from './use-sections';

const isOneWord = ({ text }: Passage): boolean => /^\p{Script=Latin}+$/u.test(text);

function wordsBetween(text: string, a: number, b: number): Span {
  const [first, last] = [Math.min(a, b), Math.max(a, b)];
  const start = wordAt(text, first)?.start ?? first + 1;
  return { start, end: Math.max(start, wordAt(text, last)?.end ?? last) };
}

export function ReadingView({ book, ...props }: ReadingProps & { book: Book }): ReactElement {
  const { palette, textSize, labels, marks, translations } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const shown = useSections(book, scroller, props);
  const [dragged, setDragged] = useState<BookRange | null>(null);

  const latest = useLatest(props);
  const actions = useMemo(
    (): SectionActions => ({
      onLink: (link) => latest.current.onLink(link),
      onDismiss: (range) => latest.current.onDismiss(range),
      onRemedy: (range) => latest.current.onRemedy(range),
      onWord(word, { x, y }) {
        const { left = 0, top = 0 } = scroller.current?.getBoundingClientRect() ?? {};
        latest.current.onWord(word, { x: x - left, y: y - top });
      },
    }),
    [latest],
  );

  const passageAt = (place: Place, find: (text: string, offset: number) => Span): Passage => {
    const text = shown.find(({ index }) => index === place.section)?.section?.text ?? '';
    const span = find(text, place.offset);
    return { section: place.section, ...span, text: quote(text, span) };
  };
  const between = (from: Place, to: Place): Passage =>
    passageAt(from, (text, offset) => wordsBetween(text, offset, to.offset));

  const gestures = useLatest<Gestures>({
    tap(place) {
      if (place === null) {
        props.onSelect(null);
        return;
      }
      const spot = { section: place.section, start: place.offset, end: place.offset + 1 };
      const mark = marks.find((each) => overlaps(each, spot));
      if (mark !== undefined) props.onMark(mark.id);
      else if (translations.some((each) => overlaps(each, spot))) props.onDismiss(spot);
      else props.onTranslate(passageAt(place, sentenceAt));
    },
    doubleTap: (place) => props.onTranslate(passageAt(place, paragraphAt)),
    drag: (from, to) => setDragged(between(from, to)),
    release(from, to, point) {
      const passage = between(from, to);
      setDragged(null);
      props.onSelect(passage.text.trim() === '' ? null : passage);
      if (isOneWord(passage)) actions.onWord(passage.text, point);
    },
  });
  useEffect(() => {
    if (scroller.current === null) return;
    const closing = new AbortController();
    listenForGestures(scroller.current, () => gestures.current, closing.signal);
    skipUnseenControls(scroller.current, closing.signal);
    return () => closing.abort();
  }, [gestures]);

  const passageOf = (range: BookRange, find: typeof sentenceAt = () => range): Passage =>
    passageAt({ section: range.section, offset: range.start }, find);
  const isFollowing = useRef(false);
  const keys: KeyActions = {
    select(range) {
      isFollowing.current = true;
      props.onSelect(passageOf(range));
    },
    lookUp(range, point) {
      const passage = passageOf(range);
      if (isOneWord(passage)) actions.onWord(passage.text, point);
      else props.onTranslate(passage);
    },
    translate(range, unit) {
      const passage = passageOf(range, unit === 'sentence' ? sentenceAt : paragraphAt);
      if (translations.some((each) => writeRange(each) === writeRange(passage))) {
        props.onDismiss(passage);
        props.onSelect(passage);
      } else props.onTranslate(passage);
    },
    note(range) {
      const mark = marks.find((each) => overlaps(each, range));
      if (mark === undefined) props.onNote(passageOf(range));
      else props.onMark(mark.id);
    },
  };
  const shortcuts = useLatest((page: HTMLElement) =>
    bookShortcuts(page, shown, props.selection, keys),
  );
  useDOMImperativeHandle(
    props.ref,
    () => ({
      runShortcut(name, place): void {
        if (scroller.current === null) return;
        scroller.current.focus({ preventScroll: true });
        shortcuts.current(scroller.current)[name as ShortcutName]?.(place as number);
      },
    }),
    [shortcuts],
  );
  useLayoutEffect(() => {
    if (isFollowing.current)
      scroller.current?.querySelector('.selected')?.scrollIntoView({ block: 'nearest' });
    isFollowing.current = false;
  }, [props.selection]);

  const colors = Object.entries(palette).map(([name, color]) => [`--${name}`, color] as const);
  return (
    <div
      ref={scroller}
      role="document"
      aria-label={labels.title}
      lang="es"
      tabIndex={0}
      className="book"
      style={{ ...Object.fromEntries(colors), fontSize: textSize }}
    >
      {shown.map(({ index, section }) => (
        <section key={index} data-section={index}>
          {section?.page !== undefined && <div className="folio">{section.page}</div>}
          {section === null && <p className="remark">{labels.damaged}</p>}
          {section?.page !== undefined && section.text === '' && (
            <p className="remark">{labels.noText}</p>
          )}
          {section !== null && (
            <SectionView
              {...{ index, section, marks, translations, actions }}
              selection={dragged ?? props.selection}
            />
          )}
        </section>
      ))}
    </div>
  );
}

import './page.css';

import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import type { Book } from '@/core/reader/book';
import { causeOf } from '@/core/reader/limits';

import { useLatest } from '../../hooks/use-latest';
import { openBook } from './open-book';
import type { PageProps } from './page-props';
import { ReadingView } from './reading-view';

export function BookPage(props: PageProps): ReactElement | null {
  const [book, setBook] = useState<Book | null>(null);
  const latest = useLatest(props);
  useEffect(() => {
    const closing = new AbortController();
    openBook(latest.current, closing.signal).then(
      (opened) => {
        if (closing.signal.aborted) return;
        setBook(opened);
        latest.current.onOpen(opened.contents);
      },
      (error: unknown) => {
        if (!closing.signal.aborted) latest.current.onFail(causeOf(error));
      },
    );
    return () => closing.abort();
  }, [latest]);
  return book === null ? null : <ReadingView book={book} {...props} />;
}

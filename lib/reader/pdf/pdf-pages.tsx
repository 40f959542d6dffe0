/** A PDF's pages as they are printed. A page is a section, so the text view shares its places. */
import { lazy, Suspense, useEffect, useRef, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import type { PdfRef, TableContent } from 'react-native-pdf';

import type { ContentsEntry } from '@/core/reader/book';
import { readPlace, writePlace } from '@/core/reader/place';

import { goesForward } from '../../keyboard/shortcuts';
import { useShortcuts } from '../../keyboard/use-shortcuts';
import { userFiles } from '../../platform/files';
import { usePalette } from '../../theme/theme';
import { documentPath } from '../documents';
import type { LibraryDocument } from '../documents';
import type { FileProps, ReadingProps } from '../page/page-props';

const Pdf = lazy(() => import('react-native-pdf'));

type PagesProps = Pick<ReadingProps, 'place' | 'jump' | 'onMove' | 'onChapter'> &
  Pick<FileProps, 'onOpen' | 'onFail'> & { document: LibraryDocument };

function entriesOf(bookmarks: TableContent[] = [], depth = 0): ContentsEntry[] {
  return bookmarks.flatMap(({ title, pageIdx, children }) => [
    { title, depth, link: writePlace({ section: pageIdx, offset: 0 }) },
    ...entriesOf(children, depth + 1),
  ]);
}

function Pages({ document, place, jump, ...on }: PagesProps): ReactElement {
  const backgroundColor = usePalette().page;
  const viewer = useRef<PdfRef>(null);
  const contents = useRef<ContentsEntry[]>([]);
  const [start] = useState({ jump, page: readPlace(place).section + 1 });
  const [uri, setUri] = useState<string>();
  const path = documentPath(document);
  useEffect(() => void userFiles.uri(path).then(setUri), [path]);
  useEffect(() => {
    if (jump !== null && jump !== start.jump)
      viewer.current?.setPage(readPlace('link' in jump ? jump.link : jump.place).section + 1);
  }, [jump, start]);
  const pageCount = useRef(0);
  useShortcuts({
    scroll(key) {
      const section = readPlace(place).section + (goesForward(key) ? 1 : -1);
      if (section >= 0 && section < pageCount.current) viewer.current?.setPage(section + 1);
    },
  });

  const turnTo = (section: number, progress: number): void => {
    // The text view's place within this page is kept.
    const isSamePage = readPlace(place).section === section;
    on.onMove({ place: isSamePage ? place : writePlace({ section, offset: 0 }), progress });
    const begun = contents.current.filter(({ link }) => readPlace(link).section <= section);
    on.onChapter(begun.length - 1);
  };
  return (
    <Suspense>
      {uri !== undefined && (
        <Pdf
          ref={viewer}
          source={{ uri }}
          page={start.page}
          fitPolicy={0}
          style={{ flex: 1, backgroundColor }}
          onLoadComplete={(count, _path, _size, bookmarks) => {
            pageCount.current = count;
            // Bookmarks that the library cannot parse come as a string.
            contents.current = Array.isArray(bookmarks) ? entriesOf(bookmarks) : [];
            on.onOpen(contents.current);
          }}
          onPageChanged={(page, count) => turnTo(page - 1, page / count)}
          onError={({ message }) => on.onFail(/password/i.test(message) ? 'encrypted' : 'corrupt')}
        />
      )}
    </Suspense>
  );
}

export const PdfPages: ComponentType<PagesProps> | null = Pages;

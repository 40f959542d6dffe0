/** The app's side of the page: it supplies the file, the look, the keys and the bubble. */
import type { DOMImperativeFactory } from 'expo/dom';
import { lazy, Suspense, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { readRange } from '@/core/reader/place';

import { openBubble } from '../bubble/bubble-store';
import { useText } from '../i18n/text-context';
import type { ShortcutName } from '../keyboard/shortcuts';
import { useShortcuts } from '../keyboard/use-shortcuts';
import { markerGround } from '../notes/colors';
import { hasNote } from '../notes/highlights';
import type { Highlight } from '../notes/highlights';
import { readFilePiece } from '../platform/file-piece';
import { userFiles } from '../platform/files';
import { useSettings } from '../settings/settings';
import { useWebViewTextScale } from '../theme/large-text';
import { usePalette } from '../theme/theme';
import { documentPath } from './documents';
import type { LibraryDocument } from './documents';
import type { FileProps, PageProps, ReadingProps } from './page/page-props';

const BookPage = lazy(() => import('./on-demand'));

/** The page scrolls itself. It is given no bridge to native modules, only the functions below. */
const WEB_VIEW = {
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  unstable_useExpoModulesBridge: false,
} as const;

const BOOK_SHORTCUTS: ShortcutName[] = [
  'scroll',
  'chooseWord',
  'addWord',
  'lookUpWord',
  'translatePassage',
  'writeNote',
];

/** It belongs inside the Suspense: Expo fills the ref while rendering, even in a render that is dropped. */
function PageWithShortcuts(props: Omit<PageProps, 'ref'>): ReactElement {
  const page = useRef<DOMImperativeFactory>(null);
  useShortcuts(
    Object.fromEntries(
      BOOK_SHORTCUTS.map((name) => [
        name,
        (place: number): void => page.current?.runShortcut?.(name, place),
      ]),
    ),
  );
  return <BookPage ref={page} {...props} />;
}

type TextViewProps = Omit<
  ReadingProps,
  'ref' | 'palette' | 'textSize' | 'labels' | 'marks' | 'onWord'
> &
  Pick<FileProps, 'onOpen' | 'onFail'> & { document: LibraryDocument; highlights: Highlight[] };

export function TextView({ document, highlights, ...props }: TextViewProps): ReactElement {
  const t = useText();
  const frame = useRef<View>(null);
  const chosenSize = Number(useSettings(({ readerTextSize }) => readerTextSize));
  const textScale = useWebViewTextScale();
  const marks = useMemo(
    () =>
      highlights.map((highlight) => ({
        ...readRange(highlight.range),
        id: highlight.id,
        color: markerGround(highlight.color),
        hasNote: hasNote(highlight),
      })),
    [highlights],
  );
  return (
    <View ref={frame} collapsable={false} className="flex-1">
      <Suspense>
        <PageWithShortcuts
          {...props}
          dom={WEB_VIEW}
          type={document.type}
          size={document.size}
          marks={marks}
          palette={usePalette()}
          textSize={chosenSize * textScale}
          labels={{
            title: document.title,
            damaged: t('reader.damaged'),
            noText: t('reader.noText'),
          }}
          readPiece={async (start, length) =>
            readFilePiece(await userFiles.uri(documentPath(document)), start, length)
          }
          onWord={(word, { x, y }) =>
            frame.current?.measureInWindow((left, top) =>
              openBubble({ word, x: left + x, y: top + y }),
            )
          }
        />
      </Suspense>
    </View>
  );
}

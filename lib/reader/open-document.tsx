import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ContentsEntry } from '@/core/reader/book';
import type { Cause } from '@/core/reader/limits';
import { writeRange } from '@/core/reader/place';
import type { Passage } from '@/core/reader/place';

import { Chip, IconButton } from '../components/buttons';
import { Screen } from '../components/screen';
import { useText } from '../i18n/text-context';
import { newDocumentHighlight, saveHighlight } from '../notes/highlights';
import type { Highlight } from '../notes/highlights';
import { NoteEditor } from '../notes/note-editor';
import { View } from '../platform/primitives';
import { saveRecords } from '../storage/user-database';
import { usePalette } from '../theme/theme';
import { ProgressLine, SelectionBar } from './bottom-bars';
import { CannotOpenScreen } from './cannot-open-screen';
import { ContentsDrawer } from './contents-drawer';
import type { LibraryDocument } from './documents';
import type { Destination } from './page/page-props';
import { PdfPages } from './pdf/pdf-pages';
import { ReaderSettings } from './reader-settings';
import { TextView } from './text-view';
import { usePosition } from './use-position';
import type { Way } from './use-position';
import { useTranslations } from './use-translations';

interface OpenDocumentProps {
  document: LibraryDocument;
  highlights: Highlight[];
  start: string | undefined;
}

export function OpenDocument({ document, highlights, start }: OpenDocumentProps): ReactElement {
  const t = useText();
  const palette = usePalette();
  const { position, jump, onMove, goTo, goBack } = usePosition(document, start);
  const { translations, translate, dismiss, remedy } = useTranslations();
  const [contents, setContents] = useState<ContentsEntry[] | null>(null);
  const [chapter, setChapter] = useState(-1);
  const [failure, setFailure] = useState<Cause | null>(null);
  const [selection, setSelection] = useState<Passage | null>(null);
  const [note, setNote] = useState<Highlight>();
  const [panel, setPanel] = useState<'contents' | 'settings' | null>(null);
  const [wantsText, setWantsText] = useState(start !== undefined);
  const Pages = document.type === 'pdf' ? PdfPages : null;

  if (failure !== null) return <CannotOpenScreen document={document} cause={failure} />;

  /** Ends the selection, and gives its highlight: the one that it has, or a new one. */
  const takeHighlight = (passage: Passage): Highlight => {
    const range = writeRange(passage);
    setSelection(null);
    return (
      highlights.find((each) => each.range === range) ??
      newDocumentHighlight({
        docId: document.id,
        title: document.title,
        quote: passage.text,
        range,
      })
    );
  };
  const leaveFor = (destination: Destination, way: Way): void => {
    setSelection(null);
    goTo(destination, way);
  };
  const view = {
    document,
    jump,
    onMove,
    place: position.place,
    onChapter: setChapter,
    onOpen: setContents,
    onFail: setFailure,
  };
  const actions = (
    <>
      {Pages !== null && (
        <Chip
          label={t('reader.textView')}
          checked={wantsText}
          onPress={() => {
            setContents(null);
            setSelection(null);
            setWantsText(!wantsText);
          }}
        />
      )}
      <IconButton
        icon="format-list-bulleted"
        color="ink"
        label={t('reader.contents')}
        onPress={() => setPanel('contents')}
      />
      <IconButton
        icon="tune-variant"
        color="ink"
        label={t('reader.settings')}
        onPress={() => setPanel('settings')}
      />
    </>
  );

  return (
    <Screen ground="card" title={document.title} actions={actions}>
      <View className="flex-1 border-y border-rule">
        {Pages !== null && !wantsText ? (
          <Pages {...view} />
        ) : (
          <TextView
            {...view}
            {...{ highlights, selection, translations }}
            onLink={(link) => leaveFor({ link }, 'link')}
            onSelect={setSelection}
            onTranslate={(passage) => {
              setSelection(passage);
              translate(passage);
            }}
            onDismiss={(range) => {
              setSelection(null);
              dismiss(range);
            }}
            onRemedy={remedy}
            onNote={(passage) => setNote(takeHighlight(passage))}
            onMark={(id) => setNote(highlights.find((each) => each.id === id))}
          />
        )}
        {contents === null && (
          <View className="absolute inset-0 justify-center">
            <ActivityIndicator size="large" color={palette.link} aria-label={t('reader.opening')} />
          </View>
        )}
      </View>
      {selection === null ? (
        <ProgressLine
          chapter={contents?.[chapter]?.title}
          progress={position.progress}
          onBack={goBack}
        />
      ) : (
        <SelectionBar
          text={selection.text}
          onTranslate={() => translate(selection)}
          onHighlight={() => saveRecords((db) => saveHighlight(db, takeHighlight(selection)))}
          onNote={() => setNote(takeHighlight(selection))}
          onClose={() => setSelection(null)}
        />
      )}
      {panel === 'contents' && (
        <ContentsDrawer
          contents={contents ?? []}
          current={chapter}
          highlights={highlights}
          onChoose={leaveFor}
          onClose={() => setPanel(null)}
        />
      )}
      {panel === 'settings' && <ReaderSettings onClose={() => setPanel(null)} />}
      {note !== undefined && <NoteEditor highlight={note} onClose={() => setNote(undefined)} />}
    </Screen>
  );
}

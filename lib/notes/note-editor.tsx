import { useState } from 'react';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';

import { MAX_NOTE_LENGTH } from '@/core/protocol/records/highlight';
import type { SqlDatabase } from '@/core/sql';

import { Banner } from '../components/banner';
import { Button, IconButton } from '../components/buttons';
import { Dialog } from '../components/dialog';
import { Overlay } from '../components/overlay';
import { TextArea } from '../components/text-area';
import { logError } from '../diagnostics/error-log';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { changeRecords, useRecords } from '../storage/user-database';
import { useIsCramped } from '../theme/large-text';
import { AttachmentFields } from './attachment-fields';
import { ColorPicker } from './color-picker';
import { deleteHighlight, hasNote, isHighlightSaved, saveHighlight } from './highlights';
import type { Highlight } from './highlights';
import { Marked } from './note-card';

interface NoteEditorProps {
  /** Saved or new. */
  highlight: Highlight;
  onClose: () => void;
}

export function NoteEditor({ highlight, onClose }: NoteEditorProps): ReactElement {
  const t = useText();
  const { top, bottom } = useSafeAreaInsets();
  const [original] = useState(highlight);
  const [draft, setDraft] = useState(highlight);
  const [isBusy, setBusy] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [question, setQuestion] = useState<'delete' | 'discard'>();
  const isSaved = useRecords(isHighlightSaved, draft.id) ?? false;
  const isCramped = useIsCramped();
  const isChanged = !shallow(draft, original);

  const change = (fields: Partial<Highlight>): void => setDraft((last) => ({ ...last, ...fields }));
  const finish = (write: (db: SqlDatabase) => Promise<void>): void => {
    changeRecords(write).then(onClose, (error: unknown) => {
      logError(error);
      setQuestion(undefined);
      setFailed(true);
    });
  };
  // Writing back an untouched note could undo an edit that has arrived meanwhile.
  const save = (): void =>
    isSaved && !isChanged ? onClose() : finish((db) => saveHighlight(db, draft));
  const remove = (): void => finish((db) => deleteHighlight(db, draft.id));
  const leave = (): void => (isChanged || isBusy ? setQuestion('discard') : onClose());

  const title = (
    <Text role="heading" numberOfLines={1} className="text-lg font-semibold text-ink">
      {draft.title}
    </Text>
  );
  return (
    <Overlay dimmed isCovered={question !== undefined} label={t('notes.editor')} onClose={leave}>
      <KeyboardAvoidingView
        behavior="padding"
        className="mt-auto max-h-full w-full max-w-xl self-center"
      >
        <View
          className="shrink rounded-t-sheet bg-card"
          style={{ marginTop: top + 16, paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-1 py-2 pl-1 pr-4">
            <IconButton icon="close" label={t('common.cancel')} onPress={leave} />
            <View className="flex-1">{!isCramped && title}</View>
            {isSaved && (
              <IconButton
                icon="delete-outline"
                label={t('notes.delete')}
                onPress={() => (hasNote(draft) ? setQuestion('delete') : remove())}
              />
            )}
            <Button
              label={t('notes.save')}
              disabled={isBusy || draft.noteText.length > MAX_NOTE_LENGTH}
              onPress={save}
            />
          </View>
          <ScrollView
            contentContainerClassName="gap-3 px-4 pb-4"
            keyboardShouldPersistTaps="handled"
          >
            {isCramped && title}
            {hasFailed && (
              <Banner tone="wrong" icon="alert-circle-outline" text={t('common.saveFailed')} />
            )}
            {draft.quote !== '' && <Marked color={draft.color}>{draft.quote}</Marked>}
            <ColorPicker selected={draft.color} onSelect={(color) => change({ color })} />
            <TextArea
              label={t('notes.text')}
              limit={MAX_NOTE_LENGTH}
              value={draft.noteText}
              onChangeText={(noteText) => change({ noteText })}
            />
            <AttachmentFields
              audioKey={draft.audioKey}
              imageKey={draft.imageKey}
              onChange={change}
              onBusy={setBusy}
            />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {question !== undefined && (
        <Dialog
          title={t(`notes.${question}Question`)}
          confirmLabel={t(`notes.${question}`)}
          onConfirm={question === 'delete' ? remove : onClose}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Overlay>
  );
}

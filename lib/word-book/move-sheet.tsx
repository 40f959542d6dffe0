import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unique } from '@/core/collections';
import { LONGEST_FOLDER_NAME } from '@/core/protocol/records/study';

import { Dialog } from '../components/dialog';
import { Sheet } from '../components/sheet';
import { Row } from '../components/surfaces';
import { TextField } from '../components/text-field';
import { Text } from '../platform/primitives';
import { folderName } from './folder-name';
import { DEFAULT_FOLDER } from './word-book';
import type { Folder } from './word-book';

interface MoveProps {
  onMove: (folder: string) => void;
  onClose: () => void;
}

function NewFolderDialog({ onMove, onClose }: MoveProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const isTooLong = name.length > LONGEST_FOLDER_NAME;
  const canCreate = name !== '' && !isTooLong;
  const create = (): void => {
    if (canCreate) onMove(name);
  };
  return (
    <Dialog
      title={t('wordBook.newFolder')}
      confirmLabel={t('wordBook.create')}
      disabled={!canCreate}
      onConfirm={create}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('wordBook.folderName')}
        className="rounded-card bg-well px-3 text-[16px]"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={create}
      />
      {isTooLong && (
        <Text role="alert" className="text-sm text-wrong">
          {t('wordBook.nameTooLong', { number: LONGEST_FOLDER_NAME })}
        </Text>
      )}
    </Dialog>
  );
}

export function MoveSheet({ folders, ...props }: MoveProps & { folders: Folder[] }): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setNaming] = useState(false);
  if (isNaming) return <NewFolderDialog {...props} />;
  return (
    <Sheet title={t('wordBook.moveTo')} onClose={props.onClose}>
      <Row
        icon="folder-plus-outline"
        title={t('wordBook.newFolder')}
        onPress={() => setNaming(true)}
      />
      {unique([DEFAULT_FOLDER, ...folders.map(({ name }) => name)]).map((name) => (
        <Row
          key={name}
          icon="folder-outline"
          title={folderName(name)}
          onPress={() => props.onMove(name)}
        />
      ))}
    </Sheet>
  );
}

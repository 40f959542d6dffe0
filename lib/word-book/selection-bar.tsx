import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tiles } from '../components/tiles';
import { showToast } from '../components/toast';
import { saveRecords } from '../storage/user-database';
import { folderName } from './folder-name';
import { MoveSheet } from './move-sheet';
import { removeWithUndo } from './remove-with-undo';
import { moveWords } from './word-book';
import type { Folder } from './word-book';

interface SelectionBarProps {
  lemmaIds: string[];
  folders: Folder[];
  onDone: () => void;
}

/** What can be done with the selected words. */
export function SelectionBar({ lemmaIds, folders, onDone }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const [isMoving, setMoving] = useState(false);
  const move = (folder: string): void => {
    saveRecords(async (db) => {
      await moveWords(db, lemmaIds, folder);
      showToast(t('wordBook.moved', { folder: folderName(folder) }));
      onDone();
    });
  };
  const remove = (): void => {
    removeWithUndo(lemmaIds);
    onDone();
  };
  return (
    <>
      <Tiles
        tiles={[
          {
            icon: 'folder-move-outline',
            label: t('wordBook.move'),
            onPress: () => setMoving(true),
          },
          { icon: 'delete-outline', label: t('wordBook.delete'), onPress: remove },
        ]}
      />
      {isMoving && <MoveSheet folders={folders} onMove={move} onClose={() => setMoving(false)} />}
    </>
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';

import { MOST_WORDS } from '@/core/protocol/ai/short-text';

import { Tiles } from '../components/tiles';
import { showToast } from '../components/toast';
import { useText } from '../i18n/text-context';
import { linkTo } from '../shell/links';
import { reportFailedRead, saveRecords, userDatabase } from '../storage/user-database';
import { folderName } from './folder-name';
import { MoveDialog } from './move-dialog';
import { removeWithUndo } from './remove-with-undo';
import { moveWords, readWordsOf } from './word-book';
import type { Folder } from './word-book';

interface SelectionBarProps {
  lemmaIds: string[];
  folders: Folder[];
  onDone: () => void;
}

/** What can be done with the selected words. */
export function SelectionBar({ lemmaIds, folders, onDone }: SelectionBarProps): ReactElement {
  const t = useText();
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
  const writeText = (): void => {
    if (lemmaIds.length > MOST_WORDS) {
      showToast(t('wordBook.tooManyForText', { number: MOST_WORDS }));
      return;
    }
    reportFailedRead(
      readWordsOf(userDatabase(), lemmaIds).then((words) =>
        linkTo('/short-text', { words: words.map(({ word }) => word).join() })(),
      ),
    );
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
          { icon: 'text-box-edit-outline', label: t('ai.names.shortText'), onPress: writeText },
          { icon: 'delete-outline', label: t('wordBook.delete'), onPress: remove },
        ]}
      />
      {isMoving && <MoveDialog folders={folders} onMove={move} onClose={() => setMoving(false)} />}
    </>
  );
}

import { t } from 'i18next';

import { showToast } from '../components/toast';
import { saveRecords } from '../storage/user-database';
import { removeWords, restoreWords } from './word-book';

export function removeWithUndo(lemmaIds: readonly string[]): void {
  saveRecords(async (db) => {
    const removed = await removeWords(db, lemmaIds);
    // A second tap finds nothing left, and must not replace the first one's undo.
    if (removed.length === 0) return;
    showToast(t('wordBook.removed', { number: removed.length }), {
      label: t('wordBook.undo'),
      onPress: () => saveRecords((current) => restoreWords(current, removed)),
    });
  });
}

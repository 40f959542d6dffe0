import type { ReactElement } from 'react';

import { lemmaId } from '@/core/dictionary/model';
import type { Lemma } from '@/core/dictionary/model';
import type { SqlDatabase } from '@/core/sql';

import { IconButton } from '../components/buttons';
import { showToast } from '../components/toast';
import { useText } from '../i18n/text-context';
import { saveRecords, useRecords } from '../storage/user-database';
import { removeWithUndo } from './remove-with-undo';
import { addWords, readWordsOf } from './word-book';

/** The ids come a line each: a new array on every render would be read again without end. */
async function hasAny(db: SqlDatabase, lemmaIds: string): Promise<boolean> {
  return (await readWordsOf(db, lemmaIds.split('\n'))).length > 0;
}

/** A star for the lemmas of one spelling. It adds the first, and is lit if any is saved. */
export function WordBookButton({ lemmas }: { lemmas: readonly Lemma[] }): ReactElement {
  const t = useText();
  const lemmaIds = lemmas.map(lemmaId);
  const isSaved = useRecords(hasAny, lemmaIds.join('\n')) === true;
  const add = (): void => {
    saveRecords(async (db) => {
      await addWords(db, lemmas.slice(0, 1));
      showToast(t('wordBook.added'));
    });
  };
  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-plus-outline'}
      color="link"
      label={t(isSaved ? 'wordBook.remove' : 'wordBook.add')}
      onPress={isSaved ? () => removeWithUndo(lemmaIds) : add}
    />
  );
}

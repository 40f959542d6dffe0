/** The user's own records, and a hook that keeps a screen in step with them. */
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

import type { SqlDatabase } from '@/core/sql';

import { showToast } from '../components/toast';
import { databaseFiles } from '../platform/databases';
import { migrate } from './migrations';

const useUserDatabase = create<{ db?: SqlDatabase; revision: number }>(() => ({ revision: 0 }));

export async function openUserDatabase(): Promise<void> {
  if (useUserDatabase.getState().db !== undefined) return;
  const db = await databaseFiles.open('user.sqlite');
  await migrate(db);
  useUserDatabase.setState({ db });
}

/** Makes every `useRecords` read again: after a change here, or one in another tab. */
export function refreshRecords(): void {
  useUserDatabase.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Tells the user if a save fails. */
export function reportFailedSave(saving: Promise<unknown>): void {
  saving.catch(() => {
    showToast(t('common.saveFailed'));
  });
}

export function saveRecords(write: (db: SqlDatabase) => Promise<unknown>): void {
  const { db } = useUserDatabase.getState();
  if (db !== undefined) reportFailedSave(write(db).then(refreshRecords));
}

/** Undefined until the records are read. */
export function useRecords<Value>(read: (db: SqlDatabase) => Promise<Value>): Value | undefined {
  const { db, revision } = useUserDatabase();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (db === undefined) return;
    read(db).then(setValue, () => {
      showToast(t('common.readFailed'));
    });
  }, [db, revision, read]);
  return value;
}

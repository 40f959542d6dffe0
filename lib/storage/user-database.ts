/** The user's own records, and a hook that keeps a screen in step with them. */
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

import type { SqlDatabase } from '@/core/sql';

import { showToast } from '../components/toast';
import { logError } from '../diagnostics/error-log';
import { databaseFiles } from '../platform/databases';
import { migrate } from './migrate';

const useUserDatabase = create<{ db?: SqlDatabase; revision: number }>(() => ({ revision: 0 }));

export async function openUserDatabase(): Promise<void> {
  if (useUserDatabase.getState().db !== undefined) return;
  const db = await databaseFiles.open('user.sqlite');
  await migrate(db);
  useUserDatabase.setState({ db });
}

/** For a single read. No screen is shown before the database is open. */
export function userDatabase(): SqlDatabase {
  const { db } = useUserDatabase.getState();
  if (db === undefined) throw new Error("The user's database is not open");
  return db;
}

/** Makes every `useRecords` read again: after a change here, or one in another tab. */
export function refreshRecords(): void {
  useUserDatabase.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Tells the user if a save fails. */
export function reportFailedSave(saving: Promise<unknown>): void {
  saving.catch((error: unknown) => {
    logError(error);
    showToast(t('common.saveFailed'));
  });
}

const editListeners = new Set<() => void>();

/** Hears of each change that the user makes on this device. */
export function onEdit(listener: () => void): void {
  editListeners.add(listener);
}

/** Writes and refreshes the screens, for a caller that waits for the outcome. */
export async function changeRecords<Result>(
  write: (db: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  const result = await write(userDatabase());
  refreshRecords();
  for (const listener of editListeners) listener();
  return result;
}

export function saveRecords(write: (db: SqlDatabase) => Promise<unknown>): void {
  reportFailedSave(changeRecords(write));
}

/** Undefined until the records are read. The last answer stays until the next arrives. */
export function useRecords<Args extends unknown[], Value>(
  read: (db: SqlDatabase, ...args: Args) => Promise<Value>,
  ...args: Args
): Value | undefined {
  const { db, revision } = useUserDatabase();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (db === undefined) return;
    let isCurrent = true;
    read(db, ...args).then(
      (answer) => {
        if (isCurrent) setValue(answer);
      },
      (error: unknown) => {
        logError(error);
        showToast(t('common.readFailed'));
      },
    );
    return () => {
      isCurrent = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each argument is a dependency
  }, [db, revision, read, ...args]);
  return value;
}

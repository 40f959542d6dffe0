/** The user's own records, and a hook that keeps a screen in step with them. */
import { useIsFocused } from 'expo-router';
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

function reportFailure(work: Promise<unknown>, message: 'saveFailed' | 'readFailed'): void {
  work.catch((error: unknown) => {
    logError(error);
    showToast(t(`common.${message}`));
  });
}

/** Tells the user if a save fails. */
export function reportFailedSave(saving: Promise<unknown>): void {
  reportFailure(saving, 'saveFailed');
}

export function reportFailedRead(reading: Promise<unknown>): void {
  reportFailure(reading, 'readFailed');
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

type Read<Args extends unknown[], Value> = (db: SqlDatabase, ...args: Args) => Promise<Value>;

function useReading<Args extends unknown[], Value>(
  isWanted: boolean,
  read: Read<Args, Value>,
  args: Args,
): Value | undefined {
  const { db, revision } = useUserDatabase((state) => (isWanted ? state : undefined)) ?? {};
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (db === undefined) return;
    let isCurrent = true;
    reportFailedRead(
      read(db, ...args).then((answer) => {
        if (isCurrent) setValue(answer);
      }),
    );
    return () => {
      isCurrent = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each argument is a dependency
  }, [db, revision, read, ...args]);
  return value;
}

/** Undefined until the records are read. The last answer stays until the next arrives. */
export function useRecords<Args extends unknown[], Value>(
  read: Read<Args, Value>,
  ...args: Args
): Value | undefined {
  return useReading(true, read, args);
}

/** For a long read on a screen that stays mounted behind others: it waits to be in front again. */
export function useRecordsInFront<Args extends unknown[], Value>(
  read: Read<Args, Value>,
  ...args: Args
): Value | undefined {
  return useReading(useIsFocused(), read, args);
}

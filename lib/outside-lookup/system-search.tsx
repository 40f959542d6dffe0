import { router } from 'expo-router';
import { useEffect } from 'react';

import type { SqlDatabase } from '@/core/sql';

import { logError } from '../diagnostics/error-log';
import { spotlight } from '../platform/spotlight';
import { useRecords, userDatabase } from '../storage/user-database';

/** Saving several words in a row lists them once. */
const SETTLE_MS = 2000;

/** Changes whenever the word book does, and is far cheaper to read. */
async function readVersion(db: SqlDatabase): Promise<string | undefined> {
  if (spotlight === null) return undefined;
  return JSON.stringify(await db.all('SELECT count(*), total(updatedAt) FROM word'));
}

async function listWords(): Promise<void> {
  const words = await userDatabase().all<{ title: string; detail: string }>(
    `SELECT word AS title, group_concat(mark || ' ' || gloss, ' ') AS detail FROM word GROUP BY word`,
  );
  await spotlight?.replaceAll(
    words.map((word) => ({ ...word, link: `/entry/${encodeURIComponent(word.title)}` })),
  );
}

function openTapped(): void {
  spotlight?.takeTappedLink().then((link) => {
    if (link !== null) router.push(link);
  }, logError);
}

/** Keeps the word book in iOS's system search, and opens the word that is tapped there. */
export function SystemSearch(): null {
  const version = useRecords(readVersion);
  useEffect(() => {
    if (version === undefined) return;
    const timer = setTimeout(() => void listWords().catch(logError), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [version]);
  useEffect(() => {
    openTapped();
    const listener = spotlight?.addListener('tap', openTapped);
    return () => listener?.remove();
  }, []);
  return null;
}

import type { SqlDatabase } from '@/core/sql';

/**
 * Every record says whose it is and whether it awaits sync. An empty owner is the device
 * before any sign-in.
 */
const RECORD_COLUMNS = `owner TEXT NOT NULL DEFAULT '', id TEXT NOT NULL, updatedAt TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0, pending INTEGER NOT NULL DEFAULT 1`;

/** Forward only: a released step is never edited. */
export const MIGRATIONS = [
  `CREATE TABLE history (${RECORD_COLUMNS}, query TEXT NOT NULL, gloss TEXT NOT NULL, PRIMARY KEY (owner, id));
   CREATE UNIQUE INDEX history_by_query ON history (owner, query) WHERE deleted = 0;
   CREATE TABLE read_article (${RECORD_COLUMNS}, PRIMARY KEY (owner, id));
   CREATE TABLE missed_question (${RECORD_COLUMNS}, article TEXT NOT NULL, prompt TEXT NOT NULL, PRIMARY KEY (owner, id));`,
];

async function versionOf(db: SqlDatabase): Promise<number> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Each step commits together with its version, so an interrupted upgrade resumes. */
export async function migrate(
  db: SqlDatabase,
  steps: readonly string[] = MIGRATIONS,
): Promise<void> {
  const version = await versionOf(db);
  if (version > steps.length)
    throw new Error('The saved data comes from a newer version of the app');
  for (const [index, step] of steps.entries()) {
    if (index < version) continue;
    await db
      .transact(`${step}; PRAGMA user_version = ${index + 1}`)
      .catch(async (error: unknown) => {
        // Two tabs that start together both try, and the slower one finds the step done.
        if ((await versionOf(db)) <= index) throw error;
      });
  }
}

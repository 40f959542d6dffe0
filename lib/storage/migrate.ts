import type { SqlDatabase } from '@/core/sql';

import { MIGRATIONS } from './migrations/steps';

async function versionOf(db: SqlDatabase): Promise<number> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Each step commits together with its version, so an interrupted upgrade resumes. */
export async function migrate(db: SqlDatabase, steps = MIGRATIONS): Promise<void> {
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

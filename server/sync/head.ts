import type { Database } from '../database/database';
import type { SyncTables } from '../database/migrations/02-sync';

export type Head = SyncTables['syncHead'];

const emptyHead = (userId: string): Head => ({ userId, seq: 0, purgedSeq: 0, size: 0 });

export async function readHead(db: Database, userId: string): Promise<Head> {
  const head = await db
    .selectFrom('syncHead')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return head ?? emptyHead(userId);
}

/**
 * Runs an account's writes one after another, on however many servers. Changes therefore commit
 * in the order of their numbers, and a pull can never pass one that has yet to appear.
 */
export function withHead<Result>(
  db: Database,
  userId: string,
  write: (transaction: Database, head: Head) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const head = await transaction
      .insertInto('syncHead')
      .values(emptyHead(userId))
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((row) => ({ seq: row.ref('syncHead.seq') })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return write(transaction, head);
  });
}

export async function saveHead(transaction: Database, { userId, ...head }: Head): Promise<void> {
  await transaction.updateTable('syncHead').set(head).where('userId', '=', userId).execute();
}

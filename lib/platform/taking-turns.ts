import type { SqlDatabase, SqlParams } from '@/core/sql';

/**
 * Gives a transaction, or the closing, the connection to itself. Queries still overlap.
 *
 * In expo-sqlite each of them is several native calls, between which the others run. A save could
 * then be rolled back with a transaction that it has no part in, and closing fails during a query.
 */
export function takingTurns(db: SqlDatabase): SqlDatabase {
  const queries = new Set<Promise<unknown>>();
  let free: Promise<unknown> = Promise.resolve();

  function alone(work: () => Promise<void>): Promise<void> {
    const done = Promise.allSettled([free, ...queries]).then(work);
    free = Promise.allSettled([done]);
    return done;
  }

  return {
    all<Row>(sql: string, params?: SqlParams) {
      const query = free.then(() => db.all<Row>(sql, params));
      queries.add(query);
      return query.finally(() => queries.delete(query));
    },
    transact: (script) => alone(() => db.transact(script)),
    close: () => alone(() => db.close()),
  };
}

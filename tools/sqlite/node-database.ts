import Database from 'better-sqlite3';

import type { SqlDatabase, SqlParams } from '@/core/sql';

/** The SQL interface over better-sqlite3, for tools and tests. */
export function asSqlDatabase(db: Database.Database): SqlDatabase {
  const statements = new Map<string, Database.Statement>();
  const settle = <Value>(run: () => Value): Promise<Value> =>
    new Promise((resolve) => {
      resolve(run());
    });
  return {
    all: <Row>(sql: string, params: SqlParams = {}) =>
      settle(() => {
        const statement = statements.get(sql) ?? db.prepare(sql);
        statements.set(sql, statement);
        if (statement.reader) return statement.all(params) as Row[];
        statement.run(params);
        return [];
      }),
    transact: (script) => settle(db.transaction(() => void db.exec(script))),
    close: () => settle(() => void db.close()),
  };
}

export function openNodeDatabase(file: string, options: Database.Options = {}): SqlDatabase {
  const db = new Database(file, options);
  // A pack is replaced and never changed, so each query may skip its check for changes.
  if (db.readonly) db.pragma('locking_mode = EXCLUSIVE');
  return asSqlDatabase(db);
}

import type { RecordKind } from '@/core/protocol/records/kinds';
import type { SqlDatabase } from '@/core/sql';

/** Changes whenever what the kind's view holds does, and is far cheaper to read. */
async function readEdition(db: SqlDatabase, kind: RecordKind): Promise<string> {
  const sql = 'SELECT owner, number FROM device LEFT JOIN edition ON kind = :kind';
  return JSON.stringify(await db.all(sql, { kind }));
}

type Read<Value> = (db: SqlDatabase) => Promise<Value>;

/** Keeps the answer of a long read of one kind of record until those records change. */
export function untilChanged<Value>(kind: RecordKind, read: Read<Value>): Read<Value> {
  const answers = new WeakMap<SqlDatabase, { edition: string; value: Value }>();
  return async (db) => {
    const edition = await readEdition(db, kind);
    const known = answers.get(db);
    if (known?.edition === edition) return known.value;
    const value = await read(db);
    answers.set(db, { edition, value });
    return value;
  };
}

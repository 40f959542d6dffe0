import type { SqlDatabase, SqlParams } from '@/core/sql';

import type { Expected } from '../../packs/unpack';

export interface WorkerDatabase extends SqlDatabase {
  file: string;
}

export type Operation =
  | { type: 'list' }
  | { type: 'all'; name: string; sql: string; params: SqlParams }
  /** One of `WORKER_READS`, on the packs in these files. */
  | { type: 'read'; place: number; files: string[]; args: never[] }
  | { type: 'transact'; name: string; script: string }
  | { type: 'close'; name: string }
  | { type: 'remove'; name: string }
  /** The source is a download, or its address. */
  | { type: 'install'; name: string; source: Blob | string; expected: Expected };

export type Request = Operation & { id: number };

export type Reply = { id: number } & (
  { result: unknown } | { error: string } | { progress: number }
);

export function databaseThrough(
  perform: (operation: Operation) => Promise<unknown>,
  name: string,
): WorkerDatabase {
  return {
    file: name,
    all: <Row>(sql: string, params: SqlParams = {}) =>
      perform({ type: 'all', name, sql, params }) as Promise<Row[]>,
    transact: (script) => perform({ type: 'transact', name, script }) as Promise<void>,
    close: () => perform({ type: 'close', name }) as Promise<void>,
  };
}

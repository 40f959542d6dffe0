export type SqlValue = string | number | null | Uint8Array;

/** Values for a statement's `:name` placeholders, keyed by the bare name. */
export type SqlParams = Record<string, SqlValue>;

/**
 * All that the app needs of SQLite. Three drivers provide it: expo-sqlite on phones,
 * sqlite-wasm on the web and better-sqlite3 in Node.
 */
export interface SqlDatabase {
  /** Runs one statement and returns its rows, if it has any. */
  all<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
  /** Runs several statements as one transaction. */
  transact(script: string): Promise<void>;
  close(): Promise<void>;
}

/** Parameters as the drivers that want the placeholder's colon take them. */
export function withColons(params: SqlParams): SqlParams {
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`:${name}`, value]));
}

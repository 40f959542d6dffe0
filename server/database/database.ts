import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from 'kysely';
import type { Dialect, MigrationProvider } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { MIGRATIONS } from './schema';
import type { Tables } from './schema';

export type Database = Kysely<Tables>;

function postgres(connectionString: string): Dialect {
  // Times and counts are bigint, and all fit a number.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types: parsers });
  // The pool replaces an idle connection that drops. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}

function sqlite(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(path.join(folder, 'server.sqlite'));
  database.pragma('journal_mode = WAL');
  // An acknowledged edit must outlive a power cut, which WAL's default does not promise.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

/** PostgreSQL when there is an address, and otherwise SQLite under the data folder. */
export async function openDatabase(url: string | undefined, dataDir: string): Promise<Database> {
  const dialect = url === undefined ? sqlite(path.join(dataDir, 'database')) : postgres(url);
  const db = new Kysely<Tables>({ dialect });
  const provider: MigrationProvider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  try {
    // Kysely makes the upgrade one transaction by itself only on PostgreSQL.
    if (url === undefined) await sql`BEGIN IMMEDIATE`.execute(db);
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error !== undefined) throw error as Error;
    if (url === undefined) await sql`COMMIT`.execute(db);
  } catch (error) {
    await db.destroy();
    throw new Error(`The database cannot be opened: ${String(error)}`);
  }
  return db;
}

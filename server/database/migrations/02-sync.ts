import { sql } from 'kysely';
import type { Kysely } from 'kysely';

import type { StoredRecord } from '@/core/protocol/sync';

import { createUserTable } from '../user-table';

export interface SyncTables {
  /** An account's last change, its last purged tombstone, and the size of its records. */
  syncHead: { userId: string; seq: number; purgedSeq: number; size: number };
  record: StoredRecord & {
    userId: string;
    seq: number;
    savedAt: number;
    size: number;
    audioKey: string | null;
    imageKey: string | null;
  };
  media: { userId: string; key: string; size: number; unusedSince: number | null; bytes: Buffer };
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createUserTable(db, 'syncHead')
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('purgedSeq', 'bigint', (column) => column.notNull())
    .addColumn('size', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('syncHeadKey', ['userId'])
    .execute();
  await createUserTable(db, 'record')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('updatedAt', 'bigint', (column) => column.notNull())
    .addColumn('savedAt', 'bigint', (column) => column.notNull())
    .addColumn('size', 'integer', (column) => column.notNull())
    .addColumn('audioKey', 'text')
    .addColumn('imageKey', 'text')
    .addColumn('data', 'text')
    .addPrimaryKeyConstraint('recordKey', ['userId', 'id', 'kind'])
    .execute();
  await db.schema.createIndex('recordBySeq').on('record').columns(['userId', 'seq']).execute();
  await db.schema
    .createIndex('tombstoneByAge')
    .on('record')
    .column('savedAt')
    .where(sql.ref('data'), 'is', null)
    .execute();
  for (const column of ['audioKey', 'imageKey']) {
    await db.schema
      .createIndex(`${column}InUse`)
      .on('record')
      .columns(['userId', column])
      .where(column, 'is not', null)
      .execute();
  }
  await createUserTable(db, 'media')
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('size', 'integer', (column) => column.notNull())
    .addColumn('unusedSince', 'bigint')
    .addColumn('bytes', 'bytea', (column) => column.notNull())
    .addPrimaryKeyConstraint('mediaKey', ['userId', 'key'])
    .execute();
}

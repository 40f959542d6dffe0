import type { Kysely } from 'kysely';

import type { StoreName } from '@/core/protocol/membership';

import { createUserTable } from '../user-table';

export interface AccountTables {
  account: { id: string; email: string; passwordHash: string; createdAt: number };
  token: {
    hash: string;
    userId: string;
    session: string;
    use: 'access' | 'refresh';
    expiresAt: number;
    replacedAt: number | null;
  };
  attempt: { key: string; count: number; resetsAt: number };
  purchase: {
    store: StoreName;
    id: string;
    userId: string;
    paidUntil: number;
    graceUntil: number;
    checkedAt: number;
  };
  aiUsage: { userId: string; count: number; resetsAt: number; timeZone: string };
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('account')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await createUserTable(db, 'token')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('session', 'text', (column) => column.notNull())
    .addColumn('use', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .addColumn('replacedAt', 'bigint')
    .execute();
  await db.schema.createIndex('tokenByUser').on('token').columns(['userId', 'session']).execute();
  await db.schema
    .createTable('attempt')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('resetsAt', 'bigint', (column) => column.notNull())
    .execute();
  await createUserTable(db, 'purchase')
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('paidUntil', 'bigint', (column) => column.notNull())
    .addColumn('graceUntil', 'bigint', (column) => column.notNull())
    .addColumn('checkedAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('purchaseKey', ['store', 'id'])
    .execute();
  await db.schema.createIndex('purchaseByUser').on('purchase').column('userId').execute();
  await createUserTable(db, 'aiUsage')
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('resetsAt', 'bigint', (column) => column.notNull())
    .addColumn('timeZone', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('aiUsageKey', ['userId'])
    .execute();
}

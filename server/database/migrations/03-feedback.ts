import type { Kysely } from 'kysely';

export interface FeedbackTables {
  feedback: { id: string; receivedAt: number; json: string; screenshot: Buffer | null };
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('feedback')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('receivedAt', 'bigint', (column) => column.notNull())
    .addColumn('json', 'text', (column) => column.notNull())
    .addColumn('screenshot', 'bytea')
    .execute();
}

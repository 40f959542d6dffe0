import type { CreateTableBuilder, Kysely } from 'kysely';

/** Starts a table whose rows belong to an account, and go when it is deleted. */
export function createUserTable(
  db: Kysely<unknown>,
  name: string,
): CreateTableBuilder<string, 'userId'> {
  return db.schema
    .createTable(name)
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('account.id').onDelete('cascade'),
    );
}

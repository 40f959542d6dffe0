/** Whose data the device shows: the last account that signed in, or nobody's before the first. */
import type { SqlDatabase } from '@/core/sql';

/** An SQL expression for the current owner, who is '' before any sign-in. */
export const CURRENT_OWNER = '(SELECT owner FROM device)';

/** Transactions are scripts, which take no parameters. */
function literal(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

async function ownedTables(db: SqlDatabase): Promise<string[]> {
  const tables = await db.all<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND tables.name <> 'device' AND columns.name = 'owner'`,
  );
  return tables.map(({ name }) => name);
}

/**
 * Shows this account's data from now on. In every table with an `owner` column, what was made
 * before any sign-in joins the account, and other accounts' rows wait for their return.
 */
export async function switchOwner(db: SqlDatabase, accountId: string): Promise<void> {
  const [device] = await db.all<{ owner: string }>('SELECT owner FROM device');
  if (device?.owner === accountId) return;
  const owner = literal(accountId);
  const joins = (await ownedTables(db)).map(
    (table) => `UPDATE OR REPLACE ${table} SET owner = ${owner} WHERE owner = '';`,
  );
  // Removing a word before sign-in says nothing about the account's copy of it.
  await db.transact(
    `DELETE FROM record WHERE owner = '' AND data IS NULL;
     ${joins.join('\n')}
     UPDATE device SET owner = ${owner}`,
  );
}

/** Erases a deleted account's data from the device. */
export async function forgetOwner(db: SqlDatabase, accountId: string): Promise<void> {
  const owner = literal(accountId);
  const erasures = (await ownedTables(db)).map(
    (table) => `DELETE FROM ${table} WHERE owner = ${owner};`,
  );
  await db.transact(`${erasures.join('\n')} UPDATE device SET owner = '' WHERE owner = ${owner}`);
}

import type { Migration } from 'kysely';

import * as accounts from './migrations/01-accounts';
import type { AccountTables } from './migrations/01-accounts';

/** Forward only: a released step is never edited. Times are milliseconds since 1970. */
export const MIGRATIONS: Record<string, Migration> = {
  '01-accounts': accounts,
};

export type Tables = AccountTables;

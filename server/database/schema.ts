import type { Migration } from 'kysely';

import * as accounts from './migrations/01-accounts';
import type { AccountTables } from './migrations/01-accounts';
import * as sync from './migrations/02-sync';
import type { SyncTables } from './migrations/02-sync';
import * as feedback from './migrations/03-feedback';
import type { FeedbackTables } from './migrations/03-feedback';

/** Forward only: a released step is never edited. Times are milliseconds since 1970. */
export const MIGRATIONS: Record<string, Migration> = {
  '01-accounts': accounts,
  '02-sync': sync,
  '03-feedback': feedback,
};

export type Tables = AccountTables & FeedbackTables & SyncTables;

import type { SqlParams } from '@/core/sql';

import type { Expected } from '../../packs/unpack';

export type Operation =
  | { type: 'list' }
  | { type: 'all'; name: string; sql: string; params: SqlParams }
  | { type: 'transact'; name: string; script: string }
  | { type: 'close'; name: string }
  | { type: 'remove'; name: string }
  /** The source is a download, or its address. */
  | { type: 'install'; name: string; source: Blob | string; expected: Expected };

export type Request = Operation & { id: number };

export type Reply = { id: number } & (
  { result: unknown } | { error: string } | { progress: number }
);

import type { PackListing } from '@/core/protocol/packs';
import type { SqlParams } from '@/core/sql';

export type Operation =
  | { type: 'list' }
  | { type: 'all'; name: string; sql: string; params: SqlParams }
  | { type: 'transact'; name: string; script: string }
  | { type: 'close'; name: string }
  | { type: 'remove'; name: string }
  | { type: 'install'; name: string; url: string; listing: PackListing };

export type Request = Operation & { id: number };

export type Reply = { id: number } & (
  { result: unknown } | { error: string } | { progress: number }
);

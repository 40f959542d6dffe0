import type { Push, PushReply } from '@/core/protocol/sync';

import type { Database } from '../database/database';
import type { SyncTables } from '../database/migrations/02-sync';
import { saveHead, withHead } from './head';
import { readIncoming } from './incoming';
import type { Incoming } from './incoming';

type Row = SyncTables['record'];
type Version = Pick<Row, 'updatedAt' | 'size'>;

/** Room for some 300,000 words, cards and lookups. */
export const RECORD_QUOTA_BYTES = 100_000_000;
/** How far the clocks of an operator's servers may differ. */
const CLOCK_TOLERANCE_MS = 5000;

const keyOf = ({ kind, id }: Pick<Row, 'kind' | 'id'>): string => `${kind} ${id}`;

async function readVersions(
  db: Database,
  userId: string,
  records: Incoming[],
): Promise<Map<string, Version>> {
  if (records.length === 0) return new Map();
  const rows = await db
    .selectFrom('record')
    .select(['kind', 'id', 'updatedAt', 'size'])
    .where('userId', '=', userId)
    .where(
      'id',
      'in',
      records.map(({ id }) => id),
    )
    .execute();
  return new Map(rows.map((row) => [keyOf(row), row]));
}

async function saveRows(db: Database, rows: Row[]): Promise<void> {
  await db
    .insertInto('record')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id', 'kind']).doUpdateSet((row) => ({
        seq: row.ref('excluded.seq'),
        updatedAt: row.ref('excluded.updatedAt'),
        savedAt: row.ref('excluded.savedAt'),
        size: row.ref('excluded.size'),
        audioKey: row.ref('excluded.audioKey'),
        imageKey: row.ref('excluded.imageKey'),
        data: row.ref('excluded.data'),
      })),
    )
    .execute();
}

/** A write dated in the future would beat every edit until then, so it counts as made now. */
function believableTime(
  { updatedAt }: Incoming,
  current: Version | undefined,
  now: number,
): number {
  return updatedAt <= now + CLOCK_TOLERANCE_MS
    ? updatedAt
    : Math.max(now, (current?.updatedAt ?? 0) + 1);
}

/** Saves each record that is later than the account's version of it. */
export function push(db: Database, userId: string, { records, since }: Push): Promise<PushReply> {
  const incoming = records.map(readIncoming);
  return withHead(db, userId, async (transaction, head) => {
    const valid = incoming.filter((record) => typeof record !== 'string');
    const versions = await readVersions(transaction, userId, valid);
    const savedAt = Date.now();
    const winners = new Map<string, Row>();
    const refused: PushReply['refused'] = [];
    let { seq, size } = head;

    for (const [index, record] of incoming.entries()) {
      if (typeof record === 'string') {
        refused.push({ index, message: record });
        continue;
      }
      const key = keyOf(record);
      const current = winners.get(key) ?? versions.get(key);
      if (current !== undefined && current.updatedAt >= record.updatedAt) continue;
      const growth = record.size - (current?.size ?? 0);
      if (growth > 0 && size + growth > RECORD_QUOTA_BYTES) {
        refused.push({ index, message: "The account's storage is full" });
        continue;
      }
      size += growth;
      const updatedAt = believableTime(record, current, savedAt);
      winners.set(key, { ...record, userId, seq: ++seq, updatedAt, savedAt });
    }

    if (winners.size > 0) {
      await saveRows(transaction, [...winners.values()]);
      await saveHead(transaction, { ...head, seq, size });
    }
    return { refused, cursor: since === String(head.seq) ? String(seq) : since };
  });
}

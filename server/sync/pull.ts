import { PAGE_BYTES, PAGE_RECORDS, toSyncRecord } from '@/core/protocol/sync';
import type { PullReply } from '@/core/protocol/sync';

import type { Database } from '../database/database';
import { readHead } from './head';

/**
 * `seq` is the last change that a device has. While it is listing everything, `start` is where the
 * account stood when it began: it has seen nothing deleted before that, and needs no such tombstone.
 */
interface Cursor {
  seq: number;
  start: number;
}

async function readPage(db: Database, userId: string, { seq, start }: Cursor): Promise<PullReply> {
  const next = db
    .selectFrom('record')
    .select(['kind', 'id', 'updatedAt', 'data', 'seq', 'size'])
    .select((row) =>
      row.fn
        .sum<number>('size')
        .over((rows) => rows.orderBy('seq'))
        .as('total'),
    )
    .where('userId', '=', userId)
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(PAGE_RECORDS);
  const rows = await db
    .selectFrom(next.as('next'))
    .selectAll()
    .where((row) => row(row('total', '-', row.ref('size')), '<', PAGE_BYTES))
    .orderBy('seq')
    .execute();
  const last = rows.at(-1) ?? { seq, total: 0 };
  const more = rows.length === PAGE_RECORDS || last.total >= PAGE_BYTES;
  return {
    records: rows.map(toSyncRecord),
    cursor: more ? `${last.seq}-${start}` : String(Math.max(last.seq, start)),
    more,
    serverTime: new Date(Date.now()).toISOString(),
  };
}

async function readFirstPage(db: Database, userId: string): Promise<PullReply> {
  return readPage(db, userId, { seq: 0, start: (await readHead(db, userId)).seq });
}

/** The next page of an account's changes after a cursor, or with none, of all its records. */
export async function pull(db: Database, userId: string, since: string): Promise<PullReply> {
  if (since === '') return readFirstPage(db, userId);
  const [seq = 0, start = 0] = since.split('-').map(Number);
  const page = await readPage(db, userId, { seq, start });
  // Read after the page, so that a purge in between is noticed.
  const head = await readHead(db, userId);
  const reached = Math.max(seq, start);
  if (reached >= head.purgedSeq && reached <= head.seq) return page;
  return {
    ...(await readFirstPage(db, userId)),
    reset: reached > head.seq ? 'unknown' : 'expired',
  };
}

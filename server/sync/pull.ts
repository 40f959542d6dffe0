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

type Page = Omit<PullReply, 'serverTime'>;

async function readPage(db: Database, userId: string, { seq, start }: Cursor): Promise<Page> {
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
  };
}

async function pageAfter(db: Database, userId: string, since: string): Promise<Page> {
  const head = await readHead(db, userId);
  const firstPage = (): Promise<Page> => readPage(db, userId, { seq: 0, start: head.seq });
  if (since === '') return firstPage();
  if (since === String(head.seq)) return { records: [], cursor: since, more: false };

  const [seq = 0, start = 0] = since.split('-').map(Number);
  const reached = Math.max(seq, start);
  if (reached > head.seq) return { ...(await firstPage()), reset: 'unknown' };
  const page = await readPage(db, userId, { seq, start });
  // Read after the page, so that a purge in between is noticed.
  const { purgedSeq } = await readHead(db, userId);
  return reached < purgedSeq ? { ...(await firstPage()), reset: 'expired' } : page;
}

/** The next page of an account's changes after a cursor, or with none, of all its records. */
export async function pull(db: Database, userId: string, since: string): Promise<PullReply> {
  const serverTime = new Date(Date.now()).toISOString();
  return { ...(await pageAfter(db, userId, since)), serverTime };
}

import { TOMBSTONE_LIFETIME_MS } from '@/core/protocol/sync';

import type { Database } from '../database/database';
import { saveHead, withHead } from './head';
import { ENVELOPE_BYTES } from './incoming';

/** Their age counts from their arrival, since a deletion can wait offline for weeks. */
export async function removeOldTombstones(db: Database): Promise<void> {
  const oldest = Date.now() - TOMBSTONE_LIFETIME_MS;
  const owners = await db
    .selectFrom('record')
    .select('userId')
    .distinct()
    .where('data', 'is', null)
    .where('savedAt', '<', oldest)
    .execute();
  for (const { userId } of owners) {
    await withHead(db, userId, async (transaction, head) => {
      const removed = await transaction
        .deleteFrom('record')
        .where('userId', '=', userId)
        .where('data', 'is', null)
        .where('savedAt', '<', oldest)
        .returning('seq')
        .execute();
      await saveHead(transaction, {
        ...head,
        purgedSeq: removed.reduce((last, { seq }) => Math.max(last, seq), head.purgedSeq),
        size: head.size - removed.length * ENVELOPE_BYTES,
      });
    });
  }
}

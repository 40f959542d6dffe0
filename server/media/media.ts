/** Notes' images and voice clips. They live in the database, so that servers keep no state. */
import { createHash } from 'node:crypto';

import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import { mediaFormatOf } from '@/core/protocol/media';
import { TOMBSTONE_LIFETIME_MS } from '@/core/protocol/sync';

import type { Database } from '../database/database';
import type { Tables } from '../database/schema';
import { ApiFailure } from '../failures';
import { withHead } from '../sync/head';

export const MEDIA_QUOTA_BYTES = 1_000_000_000;

function isUnused(media: ExpressionBuilder<Tables, 'media'>): Expression<SqlBool> {
  const uses = (['record.audioKey', 'record.imageKey'] as const).map((column) =>
    media
      .selectFrom('record')
      .select('record.id')
      .whereRef('record.userId', '=', 'media.userId')
      .whereRef(column, '=', 'media.key'),
  );
  return media.and(uses.map((use) => media.not(media.exists(use))));
}

async function hasRoom(db: Database, userId: string, key: string, size: number): Promise<boolean> {
  const { used } = await db
    .selectFrom('media')
    .select((media) => media.fn.sum<number | null>('size').as('used'))
    .where('userId', '=', userId)
    .where('key', '!=', key)
    .executeTakeFirstOrThrow();
  return (used ?? 0) + size <= MEDIA_QUOTA_BYTES;
}

/** Returns the file's key. Saving a file twice keeps it once. */
export async function saveMedia(db: Database, userId: string, bytes: Buffer): Promise<string> {
  const format = mediaFormatOf(bytes);
  if (format === undefined) throw new ApiFailure('unsupported', 'Send JPEG, PNG, M4A or WAV');
  const key = `${createHash('sha256').update(bytes).digest('hex')}.${format.extension}`;
  const size = bytes.length;
  const unusedSince = Date.now();
  await withHead(db, userId, async (transaction) => {
    if (!(await hasRoom(transaction, userId, key, size))) {
      await transaction.deleteFrom('media').where('userId', '=', userId).where(isUnused).execute();
      if (!(await hasRoom(transaction, userId, key, size)))
        throw new ApiFailure('storageFull', "The account's storage is full");
    }
    await transaction
      .insertInto('media')
      .values({ userId, key, size, unusedSince, bytes })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ unusedSince }))
      .execute();
  });
  return key;
}

export async function readMedia(db: Database, userId: string, key: string): Promise<Buffer> {
  const { bytes } = await db
    .selectFrom('media')
    .select('bytes')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => new ApiFailure('notFound', 'No such file'));
  return bytes;
}

/** A file outlasts its note as a tombstone does: a device that was offline may still refer to it. */
export async function removeUnusedMedia(db: Database): Promise<void> {
  const now = Date.now();
  await db
    .updateTable('media')
    .set({ unusedSince: null })
    .where('unusedSince', 'is not', null)
    .where((media) => media.not(isUnused(media)))
    .execute();
  await db
    .updateTable('media')
    .set({ unusedSince: now })
    .where('unusedSince', 'is', null)
    .where(isUnused)
    .execute();
  await db
    .deleteFrom('media')
    .where('unusedSince', '<', now - TOMBSTONE_LIFETIME_MS)
    .where(isUnused)
    .execute();
}

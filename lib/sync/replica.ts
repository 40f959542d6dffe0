/**
 * The device's copy of one account's records, as sync sees it. Each step is a single statement
 * that is safe to repeat, so the app may be closed, or the user may edit, between any two.
 */
import {
  PAGE_BYTES,
  PAGE_RECORDS,
  TOMBSTONE_LIFETIME_MS,
  toSyncRecord,
} from '@/core/protocol/sync';
import type { PullReply, StoredRecord, SyncRecord } from '@/core/protocol/sync';
import type { SqlDatabase, SqlParams } from '@/core/sql';

export interface Progress {
  cursor: string;
  /** By the server's clock. 0 before the first sync. */
  syncedAt: number;
}

export interface Backlog {
  pending: number;
  refused: number;
}

export type Outcome = 'pending' | 'synced' | 'refused';

/** A change that sync has not yet dated. */
export interface Edit extends StoredRecord {
  editedAt: number;
}

const USED_ATTACHMENTS = `attachment WHERE owner = :owner
  AND key IN (SELECT key FROM attachment_use WHERE owner = :owner)`;

export class Replica {
  constructor(
    private readonly db: SqlDatabase,
    private readonly owner: string,
  ) {}

  private run<Row>(sql: string, params: SqlParams = {}): Promise<Row[]> {
    return this.db.all(sql, { ...params, owner: this.owner });
  }

  async progress(): Promise<Progress> {
    const [saved] = await this.run<Progress>(
      'SELECT cursor, syncedAt FROM sync_progress WHERE owner = :owner',
    );
    return saved ?? { cursor: '', syncedAt: 0 };
  }

  async saveProgress({ cursor, syncedAt }: Progress): Promise<void> {
    await this.run('REPLACE INTO sync_progress VALUES (:owner, :cursor, :syncedAt)', {
      cursor,
      syncedAt,
    });
  }

  /**
   * Gives each new edit its time by the server's clock, once and for all, so that sending it again
   * cannot make it later. Whatever the device's clock said, the edit came after the last sync and
   * after the version that it replaced, and before now.
   */
  async dateEdits(times: Record<'clockOffset' | 'lastSync' | 'now', number>): Promise<void> {
    await this.run(
      `UPDATE record SET editedAt = NULL,
         updatedAt = max(updatedAt + 1, :lastSync + 1, min(editedAt + :clockOffset, :now))
       WHERE owner = :owner AND state = 'pending' AND editedAt IS NOT NULL`,
      times,
    );
    await this.db.all('UPDATE device SET clockOffset = :offset', { offset: times.clockOffset });
  }

  /** Takes the server's version, unless the device has a later one to send. */
  async merge(records: SyncRecord[]): Promise<void> {
    const rows = records.map(({ kind, id, updatedAt, data }) => [
      kind,
      id,
      Date.parse(updatedAt),
      data,
    ]);
    await this.run(
      `INSERT INTO record (owner, kind, id, updatedAt, data, state)
       SELECT :owner, value ->> 0, value ->> 1, value ->> 2, jsonb(value ->> 3), 'synced'
       FROM json_each(:rows) WHERE true
       ON CONFLICT DO UPDATE SET updatedAt = excluded.updatedAt,
         -- An edit with no date yet was made during this sync, and so comes after.
         data = iif(editedAt IS NULL, excluded.data, data),
         state = iif(editedAt IS NULL, 'synced', state)
       WHERE state IN ('synced', 'unconfirmed') OR excluded.updatedAt >= updatedAt`,
      { rows: JSON.stringify(rows) },
    );
  }

  async startJoining(): Promise<void> {
    await this.run('REPLACE INTO joining VALUES (:owner)');
  }

  /** From a sign-in until the account's changes have all been read. */
  async isJoining(): Promise<boolean> {
    return (await this.run('SELECT 1 FROM joining WHERE owner = :owner')).length > 0;
  }

  async endJoining(): Promise<void> {
    await this.run('DELETE FROM joining WHERE owner = :owner');
  }

  /** The records of which another version was made with no account. Those have the date 0. */
  async sharedWithGuest(): Promise<SyncRecord[]> {
    const rows = await this.run<StoredRecord>(
      `SELECT kind, id, max(updatedAt, 1) AS updatedAt, json(data) AS data FROM record
       WHERE owner = :owner AND (kind, id) IN (SELECT kind, id FROM record WHERE owner = '')`,
    );
    return rows.map(toSyncRecord);
  }

  /** The edits that began from an earlier version than these records, each with its record's place. */
  clashesWith(records: SyncRecord[]): Promise<(Edit & { place: number })[]> {
    const rows = records.map(({ kind, id, updatedAt }) => [kind, id, Date.parse(updatedAt)]);
    return this.run(
      `SELECT theirs.key AS place, kind, record.id, updatedAt, editedAt, json(data) AS data
       FROM json_each(:rows) theirs CROSS JOIN record
       WHERE owner = :owner AND kind = value ->> 0 AND record.id = value ->> 1
         AND updatedAt < value ->> 2 AND editedAt IS NOT NULL`,
      { rows: JSON.stringify(rows) },
    );
  }

  /** Queues these versions with their dates. A record that was edited again since is left alone. */
  async replaceEdits(versions: Edit[]): Promise<void> {
    await this.run(
      `REPLACE INTO record (owner, kind, id, updatedAt, data, state)
       SELECT :owner, value ->> 'kind', value ->> 'id', value ->> 'updatedAt',
         jsonb(value ->> 'data'), 'pending'
       FROM json_each(:rows) version WHERE NOT EXISTS (
         SELECT 1 FROM record
         WHERE owner = :owner AND kind = version.value ->> 'kind' AND id = version.value ->> 'id'
           AND editedAt <> version.value ->> 'editedAt'
       )`,
      { rows: JSON.stringify(versions) },
    );
  }

  /**
   * Prepares for a listing of everything. What it lacks was deleted if the cursor had expired, and
   * was lost by the server if the cursor is unknown to it.
   */
  async startAfresh(reason: NonNullable<PullReply['reset']>): Promise<void> {
    await this.run(
      `UPDATE record SET state = :state WHERE owner = :owner AND state IN ('synced', 'unconfirmed')`,
      { state: reason === 'expired' ? 'unconfirmed' : 'pending' },
    );
    await this.run(
      `UPDATE attachment SET state = 'pending' WHERE owner = :owner
         AND key IN (SELECT key FROM attachment_use WHERE owner = :owner AND state = 'pending')`,
    );
  }

  /** After a complete listing. Returns how many records it lacked. */
  async dropUnconfirmed(): Promise<number> {
    const dropped = await this.run(
      `DELETE FROM record WHERE owner = :owner AND state = 'unconfirmed' RETURNING 1`,
    );
    return dropped.length;
  }

  async dropOldTombstones(now: number): Promise<void> {
    await this.run(
      `DELETE FROM record WHERE owner = :owner AND data IS NULL AND state = 'synced' AND updatedAt < :oldest`,
      { oldest: now - TOMBSTONE_LIFETIME_MS },
    );
  }

  nextToPush(): Promise<StoredRecord[]> {
    return this.run(
      `WITH next AS (
         SELECT kind, id, updatedAt, json(data) AS data FROM record
         WHERE owner = :owner AND state = 'pending' AND editedAt IS NULL LIMIT ${PAGE_RECORDS}
       ), measured AS (
         SELECT *, total(octet_length(data)) OVER (ROWS UNBOUNDED PRECEDING) AS bytes FROM next
       )
       SELECT kind, id, updatedAt, data FROM measured WHERE bytes <= ${PAGE_BYTES}`,
    );
  }

  /** A record that was edited again since it was sent stays in the queue. */
  async settle(records: StoredRecord[], outcome: Outcome): Promise<void> {
    const rows = records.map(({ kind, id, updatedAt }) => [kind, id, updatedAt]);
    // Written as a join, this scans the account's records once for each that was sent.
    await this.run(
      `UPDATE record SET state = :outcome WHERE rowid IN (
         SELECT (
           SELECT rowid FROM record
           WHERE owner = :owner AND kind = sent.value ->> 0 AND id = sent.value ->> 1
             AND updatedAt = sent.value ->> 2 AND editedAt IS NULL
         ) FROM json_each(:rows) sent
       )`,
      { rows: JSON.stringify(rows), outcome },
    );
  }

  async keysToUpload(): Promise<string[]> {
    const rows = await this.run<{ key: string }>(
      `SELECT key FROM ${USED_ATTACHMENTS} AND state = 'pending' ORDER BY addedAt`,
    );
    return rows.map(({ key }) => key);
  }

  async settleUpload(key: string, outcome: Outcome): Promise<void> {
    await this.run('UPDATE attachment SET state = :outcome WHERE owner = :owner AND key = :key', {
      key,
      outcome,
    });
  }

  async requeueRefused(): Promise<void> {
    for (const table of ['record', 'attachment'])
      await this.run(
        `UPDATE ${table} SET state = 'pending' WHERE owner = :owner AND state = 'refused'`,
      );
  }

  async backlog(): Promise<Backlog> {
    const [counts = { pending: 0, refused: 0 }] = await this.run<Backlog>(
      `SELECT total(state = 'pending') AS pending, total(state = 'refused') AS refused FROM (
         SELECT state FROM record WHERE owner = :owner AND state IN ('pending', 'refused')
         UNION ALL SELECT state FROM ${USED_ATTACHMENTS}
       )`,
    );
    return counts;
  }
}

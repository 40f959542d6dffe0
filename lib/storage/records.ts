/** The one way to change a synced record. Reads go through the view named after its kind. */
import { RECORD_SCHEMAS } from '@/core/protocol/records/kinds';
import type { Fields, RecordKind, Saved } from '@/core/protocol/records/kinds';
import type { SqlDatabase } from '@/core/sql';

import { CURRENT_OWNER } from './owner';

/** A record's new fields, or null to delete it. */
export type Change<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: { kind: Each; id: string; data: Fields<Each> | null };
}[Kind];

/**
 * Saves all of the changes or none, as the current owner's, and queues them for sync. It rejects
 * fields that the server would refuse, and drops those that the kind does not have.
 */
export async function writeRecords<Kind extends RecordKind>(
  db: SqlDatabase,
  changes: readonly Change<Kind>[],
): Promise<void> {
  const rows = changes.map(({ kind, id, data }) => [
    kind,
    id,
    data === null ? null : RECORD_SCHEMAS[kind].parse(data),
  ]);
  await db.all(
    `INSERT INTO record (owner, kind, id, data, editedAt, state)
     SELECT ${CURRENT_OWNER}, value ->> 0, value ->> 1, jsonb(value ->> 2), :now, 'pending'
     FROM json_each(:rows) WHERE true
     ON CONFLICT DO UPDATE SET data = excluded.data, editedAt = :now, state = 'pending'`,
    { rows: JSON.stringify(rows), now: Date.now() },
  );
}

export function putRecords<Kind extends RecordKind>(
  db: SqlDatabase,
  kind: Kind,
  records: readonly Saved<Kind>[],
): Promise<void> {
  return writeRecords<Kind>(
    db,
    records.map((record) => ({ kind, id: record.id, data: record })),
  );
}

/** What is left for sync holds none of the records' text. */
export function deleteRecords(
  db: SqlDatabase,
  kind: RecordKind,
  ids: readonly string[],
): Promise<void> {
  return writeRecords(
    db,
    ids.map((id) => ({ kind, id, data: null })),
  );
}

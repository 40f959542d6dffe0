import { RECORD_SCHEMAS } from '@/core/protocol/records/kinds';
import type { Saved } from '@/core/protocol/records/kinds';
import type { SqlDatabase } from '@/core/sql';

import { nameId } from '../storage/ids';
import { deleteRecords, putRecords } from '../storage/records';

const SHOWN = 50;

export function readHistory(db: SqlDatabase): Promise<Saved<'history'>[]> {
  return db.all(`SELECT id, query, gloss FROM history ORDER BY updatedAt DESC LIMIT ${SHOWN}`);
}

export async function addToHistory(db: SqlDatabase, query: string, gloss: string): Promise<void> {
  const item = { id: nameId(query), query, gloss };
  // A pasted page can be searched for, but is not worth remembering.
  if (RECORD_SCHEMAS.history.safeParse(item).success) await putRecords(db, 'history', [item]);
}

/** Removes one item, or with no id all of them. */
export async function removeFromHistory(db: SqlDatabase, id: string | null): Promise<void> {
  const items = id === null ? await db.all<{ id: string }>('SELECT id FROM history') : [{ id }];
  await deleteRecords(
    db,
    'history',
    items.map((item) => item.id),
  );
}

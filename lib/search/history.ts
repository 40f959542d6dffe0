import uuid from 'react-native-uuid';

import type { SqlDatabase } from '@/core/sql';

export interface HistoryItem {
  id: string;
  query: string;
  gloss: string;
}

const SHOWN = 50;

export function readHistory(db: SqlDatabase): Promise<HistoryItem[]> {
  return db.all(
    `SELECT id, query, gloss FROM history WHERE deleted = 0 ORDER BY updatedAt DESC LIMIT ${SHOWN}`,
  );
}

export function addToHistory(db: SqlDatabase, query: string, gloss: string): Promise<unknown> {
  return db.all(
    `INSERT INTO history (id, updatedAt, query, gloss) VALUES (:id, :now, :query, :gloss)
     ON CONFLICT (owner, query) WHERE deleted = 0 DO UPDATE SET updatedAt = :now, gloss = :gloss, pending = 1`,
    { id: uuid.v4(), now: new Date().toISOString(), query, gloss },
  );
}

/** Removes one item, or with no id all of them. What is left for sync holds none of the text. */
export function removeFromHistory(db: SqlDatabase, id: string | null): Promise<unknown> {
  return db.all(
    `UPDATE history SET deleted = 1, pending = 1, updatedAt = :now, query = '', gloss = ''
     WHERE deleted = 0 AND (:id IS NULL OR id = :id)`,
    { id, now: new Date().toISOString() },
  );
}

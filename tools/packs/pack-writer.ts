/** Creates a pack file. What goes into it is written by the writers beside this file. */
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { PACK_FORMAT, PACK_SCHEMA } from '@/core/dictionary/pack';
import type { Credit, Pack, PackInfo } from '@/core/dictionary/pack';

import { asSqlDatabase } from '../sqlite/node-database';

export type PackDatabase = Database.Database;

/** The longest first word that search cuts into stem and ending. */
const LONGEST_STEM = 40;

export function writeMeta(db: PackDatabase, name: string, value: unknown): void {
  db.prepare('INSERT INTO meta VALUES (?, ?)').run(name, JSON.stringify(value));
}

function count(db: PackDatabase, rows: string): number {
  return db.prepare<[], number>(`SELECT count(*) FROM ${rows}`).pluck().get() ?? 0;
}

function describePack(db: PackDatabase, id: string, credits: Credit[]): PackInfo {
  const counts = {
    // A lemma with no forms only adds links to another pack's word.
    words: count(db, '(SELECT DISTINCT headword FROM lemma WHERE id IN (SELECT lemma FROM stem))'),
    sentences: count(db, 'sentence'),
    recordings: count(db, 'recording'),
    articles: count(db, 'article'),
    terms: count(db, 'term'),
    papers: count(db, 'paper'),
  };
  return { format: PACK_FORMAT, id, counts, credits };
}

/** A pack that may still be being written, for the builder to look words up in. */
export function asPack(db: PackDatabase): Pack {
  return { ...describePack(db, '', []), db: asSqlDatabase(db) };
}

/**
 * Runs `fill` on a new pack, which takes the name `file` only once it is whole.
 * `fill` returns the credits of the sources that it used.
 */
export async function writePack(
  file: string,
  id: string,
  fill: (db: PackDatabase) => Promise<Credit[]> | Credit[],
): Promise<PackInfo> {
  const partial = `${file}.${process.pid}.partial`;
  mkdirSync(path.dirname(file), { recursive: true });
  const db = new Database(partial);
  try {
    db.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -200000;
      ${PACK_SCHEMA} BEGIN`);
    for (let length = 0; length <= LONGEST_STEM; length++)
      db.exec(`INSERT INTO cut VALUES (${length})`);
    const credits = await fill(db);
    const info = describePack(db, id, credits);
    writeMeta(db, 'info', info);
    db.exec(`INSERT INTO sentence_index (sentence_index) VALUES ('optimize'); COMMIT; VACUUM`);
    db.close();
    renameSync(partial, file);
    return info;
  } finally {
    db.close();
    rmSync(partial, { force: true });
  }
}

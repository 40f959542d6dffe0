/** The word book's records. A folder is only a name that words share. */
import { lemmaId } from '@/core/dictionary/model';
import type { Lemma } from '@/core/dictionary/model';
import type { Saved } from '@/core/protocol/records/kinds';
import { cleanText, fold } from '@/core/spanish/text';
import type { SqlDatabase } from '@/core/sql';

import { nameId } from '../storage/ids';
import { deleteRecords, putRecords } from '../storage/records';
import { citationForm, classMark } from '../words/notation';

export type SavedWord = Saved<'word'>;

export const DEFAULT_FOLDER = '';

const ORDER_SQL = { newest: 'addedAt DESC', oldest: 'addedAt', alphabetical: 'sortKey' };
export type WordOrder = keyof typeof ORDER_SQL;
export const WORD_ORDERS = Object.keys(ORDER_SQL) as WordOrder[];

export interface WordQuery {
  /** Null for every folder. */
  folder: string | null;
  /** Part of the word or of its meaning. */
  text: string;
  order: WordOrder;
}

export const ALL_WORDS: WordQuery = { folder: null, text: '', order: 'newest' };

/** Follows the n of an ñ, which then sorts after every other n. */
const ENYE_MARK = '~';

export function readWords(
  db: SqlDatabase,
  { folder, text, order } = ALL_WORDS,
  limit = -1,
): Promise<SavedWord[]> {
  const typed = cleanText(text);
  return db.all(
    `SELECT * FROM word WHERE ${folder === null ? ':folder IS NULL' : 'folder = :folder'}
       AND (instr(replace(sortKey, '${ENYE_MARK}', ''), :key) OR instr(gloss, :typed))
     ORDER BY ${ORDER_SQL[order]} LIMIT :limit`,
    { folder, typed, key: fold(typed), limit },
  );
}

function readWordsById(db: SqlDatabase, ids: string[]): Promise<SavedWord[]> {
  return db.all('SELECT * FROM word WHERE id IN (SELECT value FROM json_each(:ids))', {
    ids: JSON.stringify(ids),
  });
}

export function readWordsOf(db: SqlDatabase, lemmaIds: readonly string[]): Promise<SavedWord[]> {
  return readWordsById(db, lemmaIds.map(nameId));
}

export interface Folder {
  name: string;
  size: number;
}

export function readFolders(db: SqlDatabase): Promise<Folder[]> {
  return db.all(
    'SELECT folder AS name, count(*) AS size FROM word GROUP BY folder ORDER BY folder',
  );
}

/** Answers how many were new. A word that is there already keeps its folder and its date. */
export async function addWords(
  db: SqlDatabase,
  lemmas: readonly Lemma[],
  folder = DEFAULT_FOLDER,
): Promise<number> {
  const added = new Map(lemmas.map((lemma) => [nameId(lemmaId(lemma)), lemma]));
  for (const { id } of await readWordsById(db, [...added.keys()])) added.delete(id);
  // A millisecond apart, so that a list is reviewed in its own order.
  const firstAt = Date.now() - added.size;
  const words = Array.from(added, ([id, lemma], place): SavedWord => {
    const word = citationForm(lemma);
    return {
      id,
      lemmaId: lemmaId(lemma),
      word,
      sortKey: fold(word.replace(/ñ/gi, `n${ENYE_MARK}`)).replace(/^\W+(?=\w)/, ''),
      mark: classMark(lemma),
      gloss: lemma.gloss,
      folder,
      addedAt: new Date(firstAt + place).toISOString(),
    };
  });
  await putRecords(db, 'word', words);
  return words.length;
}

export async function moveWords(
  db: SqlDatabase,
  lemmaIds: readonly string[],
  folder: string,
): Promise<void> {
  const words = await readWordsOf(db, lemmaIds);
  await putRecords(
    db,
    'word',
    words.map((word) => ({ ...word, folder })),
  );
}

/** Answers with what it removed, for `restoreWords`. Their review cards stay. */
export async function removeWords(
  db: SqlDatabase,
  lemmaIds: readonly string[],
): Promise<SavedWord[]> {
  const words = await readWordsOf(db, lemmaIds);
  await deleteRecords(
    db,
    'word',
    words.map(({ id }) => id),
  );
  return words;
}

export function restoreWords(db: SqlDatabase, words: readonly SavedWord[]): Promise<void> {
  return putRecords(db, 'word', words);
}

/** The word book to and from files. */
import { decodeText } from '@/core/files/decode-text';
import { LONGEST_FOLDER_NAME } from '@/core/protocol/records/study';
import {
  findListed,
  LARGEST_LIST_MB,
  MOST_LISTED_WORDS,
  parseWordList,
} from '@/core/study/word-list';

import { packManager } from '../packs/packs';
import type { PickedFile } from '../platform/picked-file';
import { runRead } from '../platform/run-read';
import { shareFile } from '../platform/share-file';
import { changeRecords, userDatabase } from '../storage/user-database';
import { addWords, readWords } from './word-book';
import type { WordQuery } from './word-book';

export async function exportWords(query: WordQuery): Promise<void> {
  const { wordsToCsv } = await import('@/core/study/word-csv');
  await shareFile('word-book.csv', 'text/csv', wordsToCsv(await readWords(userDatabase(), query)));
}

export interface ImportReport {
  folder: string;
  added: number;
  present: number;
  missing: string[];
}

export type ImportRefusal = 'tooLong' | 'notText' | 'empty';

/** The new words go into a folder named after the file. */
export async function importWords(file: PickedFile): Promise<ImportReport | ImportRefusal> {
  if (file.size > LARGEST_LIST_MB * 1e6) return 'tooLong';
  const text = await decodeText(new Uint8Array(await file.arrayBuffer()));
  if (text.includes('\0')) return 'notText';
  const items = parseWordList(text);
  if (items.length === 0) return 'empty';
  if (items.length > MOST_LISTED_WORDS) return 'tooLong';
  const { lemmas, missing } = await runRead(findListed, packManager.store.getState().packs, items);
  const folder = file.name
    .replace(/\.\w+$/, '')
    .slice(0, LONGEST_FOLDER_NAME)
    .trim();
  const added = await changeRecords((db) => addWords(db, lemmas, folder));
  return { folder, added, present: lemmas.length - added, missing };
}

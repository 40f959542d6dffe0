/** Merges any number of source rows into a pack, a page at a time, in bounded memory. */
import Database from 'better-sqlite3';

import { groupBy } from '@/core/collections';

import type { SourceWord, WordSource } from '../../importers/source-word';
import type { PackDatabase } from '../pack-writer';
import { WordWriter } from '../word-writer';
import { readKnownWords } from './known-words';
import { mergePage } from './merge-page';
import { placeRow, withCapitals } from './placing';

/** Sources come in order of trust: an earlier one decides gender and class. */
export async function writeExtendedWords(
  db: PackDatabase,
  sources: WordSource[],
  corePack: string,
): Promise<void> {
  const known = readKnownWords(corePack);
  const coreSpellings = groupBy(known.pages.keys(), (headword) => headword.toLowerCase());
  // An empty name makes a database on disk that is deleted when it is closed.
  const staging = new Database('');
  try {
    staging.exec('CREATE TABLE row (page TEXT, headword TEXT, defines INTEGER, json TEXT); BEGIN');
    const stage = staging.prepare('INSERT INTO row VALUES (?, ?, ?, ?)');
    for (const source of sources) {
      for await (const found of source) {
        const row = placeRow(found, known);
        if (row === null) continue;
        const defines =
          row.addsOnly !== true && row.pos !== 'unclassed' && (row.senses?.length ?? 0) > 0;
        stage.run(row.headword.toLowerCase(), row.headword, Number(defines), JSON.stringify(row));
      }
    }
    staging.exec(
      'CREATE INDEX by_page ON row (page); CREATE INDEX defined ON row (headword) WHERE defines; COMMIT',
    );

    const defined = staging.prepare<[string]>('SELECT 1 FROM row WHERE headword = ? AND defines');
    const hasPage = (word: string): boolean =>
      known.pages.has(word) || defined.get(word) !== undefined;
    const rowsOfPage = staging
      .prepare<[string], string>('SELECT json FROM row WHERE page = ? ORDER BY rowid')
      .pluck();
    const writer = new WordWriter(db, ({ band }) => band !== null);
    for (const page of staging
      .prepare<[], string>('SELECT DISTINCT page FROM row')
      .pluck()
      .iterate()) {
      const rows = rowsOfPage.all(page).map((json) => JSON.parse(json) as SourceWord);
      const spellings = [
        ...(coreSpellings.get(page) ?? []),
        ...rows
          .filter(({ pos, addsOnly }) => pos !== 'unclassed' && addsOnly !== true)
          .map(({ headword }) => headword),
      ];
      const cased = rows.map((row) => withCapitals(row, spellings));
      for (const [headword, own] of groupBy(cased, (row) => row.headword)) {
        for (const word of mergePage(headword, own, known.pages.get(headword) ?? [], hasPage))
          writer.add(word);
      }
    }
    writer.finish();
  } finally {
    staging.close();
  }
}

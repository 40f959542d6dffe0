/** Merges any number of source rows into a pack, a page at a time, in bounded memory. */
import Database from 'better-sqlite3';

import { groupBy } from '@/core/collections';
import { isMarginal } from '@/core/dictionary/labels';
import type { Sense } from '@/core/dictionary/model';

import { readEntries, WORD_PACKS } from '../../content/entries';
import type { SourceWord, WordSource } from '../../importers/source-word';
import { stopAt } from '../../input-error';
import type { PackDatabase } from '../pack-writer';
import { WordWriter } from '../word-writer';
import { readKnownWords } from './known-words';
import type { Pages } from './links';
import { mergePage } from './merge-page';
import { equivalentsOf } from './merge-senses';
import { placeRow, withCapitals } from './placing';

/** Sources come in order of trust: an earlier one decides gender and class. */
export async function writeExtendedWords(
  db: PackDatabase,
  sources: WordSource[],
  corePack: string,
): Promise<void> {
  const known = readKnownWords(corePack);
  const terms = groupBy(
    WORD_PACKS.flatMap((pack) => readEntries(stopAt, pack)),
    ({ headword }) => headword,
  );
  const coreSpellings = groupBy(known.pages.keys(), (headword) => headword.toLowerCase());
  // An empty name makes a database on disk that is deleted when it is closed.
  const staging = new Database('');
  try {
    staging.exec(`CREATE TABLE row (page TEXT, headword TEXT, defines INTEGER, json TEXT);
      CREATE TABLE english (headword TEXT, key TEXT, PRIMARY KEY (headword, key)) WITHOUT ROWID; BEGIN`);
    const insertEnglish = staging.prepare('INSERT OR IGNORE INTO english VALUES (?, ?)');
    const stageEnglish = (headword: string, senses: Sense[] = []): void => {
      const usual = senses.filter(({ labels = [] }) => !isMarginal(labels));
      for (const key of usual.flatMap(({ en = '' }) => equivalentsOf(en)))
        insertEnglish.run(headword, key);
    };
    for (const { lemma, body } of [...known.pages.values()].flat())
      stageEnglish(lemma.headword, body.senses);
    const stage = staging.prepare('INSERT INTO row VALUES (?, ?, ?, ?)');
    for (const source of sources) {
      for await (const found of source) {
        const row = placeRow(found, known);
        if (row === null) continue;
        const defines =
          row.addsOnly !== true && row.pos !== 'unclassed' && (row.senses?.length ?? 0) > 0;
        stage.run(row.headword.toLowerCase(), row.headword, Number(defines), JSON.stringify(row));
        stageEnglish(row.headword, row.senses);
      }
    }
    staging.exec(
      'CREATE INDEX by_page ON row (page); CREATE INDEX defined ON row (headword) WHERE defines; COMMIT',
    );

    const defined = staging.prepare<[string]>('SELECT 1 FROM row WHERE headword = ? AND defines');
    const english = staging
      .prepare<[string], string>('SELECT key FROM english WHERE headword = ?')
      .pluck();
    const pages: Pages = {
      has: (word) => known.pages.has(word) || defined.get(word) !== undefined,
      english: (word) => english.all(word),
    };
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
        const written = {
          known: known.pages.get(headword) ?? [],
          terms: terms.get(headword) ?? [],
        };
        for (const word of mergePage(headword, own, written, pages)) writer.add(word);
      }
    }
    writer.finish();
  } finally {
    staging.close();
  }
}

/** What can be reviewed: the whole word book, each of its folders, and each vocabulary book. */
import { groupBy } from '@/core/collections';
import type { Pack } from '@/core/dictionary/pack';
import type { SqlDatabase } from '@/core/sql';
import type { Day } from '@/core/study/days';
import { planDay } from '@/core/study/schedule';
import type { DayPlan, Progress } from '@/core/study/schedule';
import { vocabularyBooks } from '@/core/study/vocabulary-books';

import { untilChanged } from '../storage/editions';
import { nameId } from '../storage/ids';

/** A null folder is the whole word book, and a null band a whole pack. */
export type DeckSource = { folder: string | null } | { pack: string; band: number | null };

export interface Deck extends DayPlan {
  /** It goes into an address, and so holds none of the user's text. */
  id: string;
  source: DeckSource;
  size: number;
}

// Ids are read as JSON, which crosses to JavaScript several times faster than a row each.
async function readJson<Row>(db: SqlDatabase, columns: string, from: string): Promise<Row[]> {
  const [row] = await db.all<{ json: string }>(
    `SELECT json_group_array(json_array(${columns})) AS json FROM (SELECT ${columns} FROM ${from})`,
  );
  return JSON.parse(row?.json ?? '[]') as Row[];
}

const readCardDays = untilChanged('card', async (db) => {
  const cards = await readJson<[string, Day, Day]>(db, 'lemmaId, dueAt, firstDay', 'card');
  return {
    dueDays: new Map(cards.map(([lemmaId, dueAt]) => [lemmaId, dueAt])),
    firstDays: cards.map(([, , firstDay]) => firstDay),
  };
});

async function readProgress(db: SqlDatabase, today: Day): Promise<Progress> {
  const { dueDays, firstDays } = await readCardDays(db);
  return { today, dueDays, startedToday: firstDays.filter((day) => day === today).length };
}

const readFolderWords = untilChanged('word', async (db) => {
  const words = await readJson<[string, string]>(db, 'lemmaId, folder', 'word ORDER BY addedAt');
  const byFolder = groupBy(words, ([, folder]) => folder);
  return [null, ...[...byFolder.keys()].sort()].map((folder) => ({
    folder,
    lemmaIds: (folder === null ? words : (byFolder.get(folder) ?? [])).map(([lemmaId]) => lemmaId),
  }));
});

/** The whole word book comes first, also when it is empty. */
export async function readDecks(
  db: SqlDatabase,
  packs: readonly Pack[],
  today: Day,
  newCardCap: number,
): Promise<Deck[]> {
  const [progress, folders, books] = await Promise.all([
    readProgress(db, today),
    readFolderWords(db),
    vocabularyBooks(packs),
  ]);
  const deckOf = (source: DeckSource, lemmaIds: string[]): Deck => ({
    id: nameId(JSON.stringify(source)),
    source,
    size: lemmaIds.length,
    ...planDay(lemmaIds, progress, newCardCap),
  });
  return [
    ...folders.map(({ folder, lemmaIds }) => deckOf({ folder }, lemmaIds)),
    ...books.map(({ lemmaIds, ...source }) => deckOf(source, lemmaIds)),
  ];
}

export function dueToday({ reviews, fresh }: Deck): string[] {
  return [...reviews, ...fresh];
}

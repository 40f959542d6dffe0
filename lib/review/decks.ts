/** What can be reviewed: the whole word book, each of its folders, and each vocabulary book. */
import type { Pack } from '@/core/dictionary/pack';
import type { SqlDatabase } from '@/core/sql';
import type { Day } from '@/core/study/days';
import { planDay } from '@/core/study/schedule';
import type { DayPlan, Progress } from '@/core/study/schedule';
import { vocabularyBooks } from '@/core/study/vocabulary-books';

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
async function readProgress(db: SqlDatabase, today: Day): Promise<Progress> {
  const [row] = await db.all<{ dueDays: string; startedToday: number }>(
    `SELECT json_group_array(json_array(lemmaId, dueAt)) AS dueDays,
       total(firstDay = :today) AS startedToday FROM card`,
    { today },
  );
  const dueDays = new Map(JSON.parse(row?.dueDays ?? '[]') as [string, Day][]);
  return { today, dueDays, startedToday: row?.startedToday ?? 0 };
}

const FOLDERS_SQL = `SELECT NULL AS folder, json_group_array(lemmaId ORDER BY addedAt) AS lemmaIds FROM word
  UNION ALL SELECT folder, json_group_array(lemmaId ORDER BY addedAt) FROM word GROUP BY folder`;

/** The whole word book comes first, also when it is empty. */
export async function readDecks(
  db: SqlDatabase,
  packs: readonly Pack[],
  today: Day,
  newCardCap: number,
): Promise<Deck[]> {
  const [progress, folders, books] = await Promise.all([
    readProgress(db, today),
    db.all<{ folder: string | null; lemmaIds: string }>(FOLDERS_SQL),
    vocabularyBooks(packs),
  ]);
  const deckOf = (source: DeckSource, lemmaIds: string[]): Deck => ({
    id: nameId(JSON.stringify(source)),
    source,
    size: lemmaIds.length,
    ...planDay(lemmaIds, progress, newCardCap),
  });
  return [
    ...folders.map(({ folder, lemmaIds }) => deckOf({ folder }, JSON.parse(lemmaIds) as string[])),
    ...books.map(({ lemmaIds, ...source }) => deckOf(source, lemmaIds)),
  ];
}

export function dueToday({ reviews, fresh }: Deck): string[] {
  return [...reviews, ...fresh];
}

/** Writes sentence pairs, short and easy ones first, in bounded memory. */
import type { Sentence } from '@/core/dictionary/sentences';
import { indexTokens } from '@/core/dictionary/tokens';
import { wordsOf } from '@/core/spanish/text';

import { foldHanziWithTable } from '../chinese';
import { spellingRank } from './frequency';
import type { PackDatabase } from './pack-writer';

/** Shorter sentences than this show too little of how a word is used. */
const IDEAL_WORDS = 5;
const EASY_RANK = 3000;

function difficultyOf(spanish: string): number {
  const words = wordsOf(spanish);
  const hard = words.filter((word) => (spellingRank(word) ?? Infinity) > EASY_RANK);
  return Math.abs(words.length - IDEAL_WORDS) + 2 * hard.length;
}

/** Of pairs with the same Spanish, the first is kept. */
export async function writeSentences(
  db: PackDatabase,
  sentences: Iterable<Sentence> | AsyncIterable<Sentence>,
): Promise<void> {
  db.exec('CREATE TEMP TABLE unsorted (es TEXT, zh TEXT, source TEXT, difficulty INTEGER)');
  const stage = db.prepare('INSERT INTO unsorted VALUES (?, ?, ?, ?)');
  for await (const { es, zh, source } of sentences) stage.run(es, zh, source, difficultyOf(es));
  db.function('tokens', (es: string, zh: string) => indexTokens(`${es} ${foldHanziWithTable(zh)}`));
  db.exec(`
    INSERT INTO sentence (es, zh, source)
      SELECT es, zh, source FROM (SELECT *, min(rowid) AS first FROM unsorted GROUP BY es)
      ORDER BY difficulty, first;
    DROP TABLE unsorted;
    INSERT INTO sentence_index (rowid, tokens) SELECT id, tokens(es, zh) FROM sentence`);
}

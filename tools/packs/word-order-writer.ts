import type { Pack } from '@/core/dictionary/pack';
import { fitWordOrder, WORD_ORDER_META } from '@/core/spanish/word-order/model';
import { viewTexts } from '@/core/spanish/word-order/views';
import type { SqlParams } from '@/core/sql';

import { seededRandom } from '../bench/report';
import { writeMeta } from './pack-writer';
import type { PackDatabase } from './pack-writer';

/** Fits the word-order model to sentences, once the pack's words are written. */
export async function writeWordOrder(db: PackDatabase, sentences: string[]): Promise<void> {
  const all = (sql: string, params: SqlParams): Promise<unknown[]> =>
    Promise.resolve(db.prepare(sql).all(params));
  // The pack cannot be opened yet, and this much of one is enough to look forms up.
  const unfinished = { counts: { words: 1 }, db: { all } } as Pack;
  const weights = fitWordOrder(await viewTexts(unfinished, sentences), seededRandom(1));
  writeMeta(db, WORD_ORDER_META, weights);
}

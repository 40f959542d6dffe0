import { fitWordOrder, WORD_ORDER_META } from '@/core/spanish/word-order/model';
import { viewTexts } from '@/core/spanish/word-order/views';

import { seededRandom } from '../bench/report';
import { asPack, writeMeta } from './pack-writer';
import type { PackDatabase } from './pack-writer';

/** Fits the word-order model to sentences, once the pack's words are written. */
export async function writeWordOrder(db: PackDatabase, sentences: string[]): Promise<void> {
  const weights = fitWordOrder(await viewTexts(asPack(db), sentences), seededRandom(1));
  writeMeta(db, WORD_ORDER_META, weights);
}

import type { Credit } from '@/core/dictionary/pack';

import { findDuplicates } from '../content/check-entries';
import { readEntries } from '../content/entries';
import type { WordPack } from '../content/entries';
import { stopAt } from '../input-error';
import { wordPackWords } from './core-words';
import type { PackDatabase } from './pack-writer';
import { WordWriter } from './word-writer';

const NAMES: Record<WordPack, string> = { business: 'Business terms', law: 'Law terms' };

/** Its examples stay out of the sentence bank, where they would crowd out everyday ones. */
export function fillWordPack(db: PackDatabase, pack: WordPack): Credit[] {
  const terms = readEntries(stopAt, pack);
  findDuplicates(terms).forEach(stopAt);
  const writer = new WordWriter(db);
  for (const word of wordPackWords(pack, terms, readEntries())) writer.add(word);
  writer.finish();
  return [{ id: pack, name: NAMES[pack], licence: '', origin: 'model' }];
}

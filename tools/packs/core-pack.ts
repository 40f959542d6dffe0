/** The core pack: what the project wrote, and what its npm packages hold. */
import type { Credit } from '@/core/dictionary/pack';

import { hanziTable } from '../chinese';
import { readArticles, readSections } from '../content/articles';
import { findDuplicates } from '../content/check-entries';
import { CORE_SOURCE, readEntries } from '../content/entries';
import { readSoundGuide } from '../content/sounds';
import { stopAt } from '../input-error';
import { writeArticles } from './article-writer';
import { coreWords } from './core-words';
import { writeMeta } from './pack-writer';
import type { PackDatabase } from './pack-writer';
import { writeSentences } from './sentence-writer';
import { WORD_LIST_CREDIT, wordList } from './word-list';
import { WordWriter } from './word-writer';

const CREDITS: Credit[] = [
  {
    id: CORE_SOURCE,
    name: 'Core dictionary and reference',
    licence: '',
    origin: 'model',
    kind: 'bank',
  },
  {
    id: 'conjugate-esp',
    name: 'conjugate-esp, by Jiri Mracek',
    licence: 'MIT',
    url: 'https://github.com/jirimracek/conjugate-esp',
    origin: 'people',
  },
  {
    id: 'zxcvbn-ts',
    name: 'zxcvbn-ts Spanish word lists (OpenSubtitles, Wikipedia)',
    licence: 'MIT',
    url: 'https://github.com/zxcvbn-ts/zxcvbn',
    origin: 'people',
  },
  WORD_LIST_CREDIT,
];

export async function fillCorePack(db: PackDatabase): Promise<Credit[]> {
  const entries = readEntries();
  findDuplicates(entries).forEach(stopAt);
  const writer = new WordWriter(db);
  const words = coreWords(entries);
  for (const word of words) writer.add(word);
  writer.finish();
  writeMeta(db, 'wordList', await wordList(words));

  const examples = entries.flatMap(({ senses }) => senses.flatMap((sense) => sense.examples));
  await writeSentences(
    db,
    examples.map((example) => ({ ...example, source: CORE_SOURCE })),
  );
  writeArticles(db, readSections(), readArticles());
  writeMeta(db, 'sounds', readSoundGuide());
  const insertHanzi = db.prepare('INSERT INTO hanzi VALUES (?, ?)');
  for (const pair of hanziTable()) insertHanzi.run(pair);
  return CREDITS;
}

/** The core pack: what the project wrote, and what its npm packages hold. */
import type { Credit } from '@/core/dictionary/pack';

import { hanziTable } from '../chinese';
import { readArticles, readSections } from '../content/articles';
import { findDuplicates } from '../content/check-entries';
import { CORE_SOURCE, examplesOf, readEntries } from '../content/entries';
import { paperFiles, PRACTICE_DIR } from '../content/papers';
import { readSoundGuide } from '../content/sounds';
import { readTerms } from '../content/terms';
import { stopAt } from '../input-error';
import { writeArticles } from './article-writer';
import { coreWords } from './core-words';
import { writeMeta } from './pack-writer';
import type { PackDatabase } from './pack-writer';
import { writePapers } from './paper-writer';
import { writeSentences } from './sentence-writer';
import { writeTerms } from './term-writer';
import { WORD_LIST_CREDIT, wordList } from './word-list';
import { writeWordOrder } from './word-order-writer';
import { WordWriter } from './word-writer';

const CREDITS: Credit[] = [
  {
    id: CORE_SOURCE,
    name: 'Core dictionary, reference, encyclopedia and practice papers',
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

  const examples = examplesOf(entries);
  await writeSentences(db, examples);
  await writeWordOrder(
    db,
    examples.map(({ es }) => es),
  );
  writeArticles(db, readSections(), readArticles());
  writeTerms(db, readTerms());
  await writePapers(db, db, {
    source: CORE_SOURCE,
    kind: 'practice',
    files: paperFiles(PRACTICE_DIR),
  });
  writeMeta(db, 'sounds', readSoundGuide());
  const insertHanzi = db.prepare('INSERT INTO hanzi VALUES (?, ?)');
  for (const pair of hanziTable()) insertHanzi.run(pair);
  return CREDITS;
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { recordingKey } from '@/core/dictionary/recordings';

import type { ListedRecording } from '../importers/recordings';
import type { PackDatabase } from './pack-writer';

export async function writeRecordings(
  db: PackDatabase,
  recordings: Iterable<ListedRecording> | AsyncIterable<ListedRecording>,
  source: string,
): Promise<void> {
  const insert = db.prepare('INSERT INTO recording VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)');
  for await (const { text, region, speaker, licence, file } of recordings) {
    const extension = path.extname(file).slice(1).toLowerCase();
    insert.run(recordingKey(text), region, speaker, licence, source, extension, readFileSync(file));
  }
}

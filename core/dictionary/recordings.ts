/** Words and sentences spoken by people. */
import { wordsOf } from '../spanish/text';
import { queryPacks } from './pack';
import type { Pack } from './pack';

export const REGIONS = ['ES', 'MX', 'AR', 'CO', 'other'] as const;
export type Region = (typeof REGIONS)[number];

export interface Recording {
  region: Region;
  speaker: string;
  licence: string;
  source: string;
  /** The audio file's type, such as mp3. */
  extension: string;
  audio: Uint8Array;
}

/** Accents stay in the key: papa and papá sound different. */
export function recordingKey(text: string): string {
  return wordsOf(text.toLowerCase()).join(' ');
}

export function readRecordings(packs: readonly Pack[], text: string): Promise<Recording[]> {
  const sql = `SELECT region, speaker, licence, source, extension, audio FROM recording
    WHERE id IN (SELECT min(id) FROM recording WHERE key = :key GROUP BY region) ORDER BY id`;
  return queryPacks<Recording>(packs, 'recordings', sql, { key: recordingKey(text) });
}

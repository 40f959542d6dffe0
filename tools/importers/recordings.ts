/** Lists of recordings: an operator's manifest, and the pinned catalogue. */
import { createReadStream, existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse';
import type { Info, Parser } from 'csv-parse';
import { z } from 'zod';

import { REGIONS } from '@/core/dictionary/recordings';
import type { Region } from '@/core/dictionary/recordings';

import { describeError, InputError } from '../input-error';
import { startProgress } from '../progress';
import { readJson } from './lines';

export interface ListedRecording {
  /** The word or sentence that is spoken. */
  text: string;
  region: Region;
  speaker: string;
  licence: string;
  file: string;
}

const filled = z.string().min(1);
const manifestRow = z.object({
  text: filled.refine(
    (text) => !text.includes('\uFFFD'),
    'is not UTF-8: save the file as "CSV UTF-8"',
  ),
  region: z.enum(REGIONS),
  speaker: filled,
  licence: filled,
  file: filled.regex(
    /\.(?:mp3|m4a|wav)$/i,
    'must be .mp3, .m4a or .wav, which every platform plays',
  ),
});

/** A CSV file with the columns text, region, speaker, licence and file. */
export async function* readRecordingManifest(manifest: string): AsyncGenerator<ListedRecording> {
  const raw = createReadStream(manifest);
  const rows: AsyncIterable<{ record: unknown; info: Info }> = raw.compose<Parser>(
    parse({
      columns: (names: string[]) => names.map((name) => name.toLowerCase()),
      bom: true,
      info: true,
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    }),
  );
  const bar = startProgress(path.basename(manifest), statSync(manifest).size);
  let line = 1;
  try {
    for await (const { record, info } of rows) {
      line = info.lines;
      const row = manifestRow.parse(record);
      const file = path.resolve(path.dirname(manifest), row.file);
      if (!existsSync(file)) throw new Error(`${row.file} does not exist`);
      bar.update(info.bytes);
      yield { ...row, text: row.text.normalize('NFC'), file };
    }
    if (line === 1) throw new Error('lists no recordings');
  } catch (error) {
    const columns = 'the columns text, region, speaker, licence and file, parted by commas';
    throw new InputError(manifest, line, `${describeError(error)}\nA manifest has ${columns}.`);
  } finally {
    bar.stop();
  }
}

/** The catalogue names no regions. These are where other projects place its speakers. */
const SPEAKER_REGIONS: Partial<Record<string, Region>> = {
  Rodelar: 'ES',
  Millars: 'ES',
  Sinaloa: 'MX',
  Precision27: 'MX',
  AdrianAbdulBaha: 'CO',
  Emanuelps27: 'CO',
};
/** Reported not to be a native speaker. */
const LEFT_OUT = 'Eavqwiki';

const catalogue = z.object({
  words: z.record(
    z.string(),
    z.object({ author: filled, file: filled, license: filled, matches: filled }),
  ),
});

export function readPinnedRecordings(manifest: string, audioFiles: string[]): ListedRecording[] {
  return Object.values(readJson(manifest, catalogue).words)
    .filter(({ author }) => author !== LEFT_OUT)
    .map(({ author, file, license, matches }) => ({
      text: matches,
      region: SPEAKER_REGIONS[author] ?? 'other',
      speaker: author,
      licence: license,
      file: audioFiles.find((found) => path.basename(found) === file) ?? file,
    }));
}

/** Reads source files a line at a time, so that their size does not matter. */
import { createReadStream, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { z } from 'zod';

import { describeError, InputError } from '../input-error';
import { startProgress } from '../progress';

/** Files above this size show a progress bar. */
const LARGE_FILE = 10_000_000;

async function* decoded(file: string, encoding: string): AsyncGenerator<string> {
  const { size } = statSync(file);
  const raw = createReadStream(file);
  const bar = size > LARGE_FILE ? startProgress(path.basename(file), size) : null;
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const chunk of file.endsWith('.gz') ? raw.compose(createGunzip()) : raw) {
      bar?.update(raw.bytesRead);
      yield decoder.decode(chunk as Uint8Array, { stream: true });
    }
    yield decoder.decode();
  } finally {
    bar?.stop();
  }
}

export interface Line {
  text: string;
  number: number;
}

/** Every line of a text file, gzipped or not. */
export async function* readLines(file: string, encoding = 'utf-8'): AsyncGenerator<Line> {
  let number = 0;
  try {
    const input = Readable.from(decoded(file, encoding));
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      yield { text, number: ++number };
    }
  } catch (error) {
    throw new InputError(
      file,
      null,
      `cannot be read past line ${number}: ${(error as Error).message}`,
    );
  }
}

/** Parses each line but blanks and # comments. What `parse` throws stops the build at that line. */
export async function* parseLines<Row>(
  file: string,
  parse: (line: string) => Row[],
  encoding?: string,
): AsyncGenerator<Row> {
  for await (const { text, number } of readLines(file, encoding)) {
    if (text.trim() === '' || text.startsWith('#')) continue;
    let rows: Row[];
    try {
      rows = parse(text.normalize('NFC'));
    } catch (error) {
      throw new InputError(file, number, describeError(error));
    }
    yield* rows;
  }
}

export function readJson<Value>(file: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    throw new InputError(file, null, describeError(error));
  }
}

/** The groups of a pattern that a line must match. */
export function matchLine(line: string, pattern: RegExp, shape: string): string[] {
  const match = pattern.exec(line);
  if (match === null) throw new Error(`expected ${shape}`);
  return match.slice(1).map((group: string | undefined) => group?.trim() ?? '');
}

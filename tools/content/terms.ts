/** Reads the encyclopedia's files. docs/writing-terms-and-papers.md describes the format. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { groupBy } from '@/core/collections';
import { LABELS } from '@/core/dictionary/labels';
import { TOPICS } from '@/core/encyclopedia/terms';
import type { Term } from '@/core/encyclopedia/terms';

import { InputError } from '../input-error';
import { CONTENT_DIR } from '../paths';
import { parseYaml, text } from './yaml';

export type WrittenTerm = Term & { file: string };

const schema = z.array(
  z.strictObject({
    term: text,
    gloss: text,
    labels: z.array(z.enum([...LABELS.region, ...LABELS.register])),
    topic: z.enum(TOPICS),
    body: text,
    example: text,
    translation: text,
  }),
);

export function parseTerms(source: string, file: string): WrittenTerm[] {
  return parseYaml(source.normalize('NFC'), schema, file).map((term) => ({ ...term, file }));
}

export function readTerms(): WrittenTerm[] {
  const folder = path.relative(process.cwd(), path.join(CONTENT_DIR, 'encyclopedia'));
  const terms = readdirSync(folder)
    .sort()
    .map((name) => path.join(folder, name))
    .flatMap((file) => parseTerms(readFileSync(file, 'utf8'), file));
  for (const [name, [first, second]] of groupBy(terms, ({ term }) => term)) {
    if (second !== undefined) throw new InputError(second.file, null, `${name}: also in ${first.file}`);
  }
  return terms;
}

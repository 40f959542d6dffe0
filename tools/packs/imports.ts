/** The operator's own files, listed in `imports.yaml`. docs/packs.md describes it. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { CORE_PACK } from '@/core/dictionary/pack';
import { PAPER_KINDS } from '@/core/papers/papers';

import { WORD_PACKS } from '../content/entries';
import { parseYaml, text } from '../content/yaml';
import { EDITIONS } from '../importers/wiktextract';
import { dataDir } from '../paths';

const STANDARD_PACKS = [CORE_PACK, 'extended', 'sentences', 'recordings', ...WORD_PACKS];

const file = text
  .transform((name) => path.resolve(dataDir(), name))
  .refine(existsSync, { error: ({ input }) => `${String(input)} does not exist` });
const credit = {
  id: z
    .string()
    .regex(/^[a-z][a-z\d-]*$/, 'needs a name of a-z, 0-9 and -')
    .refine((id) => !STANDARD_PACKS.includes(id), 'is the name of a standard pack'),
  name: text,
  licence: text,
  url: text.optional(),
};
const schema = z
  .strictObject({
    wiktextract: z.array(z.strictObject({ edition: z.enum(EDITIONS), file })).default([]),
    sentences: z
      .array(
        z.strictObject({
          ...credit,
          kind: z.enum(['news', 'textbook', 'bank']),
          spanish: file,
          chinese: file,
        }),
      )
      .default([]),
    recordings: z.array(z.strictObject({ ...credit, manifest: file })).default([]),
    papers: z
      .array(z.strictObject({ ...credit, kind: z.enum(PAPER_KINDS), folder: file }))
      .default([]),
  })
  .refine(({ sentences, recordings, papers }) => {
    const ids = [...sentences, ...recordings, ...papers].map(({ id }) => id);
    return new Set(ids).size === ids.length;
  }, 'two packs have the same id');

export type Imports = z.infer<typeof schema>;

export function readImports(): Imports {
  const list = path.join(dataDir(), 'imports.yaml');
  return existsSync(list) ? parseYaml(readFileSync(list, 'utf8'), schema, list) : schema.parse({});
}

/** The operator's own files, listed in `imports.yaml`. docs/packs.md describes it. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { parseYaml, text } from '../content/yaml';
import { EDITIONS } from '../importers/wiktextract';
import { dataDir } from '../paths';

const file = text
  .transform((name) => path.resolve(dataDir(), name))
  .refine(existsSync, { error: ({ input }) => `${String(input)} does not exist` });
const credit = {
  id: z
    .string()
    .regex(
      /^(?!(?:core|extended|sentences|recordings)$)[a-z][a-z\d-]*$/,
      'needs a new name of a-z, 0-9 and -',
    ),
  name: text,
  licence: text,
  url: text.optional(),
};
const schema = z.strictObject({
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
});

export type Imports = z.infer<typeof schema>;

export function readImports(): Imports {
  const list = path.join(dataDir(), 'imports.yaml');
  return existsSync(list) ? parseYaml(readFileSync(list, 'utf8'), schema, list) : schema.parse({});
}

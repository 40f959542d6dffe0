import { z } from 'zod';

import { LONGEST_WORD, typedText } from './text';

const input = z.object({ word: typedText(LONGEST_WORD) });
export type ExplainInput = z.infer<typeof input>;

const glossed = z.array(z.object({ text: z.string(), meaning: z.string() }));
export type Glossed = z.infer<typeof glossed>[number];

/** The part that only a language model can give. */
export const commentary = z.object({
  memoryAids: z.array(z.string()),
  roots: z.string(),
  alternatives: z.array(z.object({ es: z.string(), note: z.string() })),
});

const output = z.object({
  headword: z.string(),
  /** From the dictionary. `parts` are the prefixes, base and suffixes, in the word's order. */
  parts: glossed,
  family: glossed,
  synonyms: glossed,
  commentary: commentary.nullable(),
});
export type ExplainOutput = z.infer<typeof output>;

export const explain = { kind: 'explain', input, output } as const;

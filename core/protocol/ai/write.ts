import { z } from 'zod';

import { correctionSchema } from './corrections';
import { LONGEST_TEXT, typedText } from './text';

export const WRITE_MODES = ['correct', 'polish', 'expand', 'essay', 'summary'] as const;
export type WriteMode = (typeof WRITE_MODES)[number];

/** For an essay, the text is its topic. */
const input = z.object({ mode: z.enum(WRITE_MODES), text: typedText(LONGEST_TEXT) });
export type WriteInput = z.infer<typeof input>;

const output = z.object({
  text: z.string(),
  /** Of the learner's own text, where the mode takes one. */
  corrections: z.array(correctionSchema),
  /** With no model, the first words that the checker could not read. */
  unchecked: z.array(z.string()),
  notes: z.array(z.string()),
});
export type WriteOutput = z.infer<typeof output>;

export const write = { kind: 'write', input, output } as const;

import { z } from 'zod';

import { LONGEST_WORD, typedText } from './text';

export const MOST_WORDS = 20;
export const TEXT_STYLES = ['story', 'dialogue', 'news', 'letter', 'essay'] as const;
export const TEXT_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'] as const;

const input = z.object({
  words: z.array(typedText(LONGEST_WORD)).min(1).max(MOST_WORDS),
  style: z.enum(TEXT_STYLES),
  level: z.enum(TEXT_LEVELS),
});
export type ShortTextInput = z.infer<typeof input>;

const output = z.object({
  title: z.string().trim().min(1),
  text: z.string().trim().min(1),
  translation: z.string(),
  /** Where the words stand in the text, in order, as the dictionary finds them. */
  bold: z.array(z.object({ start: z.number(), end: z.number() })),
  missing: z.array(z.string()),
});
export type ShortTextOutput = z.infer<typeof output>;

export const shortText = { kind: 'shortText', input, output } as const;

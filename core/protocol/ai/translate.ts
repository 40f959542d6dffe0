import { z } from 'zod';

import { LONGEST_TEXT, textLanguage, typedText } from './text';

export const TRANSLATION_STYLES = ['casual', 'formal', 'literal', 'academic'] as const;
export const TRANSLATION_ENGINES = ['ai', 'mt'] as const;

const input = z.object({
  text: typedText(LONGEST_TEXT),
  from: z.union([z.literal('auto'), textLanguage]),
  to: textLanguage,
  /** Open MT has no styles, and ignores it. */
  style: z.enum(TRANSLATION_STYLES),
  engine: z.enum(TRANSLATION_ENGINES),
});
export type TranslateInput = z.infer<typeof input>;

const output = z.object({ translation: z.string().trim().min(1) });
export type TranslateOutput = z.infer<typeof output>;

export const translate = { kind: 'translate', input, output } as const;

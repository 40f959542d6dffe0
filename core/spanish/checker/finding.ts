/** What the checker reports, and what app and server exchange. */
import { z } from 'zod';

import { KIND_IDS } from './kinds';

export const findingSchema = z.object({
  /** String offsets into the checked text. A finding always covers at least one character. */
  start: z.number().int().nonnegative(),
  end: z.number().int().nonnegative(),
  /** What takes the span's place. Empty for a deletion. */
  replacement: z.string(),
  /** `style` is correct but unidiomatic, and costs no points. */
  severity: z.enum(['error', 'style']),
  kind: z.enum(KIND_IDS),
  reason: z.object({ zh: z.string(), en: z.string(), es: z.string() }),
  /** The id of the reference article that explains this finding. */
  article: z.string(),
});
export type Finding = z.infer<typeof findingSchema>;

export type Edit = Pick<Finding, 'start' | 'end' | 'replacement'>;

/** Applies edits that are in text order and do not overlap. */
export function applyEdits(text: string, edits: readonly Edit[]): string {
  return edits.reduceRight(
    (edited, { start, end, replacement }) =>
      edited.slice(0, start) + replacement + edited.slice(end),
    text,
  );
}

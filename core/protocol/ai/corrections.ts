/** Corrections as the app shows them, whether the checker or a model found them. */
import { z } from 'zod';

import { applyEdits, findingSchema } from '../../spanish/checker/finding';
import { KIND_IDS } from '../../spanish/checker/kinds';

/** The checker's kinds, and two that only a model can tell. */
export const correctionKind = z.enum([...KIND_IDS, 'wordChoice', 'other']);
export type CorrectionKind = z.infer<typeof correctionKind>;

export const correctionSchema = findingSchema.extend({
  kind: correctionKind,
  /** In the language that was asked for. Empty for a change that a model did not explain. */
  reason: z.string(),
  article: z.string().nullable(),
  source: z.enum(['checker', 'model']),
});
export type Correction = z.infer<typeof correctionSchema>;

export function errorsOf<Each extends Pick<Correction, 'severity'>>(all: readonly Each[]): Each[] {
  return all.filter(({ severity }) => severity === 'error');
}

/** The text with its errors mended. Advice on style is the writer's to take or leave. */
export function correctedText(
  text: string,
  corrections: readonly Pick<Correction, 'start' | 'end' | 'replacement' | 'severity'>[],
): string {
  return applyEdits(text, errorsOf(corrections));
}

/** What a model is told of the checker's findings, and what it is asked to give back. */
import { z } from 'zod';

import { correctionKind, errorsOf } from '../protocol/ai/corrections';
import type { Finding } from '../spanish/checker/finding';

const changeSchema = z.object({
  wrong: z.string(),
  right: z.string(),
  kind: correctionKind,
  reason: z.string(),
});
export type Change = z.infer<typeof changeSchema>;

export const revisionSchema = z.object({
  corrected: z.string().trim().min(1),
  changes: z.array(changeSchema),
});
export type Revision = z.infer<typeof revisionSchema>;

export const REVISION_INSTRUCTIONS = `"checkerFindings" lists errors that a rule-based checker found. They are reliable, but not complete.
"corrected": the learner's Spanish with every error mended, those findings included, by the fewest changes. Keep the learner's wording and meaning. Leave alone whatever is correct in any region, even if it could be more elegant. With no errors, repeat it exactly.
"changes": one item for each change of yours that is not among the findings: the learner's words ("wrong"), your words ("right"), the kind of mistake, and a one-sentence "reason" that names the words concerned.`;

/** The value of `checkerFindings` in a model's data. */
export function findingsForModel(text: string, findings: readonly Finding[]): Change[] {
  return errorsOf(findings).map(({ start, end, replacement, kind, reason }) => ({
    wrong: text.slice(start, end),
    right: replacement,
    kind,
    reason: reason.en,
  }));
}

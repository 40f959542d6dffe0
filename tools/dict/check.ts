/** The answer of `dict check`. */
import { z } from 'zod';

import type { Pack } from '@/core/dictionary/pack';
import { checkText, LONGEST_CHECKED_TEXT } from '@/core/spanish/checker/check';
import { applyEdits } from '@/core/spanish/checker/finding';

const inputSchema = z.object({
  id: z.union([z.string(), z.number()]).nullable().default(null),
  original: z.string().max(LONGEST_CHECKED_TEXT),
});

/** A line is `{id, original}` in JSON, or else the text itself. */
export async function answerCheck(packs: Pack[], line: string): Promise<object> {
  const json = line.trim();
  const { id, original } = inputSchema.parse(
    json.startsWith('{') ? JSON.parse(json) : { original: line },
  );
  const started = performance.now();
  const edits = await checkText(packs, original);
  const ms = Number((performance.now() - started).toFixed(3));
  return { query: original, id, edits, corrected: applyEdits(original, edits), ms };
}

import { AI_TIMEOUT_MS } from '@/core/protocol/ai/kind';

import { ApiFailure } from '../failures';
import type { AiContext } from './handler';
import type { Question } from './model';

/** Leaves time for what the rules found to reach the app before it gives up. */
const LONGEST_PATIENCE_MS = AI_TIMEOUT_MS - 3000;

/** For kinds that the rules can answer alone: null when there is no model, or it fails or is slow. */
export async function askIfAble<Answer>(
  { model, signal, logFailure }: AiContext,
  question: Omit<Question<Answer>, 'signal'>,
  patienceMs = LONGEST_PATIENCE_MS,
): Promise<Answer | null> {
  if (model === null) return null;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), patienceMs);
  try {
    return await model.ask({ ...question, signal: AbortSignal.any([signal, patience.signal]) });
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    logFailure(error.message);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

import { ApiFailure } from '../failures';
import type { AiContext } from './handler';
import type { Question } from './model';

/** For kinds that the rules can answer alone: null when there is no model, or it fails. */
export async function askIfAble<Answer>(
  { model, signal, logFailure }: AiContext,
  question: Omit<Question<Answer>, 'signal'>,
): Promise<Answer | null> {
  try {
    return (await model?.ask({ ...question, signal })) ?? null;
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    logFailure(error.message);
    return null;
  }
}

/** Feedback waits on the device until the server has it. */
import uuid from 'react-native-uuid';

import type { Feedback } from '@/core/protocol/feedback';

import { openApi } from '../api/client';
import { failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import { APP_RELEASE } from '../diagnostics/error-log';
import { userDatabase } from '../storage/user-database';

const UPLOAD_TIMEOUT_MS = 120_000;
/** Sending the same message again would not help with these. */
const REFUSALS: FailureCode[] = ['invalid', 'tooLarge', 'unsupported'];

const isRefusal = (error: unknown): boolean => REFUSALS.includes(failureOf(error));
const post = (feedback: Feedback): Promise<unknown> =>
  openApi.post('/feedback', feedback, { timeout: UPLOAD_TIMEOUT_MS });
const remove = (id: string): Promise<unknown> =>
  userDatabase().all('DELETE FROM unsent_feedback WHERE id = :id', { id });

/** A refusal is thrown, so that the form keeps the message. */
export async function submitFeedback(
  message: Omit<Feedback, 'id' | 'app'>,
): Promise<'sent' | 'queued'> {
  const id = uuid.v4();
  const feedback = { ...message, id, app: APP_RELEASE };
  await userDatabase().all('INSERT INTO unsent_feedback VALUES (:id, :json)', {
    id,
    json: JSON.stringify(feedback),
  });
  try {
    await post(feedback);
  } catch (error) {
    if (!isRefusal(error)) return 'queued';
    await remove(id);
    throw error;
  }
  await remove(id);
  return 'sent';
}

async function emptyQueue(): Promise<void> {
  for (const { json } of await userDatabase().all<{ json: string }>(
    'SELECT json FROM unsent_feedback',
  )) {
    const feedback = JSON.parse(json) as Feedback;
    // The text was checked when it was queued, so only the screenshot can be refused.
    await post(feedback).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return post({ ...feedback, screenshot: null });
    });
    await remove(feedback.id);
  }
}

let sending: Promise<unknown> = Promise.resolve();

/** One try at a time, so that no screenshot is uploaded twice. What fails waits for the next. */
export function sendQueuedFeedback(): void {
  sending = Promise.allSettled([sending.then(emptyQueue)]);
}

/** A conversation as it is sent: the server keeps none, so each request carries its latest part. */
import { z } from 'zod';

import { message, typedText } from './text';

export const THREAD_LIMITS = { turns: 40, characters: 8000 };

/** A longer reply is cut, so that it cannot crowd the learner's words out of the thread. */
const LONGEST_REPLY = 2000;

const turn = z.discriminatedUnion('speaker', [
  z.object({ speaker: z.literal('learner'), text: message }),
  z.object({ speaker: z.literal('assistant'), text: typedText(LONGEST_REPLY) }),
]);
export type Turn = z.infer<typeof turn>;

const fits = (turns: Turn[]): boolean =>
  turns.reduce((sum, { text }) => sum + text.length, 0) <= THREAD_LIMITS.characters;

export const thread = z
  .array(turn)
  .max(THREAD_LIMITS.turns)
  .refine(fits, `A thread has at most ${THREAD_LIMITS.characters} characters`)
  .refine((turns) => learnerTexts(turns).length > 0, 'The learner has said nothing');

export function learnerTexts(turns: Turn[]): string[] {
  return turns.filter(({ speaker }) => speaker === 'learner').map(({ text }) => text);
}

/** The latest whole turns that fit, without whatever else the app keeps beside each. */
export function trimThread(turns: readonly Turn[]): Turn[] {
  const kept = turns
    .slice(-THREAD_LIMITS.turns)
    .map(({ speaker, text }) => ({ speaker, text: text.slice(0, LONGEST_REPLY) }));
  while (!fits(kept)) kept.shift();
  return kept;
}

/** Limits are counted in the database, so that they hold across any number of servers. */
import type { onRequestAsyncHookHandler } from 'fastify';

import type { Database } from './database/database';
import { digestOf } from './digest';
import { ApiFailure } from './failures';

export interface RateLimit {
  name: string;
  attempts: number;
  minutes: number;
}

const keyOf = ({ name }: RateLimit, who: string): string => digestOf(`${name} ${who}`);

/** Counts one attempt, and refuses it if it is past the limit. */
export async function countAttempt(db: Database, limit: RateLimit, who: string): Promise<void> {
  const now = Date.now();
  const key = keyOf(limit, who);
  await db.deleteFrom('attempt').where('key', '=', key).where('resetsAt', '<=', now).execute();
  const { count, resetsAt } = await db
    .insertInto('attempt')
    .values({ key, count: 1, resetsAt: now + limit.minutes * 60_000 })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ count: row('attempt.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count > limit.attempts) throw new ApiFailure('tooMany', 'Too many attempts', resetsAt);
}

export async function forgetAttempts(db: Database, limit: RateLimit, who: string): Promise<void> {
  await db.deleteFrom('attempt').where('key', '=', keyOf(limit, who)).execute();
}

/** An `onRequest` hook that limits each client address. */
export function limitByAddress(db: Database, limit: RateLimit): onRequestAsyncHookHandler {
  return (request) => countAttempt(db, limit, request.ip);
}

export async function removeOldAttempts(db: Database): Promise<void> {
  await db.deleteFrom('attempt').where('resetsAt', '<=', Date.now()).execute();
}

/** A session is a short-lived access token and a refresh token that is replaced on each use. */
import { randomBytes, randomUUID } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import type { Account, Session } from '@/core/protocol/accounts';

import type { Database } from '../database/database';
import { digestOf } from '../digest';
import { ApiFailure } from '../failures';

const LIFETIME_MS = { access: milliseconds({ minutes: 30 }), refresh: milliseconds({ days: 180 }) };
/** Two tabs can refresh at once and keep either reply, so a token this new is not retired. */
const OVERLAP_MS = milliseconds({ minutes: 5 });

const newToken = (): string => randomBytes(32).toString('base64url');
const signedOut = (): ApiFailure => new ApiFailure('signedOut', 'Sign in first');

export async function issueTokens(
  db: Database,
  account: Account,
  session: string = randomUUID(),
): Promise<Session> {
  const tokens = { access: newToken(), refresh: newToken() };
  const rows = (['access', 'refresh'] as const).map((use) => ({
    hash: digestOf(tokens[use]),
    userId: account.id,
    session,
    use,
    expiresAt: Date.now() + LIFETIME_MS[use],
  }));
  await db.insertInto('token').values(rows).execute();
  return { account, accessToken: tokens.access, refreshToken: tokens.refresh };
}

export async function userOfToken(db: Database, accessToken: string): Promise<string> {
  const { userId } = await db
    .selectFrom('token')
    .select('userId')
    .where('hash', '=', digestOf(accessToken))
    .where('use', '=', 'access')
    .where('expiresAt', '>', Date.now())
    .executeTakeFirstOrThrow(signedOut);
  return userId;
}

export async function endSession(db: Database, refreshToken: string): Promise<void> {
  const session = await db
    .selectFrom('token')
    .select(['userId', 'session'])
    .where('hash', '=', digestOf(refreshToken))
    .executeTakeFirst();
  if (session !== undefined)
    await db
      .deleteFrom('token')
      .where((row) => row.and(session))
      .execute();
}

/**
 * A token is retired only by the use of another. The reply with its successor can be lost, and the
 * device may not be online again for days.
 */
export async function refreshSession(db: Database, refreshToken: string): Promise<Session> {
  const now = Date.now();
  const { hash, userId, session, replacedAt } = await db
    .selectFrom('token')
    .selectAll()
    .where('hash', '=', digestOf(refreshToken))
    .where('use', '=', 'refresh')
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(signedOut);
  if (replacedAt !== null) {
    // Two parties hold this session, and there is no telling which is its owner.
    await endSession(db, refreshToken);
    throw signedOut();
  }
  await db
    .updateTable('token')
    .set({ replacedAt: now })
    .where((row) => row.and({ userId, session, use: 'refresh' }))
    .where('hash', '!=', hash)
    .where('replacedAt', 'is', null)
    .where('expiresAt', '<', now + LIFETIME_MS.refresh - OVERLAP_MS)
    .execute();
  const account = await db
    .selectFrom('account')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  return issueTokens(db, account, session);
}

export async function removeOldTokens(db: Database): Promise<void> {
  await db.deleteFrom('token').where('expiresAt', '<=', Date.now()).execute();
}

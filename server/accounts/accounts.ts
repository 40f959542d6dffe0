import { randomUUID } from 'node:crypto';

import type { Account, Credentials } from '@/core/protocol/accounts';

import type { Database } from '../database/database';
import { ApiFailure } from '../failures';
import { countAttempt, forgetAttempts } from '../rate-limit';
import { hashPassword, isPassword } from './passwords';

/** One address is stopped long before the account is, so that it cannot lock the owner out. */
const GUESSES_FROM_ADDRESS = { name: 'guesses from an address', attempts: 10, minutes: 15 };
const GUESSES = { name: 'guesses', attempts: 50, minutes: 15 };

export async function createAccount(
  db: Database,
  { email, password }: Credentials,
): Promise<Account> {
  return db
    .insertInto('account')
    .values({
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password),
      createdAt: Date.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow(() => new ApiFailure('emailTaken', 'This email has an account'));
}

export async function checkCredentials(
  db: Database,
  { email, password }: Credentials,
  address: string,
): Promise<Account> {
  await countAttempt(db, GUESSES_FROM_ADDRESS, `${email} ${address}`);
  await countAttempt(db, GUESSES, email);
  const account = await db
    .selectFrom('account')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPassword(password, account?.passwordHash)) || account === undefined)
    throw new ApiFailure('wrongPassword', 'The email or password is wrong');
  await forgetAttempts(db, GUESSES_FROM_ADDRESS, `${email} ${address}`);
  await forgetAttempts(db, GUESSES, email);
  return { id: account.id, email };
}

/** Everything that the account owns goes with it. */
export async function deleteAccount(
  db: Database,
  id: string,
  password: string,
  address: string,
): Promise<void> {
  const { email } = await db
    .selectFrom('account')
    .select('email')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await checkCredentials(db, { email, password }, address);
  await db.deleteFrom('account').where('id', '=', id).execute();
}

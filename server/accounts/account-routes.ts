import {
  credentialsSchema,
  passwordSchema,
  refreshSchema,
  sessionSchema,
} from '@/core/protocol/accounts';

import type { Api } from '../api';
import type { Database } from '../database/database';
import { limitByAddress } from '../rate-limit';
import { checkCredentials, createAccount, deleteAccount } from './accounts';
import { endSession, issueTokens, refreshSession } from './sessions';

/** Generous, since a whole campus can share one address. */
const PASSWORD_REQUESTS = { name: 'passwords', attempts: 300, minutes: 15 };

export function addSessionRoutes(api: Api, db: Database): void {
  const onRequest = limitByAddress(db, PASSWORD_REQUESTS);
  const response = { 200: sessionSchema };

  api.post(
    '/auth/sign-up',
    { onRequest, schema: { summary: 'Create an account', body: credentialsSchema, response } },
    async ({ body }) => issueTokens(db, await createAccount(db, body)),
  );
  api.post(
    '/auth/sign-in',
    { onRequest, schema: { summary: 'Start a session', body: credentialsSchema, response } },
    async ({ body, ip }) => issueTokens(db, await checkCredentials(db, body, ip)),
  );
  api.post(
    '/auth/refresh',
    { schema: { summary: 'Replace both tokens', body: refreshSchema, response } },
    ({ body }) => refreshSession(db, body.refreshToken),
  );
  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End a session', body: refreshSchema } },
    async ({ body }, reply) => {
      await endSession(db, body.refreshToken);
      return reply.code(204).send();
    },
  );
}

export function addAccountRoutes(api: Api, db: Database): void {
  api.post(
    '/auth/delete-account',
    { schema: { summary: 'Delete the account and all that it owns', body: passwordSchema } },
    async ({ userId, body, ip }, reply) => {
      await deleteAccount(db, userId, body.password, ip);
      return reply.code(204).send();
    },
  );
}

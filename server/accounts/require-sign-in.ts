import type { Api } from '../api';
import type { Database } from '../database/database';
import { userOfToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Only on routes behind `requireSignIn`. */
    userId: string;
  }
}

/** Every route of this scope answers 401, before it reads a body, unless its bearer token is good. */
export function requireSignIn(api: Api, db: Database): void {
  api.decorateRequest('userId', '');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  api.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.userId = await userOfToken(db, token);
  });
}

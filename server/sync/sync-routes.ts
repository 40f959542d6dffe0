import {
  PAGE_BYTES,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushSchema,
} from '@/core/protocol/sync';

import type { Api } from '../api';
import type { Database } from '../database/database';
import { everyHour } from '../housekeeping';
import { pull } from './pull';
import { push } from './push';
import { removeOldTombstones } from './tombstones';

export function addSyncRoutes(api: Api, db: Database): void {
  api.post(
    '/sync/push',
    {
      // A page's fields, with room for their envelopes.
      bodyLimit: 2 * PAGE_BYTES,
      schema: {
        summary: "Save a page of a device's changes",
        body: pushSchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ userId, body }) => push(db, userId, body),
  );
  api.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Read a page of the changes after a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    ({ userId, query }, reply) => {
      reply.header('cache-control', 'no-store');
      return pull(db, userId, query.since);
    },
  );
  everyHour(api, () => removeOldTombstones(db));
}

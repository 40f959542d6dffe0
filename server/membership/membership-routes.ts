import { entitlementSchema, receiptSchema, storesSchema } from '@/core/protocol/membership';

import type { Api } from '../api';
import type { Memberships } from './memberships';

export function addStoreRoutes(api: Api, memberships: Memberships): void {
  api.get(
    '/membership/stores',
    {
      schema: {
        summary: 'List the stores that this server trusts',
        response: { 200: storesSchema },
      },
    },
    () => ({ stores: memberships.storeNames() }),
  );
}

export function addMembershipRoutes(api: Api, memberships: Memberships): void {
  const response = { 200: entitlementSchema };
  api.get('/membership', { schema: { summary: 'Read the membership', response } }, ({ userId }) =>
    memberships.of(userId),
  );
  api.post(
    '/membership/purchases',
    {
      schema: {
        summary: 'Verify a purchase and join it to the account',
        body: receiptSchema,
        response,
      },
    },
    ({ userId, body }) => memberships.claim(userId, body),
  );
}

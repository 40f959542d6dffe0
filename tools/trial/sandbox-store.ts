import { entitlementSchema } from '@/core/protocol/membership';
import { ApiFailure } from '@/server/failures';
import type { Store, Subscription } from '@/server/membership/store';

function subscriptionIn(receipt: string, id: string): Subscription {
  const { state, expiresAt } = entitlementSchema.parse(JSON.parse(receipt));
  const now = Date.now();
  const end = expiresAt === null ? now : Date.parse(expiresAt);
  const paidUntil = state === 'active' ? end : Math.min(end, now);
  return { id, paidUntil, graceUntil: state === 'grace' ? end : paidUntil };
}

/** Believes whatever the app's sandbox says that it bought. */
export const sandboxStore: Store = {
  verify(receipt, userId) {
    try {
      return Promise.resolve(subscriptionIn(receipt, userId));
    } catch {
      return Promise.reject(
        new ApiFailure('invalid', 'A sandbox receipt is an entitlement as JSON'),
      );
    }
  },
};

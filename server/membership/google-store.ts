import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { androidpublisher_v3 as Play } from '@googleapis/androidpublisher';

import { MEMBERSHIP_PRODUCT } from '@/core/protocol/membership';

import { ApiFailure } from '../failures';
import type { Store, Subscription } from './store';

/** A cancelled subscription runs to the end of the month that was paid for. */
const PAID_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED'];
const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

export function connectToGoogle(keyFile: string): Play.Androidpublisher {
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return androidpublisher({ version: 'v3', auth: new auth.JWT({ keyFile, scopes }) });
}

export function googleStore(play: Play.Androidpublisher, packageName: string): Required<Store> {
  const unknown = (): ApiFailure =>
    new ApiFailure('invalid', 'Not a membership that Google Play knows');
  async function readSubscription(token: string): Promise<Subscription> {
    const { data } = await play.purchases.subscriptionsv2
      .get({ packageName, token }, { retry: false })
      .catch((error: unknown) => {
        throw UNKNOWN_TOKEN_STATUSES.includes((error as { status: number }).status)
          ? unknown()
          : error;
      });
    const item = data.lineItems?.find(({ productId }) => productId === MEMBERSHIP_PRODUCT);
    if (typeof item?.expiryTime !== 'string') throw unknown();
    // During grace, the expiry time is the end of the grace period.
    const end = Date.parse(item.expiryTime);
    const state = data.subscriptionState ?? '';
    const paidUntil = PAID_STATES.includes(state) ? end : Math.min(end, Date.now());
    return { id: token, paidUntil, graceUntil: state === GRACE_STATE ? end : paidUntil };
  }
  return { verify: readSubscription, recheck: readSubscription };
}

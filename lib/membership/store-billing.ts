/** Billing through the device's own store. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Entitlement, StoreName } from '@/core/protocol/membership';

import { useSession } from '../account/session';
import { Failure } from '../api/failure';
import { logError } from '../diagnostics/error-log';
import type { Billing } from './billing';
import { claimPurchase, fetchMembership } from './membership';

export interface AppStore {
  name: StoreName;
  price(): Promise<string>;
  /** Also resolves when the user backs out, or the payment is left pending. */
  buy(accountId: string): Promise<void>;
  /** Fetches the purchases of the store's account anew, which may ask for its password. */
  refresh(): Promise<unknown>;
  owned(): Promise<{ receipt: string; finish: () => Promise<unknown> }[]>;
}

/** The account that began a purchase which the server has not seen yet. */
const BUYER_KEY = 'billing.buyer';

function storeFailed(): never {
  throw new Failure('storeFailed');
}

export function storeBilling(store: AppStore): Billing {
  const accountId = (): string => useSession.getState().account?.id ?? '';

  async function claimOwned(): Promise<Entitlement> {
    for (const { receipt, finish } of await store.owned().catch(storeFailed)) {
      await claimPurchase({ store: store.name, receipt });
      // Only now, so that the store refunds or redelivers a purchase that unlocked nothing.
      // If this fails the user is a member all the same, and the next check tries again.
      await finish().then(() => AsyncStorage.removeItem(BUYER_KEY), logError);
    }
    return fetchMembership();
  }

  return {
    store: store.name,
    getOffer: async () => ({ price: await store.price().catch(storeFailed) }),
    async purchase() {
      await AsyncStorage.setItem(BUYER_KEY, accountId());
      await store.buy(accountId()).catch(storeFailed);
      return claimOwned();
    },
    restore: () => store.refresh().then(claimOwned, storeFailed),
    // A payment can clear, or the app be killed, before the server hears of it.
    currentEntitlement: async () =>
      (await AsyncStorage.getItem(BUYER_KEY)) === accountId()
        ? claimOwned().catch(fetchMembership)
        : fetchMembership(),
  };
}

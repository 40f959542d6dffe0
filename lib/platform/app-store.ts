/** The App Store or Google Play, through expo-iap. */
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import type { ProductSubscription } from 'expo-iap';
import { Platform } from 'react-native';

import { MEMBERSHIP_PRODUCT as sku } from '@/core/protocol/membership';

import type { AppStore } from '../membership/store-billing';

async function product(): Promise<ProductSubscription> {
  await initConnection();
  const [found] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  if (found?.type !== 'subs') throw new Error('The store does not list the membership');
  return found;
}

/** Settles when the store's sheet closes, which it tells by events and not by its promise. */
async function buy(accountId: string): Promise<void> {
  const offerToken = (await product()).subscriptionOffers?.[0]?.offerTokenAndroid ?? '';
  const request = {
    apple: { sku, appAccountToken: accountId },
    google: {
      skus: [sku],
      obfuscatedAccountId: accountId,
      subscriptionOffers: [{ sku, offerToken }],
    },
  };
  const listeners: { remove: () => void }[] = [];
  try {
    await new Promise((resolve, reject) => {
      listeners.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
      requestPurchase({ type: 'subs', request }).catch(reject);
    });
  } catch (error) {
    const harmless = [ErrorCode.UserCancelled, ErrorCode.AlreadyOwned, ErrorCode.DeferredPayment];
    if (!harmless.includes((error as { code: ErrorCode }).code)) throw error;
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

export const appStore: AppStore | null = {
  name: Platform.OS === 'ios' ? 'apple' : 'google',
  price: async () => (await product()).displayPrice,
  buy,
  refresh: () => restorePurchases(),
  async owned() {
    await initConnection();
    return (await getAvailablePurchases())
      .filter(({ productId, purchaseState }) => productId === sku && purchaseState === 'purchased')
      .map((purchase) => ({
        receipt: purchase.purchaseToken ?? '',
        finish: () => finishTransaction({ purchase, isConsumable: false }),
      }));
  },
};

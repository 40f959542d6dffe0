import * as iap from 'expo-iap';

import { useSession } from '../account/session';
import { BILLINGS } from './billings';
import { claimPurchase, fetchMembership } from './membership';

jest.mock('./membership', () => ({ claimPurchase: jest.fn(), fetchMembership: jest.fn() }));
// A store built from expo-iap's types: the outcome of a purchase comes as an event.
jest.mock('expo-iap', () => {
  const store = { owned: [], refusal: null };
  const listen = (name) => (listener) => ((store[name] = listener), { remove: jest.fn() });
  return {
    store,
    ErrorCode: { UserCancelled: 'user-cancelled' },
    initConnection: async () => true,
    fetchProducts: async () => [{ type: 'subs', displayPrice: '¥18.00' }],
    getAvailablePurchases: jest.fn(async () => store.owned),
    finishTransaction: jest.fn(async () => undefined),
    purchaseUpdatedListener: listen('onPurchase'),
    purchaseErrorListener: listen('onError'),
    async requestPurchase({ request }) {
      if (store.refusal) return store.onError({ code: store.refusal });
      store.owned = [
        { productId: request.apple.sku, purchaseState: 'purchased', purchaseToken: 'signed' },
      ];
      store.onPurchase(store.owned[0]);
    },
  };
});

const [billing] = BILLINGS;

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(iap.store, { owned: [], refusal: null });
  useSession.setState({ account: { id: 'buyer' } });
});

test('backing out is no error, and a refusal is one', async () => {
  expect(await billing.getOffer()).toEqual({ price: '¥18.00' });
  iap.store.refusal = 'user-cancelled';
  await billing.purchase();
  iap.store.refusal = 'billing-unavailable';
  await expect(billing.purchase()).rejects.toThrow('storeFailed');
  expect(claimPurchase).not.toHaveBeenCalled();
});

test('a purchase that the server missed stays unfinished, until its own buyer is back', async () => {
  claimPurchase.mockRejectedValueOnce(new Error('offline'));
  await expect(billing.purchase()).rejects.toThrow('offline');
  useSession.setState({ account: { id: 'someone else' } });
  await billing.currentEntitlement();
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  useSession.setState({ account: { id: 'buyer' } });
  await billing.currentEntitlement();
  expect(claimPurchase.mock.calls).toEqual(Array(2).fill([{ store: 'apple', receipt: 'signed' }]));
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a purchase that the store fails to finish still counts, and is finished later', async () => {
  fetchMembership.mockResolvedValueOnce({ state: 'active' });
  iap.finishTransaction.mockRejectedValueOnce(new Error('service-disconnected'));
  expect(await billing.purchase()).toEqual({ state: 'active' });
  await billing.currentEntitlement();
  expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
});

test('after a try at a store that is out of reach, the server is still asked', async () => {
  iap.store.refusal = 'billing-unavailable';
  await expect(billing.purchase()).rejects.toThrow('storeFailed');
  iap.getAvailablePurchases.mockRejectedValueOnce(new Error('billing-unavailable'));
  fetchMembership.mockResolvedValueOnce({ state: 'active' });
  expect(await billing.currentEntitlement()).toEqual({ state: 'active' });
});

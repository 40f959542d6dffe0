import type { StoreName } from '@/core/protocol/membership';

/** A subscription as its store sees it now. A refund moves both times into the past. */
export interface Subscription {
  /** The same through every renewal. */
  id: string;
  paidUntil: number;
  /** Later than `paidUntil` while the store retries a failed payment. */
  graceUntil: number;
}

export interface Store {
  /** Throws an `ApiFailure` if the receipt is not for our membership. */
  verify(receipt: string, userId: string): Promise<Subscription>;
  /** Asks again, for a store where subscriptions renew and are refunded. */
  recheck?(id: string): Promise<Subscription>;
}

export type Stores = Partial<Record<StoreName, Store>>;

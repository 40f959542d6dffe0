import type { Entitlement, StoreName } from '@/core/protocol/membership';

export interface Offer {
  /** A month's price as the store writes it. Null in the sandbox, which charges nothing. */
  price: string | null;
}

/** A way to buy the membership. The server verifies each purchase, and its answer is what counts. */
export interface Billing {
  store: StoreName;
  getOffer(): Promise<Offer>;
  /** If the user backs out, the entitlement is as it was. */
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

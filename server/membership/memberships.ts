import { setTimeout } from 'node:timers/promises';

import { milliseconds } from 'date-fns/milliseconds';

import { NO_ENTITLEMENT } from '@/core/protocol/membership';
import type { Entitlement, Receipt, StoreName } from '@/core/protocol/membership';

import type { Database } from '../database/database';
import type { Tables } from '../database/schema';
import { ApiFailure } from '../failures';
import type { Stores, Subscription } from './store';

type Purchase = Tables['purchase'];

/** How long a store's answer is trusted: while paid it can only be refunded, after that renewed. */
const TRUSTED_MS = { paid: milliseconds({ hours: 1 }), lapsed: milliseconds({ minutes: 5 }) };
const STORE_TIMEOUT_MS = 6000;

function isStale({ paidUntil, checkedAt }: Purchase, now: number): boolean {
  return checkedAt < paidUntil
    ? now >= Math.min(paidUntil, checkedAt + TRUSTED_MS.paid)
    : now >= checkedAt + TRUSTED_MS.lapsed;
}

function entitlementOf(subscriptions: Subscription[], now: number): Entitlement {
  if (subscriptions.length === 0) return NO_ENTITLEMENT;
  const paidUntil = Math.max(...subscriptions.map((each) => each.paidUntil));
  if (paidUntil > now) return { state: 'active', expiresAt: new Date(paidUntil).toISOString() };
  const end = Math.max(paidUntil, ...subscriptions.map((each) => each.graceUntil));
  return { state: end > now ? 'grace' : 'expired', expiresAt: new Date(end).toISOString() };
}

/** A store's answer, or an `ApiFailure` in good time. */
async function answerOf(asking: Promise<Subscription>): Promise<Subscription> {
  const failed = (how: string): never => {
    throw new ApiFailure('storeFailed', `The store failed: ${how}`);
  };
  const answer = await Promise.race([
    asking,
    setTimeout(STORE_TIMEOUT_MS, null, { ref: false }),
  ]).catch((error: unknown) => {
    if (error instanceof ApiFailure) throw error;
    const { httpStatusCode, status = httpStatusCode } = error as Record<string, number | undefined>;
    return failed(`status ${status ?? 'unknown'}`);
  });
  return answer ?? failed('no answer in time');
}

/** Who is a member, by what the stores say of their purchases. */
export class Memberships {
  constructor(
    private readonly db: Database,
    private readonly stores: Stores,
    private readonly logFailure: (message: string) => void,
  ) {}

  storeNames(): StoreName[] {
    return Object.keys(this.stores) as StoreName[];
  }

  async of(userId: string): Promise<Entitlement> {
    const purchases = await this.db
      .selectFrom('purchase')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    // What a trial gave away is worth nothing once its sandbox is off.
    const trusted = purchases.filter(({ store }) => store in this.stores);
    return entitlementOf(await Promise.all(trusted.map((each) => this.current(each))), Date.now());
  }

  async claim(userId: string, { store, receipt }: Receipt): Promise<Entitlement> {
    const asking = this.stores[store]?.verify(receipt, userId);
    if (asking === undefined)
      throw new ApiFailure('forbidden', `This server takes no ${store} purchases`);
    await this.save({ ...(await answerOf(asking)), store, userId });
    return this.of(userId);
  }

  /** A purchase stays with the account that first claimed it. */
  private async save(purchase: Omit<Purchase, 'checkedAt'>): Promise<void> {
    const row = { ...purchase, checkedAt: Date.now() };
    await this.db
      .insertInto('purchase')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'id'])
          .doUpdateSet(row)
          .where('purchase.userId', '=', row.userId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiFailure('purchaseTaken', 'This purchase belongs to another account'),
      );
  }

  /** While a store is down, its last answer stands. */
  private async current(purchase: Purchase): Promise<Subscription> {
    const store = this.stores[purchase.store];
    if (store?.recheck === undefined || !isStale(purchase, Date.now())) return purchase;
    const latest = await answerOf(store.recheck(purchase.id)).catch((error: unknown) => {
      this.logFailure((error as ApiFailure).message);
      return purchase;
    });
    await this.save({ ...purchase, ...latest });
    return latest;
  }
}

import { z } from 'zod';

export const entitlementSchema = z.object({
  state: z.enum(['none', 'active', 'grace', 'expired']),
  /** When access ends or ended. During grace, the end of the grace period. */
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { state: 'none', expiresAt: null };

const storeNameSchema = z.enum(['apple', 'google', 'sandbox']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** The stores whose purchases a server accepts. */
export const storesSchema = z.object({ stores: z.array(storeNameSchema) });

export const receiptSchema = z.object({
  store: storeNameSchema,
  /** Apple's signed transaction, Google's purchase token, or the sandbox's entitlement as JSON. */
  receipt: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export function hasAccess({ state }: Entitlement): boolean {
  return state === 'active' || state === 'grace';
}

/** What an earlier answer amounts to now. */
export function entitlementNow(known: Entitlement): Entitlement {
  const hasLapsed = known.expiresAt !== null && Date.parse(known.expiresAt) <= Date.now();
  return hasLapsed ? { ...known, state: 'expired' } : known;
}

/** The monthly subscription's id in both stores. */
export const MEMBERSHIP_PRODUCT = 'membership.monthly';

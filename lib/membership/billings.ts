import { appStore } from '../platform/app-store';
import type { Billing } from './billing';
import { sandboxBilling } from './sandbox-billing';
import { storeBilling } from './store-billing';

/** This device's ways to pay, its own store first. */
export const BILLINGS: [Billing, ...Billing[]] =
  appStore === null ? [sandboxBilling] : [storeBilling(appStore), sandboxBilling];

/** At launch, sign-in and reconnection: asks the server, after handing it any purchase that it missed. */
export function confirmMembership(): void {
  void Promise.allSettled([BILLINGS[0].currentEntitlement()]);
}

import { readFileSync } from 'node:fs';

import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';

import { MEMBERSHIP_PRODUCT } from '@/core/protocol/membership';

import { ApiFailure } from '../failures';
import type { AppleSettings } from '../settings';
import type { Store, Subscription } from './store';

interface Connection {
  environment: Environment;
  client: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

/** App Review and TestFlight buy in Apple's sandbox, against the production server. */
export function connectToApple(settings: AppleSettings, bundleId: string): Connection[] {
  const key = readFileSync(settings.APPLE_KEY_FILE, 'utf8');
  const roots = [readFileSync(settings.APPLE_ROOT_FILE)];
  return [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    environment,
    client: new AppStoreServerAPIClient(
      key,
      settings.APPLE_KEY_ID,
      settings.APPLE_ISSUER_ID,
      bundleId,
      environment,
    ),
    // Revocation checks are off: each receipt is confirmed with Apple's server anyway.
    verifier: new SignedDataVerifier(roots, false, environment, bundleId, settings.APPLE_APP_ID),
  }));
}

async function readSubscription(
  { environment, client, verifier }: Connection,
  originalId: string,
): Promise<Subscription> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalId);
  const latest = groups
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === originalId);
  const { expiresDate = 0, revocationDate = Infinity } = await verifier.verifyAndDecodeTransaction(
    latest?.signedTransactionInfo ?? '',
  );
  const paidUntil = Math.min(expiresDate, revocationDate);
  const { gracePeriodExpiresDate: graceUntil = paidUntil } =
    latest?.status === Status.BILLING_GRACE_PERIOD
      ? await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '')
      : {};
  return { id: `${environment} ${originalId}`, paidUntil, graceUntil };
}

export function appleStore(connections: Connection[]): Required<Store> {
  return {
    // The receipt is a signed transaction, since a bare transaction id could be guessed.
    async verify(receipt) {
      for (const connection of connections) {
        const transaction = await connection.verifier
          .verifyAndDecodeTransaction(receipt)
          .catch(() => null);
        if (transaction?.productId === MEMBERSHIP_PRODUCT)
          return readSubscription(connection, transaction.originalTransactionId ?? '');
      }
      throw new ApiFailure('invalid', 'Not a membership that Apple signed');
    },
    recheck(id) {
      const [name, originalId = ''] = id.split(' ') as [Environment, string?];
      const connection = connections.find(({ environment }) => environment === name);
      if (connection === undefined) throw new Error('Unknown App Store environment');
      return readSubscription(connection, originalId);
    },
  };
}

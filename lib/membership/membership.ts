/** The server's last word on the signed-in account's membership, kept for launches offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosResponse } from 'axios';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { entitlementNow, entitlementSchema, NO_ENTITLEMENT } from '@/core/protocol/membership';
import type { Entitlement, Receipt } from '@/core/protocol/membership';

import { useSession } from '../account/session';
import { api } from '../api/client';

interface LastAnswer {
  accountId?: string;
  entitlement: Entitlement;
}

const useLastAnswer = create<LastAnswer>()(
  persist(() => ({ entitlement: NO_ENTITLEMENT }), {
    name: 'membership',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function remember({ config, data }: AxiosResponse): Entitlement {
  const entitlement = entitlementSchema.parse(data);
  useLastAnswer.setState({ accountId: config.accountId, entitlement });
  return entitlement;
}

export async function fetchMembership(): Promise<Entitlement> {
  return remember(await api.get('/membership'));
}

export async function claimPurchase(receipt: Receipt): Promise<Entitlement> {
  return remember(await api.post('/membership/purchases', receipt));
}

/** Asks the server. Offline or signed out, the last answer stands. */
export function checkMembership(): void {
  void Promise.allSettled([fetchMembership()]);
}

export function useMembership(): Entitlement {
  const { account } = useSession();
  const { accountId, entitlement } = useLastAnswer();
  return account !== null && account.id === accountId
    ? entitlementNow(entitlement)
    : NO_ENTITLEMENT;
}

import { useCallback, useEffect, useState } from 'react';

import { storesSchema } from '@/core/protocol/membership';

import { openApi } from '../api/client';
import { failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import type { Billing, Offer } from './billing';
import { BILLINGS } from './billings';

export interface OpenShop {
  status: 'open';
  billing: Billing;
  offer: Offer;
}
type Shop =
  OpenShop | { status: 'loading' | 'closed' } | { status: 'failed'; failure: FailureCode };

async function findShop(): Promise<Shop> {
  const { stores } = storesSchema.parse((await openApi.get('/membership/stores')).data);
  const billing = BILLINGS.find(({ store }) => stores.includes(store));
  return billing === undefined
    ? { status: 'closed' }
    : { status: 'open', billing, offer: await billing.getOffer() };
}

/** The first way to pay that both this device and the server have. */
export function useShop(): [Shop, reload: () => void] {
  const [shop, setShop] = useState<Shop>({ status: 'loading' });
  const reload = useCallback(() => {
    setShop({ status: 'loading' });
    findShop().then(setShop, (error: unknown) =>
      setShop({ status: 'failed', failure: failureOf(error) }),
    );
  }, []);
  useEffect(reload, [reload]);
  return [shop, reload];
}

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { rootCertificates } from 'node:tls';

import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher } from '@googleapis/androidpublisher';

import { MEMBERSHIP_PRODUCT } from '@/core/protocol/membership';
import { onEachDatabase, setClock, testDatabase } from '@/testing/backend';
import { scratchFolder } from '@/testing/helpers';
import { startLoopback } from '@/testing/loopback';

import { appleStore, connectToApple } from './apple-store';
import { googleStore } from './google-store';

const DAY = 86_400_000;
const APP = 'app.example';
const KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

// Apple's library reads data of its local-testing environment without a signature.
const environment = Environment.LOCAL_TESTING;
const unsigned = (payload) =>
  [{ alg: 'ES256' }, { bundleId: APP, environment, ...payload }, '']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');

function loopbackAppleClient(url) {
  class Client extends AppStoreServerAPIClient {
    makeFetchRequest(path, _, method, body, headers) {
      return fetch(url + path, { method, body, headers });
    }
  }
  return new Client(KEY, 'key', 'issuer', APP, environment);
}

/** Each store's receipt, and its server's answer for a subscription in some phase. */
const STORES = {
  apple: {
    connect: (url) =>
      appleStore([
        {
          environment,
          client: loopbackAppleClient(url),
          verifier: new SignedDataVerifier([], false, environment, APP),
        },
      ]),
    receipt: (id, productId) => unsigned({ originalTransactionId: id, productId }),
    path: (id) => `/inApps/v1/subscriptions/${id}`,
    answer({ id, phase, until }) {
      const latest = {
        originalTransactionId: id,
        status: { paid: 1, grace: 4, refunded: 5 }[phase],
        signedTransactionInfo: unsigned({
          expiresDate: phase === 'grace' ? Date.now() - 1 : until,
          revocationDate: phase === 'refunded' ? Date.now() - 1 : undefined,
        }),
        signedRenewalInfo: unsigned({ gracePeriodExpiresDate: until }),
      };
      return { data: [{ lastTransactions: [latest] }] };
    },
  },
  google: {
    connect: (rootUrl) =>
      googleStore(
        androidpublisher({
          version: 'v3',
          rootUrl,
          fetchImplementation: fetch,
          noProxy: [rootUrl],
        }),
        APP,
      ),
    receipt: (id) => id,
    path: (id) => `/androidpublisher/v3/applications/${APP}/purchases/subscriptionsv2/tokens/${id}`,
    answer: ({ phase, until, productId }) => ({
      subscriptionState: `SUBSCRIPTION_STATE_${{ paid: 'ACTIVE', grace: 'IN_GRACE_PERIOD', refunded: 'EXPIRED' }[phase]}`,
      lineItems: [{ productId, expiryTime: new Date(until).toISOString() }],
    }),
  },
};

let shop;
beforeAll(async () => (shop = await startLoopback()));
afterAll(() => shop.stop());
afterEach(() => jest.restoreAllMocks());

onEachDatabase((database) => {
  describe.each(Object.entries(STORES))('%s', (store, { connect, receipt, path, answer }) => {
    let backend, user, subscription;
    const claim = (by = user) =>
      by.http.post('/membership/purchases', {
        store,
        receipt: receipt(subscription.id, subscription.productId),
      });
    async function stateAfter(days, change = {}) {
      setClock(Date.now() + days * DAY);
      Object.assign(subscription, change);
      Object.assign(
        user,
        (await backend.http.post('/auth/refresh', { refreshToken: user.refreshToken })).data,
      );
      return (
        await backend.http.get('/membership', {
          headers: { authorization: `Bearer ${user.accessToken}` },
        })
      ).data.state;
    }

    beforeAll(
      async () => (backend = await database.start({ stores: { [store]: connect(shop.url) } })),
    );
    beforeEach(async () => {
      user = await backend.signUp();
      subscription = {
        id: randomUUID(),
        productId: MEMBERSHIP_PRODUCT,
        phase: 'paid',
        until: Date.now() + 30 * DAY,
      };
      shop.respond = ({ url }) =>
        url === path(subscription.id) ? { body: answer(subscription) } : { status: 404, body: {} };
    });

    test('a purchase renews, falls into grace, recovers and is refunded', async () => {
      const { until } = subscription;
      expect((await claim()).data).toEqual({
        state: 'active',
        expiresAt: new Date(until).toISOString(),
      });
      expect(await stateAfter(31, { until: until + 30 * DAY })).toBe('active');
      expect(await stateAfter(30, { phase: 'grace', until: until + 40 * DAY })).toBe('grace');
      expect(await stateAfter(1, { phase: 'paid', until: until + 60 * DAY })).toBe('active');
      expect(await stateAfter(1, { phase: 'refunded' })).toBe('expired');
    });

    test('one purchase unlocks one account', async () => {
      const replies = await Promise.all([user, await backend.signUp()].map((by) => claim(by)));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('another product unlocks nothing', async () => {
      subscription.productId = 'stickers';
      expect((await claim()).status).toBe(400);
    });

    test('while the store is down, what was paid for stands', async () => {
      await claim();
      shop.respond = () => ({ status: 503, body: {} });
      expect((await claim()).data.error).toBe('storeFailed');
      expect(await stateAfter(10)).toBe('active');
      expect(await stateAfter(21)).toBe('expired');
    });
  });
});

describe('a server for the public', () => {
  const { write } = scratchFolder();
  const database = testDatabase();

  test('refuses sandbox purchases, and receipts that Apple did not sign', async () => {
    const settings = {
      APPLE_KEY_FILE: write('key.p8', KEY),
      APPLE_ROOT_FILE: write('root.cer', rootCertificates[0]),
      APPLE_APP_ID: 1,
    };
    const connections = connectToApple(settings, APP).map((each) => ({
      ...each,
      client: loopbackAppleClient(shop.url),
    }));
    const user = await (
      await database.start({ stores: { apple: appleStore(connections) } })
    ).signUp();
    const receipt = unsigned({
      environment: 'Production',
      originalTransactionId: '1',
      productId: MEMBERSHIP_PRODUCT,
    });
    expect(
      (await user.http.post('/membership/purchases', { store: 'apple', receipt })).status,
    ).toBe(400);
    expect((await user.setMembership('active')).status).toBe(403);
    expect((await user.http.get('/membership')).data.state).toBe('none');
  });
});

import axios from 'axios';

import { testDatabase } from '@/testing/backend';

import { authorize } from './authorize';
import { failureOf } from './failure';

const onSignedOut = jest.fn();
const database = testDatabase();
let backend, anonymous, client, session, refreshes;

beforeAll(async () => (backend = await database.start()));
beforeEach(async () => {
  session = { ...(await backend.signUp()), accessToken: 'lapsed' };
  refreshes = 0;
  [anonymous, client] = [0, 1].map(() => axios.create({ baseURL: backend.address, proxy: false }));
  anonymous.interceptors.request.use((config) => (refreshes++, config));
  authorize(
    client,
    anonymous,
    {
      read: async () => session,
      write: async (next) => void (session = next),
    },
    onSignedOut.mockClear(),
  );
});

const outcome = (config = {}) =>
  client.get('/membership', config).then(({ status }) => status, failureOf);

test('many requests that meet a 401 share one refresh', async () => {
  expect(await Promise.all(Array.from({ length: 12 }, () => outcome()))).toEqual(
    Array(12).fill(200),
  );
  expect(refreshes).toBe(1);
});

test('a download refreshes the token too, and a wrong password does not', async () => {
  expect(await outcome({ responseType: 'arraybuffer' })).toBe(200);
  const deleting = client.post('/auth/delete-account', { password: 'not the one' });
  expect(await deleting.catch(failureOf)).toBe('wrongPassword');
  expect(refreshes).toBe(1);
});

test('a rejected refresh signs the user out, and says so', async () => {
  session.refreshToken = 'revoked';
  expect(await outcome()).toBe('signedOut');
  expect(session).toBeNull();
  expect(onSignedOut).toHaveBeenCalledTimes(1);
});

test('a refresh whose reply is lost does not', async () => {
  const loss = anonymous.interceptors.response.use(() =>
    Promise.reject(new axios.AxiosError('Network Error')),
  );
  expect(await outcome()).toBe('offline');
  anonymous.interceptors.response.eject(loss);
  expect(await outcome()).toBe(200);
});

test("one account's request is never repeated as another's", async () => {
  const other = await backend.signUp();
  anonymous.interceptors.response.use((response) => ((session = other), response));
  expect(await outcome()).toBe('signedOut');
  expect(session).toBe(other);
});

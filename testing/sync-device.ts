/** A device as sync sees it: its own SQLite, files, clock and connection to the real server. */
import { Failure } from '@/lib/api/failure';
import { migrate } from '@/lib/storage/migrate';
import { switchOwner } from '@/lib/storage/owner';
import { exchangeRecords } from '@/lib/sync/exchange';
import { prepareToJoin } from '@/lib/sync/joining';
import { Replica } from '@/lib/sync/replica';
import { openNodeDatabase } from '@/tools/sqlite/node-database';

export const DAY = 86_400_000;

/** The true time, and the skew of whichever device is acting. The server's has none. */
export const clock = { now: 0, skew: 0 };

export function runOnTestClock() {
  const realNow = Date.now;
  beforeAll(() => {
    clock.now = realNow();
    Date.now = () => clock.now + clock.skew;
  });
  afterAll(() => void (Date.now = realNow));
}

async function withSkew(skew, act) {
  const before = clock.skew;
  clock.now += 10;
  clock.skew = skew;
  try {
    return await act();
  } finally {
    clock.skew = before;
  }
}

/** Sends as the user, whose access token runs out as the test's days pass. */
function senderFor(backend, user) {
  const request = (config) =>
    backend.http.request({
      ...config,
      headers: { ...config.headers, authorization: `Bearer ${user.accessToken}` },
    });
  return (config) =>
    withSkew(0, async () => {
      let reply = await request(config);
      if (reply.status === 401) {
        Object.assign(
          user,
          (await backend.http.post('/auth/refresh', { refreshToken: user.refreshToken })).data,
        );
        reply = await request(config);
      }
      if (reply.status !== 200) throw new Failure(reply.data.error);
      return reply.data;
    });
}

export async function newDevice(backend, user, skew = 0) {
  const db = openNodeDatabase(':memory:');
  await migrate(db);
  const device = {
    db,
    skew,
    user,
    async signIn(next) {
      device.user = next;
      await prepareToJoin(db, next.account.id);
      await switchOwner(db, next.account.id);
    },
    replica: (database = db) => new Replica(database, device.user.account.id),
    send: (config) => senderFor(backend, device.user)(config),
    edit(write) {
      clock.now += 1000;
      return withSkew(device.skew, () => write(db));
    },
    sync: ({ send = device.send, database = db } = {}) =>
      withSkew(device.skew, () => exchangeRecords(device.replica(database), send, () => undefined)),
  };
  if (user) {
    await device.signIn(user);
    await device.sync();
  }
  return device;
}

import fc from 'fast-check';

import { removeOldTombstones } from '@/server/sync/tombstones';
import { onEachDatabase } from '@/testing/backend';
import { clock, DAY, newDevice, runOnTestClock } from '@/testing/sync-device';

import { addToHistory, readHistory, removeFromHistory } from '../search/history';
import { nameId } from '../storage/ids';

const KEYS = ['uno', 'dos', 'tres', 'cuatro'];
const key = fc.constantFrom(...KEYS);
const skew = fc.constantFrom(0, 90_000, -90_000, 365 * DAY, -365 * DAY);
const step = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), on: fc.nat(2), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('edit', 8, { key }),
    step('remove', 3, { key }),
    step('sync', 4),
    step('loseReply', 3, { after: fc.nat(1) }),
    step('restart', 3, { after: fc.nat(10) }),
    step('editDuringSync', 3, { key, after: fc.nat(10) }),
    step('setClock', 1, { skew }),
    step('stayAway', 1),
  ),
  { minLength: 15, maxLength: 40 },
);

class Interruption extends Error {}
const interrupt = () => Promise.reject(new Interruption());
const survive = (syncing) => syncing.catch((error) => expect(error).toBeInstanceOf(Interruption));

/** `act` runs once, between the end of one call and its caller hearing of it. */
function afterCalls(count, call, act) {
  return async (...args) => {
    const result = await call(...args);
    if (count-- === 0) await act();
    return result;
  };
}

/** Plays steps on devices, and keeps each key's writes in the order in which they truly happened. */
function newWorld(serverDb) {
  const keys = Object.fromEntries(
    KEYS.map((name) => [name, { writes: [], isOrderKnowable: true }]),
  );
  const syncAround = (device, after, act) =>
    device.sync({ database: { all: afterCalls(after, device.db.all, act) } });
  const world = {
    keys,
    hasPurged: false,
    edit(device, { key }) {
      const value = `${key} ${keys[key].writes.length}`;
      keys[key].writes.push(value);
      return device.edit((db) => addToHistory(db, key, value));
    },
    remove(device, { key }) {
      keys[key].writes.push(undefined);
      return device.edit((db) => removeFromHistory(db, nameId(key)));
    },
    sync: (device) => device.sync(),
    loseReply: (device, { after }) =>
      survive(device.sync({ send: afterCalls(after, device.send, interrupt) })),
    restart: (device, { after }) => survive(syncAround(device, after, interrupt)),
    async editDuringSync(device, { key, after }) {
      await world.edit(device, { key });
      await syncAround(device, after, () => world.edit(device, { key }));
    },
    async setClock(device, { skew }) {
      // Nothing can tell when an edit was made if the clock is set before the next sync.
      const undated = await device.db.all('SELECT id FROM record WHERE editedAt IS NOT NULL');
      for (const name of KEYS)
        if (undated.some(({ id }) => id === nameId(name))) keys[name].isOrderKnowable = false;
      device.skew = skew;
    },
    stayAway() {
      clock.now += 31 * DAY;
      world.hasPurged = true;
      return removeOldTombstones(serverDb);
    },
  };
  return world;
}

runOnTestClock();

onEachDatabase((database) => {
  let backend, serverDb;
  beforeAll(async () => {
    backend = await database.start();
    serverDb = await database.connect();
  });

  test.each([1, 2, 3, 4])(
    'three unreliable devices converge on the last writes (seed %i)',
    async (seed) => {
      const converges = async (skews, plan) => {
        clock.now += DAY;
        const user = await backend.signUp();
        const devices = [];
        for (const each of skews) devices.push(await newDevice(backend, user, each));
        const world = newWorld(serverDb);
        for (const { type, on, ...fields } of plan) await world[type](devices[on], fields);
        for (const device of [...devices, ...devices]) await device.sync();

        const [first, ...others] = await Promise.all(
          devices.map(async ({ db }) =>
            Object.fromEntries((await readHistory(db)).map(({ query, gloss }) => [query, gloss])),
          ),
        );
        expect(others).toEqual([first, first]);
        for (const device of devices)
          expect(await device.replica().backlog()).toEqual({ pending: 0, refused: 0 });
        for (const [name, { writes, isOrderKnowable }] of Object.entries(world.keys)) {
          // An unsent edit outlives a deletion whose tombstone is gone.
          const isExact = isOrderKnowable && !(world.hasPurged && writes.at(-1) === undefined);
          expect(isExact ? [writes.at(-1)] : [...writes, undefined]).toContain(first[name]);
        }
      };
      await fc.assert(fc.asyncProperty(fc.tuple(skew, skew, skew), steps, converges), {
        seed,
        numRuns: 6,
        endOnFailure: true,
      });
    },
  );
});

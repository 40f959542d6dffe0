import { randomUUID } from 'node:crypto';

import { PAGE_RECORDS } from '@/core/protocol/sync';
import { onEachDatabase } from '@/testing/backend';

import { RECORD_QUOTA_BYTES } from './push';

const lookup = (query, fields = {}) => ({
  kind: 'history',
  id: randomUUID(),
  updatedAt: new Date().toISOString(),
  deleted: false,
  data: { query, gloss: '' },
  ...fields,
});
const secondsAgo = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();
const push = async ({ http }, ...records) => (await http.post('/sync/push', { records })).data;
const pull = async ({ http }, since = '') =>
  (await http.get('/sync/pull', { params: { since } })).data;

onEachDatabase((database) => {
  let backend, user;
  beforeAll(async () => void (backend = await database.start()));
  beforeEach(async () => void (user = await backend.signUp()));

  test("no account reads, changes or deletes another's records", async () => {
    const mine = lookup('mío', { updatedAt: secondsAgo(60) });
    await push(user, mine);
    const other = await backend.signUp();
    expect((await pull(other, '0')).records).toEqual([]);
    await push(other, lookup('', { id: mine.id, deleted: true, userId: user.account.id }));
    expect((await pull(user)).records).toEqual([mine]);
    expect((await backend.http.get('/sync/pull')).status).toBe(401);
    expect((await backend.http.post('/sync/push', { records: [] })).status).toBe(401);
  });

  test('the later write wins in any order, and sending twice changes nothing', async () => {
    const id = randomUUID();
    const [early, middle, late] = [30, 20, 10].map((age) =>
      lookup(`${age}`, { id, updatedAt: secondsAgo(age) }),
    );
    await push(user, middle, late, early);
    const { records, cursor } = await pull(user);
    expect(records).toEqual([late]);
    expect((await push(user, late, early)).refused).toEqual([]);
    expect(await pull(user, cursor)).toMatchObject({ records: [], cursor });
  });

  test('a write dated a year ahead does not beat later ones', async () => {
    const ahead = lookup('futuro', { updatedAt: secondsAgo(-365 * 86_400) });
    await push(user, ahead);
    const later = lookup('ahora', { id: ahead.id, updatedAt: secondsAgo(-1) });
    await push(user, later);
    expect((await pull(user)).records).toEqual([later]);
  });

  test('bad records are named, and the rest of their page is saved', async () => {
    const good = lookup("'); DROP TABLE record; --\0");
    const bad = [
      null,
      lookup('a', { kind: '__proto__' }),
      lookup('a', { id: 'x' }),
      lookup('a', { updatedAt: 'ayer' }),
      lookup('a', { data: null }),
      lookup('a'.repeat(501)),
    ];
    const { refused } = await push(user, ...bad, good);
    expect(refused.map(({ index }) => index)).toEqual([...bad.keys()]);
    expect(refused.at(-1).message).toMatch(/^query: .*500/);
    expect((await pull(user)).records).toEqual([good]);
  });

  test('malformed and oversize requests get a clear refusal', async () => {
    const json = {
      headers: { 'content-type': 'application/json' },
      transformRequest: (body) => body,
    };
    const replies = [
      await user.http.post('/sync/push', '{"records": [', json),
      await user.http.post('/sync/push', { records: 'todo' }),
      await user.http.post('/sync/push', { records: Array(PAGE_RECORDS + 1).fill(0) }),
      await user.http.get('/sync/pull?since=2027-01-01T00:00:00Z'),
      await user.http.get(`/sync/pull?since=${'9'.repeat(30)}`),
    ];
    for (const reply of replies)
      expect(reply).toMatchObject({ status: 400, data: { error: 'invalid' } });
    // The refusal comes on the declared length, without waiting for the body.
    const huge = await user.http.post(
      '/sync/push',
      {},
      { headers: { 'content-length': 2_000_000 } },
    );
    expect(huge).toMatchObject({ status: 413, data: { error: 'tooLarge' } });
    expect(backend.log).toEqual([]);
  });

  test('a full account takes deletions, which make room', async () => {
    const old = lookup('x'.repeat(400), { updatedAt: secondsAgo(60) });
    await push(user, old);
    const db = await database.connect();
    await db
      .updateTable('syncHead')
      .set({ size: RECORD_QUOTA_BYTES })
      .where('userId', '=', user.account.id)
      .execute();
    expect((await push(user, lookup('más'))).refused).toEqual([
      { index: 0, message: expect.stringContaining('full') },
    ]);
    expect(
      (await push(user, lookup('', { id: old.id, deleted: true }), lookup('más'))).refused,
    ).toEqual([]);
  });

  test('no pull skips a record while many pushes are under way', async () => {
    // SQLite serves one server only.
    const second = database.engine === 'PostgreSQL' ? await database.start() : backend;
    const clients = [backend, second].map(({ address }) => ({
      http: user.http.create({ baseURL: address }),
    }));
    const sent = [];
    let isPushing = true;
    const pushing = Promise.all(
      Array.from({ length: 6 }, async (_, writer) => {
        for (let round = 0; round < 15; round++) {
          // Long and short transactions, so that they would commit out of order if they could.
          const records = Array.from({ length: (writer + round) % 3 === 0 ? 100 : 1 }, () =>
            lookup('a'),
          );
          sent.push(...records.map(({ id }) => id));
          await push(clients[writer % 2], ...records);
        }
      }),
    ).finally(() => (isPushing = false));

    const seen = [];
    for (let cursor = '', turn = 0, isDone = false; !isDone; turn++) {
      const wasPushing = isPushing;
      const page = await pull(clients[turn % 2], cursor);
      seen.push(...page.records.map(({ id }) => id));
      cursor = page.cursor;
      isDone = !wasPushing && !page.more;
    }
    await pushing;
    expect(seen.sort()).toEqual(sent.sort());
  });
});

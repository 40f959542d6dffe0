import { onEachDatabase, setClock, testDatabase } from '@/testing/backend';
import { completion, never, startModel } from '@/testing/loopback';

const HOUR = 3_600_000;
const input = { text: 'Mi diario secreto', from: 'es', to: 'zh', style: 'casual', engine: 'ai' };

let model;
beforeAll(async () => (model = await startModel()));
afterAll(() => model.stop());
beforeEach(() => model.answer({ translation: '我的秘密日记' }));
afterEach(() => jest.restoreAllMocks());

async function member(backend) {
  const user = await backend.signUp();
  await user.setMembership('active');
  return user;
}

const call = (user, body = {}, config = {}) =>
  user.http.post('/ai/translate', { input, ...body }, config);

onEachDatabase((database) => {
  let backend, db;
  beforeAll(async () => {
    backend = await database.start({ env: model.env });
    db = await database.connect();
  });

  const used = async ({ account }) =>
    (
      await db
        .selectFrom('aiUsage')
        .select('count')
        .where('userId', '=', account.id)
        .executeTakeFirst()
    )?.count ?? 0;
  const setUsed = ({ account }, count) =>
    db.updateTable('aiUsage').set({ count }).where('userId', '=', account.id).execute();
  async function moveClock(time) {
    setClock(time);
    await db
      .updateTable('token')
      .set({ expiresAt: Date.now() + HOUR })
      .execute();
  }

  test('members and those in grace are answered, and nobody else', async () => {
    const user = await backend.signUp();
    const statuses = [(await call(backend)).status, (await call(user)).status];
    for (const state of ['active', 'grace', 'expired']) {
      await user.setMembership(state);
      statuses.push((await call(user)).status);
    }
    expect(statuses).toEqual([401, 402, 200, 200, 402]);
  });

  test('exactly 300 of many requests at once, to two servers, are answered', async () => {
    const user = await member(backend);
    const addresses = [backend.address, (await database.start({ env: model.env })).address];
    const replies = await Promise.all(
      Array.from({ length: 320 }, (_, i) =>
        call(user, {}, { baseURL: addresses[i % 2], headers: { 'x-stand-in': 'sample' } }),
      ),
    );
    expect(
      [200, 429].map((wanted) => replies.filter(({ status }) => status === wanted).length),
    ).toEqual([300, 20]);
    await user.setMembership('expired');
    expect((await call(user)).status).toBe(402);
  });

  test.each([
    ['Asia/Shanghai', '2030-01-10T15:00:00Z', '2030-01-10T16:00:00.000Z'],
    ['Europe/Madrid', '2030-03-30T23:30:00Z', '2030-03-31T22:00:00.000Z'],
    ['GMT+8', '2030-01-10T15:00:00Z', '2030-01-10T16:00:00.000Z'],
    ['GMT-0330', '2030-01-10T15:00:00Z', '2030-01-11T03:30:00.000Z'],
    ['Etc/Unknown', '2030-01-10T15:00:00Z', '2030-01-11T00:00:00.000Z'],
  ])('the limit lifts at midnight in %s', async (timeZone, now, midnight) => {
    setClock(now);
    const user = await member(backend);
    await call(user, { timeZone });
    await setUsed(user, 300);
    expect((await call(user, { timeZone })).data).toMatchObject({
      error: 'dailyLimit',
      retryAt: midnight,
    });
    await moveClock(midnight);
    expect((await call(user, { timeZone })).status).toBe(200);
  });

  test('changing time zone wins nothing', async () => {
    setClock('2030-01-10T14:30:00Z');
    const user = await member(backend);
    await call(user, { timeZone: 'Asia/Shanghai' });
    await setUsed(user, 300);
    await moveClock('2030-01-10T15:30:00Z');
    expect((await call(user, { timeZone: 'Asia/Tokyo' })).status).toBe(429);
    await moveClock('2030-01-10T16:30:00Z');
    expect((await call(user, { timeZone: 'Asia/Bangkok' })).status).toBe(200);
    await setUsed(user, 300);
    await moveClock('2030-01-10T17:30:00Z');
    expect((await call(user, { timeZone: 'Asia/Bangkok' })).status).toBe(429);
  });

  test('bad input, a failed call, one with no engine and one that is abandoned are not counted', async () => {
    const user = await member(backend);
    expect((await call(user, { input: { ...input, text: 'a'.repeat(5001) } })).status).toBe(400);
    const bare = await database.start({ standIn: undefined });
    expect((await call(user, {}, { baseURL: bare.address })).data.error).toBe('noEngine');
    model.respond = () => ({ status: 500, body: {} });
    expect((await call(user)).status).toBe(502);
    expect(await used(user)).toBe(0);

    const leaving = new AbortController();
    model.respond = () => (leaving.abort(), never());
    await expect(call(user, {}, { signal: leaving.signal })).rejects.toThrow('canceled');
    while ((await used(user)) > 0) await new Promise((resolve) => setTimeout(resolve, 10));
  });
});

describe('the model', () => {
  const database = testDatabase();
  let backend, user;
  beforeAll(async () => {
    backend = await database.start({ env: { ...model.env, MODEL_KEY: 'key' } });
    user = await member(backend);
  });

  test("gets a chat completion request with a schema, and the learner's text only as data", async () => {
    expect((await call(user)).data).toEqual({
      engine: 'model',
      output: { translation: '我的秘密日记' },
    });
    expect(model.requests.at(-1)).toMatchObject({
      method: 'POST',
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer key' },
      body: {
        model: 'tutor',
        response_format: {
          type: 'json_schema',
          json_schema: { schema: { required: ['translation'] } },
        },
      },
    });
    const { instructions, data } = model.lastQuestion();
    expect(instructions).not.toContain(input.text);
    expect(Object.values(data)).toContain(input.text);
  });

  test.each([
    ['a refusal', completion({ refusal: 'No traduzco tu diario secreto' }), 'engineRefused'],
    ['a filtered reply', completion({ content: '' }, 'content_filter'), 'engineRefused'],
    ['cut-off JSON', completion({ content: '{"translation": "secreto' }, 'length'), 'engineFailed'],
    ['prose', completion({ content: 'secreto means secret' }), 'engineFailed'],
    ['another shape', completion({ content: '{"secreto": 1}' }), 'engineFailed'],
    ['no choices', { body: { choices: [] } }, 'engineFailed'],
    [
      'a 429',
      { status: 429, body: { error: { message: 'secreto', type: 'rate_limit_error' } } },
      'engineFailed',
    ],
    ['a 503', { status: 503, body: 'secreto' }, 'engineFailed'],
  ])('that gives %s is a clear error, which quotes nothing', async (_, reply, error) => {
    model.respond = () => reply;
    const { data } = await call(user);
    expect(data.error).toBe(error);
    expect(JSON.stringify([data, backend.log])).not.toContain('secreto');
  });
});

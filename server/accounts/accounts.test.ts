import { onEachDatabase, setClock } from '@/testing/backend';

const MINUTE = 60_000;

afterEach(() => jest.restoreAllMocks());

onEachDatabase((database) => {
  let backend, http;
  beforeAll(async () => ({ http } = backend = await database.start()));

  const statusWith = async ({ accessToken }) =>
    (await http.get('/membership', { headers: { authorization: `Bearer ${accessToken}` } })).status;
  const refresh = ({ refreshToken }) => http.post('/auth/refresh', { refreshToken });

  test('an email is one account however it is typed, and no secret is stored as it is', async () => {
    const password = 'contraseña larga';
    const { data: first } = await http.post('/auth/sign-up', {
      email: ' Li.Na@Example.com ',
      password,
    });
    const again = { email: 'li.na＠example.com', password: password.normalize('NFD') };
    expect((await http.post('/auth/sign-up', again)).status).toBe(409);
    expect((await http.post('/auth/sign-in', again)).data.account).toEqual(first.account);

    const db = await database.connect();
    const stored = JSON.stringify(
      await Promise.all(
        ['account', 'token'].map((table) => db.selectFrom(table).selectAll().execute()),
      ),
    );
    for (const secret of [password, first.accessToken, first.refreshToken])
      expect(stored).not.toContain(secret);
  });

  test.each([
    [{ email: 'nobody', password: 'long enough' }],
    [{ email: 'a\u0000@example.com', password: 'long enough' }],
    [{ email: 'a@example.com', password: 'short' }],
    [{ email: 'a@example.com', password: 'x'.repeat(201) }],
    [[]],
  ])('bad credentials get a 400 (%#)', async (body) => {
    expect(await http.post('/auth/sign-up', body)).toMatchObject({
      status: 400,
      data: { error: 'invalid' },
    });
  });

  test('a wrong password and an unknown email look the same', async () => {
    const { email } = await backend.signUp();
    const [wrong, unknown] = await Promise.all(
      [email, 'nobody@example.com'].map((each) =>
        http.post('/auth/sign-in', { email: each, password: 'not the one' }),
      ),
    );
    expect(wrong.status).toBe(401);
    expect(unknown.data).toEqual(wrong.data);
  });

  test('guesses stop at ten, across servers, for a quarter of an hour', async () => {
    const { email, password } = await backend.signUp();
    const servers = [http, (await database.start()).http];
    const guesses = await Promise.all(
      Array.from({ length: 13 }, (_, i) =>
        servers[i % 2].post('/auth/sign-in', { email, password: `guess number ${i}` }),
      ),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const refused = await http.post('/auth/sign-in', { email, password });
    expect(refused.status).toBe(429);
    setClock(refused.data.retryAt);
    expect((await http.post('/auth/sign-in', { email, password })).status).toBe(200);
  });

  test('an access token lapses, and each kind of token has only its own use', async () => {
    const user = await backend.signUp();
    expect(await statusWith({ accessToken: user.refreshToken })).toBe(401);
    expect((await refresh({ refreshToken: user.accessToken })).status).toBe(401);
    setClock(Date.now() + 31 * MINUTE);
    expect(await statusWith(user)).toBe(401);
    expect(await statusWith((await refresh(user)).data)).toBe(200);
  });

  test('a device that lost the reply to a refresh is still signed in the next day', async () => {
    const user = await backend.signUp();
    await refresh(user);
    setClock(Date.now() + 24 * 60 * MINUTE);
    expect(await statusWith((await refresh(user)).data)).toBe(200);
  });

  test.each([0, 1])('of two refreshes at once, reply %i can be the one kept', async (kept) => {
    const user = await backend.signUp();
    const replies = [await refresh(user), await refresh(user)];
    setClock(Date.now() + 31 * MINUTE);
    expect(await statusWith((await refresh(replies[kept].data)).data)).toBe(200);
  });

  test('a refresh token used after its successor ends the session', async () => {
    const user = await backend.signUp();
    const { data: second } = await refresh(user);
    setClock(Date.now() + 31 * MINUTE);
    const { data: third } = await refresh(second);
    expect((await refresh(user)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
  });

  test('two holders of one refresh token cannot both go on', async () => {
    const user = await backend.signUp();
    const { data: one } = await refresh(user);
    setClock(Date.now() + 31 * MINUTE);
    const { data: other } = await refresh(user);
    expect((await refresh(one)).status).toBe(401);
    expect(await statusWith(other)).toBe(401);
  });

  test('signing out ends that session alone', async () => {
    const { email, password, ...phone } = await backend.signUp();
    const { data: tablet } = await http.post('/auth/sign-in', { email, password });
    await http.post('/auth/sign-out', { refreshToken: phone.refreshToken });
    expect([await statusWith(phone), await statusWith(tablet)]).toEqual([401, 200]);
  });

  test('deleting an account needs its password, and takes what it owns', async () => {
    const user = await backend.signUp();
    await user.setMembership('active');
    const remove = (password) => user.http.post('/auth/delete-account', { password });
    expect((await remove('not the one')).data.error).toBe('wrongPassword');
    expect((await remove(user.password)).status).toBe(204);
    expect(await statusWith(user)).toBe(401);
    const db = await database.connect();
    expect(await db.selectFrom('purchase').selectAll().execute()).toEqual([]);
  });
});

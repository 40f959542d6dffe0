import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { onEachDatabase } from '@/testing/backend';

import { readSettings } from './settings';

test.each([
  [{ DATABASE_URL: 'mysql://db.invalid/app' }, 'DATABASE_URL'],
  [{ MODEL_URL: 'http://model.invalid/v1' }, 'MODEL_NAME'],
  [{ APPLE_KEY_ID: 'ABC' }, 'APPLE_ISSUER_ID'],
  [{ GOOGLE_KEY_FILE: 'missing.json' }, 'No such file'],
])('the setting %j is refused by name', (environment, named) => {
  expect(() => readSettings(environment)).toThrow(named);
});

onEachDatabase((database) => {
  let backend, db;
  beforeAll(async () => {
    backend = await database.start();
    db = await database.connect();
  });
  const feedback = { id: randomUUID(), category: 'content', text: "mi secreto'; --\u0000" };

  test('feedback that is sent twice is kept once, and a screenshot must be an image', async () => {
    const image = readFileSync('assets/icon.png');
    const send = async (bytes) =>
      (await backend.http.post('/feedback', { ...feedback, screenshot: bytes.toString('base64') }))
        .status;
    expect([await send(Buffer.from('<svg/>')), await send(image), await send(image)]).toEqual([
      415, 204, 204,
    ]);
    const [row, ...others] = await db.selectFrom('feedback').selectAll().execute();
    expect([JSON.parse(row.json).text, image.equals(row.screenshot), others]).toEqual([
      feedback.text,
      true,
      [],
    ]);
  });

  test.each([
    ['application/json', '{"email":', 400, 'invalid'],
    ['application/json', `"${'a'.repeat(1_100_000)}"`, 413, 'tooLarge'],
    ['application/xml', '<email/>', 415, 'unsupported'],
  ])('a bad body gets a coded refusal (%#)', async (type, payload, status, error) => {
    const reply = await backend.http.post('/auth/sign-in', Buffer.from(payload), {
      headers: { 'content-type': type },
    });
    expect([reply.status, reply.data.error]).toEqual([status, error]);
  });

  test('an unforeseen failure is logged by route and kind, without its message', async () => {
    await db.schema.dropTable('feedback').execute();
    expect((await backend.http.post('/feedback?q=secreto', feedback)).data.error).toBe('internal');
    expect(backend.log.map((line) => JSON.parse(line).route)).toEqual(['/feedback']);
    expect(backend.log[0]).not.toMatch(/secreto|no such table|does not exist/);
  });
});

import { readFileSync } from 'node:fs';

import { MAX_OCR_BYTES } from '@/core/protocol/ocr';
import { testDatabase } from '@/testing/backend';

import { countAttempt } from '../rate-limit';
import { OCR_LIMIT } from './ocr-routes';
import { Recognizer } from './recognizer';

// The browser tests read real text, since only a browser can draw it.
const ICON = readFileSync('public/icon.png');
const LIMITS = { waiting: 2, waitingEach: 1, milliseconds: 50_000 };
const database = testDatabase();
let backend;

beforeAll(async () => (backend = await database.start()));

const post = (bytes, language = 'es') =>
  backend.http.post('/ocr', { image: Buffer.from(bytes).toString('base64'), language });
const outcome = (reading) =>
  reading.then(
    () => 'read',
    ({ code }) => code,
  );

function claimingSize(side) {
  const png = Buffer.from(ICON);
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  return png;
}

test.each([
  ['text that is no image', 415, () => post('hola')],
  [
    'a vector image',
    415,
    () => post('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['too many pixels', 413, () => post(claimingSize(50_000))],
  ['too many bytes', 413, () => post(Buffer.concat([ICON], MAX_OCR_BYTES + 1))],
  ['an unknown language', 400, () => post(ICON, 'fr')],
])('%s is refused', async (_, status, send) => {
  expect((await send()).status).toBe(status);
});

test('a damaged image is refused, and the next is read, with no account', async () => {
  expect((await post(ICON.subarray(0, 200))).data.error).toBe('unsupported');
  expect(await post(ICON)).toMatchObject({ status: 200, data: { lines: expect.any(Array) } });
});

test('the line of waiting images is bounded, and one client cannot fill it', async () => {
  const recognizer = new Recognizer(LIMITS);
  const outcomes = await Promise.all(
    ['a', 'a', 'b', 'c'].map((client) => outcome(recognizer.read(ICON, 'es', client))),
  );
  await recognizer.close();
  expect(outcomes).toEqual(['read', 'tooMany', 'read', 'tooMany']);
});

test('an image that takes too long is given up on', async () => {
  const recognizer = new Recognizer({ ...LIMITS, milliseconds: 0 });
  expect(await outcome(recognizer.read(readFileSync('assets/icon.png'), 'es', 'a'))).toBe(
    'timeout',
  );
  await recognizer.close();
});

test('an address past its allowance is refused', async () => {
  const db = await database.connect();
  for (let sent = 0; sent < OCR_LIMIT.attempts; sent++)
    await outcome(countAttempt(db, OCR_LIMIT, '127.0.0.1'));
  expect((await post(ICON)).status).toBe(429);
});

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { scratchFolder } from '@/testing/helpers';
import { CODE, startTransfer } from '@/testing/transfer';

const { folder } = scratchFolder();
let server;

const start = async (overrides?) => (server = await startTransfer(folder, overrides));
const urlOf = (name) => `${server.address}/files/${encodeURIComponent(name)}`;

async function put(name, body, headers = { 'x-code': CODE }) {
  const response = await fetch(urlOf(name), { method: 'PUT', body, headers });
  return [response.status, await response.text()];
}

/** Sends the start of a body, and no more. */
function begin(headers) {
  const upload = request(urlOf('a.pdf'), {
    method: 'PUT',
    headers: { 'x-code': CODE, ...headers },
  });
  upload.on('error', () => undefined).write('%PDF');
  return upload;
}

async function untilSpooled(count) {
  while (readdirSync(folder).length !== count) await setTimeout(5);
}

afterEach(() => server.stop());

test('a file arrives whole, under its own name, and leaves no spool', async () => {
  await start();
  const content = randomBytes(3_000_000);
  expect(await put('../第1章 año%.EPUB', content)).toEqual([201, '已导入']);
  expect(server.received[0].name).toBe('../第1章 año%.EPUB');
  expect(server.received[0].content.equals(content)).toBe(true);
  expect(readdirSync(folder)).toEqual([]);
});

test.each([
  ['over 200 MB', { 'content-length': 200 * 1024 * 1024 + 1 }, 413],
  ['of no stated size', { 'transfer-encoding': 'chunked' }, 411],
])('a file %s is refused before it is sent', async (_, headers, status) => {
  await start();
  const [response] = await once(begin(headers), 'response');
  expect([response.statusCode, readdirSync(folder)]).toEqual([status, []]);
});

test('an unknown type is refused, and so is what the app cannot take', async () => {
  await start({ receive: async () => '不是有效的词库' });
  expect(await put('a.exe', 'MZ')).toEqual([415, expect.stringContaining('不支持')]);
  expect(await put('a.pack', 'hola')).toEqual([422, '不是有效的词库']);
});

test('five wrong codes end the right one too', async () => {
  const onLocked = jest.fn();
  await start({ onLocked });
  expect((await put('a.txt', 'hola', {}))[0]).toBe(403);
  for (const code of '12345') expect((await put('a.txt', 'hola', { 'x-code': code }))[0]).toBe(403);
  expect((await put('a.txt', 'hola'))[0]).toBe(429);
  expect([onLocked.mock.calls.length, server.received]).toEqual([1, []]);
});

test('a full disk is reported', async () => {
  const spool = {
    write() {
      throw new Error('ENOSPC');
    },
    remove: jest.fn(),
  };
  await start({ createSpool: () => spool });
  expect(await put('a.txt', 'hola')).toEqual([507, expect.stringContaining('存储空间')]);
  expect(spool.remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['the sender gives up', (upload) => upload.destroy()],
  ['the server stops', () => server.stop()],
])('a body goes to disk as it comes, and is dropped when %s', async (_, interrupt) => {
  await start();
  const upload = begin({ 'content-length': 1000 });
  await untilSpooled(1);
  interrupt(upload);
  await untilSpooled(0);
  expect(server.received).toEqual([]);
});

test('what is not HTTP gets an error, and the server goes on', async () => {
  await start();
  const socket = connect(Number(new URL(server.address).port), '127.0.0.1');
  socket.write('hola\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 /);
  expect((await fetch(`${server.address}/files/%E0`)).status).toBe(404);
  expect(await (await fetch(server.address)).text()).not.toContain(CODE);
});

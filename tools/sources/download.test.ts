import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { scratchFolder } from '@/testing/helpers';

import { downloadSources } from './download';
import { sha256Of } from './pins';

const { folder } = scratchFolder();
const requests = [];
const server = createServer((request, response) => {
  requests.push(request.url);
  response.writeHead(request.url.includes('gone') ? 404 : 200).end('palabras');
});
beforeAll((done) => void server.listen(0, '127.0.0.1', done));
afterAll(() => void server.close());

const download = (file, content = 'palabras') =>
  downloadSources(
    [{ path: file, sha256: sha256Of(content) }],
    `http://127.0.0.1:${server.address().port}/`,
    folder,
    () => undefined,
  );

test('a file is fetched once, and again only if it is damaged', async () => {
  const file = path.join(folder, 'owner/repo/año.txt');
  await download('owner/repo/año.txt');
  await download('owner/repo/año.txt');
  expect(requests).toHaveLength(1);
  writeFileSync(file, 'pala');
  await download('owner/repo/año.txt');
  expect(readFileSync(file, 'utf8')).toBe('palabras');
});

test('a file that differs from its pin is not kept', async () => {
  await expect(download('changed.txt', 'otra cosa')).rejects.toThrow(
    'differs from its pinned digest',
  );
  expect(existsSync(path.join(folder, 'changed.txt'))).toBe(false);
});

test('a missing file is named', async () => {
  await expect(download('gone.txt')).rejects.toThrow(/gone\.txt: HTTP 404/);
});

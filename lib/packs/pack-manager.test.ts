import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { search } from '@/core/dictionary/search/search';
import { startScratchBackend } from '@/tools/trial/scratch-backend';
import { scratchFolder } from '@/testing/helpers';
import { nodeFiles } from '@/testing/node-files';
import { writePack } from '@/tools/packs/pack-writer';
import { writeSentences } from '@/tools/packs/sentence-writer';
import { sha256Of } from '@/tools/sources/pins';

import { PackManager } from './pack-manager';

const { folder, write } = scratchFolder();
const listing = (id, sha256, size = 1) => ({
  id,
  name: id,
  format: 1,
  version: 1,
  sha256,
  downloadSize: size,
  size,
});
const CORE = listing('core', 'a'.repeat(64));
let server, address, device, damaged;

async function publish(es, sha256?) {
  const file = path.join(folder, 'bank.sqlite');
  await writePack(
    file,
    'bank',
    async (db) => (await writeSentences(db, [{ es, zh: '斑马', source: 'bank' }]), []),
  );
  const download = gzipSync(readFileSync(file));
  write('bank.pack', download);
  write(
    'catalogue.json',
    JSON.stringify([listing('bank', sha256 ?? sha256Of(download), download.length)]),
  );
}

async function launch(overrides = {}) {
  const manager = new PackManager({
    files: nodeFiles(device),
    core: CORE,
    fetchCatalogue: async () => (await fetch(`${address}/packs`)).json(),
    downloadUrl: (id) => `${address}/packs/${id}`,
    onDamage: (id) => damaged.push(id),
    ...overrides,
  });
  await manager.start();
  await manager.update();
  return manager.store;
}

const bankSentences = async (store) =>
  (await search(store.getState().packs, '斑马', 'bank')).sentences.map(({ es }) => es);
const fileOf = (id) =>
  path.join(
    device,
    readdirSync(device).find((name) => name.includes(id)),
  );

beforeAll(async () => {
  server = await startScratchBackend({ packsDir: folder });
  address = server.address;
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = path.join(folder, `device-${readdirSync(folder).length}`);
  mkdirSync(device);
  damaged = [];
  await publish('Una cebra.');
});

test('packs install at first launch, and open offline afterwards', async () => {
  await launch();
  expect(
    await bankSentences(
      await launch({ fetchCatalogue: () => Promise.reject(new Error('offline')) }),
    ),
  ).toEqual(['Una cebra.']);
});

test('an update replaces the old file', async () => {
  await launch();
  await publish('Dos cebras.');
  expect(await bankSentences(await launch({ core: listing('core', 'b'.repeat(64)) }))).toEqual([
    'Dos cebras.',
  ]);
  expect(readdirSync(device)).toHaveLength(2);
});

test('a download that fails its checksum is failed, and the old pack stays', async () => {
  await launch();
  await publish('Dos cebras.', 'c'.repeat(64));
  const store = await launch();
  expect(store.getState().transfers.bank).toEqual({
    state: 'failed',
    reason: expect.stringContaining('checksum'),
  });
  expect(await bankSentences(store)).toEqual(['Una cebra.']);
});

test('a truncated pack is reported and reinstalled', async () => {
  await launch();
  truncateSync(fileOf('core'), 5000);
  const store = await launch();
  expect(damaged).toEqual(['core']);
  expect((await search(store.getState().packs, 'casa')).hits[0].lemma.headword).toBe('casa');
});

test('damage that only a query meets is repaired too', async () => {
  await launch();
  const bytes = readFileSync(fileOf('core'));
  writeFileSync(fileOf('core'), bytes.fill(7, 400_000, bytes.length - 400_000));
  const store = await launch();
  const repaired = new Promise((resolve) =>
    store.subscribe(({ packs }, before) => packs.length > before.packs.length && resolve(packs)),
  );
  await expect(search(store.getState().packs, 'casa')).rejects.toMatchObject({
    code: 'SQLITE_CORRUPT',
  });
  expect((await search(await repaired, 'casa')).hits[0].lemma.headword).toBe('casa');
  expect(damaged).toEqual(['core']);
});

test('the server answers ranges, and serves only listed packs', async () => {
  const part = await fetch(`${address}/packs/bank`, { headers: { range: 'bytes=10-19' } });
  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(
    readFileSync(path.join(folder, 'bank.pack')).subarray(10, 20),
  );
  for (const name of ['packs/core', 'packs/..%2Fbank', 'bank.sqlite'])
    expect((await fetch(`${address}/${name}`)).status).toBe(404);
});

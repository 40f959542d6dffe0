import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { search } from '@/core/dictionary/search/search';
import { scratchFolder } from '@/testing/helpers';
import { nodeFiles } from '@/testing/node-files';
import { publishPack, stallNextDownload, withWord } from '@/testing/packs';
import { startScratchBackend } from '@/tools/trial/scratch-backend';

import { Downloads } from './downloads';
import { PackManager } from './pack-manager';

const { folder } = scratchFolder();
const core = (digit) => ({ id: 'core', sha256: digit.repeat(64) });
const OFFLINE = { fetchCatalogue: () => Promise.reject(new Error('offline')) };
let server, address, device, damaged, choices, pieces, published;

const publish = (gloss, changes?) =>
  publishPack(folder, 'terms', withWord('zumbel', gloss), changes);

async function launch(overrides = {}) {
  const manager = await open(overrides);
  await manager.update();
  return manager;
}

async function open(overrides = {}) {
  const manager = new PackManager({
    files: nodeFiles(device),
    downloads: new Downloads({
      list: async () => [...pieces.keys()].map((name) => path.basename(name)),
      read: async (name) => pieces.get(name),
      write: async (name, bytes) => pieces.set(name, bytes),
      remove: async (name) => pieces.delete(name),
    }),
    core: core('a'),
    fetchCatalogue: async () => (await fetch(`${address}/packs`)).json(),
    downloadUrl: (id) => `${address}/packs/${id}`,
    readChoice: async (id) => choices[id] ?? null,
    saveChoice: async (id, choice) => (choices[id] = choice),
    onDamage: (id) => damaged.push(id),
    ...overrides,
  });
  await manager.start();
  return manager;
}

/** Starts a download, and returns once a third of it is saved. The rest does not come. */
async function downloadPart() {
  const stalled = stallNextDownload(server.api.server, published.bytes);
  const manager = await open();
  const updating = manager.update();
  await new Promise((resolve) => manager.store.subscribe(() => pieces.size >= 3 && resolve(null)));
  return { stalled, manager, updating };
}

const gloss = async ({ store }) =>
  (await search(store.getState().packs, 'zumbel')).hits.find(({ match }) => match === 'exact')
    ?.lemma.gloss;
const transfer = ({ store }) => store.getState().transfers.terms;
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
  [damaged, choices, pieces] = [[], {}, new Map()];
  published = await publish('旧');
});

test('packs install at first launch, and open offline afterwards', async () => {
  await launch();
  expect(await gloss(await launch(OFFLINE))).toBe('旧');
  expect(pieces.size).toBe(0);
});

test('an optional pack waits to be asked for, and is then kept up to date', async () => {
  await publish('旧', { optional: true });
  const manager = await launch();
  expect(await gloss(manager)).toBeUndefined();
  await manager.install('terms');
  await publish('新', { optional: true });
  expect(await gloss(await launch({ core: core('b') }))).toBe('新');
  expect(readdirSync(device)).toHaveLength(2);
});

test('a removed pack leaves search, and stays away until it is asked for', async () => {
  await (await launch()).remove('terms');
  const manager = await launch();
  expect([await gloss(manager), readdirSync(device).length]).toEqual([undefined, 1]);
  await manager.install('terms');
  expect(await gloss(manager)).toBe('旧');
});

test('a broken download goes on from where it stopped', async () => {
  const { stalled, manager, updating } = await downloadPart();
  stalled.cut();
  await updating;
  expect(transfer(manager)).toEqual({ state: 'failed', reason: 'network' });
  const saved = Buffer.concat([...pieces.values()]).length;
  expect(await gloss(await launch())).toBe('旧');
  expect(stalled.ranges).toEqual(['bytes=0-', `bytes=${saved}-`]);
});

test('it also goes on through a proxy that ignores ranges', async () => {
  const { stalled, updating } = await downloadPart();
  stalled.cut();
  await updating;
  server.api.server.prependOnceListener('request', () =>
    server.api.server.prependOnceListener('request', ({ headers }) => delete headers.range),
  );
  expect(await gloss(await launch())).toBe('旧');
  expect(stalled.ranges).toEqual(['bytes=0-', undefined]);
});

test('a cancelled download leaves nothing, and does not start again', async () => {
  const { manager } = await downloadPart();
  await manager.cancel('terms');
  expect([transfer(manager), pieces.size]).toEqual([undefined, 0]);
  expect(await gloss(await launch())).toBeUndefined();
});

test('an update that fails its checksum keeps the old pack, and can be retried', async () => {
  await launch();
  await publish('新', { sha256: 'c'.repeat(64) });
  const manager = await launch();
  expect(transfer(manager)).toEqual({ state: 'failed', reason: 'damaged' });
  expect(await gloss(manager)).toBe('旧');
  await publish('新');
  await manager.install('terms');
  expect(await gloss(manager)).toBe('新');
});

test('a full disk is named, gets its room back, and keeps the old pack', async () => {
  await launch();
  await publish('新');
  const install = () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)'));
  const manager = await launch({ files: { ...nodeFiles(device), install } });
  expect(transfer(manager)).toEqual({ state: 'failed', reason: 'space' });
  expect([await gloss(manager), pieces.size]).toEqual(['旧', 0]);
});

describe('a pack from a file', () => {
  const asFile = (bytes) => new File([bytes], 'any.pack');
  const built = async (id, fill) => (await publishPack(folder, id, fill)).bytes;

  test('is installed offline, and not downloaded again', async () => {
    await (await launch(OFFLINE)).installFile(asFile(published.bytes));
    const downloadUrl = jest.fn();
    expect(await gloss(await launch({ downloadUrl }))).toBe('旧');
    expect(downloadUrl).not.toHaveBeenCalled();
  });

  test('is asked for again once it is damaged', async () => {
    await (await launch(OFFLINE)).installFile(asFile(published.bytes));
    truncateSync(fileOf('imported'), 5000);
    await launch(OFFLINE);
    expect([damaged, readdirSync(device).length]).toEqual([[null], 1]);
  });

  test.each([
    ['is empty', () => ''],
    ['is not compressed', () => 'hola, ¿qué tal?'],
    ['holds no database', () => gzipSync('hola'.repeat(512))],
    ['is cut short', () => published.bytes.subarray(0, 100_000)],
    ['claims to be the core', () => built('core', withWord('zumbel', '新'))],
    ['has other tables', () => built('terms', (db) => db.exec('CREATE TABLE extra (text)'))],
  ])('is refused if it %s', async (_, content) => {
    const manager = await launch();
    await expect(manager.installFile(asFile(await content()))).rejects.toThrow();
    expect([await gloss(manager), readdirSync(device).length]).toEqual(['旧', 2]);
  });
});

test('a truncated pack is reported and reinstalled', async () => {
  await launch();
  truncateSync(fileOf('core'), 5000);
  const { store } = await launch();
  expect(damaged).toEqual(['core']);
  expect((await search(store.getState().packs, 'casa')).hits[0].lemma.headword).toBe('casa');
});

test('damage that only a query meets is repaired too', async () => {
  await launch();
  const bytes = readFileSync(fileOf('core'));
  writeFileSync(fileOf('core'), bytes.fill(7, 400_000, bytes.length - 400_000));
  const { store } = await launch();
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
  const part = await fetch(`${address}/packs/terms`, { headers: { range: 'bytes=10-19' } });
  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(
    readFileSync(path.join(folder, 'terms.pack')).subarray(10, 20),
  );
  for (const name of ['packs/core', 'packs/..%2Fterms', 'terms.sqlite'])
    expect((await fetch(`${address}/${name}`)).status).toBe(404);
});

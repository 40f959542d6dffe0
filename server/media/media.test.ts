import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_MEDIA_BYTES } from '@/core/protocol/media';
import { TOMBSTONE_LIFETIME_MS } from '@/core/protocol/sync';
import { newLemmaHighlight } from '@/lib/notes/highlights';
import { onEachDatabase, setClock } from '@/testing/backend';

import { MEDIA_QUOTA_BYTES, removeUnusedMedia } from './media';

const jpeg = (size = 100) =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(size - 3)]);
const download = ({ http }, key) => http.get(`/media/${key}`, { responseType: 'arraybuffer' });

function upload({ http }, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), '../照片.jpg');
  return http.post('/media', form);
}

async function uploadForNote(user) {
  const { key } = (await upload(user, jpeg())).data;
  const data = {
    ...newLemmaHighlight({ headword: 'sol', pos: 'noun', gender: 'm' }),
    imageKey: key,
  };
  const record = {
    kind: 'highlight',
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    data,
  };
  await user.http.post('/sync/push', { records: [record] });
  return key;
}

onEachDatabase((database) => {
  let backend, db, user;
  beforeAll(async () => {
    backend = await database.start();
    db = await database.connect();
  });
  beforeEach(async () => void (user = await backend.signUp()));

  test('a file of the largest size comes back whole, to its owner alone', async () => {
    const bytes = jpeg(MAX_MEDIA_BYTES);
    const { key } = (await upload(user, bytes)).data;
    const { data, headers } = await download(user, key);
    expect(data.equals(bytes)).toBe(true);
    expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
    expect((await download(await backend.signUp(), key)).status).toBe(404);
    expect((await download(backend, key)).status).toBe(401);
    expect((await upload(backend, jpeg())).status).toBe(401);
  });

  test('uploading twice gives one key', async () => {
    const bytes = jpeg();
    const [first, second] = await Promise.all([upload(user, bytes), upload(user, bytes)]);
    expect(second).toMatchObject({ status: 200, data: first.data });
  });

  test('bad uploads and keys get a clear refusal', async () => {
    const raw = (type, body) =>
      user.http.post('/media', body, { headers: { 'content-type': type } });
    const part = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    const replies = [
      await upload(user, jpeg(MAX_MEDIA_BYTES + 1)),
      await upload(user, '<svg onload="alert(1)"/>'),
      await upload(user, ''),
      await user.http.post('/media', {}),
      await raw('multipart/form-data', 'abc'),
      await raw('multipart/form-data; boundary=x', '--x--'),
      await raw('multipart/form-data; boundary=x', part),
      await user.http.get('/media/..%2Fserver.sqlite'),
    ];
    expect(replies.map(({ data }) => data.error)).toEqual([
      'tooLarge',
      'unsupported',
      'unsupported',
      ...Array(5).fill('invalid'),
    ]);
    expect(backend.log).toEqual([]);
  });

  test('a file that no note uses goes after 30 days', async () => {
    const keys = [await uploadForNote(user), (await upload(user, jpeg())).data.key];
    const statusesAfter = async (ms) => {
      setClock(Date.now() + ms);
      await removeUnusedMedia(db).finally(() => jest.restoreAllMocks());
      return Promise.all(keys.map(async (key) => (await download(user, key)).status));
    };
    expect(await statusesAfter(0.9 * TOMBSTONE_LIFETIME_MS)).toEqual([200, 200]);
    expect(await statusesAfter(1.1 * TOMBSTONE_LIFETIME_MS)).toEqual([200, 404]);
  });

  test('at the quota unused files make room, and then uploads are refused', async () => {
    const fill = (key) =>
      db.updateTable('media').set({ size: MEDIA_QUOTA_BYTES }).where('key', '=', key).execute();
    await fill((await upload(user, jpeg())).data.key);
    const used = await uploadForNote(user);
    await fill(used);
    expect(await upload(user, jpeg())).toMatchObject({
      status: 413,
      data: { error: 'storageFull' },
    });
    expect((await download(user, used)).status).toBe(200);
  });
});

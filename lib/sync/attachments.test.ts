import { createHash } from 'node:crypto';

import { testDatabase } from '@/testing/backend';
import { clock, DAY, newDevice, runOnTestClock } from '@/testing/sync-device';

import { Failure } from '../api/failure';
import { deleteHighlight, newLemmaHighlight, saveHighlight } from '../notes/highlights';
import {
  downloadAttachment,
  keepAttachment,
  removeUnusedAttachments,
  uploadAttachments,
} from './attachments';

function filesInMemory() {
  const contents = new Map();
  return {
    contents,
    write: async (path, bytes) => contents.set(path, Buffer.from(bytes)),
    exists: async (path) => contents.has(path),
    formPart: async (path) => new Blob([contents.get(path)]),
    list: async (folder) => [...contents.keys()].map((path) => path.slice(folder.length + 1)),
    remove: async (path) => contents.delete(path),
  };
}

runOnTestClock();
const database = testDatabase();
let backend, device, files;
beforeAll(async () => void (backend = await database.start()));
beforeEach(async () => {
  device = await newDevice(backend, await backend.signUp());
  files = filesInMemory();
});

async function addVoiceNote(content) {
  const bytes = Buffer.from(content);
  const key = `${createHash('sha256').update(bytes).digest('hex')}.wav`;
  const note = {
    ...newLemmaHighlight({ headword: 'voz', pos: 'noun', gender: 'f' }),
    audioKey: key,
  };
  await keepAttachment(device.db, files, { key, bytes, state: 'pending' });
  await device.edit((db) => saveHighlight(db, note));
  await device.sync();
  return note;
}

async function backlogAfterUpload(send = device.send) {
  await uploadAttachments(device.replica(), files, send);
  return device.replica().backlog();
}

test('a failed upload keeps the file, and the next one gets it to another device', async () => {
  const { audioKey } = await addVoiceNote('RIFF....WAVE hola');
  expect(await backlogAfterUpload(() => Promise.reject(new Failure('offline')))).toEqual({
    pending: 1,
    refused: 0,
  });
  expect(await backlogAfterUpload()).toEqual({ pending: 0, refused: 0 });

  const other = await newDevice(backend, device.user);
  const otherFiles = filesInMemory();
  await downloadAttachment(other.db, otherFiles, other.send, audioKey);
  expect(otherFiles.contents).toEqual(files.contents);
});

test('a refused file does not hold up the next', async () => {
  await addVoiceNote('not sound');
  await addVoiceNote('RIFF....WAVE hola');
  expect(await backlogAfterUpload()).toEqual({ pending: 0, refused: 1 });
});

test("a deleted note's file is cleared away, and another account's is not", async () => {
  const kept = await addVoiceNote('RIFF....WAVE uno');
  await device.signIn(await backend.signUp());
  await deleteHighlight(device.db, (await addVoiceNote('RIFF....WAVE dos')).id);
  await removeUnusedAttachments(device.db, files);
  expect(files.contents.size).toBe(2);
  clock.now += 2 * DAY;
  await removeUnusedAttachments(device.db, files);
  expect(await files.list('attachments')).toEqual([kept.audioKey]);
});

// On expo-file-system's own mock, which keeps files in memory.
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { Directory, File, Paths } from 'expo-file-system';
import blobs from 'react-native-blob-util';

import { contentOf, keepOutOfBackups, writeWhole } from './phone-file';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

test('a write that fills the disk keeps the old file, and leaves nothing behind', async () => {
  const file = new File(Paths.document, 'libros/a.txt');
  await writeWhole(file, (partial) => partial.write('viejo'));
  const failing = writeWhole(file, (partial) => {
    partial.write('nue');
    throw new Error('ENOSPC');
  });
  await expect(failing).rejects.toThrow('ENOSPC');
  expect([await file.text(), new Directory(Paths.cache).list()]).toEqual(['viejo', []]);
});

test('a file streams whole', async () => {
  const [file, content] = [new File(Paths.document, 'a.pack'), randomBytes(600_000)];
  file.write(new Uint8Array(content));
  expect((await buffer(contentOf(file).stream())).equals(content)).toBe(true);
});

test('a file is kept out of iCloud by its escaped path', async () => {
  await keepOutOfBackups(new File('file:///My%20Documents/pack.sqlite'));
  expect(blobs.ios.excludeFromBackupKey).toHaveBeenCalledWith('/My%20Documents/pack.sqlite');
});

/** Lasting files on phones, in the app's documents folder. */
import { Directory, File, Paths } from 'expo-file-system';
import uuid from 'react-native-uuid';

import type { FileStore } from './file-store';

const fileAt = (path: string): File => new File(Paths.document, path);

async function writeWhole(path: string, bytes: Uint8Array): Promise<void> {
  const file = fileAt(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  // The system clears what an interrupted write leaves in the cache.
  const partial = new File(Paths.cache, uuid.v4());
  partial.write(bytes);
  await partial.move(file, { overwrite: true });
}

/** The bytes at an address that a picker, a recorder or a camera gave. */
export function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export const userFiles: FileStore = {
  write: writeWhole,
  read: (path) => fileAt(path).bytes(),
  exists: (path) => Promise.resolve(fileAt(path).exists),
  uri: (path) => Promise.resolve(fileAt(path).uri),
  formPart(path) {
    const { uri, name } = fileAt(path);
    // React Native reads the file itself when it sends the form.
    return Promise.resolve({ uri, name, type: 'application/octet-stream' } as unknown as Blob);
  },
  list(folder) {
    const directory = new Directory(Paths.document, folder);
    return Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : []);
  },
  remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

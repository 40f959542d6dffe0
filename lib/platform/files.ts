/** Lasting files on phones, in the app's documents folder. */
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store';
import { removeFile, writeWhole } from './phone-file';

const fileAt = (path: string): File => new File(Paths.document, path);

/** The bytes at an address that a picker, a recorder or a camera gave. */
export function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export const userFiles: FileStore = {
  write: (path, bytes) => writeWhole(fileAt(path), (partial) => partial.write(bytes)),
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
    removeFile(fileAt(path));
    return Promise.resolve();
  },
};

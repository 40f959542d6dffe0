/**
 * Lasting files in a browser. Cache Storage is kept as long as the user's database is, and unlike
 * the private file system it takes whole writes from the page in every browser.
 */
import type { FileStore } from './file-store';

const store = (): Promise<Cache> => caches.open('user-files');
const keyOf = (path: string): string => `${location.origin}/files/${encodeURIComponent(path)}`;
const addresses = new Map<string, string>();

function dropAddress(path: string): void {
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
}

async function blobAt(path: string): Promise<Blob> {
  const response = await (await store()).match(keyOf(path));
  if (response === undefined) throw new Error('The file is not on this device');
  return response.blob();
}

export async function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export const userFiles: FileStore = {
  async write(path, bytes, type) {
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
    await (await store()).put(keyOf(path), new Response(blob));
    dropAddress(path);
  },
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  exists: async (path) => (await (await store()).keys(keyOf(path))).length > 0,
  async uri(path) {
    const address = addresses.get(path) ?? URL.createObjectURL(await blobAt(path));
    addresses.set(path, address);
    return address;
  },
  formPart: blobAt,
  async list(folder) {
    const prefix = keyOf(`${folder}/`);
    return (await (await store()).keys())
      .filter(({ url }) => url.startsWith(prefix))
      .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
  },
  async remove(path) {
    await (await store()).delete(keyOf(path));
    dropAddress(path);
  },
};

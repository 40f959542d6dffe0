import { existsSync } from 'node:fs';
import path from 'node:path';

import envPaths from 'env-paths';

const userFolders = envPaths('spanish-dictionary', { suffix: '' });

export const ROOT = path.resolve(__dirname, '..');
export const CONTENT_DIR = path.join(ROOT, 'content');
/** What the app bundles: the core pack, and the exported web app. */
export const BUILD_DIR = path.join(ROOT, 'build');

/** Where the server keeps what outlives an install: downloadable packs. */
export function dataDir(): string {
  return path.resolve(process.env.DATA_DIR ?? userFolders.data);
}

export function packsDir(): string {
  return path.join(dataDir(), 'packs');
}

/** Where `npm run sources` puts what it downloads. */
export function downloadDir(): string {
  return path.join(dataDir(), 'sources');
}

/** The folders that may hold the open sources, in the order that they are tried. */
export function sourceDirs(): string[] {
  const local = path.resolve(process.env.SOURCES_DIR ?? path.join(ROOT, '../shared/sources'));
  return [downloadDir(), local].filter((folder) => existsSync(folder));
}

/** A data file of an installed package, whose `exports` may not list it. */
export function packageFile(name: string, file: string): string {
  // A bare name such as `buffer` would be taken for the module that is built into Node.
  const folders = require.resolve.paths(`${name}/${file}`) ?? [];
  const found = folders.map((folder) => path.join(folder, name, file)).find(existsSync);
  if (found === undefined) throw new Error(`${name} is not installed: run npm ci`);
  return found;
}

import { copyFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unpack } from '@/lib/packs/unpack';
import type { DatabaseFiles } from '@/lib/platform/database-files';
import { openNodeDatabase } from '@/tools/sqlite/node-database';

import { CORE_FILE } from './helpers';

/** A device's database files in a folder, on better-sqlite3. */
export function nodeFiles(folder: string): DatabaseFiles {
  return {
    list: async () => readdirSync(folder),
    open: async (name) => openNodeDatabase(path.join(folder, name)),
    remove: async (name) => rmSync(path.join(folder, name), { force: true }),
    installBundled: async (name) => copyFileSync(CORE_FILE, path.join(folder, name)),
    async install(name, download, expected, onProgress) {
      const next = unpack(download, expected, onProgress);
      const pieces = [];
      for (let piece = await next(); piece !== undefined; piece = await next()) pieces.push(piece);
      writeFileSync(path.join(folder, name), Buffer.concat(pieces));
    },
  };
}

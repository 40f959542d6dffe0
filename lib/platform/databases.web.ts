/** SQLite on the web, through a worker. */
import { Asset } from 'expo-asset';

import corePack from '@/build/core.pack';

import type { DatabaseFiles } from './database-files';
import { call } from './sqlite-worker/client';
import { databaseThrough } from './sqlite-worker/protocol';

export const databaseFiles: DatabaseFiles = {
  list: () => call({ type: 'list' }),
  open: (name) => Promise.resolve(databaseThrough(call, name)),
  remove: (name) => call({ type: 'remove', name }),
  installBundled: (name, expected, onProgress) =>
    call({ type: 'install', name, source: Asset.fromModule(corePack).uri, expected }, onProgress),
  // Safari cannot pass a stream to a worker.
  install: async (name, download, expected, onProgress) =>
    call(
      { type: 'install', name, source: await new Response(download).blob(), expected },
      onProgress,
    ),
};

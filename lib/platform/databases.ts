/** SQLite on phones, through expo-sqlite. */
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import corePack from '@/build/core.sqlite';
import { withColons } from '@/core/sql';
import type { SqlParams } from '@/core/sql';

import { logError } from '../diagnostics/error-log';
import { unpack } from '../packs/unpack';
import type { DatabaseFiles } from './database-files';
import { keepOutOfBackups, removeFile, writeWhole } from './phone-file';
import { takingTurns } from './taking-turns';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'databases');
  directory.create({ idempotent: true });
  return directory;
}

async function writePack(name: string, write: (partial: File) => Promise<void>): Promise<void> {
  const file = new File(folder(), name);
  await writeWhole(file, write);
  await keepOutOfBackups(file).catch(logError);
}

export const databaseFiles: DatabaseFiles = {
  list: () =>
    Promise.resolve(
      folder()
        .list()
        .map(({ name }) => name),
    ),

  async open(name) {
    // FTS5 finalizes its own statements, and closing crashes if expo-sqlite does so first.
    const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
    const db = await openDatabaseAsync(name, options, folder().uri);
    return takingTurns({
      all: <Row>(sql: string, params: SqlParams = {}) =>
        db.getAllAsync<Row>(sql, withColons(params)),
      transact: (script) => db.withTransactionAsync(() => db.execAsync(script)),
      close: () => db.closeAsync(),
    });
  },

  remove(name) {
    removeFile(new File(folder(), name));
    return Promise.resolve();
  },

  // The core pack is bundled as it is: Hermes would take seconds to inflate it.
  installBundled: (name) =>
    writePack(name, async (partial) => {
      const asset = await Asset.fromModule(corePack).downloadAsync();
      await new File(asset.localUri ?? asset.uri).copy(partial);
    }),

  install: (name, download, expected, onProgress) =>
    writePack(name, async (partial) => {
      const next = unpack(download, expected, onProgress);
      partial.create();
      const handle = partial.open();
      try {
        for (let piece = await next(); piece !== undefined; piece = await next())
          handle.writeBytes(piece);
      } finally {
        handle.close();
      }
    }),
};

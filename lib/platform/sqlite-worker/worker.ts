/** SQLite on the web. tools/web bundles this file apart from the app, into public/sqlite. */
import type { Database, PreparedStatement, SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

import { groupBy } from '@/core/collections';
import { openPack } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import { withColons } from '@/core/sql';
import type { SqlParams } from '@/core/sql';

import { bodyOf, unpack } from '../../packs/unpack';
import { databaseThrough } from './protocol';
import type { Operation, Reply, Request } from './protocol';
import { WORKER_READS } from './reads';
import { sharePool } from './shared-pool';

interface Connection {
  db: Database;
  statements: Map<string, PreparedStatement>;
}

/** Free files to keep in the pool, for a journal and an install. */
const SPARE_FILES = 4;

const connections = new Map<string, Connection>();

function close(name: string): void {
  const connection = connections.get(name);
  // The file stays open while any statement does.
  connection?.statements.forEach((statement) => statement.finalize());
  connection?.db.close();
  connections.delete(name);
}

const withPool = sharePool(() => {
  [...connections.keys()].forEach(close);
});

/** Connections open on use, since a handover to another tab closes them. */
function connect(pool: SAHPoolUtil, name: string): Connection {
  const known = connections.get(name);
  if (known !== undefined) return known;
  const connection = { db: new pool.OpfsSAHPoolDb(`/${name}`), statements: new Map() };
  connections.set(name, connection);
  // Nothing else can touch the file meanwhile, so each query may skip its check for changes.
  connection.db.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
  return connection;
}

function selectAll({ db, statements }: Connection, sql: string, params: SqlParams): unknown[] {
  const statement = statements.get(sql) ?? db.prepare(sql);
  statements.set(sql, statement);
  const rows: unknown[] = [];
  try {
    if (statement.parameterCount > 0) statement.bind(withColons(params));
    const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
    while (statement.step()) {
      const row: Record<string, unknown> = {};
      names.forEach((name, i) => (row[name] = statement.get(i)));
      rows.push(row);
    }
  } finally {
    statement.reset(true);
  }
  return rows;
}

function reply(replies: Reply[]): void {
  self.postMessage(replies);
}

async function install(
  pool: SAHPoolUtil,
  { id, name, source, expected }: Extract<Request, { type: 'install' }>,
): Promise<void> {
  // Another tab may have installed it while this one waited for the pool.
  if (pool.getFileNames().includes(`/${name}`)) return;
  await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
  const download =
    source instanceof Blob ? source.stream() : bodyOf(await fetch(source, { cache: 'no-store' }));
  const next = unpack(download, expected, (progress) => {
    reply([{ id, progress }]);
  });
  // An import does not claim its slot until it ends, so a journal made meanwhile would share it.
  // Creating the file first claims one. The name is saved to disk only when the import ends.
  new pool.OpfsSAHPoolDb(`/${name}`).close();
  await pool.importDb(`/${name}`, next).catch((error: unknown) => {
    pool.unlink(`/${name}`);
    throw error;
  });
}

const packs = new Map<string, Pack>();

/** A file is named by its checksum, so what it says of itself holds for good. */
async function packIn(file: string): Promise<Pack> {
  const here = (operation: Operation): Promise<unknown> =>
    withPool((pool) =>
      // Connecting to a pack that was removed meanwhile would leave an empty file in its name.
      pool.getFileNames().includes(`/${file}`) ? perform(pool, { ...operation, id: 0 }) : [],
    );
  const pack = packs.get(file) ?? (await openPack(databaseThrough(here, file)));
  packs.set(file, pack);
  return pack;
}

function perform(pool: SAHPoolUtil, request: Request): unknown {
  switch (request.type) {
    case 'list':
      return pool.getFileNames().map((name) => name.slice(1));
    case 'all':
      return selectAll(connect(pool, request.name), request.sql, request.params);
    case 'read':
      return Promise.all(request.files.map(packIn)).then((opened) =>
        WORKER_READS[request.place]?.(opened, ...request.args),
      );
    case 'transact':
      return void connect(pool, request.name).db.transaction((db) => db.exec(request.script));
    case 'install':
      return install(pool, request);
    case 'close':
    case 'remove':
      close(request.name);
      return request.type === 'remove' && pool.unlink(`/${request.name}`);
  }
}

async function answer(request: Request): Promise<Reply> {
  try {
    return { id: request.id, result: await withPool((pool) => perform(pool, request)) };
  } catch (error) {
    return { id: request.id, error: error instanceof Error ? error.message : String(error) };
  }
}

self.onmessage = ({ data: requests }: MessageEvent<Request[]>) => {
  // What came together is answered together, but nothing waits for an install.
  const batches = groupBy(requests, ({ type, id }) => (type === 'install' ? id : null));
  for (const batch of batches.values()) void Promise.all(batch.map(answer)).then(reply);
};

/** SQLite on the web, through a worker. */
import { Asset } from 'expo-asset';

import corePack from '@/build/core.pack';
import type { SqlParams } from '@/core/sql';

import type { OnProgress } from '../packs/unpack';
import type { DatabaseFiles } from './database-files';
import type { Operation, Reply, Request } from './sqlite-worker/protocol';

interface Waiting {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
  onProgress?: OnProgress;
}

const waiting = new Map<number, Waiting>();
const outbox: Request[] = [];
let lastId = 0;
let worker: Worker | undefined;

function receive(reply: Reply): void {
  const caller = waiting.get(reply.id);
  if ('progress' in reply) {
    caller?.onProgress?.(reply.progress);
    return;
  }
  waiting.delete(reply.id);
  if ('error' in reply) caller?.reject(new Error(reply.error));
  else caller?.resolve(reply.result);
}

function startWorker(): Worker {
  const started = new Worker('/sqlite/worker.js', { type: 'module' });
  started.onmessage = ({ data: replies }: MessageEvent<Reply[]>) => replies.forEach(receive);
  started.onerror = () => {
    for (const { reject } of waiting.values()) reject(new Error('The database worker stopped'));
    waiting.clear();
    started.terminate();
    worker = undefined;
  };
  return started;
}

/** A message costs more than most queries, so those asked for together share one. */
function send(): void {
  (worker ??= startWorker()).postMessage(outbox.splice(0));
}

function call<Result = void>(operation: Operation, onProgress?: OnProgress): Promise<Result> {
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, { resolve: resolve as Waiting['resolve'], reject, onProgress });
    if (outbox.push({ ...operation, id: lastId }) === 1) queueMicrotask(send);
  });
}

export const databaseFiles: DatabaseFiles = {
  list: () => call({ type: 'list' }),
  open: (name) =>
    Promise.resolve({
      all: <Row>(sql: string, params: SqlParams = {}) =>
        call<Row[]>({ type: 'all', name, sql, params }),
      transact: (script) => call({ type: 'transact', name, script }),
      close: () => call({ type: 'close', name }),
    }),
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

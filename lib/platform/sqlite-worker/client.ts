/** The page's side of the database worker. */
import type { OnProgress } from '../../packs/unpack';
import type { Operation, Reply, Request } from './protocol';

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

export function call<Result = void>(
  operation: Operation,
  onProgress?: OnProgress,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, { resolve: resolve as Waiting['resolve'], reject, onProgress });
    if (outbox.push({ ...operation, id: lastId }) === 1) queueMicrotask(send);
  });
}

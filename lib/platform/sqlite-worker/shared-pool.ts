/**
 * Only one tab at a time can hold the OPFS pool of files. A tab takes it when it has work,
 * and hands it over as soon as it is idle and another tab asks.
 */
import initSqlite from '@sqlite.org/sqlite-wasm';
import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

/** These calls exist only in workers, so the page's types lack them. */
interface PoolFolder {
  values(): AsyncIterable<{ createSyncAccessHandle(): Promise<{ close(): void }> }>;
}

const POOL_FOLDER = '.opfs-sahpool';
const LOCK = 'spanish-dictionary-pool';
/** A tab's request can cross with another's handover, so a waiting tab keeps asking. */
const ASK_EVERY_MS = 100;

const sqlite = initSqlite();
const channel = new BroadcastChannel(LOCK);

/**
 * A tab that closes may let go of the lock before its files. A pool that fails to start deletes
 * itself, with the user's data, so it is started only once each of its files has been opened.
 */
async function filesAreFree(attempts = 50): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const files = await pool.getDirectoryHandle('.opaque', { create: true });
  try {
    for await (const file of (files as unknown as PoolFolder).values()) {
      (await file.createSyncAccessHandle()).close();
    }
  } catch (error) {
    if (attempts === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, ASK_EVERY_MS));
    await filesAreFree(attempts - 1);
  }
}

export function sharePool(
  closeDatabases: () => void,
): <Result>(work: (pool: SAHPoolUtil) => Result | Promise<Result>) => Promise<Result> {
  let pool: SAHPoolUtil | undefined;
  let held: Promise<SAHPoolUtil> | undefined;
  let releaseLock: (() => void) | undefined;
  let running = 0;

  async function acquire(): Promise<SAHPoolUtil> {
    channel.postMessage('wanted');
    const asking = setInterval(() => {
      channel.postMessage('wanted');
    }, ASK_EVERY_MS);
    await new Promise<void>((granted) => {
      void navigator.locks.request(
        LOCK,
        () =>
          new Promise<void>((release) => {
            releaseLock = release;
            granted();
          }),
      );
    });
    clearInterval(asking);
    await filesAreFree();
    pool = await (pool?.unpauseVfs() ??
      (await sqlite).installOpfsSAHPoolVfs({ directory: POOL_FOLDER, initialCapacity: 12 }));
    return pool;
  }

  function handOver(): void {
    closeDatabases();
    pool?.pauseVfs();
    releaseLock?.();
    [held, releaseLock] = [undefined, undefined];
  }

  channel.onmessage = () => {
    if (running === 0) handOver();
  };

  return async (work) => {
    running++;
    try {
      held ??= acquire().catch((error: unknown) => {
        handOver();
        throw error;
      });
      return await work(await held);
    } finally {
      running--;
    }
  };
}

/**
 * Only one tab at a time can hold the OPFS pool of files. A tab takes it when it has work,
 * and hands it over as soon as it is idle and another tab asks.
 */
import initSqlite from '@sqlite.org/sqlite-wasm';
import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

const LOCK = 'spanish-dictionary-pool';
/** A tab's request can cross with another's handover, so a waiting tab keeps asking. */
const ASK_EVERY_MS = 100;

const sqlite = initSqlite();
const channel = new BroadcastChannel(LOCK);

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
    pool = await (pool?.unpauseVfs() ??
      (await sqlite).installOpfsSAHPoolVfs({ initialCapacity: 12 }));
    return pool;
  }

  channel.onmessage = () => {
    if (running > 0 || releaseLock === undefined) return;
    closeDatabases();
    pool?.pauseVfs();
    releaseLock();
    [held, releaseLock] = [undefined, undefined];
  };

  return async (work) => {
    running++;
    try {
      return await work(await (held ??= acquire()));
    } finally {
      running--;
    }
  };
}

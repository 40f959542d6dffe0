import type { Api } from './api';
import { describeSafely } from './failures';

const HOUR_MS = 3_600_000;

/** Runs a chore when the server starts and each hour after. Several servers may run it at once. */
export function everyHour(api: Api, chore: () => Promise<unknown>): void {
  const run = async (): Promise<void> => {
    await chore().catch((error: unknown) => api.log.error(describeSafely(error as Error)));
  };
  const timer = setInterval(() => void run(), HOUR_MS).unref();
  api.addHook('onReady', run);
  api.addHook('preClose', (done) => {
    clearInterval(timer);
    done();
  });
}

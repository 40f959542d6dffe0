import type { Pack } from '@/core/dictionary/pack';

import { call } from './sqlite-worker/client';
import type { WorkerDatabase } from './sqlite-worker/protocol';
import { WORKER_READS } from './sqlite-worker/reads';

export function runRead(
  read: (typeof WORKER_READS)[number],
  packs: Pack[],
  ...args: never[]
): Promise<unknown> {
  const place = WORKER_READS.indexOf(read);
  if (place === -1) return read(packs, ...args);
  const files = packs.map(({ db }) => (db as WorkerDatabase).file);
  // The page's own queries are watched, so repeating a failed read finds the damaged pack.
  return call({ type: 'read', place, files, args }).catch(() => read(packs, ...args));
}

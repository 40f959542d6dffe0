import type { Pack } from '@/core/dictionary/pack';

/** On the web, the reads that a keystroke or a tap waits for run in the database's worker. */
export function runRead<Args extends unknown[], Value>(
  read: (packs: Pack[], ...args: Args) => Promise<Value>,
  packs: Pack[],
  ...args: Args
): Promise<Value> {
  return read(packs, ...args);
}

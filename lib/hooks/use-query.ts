import { useLayoutEffect, useState } from 'react';

import type { Pack } from '@/core/dictionary/pack';

import { usePacks } from '../packs/packs';

export interface Query<Value> {
  /** Undefined until the first answer. */
  value: Value | undefined;
  error: Error | undefined;
}

/**
 * Reads from the packs, again whenever they or the arguments change. The last answer stays
 * until the next arrives, so that a list does not blink between keystrokes.
 */
export function usePackQuery<Args extends unknown[], Value>(
  read: (packs: Pack[], ...args: Args) => Promise<Value>,
  ...args: Args
): Query<Value> {
  const packs = usePacks();
  const [query, setQuery] = useState<Query<Value>>({ value: undefined, error: undefined });
  // Before the paint, so that the database works while the screen draws.
  useLayoutEffect(() => {
    let isCurrent = true;
    read(packs, ...args).then(
      (value) => {
        if (isCurrent) setQuery({ value, error: undefined });
      },
      (error: unknown) => {
        if (isCurrent) setQuery({ value: undefined, error: error as Error });
      },
    );
    return () => {
      isCurrent = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each argument is a dependency
  }, [read, packs, ...args]);
  return query;
}

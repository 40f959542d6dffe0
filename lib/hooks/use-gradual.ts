import { createContext, startTransition, useEffect, useState } from 'react';

/** Waits this long before the rest is drawn, so that quick typing never pays for it. */
export const REST_DELAY_MS = 250;

/** True while a page has drawn only its first screenful, which leaves out what cannot be seen. */
export const IsFirstDraft = createContext(false);

/**
 * How many items of a list to draw: a screenful at once, and all of them a moment later.
 * A new `list` starts again.
 */
export function useGradualCount(list: object | string | undefined, first: number): number {
  const [settled, setSettled] = useState<typeof list | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      startTransition(() => {
        setSettled(list);
      });
    }, REST_DELAY_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [list]);
  return settled === list ? Infinity : first;
}

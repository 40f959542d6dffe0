import { createContext, startTransition, use, useEffect, useState } from 'react';

/** Waits this long before the rest is drawn, so that quick typing never pays for it. */
export const REST_DELAY_MS = 250;

/** True while a page has drawn only its first screenful, which leaves out what cannot be seen. */
export const IsFirstDraft = createContext(false);

/** A page that is drawn ahead stays a draft until then, so that showing it is quick. */
export const PageShown = createContext(Promise.resolve());

/**
 * How many items of a list to draw: a screenful at once, and all of them a moment later.
 * A new `list` starts again.
 */
export function useGradualCount(list: object | string | undefined, first: number): number {
  const [settled, setSettled] = useState<typeof list | null>(null);
  const shown = use(PageShown);
  useEffect(() => {
    let isCurrent = true;
    const settle = (): void => {
      if (isCurrent) startTransition(() => setSettled(list));
    };
    void shown.then(() => setTimeout(settle, REST_DELAY_MS));
    return () => {
      isCurrent = false;
    };
  }, [list, shown]);
  return settled === list ? Infinity : first;
}

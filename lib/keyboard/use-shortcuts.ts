import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { handleKey } from './shortcuts';
import type { Handlers, Keystroke } from './shortcuts';

const listeners = new Set<{ handlers: Handlers; screen: { isFocused: () => boolean } }>();

/** The handlers apply while the screen that calls this is in front. */
export function useShortcuts(handlers: Handlers): void {
  const screen = useNavigation();
  useEffect(() => {
    const listener = { handlers, screen };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  });
}

/** The same as an element. The hook would draw all of a prepared page again as it is shown. */
export function Shortcuts(handlers: Handlers): null {
  useShortcuts(handlers);
  return null;
}

/** Says whether any screen had a use for the key. */
export function runShortcut(key: Keystroke): boolean {
  const inFront = [...listeners].filter(({ screen }) => screen.isFocused());
  return handleKey(
    key,
    inFront.map(({ handlers }) => handlers),
  );
}

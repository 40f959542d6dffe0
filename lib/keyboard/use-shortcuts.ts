import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { Handlers } from './shortcuts';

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

export function shortcutsInFront(): Handlers[] {
  return [...listeners].filter(({ screen }) => screen.isFocused()).map(({ handlers }) => handlers);
}

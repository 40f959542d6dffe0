import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { shortcutFor } from './shortcuts';
import type { Keystroke, ShortcutName } from './shortcuts';

/** `place` says which of the shortcut's keys was pressed. */
type Handlers = Partial<Record<ShortcutName, (place: number) => void>>;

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

/** Says whether any screen had a use for the key. */
export function runShortcut(key: Keystroke): boolean {
  const shortcut = shortcutFor(key);
  if (shortcut === undefined) return false;
  const [handler] = [...listeners].flatMap(({ handlers, screen }) =>
    screen.isFocused() ? (handlers[shortcut.name] ?? []) : [],
  );
  handler?.(shortcut.codes.indexOf(key.code));
  return handler !== undefined;
}

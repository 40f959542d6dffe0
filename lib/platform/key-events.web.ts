/** The browser's keyboard. expo-key-event cannot stop the browser's own use of a key. */
import { useEffect } from 'react';

import type { KeyListener } from '../keyboard/shortcuts';

export const COMMAND_KEY = /Mac|iPad|iPhone/.test(navigator.userAgent) ? 'Meta' : 'Control';

function isClaimed({ target, code }: KeyboardEvent): boolean {
  if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return true;
  return target !== document.body && (code === 'Enter' || code === 'Space');
}

export function useKeyEvents({ onDown, onUp }: KeyListener): void {
  useEffect(() => {
    const press = (event: KeyboardEvent): void => {
      const isInDialog = (event.target as Element).closest('[aria-modal]') !== null;
      if (isInDialog || event.isComposing || event.altKey || event.shiftKey) {
        onUp();
        return;
      }
      const withCommand = event.getModifierState(COMMAND_KEY);
      if (onDown({ code: event.code, withCommand, isClaimed: isClaimed(event) }))
        event.preventDefault();
    };
    const listening = new AbortController();
    // react-native-web's fields stop their keys from bubbling.
    const options = { capture: true, signal: listening.signal };
    addEventListener('keydown', press, options);
    for (const type of ['keyup', 'blur', 'pointerdown']) addEventListener(type, onUp, options);
    return () => listening.abort();
  }, [onDown, onUp]);
}

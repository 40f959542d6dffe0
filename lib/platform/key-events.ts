/** A hardware keyboard on a phone or tablet. */
import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

import type { KeyListener } from '../keyboard/shortcuts';

export const COMMAND_KEY = Platform.OS === 'ios' ? 'Meta' : 'Control';

export function useKeyEvents({ onDown, onUp }: KeyListener): void {
  const { startListening, stopListening } = useKeyEventListener(
    ({ eventType, key, metaKey, ctrlKey }) => {
      const withCommand = (COMMAND_KEY === 'Meta' ? metaKey : ctrlKey) === true;
      if (eventType === 'release') onUp();
      else onDown({ code: key, withCommand, isClaimed: false });
    },
    { captureModifiers: true, listenToRelease: true, preventReload: true },
  );
  // The library listens through a hidden view, which a text field takes the focus from.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if ((TextInput.State.currentlyFocusedInput() as unknown) !== null) return;
      stopListening();
      startListening();
    });
    return () => subscription.remove();
  }, [startListening, stopListening]);
}

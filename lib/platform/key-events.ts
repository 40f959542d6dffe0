/**
 * A hardware keyboard on a phone or tablet. The library listens through a hidden view, and hears
 * nothing while a text field or another control has the focus.
 */
import { useKeyEventListener } from 'expo-key-event';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Keyboard, Platform, TextInput } from 'react-native';

import type { KeyListener } from '../keyboard/shortcuts';

export const COMMAND_KEY = Platform.OS === 'ios' ? 'Meta' : 'Control';

export function useKeyEvents({ onDown, onUp }: KeyListener): void {
  const { startListening, stopListening } = useKeyEventListener(
    ({ eventType, key, metaKey, ctrlKey, altKey, shiftKey }) => {
      const withCommand = (COMMAND_KEY === 'Meta' ? metaKey : ctrlKey) === true;
      if (eventType === 'release' || altKey === true || shiftKey === true) onUp();
      else onDown({ code: key, withCommand, isClaimed: false });
    },
    { captureModifiers: true, listenToRelease: true, preventReload: true },
  );
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    const takeFocusBack = (): void => {
      if ((TextInput.State.currentlyFocusedInput() as unknown) !== null) return;
      stopListening();
      startListening();
    };
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', takeFocusBack),
      // Android shows no keyboard on screen beside a real one, and so never hides it.
      { remove: navigation.addListener('state', takeFocusBack) },
      // After Command-Tab, Command is released in another app.
      AppState.addEventListener('change', onUp),
    ];
    return () => subscriptions.forEach((each) => each.remove());
  }, [navigation, onUp, startListening, stopListening]);
}

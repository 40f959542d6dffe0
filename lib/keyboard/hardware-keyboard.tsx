import type { ReactElement } from 'react';
import { create } from 'zustand';

import { COMMAND_KEY, useKeyEvents } from '../platform/key-events';
import { View } from '../platform/primitives';
import { startNewSearch } from '../search/live-search';
import { goBack, openTab } from '../shell/links';
import { visibleTabs } from '../tab-bar/tab-config';
import { useTabConfig } from '../tab-bar/tab-store';
import { ShortcutList } from './shortcut-list';
import type { KeyListener } from './shortcuts';
import { runShortcut, useShortcuts } from './use-shortcuts';

const HOLD_MS = 700;

const useIsCommandHeld = create<boolean>(() => false);
let holding: ReturnType<typeof setTimeout> | undefined;

const KEYS: KeyListener = {
  onDown(key) {
    if (!key.code.startsWith(COMMAND_KEY)) KEYS.onUp();
    // A held key repeats.
    else holding ??= setTimeout(() => useIsCommandHeld.setState(true), HOLD_MS);
    return runShortcut(key);
  },
  onUp() {
    clearTimeout(holding);
    holding = undefined;
    useIsCommandHeld.setState(false);
  },
};

/** Hears the keyboard for the whole app, and shows the shortcuts while Command is held. */
export function HardwareKeyboard(): ReactElement | null {
  useKeyEvents(KEYS);
  useShortcuts({
    back: goBack,
    newSearch() {
      openTab('search');
      startNewSearch();
    },
    openTab(place) {
      const tab = visibleTabs(useTabConfig.getState())[place];
      if (tab !== undefined) openTab(tab);
    },
  });
  if (!useIsCommandHeld()) return null;
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center bg-black/40 p-4">
      <View className="w-full max-w-reading">
        <ShortcutList />
      </View>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { View } from '../platform/primitives';
import { startNewSearch } from '../search/live-search';
import { goBack, openTab } from '../shell/links';
import { visibleTabs } from '../tab-bar/tab-config';
import { useTabConfig } from '../tab-bar/tab-store';
import { KeyLayer } from './key-layer';
import { ShortcutList } from './shortcut-list';
import { SHORTCUTS } from './shortcuts';
import { shortcutsInFront, useShortcuts } from './use-shortcuts';

const HOLD_MS = 700;

const useIsCommandHeld = create<boolean>(() => false);
let holding: ReturnType<typeof setTimeout> | undefined;

function noteCommandKey(isHeld: boolean): void {
  // A held key repeats.
  if (isHeld) holding ??= setTimeout(() => useIsCommandHeld.setState(true), HOLD_MS);
  else {
    clearTimeout(holding);
    holding = undefined;
    useIsCommandHeld.setState(false);
  }
}

/** It cannot scroll, so it leaves out the shortcuts of other screens. */
function HeldList(): ReactElement | null {
  if (!useIsCommandHeld()) return null;
  const inFront = shortcutsInFront();
  const useful = SHORTCUTS.filter(
    ({ name, group }) => group === 'anywhere' || inFront.some((handlers) => name in handlers),
  );
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center bg-black/40 p-4">
      <View className="w-full max-w-reading">
        <ShortcutList shortcuts={useful} />
      </View>
    </View>
  );
}

export function AppShortcuts(): null {
  useShortcuts({
    back: goBack,
    dismiss: () => Keyboard.dismiss(),
    newSearch() {
      openTab('search');
      startNewSearch();
    },
    openTab(place) {
      const tab = visibleTabs(useTabConfig.getState())[place];
      if (tab !== undefined) openTab(tab);
    },
  });
  return null;
}

/** Hears the keyboard for the whole app, and shows the shortcuts while Command is held. */
export function HardwareKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyLayer shortcuts={shortcutsInFront} onCommandKey={noteCommandKey}>
      {children}
      <HeldList />
    </KeyLayer>
  );
}

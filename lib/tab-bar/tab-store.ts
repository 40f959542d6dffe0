import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { reportFailedSave } from '../storage/user-database';
import { DEFAULT_TABS, restoreTabs } from './tab-config';
import type { TabConfig } from './tab-config';

/** It is read as the app loads, ahead of the settings that the first screen waits for. */
export const useTabConfig = create<TabConfig>()(
  persist(() => DEFAULT_TABS, {
    name: 'tabs',
    storage: createJSONStorage(() => AsyncStorage),
    merge: restoreTabs,
  }),
);

export function changeTabs(change: (config: TabConfig) => TabConfig): void {
  reportFailedSave(Promise.resolve(useTabConfig.setState(change)));
}

import { create } from 'zustand';

import { watchNetwork } from '../platform/network';

/** By the latest news: a request that was answered or not, or a change of network. */
export const useConnection = create(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
}

watchNetwork(setOnline);

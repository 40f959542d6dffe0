import { AppState } from 'react-native';
import { create } from 'zustand';

import { watchNetwork } from '../platform/network';

/** By the latest news: a request that was answered or not, or a change of network. */
export const useConnection = create(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
}

watchNetwork(setOnline);

/**
 * Tells when work that was cut short may succeed: the device has joined a network, or the app is
 * back in front. An answered request is no such news, or two listeners could wake each other forever.
 */
export function onReconnect(listener: () => void): void {
  watchNetwork((isConnected) => {
    if (isConnected) listener();
  });
  AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
}

/** What the app asks of a browser as a whole. */

const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;

export const API_URL: string | null =
  process.env.EXPO_PUBLIC_API_URL ??
  (DEVELOPMENT_PORT === undefined
    ? location.origin
    : `http://${location.hostname}:${DEVELOPMENT_PORT}`);

/** Caches the app's files, and asks the browser not to evict them or the user's data. */
export function keepOffline(): void {
  if (__DEV__ || !isSecureContext) return;
  // Both are best efforts: without them the app still works while it is online.
  void Promise.allSettled([
    navigator.serviceWorker.register('/service-worker.js'),
    navigator.storage.persist(),
  ]);
}

export const announceLanguage = (tag: string): void => {
  document.documentElement.lang = tag;
};

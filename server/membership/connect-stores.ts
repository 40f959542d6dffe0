import app from '@/app.json';

import type { Settings } from '../settings';
import type { Stores } from './store';

/** The stores that the settings name. Their libraries are large, and load only when used. */
export async function connectStores({ apple, GOOGLE_KEY_FILE }: Settings): Promise<Stores> {
  const stores: Stores = {};
  if (apple !== undefined) {
    const { appleStore, connectToApple } = await import('./apple-store');
    stores.apple = appleStore(connectToApple(apple, app.expo.ios.bundleIdentifier));
  }
  if (GOOGLE_KEY_FILE !== undefined) {
    const { connectToGoogle, googleStore } = await import('./google-store');
    stores.google = googleStore(connectToGoogle(GOOGLE_KEY_FILE), app.expo.android.package);
  }
  return stores;
}

/** What the app asks of a phone as a whole. */
import Constants from 'expo-constants';

/** The port on which `npm run dev` serves the backend, beside the bundler. */
const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** Null in a release build that was given no backend: it then has the core pack alone. */
export const API_URL =
  process.env.EXPO_PUBLIC_API_URL ??
  (developmentHost !== undefined && DEVELOPMENT_PORT !== undefined
    ? `http://${developmentHost}:${DEVELOPMENT_PORT}`
    : null);

/** An installed app is already there offline. */
export function keepOffline(): void {
  return;
}

/** Phones choose their Chinese glyphs and screen-reader voice by their own settings. */
export const announceLanguage: (tag: string) => void = () => undefined;

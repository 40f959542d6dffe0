import { requireOptionalNativeModule } from 'expo';

/** modules/system-lookup/ios */
interface Spotlight {
  replaceAll(words: { link: string; title: string; detail: string }[]): Promise<void>;
  takeTappedLink(): Promise<string | null>;
  addListener(event: 'tap', listener: () => void): { remove: () => void };
}

/** Null except on iOS. */
export const spotlight = requireOptionalNativeModule<Spotlight>('Spotlight');

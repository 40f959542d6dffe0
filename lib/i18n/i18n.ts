import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/core/protocol/languages';
import { MESSAGES } from '@/locales/messages';
import type { Messages } from '@/locales/messages';

import { announceLanguage } from '../platform/host';
import { useSettings } from '../settings/settings';
import { useText } from './text-context';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

const isLanguage = (code: string | null): code is Language => code !== null && code in MESSAGES;

/** Follows the setting, or else the device's first language that the app has. */
export function applyLanguage(): void {
  const { language: chosen } = useSettings.getState();
  const onDevice = getLocales().map(({ languageCode }) => languageCode);
  const language = chosen === 'system' ? (onDevice.find(isLanguage) ?? 'en') : chosen;
  if (language !== i18next.language) void i18next.changeLanguage(language);
  announceLanguage(language === 'zh' ? 'zh-Hans' : language);
}

export function useLanguage(): Language {
  // The text changes with the language, and so draws the caller again.
  useText();
  return i18next.language as Language;
}

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([code, translation]) => [code, { translation }]),
  ),
  initAsync: false,
  interpolation: { escapeValue: false },
});
applyLanguage();
useSettings.subscribe(applyLanguage);

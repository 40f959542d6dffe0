/** Settings, each under its own key so that two tabs never overwrite each other's. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** Every value that each setting can have. The first is its default. */
export const CHOICES = {
  language: ['system', 'zh', 'en', 'es'],
  theme: ['system', 'light', 'dark'],
  accent: ['ES', 'MX', 'AR', 'CO'],
  speed: ['normal', 'slow'],
  entryTab: ['esZh', 'zhEs', 'esEs', 'esEn', 'related'],
  address: ['tú', 'vos'],
  newCardCap: ['20', '5', '10', '15', '25', '30', '40', '50', '60', '80', '100'],
  translationEngine: ['ai', 'mt'],
  practiceSource: ['1', '2', '3', '4', '5', 'wordBook'],
  practiceChallenge: ['none', 'tense', 'phrase', 'translation'],
  spokenReplies: ['on', 'off'],
  readerLanguage: ['zh', 'en', 'es', 'fr', 'de', 'ru'],
  readerStyle: ['casual', 'formal', 'literal', 'academic'],
  readerDisplay: ['below', 'inPlace'],
  readerTextSize: ['18', '16', '21', '25'],
} as const;

export type SettingName = keyof typeof CHOICES;
export type Settings = { [Name in SettingName]: (typeof CHOICES)[Name][number] };

const NAMES = Object.keys(CHOICES) as SettingName[];
const storageKey = (name: SettingName): string => `setting.${name}`;

function settingsFrom(stored: (string | null | undefined)[]): Settings {
  const values = NAMES.map((name, i) => [
    name,
    CHOICES[name].find((choice) => choice === stored[i]) ?? CHOICES[name][0],
  ]);
  return Object.fromEntries(values) as Settings;
}

export const useSettings = create<Settings>(() => settingsFrom([]));

export async function loadSettings(): Promise<void> {
  const stored = await AsyncStorage.multiGet(NAMES.map(storageKey));
  useSettings.setState(settingsFrom(stored.map(([, value]) => value)));
}

export function saveSetting<Name extends SettingName>(
  name: Name,
  value: Settings[Name],
): Promise<void> {
  useSettings.setState({ [name]: value });
  return AsyncStorage.setItem(storageKey(name), value);
}

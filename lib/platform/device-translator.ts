/** Apple's Translation framework, or ML Kit on Android. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onPrepareTranslation, onTranslateTask } from 'expo-translate-text';
import { Platform } from 'react-native';

import type { LanguagePair } from '@/core/protocol/ai/text';

import type { DeviceTranslator } from './device-translation';

const FIRST_IOS = 18;

/** The library cannot list its packs, so each download is noted. A pack serves both directions. */
const noteKey = ({ from, to }: LanguagePair): string =>
  `translationPack.${[from, to].sort().join('-')}`;

async function translate(input: string, { from, to }: LanguagePair): Promise<string> {
  const result = await onTranslateTask({ input, sourceLangCode: from, targetLangCode: to });
  return result.translatedTexts as string;
}

export const deviceTranslator: DeviceTranslator = {
  async stateOf(pair) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS) return 'unsupported';
    return (await AsyncStorage.getItem(noteKey(pair))) === null ? 'downloadable' : 'ready';
  },
  async download(pair) {
    if (Platform.OS === 'ios') {
      const codes = { sourceLangCode: pair.from, targetLangCode: pair.to };
      if ((await onPrepareTranslation(codes)).status === 'cancelled') return;
    } else {
      // Android fetches its models with the first translation.
      await translate('1', pair);
    }
    await AsyncStorage.setItem(noteKey(pair), 'downloaded');
  },
  translate,
};

/** What the phone's and the browser's own translators have in common. */
import type { LanguagePair } from '@/core/protocol/ai/text';

export type TranslationPackState = 'ready' | 'downloadable' | 'unsupported';

export interface DeviceTranslator {
  stateOf: (pair: LanguagePair) => Promise<TranslationPackState>;
  download: (pair: LanguagePair) => Promise<void>;
  /** One at a time: iOS refuses a second call during the first. */
  translate: (text: string, pair: LanguagePair) => Promise<string>;
}

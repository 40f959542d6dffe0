import type { TextLanguage } from '@/core/protocol/ai/text';
import type { Language } from '@/core/protocol/languages';

export const LANGUAGE_NAMES: Record<TextLanguage | 'auto', string> = {
  zh: 'Simplified Chinese',
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  ru: 'Russian',
  auto: 'whatever language it is in',
};

/** What a model is to put beside the Spanish that it writes. */
export function translationRule(language: Language): string {
  return language === 'es' ? 'an empty string.' : `the same in ${LANGUAGE_NAMES[language]}.`;
}

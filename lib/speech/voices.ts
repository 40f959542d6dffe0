import { sortBy } from '@/core/collections';
import type { TextLanguage } from '@/core/protocol/ai/text';

export interface Voice {
  identifier: string;
  language: string;
}

/** Each language's usual country, and the three-letter code that some Android voices go by. */
const LANGUAGES: Record<TextLanguage, { home: string; longCode: string }> = {
  zh: { home: 'CN', longCode: 'zho' },
  es: { home: 'ES', longCode: 'spa' },
  en: { home: 'US', longCode: 'eng' },
  fr: { home: 'FR', longCode: 'fra' },
  de: { home: 'DE', longCode: 'deu' },
  ru: { home: 'RU', longCode: 'rus' },
};

/** Devices seldom have every country's voice, so each has next-best ones. */
const NEIGHBOURS: Partial<Record<string, string[]>> = {
  MX: ['US', '419'],
  AR: ['UY', '419', 'MX', 'US'],
  CO: ['419', 'MX', 'US'],
  CL: ['419', 'PE', 'CO', 'MX', 'US'],
  PE: ['419', 'CO', 'MX', 'US'],
  CU: ['PR', 'DO', 'VE', '419', 'US', 'MX'],
  // Hong Kong's voice is Cantonese.
  CN: ['SG', 'TW'],
};

/** Apple lists its robotic and joke voices among the usual ones, and Android those that need a connection. */
const LAST_RESORT = /^com\.apple\.(?:eloquence|speech\.synthesis)\.|-network$/;

export function localeOf(language: TextLanguage, country = LANGUAGES[language].home): string {
  return `${language}-${country}`;
}

function subtagsOf({ language }: Voice): string[] {
  return language.toUpperCase().split(/[-_]/);
}

/** The device's nearest voice in a language, and whether it is really of that country. */
export function chooseVoice(
  voices: Voice[],
  language: TextLanguage,
  country = LANGUAGES[language].home,
): { voice: Voice; isOfRegion: boolean } | null {
  const codes = [language, LANGUAGES[language].longCode].map((code) => code.toUpperCase());
  const speakers = sortBy(
    voices.filter((voice) => codes.includes(subtagsOf(voice)[0] ?? '')),
    ({ identifier }) => Number(LAST_RESORT.test(identifier)),
  );
  const from = (place: string): Voice[] =>
    speakers.filter((voice) => subtagsOf(voice).includes(place, 1));
  const voice = [country, ...(NEIGHBOURS[country] ?? [])].flatMap(from)[0] ?? speakers[0];
  return voice === undefined ? null : { voice, isOfRegion: from(country).includes(voice) };
}

import type { Region } from '@/core/dictionary/recordings';

export interface Voice {
  identifier: string;
  language: string;
}

/** Devices seldom have every country's voice, so each region has next-best ones. */
const COUNTRIES: Record<Region, string[]> = {
  ES: ['ES'],
  MX: ['MX', 'US', '419'],
  AR: ['AR', 'UY', '419', 'MX', 'US'],
  CO: ['CO', '419', 'MX', 'US'],
  other: [],
};

function countryOf({ language }: Voice): string | undefined {
  return language.split(/[-_]/)[1]?.toUpperCase();
}

/** The device's nearest Spanish voice, and whether it is really of that region. */
export function chooseVoice(
  voices: Voice[],
  region: Region,
): { voice: Voice; isOfRegion: boolean } | null {
  const spanish = voices.filter(({ language }) => /^(?:es|spa)(?:[-_]|$)/i.test(language));
  const nearest = COUNTRIES[region].flatMap((country) =>
    spanish.filter((voice) => countryOf(voice) === country),
  );
  const voice = nearest[0] ?? spanish[0];
  return voice === undefined ? null : { voice, isOfRegion: countryOf(voice) === region };
}

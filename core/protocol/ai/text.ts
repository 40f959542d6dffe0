/** The rules for text that several AI kinds share. */
import { z } from 'zod';

/** The languages of translation and interpreting. */
export const TEXT_LANGUAGES = ['zh', 'es', 'en', 'fr', 'de', 'ru'] as const;
export const textLanguage = z.enum(TEXT_LANGUAGES);
export type TextLanguage = z.infer<typeof textLanguage>;

export interface LanguagePair {
  from: TextLanguage;
  to: TextLanguage;
}

/** In characters: a text to translate or to work on; a message or utterance; a word or phrase. */
export const LONGEST_TEXT = 5000;
export const LONGEST_MESSAGE = 1000;
export const LONGEST_WORD = 80;

export function typedText(longest: number): z.ZodString {
  return z.string().trim().min(1).max(longest);
}

export const message = typedText(LONGEST_MESSAGE);

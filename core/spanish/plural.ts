import { stressAt, stressedSyllable, stressedVowel, syllabify } from './syllables';

/** In a noun phrase, the words from one of these on keep their number: fines de semana. */
const PHRASE_LINKS = new Set(['de', 'del', 'a', 'al', 'en', 'con', 'sin', 'por', 'para', 'y']);

function addEs(word: string): string {
  return stressAt(`${word.replace(/z$/, 'c')}es`, stressedVowel(word));
}

function pluralsOfWord(word: string): string[] {
  if (/[aeiouáéó]$/.test(word)) return [`${word}s`];
  if (/[íú]$/.test(word)) return [`${word}es`, `${word}s`];
  const syllablesAfterStress = syllabify(word).length - 1 - stressedSyllable(word);
  if (/[sx]$/.test(word)) return [syllablesAfterStress === 0 ? addEs(word) : word];
  if (syllablesAfterStress > 1) return [word];
  return [/(?:[aeiouáéíóú][lrndzjy]|ch)$/.test(word) ? addEs(word) : `${word}s`];
}

/** The regular plurals of a noun, an adjective or a noun phrase, the usual one first. */
export function pluralsOf(singular: string): string[] {
  const words = singular.split(' ');
  if (words.length === 1) return pluralsOfWord(singular);
  const link = words.findIndex((word) => PHRASE_LINKS.has(word));
  const inflected = link < 0 ? words.length : link;
  return [words.map((word, i) => (i < inflected ? pluralsOfWord(word)[0] : word)).join(' ')];
}

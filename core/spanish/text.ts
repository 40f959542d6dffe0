/** Normalising and splitting of text, shared by the index builder and by lookup. */

const INVISIBLE = /\p{Cf}/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD = /[\p{Script=Latin}\d]+(?:['-][\p{Script=Latin}\d]+)*/gu;
const HAN = /\p{Script=Han}/u;
const ASCII = /^[ -~]*$/;

/** Undoes what keyboards and pasting add: full-width letters, soft hyphens, loose accents. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/[’‘]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The accent-blind, case-blind spelling that indexes are keyed by. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  return ASCII.test(lower) ? lower : lower.normalize('NFD').replace(COMBINING_MARKS, '');
}

export interface WordSpan {
  text: string;
  start: number;
  end: number;
}

/** The Latin-script words of a text, with their offsets. */
export function wordSpans(text: string): WordSpan[] {
  return Array.from(text.matchAll(WORD), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** A word or phrase as an index key: folded, without punctuation. */
export function keyOf(text: string): string {
  return fold(wordsOf(text).join(' '));
}

export function hasChinese(text: string): boolean {
  return HAN.test(text);
}

/** Splits a phrase into its first word, which is the one that inflects, and the rest. */
export function splitHead(phrase: string): { head: string; tail: string } {
  const space = phrase.indexOf(' ');
  return space < 0
    ? { head: phrase, tail: '' }
    : { head: phrase.slice(0, space), tail: phrase.slice(space) };
}

export function commonPrefixLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** The word, sentence or paragraph at an offset of a section's text. */
import { LONGEST_TEXT } from '../protocol/ai/text';
import type { Span } from './place';

/** Books hold soft hyphens and loose accents inside words. */
const LETTERS = String.raw`[\p{Script=Latin}\d][\p{Script=Latin}\d\p{M}\u00ad]*`;
const WORD = new RegExp(String.raw`${LETTERS}|\S`, 'gu');
const LONGEST_WORD = 60;

const ABBREVIATIONS =
  'Sr|Sra|Srta|Sres|Dr|Dra|Dña|Ud|Uds|Vd|Vds|Lic|Ing|Prof|Sto|Sta|Av|Avda|EE|Mr|Mrs|p|pp|pág|págs|núm|art|cap|fig|vol|ej|aprox|tel';
const CLOSERS = String.raw`["'”’»)\]」』]*`;
/** A stop ends a sentence unless it shortens a word, or the text goes on in lower case: `¿Vienes? —dijo`. */
const SENTENCE_END = new RegExp(
  String.raw`(?:[!?…]|\.(?<!(?:^|[^\p{L}\p{M}\u00ad])(?:\p{Lu}|${ABBREVIATIONS})\.))${CLOSERS}(?=\s+(?![\s—–-]*\p{Ll})\S)|[。！？]+${CLOSERS}`,
  'gu',
);

function trimmed(text: string, start: number, end: number): Span {
  const inner = text.slice(start, end);
  const first = end - inner.trimStart().length;
  return { start: first, end: first + inner.trim().length };
}

/** Null between words. Any sign that is no Latin letter stands alone. */
export function wordAt(text: string, offset: number): Span | null {
  const from = Math.max(0, offset - LONGEST_WORD);
  for (const match of text.slice(from, offset + LONGEST_WORD).matchAll(WORD)) {
    const start = from + match.index;
    const end = start + match[0].length;
    if (start <= offset && offset < end) return { start, end };
  }
  return null;
}

/** The first word from an offset on, or the last one before it. Punctuation is passed over. */
export function wordBeside(text: string, offset: number, isForward: boolean): Span | null {
  const step = isForward ? 1 : -1;
  for (let at = isForward ? offset : offset - 1; 0 <= at && at < text.length; at += step)
    if (/[\p{L}\d]/u.test(text.charAt(at))) return wordAt(text, at);
  return null;
}

function lineAt(text: string, offset: number): Span {
  const end = text.indexOf('\n', offset);
  return { start: text.slice(0, offset).lastIndexOf('\n') + 1, end: end < 0 ? text.length : end };
}

export function sentenceAt(text: string, offset: number): Span {
  const line = lineAt(text, offset);
  // Text without stops is cut to what one translation takes.
  const from = Math.max(line.start, offset - LONGEST_TEXT / 2);
  const to = Math.min(line.end, from + LONGEST_TEXT);
  const stops = Array.from(
    text.slice(from, to).matchAll(SENTENCE_END),
    (match) => from + match.index + match[0].length,
  );
  const start = stops.filter((stop) => stop <= offset).at(-1) ?? from;
  return trimmed(text, start, stops.find((stop) => stop > offset) ?? to);
}

/** A paragraph too long for one translation gives the sentences that fit, from the one at the offset. */
export function paragraphAt(text: string, offset: number): Span {
  const line = lineAt(text, offset);
  if (line.end - line.start <= LONGEST_TEXT) return trimmed(text, line.start, line.end);
  const first = sentenceAt(text, offset);
  const limit = first.start + LONGEST_TEXT;
  const end = limit >= line.end ? line.end : Math.min(limit, sentenceAt(text, limit).start);
  return trimmed(text, first.start, Math.max(first.end, end));
}

/** A stretch of a book as it would be typed. */
export function quote(text: string, { start, end }: Span): string {
  return text.slice(start, end).replaceAll('\u00ad', '').replace(/\s+/g, ' ').normalize();
}

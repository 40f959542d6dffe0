/** Plain text as a book: chapters by their headings, and paragraphs however the lines were wrapped. */
import type { Book } from './book';
import { joinLines } from './join-lines';
import { CannotOpen } from './limits';
import { readPlace, writePlace } from './place';
import { plainSection } from './section';
import type { Paragraph } from './section';

/** In characters. Saved places count sections, so they move if this does. */
const SECTION_SIZE = 8000;
const SAMPLE_SIZE = 50_000;

const UNITS = 'cap[ií]tulo|parte|libro|acto|lecci[oó]n|unidad|tratado|chapter|part';
const ORDINALS = '(?:primer|segund|tercer|cuart|quint|sext|s[eé]ptim|octav|noven|d[eé]cim)[oa]?';
const NUMBERS = String.raw`\d+|[ivxlc]+|${ORDINALS}|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|once|doce|trece|catorce|quince|(?:dieci|veint|treint)\S+`;
const HEADINGS = [
  String.raw`(?:(?:${UNITS}) (?:${NUMBERS})|${ORDINALS} parte)(?:[.:：]| [-–—]|$).{0,100}`,
  // With nothing between its number and its title, a heading must not end as a sentence does.
  String.raw`(?:cap[ií]tulo|lecci[oó]n|unidad|chapter) (?:${NUMBERS}) [^\n.,;]{1,60}`,
  'pr[oó]logo|ep[ií]logo|prefacio|introducci[oó]n|序言?|前言|楔子|尾声|后记',
  String.raw`第[\d零〇一二两三四五六七八九十百千]+[章回课課卷节節][^\n。]{0,40}`,
];
const HEADING_LINES = new RegExp(
  String.raw`^[ \t\u3000]{0,40}(?:${HEADINGS.join('|')})[ \t]{0,40}$`,
  'gim',
);
const INDENT = /^(?: {2}|[\t\u3000])/;
const FINISHED = /[.!?…:"”»。！？：」]$/;

/** A heading starts with a capital: a wrapped line can begin `capítulo 3.` by chance. */
const isCapitalised = (title: string): boolean => !/^\s*\p{Ll}/u.test(title);
const isHeading = (line: string): boolean =>
  line.search(HEADING_LINES) === 0 && isCapitalised(line);

export function checkText(text: string): void {
  if (!/\S/.test(text)) throw new CannotOpen('empty');
  const sample = text.slice(0, SAMPLE_SIZE);
  // A damaged passage leaves one run of control characters; other kinds of file have them all over.
  const pieces = sample.match(/[^]{1,100}/g) ?? [];
  const binary = pieces.filter((piece) => /(?!\s)\p{Cc}[^]*(?!\s)\p{Cc}/u.test(piece));
  if (binary.length > pieces.length * 0.6) throw new CannotOpen('notText');
}

/** The width that the lines were wrapped at, or Infinity where each line is a paragraph. */
function wrapWidth(text: string): number {
  const lines = text.slice(0, SAMPLE_SIZE).match(/\S.*/g) ?? [];
  const lengths = lines.map((line) => line.trimEnd().length).sort((a, b) => a - b);
  const width = lengths[Math.floor(lengths.length * 0.9)] ?? 0;
  const full = lines.filter((line) => line.length > width * 0.8);
  const unfinished = full.filter((line) => !FINISHED.test(line.trimEnd()));
  return width >= 50 && width <= 110 && unfinished.length > lines.length * 0.3 ? width : Infinity;
}

function paragraphsOf(text: string, width: number): Paragraph[] {
  const groups: string[][] = [];
  let previous = '';
  for (const line of text.split('\n').map((each) => each.trimEnd())) {
    const isFresh = (INDENT.test(line) && !INDENT.test(previous)) || isHeading(line);
    const isReply = /^\s*[—–-]/.test(line) && FINISHED.test(previous);
    const continues = previous.length > width * 0.75 && !isFresh && !isReply;
    if (line !== '' && continues) groups.at(-1)?.push(line);
    else if (line !== '') groups.push([line]);
    previous = line;
  }
  return groups.map((lines) => ({
    text: joinLines(lines),
    isHeading: lines.length <= 3 && isHeading(lines[0] ?? ''),
  }));
}

/** Ends a section at a paragraph if it can, or else at a sentence, a line or a word. */
function sectionEnd(text: string, start: number, chapterEnd: number): number {
  const from = start + SECTION_SIZE;
  if (from + SECTION_SIZE >= chapterEnd) return chapterEnd;
  const ahead = text.slice(from, from + SECTION_SIZE);
  for (const boundary of [/\n\n/, /[.!?。！？”»]\n/, /\n/, /\. |。/, /\s/, /[^\ud800-\udbff]/]) {
    const match = boundary.exec(ahead);
    if (match !== null) return from + match.index + match[0].length;
  }
  return from;
}

export function textBook(text: string): Book {
  checkText(text);
  const width = wrapWidth(text);
  const starts: number[] = [];
  let next = 0;
  const addSectionsTo = (end: number): void => {
    for (; next < end; next = sectionEnd(text, next, end)) starts.push(next);
  };
  const contents = Array.from(text.matchAll(HEADING_LINES))
    .filter(([title]) => isCapitalised(title))
    .map((heading) => {
      addSectionsTo(heading.index);
      const link = writePlace({ section: starts.length, offset: 0 });
      return { title: heading[0].trim(), depth: 0, link };
    });
  addSectionsTo(text.length);
  return {
    contents,
    sizes: starts.map((start, index) => (starts[index + 1] ?? text.length) - start),
    section: (index) =>
      Promise.resolve(
        plainSection(paragraphsOf(text.slice(starts[index], starts[index + 1]), width)),
      ),
    locate: (link) => Promise.resolve(readPlace(link)),
  };
}

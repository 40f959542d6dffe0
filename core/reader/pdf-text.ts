/** Rebuilds a PDF page's paragraphs from the pieces of text that it draws. */
import { sortBy } from '../collections';
import { joinLines } from './join-lines';
import type { Paragraph } from './section';

/** `y` is the baseline, and grows up the page. */
export interface DrawnText {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
}

/** Older TeX files draw an accent, and then its letter under it. */
const LOOSE_ACCENT = /([´˜¨]) ?([aeıiounAEIOUN])/g;
const COMBINING: Record<string, string> = { '´': '\u0301', '˜': '\u0303', '¨': '\u0308' };
const LIST_ITEM = /^(?:[•◦▪–]|\d+(?:\.\d+)*[.)]?\s+\p{Lu}|[a-z]\)\s)/u;
const LEADER = /(?: ?\.){6,}/g;

function tidy(text: string): string {
  return text
    .replace(LOOSE_ACCENT, (_, accent: string, letter: string) =>
      `${letter.replace('ı', 'i')}${COMBINING[accent] ?? ''}`.normalize(),
    )
    .replace(LEADER, ' …');
}

function linesOf(pieces: DrawnText[]): DrawnText[] {
  const lines: DrawnText[] = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (piece.text.trim() === '') {
      if (line !== undefined) line.text += piece.text;
    } else if (line === undefined || Math.abs(piece.y - line.y) > line.size * 0.6) {
      lines.push({ ...piece });
    } else {
      // A footnote mark or a large initial does not set the size of its line.
      if (piece.text.length > line.text.length) line.size = piece.size;
      line.text += piece.text;
      line.width = piece.x + piece.width - line.x;
    }
  }
  return lines;
}

function middle(values: number[]): number {
  return sortBy(values, (value) => value)[(values.length - 1) >> 1] ?? 0;
}

export function pageParagraphs(pieces: DrawnText[]): Paragraph[] {
  const lines = linesOf(pieces);
  const bodySize = middle(lines.map(({ size }) => size));
  const drops = lines.slice(1).map((line, i) => (lines[i]?.y ?? 0) - line.y);
  const leading = Math.min(2.2, Math.max(1.2, middle(drops) / bodySize));
  const groups: DrawnText[][] = [];
  lines.forEach((line, i) => {
    const above = lines[i - 1];
    const continues =
      above !== undefined &&
      Math.abs(above.size - line.size) < line.size * 0.12 &&
      above.y - line.y < line.size * leading * 1.2 &&
      // The line above was full: this one's first word would not have fitted on it.
      above.width > Math.max(line.width, groups.at(-1)?.[0]?.width ?? 0) - line.size * 6 &&
      above.width > line.size * 12 &&
      !(/[.!?:。]\s*$/.test(above.text) && line.x - above.x > line.size * 0.8) &&
      !LIST_ITEM.test(line.text);
    if (continues) groups.at(-1)?.push(line);
    else groups.push([line]);
  });
  return groups.map((group) => ({
    text: joinLines(group.map(({ text }) => tidy(text))),
    isHeading: group.length <= 2 && group.every(({ size }) => size > bodySize * 1.15),
  }));
}

/** Places in a book. They depend on the file alone, so every device and screen agrees on them. */

export interface Place {
  section: number;
  /** In the section's text. */
  offset: number;
}

/** Offsets in one text. */
export interface Span {
  start: number;
  end: number;
}

export interface BookRange extends Span {
  section: number;
}

export interface Passage extends BookRange {
  text: string;
}

export function writePlace({ section, offset }: Place): string {
  return `${section}:${offset}`;
}

export function writeRange({ section, start, end }: BookRange): string {
  return `${section}:${start}-${end}`;
}

/** What cannot be read is the empty range at the start of the book. */
export function readRange(written: string): BookRange {
  const [, section = 0, start = 0, end = start] = /^(\d+):(\d+)(?:-(\d+))?$/.exec(written) ?? [];
  return { section: Number(section), start: Number(start), end: Number(end) };
}

/** Reads a place, or the start of a range. */
export function readPlace(written: string): Place {
  const { section, start } = readRange(written);
  return { section, offset: start };
}

export function comparePlaces(a: Place, b: Place): number {
  return a.section === b.section ? a.offset - b.offset : a.section - b.section;
}

export function overlaps(a: BookRange, b: BookRange): boolean {
  return a.section === b.section && a.start < b.end && b.start < a.end;
}

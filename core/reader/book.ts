/** What every format is read into: sections of a few screens, each made only when it is shown. */
import { sum } from '../collections';
import { comparePlaces } from './place';
import type { Place } from './place';
import type { Section } from './section';

export interface ContentsEntry {
  title: string;
  depth: number;
  /** What `locate` takes. */
  link: string;
}

export interface Book {
  contents: ContentsEntry[];
  /** Each section's share of the book, in any unit. */
  sizes: number[];
  section: (index: number) => Promise<Section>;
  /** Null for a link that leads nowhere in the book. */
  locate: (link: string) => Promise<Place | null>;
}

/** How much of the book lies before a place whose section has `length` characters. */
export function progressAt({ sizes }: Book, { section, offset }: Place, length: number): number {
  const within = ((sizes[section] ?? 0) * offset) / Math.max(1, length);
  return (sum(sizes.slice(0, section)) + within) / Math.max(1, sum(sizes));
}

/** The index of the last entry of the contents that starts by a place, or -1. */
export async function chapterAt({ contents, locate }: Book, place: Place): Promise<number> {
  // Locating an entry can mean unpacking a chapter, so as few as possible are tried.
  let [low, high] = [0, contents.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const start = await locate(contents[middle]?.link ?? '');
    if (start === null || comparePlaces(start, place) <= 0) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Finds where two versions of a text differ. A model's own offsets are never trusted. */
import { diffArrays } from 'diff';

import type { Edit } from '../spanish/checker/finding';
import { commonPrefixLength } from '../spanish/text';
import type { WordSpan } from '../spanish/text';

const TOKEN = /[\p{L}\p{M}\d]+|\S/gu;
const CLOSING_MARK = /^[.,;:?!)»”…]$/;

/** The words and marks of a text. */
export function tokensOf(text: string): WordSpan[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: token, index }) => ({
    text: token,
    start: index,
    end: index + token.length,
  }));
}

/** The tokens that one change takes out and those that it puts in, as half-open ranges. */
interface Hunk {
  out: [number, number];
  in: [number, number];
}

function rawHunks(before: WordSpan[], after: WordSpan[]): Hunk[] {
  const hunks: Hunk[] = [];
  let [i, j] = [0, 0];
  const changes = diffArrays(before, after, { comparator: (a, b) => a.text === b.text });
  for (const { added, removed, count } of changes) {
    const [nextI, nextJ] = [added ? i : i + count, removed ? j : j + count];
    if (added || removed) hunks.push({ out: [i, nextI], in: [j, nextJ] });
    [i, j] = [nextI, nextJ];
  }
  return hunks;
}

function joinTouching(hunks: Hunk[]): Hunk[] {
  const joined: Hunk[] = [];
  for (const hunk of hunks) {
    const last = joined.at(-1);
    if (last === undefined || last.out[1] < hunk.out[0]) joined.push(hunk);
    else [last.out[1], last.in[1]] = [hunk.out[1], hunk.in[1]];
  }
  return joined;
}

/** An insertion has nothing to mark, so it takes in the word that it belongs with. */
function withNeighbour(hunk: Hunk, before: WordSpan[], after: WordSpan[]): Hunk {
  const [[at, outEnd], [inStart, inEnd]] = [hunk.out, hunk.in];
  if (at < outEnd) return hunk;
  const looksBack =
    at === before.length || (at > 0 && CLOSING_MARK.test(after[inStart]?.text ?? ''));
  return looksBack
    ? { out: [at - 1, at], in: [inStart - 1, inEnd] }
    : { out: [at, at + 1], in: [inStart, inEnd + 1] };
}

/** A range of tokens with the space on both sides of it. */
function stretch(text: string, tokens: WordSpan[], [from, to]: [number, number]): WordSpan {
  const [start, end] = [tokens[from - 1]?.end ?? 0, tokens[to]?.start ?? text.length];
  return { text: text.slice(start, end), start, end };
}

const leadingSpace = (text: string): string => text.slice(0, text.length - text.trimStart().length);
const trailingSpace = (text: string): string => text.slice(text.trimEnd().length);

function withoutSharedSpace(old: WordSpan, replacement: string): Edit {
  const lead = commonPrefixLength(leadingSpace(old.text), replacement);
  const rest = replacement.slice(lead);
  const trail = rest.endsWith(trailingSpace(old.text)) ? trailingSpace(old.text).length : 0;
  return {
    start: old.start + lead,
    end: old.end - trail,
    replacement: rest.slice(0, rest.length - trail),
  };
}

/** Neighbouring words that were each replaced may be separate mistakes. */
function wordForWord(text: string, edit: Edit): Edit[] {
  const olds = text.slice(edit.start, edit.end).split(' ');
  const news = edit.replacement.split(' ');
  if (olds.length !== news.length || [...olds, ...news].includes('')) return [edit];
  let next = edit.start;
  return olds.flatMap((old, place) => {
    const [start, replacement] = [next, news[place] ?? ''];
    next += old.length + 1;
    return old === replacement ? [] : { start, end: start + old.length, replacement };
  });
}

/**
 * The edits that turn `text` into `revised`: whole words, in order, none empty or overlapping.
 * A change to nothing but spacing is no edit.
 */
export function locateEdits(text: string, revised: string): Edit[] {
  const [before, after] = [tokensOf(text), tokensOf(revised)];
  if (before.length === 0) return [];
  const hunks = joinTouching(rawHunks(before, after)).map((hunk) =>
    withNeighbour(hunk, before, after),
  );
  return joinTouching(hunks).flatMap((hunk) =>
    wordForWord(
      text,
      withoutSharedSpace(stretch(text, before, hunk.out), stretch(revised, after, hunk.in).text),
    ),
  );
}

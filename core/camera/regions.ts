/** Which recognised words a user means, by a region or by aiming. */
import { sortBy } from '../collections';
import type { Point } from '../geometry';
import type { Box, OcrLines, OcrWord } from '../protocol/ocr';
import { joinLines } from '../reader/join-lines';

const CENTRE: Point = { x: 0.5, y: 0.5 };
/** How far from the centre a word may lie and still be aimed at. */
const REACH: Point = { x: 0.05, y: 0.2 };

/** Tesseract parts Chinese into "words" by spaces, which Chinese does not have. */
const SPACE_IN_CHINESE =
  /(?<=[\p{Script=Han}\u3000-\u303f\uff00-\uffef])\s+|\s+(?=[\p{Script=Han}\u3000-\u303f\uff00-\uffef])/gu;

export function boxBetween(a: Point, b: Point): Box {
  return {
    left: Math.min(a.x, b.x),
    top: Math.min(a.y, b.y),
    right: Math.max(a.x, b.x),
    bottom: Math.max(a.y, b.y),
  };
}

/** Touching a word takes it, so that a tap takes one word and a stroke along a line takes those under it. */
export function linesWithin(lines: OcrLines, { left, top, right, bottom }: Box): OcrLines {
  const isTouched = ({ box }: OcrWord): boolean =>
    box.left <= right && left <= box.right && box.top <= bottom && top <= box.bottom;
  return lines.map((words) => words.filter(isTouched)).filter((words) => words.length > 0);
}

/** Running text, with words that were hyphenated at a line's end made whole. */
export function textOf(lines: OcrLines): string {
  const texts = lines.map((words) => words.map(({ text }) => text).join(' '));
  return joinLines(texts).replace(SPACE_IN_CHINESE, '');
}

export interface Aim {
  line: string;
  /** The place in the line of the character at the centre. */
  offset: number;
}

export function aimAtCentre(lines: OcrLines): Aim | null {
  const distance = ({ box }: OcrWord): number =>
    Math.hypot(
      Math.max(0, box.left - CENTRE.x, CENTRE.x - box.right) / REACH.x,
      Math.max(0, box.top - CENTRE.y, CENTRE.y - box.bottom) / REACH.y,
    );
  const [nearest] = sortBy(
    lines.flat().filter((word) => /\p{L}/u.test(word.text) && distance(word) <= 1),
    distance,
  );
  const words = lines.find((line) => nearest !== undefined && line.includes(nearest));
  if (nearest === undefined || words === undefined) return null;
  const { text, box } = nearest;
  const start = textOf([words.slice(0, words.indexOf(nearest) + 1)]).length - text.length;
  const across = Math.floor((text.length * (CENTRE.x - box.left)) / (box.right - box.left));
  return { line: textOf([words]), offset: start + Math.max(0, Math.min(text.length - 1, across)) };
}

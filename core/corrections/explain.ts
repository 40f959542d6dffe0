/** Gives each edit of a diff the reason that the model wrote for it. */
import { sortBy } from '../collections';
import type { Correction } from '../protocol/ai/corrections';
import type { Edit } from '../spanish/checker/finding';
import { articleOfKind } from './kinds';
import { tokensOf } from './locate';
import type { Change } from './revision';

/** A word that moved is taken out here and put in there. Up to this far apart, that is one change. */
const LONGEST_MOVE = 4;

/** Each word of a change, signed by its side, and whether the other side lacks it. */
function signedWords(wrong: string, right: string): Map<string, boolean> {
  const [olds = [], news = []] = [wrong, right].map((side) =>
    tokensOf(side).map(({ text }) => text),
  );
  return new Map([
    ...olds.map((word) => [`-${word.toLowerCase()}`, !news.includes(word)] as const),
    ...news.map((word) => [`+${word.toLowerCase()}`, !olds.includes(word)] as const),
  ]);
}

/** Counts the edit's changed words that the change quotes, and double those that it changes too. */
function likeness(edit: Map<string, boolean>, change: Map<string, boolean>): number {
  let total = 0;
  for (const [word, isChanged] of edit) {
    if (isChanged && change.has(word)) total += change.get(word) === true ? 2 : 1;
  }
  return total;
}

/** A change that the model lists but did not make is dropped, and one that it made but did not list is kept. */
export function explainEdits(text: string, edits: Edit[], changes: Change[]): Correction[] {
  const candidates = changes.map((change) => ({
    change,
    words: signedWords(change.wrong, change.right),
    isUsed: false,
  }));
  const explained: (Edit & { change: Change | undefined })[] = [];
  for (const edit of edits) {
    const words = signedWords(text.slice(edit.start, edit.end), edit.replacement);
    const [best] = sortBy(
      candidates.filter((each) => likeness(words, each.words) > 0),
      (each) => (each.isUsed ? 0.5 : 0) - likeness(words, each.words),
    );
    if (best !== undefined) best.isUsed = true;
    const change = best?.change;
    const last = explained.at(-1);
    const between = text.slice(last?.end, edit.start);
    const isOneChange =
      change === undefined || last?.change === undefined
        ? between.trim() === ''
        : change === last.change && tokensOf(between).length <= LONGEST_MOVE;
    if (last !== undefined && isOneChange) {
      last.end = edit.end;
      last.replacement += between + edit.replacement;
      last.change ??= change;
    } else explained.push({ ...edit, change });
  }
  return explained.map(({ change, ...edit }) => {
    const kind = change?.kind ?? 'other';
    const reason = change?.reason ?? '';
    return {
      ...edit,
      severity: 'error',
      kind,
      reason,
      article: articleOfKind(kind),
      source: 'model',
    };
  });
}

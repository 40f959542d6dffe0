export interface SplitChange {
  before: string;
  removed: string;
  added: string;
  after: string;
}

const PIECE = /[\p{L}\p{M}\d]+|[^]/gu;

/** Parts what a correction really changes from the whole words, marks and spaces that it keeps. */
export function splitChange(old: string, replacement: string): SplitChange {
  const olds: string[] = old.match(PIECE) ?? [];
  const news: string[] = replacement.match(PIECE) ?? [];
  let [before, after] = ['', ''];
  while (olds.length > 0 && olds[0] === news[0]) {
    olds.shift();
    before += news.shift() ?? '';
  }
  while (olds.length > 0 && olds.at(-1) === news.at(-1)) {
    olds.pop();
    after = (news.pop() ?? '') + after;
  }
  const [removed, added] = [olds.join(''), news.join('')];
  // The space that comes or goes with a word is left unmarked. Alone, it is the change.
  if ((removed + added).trim() === '') return { before, removed, added, after };
  return {
    before: before + (/^\s/.test(removed) || /^\s/.test(added) ? ' ' : ''),
    removed: removed.trim(),
    added: added.trim(),
    after: (/\s$/.test(removed) || /\s$/.test(added) ? ' ' : '') + after,
  };
}

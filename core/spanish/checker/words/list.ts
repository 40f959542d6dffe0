/** A word list, written as running text. */
export function list(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** A table written as `from:to` pairs, with _ for a space. */
export function pairs(text: string): Map<string, string> {
  return new Map(
    Array.from(list(text), (pair) => pair.replaceAll('_', ' ').split(':') as [string, string]),
  );
}

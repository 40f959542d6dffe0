import { uniqueBy } from '@/core/collections';
import { cleanText } from '@/core/spanish/text';

/** The words and phrases of a typed list, each once. Spaces belong to phrases. */
export function parseWordList(typed: string): string[] {
  const items = typed.split(/[,;，；、\t\n]/).map(cleanText);
  return uniqueBy(
    items.filter((item) => item !== ''),
    (item) => item.toLowerCase(),
  );
}

export const formatWordList = (words: string[]): string => words.join(', ');

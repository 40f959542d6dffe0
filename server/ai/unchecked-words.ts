import { unique } from '@/core/collections';
import type { Pack } from '@/core/dictionary/pack';
import { foreignWords } from '@/core/practice/shape';
import { readWords } from '@/core/practice/words';

const WORDS_NAMED = 8;
/** A run of Chinese counts as one word, however long. */
const SHOWN_START = /^(.{20}).+/u;

/** The checker is silent on words that it does not know, which must not pass for approval. */
export async function uncheckedWords(packs: readonly Pack[], mended: string): Promise<string[]> {
  return unique(foreignWords(mended, await readWords(packs, mended)))
    .slice(0, WORDS_NAMED)
    .map((word) => word.replace(SHOWN_START, '$1…'));
}

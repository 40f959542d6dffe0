import { readEntry, readSections } from '@/core/dictionary/entry';
import type { Entry } from '@/core/dictionary/entry';
import { readForeignEntry } from '@/core/dictionary/foreign-entry';
import type { Pack } from '@/core/dictionary/pack';
import { hasChinese } from '@/core/spanish/text';

/** The word to explain, with its entry. A Chinese or English word stands for its likeliest Spanish. */
export async function findAskedWord(
  packs: readonly Pack[],
  typed: string,
): Promise<{ word: string; entry: Entry }> {
  const entry = await readEntry(packs, typed);
  if (entry !== null) return { word: typed, entry };
  const foreign = await readForeignEntry(packs, hasChinese(typed) ? 'zh' : 'en', typed);
  const best = foreign?.meanings[0]?.[0];
  const word = best?.collocation ?? best?.lemma.headword ?? typed;
  return { word, entry: { headword: word, sections: await readSections(packs, [word]) } };
}

/** What Latin letters may be besides a Spanish word: English, pinyin or a collocation. */
import type { Pack } from '../pack';
import { englishKey, pinyinKey } from '../tokens';
import { englishStems, irregularBase } from './english';
import { findEquivalents } from './equivalents';
import type { EquivalentMatch, EquivalentQuery } from './equivalents';

const WHOLE_MATCHES = 20;
const FEW_MATCHES = 6;
const SHORTEST_PREFIX = 4;

type Foreign = Record<'english' | 'pinyin' | 'collocations' | 'partial', EquivalentMatch[]>;

export async function findForeign(
  packs: readonly Pack[],
  text: string,
  key: string,
): Promise<Foreign> {
  const english = englishKey(text);
  const partial: EquivalentQuery[] = [
    { language: 'es', key, prefix: true, limit: 4 },
    { language: 'en', key: english, prefix: true, limit: FEW_MATCHES },
    { language: 'pinyin', key: pinyinKey(text), prefix: true, limit: FEW_MATCHES },
  ];
  const isPartial = Math.min(key.length, pinyinKey(text).length) >= SHORTEST_PREFIX;
  const base = irregularBase(english);
  const stems = englishStems(english);
  const [asTyped = [], pinyin = [], collocations = [], ...rest] = await findEquivalents(packs, [
    { language: 'en', key: base === undefined ? english : [english, base], limit: WHOLE_MATCHES },
    { language: 'pinyin', key: pinyinKey(text), limit: WHOLE_MATCHES },
    { language: 'es', key, limit: 2 },
    ...stems.map((stem): EquivalentQuery => ({ language: 'en', key: stem, limit: FEW_MATCHES })),
    ...(isPartial ? partial : []),
  ]);
  const stemmed = asTyped.length > 0 ? [] : rest.slice(0, stems.length).flat();
  return {
    english: asTyped,
    pinyin,
    collocations,
    partial: [...stemmed, ...rest.slice(stems.length).flat()],
  };
}

/** What is worth showing beside a common Spanish word of the same spelling. */
export function besideSpanish({ english, pinyin, collocations }: Foreign): Foreign {
  return {
    english: english.slice(0, FEW_MATCHES),
    pinyin: pinyin.slice(0, FEW_MATCHES),
    collocations,
    partial: [],
  };
}

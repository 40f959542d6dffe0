import type { ReactElement } from 'react';

import { search } from '@/core/dictionary/search/search';

import { usePackQuery } from '../hooks/use-query';
import { WordByWord } from '../search/word-by-word';

/** What the dictionary can say of a text when no engine has translated it. */
export function DictionaryGloss({ text }: { text: string }): ReactElement | null {
  const segments = usePackQuery(search, text).value?.gloss ?? [];
  return segments.length === 0 ? null : <WordByWord segments={segments} />;
}

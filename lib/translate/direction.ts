import { chineseRuns } from '@/core/dictionary/tokens';
import type { TranslateInput } from '@/core/protocol/ai/translate';
import type { Language } from '@/core/protocol/languages';
import { wordsOf } from '@/core/spanish/text';

export type Direction = Pick<TranslateInput, 'from' | 'to'>;

/** Whoever reads the app in Spanish is taken for an advanced Chinese learner. */
export const ownLanguage = (language: Language): 'zh' | 'en' => (language === 'en' ? 'en' : 'zh');

/** Until the user chooses: Chinese goes into Spanish, and the rest into the user's own language. */
export function guessDirection(text: string, language: Language): Direction {
  const isChinese = chineseRuns(text).join('').length > wordsOf(text).length;
  return { from: 'auto', to: isChinese ? 'es' : ownLanguage(language) };
}

export function reversed({ from, to }: Direction, language: Language): Direction {
  if (from !== 'auto') return { from: to, to: from };
  return { from: to, to: to === 'es' ? ownLanguage(language) : 'es' };
}

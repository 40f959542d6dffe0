import { unique } from '@/core/collections';
import { splitGloss, withoutBrackets } from '@/core/dictionary/glosses';
import { isMarginal } from '@/core/dictionary/labels';
import type { Sense } from '@/core/dictionary/model';

const LONGEST = { zh: 24, en: 60, es: 80 };

/** The one line that a list shows of a lemma: Chinese if any sense has it, else English or Spanish. */
export function rowGloss(allSenses: Sense[]): string {
  const usual = allSenses.filter(({ labels = [] }) => !isMarginal(labels));
  const senses = usual.length > 0 ? usual : allSenses;
  const language = (['zh', 'en', 'es'] as const).find((each) =>
    senses.some((sense) => sense[each] !== undefined),
  );
  if (language === undefined) return '';
  const texts = senses.flatMap((sense) => sense[language] ?? []);
  // With several senses to show, each gives up its context and its later equivalents.
  const shorten = (text: string): string =>
    withoutBrackets(text) === ''
      ? text
      : splitGloss(text)
          .slice(0, 2)
          .map((part) => part.text)
          .join(language === 'zh' ? '，' : ', ');
  const [first = '', ...rest] =
    language === 'es' || texts.length === 1 ? texts.slice(0, 1) : unique(texts.map(shorten));
  let gloss = first;
  for (const text of rest) {
    if (gloss.length + text.length >= LONGEST[language]) break;
    gloss += (language === 'zh' ? '；' : '; ') + text;
  }
  return gloss.length > LONGEST.es
    ? `${gloss.slice(0, LONGEST.es).replace(/\s+\S*$/, '')}…`
    : gloss;
}

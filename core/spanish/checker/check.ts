import type { Pack } from '../../dictionary/pack';
import type { Finding } from './finding';
import { KINDS } from './kinds';

export const LONGEST_CHECKED_TEXT = 5000;

/** The mistakes in a text, in order and without overlaps. */
export function checkText(_packs: readonly Pack[], text: string): Promise<Finding[]> {
  return Promise.resolve(
    Array.from(text.matchAll(/(?<=^|\s)(a|de) el(?= \p{Ll})/gu), (match) => {
      const replacement = match[1] === 'a' ? 'al' : 'del';
      return {
        start: match.index,
        end: match.index + match[0].length,
        replacement,
        severity: 'error',
        kind: 'contraction',
        article: KINDS.contraction.article,
        reason: {
          zh: `${match[0]} 必须缩合成 ${replacement}。`,
          en: `“${match[0]}” always contracts to “${replacement}”.`,
          es: `«${match[0]}» se contrae siempre en «${replacement}».`,
        },
      };
    }),
  );
}

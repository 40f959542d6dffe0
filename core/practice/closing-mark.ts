/** The checker lets a text end with no mark, as a title may. In practice it must be a sentence. */
import type { Pack } from '../dictionary/pack';
import { checkText } from '../spanish/checker/check';
import type { Finding } from '../spanish/checker/finding';
import { KINDS } from '../spanish/checker/kinds';

/** With the mark after it, where that may be the wrong one. */
const LAST_WORD = /([\p{Script=Latin}\d]+)([,;.]?)$/u;
/** With one of these and no opening mark, there is no telling which closing mark is meant. */
const QUESTION_WORD = /(?<!\p{L})(?:qué|quién|cuál|cómo|cuándo|cuánt|a?dónde)/iu;

function missingMark(sentence: string): string | null {
  const opened = /([¿¡])[^?!]*$/.exec(sentence)?.[1];
  if (opened !== undefined) return opened === '¿' ? '?' : '!';
  return QUESTION_WORD.test(sentence) ? null : '.';
}

/** The checker's findings, and one for a closing mark that is missing or wrong. */
export async function checkSentence(packs: readonly Pack[], sentence: string): Promise<Finding[]> {
  const [last, mark] = [LAST_WORD.exec(sentence), missingMark(sentence)];
  const [, word = '', written] = last ?? [];
  if (last === null || mark === null || mark === written) return checkText(packs, sentence);
  const words = sentence.slice(0, last.index) + word;
  const findings = (await checkText(packs, words + mark)).filter(
    ({ end, severity }) => end <= (severity === 'error' ? words.length : last.index),
  );
  const final = findings.at(-1);
  if (final !== undefined && final.end > last.index) {
    const replacement = final.replacement + words.slice(final.end) + mark;
    return [...findings.slice(0, -1), { ...final, end: sentence.length, replacement }];
  }
  const closing: Finding = {
    start: last.index,
    end: sentence.length,
    replacement: word + mark,
    severity: 'error',
    kind: 'punctuation',
    article: KINDS.punctuation.article,
    reason: {
      zh: `句子到 ${word} 结束，句末要用“${mark}”。`,
      en: `The sentence needs “${mark}” at its end, after “${word}”.`,
      es: `Falta «${mark}» al final de la frase, después de «${word}».`,
    },
  };
  return [...findings, closing];
}

/** The checker lets a text end with no mark, as a title may. In practice it must be a sentence. */
import type { Pack } from '../dictionary/pack';
import { checkText } from '../spanish/checker/check';
import type { Finding } from '../spanish/checker/finding';
import { KINDS } from '../spanish/checker/kinds';

const LAST_WORD = /[\p{Script=Latin}\d]+$/u;
/** With one of these and no opening mark, there is no telling which closing mark is meant. */
const QUESTION_WORD = /(?<!\p{L})(?:qué|quién|cuál|cómo|cuándo|cuánt|a?dónde)/iu;

function missingMark(sentence: string): string | null {
  const opened = /([¿¡])[^?!]*$/.exec(sentence)?.[1];
  if (opened !== undefined) return opened === '¿' ? '?' : '!';
  return QUESTION_WORD.test(sentence) ? null : '.';
}

/** The checker's findings, and one for a missing closing mark. */
export async function checkSentence(packs: readonly Pack[], sentence: string): Promise<Finding[]> {
  const [last, mark] = [LAST_WORD.exec(sentence), missingMark(sentence)];
  if (last === null || mark === null) return checkText(packs, sentence);
  const findings = (await checkText(packs, sentence + mark)).filter(
    ({ end, severity }) => end <= (severity === 'error' ? sentence.length : last.index),
  );
  const final = findings.at(-1);
  if (final !== undefined && final.end > last.index) {
    const replacement = final.replacement + sentence.slice(final.end) + mark;
    return [...findings.slice(0, -1), { ...final, end: sentence.length, replacement }];
  }
  const closing: Finding = {
    start: last.index,
    end: sentence.length,
    replacement: last[0] + mark,
    severity: 'error',
    kind: 'punctuation',
    article: KINDS.punctuation.article,
    reason: {
      zh: `句末缺少标点，${last[0]} 后面要加“${mark}”。`,
      en: `The sentence needs “${mark}” at its end, after “${last[0]}”.`,
      es: `Falta «${mark}» al final de la frase, después de «${last[0]}».`,
    },
  };
  return [...findings, closing];
}

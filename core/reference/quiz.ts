import { cleanText, fold } from '../spanish/text';
import type { Question } from './model';

export type Verdict = 'right' | 'accents' | 'wrong';

const withoutFinalStop = (text: string): string => cleanText(text).replace(/(?<=\p{L})[.。]$/u, '');

/** Accents count, as in an exam. In a gap, capitals and a final stop do not. */
export function judge({ answers, options }: Question, given: string): Verdict {
  if (options.length > 0) return answers.includes(given) ? 'right' : 'wrong';
  const typed = withoutFinalStop(given).toLowerCase();
  const accepted = answers.map((answer) => withoutFinalStop(answer).toLowerCase());
  if (accepted.includes(typed)) return 'right';
  return accepted.map(fold).includes(fold(typed)) ? 'accents' : 'wrong';
}

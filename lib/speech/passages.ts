import type { TextLanguage } from '@/core/protocol/ai/text';

export interface Passage {
  text: string;
  language: TextLanguage;
  /** Whose accent to use, if not the user's own choice. */
  country?: string;
}

const SPANISH_RUN = /([¿¡]?\p{Script=Latin}[\p{Script=Latin}\d ,.'?!-]*)/u;

/** A Chinese voice cannot say the Spanish that an explanation quotes, so each gets its own. */
export function explanationPassages(text: string, language: TextLanguage): Passage[] {
  if (language !== 'zh') return [{ text, language }];
  return text
    .split(SPANISH_RUN)
    .map((run, place): Passage => ({ text: run.trim(), language: place % 2 === 0 ? 'zh' : 'es' }))
    .filter((passage) => /[\p{L}\d]/u.test(passage.text));
}

/** Android refuses a long text. Cuts after a sentence where there is one, else after a word. */
export function splitToFit(text: string, longest: number): string[] {
  if (text.length <= longest) return [text];
  const head = text.slice(0, longest);
  const piece = /^.*[.!?。！？\n]/s.exec(head)?.[0] ?? /^.*\s/s.exec(head)?.[0] ?? head;
  return [piece, ...splitToFit(text.slice(piece.length), longest)];
}

/** The separate equivalents inside a sense's Chinese or English. */

const BRACKETS = /（[^（）]*）|\([^()]*\)|\[[^[\]]*\]/g;

export interface GlossPart {
  text: string;
  /** Whether brackets narrow it, as in 打开（灯）. */
  narrowed: boolean;
}

export function withoutBrackets(gloss: string): string {
  return gloss.replace(BRACKETS, '').replace(/\s+/g, ' ').trim();
}

export function splitGloss(gloss: string): GlossPart[] {
  return gloss
    .replace(BRACKETS, '\0')
    .split(/[,;，；、]/)
    .map((part) => ({
      text: part.replaceAll('\0', '').replace(/\s+/g, ' ').trim(),
      narrowed: part.includes('\0'),
    }))
    .filter(({ text }) => text !== '');
}

/** The keys of the Chinese, English, pinyin and full-text indexes. */
import { fold, keyOf } from '../spanish/text';

export type EquivalentLanguage = 'zh' | 'en' | 'pinyin' | 'es';

const HAN_RUN = /\p{Script=Han}+/gu;
const TOKEN_RUN = /\p{Script=Han}+|[\p{Script=Latin}\d]+(?:['-][\p{Script=Latin}\d]+)*/gu;

/** Expects text whose characters are already folded to Simplified. */
export function chineseKey(text: string): string {
  return fold(text).replace(/[^\p{L}\d]/gu, '');
}

export function englishKey(text: string): string {
  return keyOf(text.replaceAll('-', ' ')).replace(/^(?:to|an?|the) (?=.)/, '');
}

/** Tones, spaces and the ways to type ü make no difference. */
export function pinyinKey(text: string): string {
  return fold(text)
    .replace(/(?<=[ln])v/g, 'u')
    .replace(/[^a-z]/g, '');
}

export function chineseRuns(text: string): string[] {
  return text.match(HAN_RUN) ?? [];
}

function pairsOf(characters: string[]): string[] {
  return characters.slice(1).map((second, i) => `${characters[i] ?? ''}${second}`);
}

function tokenize(text: string, chinese: (characters: string[]) => string[]): string[] {
  return (text.toLowerCase().match(TOKEN_RUN) ?? []).flatMap((run) =>
    chineseRuns(run).length === 0 ? [run] : chinese(Array.from(run)),
  );
}

/** Chinese has no spaces, so each character and each pair of characters is a token. */
export function indexTokens(text: string): string {
  return tokenize(text, (characters) => [...characters, ...pairsOf(characters)]).join(' ');
}

/** The tokens to look for, quoted so that none is read as an operator. */
export function queryTokens(text: string): string[] {
  const tokens = tokenize(text, (characters) =>
    characters.length > 1 ? pairsOf(characters) : characters,
  );
  return [...new Set(tokens)].map((token) => `"${token}"`);
}

import { Converter } from 'opencc-js';

const fromTraditional = Converter({ from: 't', to: 'cn' });
const fromTaiwan = Converter({ from: 'tw', to: 'cn' });

/** Characters that the converter changes but that Simplified text also uses. */
const ALSO_SIMPLIFIED = new Set('乾著么藉瞭於吒苧薹');

/** The characters of a text that only Traditional script uses. */
export function traditionalCharacters(text: string): string[] {
  if (fromTraditional(text) === text) return [];
  return Array.from(text).filter(
    (character) => !ALSO_SIMPLIFIED.has(character) && fromTraditional(character) !== character,
  );
}

/** Simplified text comes back unchanged: converting it would spoil words such as 显著. */
export function toSimplified(text: string): string {
  return traditionalCharacters(text).length === 0 ? text : fromTaiwan(text);
}

let simplifiedByTraditional: Map<string, string> | undefined;

/** The character table that index keys and queries are both folded by. */
export function hanziTable(): Map<string, string> {
  simplifiedByTraditional ??= new Map(
    Array.from({ length: 0x9fff - 0x3400 }, (_, offset) => String.fromCodePoint(0x3400 + offset))
      .map((character): [string, string] => [character, fromTaiwan(character)])
      .filter(([character, simplified]) => character !== simplified),
  );
  return simplifiedByTraditional;
}

export function foldHanziWithTable(text: string): string {
  const table = hanziTable();
  return text.replace(/[\u3400-\u9fff]/g, (character) => table.get(character) ?? character);
}

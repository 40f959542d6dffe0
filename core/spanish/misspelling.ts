/** How learners misspell: which letters sound alike, and how likely each slip is. */

/** Applied in order to a folded word. They merge what sounds alike, and English habits. */
const SOUND_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/tion/g, 'cion'],
  [/ch(?=[rln])/g, 'k'],
  [/ch/g, 'C'],
  [/h/g, ''],
  [/qu(?=[ei])|q|c(?![ei])/g, 'k'],
  [/[cz]/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/v/g, 'b'],
  [/y/g, 'i'],
  [/m(?=[bfmnp])/g, 'n'],
  [/^s(?=[ptk])/, 'es'],
  [/(.)\1+/g, '$1'],
];

export function soundKey(folded: string): string {
  return SOUND_RULES.reduce((key, [from, to]) => key.replace(from, to), folded);
}

/** FNV-1a: the index stores four bytes in place of each key. */
export function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) value = Math.imul(value ^ text.charCodeAt(i), 0x01000193);
  return value | 0;
}

/**
 * Hashes of a word's sound with up to `depth` letters left out. Two words share one when few
 * edits separate them, so a lookup finds near words without reading the word list.
 */
export function nearKeys(folded: string, depth: number): number[] {
  const keys = new Set([soundKey(folded)]);
  for (let round = 0; round < depth; round++) {
    for (const key of [...keys]) {
      if (key.length <= 2 + round) continue;
      for (let i = 0; i < key.length; i++) keys.add(key.slice(0, i) + key.slice(i + 1));
    }
  }
  return Array.from(keys, hash);
}

const CHEAP_SWAPS: [string, number][] = [
  ['bv sz cz cs iy gj kc qc mn jh xs xj', 0.45],
  ['ae ei ao ou eo ai lr td pb cg', 0.75],
];
const SWAP_COSTS = new Float32Array(128 * 128).fill(1.1);
for (const [pairs, cost] of CHEAP_SWAPS) {
  for (const pair of pairs.split(' ')) {
    SWAP_COSTS[pair.charCodeAt(0) * 128 + pair.charCodeAt(1)] = cost;
    SWAP_COSTS[pair.charCodeAt(1) * 128 + pair.charCodeAt(0)] = cost;
  }
}
const TRANSPOSITION_COST = 0.6;
/** Two letters left out together, inside a long word: univerdad. */
const LOST_SYLLABLE_COST = 1.1;
const FIRST_LETTER_COST = 0.4;

/** The cost of each letter of a word being the one left out or added. */
function slipCosts(word: string): number[] {
  return Array.from(word, (letter, i) => {
    if (letter === word[i - 1]) return 0.3;
    if (letter === 'h') return 0.4;
    if (letter === 's' && i === word.length - 1) return 0.6;
    return 'aeiou'.includes(letter) ? 0.7 : 0.9;
  });
}

/** An edit distance between folded words in which a learner's usual slips cost less than 1. */
export function slipDistance(typed: string, meant: string): number {
  const [extra, missing] = [slipCosts(typed), slipCosts(meant)];
  let twoBack: number[] = [];
  let previous = [0];
  for (const cost of missing) previous.push((previous.at(-1) ?? 0) + cost);
  for (let i = 0; i < typed.length; i++) {
    const row = [(previous[0] ?? 0) + (extra[i] ?? 0)];
    for (let j = 0; j < meant.length; j++) {
      const [a, b] = [typed.charCodeAt(i), meant.charCodeAt(j)];
      const transposed = a === meant.charCodeAt(j - 1) && b === typed.charCodeAt(i - 1);
      row.push(
        Math.min(
          (previous[j] ?? 0) + (a === b ? 0 : (SWAP_COSTS[a * 128 + b] ?? 1.1)),
          (previous[j + 1] ?? 0) + (extra[i] ?? 0),
          (row[j] ?? 0) + (missing[j] ?? 0),
          transposed ? (twoBack[j - 1] ?? 0) + TRANSPOSITION_COST : Infinity,
          i > 0 && i < typed.length - 3 ? (row[j - 1] ?? Infinity) + LOST_SYLLABLE_COST : Infinity,
        ),
      );
    }
    [twoBack, previous] = [previous, row];
  }
  const sameStart = soundKey(typed.slice(0, 3))[0] === soundKey(meant.slice(0, 3))[0];
  return (previous.at(-1) ?? 0) + (sameStart ? 0 : FIRST_LETTER_COST);
}

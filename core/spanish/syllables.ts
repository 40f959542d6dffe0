/** Syllables and stress of a written word, by the spelling rules of the Academy (2010). */

const VOWELS = 'aeiouáéíóúü';
const ACUTE: Record<string, string> = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' };
const PLAIN: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u' };
/** Letter groups that start a syllable together. */
const ONSET = /(?:[pbfcgk][lr]|[td]r|ch|sh|ll|rr|[qg]u|.)$/;
/** Words whose prefix keeps its last consonant although it could open the next syllable. */
const CLOSED_PREFIX = /^(?:sub(?=ray|rog|rut|reg|lin|lun)|ab(?=rog)|post(?=rom)|(?:des|tras)(?=h))/;

export function removeAcute(word: string): string {
  return word.replace(/[áéíóú]/g, (vowel) => PLAIN[vowel] ?? vowel);
}

const isWeak = (letter: string): boolean => 'iuüy'.includes(letter);

function isVowelAt(word: string, index: number): boolean {
  const letter = word.charAt(index);
  const next = word.charAt(index + 1);
  if (letter === 'y') return next === '' || !VOWELS.includes(next);
  if (letter === 'u' && /[qg]/.test(word.charAt(index - 1)) && /[eiéí]/.test(next)) return false;
  return letter !== '' && VOWELS.includes(letter);
}

/** Whether the vowel at `index` shares a syllable with the vowels gathered before it. */
function joinsNucleus(word: string, nucleus: number[], index: number): boolean {
  const last = nucleus.at(-1) ?? 0;
  const between = word.slice(last + 1, index);
  if (between !== '' && between !== 'h') return false;
  const [before, letter] = [word.charAt(last), word.charAt(index)];
  if (isWeak(letter)) {
    // A weak vowel between two others opens the next syllable: ca-ca-hue-te, pa-ra-no-ia.
    const opensNext = isVowelAt(word, index + 1) && (!isWeak(before) || between === 'h');
    return !opensNext && before !== letter && !'íú'.includes(before);
  }
  if (!nucleus.every((position) => isWeak(word.charAt(position)))) return false;
  return PLAIN[letter] !== before;
}

/** The vowel positions of each syllable. */
function nucleiOf(word: string): number[][] {
  const nuclei: number[][] = [];
  for (let index = 0; index < word.length; index++) {
    if (!isVowelAt(word, index)) continue;
    const nucleus = nuclei.at(-1);
    if (nucleus !== undefined && joinsNucleus(word, nucleus, index)) nucleus.push(index);
    else nuclei.push([index]);
  }
  return nuclei;
}

export function syllabify(word: string): string[] {
  const lower = word.toLowerCase();
  const nuclei = nucleiOf(lower);
  const prefixEnd = CLOSED_PREFIX.exec(lower)?.[0].length ?? -1;
  const starts = nuclei.map((nucleus, index) => {
    const previousEnd = nuclei[index - 1]?.at(-1);
    if (previousEnd === undefined) return 0;
    const start = nucleus[0] ?? 0;
    if (prefixEnd > previousEnd && prefixEnd <= start) return prefixEnd;
    return start - (ONSET.exec(lower.slice(previousEnd + 1, start))?.[0].length ?? 0);
  });
  return starts.length === 0 ? [word] : starts.map((start, i) => word.slice(start, starts[i + 1]));
}

/** Whether the ending puts the stress on the last syllable but one, when no accent is written. */
export function endsSoftly(word: string): boolean {
  return /(?:[aeiouáéíóú][ns]?|[^aeiou]y)$/.test(word);
}

function stressedNucleus(word: string, nuclei: number[][]): number {
  const written = nuclei.findIndex((nucleus) => nucleus.some((i) => word.charAt(i) in PLAIN));
  if (written >= 0) return written;
  return Math.max(0, nuclei.length - (endsSoftly(word) ? 2 : 1));
}

/** The index of the stressed syllable, from 0. */
export function stressedSyllable(word: string): number {
  const lower = word.toLowerCase();
  return stressedNucleus(lower, nucleiOf(lower));
}

/** The position of the stressed vowel, or -1 in a word without vowels. */
export function stressedVowel(word: string): number {
  const lower = word.toLowerCase();
  const nuclei = nucleiOf(lower);
  const nucleus = nuclei[stressedNucleus(lower, nuclei)] ?? [];
  const spoken = nucleus.filter((i) => lower.charAt(i) !== 'y');
  return spoken.find((i) => !isWeak(lower.charAt(i))) ?? spoken.at(-1) ?? nucleus[0] ?? -1;
}

/** Spells a word so that the vowel at `position` is stressed, with an accent only if it needs one. */
export function stressAt(word: string, position: number): string {
  const plain = removeAcute(word);
  const accented = ACUTE[plain.charAt(position)];
  if (accented === undefined || stressedVowel(plain) === position) return plain;
  return plain.slice(0, position) + accented + plain.slice(position + 1);
}

/** Broad IPA, syllables and stress for any word, and the rule behind its stress and accent. */
import { RESPELLED_STEMS, RESPELLED_WORDS } from './pronunciation-exceptions';
import { endsSoftly, removeAcute, stressedSyllable, stressedVowel, syllabify } from './syllables';
import { wordsOf } from './text';

/**
 * Spelling to sounds, in order, on a word whose syllables are parted by dots. Capitals stand for
 * sounds already decided, so that later rules leave them alone.
 */
const SOUND_RULES: [RegExp, string][] = [
  [/ch/g, 'C'],
  [/sh/g, 'ʃ'],
  [/(^|\.)hi(?=[aeoáéó])/g, '$1ʝ'],
  [/([^aeiouáéíóú.])\.h(?=[aeioáéíóú]|u[^aeiáéí])/g, '.$1'],
  [/h/g, ''],
  [/^p(?=[snt])|^g(?=n)|^m(?=n)/, ''],
  [/(?<=[aeiouáéíóú])\.x/g, 'k.s'],
  [/x/g, 'ks'],
  [/j|g(?=[eiéíy])/g, 'x'],
  [/gu(?=[eiéí])|g/g, 'ɡ'],
  [/qu(?=[eiéí])|q|ck/g, 'k'],
  [/z|c(?=[eiéíy])/g, 'θ'],
  [/c/g, 'k'],
  [/v/g, 'b'],
  [/ñ/g, 'ɲ'],
  [/ll(?=[aeiouáéíóú])|y(?=[aeiouáéíóú])/g, 'ʝ'],
  [/rr|^r|(?<=[lnsθ]\.|b\.)r/g, 'R'],
  [/r/g, 'ɾ'],
  [/R/g, 'r'],
  [/n(?=\.?[bpm])/g, 'm'],
  [/[iy](?=[aeouáéóú])/g, 'j'],
  [/[uü](?=[aeioáéíó])/g, 'w'],
  [/y/g, 'i'],
  [/ü/g, 'u'],
  [/C/g, 'tʃ'],
  [/([^aeiou.])\1/g, '$1'],
  [/([fpst])\.\1/g, '.$1'],
];

/** Why the stress falls where it does, and why an accent is or is not written. */
export type StressRule =
  | 'monosyllable'
  | 'diacritic'
  | 'softEnding'
  | 'hardEnding'
  | 'accentOnLast'
  | 'accentOnPenultimate'
  | 'accentEarlier'
  | 'hiatus'
  | 'adverb'
  | 'loanword';

export interface Pronunciation {
  es: string;
  latam: string;
  syllables: string[];
  /** The index of the stressed syllable, from 0. In a phrase, that of its last word. */
  stress: number;
  rule: StressRule;
}

/** Words that end in -mente and are no adverbs. */
const NOT_ADVERB =
  /^(?:de|cle|incle|vehe|au|ali|co|fo|la|experi|argu|docu|incre|imple|comple|ator|fer|frag|ci|seg|orna|regla|funda)mente$/;

function adverbStem(word: string): string | undefined {
  return NOT_ADVERB.test(word) ? undefined : /^(.{3,})mente$/.exec(word)?.[1];
}

function loanSpelling(word: string): string | undefined {
  const listed = (key: string): string | undefined =>
    Object.hasOwn(RESPELLED_WORDS, key) ? RESPELLED_WORDS[key] : undefined;
  const singular = word.endsWith('s') ? listed(word.slice(0, -1)) : undefined;
  return listed(word) ?? (singular === undefined ? undefined : `${singular}s`);
}

function transcribe(word: string): string {
  const stem = adverbStem(word);
  // An adverb keeps its adjective's stress beside its own.
  if (stem !== undefined) return `${transcribe(stem).replace('ˈ', 'ˌ')}ˈmen.te`;
  const spelled = RESPELLED_STEMS.reduce(
    (text, [from, to]) => text.replace(from, to),
    loanSpelling(word) ?? word,
  );
  const dotted = SOUND_RULES.reduce(
    (text, [from, to]) => text.replace(from, to),
    syllabify(spelled).join('.'),
  );
  const stress = stressedSyllable(spelled);
  const syllables = removeAcute(dotted).split('.');
  if (syllables.length === 1) return syllables.join('');
  return syllables
    .map((syllable, i) => (i === stress ? 'ˈ' : i === 0 ? '' : '.') + syllable)
    .join('');
}

/** Latin America says s for θ, and two that meet are one: piscina. */
function withSeseo(ipa: string): string {
  return ipa.replaceAll('θ', 's').replace(/s([.ˈˌ]?)s/g, '$1s');
}

function stressRule(word: string): StressRule {
  if (loanSpelling(word) !== undefined) return 'loanword';
  if (adverbStem(word) !== undefined) return 'adverb';
  const plain = removeAcute(word);
  const count = syllabify(word).length;
  if (plain === word) {
    if (count === 1) return 'monosyllable';
    return endsSoftly(word) ? 'softEnding' : 'hardEnding';
  }
  if (syllabify(plain).length < count) return 'hiatus';
  if (stressedVowel(plain) === stressedVowel(word)) return 'diacritic';
  const fromEnd = count - 1 - stressedSyllable(word);
  return fromEnd === 0 ? 'accentOnLast' : fromEnd === 1 ? 'accentOnPenultimate' : 'accentEarlier';
}

/** Null when the text has no word of letters to pronounce. */
export function pronounce(text: string): Pronunciation | null {
  const words = wordsOf(text.toLowerCase().replace(/[-']/g, ' '));
  const last = words.at(-1);
  if (last === undefined || words.some((word) => /\d/.test(word))) return null;
  const es = words.map(transcribe).join(' ');
  const syllables = words.flatMap(syllabify);
  const stressInLast =
    adverbStem(last) === undefined ? stressedSyllable(last) : syllabify(last).length - 2;
  const stress = syllables.length - syllabify(last).length + stressInLast;
  return { es, latam: withSeseo(es), syllables, stress, rule: stressRule(last) };
}

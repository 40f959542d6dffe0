/** Tells how a verb form departs from the regular pattern, and why. */
import { sortBy } from '../../collections';
import type { Form, Slot } from '../slots';
import { removeAcute, stressedVowel, syllabify } from '../syllables';
import { commonPrefixLength } from '../text';
import { regularEndings, splitInfinitive } from './regular';
import type { VerbClass } from './regular';

/** Changes that only keep the sound, or follow the rules of spelling. `·` joins stem and ending. */
const SPELLING_RULES = [
  { reason: 'c-qu', classes: 'ar', from: /c·(?=[eé])/, to: 'qu' },
  { reason: 'gu-gü', classes: 'ar', from: /gu·(?=[eé])/, to: 'gü' },
  { reason: 'g-gu', classes: 'ar', from: /g·(?=[eé])/, to: 'gu' },
  { reason: 'z-c', classes: 'ar', from: /z·(?=[eé])/, to: 'c' },
  { reason: 'gu-g', classes: 'er ir', from: /gu·(?=[aoá])/, to: 'g' },
  { reason: 'qu-c', classes: 'er ir', from: /qu·(?=[aoá])/, to: 'c' },
  { reason: 'g-j', classes: 'er ir', from: /g·(?=[aoá])/, to: 'j' },
  { reason: 'c-z', classes: 'er ir', from: /c·(?=[aoá])/, to: 'z' },
  { reason: 'i-y', classes: 'er ir', from: /(^|[aeo]|[^gq]u)·i(?=[eéó])/, to: '$1y' },
  { reason: 'i-y', classes: 'ir', from: /ü·i(?=[eéó])/, to: 'uy' },
  { reason: 'i-lost', classes: 'er ir', from: /(ñ|ll|i)·i(?=[eéó])/, to: '$1' },
  { reason: 'accent', classes: 'er ir', from: /([aeo])·i(?=[dms])/, to: '$1í' },
] as const;

/** True irregularities of the stem. Each is tried until one yields the form. */
const STEM_RULES = [
  { reason: 'e-ie', from: /e([^e]*)$/, to: ['ie$1', 'ye$1'] },
  { reason: 'o-ue', from: /o([^o]*)$/, to: ['ue$1', 'üe$1', 'hue$1'] },
  { reason: 'e-i', from: /e([^e]*)$/, to: ['i$1'] },
  { reason: 'o-u', from: /o([^o]*)$/, to: ['u$1'] },
  { reason: 'u-ue', from: /u([^u]*)$/, to: ['ue$1'] },
  { reason: 'i-ie', from: /i([^i]*)$/, to: ['ie$1'] },
  { reason: 'c-zc', from: /c$/, to: ['zk'] },
  { reason: 'y-added', from: /([ouü])$/, to: ['$1y', 'uy'] },
] as const;

/** What is left is named by where it happens. */
const SLOT_RULES = [
  { reason: 'preterite-stem', slot: /preterite|subjunctive\.(?:imperfect|future)/, form: /./ },
  { reason: 'future-stem', slot: /indicative\.(?:future|conditional)/, form: /./ },
  { reason: 'participle', slot: /participle/, form: /./ },
  { reason: 'short-command', slot: /imperative\.affirmative\/2/, form: /(?:[^aeo]|^[sv][eé]|di)$/ },
  { reason: 'g-added', slot: /present|imperative/, form: /g(?:o|[aá](?:s|n|mos|is)?)$/ },
] as const;

export type SpellingReason = (typeof SPELLING_RULES)[number]['reason'];
export type IrregularReason =
  (typeof STEM_RULES | typeof SLOT_RULES)[number]['reason'] | 'stress-shift' | 'unique';
export type Reason =
  { kind: 'spelling'; reason: SpellingReason } | { kind: 'irregular'; reason: IrregularReason };

/** A reason, and the letters of the form that differ from the regular one. */
export type Change = Reason & { start: number; end: number };

/** Joins a stem and an ending as the spelling rules demand. */
export function spell(
  stem: string,
  ending: string,
  verbClass: VerbClass,
): { text: string; reason?: SpellingReason } {
  const joined = `${stem}·${ending}`;
  const rule = SPELLING_RULES.find(
    ({ classes, from }) => classes.includes(verbClass) && from.test(joined),
  );
  return rule === undefined
    ? { text: stem + ending }
    : { text: joined.replace(rule.from, rule.to), reason: rule.reason };
}

/** The rule that changes the stem so that it yields the form, and the stem that it makes. */
function stemChange(
  text: string,
  infinitive: string,
  ending: string,
): { reason: IrregularReason; stem: string } | undefined {
  const { stem, verbClass } = splitInfinitive(infinitive);
  // The k stands for the hard c of -zco, which no spelling rule may turn into z.
  const yields = (changed: string): boolean =>
    removeAcute(spell(changed, ending, verbClass).text).replace('zk', 'zc') === removeAcute(text);
  return STEM_RULES.flatMap(({ reason, from, to }) =>
    to.map((change) => ({ reason, stem: stem.replace(from, change) })),
  ).find((changed) => yields(changed.stem));
}

function reasonFor(text: string, slot: Slot, infinitive: string, ending: string): Reason {
  const { stem, verbClass } = splitInfinitive(infinitive);
  const regular = spell(stem, ending, verbClass);
  if (removeAcute(regular.text) === removeAcute(text)) {
    const sameStress = stressedVowel(regular.text) === stressedVowel(text);
    return sameStress || syllabify(text).length === 1
      ? { kind: 'spelling', reason: regular.reason ?? 'accent' }
      : { kind: 'irregular', reason: 'stress-shift' };
  }
  const rule =
    stemChange(text, infinitive, ending) ??
    SLOT_RULES.find((candidate) => candidate.slot.test(slot) && candidate.form.test(text));
  return { kind: 'irregular', reason: rule?.reason ?? 'unique' };
}

function commonSuffixLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a.at(-1 - length) === b.at(-1 - length)) length++;
  return length;
}

/** The letters of `text` that `regular` lacks, or where some were only lost, those that now meet. */
function changedLetters(text: string, regular: string): { start: number; end: number } {
  const start = commonPrefixLength(text, regular);
  const end = text.length - commonSuffixLength(text.slice(start), regular.slice(start));
  if (start < end) return { start, end };
  const before = text.endsWith('ll', start) ? 2 : 1;
  return { start: Math.max(0, start - before), end: Math.min(text.length, start + 1) };
}

export function changeIn({ text, slot }: Form, infinitive: string): Change | null {
  const { stem, verbClass } = splitInfinitive(infinitive);
  const [ending] = sortBy(regularEndings(verbClass, slot), (end) => -commonSuffixLength(text, end));
  if (ending === undefined || text === stem + ending) return null;
  const reason = reasonFor(text, slot, infinitive, ending);
  // Where a new stem also loses a letter at the join (fri·iendo), the mark is the stem's alone.
  const newStem = stemChange(text, infinitive, ending)?.stem ?? stem;
  const letters =
    newStem !== stem && text.length < (newStem + ending).length
      ? changedLetters(newStem, stem)
      : changedLetters(text, stem + ending);
  // In e → ie the new vowel is the pair, although only one letter is added.
  const addsOneOfPair = /^(?:e-ie|c-zc)$/.test(reason.reason) && letters.end - letters.start === 1;
  return { ...reason, ...letters, ...(addsOneOfPair && { end: letters.end + 1 }) };
}

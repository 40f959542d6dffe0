/** Suffixes that can be added to almost any word, so that no dictionary lists the results. */

export type Derivation = 'diminutive' | 'superlative' | 'adverb';

interface SuffixRule {
  derivation: Derivation;
  /** Matches a folded word. Group 1 is the stem and group 2, if any, the gender vowel. */
  pattern: RegExp;
  /** What the base may end in. `*` is the gender vowel. */
  endings: string[];
}

const SUFFIX_RULES: SuffixRule[] = [
  {
    derivation: 'diminutive',
    pattern: /^(.{2,})(?:it|ill)([oa])s?$/,
    endings: ['*', 'e', '', 'i*'],
  },
  { derivation: 'diminutive', pattern: /^(.{2,})c(?:it|ill)([oa])s?$/, endings: [''] },
  { derivation: 'diminutive', pattern: /^(.{2,})ec(?:it|ill)([oa])s?$/, endings: ['', '*'] },
  // Manita and fotito keep or swap a vowel that does not show gender.
  { derivation: 'diminutive', pattern: /^(man|fot|mot)it[oa]s?$/, endings: ['o'] },
  { derivation: 'diminutive', pattern: /^(.{2,}t)ic([oa])s?$/, endings: ['*'] },
  {
    derivation: 'superlative',
    pattern: /^(.{2,})isim([oa])s?$/,
    endings: ['*', 'e', '', 'i*', 'os'],
  },
  { derivation: 'superlative', pattern: /^(.{2,}b)ilisim[oa]s?$/, endings: ['le'] },
  { derivation: 'superlative', pattern: /^(.{2,}[nr])cisim[oa]s?$/, endings: [''] },
  { derivation: 'adverb', pattern: /^(.{3,})mente$/, endings: [''] },
];

/** Spelling changes that a suffix starting with i or e forces on the stem: poco, poquito. */
const STEM_SPELLINGS: [RegExp, string][] = [
  [/qu$/, 'c'],
  [/gu$/, 'g'],
  [/c$/, 'z'],
];

export interface DerivationSplit {
  base: string;
  derivation: Derivation;
}

/** The folded words that a folded word could be made from. Bases are unverified. */
export function splitDerivation(word: string): DerivationSplit[] {
  return SUFFIX_RULES.flatMap(({ derivation, pattern, endings }) => {
    const [, stem, vowel = ''] = pattern.exec(word) ?? [];
    if (stem === undefined) return [];
    const respelled = STEM_SPELLINGS.filter(([from]) => from.test(stem)).map(([from, to]) =>
      stem.replace(from, to),
    );
    return [stem, ...respelled].flatMap((spelling) =>
      endings.map((ending) => ({ base: spelling + ending.replace('*', vowel), derivation })),
    );
  });
}

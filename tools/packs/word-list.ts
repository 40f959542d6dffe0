/** Spanish words that the core has no entry for, so that the checker does not call them slips. */
import { readFileSync } from 'node:fs';

import type { Credit } from '@/core/dictionary/pack';
import { removeAcute } from '@/core/spanish/syllables';

import { loadSpellingCheck } from '../content/spelling';
import { packageFile } from '../paths';
import { spellingShares } from './frequency';
import type { Word } from './word-writer';

export const WORD_LIST_CREDIT: Credit = {
  id: 'dictionary-es',
  name: 'RLA-ES Spanish spelling dictionary (dictionary-es)',
  licence: 'MPL-1.1',
  url: 'https://github.com/sbosio/rla-es',
  origin: 'people',
};

/** Hunspell's stems, with a guess at the feminine of those that it flags G. */
function hunspellStems(): string[] {
  const lines = readFileSync(packageFile('dictionary-es', 'index.dic'), 'utf8').split('\n');
  return lines.flatMap((line) => {
    const [stem = '', flags = ''] = line.trim().split('/');
    const feminine = /[oe]$/.test(stem) ? `${stem.slice(0, -1)}a` : `${removeAcute(stem)}a`;
    return flags.includes('G') ? [stem, feminine] : [stem];
  });
}

/** The words, with spaces between. The checker works out plurals. */
export async function wordList(core: Word[]): Promise<string> {
  const misspelledIn = await loadSpellingCheck([]);
  const spellings = (words: Word[]): Set<string> =>
    new Set(words.flatMap(({ forms }) => forms.map(({ text }) => text)));
  const described = spellings(core);
  const nonVerbs = spellings(core.filter(({ lemma }) => lemma.pos !== 'verb'));
  // A stem that is spelled like a conjugated verb (el despegue) is a word of its own.
  const stems = hunspellStems().filter(
    (stem) => !(/[aeií]r$/.test(stem) ? described : nonVerbs).has(stem),
  );
  const attested = [...spellingShares().keys()].filter((word) => !described.has(word));
  return [...new Set([...stems, ...attested])]
    .filter((word) => /^\p{L}\p{Ll}+$/u.test(word) && misspelledIn(word).length === 0)
    .sort()
    .join(' ');
}

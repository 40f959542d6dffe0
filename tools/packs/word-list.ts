/** Spanish words that the core has no entry for, so that the checker does not call them slips. */
import { readFileSync } from 'node:fs';

import { groupBy, unique } from '@/core/collections';
import type { Credit } from '@/core/dictionary/pack';
import { wordsOf } from '@/core/spanish/text';

import { readEntries, WORD_PACKS } from '../content/entries';
import { loadSpellingCheck } from '../content/spelling';
import { readTerms } from '../content/terms';
import { stopAt } from '../input-error';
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

const linesOf = (name: string): string[] =>
  readFileSync(packageFile('dictionary-es', name), 'utf8').split(/\r?\n/);

/** The flags for feminines and derived nouns. Others conjugate, or make plurals and diminutives. */
const SUFFIX_RULE = /^SFX ([ABCFGHJKLMPQT]) (\S+) ([^\s/]+)\S* (\S+)/;

/** Hunspell's stems, and the words that its suffixes make of them. */
function hunspellWords(): string[] {
  const suffixes = groupBy(
    linesOf('index.aff').flatMap((line) => {
      const [, flag, strip = '', add = '', condition = ''] = SUFFIX_RULE.exec(line) ?? [];
      if (flag === undefined) return [];
      return { flag, cut: strip.replace('0', '').length, add, fits: new RegExp(`${condition}$`) };
    }),
    ({ flag }) => flag,
  );
  return linesOf('index.dic').flatMap((line) => {
    const [stem = '', flags = ''] = line.trim().split('/');
    const derived = Array.from(flags)
      .flatMap((flag) => suffixes.get(flag) ?? [])
      .filter(({ fits }) => fits.test(stem))
      .map(({ cut, add }) => stem.slice(0, stem.length - cut) + add);
    return [stem, ...derived];
  });
}

/** The jargon of the word packs and the slang of the encyclopedia. */
function projectTerms(): string[] {
  const jargon = WORD_PACKS.flatMap((pack) => readEntries(stopAt, pack))
    .filter(({ pos }) => pos !== 'verb')
    .flatMap(({ headword, feminine }) => [headword, feminine ?? '']);
  return [...jargon, ...readTerms().map(({ term }) => term)].flatMap(wordsOf);
}

/** The words, with spaces between. The checker works out plurals. */
export async function wordList(core: Word[]): Promise<string> {
  const misspelledIn = await loadSpellingCheck([]);
  const spellings = (words: Word[]): Set<string> =>
    new Set(words.flatMap(({ forms }) => forms.map(({ text }) => text)));
  const described = spellings(core);
  const nonVerbs = spellings(core.filter(({ lemma }) => lemma.pos !== 'verb'));
  // A stem that is spelled like a conjugated verb (el despegue) is a word of its own.
  const listed = hunspellWords().filter(
    (word) => !(/[aeií]r$/.test(word) ? described : nonVerbs).has(word),
  );
  const attested = [...spellingShares().keys()].filter((word) => !described.has(word));
  const terms = projectTerms().filter((word) => !described.has(word));
  return unique([
    ...listed,
    ...terms,
    ...attested.filter((word) => misspelledIn(word).length === 0),
  ])
    .filter((word) => /^\p{L}\p{Ll}+$/u.test(word))
    .sort()
    .join(' ');
}

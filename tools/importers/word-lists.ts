/** Sources that list words without defining them: classes, frequency, synonyms and derivations. */
import { sortBy, unique } from '@/core/collections';
import type { Gender, WordClass } from '@/core/dictionary/model';

import { spellingRank } from '../packs/frequency';
import { matchLine, parseLines } from './lines';
import { wordClassOf } from './source-word';
import type { SourceWord } from './source-word';
import { relationsTo } from './wiktionary-2026';

export const THESAURUS = 'thesaurus';
export const DERIVATIONS = 'derivations';

function genderOf(category: string): Gender | undefined {
  if (/^(?:MF|FM)/.test(category)) return 'mf';
  return category.startsWith('M') ? 'm' : category.startsWith('F') ? 'f' : undefined;
}

export function readWordClasses(file: string, pos: WordClass): AsyncGenerator<SourceWord> {
  return parseLines(file, (line): SourceWord[] => {
    const [spellings = '', notes = '', category = ''] = matchLine(
      line,
      /^([^=[]+)([^=]*)(?:=(?:.*categories: *(\w*))?.*)?$/,
      'word=categories: …',
    );
    const [headword = '', ...others] = spellings.split(/\s+/);
    const listed = /\[pl\. ([^\]]*)\]/.exec(notes)?.[1]?.split(/ o |, /);
    const plurals = /^(?:M|F|MF|FM|A)[IS]$/.test(category) ? [] : listed;
    const gender = pos === 'noun' ? genderOf(category) : undefined;
    return [
      {
        headword,
        pos,
        gender,
        feminine: others.at(-1),
        plurals,
        pluralOnly: /^.P$/.test(category),
      },
    ];
  });
}

/** The list has junk lemmas of its own, so it only ranks words that other sources have. */
export function readFrequency(file: string): AsyncGenerator<SourceWord> {
  let frequencyPlace = 0;
  return parseLines(file, (line): SourceWord[] => {
    if (line.startsWith('count,')) return [];
    const [headword = '', code = ''] = matchLine(
      line,
      /^\d+,([^,]*),([^,]*),/,
      'count,word,class,…',
    );
    return [{ headword, pos: wordClassOf(code), frequencyPlace: ++frequencyPlace, addsOnly: true }];
  });
}

/** The thesaurus is noisy, so a synonym counts only when each word lists the other. */
export async function* readThesaurus(file: string): AsyncGenerator<SourceWord> {
  const listed = new Map<string, string[]>();
  let current: string[] = [];
  for await (const [first = '', ...rest] of parseLines(
    file,
    (line) => [line.split('|')],
    'latin1',
  )) {
    if (/^\d+$/.test(rest.join())) listed.set(first, (current = []));
    else current.push(...rest.filter((word) => !word.includes('(')));
  }
  for (const [headword, words] of listed) {
    const mutual = unique(words).filter((word) => listed.get(word)?.includes(headword));
    const common = sortBy(mutual, (word) => spellingRank(word) ?? Number.MAX_SAFE_INTEGER);
    yield {
      headword,
      pos: 'unclassed',
      relations: relationsTo('synonym', common, THESAURUS),
      addsOnly: true,
    };
  }
}

export function readDerivations(file: string): AsyncGenerator<SourceWord> {
  return parseLines(file, (line): SourceWord[] => {
    const shape = 'base, derivative, classes and affix, parted by tabs';
    const [base = '', derivative = '', affix = ''] = matchLine(
      line,
      /^([^\t]+)\t([^\t]+)\t[^\t]*\t(.*)$/,
      shape,
    );
    // The pairs are unchecked: one whose derivative does not show the affix is taken for an error.
    const letters = affix.replaceAll('-', '');
    if (!(affix.startsWith('-') ? derivative.endsWith(letters) : derivative.startsWith(letters)))
      return [];
    const shared = { pos: 'unclassed' as const, addsOnly: true };
    return [
      {
        ...shared,
        headword: base,
        relations: [{ kind: 'derivative', word: derivative, affix, source: DERIVATIONS }],
      },
      {
        ...shared,
        headword: derivative,
        relations: [{ kind: 'base', word: base, affix, source: DERIVATIONS }],
      },
    ];
  });
}

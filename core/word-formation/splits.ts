/** Cuts a word into an affix and a base by its spelling alone. Bases are unverified. */
import type { LemmaName } from '../dictionary/model';
import type { Language } from '../protocol/languages';
import { fold } from '../spanish/text';
import affixes from './affixes.json';

export interface Affix {
  /** With a hyphen where the base goes: des-, -ción. */
  name: string;
  meaning: Record<Language, string>;
  negates?: boolean;
}

interface Split {
  affix: Affix;
  /** Folded. */
  base: string;
  baseClasses: string[];
}

const SHORTEST_STEM = 3;

/** What a suffix does to a stem, undone: felic-idad, riqu-eza, dent-ista, port-ero. */
const STEM_CHANGES: [RegExp, string][] = [
  [/c$/, 'z'],
  [/qu$/, 'c'],
  [/gu$/, 'g'],
  [/e(?=[^aeiou]+$)/, 'ie'],
  [/o(?=[^aeiou]+$)/, 'ue'],
];

function stemsOf(stem: string): string[] {
  const changes = STEM_CHANGES.filter(([from]) => from.test(stem));
  return [stem, ...changes.map(([from, to]) => stem.replace(from, to))];
}

export function splitsOf({ headword, pos }: LemmaName): Split[] {
  const word = fold(headword);
  const byPrefix = affixes.prefixes
    .filter(({ classes }) => classes.includes(pos))
    .flatMap(({ spellings, meaning, negates }) =>
      spellings
        .filter((prefix) => word.startsWith(prefix) && word.length - prefix.length >= SHORTEST_STEM)
        .map((prefix) => ({
          affix: { name: `${prefix}-`, meaning, negates },
          base: word.slice(prefix.length),
          baseClasses: [pos],
        })),
    );
  const bySuffix = affixes.suffixes
    .filter(({ makes }) => makes.includes(pos))
    .flatMap(({ endings, takes, ...affix }) =>
      // "acion>ar" reads: a word in -ación comes from one in -ar.
      endings.flatMap((rule) => {
        const [ending = '', baseEnding = ''] = rule.split('>');
        if (!word.endsWith(ending) || word.length - ending.length < SHORTEST_STEM) return [];
        return stemsOf(word.slice(0, -ending.length)).map((stem) => ({
          affix,
          base: stem + baseEnding,
          baseClasses: takes,
        }));
      }),
    );
  return [...bySuffix, ...byPrefix];
}

/** What the folded spelling of any word made from this one starts with. */
export function derivativeStarts(headword: string): string[] {
  const word = fold(headword);
  if (word.length < SHORTEST_STEM) return [];
  const stem = word.replace(/(?<=.{3})(?:[aei]r|[aeo]|ia)$/, '');
  const stems = [
    stem,
    stem.replace(/ie(?=[^aeiou]+$)/, 'e'),
    stem.replace(/ue(?=[^aeiou]+$)/, 'o'),
  ];
  return [
    // A suffix may respell the last consonant: feliz, felicidad; decidir, decisión.
    ...stems.map((each) => each.replace(/(?<=..)(?:[cdtz]|(?<=b)l|(?<=po)n)$/, '')),
    ...affixes.prefixes.flatMap(({ spellings }) => spellings.map((prefix) => prefix + word)),
  ];
}

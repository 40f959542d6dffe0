/** How a word is built and what else is built on its base, as far as the dictionary bears it out. */
import { sortBy, unique, uniqueBy } from '../collections';
import { readSections } from '../dictionary/entry';
import type { EntrySection } from '../dictionary/entry';
import { withoutBrackets } from '../dictionary/glosses';
import type { LemmaName } from '../dictionary/model';
import { PREFIX_END, queryPacks } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';
import { chineseRuns } from '../dictionary/tokens';
import { fold, wordsOf } from '../spanish/text';
import { derivativeStarts, splitsOf } from './splits';
import type { Affix } from './splits';

interface Formation {
  prefixes: Affix[];
  /** The word itself when it has no affix. */
  base: EntrySection;
  suffixes: Affix[];
  /** The commonest first. */
  family: EntrySection[];
}

/** Characters that glosses share whatever they mean. */
const EMPTY_CHARACTERS = /[的地得使人者物子不有为性化了在上下出一]/g;

const NAMES_SQL = `SELECT l.headword, l.pos, l.gender FROM json_each(:keys) k
  CROSS JOIN lemma l ON l.key >= k.value AND l.key <= k.value || :end
  WHERE l.gloss <> '' AND l.key NOT LIKE '% %'`;

/** The lemmas of these folded spellings or, with `PREFIX_END`, of any that start with them. */
function namesAt(packs: readonly Pack[], keys: string[], end = ''): Promise<LemmaName[]> {
  return queryPacks(packs, 'words', NAMES_SQL, { keys: JSON.stringify(unique(keys)), end });
}

function sectionsOf(packs: readonly Pack[], names: LemmaName[]): Promise<EntrySection[]> {
  return readSections(packs, unique(names.map(({ headword }) => headword)));
}

function glossCharacters({ senses }: EntrySection): string {
  const glosses = senses.map(({ zh = '' }) => withoutBrackets(zh)).join();
  return chineseRuns(glosses).join('').replace(EMPTY_CHARACTERS, '');
}

/** Spelling alone makes destino of des- and tino, so the meanings must be seen to meet. */
function sharesMeaning(word: EntrySection, base: EntrySection): boolean {
  const ofBase = glossCharacters(base);
  return (
    Array.from(glossCharacters(word)).some((character) => ofBase.includes(character)) ||
    word.senses.some(({ es = '', antonyms = [] }) =>
      [...wordsOf(es.toLowerCase()), ...antonyms].includes(base.lemma.headword),
    )
  );
}

/** Intenso is close to tenso in meaning, but its in- is no "not". */
function isNegative({ senses }: EntrySection): boolean {
  return senses.some(({ zh = '' }) => /[不无非未难没失违]/.test(zh));
}

/** The first way in which the word is made from one of the candidates. */
function stepFrom(
  word: EntrySection,
  candidates: EntrySection[],
): { affix: Affix; base: EntrySection } | undefined {
  return splitsOf(word.lemma).flatMap(({ affix, base: spelling, baseClasses }) =>
    candidates
      .filter(({ lemma }) => fold(lemma.headword) === spelling && baseClasses.includes(lemma.pos))
      .filter((base) => sharesMeaning(word, base) && (!affix.negates || isNegative(word)))
      .map((base) => ({ affix, base })),
  )[0];
}

async function stepsOf(
  packs: readonly Pack[],
  word: EntrySection,
): Promise<{ affix: Affix; base: EntrySection }[]> {
  const spellings = splitsOf(word.lemma).map(({ base }) => base);
  const step = stepFrom(word, await sectionsOf(packs, await namesAt(packs, spellings)));
  return step === undefined ? [] : [step, ...(await stepsOf(packs, step.base))];
}

export async function readFormation(
  packs: readonly Pack[],
  word: EntrySection,
): Promise<Formation> {
  const steps = await stepsOf(packs, word);
  const line = [word, ...steps.map(({ base }) => base)];
  const bases = line.map(({ lemma }) => fold(lemma.headword));
  // Thousands of words may start alike, so their spelling is tried before their entries are read.
  const alike = await namesAt(packs, bases.flatMap(derivativeStarts), PREFIX_END);
  const likely = alike.filter((name) => splitsOf(name).some(({ base }) => bases.includes(base)));
  const derived = (await sectionsOf(packs, likely)).filter(
    (section) => stepFrom(section, line) !== undefined,
  );
  const affixes = steps.map(({ affix }) => affix);
  const relatives = uniqueBy([...line, ...derived], ({ lemma }) => lemma.headword).slice(1);
  return {
    prefixes: affixes.filter(({ name }) => name.endsWith('-')),
    base: line.at(-1) ?? word,
    suffixes: affixes.filter(({ name }) => name.startsWith('-')).reverse(),
    family: sortBy(relatives, ({ lemma }) => lemma.rank),
  };
}

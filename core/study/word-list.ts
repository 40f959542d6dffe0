/** A plain word list, as students keep them: numbered or not, often with classes and Chinese. */
import { groupBy, unique, uniqueBy } from '../collections';
import { MARKED_CLASSES } from '../dictionary/class-marks';
import { withoutBrackets } from '../dictionary/glosses';
import { lemmaId } from '../dictionary/model';
import type { Lemma, WordClass } from '../dictionary/model';
import type { Pack } from '../dictionary/pack';
import { findForms } from '../dictionary/search/forms';
import type { FoundForms } from '../dictionary/search/forms';
import { hypothesesFor } from '../dictionary/search/hypotheses';
import { rankHits, readingHit } from '../dictionary/search/ranking';
import { readingsOf } from '../dictionary/search/readings';
import { cleanText, wordsOf } from '../spanish/text';

export const LARGEST_LIST_MB = 2;
export const MOST_LISTED_WORDS = 20_000;
const LONGEST_ITEM = 100;
const ITEMS_A_QUERY = 250;

const NUMBERING = /^[\s"(（]*\d+\s*(?:[.)）、,;\s]|"[,;\t])+/;
/** In a table, the word is the first cell that has Latin letters. */
const CELL_BORDER = /\t|"[,;]"/;
const SEPARATOR = /[,;:=|/、。\p{Script=Han}]+| [-–—] /u;
const LATIN = /\p{Script=Latin}/u;
const CLASS_OF_MARK = new Map<string, WordClass>([
  ...MARKED_CLASSES,
  ...['m.', 'f.', 'n.', 's.'].map((mark) => [mark, 'noun'] as const),
  ...['vt.', 'vi.', 'vr.', 'tr.', 'intr.', 'prnl.'].map((mark) => [mark, 'verb'] as const),
]);
const MARKS = [...CLASS_OF_MARK.keys(), 'pl.', 'loc.'].join('|').replaceAll('.', '\\.');
const CLASS_MARK = new RegExp(`(?<![A-Za-zÀ-ÿ])(?:${MARKS})`, 'g');
/** As in tener que + inf. */
const COMPLEMENT = /\+ ?(?:inf|subj|ind|ger)[a-z]*\.?/g;
/** As in el/la estudiante. */
const SECOND_ARTICLE = /(?<=\b(?:el|los|un)) ?\/ ?(?:las?|una)(?= )/gi;
/** As in bueno, na and alumno/a, but not the article in abuelo, la abuela. */
const FEMININE_ENDING =
  /(?<=([a-zñ]{0,2})o|[oóé]([lrns])) ?[,/] ?-?(?!la \p{Script=Latin})([a-zñ]{0,2})a(?!\p{Script=Latin})/gu;

function withoutFeminine(text: string): string {
  return text.replace(FEMININE_ENDING, (whole, beforeO?: string, last?: string, onset?: string) =>
    (beforeO ?? last ?? '').endsWith(onset ?? '') ? '' : whole,
  );
}

function itemsOfLine(line: string): string[] {
  const cell = line
    .replace(NUMBERING, '')
    .split(CELL_BORDER)
    .find((each) => LATIN.test(each));
  const bare = withoutBrackets(cleanText(cell ?? ''))
    .replace(CLASS_MARK, '')
    .replace(COMPLEMENT, '')
    .replace(SECOND_ARTICLE, '');
  const items = withoutFeminine(bare)
    .split(SEPARATOR)
    .filter((item) => LATIN.test(item))
    .map((item) => wordsOf(item).join(' '));
  const [mark] = cleanText(line).match(CLASS_MARK) ?? [];
  if (items.length === 1 && mark !== undefined) return [[...items, mark].join(' ')];
  // A line with no Spanish in it is kept, so that it is reported and not dropped unseen.
  return items.length === 0 && /\p{L}/u.test(line) ? [cleanText(line)] : items;
}

/**
 * The words and phrases of a list, each once. One that has a line to itself keeps its class, as in
 * `sobre m.` A line that starts with # is a comment.
 */
export function parseWordList(text: string): string[] {
  const lines = text.split(/[\r\n]+/).filter((line) => !line.trimStart().startsWith('#'));
  return unique(lines.flatMap(itemsOfLine).map((item) => item.slice(0, LONGEST_ITEM)));
}

function fitsMark({ pos, gender, feminine }: Lemma, mark: string): boolean {
  if (pos !== CLASS_OF_MARK.get(mark)) return false;
  return mark === 'f.' ? gender !== 'm' || feminine !== null : mark !== 'm.' || gender !== 'f';
}

/** A list holds mostly headwords, so vino is the noun before it is a form of venir. */
function listedLemma(found: FoundForms['found'], item: string): Lemma | undefined {
  const mark = item.match(CLASS_MARK)?.[0] ?? '';
  const readings = readingsOf(found);
  const marked = readings.filter(
    ({ lemma, exact }) => exact && lemma.gloss !== '' && fitsMark(lemma, mark),
  );
  const hits = rankHits((marked.length > 0 ? marked : readings).map(readingHit)).filter(
    ({ lemma }) => lemma.gloss !== '',
  );
  const headword = hits.find(
    ({ match, via, lemma }) => match === 'exact' && via === null && lemma.band !== null,
  );
  return (headword ?? hits[0])?.lemma;
}

export interface ListMatches {
  lemmas: Lemma[];
  /** The items that no installed pack has a meaning for. */
  missing: string[];
}

const lowerWordsOf = (item: string): string[] =>
  wordsOf(item.replace(CLASS_MARK, '').toLowerCase());

async function formsOf(packs: readonly Pack[], batch: string[]): Promise<FoundForms['found']> {
  const hypotheses = batch
    .map(lowerWordsOf)
    .flatMap((words) => hypothesesFor(words, 0, words.length));
  return hypotheses.length === 0 ? [] : (await findForms(packs, hypotheses)).found;
}

export async function findListed(packs: readonly Pack[], items: string[]): Promise<ListMatches> {
  const lemmas: Lemma[] = [];
  const missing: string[] = [];
  const batchAt = (start: number): string[] => items.slice(start, start + ITEMS_A_QUERY);
  let next = formsOf(packs, batchAt(0));
  for (let start = 0; start < items.length; start += ITEMS_A_QUERY) {
    const found = await next;
    // The database works on the next batch while this one is ranked.
    next = formsOf(packs, batchAt(start + ITEMS_A_QUERY));
    // A query leaves only once the running code yields.
    await Promise.resolve();
    const byItem = groupBy(found, ({ hypothesis }) => hypothesis.typed);
    for (const item of batchAt(start)) {
      const lemma = listedLemma(byItem.get(lowerWordsOf(item).join(' ')) ?? [], item);
      if (lemma === undefined) missing.push(item);
      else lemmas.push(lemma);
    }
  }
  return { lemmas: uniqueBy(lemmas, lemmaId), missing };
}

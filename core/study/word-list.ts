/** A plain word list, as students keep them: numbered or not, often with classes and Chinese. */
import { groupBy, unique, uniqueBy } from '../collections';
import { withoutBrackets } from '../dictionary/glosses';
import { lemmaId } from '../dictionary/model';
import type { Lemma } from '../dictionary/model';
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
const CLASS_MARK =
  /(?<!\p{Script=Latin})(?:[mfnsv]|v[tir]|pl|tr|intr|prnl|adj|adv|pron|prep|conj|interj|loc|art|num)\./gu;
/** As in bueno, na and alumno/a, but not the article in abuelo, la abuela. */
const FEMININE_ENDING =
  /(?<=([a-zñ]{0,2})o|[oóé]([rns])) ?[,/] ?-?(?!la \p{Script=Latin})([a-zñ]{0,2})a(?!\p{Script=Latin})/gu;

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
  const items = withoutFeminine(withoutBrackets(cleanText(cell ?? '')).replace(CLASS_MARK, ''))
    .split(SEPARATOR)
    .filter((item) => LATIN.test(item))
    .map((item) => wordsOf(item).join(' '));
  // A line with no Spanish in it is kept, so that it is reported and not dropped unseen.
  return items.length === 0 && /\p{L}/u.test(line) ? [cleanText(line)] : items;
}

/** The words and phrases of a list, each once. A line that starts with # is a comment. */
export function parseWordList(text: string): string[] {
  const lines = text.split(/[\r\n]+/).filter((line) => !line.trimStart().startsWith('#'));
  return unique(lines.flatMap(itemsOfLine).map((item) => item.slice(0, LONGEST_ITEM)));
}

/** A list holds mostly headwords, so vino is the noun before it is a form of venir. */
function listedLemma(found: FoundForms['found']): Lemma | undefined {
  const hits = rankHits(readingsOf(found).map(readingHit)).filter(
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

const lowerWordsOf = (item: string): string[] => wordsOf(item.toLowerCase());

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
      const lemma = listedLemma(byItem.get(lowerWordsOf(item).join(' ')) ?? []);
      if (lemma === undefined) missing.push(item);
      else lemmas.push(lemma);
    }
  }
  return { lemmas: uniqueBy(lemmas, lemmaId), missing };
}

/** Sentences with their Chinese, from the packs that have any. */
import { sortBy, uniqueBy } from '../collections';
import { keyOf } from '../spanish/text';
import type { Pack } from './pack';
import { chineseKey, queryTokens } from './tokens';

export interface Sentence {
  es: string;
  zh: string;
  source: string;
}

const SENTENCES_SQL = `SELECT es, zh, source FROM sentence WHERE id IN (
  SELECT rowid FROM sentence_index WHERE sentence_index MATCH :match ORDER BY rowid LIMIT :limit
) ORDER BY id`;
/** The index knows which words a sentence has but not their order, so phrases are checked here. */
const PHRASE_CANDIDATES = 40;
const LINE_LENGTH = 60;

/** Takes from each pack in turn, so that every source is seen, and puts the long ones last. */
async function findSentences(
  packs: readonly Pack[],
  match: string,
  limit: number,
  contains?: (sentence: Sentence) => boolean,
): Promise<Sentence[]> {
  if (match === '') return [];
  const params = { match, limit: contains === undefined ? limit : limit + PHRASE_CANDIDATES };
  const holders = packs.filter(({ counts }) => counts.sentences > 0);
  const answers = await Promise.all(
    holders.map(({ db }) => db.all<Sentence>(SENTENCES_SQL, params)),
  );
  const lists = answers.map((rows) => rows.filter(contains ?? (() => true)));
  const mixed = Array.from({ length: limit }, (_, i) =>
    lists.flatMap((list) => list[i] ?? []),
  ).flat();
  return sortBy(uniqueBy(mixed, ({ es }) => es).slice(0, limit), ({ es }) =>
    Math.floor(es.length / LINE_LENGTH),
  );
}

/** Sentences that hold any of the Spanish words or phrases, short and easy ones first. */
export function sentencesWithSpanish(
  packs: readonly Pack[],
  forms: string[],
  limit: number,
): Promise<Sentence[]> {
  const alternatives = forms.map(queryTokens).filter((tokens) => tokens.length > 0);
  const match = alternatives.map((tokens) => `(${tokens.join(' ')})`).join(' OR ');
  if (alternatives.every((tokens) => tokens.length === 1))
    return findSentences(packs, match, limit);
  const phrases = forms.map((form) => ` ${keyOf(form)} `);
  return findSentences(packs, match, limit, ({ es }) => {
    const text = ` ${keyOf(es)} `;
    return phrases.some((phrase) => text.includes(phrase));
  });
}

/** Sentences whose Chinese holds the text, which must be folded to Simplified. */
export function sentencesWithChinese(
  packs: readonly Pack[],
  text: string,
  limit: number,
): Promise<Sentence[]> {
  const tokens = queryTokens(text);
  if (tokens.length === 1) return findSentences(packs, tokens.join(' '), limit);
  const key = chineseKey(text);
  return findSentences(packs, tokens.join(' '), limit, ({ zh }) => chineseKey(zh).includes(key));
}

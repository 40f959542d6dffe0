/** Answers one keystroke, in at most four queries a pack. */
import { cleanText, fold, hasChinese, wordsOf } from '../../spanish/text';
import { foldHanzi } from '../hanzi';
import type { Pack } from '../pack';
import { sentencesWithChinese, sentencesWithSpanish } from '../sentences';
import type { Sentence } from '../sentences';
import { chineseKey, englishKey, pinyinKey } from '../tokens';
import { findEquivalents } from './equivalents';
import type { EquivalentMatch, EquivalentQuery } from './equivalents';
import { findForms } from './forms';
import { hypothesesFor } from './hypotheses';
import { completionHit, equivalentHit, participleHits, rankHits, readingHit } from './ranking';
import type { Hit } from './ranking';
import { findReadingMatter } from './reading-matter';
import type { ReadingMatter } from './reading-matter';
import { readingsOf } from './readings';
import type { Reading } from './readings';
import { suggest, withCognate } from './suggestions';
import { chineseCandidates, glossChinese, glossSpanish, sentenceHypotheses } from './word-by-word';
import type { GlossedSegment } from './word-by-word';

/** Longer text is glossed up to here. */
export const LONGEST_QUERY = 500;
const SENTENCES = 4;
const GLOSS_ROWS = 3000;
/** When the typed word exists but is rare, only a close, likely slip is suggested. */
const CLOSE_SLIP = 0.8;

/** A Chinese or English word that has a page of its own. */
export interface ForeignHeadword {
  language: 'zh' | 'en';
  text: string;
  pinyin: string | null;
}

export interface SearchResult extends ReadingMatter {
  hits: Hit[];
  headword: ForeignHeadword | null;
  suggestions: string[];
  gloss: GlossedSegment[];
  sentences: Sentence[];
  /** The text that the sentences were found by. */
  sentenceText: string;
  truncated: boolean;
}

type Findings = Partial<SearchResult>;

function headwordOf([best]: EquivalentMatch[]): ForeignHeadword | null {
  if (best === undefined) return null;
  const { language, text, pinyin } = best.equivalent;
  return { language: language === 'en' ? 'en' : 'zh', text, pinyin };
}

/** An English word without its plural or verb ending, for when it is not found as typed. */
function englishStems(key: string): string[] {
  const stem = key.replace(/(?<=...)(?:ie[sd]|e?s|ed|ing)$/, '');
  const stems = [key.replace(/s$/, ''), stem, `${stem}e`, `${stem}y`, stem.replace(/(.)\1$/, '$1')];
  return stem === key ? [] : [...new Set(stems)].filter((each) => each !== key);
}

async function findForeign(
  packs: readonly Pack[],
  text: string,
  key: string,
  hasSpanish: boolean,
): Promise<Record<'english' | 'pinyin' | 'collocations' | 'partial', EquivalentMatch[]>> {
  const english = englishKey(text);
  const limit = hasSpanish ? 6 : 20;
  const partial: EquivalentQuery[] = [
    { language: 'es', key, prefix: true, limit: 4 },
    { language: 'en', key: english, prefix: true, limit: 6 },
    { language: 'pinyin', key: pinyinKey(text), prefix: true, limit: 6 },
  ];
  const isPartial = key.length >= 4 && pinyinKey(text).length >= 4 && !hasSpanish;
  const stems = hasSpanish ? [] : englishStems(english);
  const [asTyped = [], pinyin = [], collocations = [], ...rest] = await findEquivalents(packs, [
    { language: 'en', key: english, limit },
    { language: 'pinyin', key: pinyinKey(text), limit },
    { language: 'es', key, limit: 2 },
    ...stems.map((stem): EquivalentQuery => ({ language: 'en', key: stem, limit: 6 })),
    ...(isPartial ? partial : []),
  ]);
  const stemmed = asTyped.length > 0 ? [] : rest.slice(0, stems.length).flat();
  return {
    english: asTyped,
    pinyin,
    collocations,
    partial: [...stemmed, ...rest.slice(stems.length).flat()],
  };
}

function spellingOf({ lemma, via }: Reading): string {
  return via?.form ?? lemma.headword;
}

async function searchLatin(packs: readonly Pack[], text: string): Promise<Findings> {
  const words = wordsOf(text.toLowerCase());
  if (words.length === 0) return {};
  const typed = words.join(' ');
  const key = fold(typed);
  const whole = hypothesesFor(words, 0, words.length);
  const parts = words.length > 1 ? sentenceHypotheses(words) : [];
  const { found, completions } = await findForms(packs, [...whole, ...parts], key);
  const readings = readingsOf(found.filter(({ hypothesis }) => whole.includes(hypothesis)));
  const isCommon = readings.some(({ lemma, exact }) => exact && lemma.band !== null);
  const isExact = readings.some(({ lemma, exact }) => exact && lemma.gloss !== '');
  const offersSuggestions = words.length === 1 && !isCommon;
  const [best] = readings;
  const sentenceText = best === undefined ? typed : spellingOf(best);

  const [foreign, matter, suggestions, sentences] = await Promise.all([
    findForeign(packs, text, key, isCommon),
    key.length < 2 ? {} : findReadingMatter(packs, text, best?.lemma.headword),
    offersSuggestions ? suggest(packs, typed, isExact ? CLOSE_SLIP : undefined) : [],
    // The core has articles too, so it has a query to spare for sentences or for suggestions.
    best === undefined && words.length === 1
      ? []
      : sentencesWithSpanish(
          packs.filter(({ counts }) => !offersSuggestions || counts.articles === 0),
          [sentenceText],
          SENTENCES,
        ),
  ]);

  // A short query is more likely the start of a Spanish word than a syllable of pinyin.
  const pinyinLeads = key.length >= 5 || completions.length === 0;
  const leading = [
    ...foreign.collocations,
    ...foreign.english,
    ...(pinyinLeads ? foreign.pinyin : []),
  ];
  const hits = rankHits([
    ...readings.map(readingHit),
    ...participleHits(readings),
    ...leading.map(equivalentHit),
    ...completions.map(completionHit),
    ...[...foreign.pinyin, ...foreign.partial].map(equivalentHit),
  ]);
  const needsGloss = words.length > 1 && readings.length === 0 && leading.length === 0;
  const gloss = needsGloss
    ? glossSpanish(
        text,
        found.filter(({ hypothesis }) => !whole.includes(hypothesis)),
      )
    : [];
  return {
    hits,
    headword:
      headwordOf(foreign.english) ?? (pinyinLeads && !isExact ? headwordOf(foreign.pinyin) : null),
    suggestions: offersSuggestions ? withCognate(suggestions, key, foreign.english[0]) : [],
    gloss: gloss.some((segment) => segment.readings.length > 0) ? gloss : [],
    sentences,
    sentenceText,
    ...matter,
  };
}

async function searchChinese(packs: readonly Pack[], text: string): Promise<Findings> {
  const key = chineseKey(text);
  const candidates = key.length > 1 ? chineseCandidates(text) : [];
  const [[exact = [], longer = [], parts = []], matter, sentences] = await Promise.all([
    findEquivalents(packs, [
      { language: 'zh', key, limit: 25 },
      { language: 'zh', key, prefix: true, limit: 15 },
      { language: 'zh', key: candidates, limit: GLOSS_ROWS },
    ]),
    findReadingMatter(packs, text),
    sentencesWithChinese(packs, text, SENTENCES),
  ]);
  const gloss = exact.length === 0 ? glossChinese(text, parts) : [];
  return {
    hits: rankHits([...exact, ...longer].map(equivalentHit)),
    headword: headwordOf(exact),
    gloss: gloss.some((segment) => segment.readings.length > 0) ? gloss : [],
    sentences,
    sentenceText: text,
    ...matter,
  };
}

/** `only` is the word-pack filter: the id of the one pack to search. */
export async function search(
  allPacks: readonly Pack[],
  query: string,
  only?: string,
): Promise<SearchResult> {
  const packs = allPacks.filter(({ id }) => only === undefined || id === only);
  const text = cleanText(query.slice(0, LONGEST_QUERY));
  const findings = hasChinese(text)
    ? await searchChinese(packs, await foldHanzi(allPacks, text))
    : await searchLatin(packs, text);
  return {
    hits: [],
    headword: null,
    suggestions: [],
    gloss: [],
    sentences: [],
    sentenceText: '',
    articles: [],
    terms: [],
    truncated: query.trimEnd().length > LONGEST_QUERY,
    ...findings,
  };
}

/** What one tapped word or phrase can be, the likeliest first. */
export async function lookUp(packs: readonly Pack[], text: string): Promise<Hit[]> {
  const words = wordsOf(cleanText(text.slice(0, LONGEST_QUERY)).toLowerCase());
  const { found } = await findForms(packs, hypothesesFor(words, 0, words.length));
  return rankHits(readingsOf(found).map(readingHit));
}

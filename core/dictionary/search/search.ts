/** Answers one keystroke, in at most four queries a pack. */
import { cleanText, fold, hasChinese, wordsOf } from '../../spanish/text';
import { foldHanzi } from '../hanzi';
import type { Pack } from '../pack';
import { sentencesWithChinese, sentencesWithSpanish } from '../sentences';
import type { Sentence } from '../sentences';
import { chineseKey } from '../tokens';
import { findEquivalents } from './equivalents';
import type { EquivalentMatch } from './equivalents';
import { besideSpanish, findForeign } from './foreign';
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
const CLOSE_SLIP = 1;

/** A Chinese or English word that has a page of its own. */
export interface ForeignHeadword {
  language: 'zh' | 'en';
  text: string;
  pinyin: string | null;
}

interface Words {
  hits: Hit[];
  headword: ForeignHeadword | null;
  gloss: GlossedSegment[];
}

/** What can wait for a pause in the typing. */
interface Extras extends ReadingMatter {
  suggestions: string[];
  sentences: Sentence[];
  /** The text that the sentences were found by. */
  sentenceText: string;
}

export interface SearchResult extends Words, Extras {
  truncated: boolean;
}

type Findings = Partial<Words> & { findExtras?: () => Promise<Partial<Extras>> };

const NOTHING: Words & Extras = {
  hits: [],
  headword: null,
  gloss: [],
  suggestions: [],
  sentences: [],
  sentenceText: '',
  articles: [],
  terms: [],
};

function headwordOf([best]: EquivalentMatch[]): ForeignHeadword | null {
  if (best === undefined) return null;
  const { language, text, pinyin } = best.equivalent;
  return { language: language === 'en' ? 'en' : 'zh', text, pinyin };
}

function spellingOf({ lemma, via }: Reading): string {
  return via?.form ?? lemma.headword;
}

/** A slip often spells a rarer diminutive or a command for vos by chance: musica, comprá. */
function mayBeChance({ via }: Reading): boolean {
  if (via?.derivation === 'diminutive') return !/it[oa]s?$/.test(via.form);
  return via?.slots.join() === 'imperative.affirmative/vos';
}

async function searchLatin(packs: readonly Pack[], text: string): Promise<Findings> {
  const words = wordsOf(text.toLowerCase());
  if (words.length === 0) return {};
  const typed = words.join(' ');
  const key = fold(typed);
  const whole = hypothesesFor(words, 0, words.length);
  const parts = words.length > 1 ? sentenceHypotheses(words) : [];
  const [{ found, completions }, allForeign] = await Promise.all([
    findForms(packs, [...whole, ...parts], key),
    findForeign(packs, text, key),
  ]);
  const readings = readingsOf(found.filter(({ hypothesis }) => whole.includes(hypothesis)));
  const common = readings.filter(({ lemma, exact }) => exact && lemma.band !== null);
  const isCommon = common.length > 0;
  // One who types aser means hacer, and not the name Aser.
  const isExact = readings.some(
    ({ lemma, exact }) => exact && lemma.gloss !== '' && (lemma.pos !== 'properNoun' || isCommon),
  );
  const offersSuggestions = words.length === 1 && common.every(mayBeChance);
  const [best] = readings;
  const sentenceText = best === undefined ? typed : spellingOf(best);
  const foreign = isCommon ? besideSpanish(allForeign) : allForeign;

  const findExtras = async (): Promise<Partial<Extras>> => {
    const [matter, slips, sentences] = await Promise.all([
      key.length < 2 ? {} : findReadingMatter(packs, text, best?.lemma.headword),
      offersSuggestions ? suggest(packs, typed, isExact ? CLOSE_SLIP : undefined) : null,
      // The core has articles too, so it has a query to spare for sentences or for suggestions.
      best === undefined && words.length === 1
        ? []
        : sentencesWithSpanish(
            packs.filter(({ counts }) => !offersSuggestions || counts.articles === 0),
            [sentenceText],
            SENTENCES,
          ),
    ]);
    const suggestions = slips === null ? [] : withCognate(slips, key, foreign.english[0]);
    return { ...matter, suggestions, sentences, sentenceText };
  };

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
    gloss: gloss.some((segment) => segment.readings.length > 0) ? gloss : [],
    findExtras,
  };
}

async function searchChinese(packs: readonly Pack[], text: string): Promise<Findings> {
  const key = chineseKey(text);
  const candidates = key.length > 1 ? chineseCandidates(text) : [];
  const [exact = [], longer = [], parts = []] = await findEquivalents(packs, [
    { language: 'zh', key, limit: 25 },
    { language: 'zh', key, prefix: true, limit: 15 },
    { language: 'zh', key: candidates, limit: GLOSS_ROWS },
  ]);
  const findExtras = async (): Promise<Partial<Extras>> => {
    const [matter, sentences] = await Promise.all([
      findReadingMatter(packs, text),
      sentencesWithChinese(packs, text, SENTENCES),
    ]);
    return { ...matter, sentences, sentenceText: text };
  };
  const gloss = exact.length === 0 ? glossChinese(text, parts) : [];
  return {
    hits: rankHits([...exact, ...longer].map(equivalentHit)),
    headword: headwordOf(exact),
    gloss: gloss.some((segment) => segment.readings.length > 0) ? gloss : [],
    findExtras,
  };
}

/** The words alone, in one round trip. `only` is the id of the one pack to search. */
export async function searchWords(
  allPacks: readonly Pack[],
  query: string,
  only?: string,
): Promise<{ result: SearchResult; withExtras: () => Promise<SearchResult> }> {
  const packs = allPacks.filter(({ id }) => only === undefined || id === only);
  const text = cleanText(query.slice(0, LONGEST_QUERY));
  const { findExtras, ...words } = hasChinese(text)
    ? await searchChinese(packs, await foldHanzi(allPacks, text))
    : await searchLatin(packs, text);
  const result = { ...NOTHING, ...words, truncated: query.trimEnd().length > LONGEST_QUERY };
  let extras: Promise<Partial<Extras>> | undefined;
  return {
    result,
    withExtras: async () => ({ ...result, ...(await (extras ??= findExtras?.())) }),
  };
}

export async function search(...query: Parameters<typeof searchWords>): Promise<SearchResult> {
  return (await searchWords(...query)).withExtras();
}

/** What one tapped word or phrase can be, the likeliest first. */
export async function lookUp(packs: readonly Pack[], text: string): Promise<Hit[]> {
  const words = wordsOf(cleanText(text.slice(0, LONGEST_QUERY)).toLowerCase());
  const { found } = await findForms(packs, hypothesesFor(words, 0, words.length));
  return rankHits(readingsOf(found).map(readingHit));
}

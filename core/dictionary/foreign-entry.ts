/** The page of a Chinese or English word: its Spanish equivalents, grouped by meaning. */
import { groupBy, sortBy, unique, uniqueBy } from '../collections';
import { cleanText } from '../spanish/text';
import type { Entry } from './entry';
import { splitGloss } from './glosses';
import { foldHanzi } from './hanzi';
import { lemmaId } from './model';
import type { Lemma, Sense } from './model';
import { LEMMA_COLUMNS, toLemma } from './lemma-rows';
import type { LemmaRow } from './lemma-rows';
import { queryPacks } from './pack';
import type { Pack } from './pack';
import { findEquivalents, meantLemma } from './search/equivalents';
import { chineseKey, englishKey } from './tokens';

export type ForeignLanguage = 'zh' | 'en';

export interface Translation {
  lemma: Lemma;
  sense: Sense;
  /** Set when a collocation of the word, and not the word, is the equivalent. */
  collocation: string | null;
}

export interface ForeignEntry {
  text: string;
  pinyin: string | null;
  /** Each group is one meaning, the everyday one first. */
  meanings: [Translation, ...Translation[]][];
}

const TRANSLATIONS = 30;
const TRANSLATIONS_SQL = `
SELECT e.text, e.pinyin, e.cost, e.collocation, b.json -> '$.senses' -> e.sense AS sense, ${LEMMA_COLUMNS}
FROM equivalent e CROSS JOIN lemma l ON l.id = e.lemma CROSS JOIN body b ON b.lemma = e.lemma
WHERE e.language = :language AND e.key = :key ORDER BY e.cost LIMIT ${TRANSLATIONS}`;

interface Row extends LemmaRow {
  text: string;
  pinyin: string | null;
  cost: number;
  collocation: string | null;
  sense: string;
}

/** Two equivalents mean the same when their senses share a word of the third language. */
function groupByMeaning(
  translations: Translation[],
  language: ForeignLanguage,
): ForeignEntry['meanings'] {
  const groups: { words: string[]; members: [Translation, ...Translation[]] }[] = [];
  for (const translation of translations) {
    const { sense, collocation, lemma } = translation;
    const pair = sense.collocations?.find(({ es }) => es === collocation) ?? sense;
    const third =
      language === 'zh' ? pair.en : (pair.zh ?? (lemma.glossMatched ? '' : lemma.gloss));
    const words = splitGloss(third ?? '').map(({ text }) => text);
    const group = groups.find(
      (each) => words.length > 0 && each.words.some((word) => words.includes(word)),
    );
    if (group === undefined) groups.push({ words, members: [translation] });
    else group.members.push(translation);
  }
  return groups.map(({ members }) => members);
}

export async function readForeignEntry(
  packs: readonly Pack[],
  language: ForeignLanguage,
  word: string,
): Promise<ForeignEntry | null> {
  const text = cleanText(word);
  const key = language === 'zh' ? chineseKey(await foldHanzi(packs, text)) : englishKey(text);
  const found = await queryPacks<Row>(packs, 'words', TRANSLATIONS_SQL, { language, key });
  const rows = sortBy(found, ({ cost }) => cost).slice(0, TRANSLATIONS);
  const [best] = rows;
  if (best === undefined) return null;
  const translations = rows.map((row) => ({
    lemma: toLemma(row),
    sense: JSON.parse(row.sense) as Sense,
    collocation: row.collocation,
  }));
  return { text: best.text, pinyin: best.pinyin, meanings: groupByMeaning(translations, language) };
}

export interface Alternatives {
  chinese: string;
  pinyin: string | null;
  words: Lemma[];
}

const ALTERNATIVES = 6;
const MOST_GLOSSES = 40;

/** For each Chinese gloss of a page's senses, the other Spanish words that translate it. */
export async function readAlternatives(
  packs: readonly Pack[],
  { headword, sections }: Entry,
): Promise<Alternatives[]> {
  const senses = sections.flatMap((section) => section.senses);
  const glosses = senses.flatMap(({ zh = '' }) =>
    splitGloss(zh).map(({ text }) => chineseKey(text)),
  );
  const keys = unique(glosses).slice(0, MOST_GLOSSES);
  const [matches = []] = await findEquivalents(packs, [{ language: 'zh', key: keys, limit: 1000 }]);
  const byKey = groupBy(matches, ({ equivalent }) => equivalent.key);
  return keys.flatMap((key) => {
    const group = byKey.get(key) ?? [];
    const others = group
      .filter(
        ({ lemma, equivalent }) => lemma.headword !== headword && equivalent.collocation === null,
      )
      .map(meantLemma);
    const equivalent = group[0]?.equivalent;
    if (equivalent === undefined || others.length === 0) return [];
    const words = uniqueBy(others, lemmaId).slice(0, ALTERNATIVES);
    return [{ chinese: equivalent.text, pinyin: equivalent.pinyin, words }];
  });
}

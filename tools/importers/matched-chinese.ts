/** Chinese glosses found by joining sources through English senses and WordNet synsets. */
import { groupBy, sortBy, unique } from '@/core/collections';
import { splitGloss } from '@/core/dictionary/glosses';
import { isMarginal } from '@/core/dictionary/labels';
import type { WordClass } from '@/core/dictionary/model';

import { toSimplified } from '../chinese';
import { matchLine, parseLines } from './lines';
import { wordClassOf } from './source-word';
import type { SourceWord, WordSource } from './source-word';
import { readTranslations } from './wiktionary-2015';

export const MATCHED = 'matched';

const GLOSSES = 4;
/** A word with more synsets than this gets no gloss from one WordNet join alone. */
const FEW_SYNSETS = 2;
/** A gloss with less than this share of the best one's support is dropped. */
const LEAST_SUPPORT = 0.4;
const WEIGHTS = { translationTable: 3, equivalent: 1.5, synset: 1 };

/** Words of one language by the sense that they express. */
type BySense = Map<string, { pos: WordClass; words: string[] }>;

async function translationsBySense(file: string): Promise<BySense> {
  const senses: BySense = new Map();
  for await (const { english, pos, meaning, translations } of readTranslations(file)) {
    senses.set(`${english}|${pos}|${meaning}`, {
      pos,
      words: translations.map(({ text }) => text),
    });
  }
  return senses;
}

async function wordsBySynset(file: string): Promise<BySense> {
  const synsets: BySense = new Map();
  const shape = 'synset, field and word, parted by tabs';
  for await (const [id = '', word = ''] of parseLines(file, (line) => [
    matchLine(line, /^(\d+-\w)\t[^\t]+\t(.*)$/, shape),
  ])) {
    const synset = synsets.get(id) ?? { pos: wordClassOf(id.slice(-1)), words: [] };
    synsets.set(id, synset);
    synset.words.push(word.replaceAll('+', '').replaceAll('_', ' '));
  }
  return synsets;
}

interface Vote {
  headword: string;
  pos: WordClass;
  chinese: string;
  weight: number;
}

function* join(spanish: BySense, chinese: BySense, weight: number): Generator<Vote> {
  const senseCounts = groupBy(
    [...spanish.values()].flatMap(({ words }) => words),
    (word) => word,
  );
  for (const [sense, { pos, words }] of spanish) {
    const glosses = unique(
      (chinese.get(sense)?.words ?? [])
        .filter((text) => /^\p{Script=Han}+$/u.test(text))
        .map(toSimplified),
    );
    for (const headword of words) {
      const isVague =
        weight === WEIGHTS.synset && (senseCounts.get(headword)?.length ?? 0) > FEW_SYNSETS;
      for (const gloss of glosses)
        yield { headword, pos, chinese: gloss, weight: isVague ? weight / 2 : weight };
    }
  }
}

/** Joins a Spanish word to Chinese through an English equivalent that has few senses. */
async function throughEnglish(spanishEnglish: WordSource[], chinese: BySense): Promise<Vote[]> {
  const wordOf = (sense: string): string => sense.split('|', 2).join('|');
  const byWord = groupBy(chinese, ([sense]) => wordOf(sense));
  const spanish: BySense = new Map();
  for (const source of spanishEnglish) {
    for await (const { headword, pos, senses: [first] = [] } of source) {
      const english = splitGloss(first?.en ?? '').slice(0, 2);
      for (const { text } of isMarginal(first?.labels ?? []) ? [] : english) {
        const senses = byWord.get(`${text.replace(/^to /, '')}|${pos}`) ?? [];
        for (const [sense] of senses.length > FEW_SYNSETS ? [] : senses) {
          spanish.set(sense, {
            pos,
            words: unique([...(spanish.get(sense)?.words ?? []), headword]),
          });
        }
      }
    }
  }
  // Only one sense of "lie" is meant, so its senses share the weight and need other support.
  const sensesOfWord = ([sense]: [string, unknown]): number =>
    byWord.get(wordOf(sense))?.length ?? 1;
  return Array.from(groupBy(spanish, sensesOfWord), ([count, senses]) => [
    ...join(new Map(senses), chinese, WEIGHTS.equivalent / count),
  ]).flat();
}

export interface MatchedFiles {
  spanishEnglish: WordSource[];
  englishSpanish: string;
  englishChinese: string;
  spanishWordnets: string[];
  chineseWordnets: string[];
}

export async function* readMatchedChinese(files: MatchedFiles): AsyncGenerator<SourceWord> {
  const spanishNets = await Promise.all(files.spanishWordnets.map(wordsBySynset));
  const chineseNets = await Promise.all(files.chineseWordnets.map(wordsBySynset));
  const tables = [
    await translationsBySense(files.englishSpanish),
    await translationsBySense(files.englishChinese),
  ] as const;
  const votes = [
    ...join(...tables, WEIGHTS.translationTable),
    ...(await throughEnglish(files.spanishEnglish, tables[1])),
    ...spanishNets.flatMap((spanish) =>
      chineseNets.flatMap((chinese) => [...join(spanish, chinese, WEIGHTS.synset)]),
    ),
  ];
  for (const wordVotes of groupBy(votes, ({ headword, pos }) => `${headword}|${pos}`).values()) {
    const supported = Array.from(
      groupBy(wordVotes, ({ chinese }) => chinese),
      ([chinese, group]) => ({
        chinese,
        support: group.reduce((sum, { weight }) => sum + weight, 0),
      }),
    );
    const ranked = sortBy(supported, ({ support }) => -support);
    const least = Math.max(WEIGHTS.synset, LEAST_SUPPORT * (ranked[0]?.support ?? 0));
    const glosses = ranked.filter(({ support }) => support >= least).slice(0, GLOSSES);
    if (glosses.length === 0) continue;
    const { headword, pos } = wordVotes[0];
    const zh = glosses.map(({ chinese }) => chinese).join('，');
    yield { headword, pos, senses: [{ source: MATCHED, zh }], addsOnly: true };
  }
}

/** What the learner is asked: a word, and perhaps a challenge. */
import type { Entry } from '../dictionary/entry';
import { isMarginal } from '../dictionary/labels';
import type { Sense } from '../dictionary/model';
import { queryPacks } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';
import { CHALLENGE_TENSES, LONGEST_SENTENCE } from '../protocol/ai/sentence';
import type { Challenge } from '../protocol/ai/sentence';
import type { Language } from '../protocol/languages';

export type ChallengeType = Challenge['type'] | 'none';

/** Only this many random words have their entries read. */
const CANDIDATES = 60;

// A word counts only in the class that leads its page: the noun "de" is a letter's name.
const DRAW_SQL = `SELECT headword FROM (
    SELECT id, headword FROM lemma
    WHERE band = :band AND pos IN ('noun', 'verb', 'adjective', 'adverb')
      AND headword NOT IN (SELECT value FROM json_each(:seen))
    ORDER BY random() LIMIT ${CANDIDATES}
  ) drawn CROSS JOIN body b ON b.lemma = drawn.id
  WHERE drawn.id = (SELECT min(id) FROM lemma WHERE headword = drawn.headword)
    AND NOT EXISTS (
      SELECT 1 FROM json_each(b.json, '$.senses[0].labels') WHERE value IN ('vulg.', 'desp.', 'ant.', 'rar.')
    )
  ORDER BY :needsPhrase AND instr(b.json, '"collocations"') = 0 LIMIT 1`;

/** A random word of a frequency band that is fit to practise. */
export async function drawWord(
  packs: readonly Pack[],
  band: number,
  type: ChallengeType,
  seen: readonly string[],
): Promise<string | null> {
  const [row] = await queryPacks<{ headword: string }>(packs.slice(0, 1), 'words', DRAW_SQL, {
    band,
    seen: JSON.stringify(seen),
    needsPhrase: Number(type === 'phrase'),
  });
  return row?.headword ?? null;
}

export function meaningIn(sense: Sense, language: Language): string {
  return sense[language] ?? sense.zh ?? sense.en ?? sense.es ?? '';
}

export function everydaySenses({ sections }: Entry): Sense[] {
  return sections.flatMap(({ senses }) => senses).filter(({ labels = [] }) => !isMarginal(labels));
}

/** Every challenge of one type that the entry has material for. */
export function challengesFor(entry: Entry, type: ChallengeType): Challenge[] {
  const senses = everydaySenses(entry);
  switch (type) {
    case 'none':
      return [];
    case 'tense':
      return CHALLENGE_TENSES.map((tense) => ({ type, tense }));
    case 'phrase':
      return senses
        .flatMap(({ collocations = [] }) => collocations)
        .filter(({ es }) => /^[\p{L} ]+$/u.test(es))
        .map(({ es }) => ({ type, phrase: es }));
    case 'translation':
      return senses
        .flatMap(({ examples = [] }) => examples)
        .flatMap(({ es, zh }) =>
          zh === undefined || es.length > LONGEST_SENTENCE / 2 ? [] : { type, chinese: zh },
        );
  }
}

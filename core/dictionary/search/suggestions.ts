import { sortBy, unique, uniqueBy } from '../../collections';
import { nearKeys, slipDistance } from '../../spanish/misspelling';
import { fold } from '../../spanish/text';
import { rarity, UNCOMMON_RANK } from '../lemma-rows';
import { PREFIX_END, queryPacks } from '../pack';
import type { Pack } from '../pack';
import type { EquivalentMatch } from './equivalents';

const SUGGESTIONS = 6;
/** Candidates a pack, commonest first. Short words are near to hundreds of others. */
const CANDIDATES = 120;
const LONGER_CANDIDATES = 10;
const LONG_WORD = 7;
const LONGEST_WORD = 24;
/** How much a word's being rare counts against it, in edits for each step of `rarity`. */
const RARITY_WEIGHT = 0.12;
/** A regularised irregular form (sabo, tenió) counts as a slip of this size. */
const MISTAKE_DISTANCE = 0.4;
const FARTHEST = 2.4;

const SUGGESTIONS_SQL = `
SELECT text, rank, 0 AS isMistake FROM spelling WHERE id IN (
  SELECT DISTINCT spelling FROM near WHERE hash IN (SELECT value FROM json_each(:hashes))
  ORDER BY spelling LIMIT ${CANDIDATES}
)
UNION ALL SELECT text, rank, 1 FROM mistake WHERE key = :key
-- A long word that lost a syllable keeps its two ends.
UNION ALL SELECT * FROM (
  SELECT headword, rank + ${UNCOMMON_RANK}, 0 FROM lemma
  WHERE length(:key) >= ${LONG_WORD} AND gloss <> ''
    AND key > substr(:key, 1, 4) AND key < substr(:key, 1, 4) || '${PREFIX_END}'
    AND substr(key, -2) = substr(:key, -2) AND length(key) - length(:key) BETWEEN 1 AND 3
  ORDER BY rank LIMIT ${LONGER_CANDIDATES}
)`;

/** Words that the learner may have meant by a lower-case word, the likeliest first. */
export async function suggest(
  packs: readonly Pack[],
  typed: string,
  farthest = FARTHEST,
): Promise<string[]> {
  const key = fold(typed);
  if (key.length < 2 || key.length > LONGEST_WORD) return [];
  const rows = await queryPacks<{ text: string; rank: number; isMistake: number }>(
    packs,
    'words',
    SUGGESTIONS_SQL,
    { hashes: JSON.stringify(nearKeys(key, key.length < 6 ? 1 : 2)), key },
  );
  const candidates = rows
    .filter(({ text }) => text.toLowerCase() !== typed)
    .map(({ text, rank, isMistake }) => {
      const distance = isMistake === 1 ? MISTAKE_DISTANCE : slipDistance(key, fold(text));
      // One who types an accent is seldom wrong about there being one.
      const dropsAccent = key !== typed && fold(text) === text ? 0.25 : 0;
      return { text, distance, cost: distance + dropsAccent + RARITY_WEIGHT * rarity(rank) };
    })
    .filter(({ distance }) => distance <= farthest);
  const ranked = uniqueBy(
    sortBy(candidates, ({ cost }) => cost),
    ({ text }) => text,
  );
  return ranked.slice(0, SUGGESTIONS).map(({ text }) => text);
}

/** One who types musician may be reaching for músico: an English word's look-alike comes second. */
export function withCognate(
  suggestions: string[],
  key: string,
  english: EquivalentMatch | undefined,
): string[] {
  const cognate = english?.lemma.headword;
  if (cognate === undefined || slipDistance(key, fold(cognate)) > key.length / 2)
    return suggestions;
  return unique([...suggestions.slice(0, 1), cognate, ...suggestions]).slice(0, SUGGESTIONS);
}

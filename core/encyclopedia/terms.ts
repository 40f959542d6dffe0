/** The encyclopedia of new words, trending terms and slang. */
import type { Label } from '../dictionary/labels';
import { PREFIX_END, queryPacks } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';
import { chineseKey } from '../dictionary/tokens';
import { hasChinese } from '../spanish/text';

export const TOPICS = [
  'slang',
  'internet',
  'relationships',
  'lifestyle',
  'work',
  'society',
  'technology',
] as const;
export type TermTopic = (typeof TOPICS)[number];

/** What a list shows of a term. */
export interface TermSummary {
  term: string;
  /** Its Chinese equivalents, parted by ；. */
  gloss: string;
  /** Its register unless it is neutral, and its regions unless it is used everywhere. */
  labels: Label[];
}

export interface Term extends TermSummary {
  topic: TermTopic;
  body: string;
  example: string;
  translation: string;
}

export async function readTopic(packs: readonly Pack[], topic: TermTopic): Promise<TermSummary[]> {
  const sql = 'SELECT summary FROM term WHERE topic = :topic ORDER BY id';
  const rows = await queryPacks<{ summary: string }>(packs, 'terms', sql, { topic });
  return rows.map(({ summary }) => JSON.parse(summary) as TermSummary);
}

export async function readTerm(packs: readonly Pack[], name: string): Promise<Term | null> {
  const sql = 'SELECT json FROM term WHERE name = :name';
  const [row] = await queryPacks<{ json: string }>(packs, 'terms', sql, { name });
  return row === undefined ? null : (JSON.parse(row.json) as Term);
}

const TERMS_FOUND = 3;
const SHORTEST_PREFIX = { chinese: 2, latin: 3 };

/** Finds terms by `termParams`: a whole name or equivalent first. Search joins it to another query. */
export const TERMS_SQL = `
SELECT summary FROM term_key CROSS JOIN term ON term.id = term_key.term
WHERE key BETWEEN :termKey AND :termKeyEnd OR key = :lemmaKey AND NOT isPart
GROUP BY term.id ORDER BY min(isPart + (key NOT IN (:termKey, :lemmaKey))), term.id LIMIT ${TERMS_FOUND}`;

/** `text` must be folded to Simplified. `lemma` is the word that it is a form of: flipar for flipando. */
export function termParams(text: string, lemma = text): Record<string, string> {
  const termKey = chineseKey(text);
  const isPrefix = termKey.length >= SHORTEST_PREFIX[hasChinese(termKey) ? 'chinese' : 'latin'];
  return {
    termKey,
    termKeyEnd: isPrefix ? termKey + PREFIX_END : termKey,
    lemmaKey: chineseKey(lemma),
  };
}

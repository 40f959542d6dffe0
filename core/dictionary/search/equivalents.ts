/** Spanish words found by their Chinese or English equivalents, pinyin or collocations. */
import { sortBy } from '../../collections';
import { LEMMA_COLUMNS, toLemma } from '../lemma-rows';
import type { LemmaRow } from '../lemma-rows';
import type { Lemma } from '../model';
import { PREFIX_END, queryPacks } from '../pack';
import type { Pack } from '../pack';
import type { EquivalentLanguage } from '../tokens';
import { asUsed } from '../usage';
import type { Usage } from '../usage';

export interface EquivalentQuery {
  language: EquivalentLanguage;
  /** One key, or several of which any may match. */
  key: string | string[];
  /** Finds keys that start with this one, and not the key itself. */
  prefix?: boolean;
  limit: number;
}

export interface Equivalent {
  language: EquivalentLanguage;
  key: string;
  /** The Chinese or English word as it is written. */
  text: string;
  pinyin: string | null;
  /** The Chinese of the sense or collocation that matched, where it has any. */
  gloss: string | null;
  /** The Spanish collocation that matched, if it was not the word itself. */
  collocation: string | null;
  usage: Usage;
}

export interface EquivalentMatch {
  lemma: Lemma;
  equivalent: Equivalent;
  prefix: boolean;
}

type Row = LemmaRow &
  Omit<Equivalent, 'gloss' | 'usage'> & {
    usage: string | null;
    senseGloss: string | null;
    cost: number;
    query: number;
  };

function keyCondition({ key, prefix }: EquivalentQuery, param: string): string {
  if (Array.isArray(key)) return `key IN (SELECT value FROM json_each(${param}))`;
  return prefix === true
    ? `key > ${param} AND key < ${param} || '${PREFIX_END}'`
    : `key = ${param}`;
}

function sqlFor(queries: EquivalentQuery[]): string {
  const parts = queries.map(
    (query, index) => `SELECT * FROM (
      SELECT ${index} AS query, * FROM equivalent
      WHERE language = '${query.language}' AND ${keyCondition(query, `:key${index}`)}
      ORDER BY cost LIMIT ${query.limit})`,
  );
  return `SELECT e.query, e.language, e.key, e.text, e.pinyin, e.gloss AS senseGloss, e.collocation,
    e.cost, u.json AS usage, ${LEMMA_COLUMNS}
    FROM (${parts.join(' UNION ALL ')}) e CROSS JOIN lemma l ON l.id = e.lemma
    LEFT JOIN usage u ON e.collocation IS NULL AND u.lemma = e.lemma AND u.sense = e.sense`;
}

function toMatch(row: Row, prefix: boolean): EquivalentMatch {
  const { language, key, text, pinyin, senseGloss: gloss, collocation } = row;
  const usage = row.usage === null ? {} : (JSON.parse(row.usage) as Usage);
  return {
    lemma: toLemma(row),
    equivalent: { language, key, text, pinyin, gloss, collocation, usage },
    prefix,
  };
}

/** The lemma with the form and the Chinese of the sense that matched. */
export function meantLemma({
  lemma,
  equivalent,
}: {
  lemma: Lemma;
  equivalent: Equivalent | null;
}): Lemma {
  if (equivalent === null) return lemma;
  return { ...asUsed(lemma, equivalent.usage), gloss: equivalent.gloss ?? lemma.gloss };
}

/** Answers all the queries in one round trip a pack: a list for each, the everyday word first. */
export async function findEquivalents(
  packs: readonly Pack[],
  queries: EquivalentQuery[],
): Promise<EquivalentMatch[][]> {
  const params = queries.map(({ key }, index): [string, string] => [
    `key${index}`,
    Array.isArray(key) ? JSON.stringify(key) : key,
  ]);
  const found = await queryPacks<Row>(packs, 'words', sqlFor(queries), Object.fromEntries(params));
  const rows = sortBy(found, ({ cost }) => cost);
  return queries.map(({ prefix = false, limit }, index) =>
    rows
      .filter(({ query }) => query === index)
      .slice(0, limit)
      .map((row) => toMatch(row, prefix)),
  );
}

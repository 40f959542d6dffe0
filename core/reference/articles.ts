/** Reads the reference from the packs. */
import { foldHanzi } from '../dictionary/hanzi';
import { queryPacks, readMeta } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';
import { chineseKey, queryTokens } from '../dictionary/tokens';
import type { Tense } from '../spanish/slots';
import { cleanText, fold } from '../spanish/text';
import type { Article, ArticleSummary, Section, SoundGuide } from './model';

const LONGEST_QUERY = 100;

async function summaries(
  packs: readonly Pack[],
  ...query: Parameters<Pack['db']['all']>
): Promise<ArticleSummary[]> {
  const rows = await queryPacks<{ summary: string }>(packs, 'articles', ...query);
  return rows.map(({ summary }) => JSON.parse(summary) as ArticleSummary);
}

async function referenceMeta(packs: readonly Pack[], name: string): Promise<unknown> {
  const pack = packs.find(({ counts }) => counts.articles > 0);
  return pack === undefined ? null : readMeta(pack.db, name);
}

export interface Contents {
  sections: Section[];
  /** In reading order. */
  articles: ArticleSummary[];
}

export async function readContents(packs: readonly Pack[]): Promise<Contents> {
  const [sections, articles] = await Promise.all([
    referenceMeta(packs, 'sections') as Promise<Section[] | null>,
    summaries(packs, 'SELECT summary FROM article ORDER BY position'),
  ]);
  return { sections: sections ?? [], articles };
}

export function readSoundGuide(packs: readonly Pack[]): Promise<SoundGuide | null> {
  return referenceMeta(packs, 'sounds') as Promise<SoundGuide | null>;
}

export async function readArticle(packs: readonly Pack[], id: string): Promise<Article | null> {
  const sql = 'SELECT json FROM article WHERE id = :id';
  const [row] = await queryPacks<{ json: string }>(packs, 'articles', sql, { id });
  return row === undefined ? null : (JSON.parse(row.json) as Article);
}

export type Topic = `word:${string}` | `tense:${Tense}`;

export function articlesAbout(packs: readonly Pack[], topic: Topic): Promise<ArticleSummary[]> {
  const sql = `SELECT summary FROM article_link JOIN article ON position = article
    WHERE topic = :topic ORDER BY position`;
  return summaries(packs, sql, { topic });
}

/** An article's title and keywords, as the `keywords` column holds them. */
export function keywordList(keywords: string[]): string {
  return `|${keywords.map(chineseKey).join('|')}|`;
}

// An article that lists the whole query as a keyword leads, and the earlier it lists it the more.
export const ARTICLES_SQL = `
SELECT summary FROM article_index JOIN article ON position = article_index.rowid
WHERE article_index MATCH :match
ORDER BY instr(article.keywords, :keyword) <> 1,
  bm25(article_index, 12, 6, 1) * CASE WHEN instr(article.keywords, :keyword) > 0 THEN 3 ELSE 1 END
LIMIT :limit`;

/** Full-text search. Any word may match, so that a whole question finds its article too. */
export async function searchArticles(
  packs: readonly Pack[],
  query: string,
  limit = 20,
): Promise<ArticleSummary[]> {
  const text = await foldHanzi(packs, cleanText(query.slice(0, LONGEST_QUERY)));
  const tokens = queryTokens(fold(text));
  if (tokens.length === 0) return [];
  const stillTyping = /[a-z]{3}$/.test(fold(text)) ? ` OR ${tokens.at(-1) ?? ''}*` : '';
  const match = tokens.join(' OR ') + stillTyping;
  return summaries(packs, ARTICLES_SQL, { match, keyword: keywordList([text]), limit });
}

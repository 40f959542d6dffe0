/** The articles and encyclopedia terms that a keystroke names, in one query for both. */
import { termParams, TERMS_SQL } from '../../encyclopedia/terms';
import type { TermSummary } from '../../encyclopedia/terms';
import { ARTICLES_SQL, keywordList } from '../../reference/articles';
import type { ArticleSummary } from '../../reference/model';
import { fold } from '../../spanish/text';
import { queryPacks } from '../pack';
import type { Pack } from '../pack';
import { queryTokens } from '../tokens';

const ARTICLES = 2;

const SQL = `SELECT 'article' AS kind, summary FROM (${ARTICLES_SQL})
  UNION ALL SELECT 'term', summary FROM (${TERMS_SQL})`;

export interface ReadingMatter {
  /** Those whose title or keywords hold all of the text. */
  articles: ArticleSummary[];
  terms: TermSummary[];
}

/** `text` must be folded to Simplified. `lemma` is the word that it is a form of. */
export async function findReadingMatter(
  packs: readonly Pack[],
  text: string,
  lemma?: string,
): Promise<ReadingMatter> {
  const tokens = queryTokens(fold(text));
  if (tokens.length === 0) return { articles: [], terms: [] };
  const rows = await queryPacks<{ kind: string; summary: string }>(packs, 'articles', SQL, {
    match: `{title keywords}: (${tokens.join(' ')})`,
    keyword: keywordList([text]),
    limit: ARTICLES,
    ...termParams(text, lemma),
  });
  const summaries = <Summary>(kind: string): Summary[] =>
    rows.filter((row) => row.kind === kind).map(({ summary }) => JSON.parse(summary) as Summary);
  return { articles: summaries('article'), terms: summaries('term') };
}

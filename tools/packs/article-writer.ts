import { indexTokens } from '@/core/dictionary/tokens';
import { keywordList } from '@/core/reference/articles';
import type { Topic } from '@/core/reference/articles';
import { plainText } from '@/core/reference/model';
import type { Article, ArticleSummary, Section } from '@/core/reference/model';
import { fold } from '@/core/spanish/text';

import { foldHanziWithTable } from '../chinese';
import type { WrittenArticle } from '../content/articles';
import { textsOf } from '../content/markdown';
import { writeMeta } from './pack-writer';
import type { PackDatabase } from './pack-writer';

const tokensOf = (texts: string[]): string =>
  indexTokens(fold(foldHanziWithTable(texts.join('\n'))));

export function writeArticles(
  db: PackDatabase,
  sections: Section[],
  articles: WrittenArticle[],
): void {
  const insertArticle = db.prepare('INSERT INTO article VALUES (?, ?, ?, ?, ?)');
  const insertLink = db.prepare('INSERT OR IGNORE INTO article_link VALUES (?, ?)');
  const insertIndex = db.prepare(
    'INSERT INTO article_index (rowid, title, keywords, body) VALUES (?, ?, ?, ?)',
  );
  const order = sections.flatMap((section) => section.articles);
  for (const { id, title, summary, level, blocks, related, keywords, words, tense } of articles) {
    const position = order.indexOf(id);
    const brief: ArticleSummary = { id, title, summary, level };
    const article: Article = { ...brief, blocks, related };
    const titles = [title.zh, title.en, title.es];
    const names = keywordList([...titles, ...keywords].map(foldHanziWithTable));
    insertArticle.run(position, id, JSON.stringify(brief), names, JSON.stringify(article));
    const topics: Topic[] = [
      ...words.map((word) => `word:${word}` as const),
      ...(tense === undefined ? [] : [`tense:${tense}` as const]),
    ];
    for (const topic of topics) insertLink.run(topic, position);
    const body = [summary.zh, summary.en, summary.es, ...blocks.flatMap(textsOf).map(plainText)];
    insertIndex.run(position, tokensOf(titles), tokensOf(keywords), tokensOf(body));
  }
  writeMeta(db, 'sections', sections);
}

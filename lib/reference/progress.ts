/** What the learner has read, and the questions that they got wrong. */
import type { Fields } from '@/core/protocol/records/kinds';
import type { SqlDatabase } from '@/core/sql';

import { nameId } from '../storage/ids';
import { deleteRecords, putRecords, writeRecords } from '../storage/records';

export async function readArticleMarks(db: SqlDatabase): Promise<Set<string>> {
  const rows = await db.all<Fields<'read_article'>>('SELECT article FROM read_article');
  return new Set(rows.map(({ article }) => article));
}

export function markArticle(db: SqlDatabase, article: string, isRead: boolean): Promise<void> {
  return writeRecords(db, [
    { kind: 'read_article', id: nameId(article), data: isRead ? { article } : null },
  ]);
}

/** A question is known by its wording, so that reordering an article's questions loses nothing. */
export type QuestionKey = Fields<'missed_question'>;

export function readMissed(db: SqlDatabase): Promise<QuestionKey[]> {
  return db.all('SELECT article, prompt FROM missed_question ORDER BY updatedAt DESC');
}

/** A wrong answer puts the question on the list, and a right one takes it off. */
export async function recordAnswer(
  db: SqlDatabase,
  { article, prompt }: QuestionKey,
  isRight: boolean,
): Promise<void> {
  const id = nameId(`${article} ${prompt}`);
  if (!isRight) return putRecords(db, 'missed_question', [{ id, article, prompt }]);
  const listed = await db.all('SELECT 1 FROM missed_question WHERE id = :id', { id });
  if (listed.length > 0) await deleteRecords(db, 'missed_question', [id]);
}

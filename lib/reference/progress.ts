/** What the learner has read, and the questions that they got wrong. */
import type { SqlDatabase } from '@/core/sql';

export async function readArticleMarks(db: SqlDatabase): Promise<Set<string>> {
  const rows = await db.all<{ id: string }>('SELECT id FROM read_article WHERE deleted = 0');
  return new Set(rows.map(({ id }) => id));
}

export function markArticle(db: SqlDatabase, id: string, isRead: boolean): Promise<unknown> {
  return db.all(
    `INSERT INTO read_article (id, updatedAt, deleted) VALUES (:id, :now, :deleted)
     ON CONFLICT DO UPDATE SET updatedAt = :now, deleted = :deleted, pending = 1`,
    { id, now: new Date().toISOString(), deleted: Number(!isRead) },
  );
}

/** A question is known by its wording, so that reordering an article's questions loses nothing. */
export interface QuestionKey {
  article: string;
  prompt: string;
}

export function readMissed(db: SqlDatabase): Promise<QuestionKey[]> {
  return db.all(
    'SELECT article, prompt FROM missed_question WHERE deleted = 0 ORDER BY updatedAt DESC',
  );
}

/** A wrong answer puts the question on the list, and a right one takes it off. */
export function recordAnswer(
  db: SqlDatabase,
  { article, prompt }: QuestionKey,
  isRight: boolean,
): Promise<unknown> {
  const params = { id: `${article} ${prompt}`, now: new Date().toISOString() };
  if (isRight) {
    return db.all(
      'UPDATE missed_question SET deleted = 1, pending = 1, updatedAt = :now WHERE id = :id AND deleted = 0',
      params,
    );
  }
  return db.all(
    `INSERT INTO missed_question (id, updatedAt, article, prompt) VALUES (:id, :now, :article, :prompt)
     ON CONFLICT DO UPDATE SET updatedAt = :now, deleted = 0, pending = 1`,
    { ...params, article, prompt },
  );
}

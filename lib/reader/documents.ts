/** The library's records. Each has one file, which the accounts of a device share. */
import type { DocumentType } from '@/core/reader/limits';
import type { SqlDatabase } from '@/core/sql';

import { userFiles } from '../platform/files';
import { CURRENT_OWNER } from '../storage/owner';

export interface NewDocument {
  /** Made from the content, so that highlights find the same file on another device. */
  id: string;
  title: string;
  type: DocumentType;
  size: number;
}

export interface LibraryDocument extends NewDocument {
  /** A written place. Empty until the document is first opened. */
  position: string;
  progress: number;
}

const FOLDER = 'documents';
const OWN = `owner = ${CURRENT_OWNER}`;

export function documentPath({ id, type }: NewDocument): string {
  return `${FOLDER}/${id}.${type}`;
}

export function readDocuments(db: SqlDatabase): Promise<LibraryDocument[]> {
  return db.all(`SELECT * FROM document WHERE ${OWN} ORDER BY usedAt DESC`);
}

export async function readDocument(db: SqlDatabase, id: string): Promise<LibraryDocument | null> {
  const sql = `SELECT * FROM document WHERE ${OWN} AND id = :id`;
  return (await db.all<LibraryDocument>(sql, { id }))[0] ?? null;
}

/** A file that is added again keeps its place. */
export async function saveDocument(
  db: SqlDatabase,
  document: NewDocument,
  bytes: Uint8Array,
): Promise<void> {
  await userFiles.write(documentPath(document), bytes);
  await db.all(
    `INSERT INTO document (owner, id, title, type, size, addedAt, usedAt)
     VALUES (${CURRENT_OWNER}, :id, :title, :type, :size, :now, :now)
     ON CONFLICT DO UPDATE SET usedAt = :now`,
    { ...document, now: Date.now() },
  );
}

export function savePosition(
  db: SqlDatabase,
  { id, position, progress }: Pick<LibraryDocument, 'id' | 'position' | 'progress'>,
): Promise<unknown> {
  return db.all(
    `UPDATE document SET position = :position, progress = :progress, usedAt = :now
     WHERE ${OWN} AND id = :id`,
    { id, position, progress, now: Date.now() },
  );
}

/** Erases the files that no account's library lists any longer. */
export async function removeUnlistedFiles(db: SqlDatabase): Promise<void> {
  const paths = (await userFiles.list(FOLDER)).map((name) => `${FOLDER}/${name}`);
  const listed = (await db.all<NewDocument>('SELECT id, type FROM document')).map(documentPath);
  for (const path of paths) if (!listed.includes(path)) await userFiles.remove(path);
}

/** Its highlights stay, and find their places if the file is added again. */
export async function removeDocument(db: SqlDatabase, document: NewDocument): Promise<void> {
  const { id } = document;
  await db.all(`DELETE FROM document WHERE ${OWN} AND id = :id`, { id });
  const others = await db.all('SELECT 1 FROM document WHERE id = :id', { id });
  if (others.length === 0) await userFiles.remove(documentPath(document));
}

/** The notes' images and voice clips on the device, and their way to and from the backend. */
import { mediaFormatOf } from '@/core/protocol/media';
import type { SqlDatabase } from '@/core/sql';

import { failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import type { FileStore } from '../platform/file-store';
import { CURRENT_OWNER } from '../storage/owner';
import type { Send } from './exchange';
import type { Outcome, Replica } from './replica';

const FOLDER = 'attachments';
/** A file that no saved note has may belong to one that is being written in another tab. */
const DRAFT_LIFETIME_MS = 86_400_000;
/** Long enough for the largest file on a slow connection. */
const TRANSFER_TIMEOUT_MS = 600_000;
const REFUSALS: FailureCode[] = ['tooLarge', 'storageFull', 'unsupported'];

export const attachmentPath = (key: string): string => `${FOLDER}/${key}`;

interface Attachment {
  key: string;
  bytes: Uint8Array;
  state: Outcome;
}

export async function keepAttachment(
  db: SqlDatabase,
  files: FileStore,
  { key, bytes, state }: Attachment,
): Promise<void> {
  // The row comes first, since a file without one counts as left over.
  await db.all(`REPLACE INTO attachment VALUES (${CURRENT_OWNER}, :key, :now, :state)`, {
    key,
    state,
    now: Date.now(),
  });
  await files.write(attachmentPath(key), bytes, mediaFormatOf(bytes)?.type);
}

export async function removeUnusedAttachments(db: SqlDatabase, files: FileStore): Promise<void> {
  await db.all(
    `DELETE FROM attachment WHERE addedAt < :oldest AND (owner, key) NOT IN (
       SELECT owner, key FROM attachment_use WHERE owner IN (SELECT owner FROM attachment)
     )`,
    { oldest: Date.now() - DRAFT_LIFETIME_MS },
  );
  const leftovers = await db.all<{ key: string }>(
    'SELECT value AS key FROM json_each(:names) EXCEPT SELECT key FROM attachment',
    { names: JSON.stringify(await files.list(FOLDER)) },
  );
  for (const { key } of leftovers) await files.remove(attachmentPath(key));
}

export async function downloadAttachment(
  db: SqlDatabase,
  files: FileStore,
  send: Send,
  key: string,
): Promise<void> {
  const body = await send({
    url: `/media/${key}`,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(body as ArrayBuffer);
  // A hotel network's sign-in page must not be kept in the file's place.
  if (mediaFormatOf(bytes) === undefined) throw new Error('The reply is not the file');
  await keepAttachment(db, files, { key, bytes, state: 'synced' });
}

async function upload(files: FileStore, send: Send, key: string): Promise<Outcome> {
  const path = attachmentPath(key);
  if (!(await files.exists(path))) return 'refused';
  const data = new FormData();
  data.append('file', await files.formPart(path));
  // On phones axios would otherwise label the form as URL-encoded.
  const headers = { 'content-type': 'multipart/form-data' };
  try {
    await send({ method: 'POST', url: '/media', data, headers, timeout: TRANSFER_TIMEOUT_MS });
    return 'synced';
  } catch (error) {
    return REFUSALS.includes(failureOf(error)) ? 'refused' : 'pending';
  }
}

/** A file that fails stays on the device for the next sync, and does not hold up the others. */
export async function uploadAttachments(
  replica: Replica,
  files: FileStore,
  send: Send,
): Promise<void> {
  for (const key of await replica.keysToUpload()) {
    await replica.settleUpload(key, await upload(files, send, key));
  }
}

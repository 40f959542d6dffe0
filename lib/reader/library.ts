/** The ways into the library, for every feature that has something to read. */
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { router } from 'expo-router';
import { t } from 'i18next';
import { bytesToHex } from '@noble/hashes/utils';

import { MAX_TITLE_LENGTH } from '@/core/protocol/records/highlight';
import type { OwnText } from '@/core/reader/epub/write-epub';
import { CannotOpen, documentTypeOf, LIMITS } from '@/core/reader/limits';
import type { Cause, DocumentType } from '@/core/reader/limits';

import type { PickedFile } from '../platform/picked-file';
import { nameId } from '../storage/ids';
import { changeRecords } from '../storage/user-database';
import { saveDocument } from './documents';

export async function addBytesToLibrary(
  title: string,
  type: DocumentType,
  bytes: Uint8Array,
): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  const id = nameId(bytesToHex(new Uint8Array(hash)));
  const document = { id, type, title: title.slice(0, MAX_TITLE_LENGTH), size: bytes.length };
  await changeRecords((db) => saveDocument(db, document, bytes));
  return id;
}

/** Gives the document's id. `describeFailure` puts a rejection into words. */
export async function addFileToLibrary(file: PickedFile): Promise<string> {
  const type = documentTypeOf(file);
  const [content, { inspectFile }] = await Promise.all([
    file.arrayBuffer(),
    import('./on-demand'),
  ]).catch(() => {
    throw new CannotOpen('unreadable');
  });
  const bytes = new Uint8Array(content);
  const title = await inspectFile(type, bytes);
  return addBytesToLibrary(
    title === '' ? file.name.replace(/(?<=.)\.\w+$/, '') : title,
    type,
    bytes,
  );
}

export async function addTextToLibrary(text: OwnText): Promise<string> {
  return addBytesToLibrary(text.title, 'epub', (await import('./on-demand')).writeEpub(text));
}

export function describeCause(cause: Cause): string {
  return t(`reader.causes.${cause}`, LIMITS);
}

export function describeFailure(error: unknown): string {
  return error instanceof CannotOpen ? describeCause(error.reason) : t('common.saveFailed');
}

export function openDocument(id: string): void {
  router.push({ pathname: '/read/[id]', params: { id } });
}

import { bytesToHex } from '@noble/hashes/utils';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { mediaFormatOf } from '@/core/protocol/media';

import { userFiles } from '../platform/files';
import { userDatabase } from '../storage/user-database';
import { attachmentPath, downloadAttachment, keepAttachment } from '../sync/attachments';
import { useSyncStatus } from '../sync/status';
import { senderFor } from '../sync/sync';

/** Keeps a new image or voice clip on the device, and returns its key. Sync uploads it. */
export async function addAttachment(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const format = mediaFormatOf(bytes);
  if (format === undefined) throw new Error('The attachment is in no known format');
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const key = `${bytesToHex(hash)}.${format.extension}`;
  await keepAttachment(userDatabase(), userFiles, { key, bytes, state: 'pending' });
  return key;
}

async function attachmentUri(key: string): Promise<string> {
  const path = attachmentPath(key);
  if (!(await userFiles.exists(path)))
    await downloadAttachment(userDatabase(), userFiles, senderFor(), key);
  return userFiles.uri(path);
}

/** Undefined while the file loads. Null if it cannot be had, which each sync tries to mend. */
export function useAttachmentUri(key: string): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    let shouldRetry = false;
    const load = (): void => {
      shouldRetry = false;
      attachmentUri(key).then(setUri, () => {
        shouldRetry = true;
        setUri(null);
      });
    };
    load();
    return useSyncStatus.subscribe((status, before) => {
      if (shouldRetry && status.syncedAt !== before.syncedAt) load();
    });
  }, [key]);
  return uri;
}

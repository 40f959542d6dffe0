import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { Gunzip } from 'fflate';

import type { PackListing } from '@/core/protocol/packs';

export type OnProgress = (fraction: number) => void;

/** Inflating more than this at once would hold up a phone's screen, or the web's queries. */
const SLICE_BYTES = 64 * 1024;
const SLICES_BETWEEN_PAUSES = 4;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/**
 * Turns a pack's download into its SQLite file, a piece at a time. The returned function gives
 * the next piece, and undefined at the end. It throws before that if the checksum fails.
 */
export function unpack(
  download: ReadableStream<Uint8Array>,
  listing: PackListing,
  onProgress: OnProgress,
): () => Promise<Uint8Array | undefined> {
  const reader = download.getReader();
  const hash = sha256.create();
  const pieces: Uint8Array[] = [];
  const gunzip = new Gunzip((piece) => piece.length > 0 && pieces.push(piece));
  let unread: Uint8Array = new Uint8Array();
  let received = 0;
  let slices = 0;

  return async () => {
    while (pieces.length === 0) {
      if (unread.length === 0) {
        const { done, value } = await reader.read();
        if (done) {
          if (bytesToHex(hash.digest()) === listing.sha256) return undefined;
          throw new Error(`The download of ${listing.id} fails its checksum`);
        }
        unread = value;
      }
      const slice = unread.subarray(0, SLICE_BYTES);
      unread = unread.subarray(SLICE_BYTES);
      received += slice.length;
      hash.update(slice);
      gunzip.push(slice);
      if (++slices % SLICES_BETWEEN_PAUSES === 0) {
        onProgress(received / listing.downloadSize);
        await pause();
      }
    }
    return pieces.shift();
  };
}

export function bodyOf(
  response: Pick<Response, 'ok' | 'status' | 'body'>,
): ReadableStream<Uint8Array> {
  if (!response.ok || response.body === null)
    throw new Error(`The download failed: HTTP ${response.status}`);
  return response.body;
}

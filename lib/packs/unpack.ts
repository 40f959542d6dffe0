import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { Gunzip } from 'fflate';

import type { PackListing } from '@/core/protocol/packs';

export type OnProgress = (fraction: number) => void;
export type Expected = Pick<PackListing, 'sha256' | 'downloadSize'>;

/** Inflating more than this at once would hold up a phone's screen, or the web's queries. */
const SLICE_BYTES = 64 * 1024;
const BYTES_BETWEEN_PAUSES = 4 * SLICE_BYTES;
/** A small file can be made to inflate without end. */
const LARGEST_PACK_BYTES = 2_000_000_000;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/**
 * Turns a pack's download into its SQLite file, a piece at a time. The returned function gives
 * the next piece, and undefined at the end. It throws before that if the checksum fails.
 */
export function unpack(
  download: ReadableStream<Uint8Array>,
  expected: Expected,
  onProgress?: OnProgress,
): () => Promise<Uint8Array | undefined> {
  const reader = download.getReader();
  const hash = sha256.create();
  const pieces: Uint8Array[] = [];
  let inflated = 0;
  const gunzip = new Gunzip((piece) => {
    inflated += piece.length;
    if (inflated > LARGEST_PACK_BYTES) throw new Error('The pack is too large');
    if (piece.length > 0) pieces.push(piece);
  });
  let unread: Uint8Array = new Uint8Array();
  let received = 0;
  let pausedAt = 0;

  return async () => {
    while (pieces.length === 0) {
      if (unread.length === 0) {
        const { done, value } = await reader.read();
        if (done) {
          if (bytesToHex(hash.digest()) === expected.sha256) return undefined;
          throw new Error('The download fails its checksum');
        }
        unread = value;
      }
      const slice = unread.subarray(0, SLICE_BYTES);
      unread = unread.subarray(SLICE_BYTES);
      received += slice.length;
      hash.update(slice);
      gunzip.push(slice);
      if (received - pausedAt >= BYTES_BETWEEN_PAUSES) {
        pausedAt = received;
        onProgress?.(received / expected.downloadSize);
        await pause();
      }
    }
    return pieces.shift();
  };
}

export async function checksumOf(download: ReadableStream<Uint8Array>): Promise<string> {
  const reader = download.getReader();
  const hash = sha256.create();
  let sincePause = 0;
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    hash.update(read.value);
    sincePause += read.value.length;
    if (sincePause < BYTES_BETWEEN_PAUSES) continue;
    sincePause = 0;
    await pause();
  }
  return bytesToHex(hash.digest());
}

export function bodyOf(
  response: Pick<Response, 'ok' | 'status' | 'body'>,
): ReadableStream<Uint8Array> {
  if (!response.ok || response.body === null)
    throw new Error(`The download failed: HTTP ${response.status}`);
  return response.body;
}

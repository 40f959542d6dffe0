/**
 * Downloads that outlive the app. Each is saved as numbered pieces, every one written whole or
 * not at all, and goes on from the first that is missing with a Range request.
 */
import type { PackListing } from '@/core/protocol/packs';

import type { FileStore } from '../platform/file-store';
import { NetworkError } from './failure';
import { bodyOf } from './unpack';
import type { OnProgress } from './unpack';

const FOLDER = 'downloads';
const PIECE_SCALE = 64;
/** A connection that is silent for this long has been lost. */
const STALL_MS = 30_000;

/** Each piece costs a write, and a large one is more to lose, so count and size grow together. */
const pieceSize = ({ downloadSize }: PackListing): number =>
  Math.ceil(PIECE_SCALE * Math.sqrt(downloadSize));

function pieceNames(listing: PackListing): string[] {
  const length = Math.ceil(listing.downloadSize / pieceSize(listing));
  return Array.from({ length }, (_, place) => `${listing.id}.${listing.sha256}.${place}`);
}

/** Asks for the bytes from `start` on. The returned function gives that many, or fewer at the end. */
async function requestFrom(
  url: string,
  start: number,
  request: AbortController,
): Promise<(length: number) => Promise<Uint8Array>> {
  async function fromNetwork<Value>(arriving: Promise<Value>): Promise<Value> {
    const timer = setTimeout(() => request.abort(), STALL_MS);
    try {
      return await arriving;
    } catch {
      throw new NetworkError();
    } finally {
      clearTimeout(timer);
    }
  }
  const options = {
    headers: { range: `bytes=${start}-` },
    cache: 'no-store',
    signal: request.signal,
  } as const;
  const { status, reader } = await fromNetwork(
    fetch(url, options).then((response) => ({
      status: response.status,
      reader: bodyOf(response).getReader(),
    })),
  );
  let unread: Uint8Array = new Uint8Array();
  // A proxy may ignore the range and send everything.
  let toSkip = status === 206 ? 0 : start;

  return async (length) => {
    const piece = new Uint8Array(length);
    let filled = 0;
    while (filled < length) {
      if (unread.length === 0) {
        const { done, value } = await fromNetwork(reader.read());
        if (done) break;
        unread = value.subarray(toSkip);
        toSkip -= value.length - unread.length;
      }
      const part = unread.subarray(0, length - filled);
      piece.set(part, filled);
      filled += part.length;
      unread = unread.subarray(part.length);
    }
    return piece.subarray(0, filled);
  };
}

export class Downloads {
  constructor(private readonly store: Pick<FileStore, 'list' | 'read' | 'write' | 'remove'>) {}

  /** Fetches what is missing. Aborting `request` stops it, and what has arrived is kept. */
  async complete(
    url: string,
    listing: PackListing,
    request: AbortController,
    onProgress: OnProgress,
  ): Promise<void> {
    const saved = new Set(await this.store.list(FOLDER));
    const size = pieceSize(listing);
    let next: Awaited<ReturnType<typeof requestFrom>> | undefined;
    for (const [place, name] of pieceNames(listing).entries()) {
      if (next === undefined && saved.has(name)) continue;
      const start = place * size;
      const length = Math.min(size, listing.downloadSize - start);
      onProgress(start / listing.downloadSize);
      next ??= await requestFrom(url, start, request);
      const piece = await next(length);
      if (piece.length < length) throw new Error(`The download of ${listing.id} is too short`);
      await this.store.write(`${FOLDER}/${name}`, piece);
    }
  }

  read(listing: PackListing): ReadableStream<Uint8Array> {
    const names = pieceNames(listing);
    return new ReadableStream({
      pull: async (controller) => {
        const name = names.shift();
        if (name === undefined) controller.close();
        else controller.enqueue(await this.store.read(`${FOLDER}/${name}`));
      },
    });
  }

  discard(id: string): Promise<void> {
    return this.removeWhere((name) => name.startsWith(`${id}.`));
  }

  /** Drops what is left of any other download. */
  keepOnly(listings: PackListing[]): Promise<void> {
    const kept = new Set(listings.flatMap(pieceNames));
    return this.removeWhere((name) => !kept.has(name));
  }

  private async removeWhere(isUnwanted: (name: string) => boolean): Promise<void> {
    for (const name of (await this.store.list(FOLDER)).filter(isUnwanted))
      await this.store.remove(`${FOLDER}/${name}`);
  }
}

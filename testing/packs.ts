import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import type { RequestListener, Server } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { PACK_FORMAT } from '../core/dictionary/pack';
import { writeMadeUpWords } from '../tools/bench/made-up-words';
import { writeMeta, writePack } from '../tools/packs/pack-writer';
import type { PackDatabase } from '../tools/packs/pack-writer';
import { sha256Of } from '../tools/sources/pins';

/** Fills a pack with one made-up noun, and enough noise to take many pieces to download. */
export const withWord = (headword: string, gloss: string) => (db: PackDatabase) => {
  writeMadeUpWords(db, [headword], gloss);
  writeMeta(db, 'noise', randomBytes(200_000).toString('base64'));
};

/** Builds a pack, and makes it the only one in the folder's catalogue. */
export async function publishPack(
  folder: string,
  id: string,
  fill: (db: PackDatabase) => unknown,
  changes = {},
) {
  const file = path.join(folder, `${id}.sqlite`);
  await writePack(file, id, async (db) => (await fill(db), []));
  const content = readFileSync(file);
  const bytes = gzipSync(content);
  const download = path.join(folder, `${id}.pack`);
  const sizes = { downloadSize: bytes.length, size: content.length };
  const listing = {
    id,
    name: id,
    format: PACK_FORMAT,
    version: 1,
    sha256: sha256Of(bytes),
    ...sizes,
  };
  writeFileSync(download, bytes);
  writeFileSync(path.join(folder, 'catalogue.json'), JSON.stringify([{ ...listing, ...changes }]));
  return { download, bytes };
}

/**
 * Makes the server's next download stop half-way, with its connection left open. `ranges` gets the
 * Range header of that download and of each later one.
 */
export function stallNextDownload(server: Server, bytes: Uint8Array) {
  const [handle] = server.listeners('request') as [RequestListener];
  const stalled = { ranges: [] as unknown[], cut: (): unknown => undefined };
  server.removeAllListeners('request').on('request', (request, response) => {
    if (!request.url?.startsWith('/packs/') || stalled.ranges.push(request.headers.range) > 1)
      return handle(request, response);
    response.writeHead(200, { 'content-length': bytes.length });
    response.write(bytes.subarray(0, bytes.length / 2));
    stalled.cut = () => response.destroy();
  });
  return stalled;
}

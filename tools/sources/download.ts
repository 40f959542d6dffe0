import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sha256Of } from './pins';
import type { PinnedFile } from './pins';

const PARALLEL_DOWNLOADS = 6;
const TIMEOUT_MS = 120_000;

async function fetchBytes(url: string): Promise<Uint8Array> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    const { cause, message } = error as Error;
    throw new Error(`Cannot download ${url}: ${cause instanceof Error ? cause.message : message}`);
  }
}

async function download(file: PinnedFile, baseUrl: string, folder: string): Promise<void> {
  const target = path.join(folder, file.path);
  if (existsSync(target) && sha256Of(await readFile(target)) === file.sha256) return;
  const url = `${baseUrl.replace(/\/$/, '')}/${encodeURI(file.path)}`;
  const bytes = await fetchBytes(url);
  if (sha256Of(bytes) !== file.sha256) throw new Error(`${url} differs from its pinned digest`);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(`${target}.partial`, bytes);
  await rename(`${target}.partial`, target);
}

/** Fetches the files that are missing or damaged. A file is kept only if its digest matches. */
export async function downloadSources(
  files: PinnedFile[],
  baseUrl: string,
  folder: string,
  onFileDone: () => void,
): Promise<void> {
  const queue = [...files];
  const work = async (): Promise<void> => {
    for (let file = queue.shift(); file !== undefined; file = queue.shift()) {
      await download(file, baseUrl, folder).catch((error: unknown) => {
        queue.length = 0;
        throw error;
      });
      onFileDone();
    }
  };
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, work));
}

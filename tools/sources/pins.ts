/** The open sources, each pinned to a commit and to the SHA-256 digests of its files. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { InputError } from '../input-error';
import { sourceDirs } from '../paths';
import pins from './pins.json';

export interface Pin {
  repo: string;
  commit: string;
  files: Record<string, string>;
}

export type SourceId = keyof typeof pins;
export const PINS: Record<SourceId, Pin> = pins;

export interface PinnedFile {
  /** OWNER/REPO/COMMIT/PATH, both under the download address and under a sources folder. */
  path: string;
  sha256: string;
}

export function filesOf({ repo, commit, files }: Pin): PinnedFile[] {
  return Object.entries(files).map(([file, sha256]) => ({
    path: `${repo}/${commit}/${file}`,
    sha256,
  }));
}

export function sha256Of(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

function locate(file: PinnedFile): string | undefined {
  return sourceDirs()
    .map((folder) => path.join(folder, file.path))
    .find(existsSync);
}

export function areSourcesAtHand(): boolean {
  return Object.values(PINS)
    .flatMap(filesOf)
    .every((file) => locate(file) !== undefined);
}

/** Finds a source's files whose path matches, each checked against its digest. */
export type SourceFiles = (id: SourceId, pattern: RegExp) => string[];

export const pinnedFiles: SourceFiles = (id, pattern) =>
  filesOf(PINS[id])
    .filter((file) => pattern.test(file.path))
    .map((file) => {
      const found = locate(file);
      if (found === undefined)
        throw new InputError(file.path, null, 'missing: run npm run sources');
      if (sha256Of(readFileSync(found)) === file.sha256) return found;
      throw new InputError(found, null, 'differs from its pinned digest: run npm run sources');
    });

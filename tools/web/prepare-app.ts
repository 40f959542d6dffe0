/** Writes what the app's bundler needs beside the source: the core pack, credits, the web worker and pdf.js. */
import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import type { LibraryCredit } from '@/core/protocol/libraries';

import { ensurePacks } from '../packs/build-packs';
import type { BuiltPack } from '../packs/build-packs';
import { BUILD_DIR, packageFile, ROOT } from '../paths';
import { bundlePdfReader } from './pdf-bundle';

interface Manifest {
  version: string;
  license?: string;
  dependencies: Record<string, string>;
}

const readManifest = (file: string): Manifest => JSON.parse(readFileSync(file, 'utf8')) as Manifest;

function creditOf(name: string): LibraryCredit {
  const manifest = packageFile(name, 'package.json');
  const folder = path.dirname(manifest);
  const { version, license = '' } = readManifest(manifest);
  const text = readdirSync(folder, { withFileTypes: true })
    .filter((file) => file.isFile() && /^licen[cs]e/i.test(file.name))
    .map((file) => readFileSync(path.join(folder, file.name), 'utf8'))
    .join('\n\n');
  return { name, version, licence: license, text };
}

function bundleWorker(): void {
  const folder = path.join(ROOT, 'public/sqlite');
  buildSync({
    entryPoints: [path.join(ROOT, 'lib/platform/sqlite-worker/worker.ts')],
    outdir: folder,
    bundle: true,
    minify: true,
    format: 'esm',
  });
  copyFileSync(
    packageFile('@sqlite.org/sqlite-wasm', 'dist/sqlite3.wasm'),
    path.join(folder, 'sqlite3.wasm'),
  );
}

export function writeLibraryCredits(): void {
  const libraries = Object.keys(readManifest(path.join(ROOT, 'package.json')).dependencies).map(
    creditOf,
  );
  mkdirSync(BUILD_DIR, { recursive: true });
  writeFileSync(path.join(BUILD_DIR, 'libraries.json'), JSON.stringify(libraries));
}

export async function prepareApp(): Promise<BuiltPack[]> {
  const packs = await ensurePacks();
  writeLibraryCredits();
  bundleWorker();
  bundlePdfReader();
  return packs;
}

/** Builds the packs that are missing or stale. Progress goes to standard error. */
import { createHash } from 'node:crypto';
import {
  createReadStream,
  createWriteStream,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { CORE_PACK, PACK_FORMAT } from '@/core/dictionary/pack';
import { CATALOGUE_FILE, packListingSchema } from '@/core/protocol/packs';
import type { PackListing } from '@/core/protocol/packs';

import { BUILD_DIR, packsDir, ROOT } from '../paths';
import { areSourcesAtHand, pinnedFiles } from '../sources/pins';
import { isFresh, stampOf } from '../stamp';
import { readImports } from './imports';
import { writePack } from './pack-writer';
import type { Recipe } from './recipes';

const BUILDER_FILES = [
  'core/collections.ts',
  'core/dictionary',
  'core/encyclopedia',
  'core/reference',
  'core/spanish',
  '!core/spanish/checker',
  'tools/chinese.ts',
  'tools/content',
  'tools/importers',
  'tools/packs',
  'tools/sources',
  'tools/verbs',
  'package-lock.json',
  // An installed copy has no source: its builder is the one bundled file.
  path.relative(ROOT, __filename),
];

export interface BuiltPack {
  /** The SQLite file. Its gzipped download is beside it, ending in .pack. */
  file: string;
  listing: PackListing;
}

async function compress(file: string, target: string): Promise<string> {
  const hash = createHash('sha256');
  const gzip = createGzip().on('data', (chunk: Uint8Array) => hash.update(chunk));
  await pipeline(createReadStream(file), gzip, createWriteStream(`${target}.${process.pid}`));
  renameSync(`${target}.${process.pid}`, target);
  return hash.digest('hex');
}

function readListing(file: string): PackListing | null {
  return existsSync(file) ? packListingSchema.parse(JSON.parse(readFileSync(file, 'utf8'))) : null;
}

async function ensurePack(folder: string, recipe: Recipe): Promise<BuiltPack> {
  const { id, inputs, content = [], settings, optional = false } = recipe;
  const named = (extension: string): string => path.join(folder, `${id}.${extension}`);
  const file = named('sqlite');
  const versions = inputs.map((input) => [input, statSync(input).size, statSync(input).mtimeMs]);
  const stamp = stampOf([...BUILDER_FILES, ...content], [settings, versions]);
  const previous = readListing(named('json'));
  if (
    previous !== null &&
    [file, named('pack')].every(existsSync) &&
    isFresh(named('stamp'), stamp)
  ) {
    return { file, listing: previous };
  }

  console.error(`Building the ${id} pack…`);
  const { credits } = await writePack(file, id, (db) => recipe.fill(db));
  const sha256 = await compress(file, named('pack'));
  const listing: PackListing = {
    id,
    name: credits.find((credit) => credit.id === id)?.name ?? id,
    optional,
    format: PACK_FORMAT,
    version: (previous?.version ?? 0) + (previous?.sha256 === sha256 ? 0 : 1),
    sha256,
    downloadSize: statSync(named('pack')).size,
    size: statSync(file).size,
  };
  writeFileSync(named('json'), JSON.stringify(listing));
  writeFileSync(named('stamp'), stamp);
  return { file, listing };
}

/** The core pack goes under `build/`, where the app's bundler finds it. */
export function ensureCorePack(): Promise<BuiltPack> {
  // The builders load large tables, which a command that finds its packs fresh should not pay for.
  const fill: Recipe['fill'] = async (db) => (await import('./core-pack')).fillCorePack(db);
  const content = ['content', '!content/word-packs'];
  return ensurePack(BUILD_DIR, { id: CORE_PACK, inputs: [], content, fill });
}

/** The core pack, then those that the server offers, whose catalogue is written too. */
export async function ensurePacks(prebuiltCore?: BuiltPack): Promise<BuiltPack[]> {
  const core = prebuiltCore ?? (await ensureCorePack());
  const atHand = areSourcesAtHand();
  if (!atHand)
    console.error('The extended packs need the open sources: get them with `npm run sources`.');
  const { downloadRecipes } = await import('./recipes');
  const downloads: BuiltPack[] = [];
  for (const recipe of downloadRecipes(atHand ? pinnedFiles : null, readImports(), core.file)) {
    downloads.push(await ensurePack(packsDir(), recipe));
  }
  mkdirSync(packsDir(), { recursive: true });
  writeFileSync(
    path.join(packsDir(), CATALOGUE_FILE),
    JSON.stringify(downloads.map(({ listing }) => listing)),
  );
  return [core, ...downloads];
}

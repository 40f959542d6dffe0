/** Tells whether something built is still up to date with what it was built from. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './paths';

function filesUnder(name: string): string[] {
  const full = path.join(ROOT, name);
  if (!existsSync(full)) return [];
  if (!statSync(full).isDirectory()) return [name];
  return readdirSync(full)
    .sort()
    .filter((child) => !/\.test\.tsx?$/.test(child))
    .flatMap((child) => filesUnder(`${name}/${child}`));
}

/** A digest of the project's files or folders that are named, less those after a `!`, and of any settings. */
export function stampOf(names: string[], settings: unknown = null): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  const isLeftOut = (file: string): boolean => names.some((name) => `!${file}`.startsWith(name));
  for (const file of names.flatMap(filesUnder).filter((file) => !isLeftOut(file)))
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

export function isFresh(stampFile: string, stamp: string): boolean {
  return existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp;
}

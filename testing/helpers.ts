import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openPack } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import { openNodeDatabase } from '@/tools/sqlite/node-database';

export const CORE_FILE = path.join(__dirname, '../build/core.sqlite');

export const openFile = (file: string) => openPack(openNodeDatabase(file, { readonly: true }));

/** The core pack alone, open for the tests of one file. */
export function corePacks() {
  const packs: Pack[] = [];
  beforeAll(async () => void packs.push(await openFile(CORE_FILE)));
  afterAll(() => packs[0].db.close());
  return packs;
}

/** A folder that is removed after the tests of one file. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'spanish-dictionary-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const write = (name: string, content: string | Uint8Array) => {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    return file;
  };
  return { folder, write };
}

export async function collect<Item>(items: AsyncIterable<Item>) {
  const all: Item[] = [];
  for await (const item of items) all.push(item);
  return all;
}

import { openPack } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';

import { openNodeDatabase } from '../sqlite/node-database';
import { ensureCorePack, ensurePacks } from './build-packs';

export function openPackFile(file: string): Promise<Pack> {
  return openPack(openNodeDatabase(file, { readonly: true }));
}

/** Builds what is missing, then opens the core pack alone or every pack. */
export async function openPacks(which: 'core' | 'all'): Promise<Pack[]> {
  const built = which === 'core' ? [await ensureCorePack()] : await ensurePacks();
  return Promise.all(built.map(({ file }) => openPackFile(file)));
}

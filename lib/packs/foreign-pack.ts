/** A pack that comes as a file has no catalogue to vouch for it. */
import { CORE_PACK, DamagedPackError } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import { packListingSchema } from '@/core/protocol/packs';

async function schemaOf({ db }: Pack): Promise<string> {
  return JSON.stringify(await db.all('SELECT sql FROM sqlite_schema ORDER BY name'));
}

/** It must have just the core's tables, or it could break every search, or stall it with a view. */
export async function checkForeignPack(pack: Pack, core: Pack | undefined): Promise<void> {
  if (pack.id === CORE_PACK || !packListingSchema.shape.id.safeParse(pack.id).success)
    throw new DamagedPackError('its id is not allowed');
  if (core === undefined || (await schemaOf(pack)) !== (await schemaOf(core)))
    throw new DamagedPackError("its tables are not a pack's");
  const [row] = await pack.db.all<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new DamagedPackError('its pages are damaged');
}

/** The packs that are open, each from its own file. */
import { sortBy } from '@/core/collections';
import { CORE_PACK, openPack } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import type { PackListing } from '@/core/protocol/packs';
import type { SqlDatabase } from '@/core/sql';

import type { DatabaseFiles } from '../platform/database-files';

const PACK_FILE = /^pack-(.+)-[\da-f]{16}\.sqlite$/;
const DAMAGE = /malformed|not a database|corrupt|no such table/i;

const endingOf = (sha256: string): string => `-${sha256.slice(0, 16)}.sqlite`;

/** A file is named by its checksum, so that a new version never overwrites the one in use. */
export function fileOf({ id, sha256 }: Pick<PackListing, 'id' | 'sha256'>): string {
  return `pack-${id}${endingOf(sha256)}`;
}

/** Undefined for a file that is no pack's. */
export function idOfFile(file: string): string | undefined {
  return PACK_FILE.exec(file)?.[1];
}

/** An entry shows senses in pack order: the core's, the other written ones, then the imported. */
function placeOf({ id, counts, credits }: Pack): number {
  if (id === CORE_PACK) return 0;
  if (counts.words === 0) return 3;
  return credits[0]?.origin === 'model' ? 1 : 2;
}

interface ShelfEvents {
  onChange(packs: Pack[]): void;
  /** The pack is off the shelf by then, and its file removed. */
  onDamage(id: string, file: string): void;
}

export class Shelf {
  private readonly held = new Map<string, { pack: Pack; file: string }>();

  constructor(
    private readonly files: DatabaseFiles,
    private readonly events: ShelfEvents,
  ) {}

  has(id: string): boolean {
    return this.held.has(id);
  }

  /** The pack that was unpacked from a download with this digest. */
  withChecksum(sha256: string): Pack | undefined {
    return [...this.held.values()].find(({ file }) => file.endsWith(endingOf(sha256)))?.pack;
  }

  /** Takes the place of the pack's other version only once it has opened and passed `check`. */
  async open(file: string, check?: (pack: Pack) => Promise<void>): Promise<Pack> {
    const db = await this.files.open(file);
    let pack: Pack | undefined;
    try {
      pack = await openPack(db);
      await check?.(pack);
    } catch (error) {
      await pack?.db.close();
      await this.files.remove(file);
      throw error;
    }
    await this.replace(pack.id, { pack: { ...pack, db: this.watched(db, pack.id, file) }, file });
    return pack;
  }

  remove(id: string): Promise<void> {
    return this.replace(id, null);
  }

  private async replace(id: string, next: { pack: Pack; file: string } | null): Promise<void> {
    const previous = this.held.get(id);
    if (next === null) this.held.delete(id);
    else this.held.set(id, next);
    this.events.onChange(
      sortBy(
        Array.from(this.held.values(), ({ pack }) => pack),
        placeOf,
      ),
    );
    if (previous === undefined || previous.file === next?.file) return;
    await previous.pack.db.close();
    await this.files.remove(previous.file);
  }

  /** Damage inside a file shows only when a query reads that page. */
  private watched(db: SqlDatabase, id: string, file: string): SqlDatabase {
    const isHeld = (): boolean => this.held.get(id)?.file === file;
    return {
      ...db,
      all: async <Row>(...query: Parameters<SqlDatabase['all']>) => {
        try {
          // A search may be between two queries when its pack is replaced or removed.
          return isHeld() ? await db.all<Row>(...query) : [];
        } catch (error) {
          if (DAMAGE.test(String(error)) && isHeld())
            void this.remove(id).then(() => this.events.onDamage(id, file));
          throw error;
        }
      },
    };
  }
}

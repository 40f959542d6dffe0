/** Keeps the device's packs installed, current and whole. */
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { sortBy } from '@/core/collections';
import { CORE_PACK, DamagedPackError, openPack, PACK_FORMAT } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import type { PackListing } from '@/core/protocol/packs';
import type { SqlDatabase } from '@/core/sql';

import type { DatabaseFiles } from '../platform/database-files';

export type Transfer =
  { state: 'downloading'; progress: number } | { state: 'failed'; reason: string };

export interface PackState {
  /** The open packs, the core first. */
  packs: Pack[];
  catalogue: PackListing[];
  transfers: Partial<Record<string, Transfer>>;
}

export interface PackEnvironment {
  files: DatabaseFiles;
  core: PackListing;
  fetchCatalogue(): Promise<PackListing[]>;
  downloadUrl(id: string): string;
  onDamage(id: string): void;
}

/** Larger packs wait until the user asks for them. */
const LARGEST_AUTOMATIC_DOWNLOAD = 80_000_000;
const PACK_FILE = /^pack-(.+)-[\da-f]{16}\.sqlite$/;
const DAMAGE = /malformed|not a database|corrupt|no such table/i;

/** A file is named by its checksum, so that a new version never overwrites the one in use. */
const fileOf = ({ id, sha256 }: PackListing): string => `pack-${id}-${sha256.slice(0, 16)}.sqlite`;
const idOf = (file: string): string | undefined => PACK_FILE.exec(file)?.[1];

export class PackManager {
  readonly store: StoreApi<PackState> = createStore(() => ({
    packs: [],
    catalogue: [],
    transfers: {},
  }));
  /** The file of each open pack. */
  private readonly openFiles = new Map<string, string>();

  constructor(private readonly env: PackEnvironment) {}

  /** Opens what is installed. It throws if there can be no core pack. */
  async start(): Promise<void> {
    const present = (await this.env.files.list()).filter((file) => idOf(file) !== undefined);
    const others = present.filter((file) => idOf(file) !== CORE_PACK);
    const coreFile = fileOf(this.env.core);
    await Promise.all(
      [...others, ...present.filter((file) => file === coreFile)].map((file) => this.tryOpen(file)),
    );
    if (!this.openFiles.has(CORE_PACK)) {
      try {
        await this.installNow(this.env.core);
      } catch (error) {
        // An app update that cannot fetch its pack yet goes on with the one before.
        const older = present.find((file) => idOf(file) === CORE_PACK && file !== coreFile);
        if (older === undefined || !(await this.tryOpen(older))) throw error;
      }
    }
  }

  /** Offline, the catalogue stays as it was. */
  async readCatalogue(): Promise<void> {
    const listed = await this.env.fetchCatalogue().catch(() => null);
    if (listed === null) return;
    this.store.setState({
      catalogue: listed.filter(({ format, id }) => format === PACK_FORMAT && id !== CORE_PACK),
    });
  }

  /** Installs what is new in the catalogue, one pack at a time. */
  async update(): Promise<void> {
    await this.readCatalogue();
    for (const listing of this.store.getState().catalogue) {
      if (listing.downloadSize <= LARGEST_AUTOMATIC_DOWNLOAD) await this.install(listing);
    }
  }

  isCurrent(listing: PackListing): boolean {
    return this.openFiles.get(listing.id) === fileOf(listing);
  }

  /** A failure is left in `transfers`, for the user to retry. */
  async install(listing: PackListing): Promise<void> {
    if (
      this.isCurrent(listing) ||
      this.store.getState().transfers[listing.id]?.state === 'downloading'
    )
      return;
    await this.installNow(listing).catch(() => undefined);
  }

  private async installNow(listing: PackListing): Promise<void> {
    const { files } = this.env;
    const { id } = listing;
    const file = fileOf(listing);
    const report = (progress: number): void => {
      this.setTransfer(id, { state: 'downloading', progress });
    };
    try {
      report(0);
      if (id === CORE_PACK) await files.installBundled(file, listing, report);
      else await files.installDownload(file, this.env.downloadUrl(id), listing, report);
      await this.open(file);
      const outdated = (await files.list()).filter((other) => idOf(other) === id && other !== file);
      await Promise.all(outdated.map((other) => files.remove(other)));
      this.setTransfer(id, undefined);
    } catch (error) {
      this.setTransfer(id, { state: 'failed', reason: (error as Error).message });
      throw error;
    }
  }

  private setTransfer(id: string, transfer: Transfer | undefined): void {
    this.store.setState(({ transfers }) => ({ transfers: { ...transfers, [id]: transfer } }));
  }

  private async open(file: string): Promise<void> {
    const db = await this.env.files.open(file);
    const pack = await openPack(db).catch(async (error: unknown) => {
      await this.env.files.remove(file);
      throw error;
    });
    await this.replace(pack.id, { pack: { ...pack, db: this.watched(db, pack.id, file) }, file });
  }

  private async tryOpen(file: string): Promise<boolean> {
    try {
      await this.open(file);
      return true;
    } catch (error) {
      if (!(error instanceof DamagedPackError)) throw error;
      this.env.onDamage(idOf(file) ?? file);
      return false;
    }
  }

  private async replace(id: string, next: { pack: Pack; file: string } | null): Promise<void> {
    const { packs } = this.store.getState();
    const [previous, previousFile] = [packs.find((pack) => pack.id === id), this.openFiles.get(id)];
    if (next === null) this.openFiles.delete(id);
    else this.openFiles.set(id, next.file);
    const all = [
      ...packs.filter((pack) => pack !== previous),
      ...(next === null ? [] : [next.pack]),
    ];
    this.store.setState({
      packs: sortBy(all, (pack) => (pack.id === CORE_PACK ? 0 : pack.counts.words > 0 ? 1 : 2)),
    });
    if (previousFile !== next?.file) await previous?.db.close();
  }

  /** Damage inside a file shows only when a query reads that page. */
  private watched(db: SqlDatabase, id: string, file: string): SqlDatabase {
    return {
      ...db,
      all: <Row>(...query: Parameters<SqlDatabase['all']>) =>
        db.all<Row>(...query).catch((error: unknown) => {
          if (DAMAGE.test(String(error)) && this.openFiles.get(id) === file)
            void this.repair(id, file);
          throw error;
        }),
    };
  }

  private async repair(id: string, file: string): Promise<void> {
    this.env.onDamage(id);
    await this.replace(id, null);
    await this.env.files.remove(file);
    await (id === CORE_PACK ? this.install(this.env.core) : this.update());
  }
}

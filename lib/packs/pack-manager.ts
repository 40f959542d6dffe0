/** Keeps the device's packs installed, current and whole. */
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { CORE_PACK, DamagedPackError, PACK_FORMAT } from '@/core/dictionary/pack';
import type { Pack } from '@/core/dictionary/pack';
import type { PackListing } from '@/core/protocol/packs';

import type { DatabaseFiles } from '../platform/database-files';
import type { PickedFile } from '../platform/picked-file';
import type { Downloads } from './downloads';
import { reasonOf } from './failure';
import type { FailureReason } from './failure';
import { checkForeignPack } from './foreign-pack';
import { fileOf, idOfFile, Shelf } from './shelf';
import { checksumOf } from './unpack';
import type { OnProgress } from './unpack';

export type Transfer =
  { state: 'downloading'; progress: number } | { state: 'failed'; reason: FailureReason };

export interface PackState {
  /** The open packs, the core first. */
  packs: Pack[];
  catalogue: PackListing[];
  /** Whether the last request for the catalogue went unanswered. */
  isOffline: boolean;
  transfers: Partial<Record<string, Transfer>>;
}

/** What the user last asked of a pack. A request lasts until it is met. */
export type Choice = 'requested' | 'removed' | 'none';

export interface PackEnvironment {
  files: DatabaseFiles;
  downloads: Downloads;
  core: PackListing;
  fetchCatalogue(): Promise<PackListing[]>;
  downloadUrl(id: string): string;
  readChoice(id: string): Promise<string | null>;
  saveChoice(id: string, choice: Choice): Promise<void>;
  /** Null for a pack that came as a file, which only the user can bring again. */
  onDamage(id: string | null): void;
}

/** Larger packs, and their updates, wait until the user asks for them. */
const LARGEST_AUTOMATIC_DOWNLOAD = 80_000_000;
/** The part of the progress bar that is left for unpacking. */
const UNPACKING_SHARE = 0.3;
/** Names the file of a pack that the user brought, whose own id is not known until it is unpacked. */
const IMPORTED = 'imported';

export class PackManager {
  readonly store: StoreApi<PackState> = createStore<PackState>(() => ({
    packs: [],
    catalogue: [],
    isOffline: false,
    transfers: {},
  }));
  private readonly shelf: Shelf;
  private readonly running = new Map<string, { request: AbortController; done: Promise<void> }>();

  constructor(private readonly env: PackEnvironment) {
    this.shelf = new Shelf(env.files, {
      onChange: (packs) => this.store.setState({ packs }),
      onDamage: (id, file) => void this.repair(id, file),
    });
  }

  /** Opens what is installed. It throws if there can be no core pack. */
  async start(): Promise<void> {
    const present = (await this.env.files.list()).filter((file) => idOfFile(file) !== undefined);
    const olderCores = present.filter(
      (file) => idOfFile(file) === CORE_PACK && file !== fileOf(this.env.core),
    );
    await Promise.all(
      present.filter((file) => !olderCores.includes(file)).map((file) => this.tryOpen(file)),
    );
    try {
      if (!this.shelf.has(CORE_PACK)) await this.installCore();
    } catch (error) {
      // An app update that cannot fetch its pack yet goes on with the one before.
      if (olderCores[0] === undefined || !(await this.tryOpen(olderCores[0]))) throw error;
    }
    if (this.isCurrent(this.env.core))
      await Promise.all(olderCores.map((file) => this.env.files.remove(file)));
  }

  /** Offline, the catalogue stays as it was. */
  async readCatalogue(): Promise<void> {
    const listed = await this.env.fetchCatalogue().catch(() => null);
    this.store.setState(({ catalogue }) => ({
      isOffline: listed === null,
      catalogue:
        listed?.filter(({ format, id }) => format === PACK_FORMAT && id !== CORE_PACK) ?? catalogue,
    }));
  }

  /** Resumes what was interrupted and installs what is new, one pack at a time. */
  async update(): Promise<void> {
    await this.readCatalogue();
    const { catalogue, isOffline } = this.store.getState();
    if (isOffline) return;
    await this.env.downloads.keepOnly(catalogue.filter((listing) => !this.isCurrent(listing)));
    for (const listing of catalogue) {
      if (await this.isWanted(listing)) await this.transfer(listing);
    }
  }

  isCurrent(listing: PackListing): boolean {
    return this.shelf.withChecksum(listing.sha256) !== undefined;
  }

  /** Installs or updates. A failure is left in `transfers`, for the user to retry. */
  async install(id: string): Promise<void> {
    // A checksum also fails when the server has moved on to a newer version.
    if (this.store.getState().transfers[id]?.state === 'failed') await this.readCatalogue();
    const listing = this.store.getState().catalogue.find((each) => each.id === id);
    if (listing === undefined) return;
    await this.env.saveChoice(id, 'requested');
    await this.transfer(listing);
  }

  /** Installs a pack's download that the user brought. It throws if the file is no usable pack. */
  async installFile(source: PickedFile): Promise<Pack> {
    const sha256 = await checksumOf(source.stream());
    const installed = this.shelf.withChecksum(sha256);
    if (installed !== undefined) return installed;
    const file = fileOf({ id: IMPORTED, sha256 });
    await this.env.files.install(file, source.stream(), { sha256, downloadSize: source.size });
    const pack = await this.shelf.open(file, (opened) =>
      checkForeignPack(opened, this.store.getState().packs[0]),
    );
    await this.cancel(pack.id);
    return pack;
  }

  /** Stops a download for good. An installed version stays. */
  async cancel(id: string): Promise<void> {
    await (this.shelf.has(id) ? this.stop(id, 'none') : this.remove(id));
  }

  async remove(id: string): Promise<void> {
    // The file goes even if the choice cannot be saved: a full disk is a reason to remove packs.
    await this.stop(id, 'removed').finally(() => this.shelf.remove(id));
  }

  private async stop(id: string, choice: Choice): Promise<void> {
    const running = this.running.get(id);
    running?.request.abort();
    await this.env.saveChoice(id, choice);
    await running?.done;
    await this.env.downloads.discard(id);
    this.setTransfer(id, undefined);
  }

  private async isWanted({ id, optional, downloadSize }: PackListing): Promise<boolean> {
    const choice = await this.env.readChoice(id);
    if (choice === 'requested' || choice === 'removed') return choice === 'requested';
    return downloadSize <= LARGEST_AUTOMATIC_DOWNLOAD && (!optional || this.shelf.has(id));
  }

  private async transfer(listing: PackListing): Promise<void> {
    const { id } = listing;
    if (!this.isCurrent(listing) && !this.running.has(id)) {
      const request = new AbortController();
      const done = this.tracked(id, (report) => this.download(listing, request, report))
        .catch(() => undefined)
        .finally(() => this.running.delete(id));
      this.running.set(id, { request, done });
    }
    await this.running.get(id)?.done;
  }

  private async download(
    listing: PackListing,
    request: AbortController,
    report: OnProgress,
  ): Promise<void> {
    const { files, downloads } = this.env;
    const { id } = listing;
    try {
      await downloads.complete(this.env.downloadUrl(id), listing, request, (fraction) =>
        report(fraction * (1 - UNPACKING_SHARE)),
      );
      await files.install(fileOf(listing), downloads.read(listing), listing, (fraction) =>
        report(1 - (1 - fraction) * UNPACKING_SHARE),
      );
      await this.shelf.open(fileOf(listing));
    } catch (error) {
      request.abort();
      // Bad pieces would fail again, and on a full disk the user's own records need the room.
      if (reasonOf(error) !== 'network') await downloads.discard(id);
      throw error;
    }
    await downloads.discard(id);
    if (!request.signal.aborted) await this.env.saveChoice(id, 'none');
  }

  private installCore(): Promise<void> {
    const { files, core } = this.env;
    return this.tracked(CORE_PACK, async (report) => {
      await files.installBundled(fileOf(core), core, report);
      await this.shelf.open(fileOf(core));
    });
  }

  /** Shows the work's progress and failure in `transfers`. */
  private async tracked(id: string, work: (report: OnProgress) => Promise<void>): Promise<void> {
    const report: OnProgress = (progress) =>
      this.setTransfer(id, { state: 'downloading', progress });
    try {
      report(0);
      await work(report);
      this.setTransfer(id, undefined);
    } catch (error) {
      this.setTransfer(id, { state: 'failed', reason: reasonOf(error) });
      throw error;
    }
  }

  private setTransfer(id: string, transfer: Transfer | undefined): void {
    this.store.setState(({ transfers }) => ({ transfers: { ...transfers, [id]: transfer } }));
  }

  private async tryOpen(file: string): Promise<boolean> {
    try {
      await this.shelf.open(file);
      return true;
    } catch (error) {
      if (!(error instanceof DamagedPackError)) throw error;
      await this.noteDamage(idOfFile(file) ?? file, file);
      return false;
    }
  }

  private async noteDamage(id: string, file: string): Promise<void> {
    // In a browser, a pack that another tab has removed looks damaged to this one.
    if ((await this.env.readChoice(id)) === 'removed') return;
    const wasImported = idOfFile(file) === IMPORTED;
    this.env.onDamage(wasImported ? null : id);
    if (!wasImported) await this.env.saveChoice(id, 'requested');
  }

  private async repair(id: string, file: string): Promise<void> {
    await this.noteDamage(id, file);
    await (id === CORE_PACK ? this.installCore().catch(() => undefined) : this.update());
  }
}

import type { PackListing } from '@/core/protocol/packs';
import type { SqlDatabase } from '@/core/sql';

import type { Expected, OnProgress } from '../packs/unpack';

/** The device's SQLite files. An interrupted install leaves no file that opens as a pack. */
export interface DatabaseFiles {
  list(): Promise<string[]>;
  open(name: string): Promise<SqlDatabase>;
  remove(name: string): Promise<void>;
  installBundled(name: string, listing: PackListing, onProgress: OnProgress): Promise<void>;
  /** Unpacks a download that is on the device. */
  install(
    name: string,
    download: ReadableStream<Uint8Array>,
    expected: Expected,
    onProgress?: OnProgress,
  ): Promise<void>;
}

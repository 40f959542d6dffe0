import type { PackListing } from '@/core/protocol/packs';
import type { SqlDatabase } from '@/core/sql';

import type { OnProgress } from '../packs/unpack';

/** The device's SQLite files. An interrupted install leaves no file that opens as a pack. */
export interface DatabaseFiles {
  list(): Promise<string[]>;
  open(name: string): Promise<SqlDatabase>;
  remove(name: string): Promise<void>;
  installBundled(name: string, listing: PackListing, onProgress: OnProgress): Promise<void>;
  installDownload(
    name: string,
    url: string,
    listing: PackListing,
    onProgress: OnProgress,
  ): Promise<void>;
}

/** The user's files, by relative path such as `documents/a.epub`: iOS moves the app's folder. */
export interface FileStore {
  /** A file is written whole or not at all. Safari plays one only if it has its media type. */
  write(path: string, bytes: Uint8Array, type?: string): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  exists(path: string): Promise<boolean>;
  /** An address for a player or a viewer, good until the app restarts or the file changes. */
  uri(path: string): Promise<string>;
  /** The file as `FormData` takes it on this platform. */
  formPart(path: string): Promise<Blob>;
  /** The names of a folder's files. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
}

import { readUri } from './files';

/** A recording in a format that every platform plays. Phones record AAC, which already is one. */
export const portableClip: (uri: string) => Promise<Uint8Array<ArrayBuffer>> = readUri;

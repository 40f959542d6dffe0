import { File } from 'expo-file-system';

/** Removes what the camera or the image editor left in the cache. */
export function discardFile(uri: string): void {
  new File(uri).delete();
}

import { File, Paths } from 'expo-file-system';

let previous: File | undefined;

/** An address that the player can open for a recording's bytes, good until the next call. */
export function audioUri(audio: Uint8Array, extension: string): string {
  if (previous?.exists === true) previous.delete();
  previous = new File(Paths.cache, `recording-${Date.now()}.${extension}`);
  previous.write(audio);
  return previous.uri;
}

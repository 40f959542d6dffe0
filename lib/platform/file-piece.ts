import { readAsStringAsync } from 'expo-file-system/legacy';

/** Part of a file in a form that can be passed to a DOM component: here, base 64 made natively. */
export function readFilePiece(
  uri: string,
  position: number,
  length: number,
): Promise<Uint8Array | string> {
  return readAsStringAsync(uri, { encoding: 'base64', position, length });
}

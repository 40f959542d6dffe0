/** What the phones' adapters share of expo-file-system. */
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';

import type { PickedFile } from './picked-file';

/** The library's own stream gives 1 KB at a time, and never closes a file that it has finished. */
const PIECE_BYTES = 256 * 1024;

/** The system clears what an interrupted app leaves in the cache. */
export const temporaryFile = (): File => new File(Paths.cache, uuid.v4());

export function removeFile(file: File): void {
  if (file.exists) file.delete();
}

/** The file appears whole or not at all, and a full disk gets its room back. */
export async function writeWhole(
  file: File,
  write: (partial: File) => Promise<void> | void,
): Promise<void> {
  const partial = temporaryFile();
  try {
    await write(partial);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    await partial.move(file, { overwrite: true });
  } catch (error) {
    removeFile(partial);
    throw error;
  }
}

/** iCloud takes the whole documents folder unless it is told not to. Android backs up only settings. */
export async function keepOutOfBackups({ uri }: File): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const { default: blobs } = await import('react-native-blob-util');
  // It puts the scheme back, and escapes nothing.
  await blobs.ios.excludeFromBackupKey(uri.replace('file://', ''));
}

export function contentOf(file: File): Omit<PickedFile, 'name'> {
  return {
    size: file.size,
    arrayBuffer: () => file.arrayBuffer(),
    stream() {
      const handle = file.open(FileMode.ReadOnly);
      return new ReadableStream({
        cancel: () => handle.close(),
        pull(controller) {
          const piece = handle.readBytes(PIECE_BYTES);
          if (piece.length > 0) {
            controller.enqueue(piece);
            return;
          }
          handle.close();
          controller.close();
        },
      });
    },
  };
}

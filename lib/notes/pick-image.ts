import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_MEDIA_BYTES } from '@/core/protocol/media';

import { readUri } from '../platform/files';

const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.85;

/**
 * An image from the photo library, ready for a note. Even a small one is drawn and encoded
 * afresh, which leaves its location and other metadata behind.
 */
export async function pickImage(): Promise<Uint8Array<ArrayBuffer> | 'cancelled' | 'tooLarge'> {
  const [picked] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (picked === undefined) return 'cancelled';
  if ((picked.fileSize ?? 0) > MAX_MEDIA_BYTES) return 'tooLarge';

  const image = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > LONGEST_SIDE)
    image.resize(picked.width > picked.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  // JPEG would turn a transparent ground black.
  const format = picked.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await (await image.renderAsync()).saveAsync({ format, compress: JPEG_QUALITY });
  const bytes = await readUri(saved.uri);
  return bytes.length > MAX_MEDIA_BYTES ? 'tooLarge' : bytes;
}

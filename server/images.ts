import { disableTypes, imageSize, types } from 'image-size';

import { ApiFailure } from './failures';

// Uploads never reach the parsers of other formats.
disableTypes(types.filter((type) => !['png', 'jpg', 'webp'].includes(type)));

/** An upload's type and size, from its header. */
export function describeImage(bytes: Uint8Array): ReturnType<typeof imageSize> {
  try {
    return imageSize(bytes);
  } catch {
    throw new ApiFailure('unsupported', 'Not a PNG, JPEG or WebP image');
  }
}

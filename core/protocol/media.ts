import { z } from 'zod';

export const MAX_MEDIA_MB = 10;
export const MAX_MEDIA_BYTES = MAX_MEDIA_MB * 1024 * 1024;

/** The formats that every platform can show or play, with how their files start. */
const MEDIA_FORMATS = [
  { extension: 'jpg', type: 'image/jpeg', start: /^\xff\xd8\xff/ },
  { extension: 'png', type: 'image/png', start: /^\x89PNG/ },
  { extension: 'm4a', type: 'audio/mp4', start: /^.{4}ftyp(?:M4A |mp4|iso)/s },
  { extension: 'wav', type: 'audio/wav', start: /^RIFF.{4}WAVE/s },
];
type MediaFormat = (typeof MEDIA_FORMATS)[number];

/** By content alone: a file's name and declared type are only claims. */
export function mediaFormatOf(bytes: Uint8Array): MediaFormat | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return MEDIA_FORMATS.find(({ start }) => start.test(head));
}

const EXTENSIONS = MEDIA_FORMATS.map(({ extension }) => extension).join('|');

/** A file's SHA-256 and its format, so that a device knows the key before it uploads. */
export const mediaKeySchema = z
  .string()
  .regex(new RegExp(`^[0-9a-f]{64}\\.(?:${EXTENSIONS})$`), 'Not a media key');

export const mediaSchema = z.object({ key: mediaKeySchema });

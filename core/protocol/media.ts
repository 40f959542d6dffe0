import { z } from 'zod';

/** A file's SHA-256 and its format, so that a device knows the key before it uploads. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}\.(?:jpg|png|m4a|wav)$/);

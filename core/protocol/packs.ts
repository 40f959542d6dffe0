import { z } from 'zod';

/** A pack as the catalogue (`GET /packs`) lists it. It downloads gzipped. */
export const packListingSchema = z.object({
  id: z.string().regex(/^[a-z][a-z\d-]*$/),
  /** The name that its operator gave it. The app has its own names for the standard packs. */
  name: z.string(),
  /** Whether it is installed only when the user asks for it. */
  optional: z.boolean().default(false),
  format: z.number(),
  version: z.number(),
  /** The SHA-256 digest of the download. */
  sha256: z.string().regex(/^[\da-f]{64}$/),
  downloadSize: z.number(),
  size: z.number(),
});
export type PackListing = z.infer<typeof packListingSchema>;

export const catalogueSchema = z.array(packListingSchema);

/** Where the builder leaves the catalogue for the server, in the packs' folder. */
export const CATALOGUE_FILE = 'catalogue.json';

/** What `POST /sync/push` and `GET /sync/pull` exchange. docs/sync.md explains the rules. */
import { z } from 'zod';

export const TOMBSTONE_LIFETIME_MS = 30 * 86_400_000;

/** A page of either direction ends at whichever of these comes first. */
export const PAGE_RECORDS = 1000;
export const PAGE_BYTES = 500_000;

/** The fields in `data` are those of the kind's schema. A tombstone has none. */
export const syncRecordSchema = z.object({
  kind: z.string().max(40),
  id: z.uuid(),
  updatedAt: z.iso.datetime(),
  deleted: z.boolean(),
  data: z.unknown().optional(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** A place in the order in which the server took an account's changes. Only the server reads it. */
const cursorSchema = z.string().regex(/^(?:\d{1,15}(?:-\d{1,15})?)?$/, 'Not a cursor');

export const pullQuerySchema = z.object({ since: cursorSchema.default('') });

export const pullReplySchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: cursorSchema,
  more: z.boolean(),
  /**
   * Set when the listing starts afresh: the cursor is older than the tombstones (`expired`), or
   * newer than the server's data, as after restoring a backup (`unknown`).
   */
  reset: z.enum(['expired', 'unknown']).optional(),
  serverTime: z.iso.datetime(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** Records are checked one by one, so that a bad one does not hold up the rest. */
export const pushSchema = z.object({
  records: z.array(z.unknown()).max(PAGE_RECORDS),
  since: cursorSchema.default(''),
});
export type Push = z.infer<typeof pushSchema>;

export const pushReplySchema = z.object({
  /** Every other record is safe: saved, or already replaced by a later write. */
  refused: z.array(z.object({ index: z.int(), message: z.string() })),
  /** Past the pushed records, unless another device wrote since `since`. */
  cursor: cursorSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** A record as both sides store it: the time in milliseconds, and the fields as JSON. */
export interface StoredRecord {
  kind: string;
  id: string;
  updatedAt: number;
  data: string | null;
}

export function toSyncRecord({ kind, id, updatedAt, data }: StoredRecord): SyncRecord {
  return {
    kind,
    id,
    updatedAt: new Date(updatedAt).toISOString(),
    deleted: data === null,
    data: data === null ? undefined : JSON.parse(data),
  };
}

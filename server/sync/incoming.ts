import { z } from 'zod';

import { RECORD_SCHEMAS } from '@/core/protocol/records/kinds';
import type { RecordKind } from '@/core/protocol/records/kinds';
import { syncRecordSchema } from '@/core/protocol/sync';

import type { SyncTables } from '../database/migrations/02-sync';

export type Incoming = Omit<SyncTables['record'], 'userId' | 'seq' | 'savedAt'>;

/** What a record is counted as besides its fields, so that tombstones are not free. */
export const ENVELOPE_BYTES = 120;

const envelopeSchema = syncRecordSchema.extend({
  kind: z.enum(Object.keys(RECORD_SCHEMAS) as RecordKind[]),
});

function describe({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => [...path.map(String), message].join(': ')).join('; ');
}

/** A pushed record as it would be stored, or what is wrong with it. */
export function readIncoming(sent: unknown): Incoming | string {
  const envelope = envelopeSchema.safeParse(sent);
  if (!envelope.success) return describe(envelope.error);
  const { kind, id, updatedAt, deleted } = envelope.data;
  const tombstone = {
    kind,
    id,
    updatedAt: Date.parse(updatedAt),
    size: ENVELOPE_BYTES,
    audioKey: null,
    imageKey: null,
    data: null,
  };
  if (deleted) return tombstone;

  const fields = RECORD_SCHEMAS[kind].safeParse(envelope.data.data);
  if (!fields.success) return describe(fields.error);
  const data = JSON.stringify(fields.data);
  const { audioKey, imageKey } = 'audioKey' in fields.data ? fields.data : tombstone;
  return { ...tombstone, data, audioKey, imageKey, size: ENVELOPE_BYTES + Buffer.byteLength(data) };
}

/** AI replies kept on the device, to read offline and after a membership ends. */
import uuid from 'react-native-uuid';

import type { AiKind, AiKindName, AiReply } from '@/core/protocol/ai/kind';
import type { SqlDatabase } from '@/core/sql';

import { CURRENT_OWNER } from '../storage/owner';

export interface SavedOutput<Input, Output> extends AiReply<Output> {
  id: string;
  input: Input;
  createdAt: string;
}

/** Saving again under the same id replaces it, as a thread does with each turn. */
export function saveOutput(
  db: SqlDatabase,
  kind: AiKindName,
  { id = uuid.v4(), engine, input, output }: AiReply<unknown> & { id?: string; input: unknown },
): Promise<unknown> {
  return db.all(
    `INSERT OR REPLACE INTO ai_output VALUES (${CURRENT_OWNER}, :id, :kind, :engine, :input, :output, :now)`,
    {
      id,
      kind,
      engine,
      input: JSON.stringify(input),
      output: JSON.stringify(output),
      now: new Date().toISOString(),
    },
  );
}

/** The newest first. */
export async function readOutputs<Input, Output>(
  db: SqlDatabase,
  { kind }: AiKind<Input, Output>,
  limit = -1,
): Promise<SavedOutput<Input, Output>[]> {
  const rows = await db.all<SavedOutput<string, string>>(
    `SELECT id, engine, input, output, createdAt FROM ai_output
     WHERE owner = ${CURRENT_OWNER} AND kind = :kind ORDER BY createdAt DESC LIMIT :limit`,
    { kind, limit },
  );
  return rows.map((row) => ({
    ...row,
    input: JSON.parse(row.input) as Input,
    output: JSON.parse(row.output) as Output,
  }));
}

export function deleteOutput(db: SqlDatabase, id: string): Promise<unknown> {
  return db.all(`DELETE FROM ai_output WHERE owner = ${CURRENT_OWNER} AND id = :id`, { id });
}

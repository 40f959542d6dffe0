/** AI replies kept on the device, to read offline and after a membership ends. */
import uuid from 'react-native-uuid';

import type { AiKindName, AiReply } from '@/core/protocol/ai/kind';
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

const OUTPUTS_SQL = `SELECT id, engine, input, output, createdAt FROM ai_output
  WHERE owner = ${CURRENT_OWNER} AND kind = :kind`;

type Row = SavedOutput<string, string>;

function fromRow<Input, Output>(row: Row): SavedOutput<Input, Output> {
  return {
    ...row,
    input: JSON.parse(row.input) as Input,
    output: JSON.parse(row.output) as Output,
  };
}

/** The newest first. */
export async function readOutputs<Input, Output>(
  db: SqlDatabase,
  kind: AiKindName,
  limit = -1,
): Promise<SavedOutput<Input, Output>[]> {
  const rows = await db.all<Row>(`${OUTPUTS_SQL} ORDER BY createdAt DESC LIMIT :limit`, {
    kind,
    limit,
  });
  return rows.map(fromRow<Input, Output>);
}

export async function readOutput<Input, Output>(
  db: SqlDatabase,
  kind: AiKindName,
  id: string,
): Promise<SavedOutput<Input, Output> | null> {
  const [row] = await db.all<Row>(`${OUTPUTS_SQL} AND id = :id`, { kind, id });
  return row === undefined ? null : fromRow(row);
}

export function deleteOutput(db: SqlDatabase, id: string): Promise<unknown> {
  return db.all(`DELETE FROM ai_output WHERE owner = ${CURRENT_OWNER} AND id = :id`, { id });
}

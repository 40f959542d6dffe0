/** AI replies kept on the device, to read offline and after a membership ends. */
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
  { id, engine, input, output }: Omit<SavedOutput<unknown, unknown>, 'createdAt'>,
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

const OF_KIND = `FROM ai_output WHERE owner = ${CURRENT_OWNER} AND kind = :kind`;
const OUTPUTS_SQL = `SELECT id, engine, input, output, createdAt ${OF_KIND}`;
const NEWEST = 'ORDER BY createdAt DESC LIMIT :limit';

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
  limit: number,
): Promise<SavedOutput<Input, Output>[]> {
  const rows = await db.all<Row>(`${OUTPUTS_SQL} ${NEWEST}`, {
    kind,
    limit,
  });
  return rows.map(fromRow<Input, Output>);
}

/** What was asked, the newest first, without the much longer outputs. */
export async function readInputs(
  db: SqlDatabase,
  kind: AiKindName,
  limit: number,
): Promise<{ id: string; input: unknown; createdAt: string }[]> {
  const sql = `SELECT id, input, createdAt ${OF_KIND} ${NEWEST}`;
  const rows = await db.all<Omit<Row, 'engine' | 'output'>>(sql, { kind, limit });
  return rows.map((row) => ({ ...row, input: JSON.parse(row.input) as unknown }));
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

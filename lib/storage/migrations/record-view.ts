import { CURRENT_OWNER } from '../owner';

/**
 * Features read a kind of record through a view of its name, which holds only the current
 * owner's live records. Beside its fields it has `id`, and `updatedAt` in milliseconds.
 */
export function recordView(kind: string, fields: readonly string[]): string {
  return `CREATE VIEW ${kind} AS
    SELECT id, coalesce(editedAt + (SELECT clockOffset FROM device), updatedAt) AS updatedAt,
      ${fields.map((field) => `data ->> '${field}' AS "${field}"`).join(', ')}
    FROM record WHERE owner = ${CURRENT_OWNER} AND kind = '${kind}' AND data IS NOT NULL`;
}

/** An index that queries on the kind's view can use. */
export function recordIndex(kind: string, fields: readonly string[]): string {
  return `CREATE INDEX ${kind}_by_${fields.join('_')}
    ON record (owner, kind, ${fields.map((field) => `data ->> '${field}'`).join(', ')})
    WHERE kind = '${kind}' AND data IS NOT NULL`;
}

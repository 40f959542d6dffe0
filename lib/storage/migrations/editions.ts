const countOn = (name: string, event: string, row: 'new' | 'old'): string => `
  CREATE TRIGGER ${name} AFTER ${event} ON record BEGIN
    INSERT INTO edition VALUES (${row}.kind, 1) ON CONFLICT DO UPDATE SET number = number + 1;
  END`;

/** Counts each kind's changes, whether they come from the user, from sync or from another tab. */
export const EDITIONS = `
  CREATE TABLE edition (kind TEXT PRIMARY KEY, number INTEGER NOT NULL) WITHOUT ROWID;
  ${countOn('record_added', 'INSERT', 'new')};
  ${countOn('record_changed', 'UPDATE OF data', 'new')};
  ${countOn('record_removed', 'DELETE', 'old')}`;

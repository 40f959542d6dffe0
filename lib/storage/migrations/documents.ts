/** The Reader's library. Files stay on their device, so it is not synced. */
export const DOCUMENTS = `CREATE TABLE document (
  owner TEXT NOT NULL, id TEXT NOT NULL, title TEXT NOT NULL, type TEXT NOT NULL, size INTEGER NOT NULL,
  position TEXT NOT NULL DEFAULT '', progress REAL NOT NULL DEFAULT 0,
  addedAt INTEGER NOT NULL, usedAt INTEGER NOT NULL, PRIMARY KEY (owner, id))`;

import { recordView } from './record-view';

export const RECORDS = `
  CREATE TABLE device (
    owner TEXT NOT NULL,
    -- The server's clock less the device's, in milliseconds.
    clockOffset INTEGER NOT NULL
  );
  INSERT INTO device VALUES ('', 0);

  CREATE TABLE record (
    owner TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    -- The fields as JSONB. A tombstone has none.
    data BLOB,
    -- By the server's clock, in milliseconds.
    updatedAt INTEGER NOT NULL DEFAULT 0,
    -- An edit's time by the device's clock, until sync turns it into updatedAt.
    editedAt INTEGER,
    state TEXT NOT NULL CHECK (state IN ('pending', 'synced', 'refused', 'unconfirmed')),
    PRIMARY KEY (owner, kind, id)
  );
  CREATE INDEX record_by_state ON record (owner, state);
  CREATE INDEX tombstone_by_age ON record (owner, state, updatedAt) WHERE data IS NULL;

  CREATE TABLE sync_progress (owner TEXT PRIMARY KEY, cursor TEXT NOT NULL, syncedAt INTEGER NOT NULL);

  -- The notes' files that are on this device.
  CREATE TABLE attachment (
    owner TEXT NOT NULL,
    key TEXT NOT NULL,
    addedAt INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'synced', 'refused')),
    PRIMARY KEY (owner, key)
  );
  CREATE VIEW attachment_use AS
    SELECT owner, state, data ->> field.value AS key
    FROM record, json_each('["audioKey", "imageKey"]') field
    WHERE kind = 'highlight' AND data ->> field.value IS NOT NULL;

  ${recordView('history', ['query', 'gloss'])};
  ${recordView('read_article', ['article'])};
  ${recordView('missed_question', ['article', 'prompt'])};
  ${recordView('highlight', ['lemmaId', 'docId', 'title', 'quote', 'range', 'color', 'noteText', 'audioKey', 'imageKey'])}`;

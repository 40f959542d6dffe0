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

  ${recordView('history', ['query', 'gloss'])};
  ${recordView('read_article', ['article'])};
  ${recordView('missed_question', ['article', 'prompt'])};
  ${recordView('highlight', ['lemmaId', 'docId', 'title', 'quote', 'range', 'color', 'noteText', 'audioKey', 'imageKey'])}`;

export const AI_OUTPUTS = `
CREATE TABLE ai_output (
  owner TEXT NOT NULL, id TEXT NOT NULL, kind TEXT NOT NULL, engine TEXT NOT NULL,
  input TEXT NOT NULL, output TEXT NOT NULL, createdAt TEXT NOT NULL,
  PRIMARY KEY (owner, id)
);
CREATE INDEX ai_output_by_kind ON ai_output (owner, kind, createdAt)`;

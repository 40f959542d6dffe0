export const FEEDBACK = `CREATE TABLE unsent_feedback (id TEXT PRIMARY KEY, json TEXT NOT NULL)`;

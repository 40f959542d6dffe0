/** The pack format: one read-only SQLite file. docs/packs.md explains the tables. */
import { z } from 'zod';

import type { SqlDatabase } from '../sql';

export const PACK_FORMAT = 1;
export const CORE_PACK = 'core';

export const PACK_SCHEMA = `
CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE lemma (
  id INTEGER PRIMARY KEY, key TEXT NOT NULL, headword TEXT NOT NULL, pos TEXT NOT NULL,
  gender TEXT, feminine TEXT, pluralOnly INTEGER NOT NULL, pronominal TEXT,
  rank INTEGER NOT NULL, band INTEGER, gloss TEXT NOT NULL, glossMatched INTEGER NOT NULL
);
CREATE INDEX lemma_by_headword ON lemma (headword);
CREATE INDEX lemma_by_key ON lemma (key, rank) WHERE gloss <> '';
CREATE TABLE body (lemma INTEGER PRIMARY KEY, json TEXT NOT NULL);

-- A form is a stem, an ending of the stem's paradigm and, in a phrase, a fixed tail.
CREATE TABLE stem (
  key TEXT, tailKey TEXT, lemma INTEGER, paradigm INTEGER, text TEXT NOT NULL, tail TEXT NOT NULL,
  PRIMARY KEY (key, tailKey, lemma, paradigm)
) WITHOUT ROWID;
CREATE INDEX stem_by_lemma ON stem (lemma);
CREATE TABLE ending (
  paradigm INTEGER, key TEXT, position INTEGER, text TEXT NOT NULL, slot TEXT NOT NULL,
  PRIMARY KEY (paradigm, key, position)
) WITHOUT ROWID;
CREATE TABLE cut (length INTEGER PRIMARY KEY);

CREATE TABLE equivalent (
  language TEXT, key TEXT, cost INTEGER, lemma INTEGER, sense INTEGER,
  text TEXT NOT NULL, pinyin TEXT, gloss TEXT, collocation TEXT,
  PRIMARY KEY (language, key, cost, lemma, sense)
) WITHOUT ROWID;
-- A sense's labels and pattern, for a list of equivalents that cannot afford to read each body.
CREATE TABLE usage (lemma INTEGER, sense INTEGER, json TEXT NOT NULL, PRIMARY KEY (lemma, sense)) WITHOUT ROWID;
CREATE TABLE hanzi (traditional TEXT PRIMARY KEY, simplified TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE spelling (id INTEGER PRIMARY KEY, text TEXT NOT NULL, rank INTEGER NOT NULL);
CREATE TABLE near (hash INTEGER, spelling INTEGER, PRIMARY KEY (hash, spelling)) WITHOUT ROWID;
CREATE TABLE mistake (key TEXT, text TEXT, rank INTEGER NOT NULL, PRIMARY KEY (key, text)) WITHOUT ROWID;

-- Rows are stored best first, so that reading in rowid order needs no sorting.
CREATE TABLE sentence (id INTEGER PRIMARY KEY, es TEXT NOT NULL, zh TEXT NOT NULL, source TEXT NOT NULL);
CREATE VIRTUAL TABLE sentence_index USING fts5 (
  tokens, content='', columnsize=0, detail=none, tokenize="ascii tokenchars '''-'"
);

CREATE TABLE recording (
  id INTEGER PRIMARY KEY, key TEXT NOT NULL, region TEXT NOT NULL, speaker TEXT NOT NULL,
  licence TEXT NOT NULL, source TEXT NOT NULL, extension TEXT NOT NULL, audio BLOB NOT NULL
);
CREATE INDEX recording_by_key ON recording (key);

CREATE TABLE article (
  position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, summary TEXT NOT NULL,
  keywords TEXT NOT NULL, json TEXT NOT NULL
);
CREATE TABLE article_link (topic TEXT, article INTEGER, PRIMARY KEY (topic, article)) WITHOUT ROWID;
CREATE VIRTUAL TABLE article_index USING fts5 (
  title, keywords, body, content='', tokenize="ascii tokenchars '''-'"
);

CREATE TABLE term (
  id INTEGER PRIMARY KEY, name TEXT NOT NULL UNIQUE, topic TEXT NOT NULL,
  summary TEXT NOT NULL, json TEXT NOT NULL
);
CREATE TABLE term_key (key TEXT, term INTEGER, isPart INTEGER NOT NULL, PRIMARY KEY (key, term)) WITHOUT ROWID;

CREATE TABLE paper (
  position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, title TEXT NOT NULL, year INTEGER NOT NULL,
  kind TEXT NOT NULL, source TEXT NOT NULL, sections TEXT NOT NULL
);
-- Only a word that is worth pointing out in the paper has its forms.
CREATE TABLE paper_word (
  headword TEXT, paper INTEGER, times INTEGER NOT NULL, forms TEXT, PRIMARY KEY (headword, paper)
) WITHOUT ROWID;
CREATE INDEX paper_word_by_paper ON paper_word (paper) WHERE forms IS NOT NULL;
`;

const creditSchema = z.object({
  id: z.string(),
  name: z.string(),
  licence: z.string(),
  url: z.string().optional(),
  /** Who or what made the text: the app labels all but `people`. */
  origin: z.enum(['people', 'model', 'matched']),
  /** For sentences: what kind of text they come from. */
  kind: z.enum(['news', 'textbook', 'bank']).optional(),
});
export type Credit = z.infer<typeof creditSchema>;

const packInfoSchema = z.object({
  format: z.number(),
  id: z.string(),
  /** A kind that a pack has none of is never queried. */
  counts: z.object({
    words: z.number(),
    sentences: z.number(),
    recordings: z.number(),
    articles: z.number(),
    terms: z.number(),
    papers: z.number(),
  }),
  credits: z.array(creditSchema),
});
export type PackInfo = z.infer<typeof packInfoSchema>;

export interface Pack extends PackInfo {
  db: SqlDatabase;
}

/** The file is not a whole pack of a format that this version reads. */
export class DamagedPackError extends Error {
  constructor(cause: unknown) {
    super(`Not a usable pack: ${cause instanceof Error ? cause.message : String(cause)}`);
    this.name = 'DamagedPackError';
  }
}

export async function readMeta(db: SqlDatabase, name: string): Promise<unknown> {
  const [row] = await db.all<{ value: string }>('SELECT value FROM meta WHERE name = :name', {
    name,
  });
  return JSON.parse(row?.value ?? 'null');
}

export async function openPack(db: SqlDatabase): Promise<Pack> {
  try {
    const info = packInfoSchema.parse(await readMeta(db, 'info'));
    if (info.format !== PACK_FORMAT) throw new Error(`unknown format ${info.format}`);
    return { ...info, db };
  } catch (error) {
    await db.close();
    throw new DamagedPackError(error);
  }
}

/** Runs one query on each pack that has the content. Rows come in pack order, the core's first. */
export async function queryPacks<Row>(
  packs: readonly Pack[],
  content: keyof PackInfo['counts'],
  ...query: Parameters<SqlDatabase['all']>
): Promise<Row[]> {
  const holders = packs.filter(({ counts }) => counts[content] > 0);
  return (await Promise.all(holders.map(({ db }) => db.all<Row>(...query)))).flat();
}

/** Sorts after any text that starts with the prefix that it is added to. */
export const PREFIX_END = '\uffff';

/** What the core dictionary says, for the extended pack to add to without repeating it. */
import Database from 'better-sqlite3';

import { groupBy } from '@/core/collections';
import { LEMMA_COLUMNS, toLemma } from '@/core/dictionary/lemma-rows';
import type { LemmaRow } from '@/core/dictionary/lemma-rows';
import type { Lemma, LemmaBody } from '@/core/dictionary/model';
import type { Slot } from '@/core/spanish/slots';

export interface KnownWord {
  lemma: Lemma;
  body: LemmaBody;
}

export interface KnownWords {
  /** The written lemmas of each page. */
  pages: Map<string, KnownWord[]>;
  /** The lemmas that a spelling is a plural, feminine or other form of. */
  forms: Map<string, { lemma: Lemma; slot: Slot }[]>;
}

export function readKnownWords(corePack: string): KnownWords {
  const db = new Database(corePack, { readonly: true });
  const rows = db
    .prepare<[], LemmaRow & { json: string }>(
      `SELECT ${LEMMA_COLUMNS}, json FROM lemma l JOIN body ON body.lemma = l.id WHERE l.band IS NOT NULL`,
    )
    .all();
  db.close();
  const words = rows.map((row) => ({
    lemma: toLemma(row),
    body: JSON.parse(row.json) as LemmaBody,
  }));
  const forms = words.flatMap(({ lemma, body }) =>
    (body.forms ?? []).map((form) => ({ ...form, lemma })),
  );
  return {
    pages: groupBy(words, ({ lemma }) => lemma.headword),
    forms: groupBy(forms, ({ text }) => text),
  };
}

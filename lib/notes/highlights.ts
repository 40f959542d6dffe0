import uuid from 'react-native-uuid';

import { lemmaId } from '@/core/dictionary/model';
import type { LemmaName } from '@/core/dictionary/model';
import { MAX_QUOTE_LENGTH, MAX_TITLE_LENGTH } from '@/core/protocol/records/highlight';
import type { Saved } from '@/core/protocol/records/kinds';
import type { SqlDatabase } from '@/core/sql';

import { deleteRecords, putRecords } from '../storage/records';

export type Highlight = Saved<'highlight'>;

/** Ids are random, so that notes made on one word on two devices both survive. */
function newHighlight(place: Partial<Highlight> & { title: string }): Highlight {
  return {
    id: uuid.v4(),
    lemmaId: null,
    docId: null,
    quote: '',
    range: '',
    color: 'yellow',
    noteText: '',
    audioKey: null,
    imageKey: null,
    ...place,
  };
}

export function newLemmaHighlight(lemma: LemmaName): Highlight {
  return newHighlight({ lemmaId: lemmaId(lemma), title: lemma.headword });
}

export function newDocumentHighlight({
  docId,
  title,
  quote,
  range,
}: Record<'docId' | 'title' | 'quote' | 'range', string>): Highlight {
  return newHighlight({
    docId,
    range,
    title: title.slice(0, MAX_TITLE_LENGTH),
    quote: quote.slice(0, MAX_QUOTE_LENGTH),
  });
}

export function hasNote({ noteText, audioKey, imageKey }: Highlight): boolean {
  return noteText !== '' || audioKey !== null || imageKey !== null;
}

export function readHighlights(db: SqlDatabase, limit = -1): Promise<Highlight[]> {
  return db.all('SELECT * FROM highlight ORDER BY updatedAt DESC LIMIT :limit', { limit });
}

/** By spelling, as an entry page is, so that a note outlives a change in its lemma's class. */
export function readEntryHighlights(db: SqlDatabase, headword: string): Promise<Highlight[]> {
  return db.all(
    'SELECT * FROM highlight WHERE docId IS NULL AND title = :headword ORDER BY updatedAt DESC',
    { headword },
  );
}

export function readDocumentHighlights(db: SqlDatabase, docId: string): Promise<Highlight[]> {
  return db.all('SELECT * FROM highlight WHERE docId = :docId ORDER BY updatedAt', { docId });
}

export async function isHighlightSaved(db: SqlDatabase, id: string): Promise<boolean> {
  return (await db.all('SELECT 1 FROM highlight WHERE id = :id', { id })).length > 0;
}

export function saveHighlight(db: SqlDatabase, highlight: Highlight): Promise<void> {
  return putRecords(db, 'highlight', [highlight]);
}

export function deleteHighlight(db: SqlDatabase, id: string): Promise<void> {
  return deleteRecords(db, 'highlight', [id]);
}

/**
 * How work done while signed out joins an account. It was done without sight of the account's
 * version, so being later gives it no right to replace that version.
 */
import { highlightSchema } from '@/core/protocol/records/highlight';
import type { Fields } from '@/core/protocol/records/kinds';
import { cardSchema, wordSchema } from '@/core/protocol/records/study';
import type { SyncRecord } from '@/core/protocol/sync';
import type { SqlDatabase } from '@/core/sql';
import { joinCards } from '@/core/study/schedule';

import { nameId } from '../storage/ids';
import { DEFAULT_FOLDER } from '../word-book/word-book';
import { Replica } from './replica';
import type { Edit } from './replica';

const NOTE_PARTS = ['noteText', 'audioKey', 'imageKey'] as const;

function joinWords(kept: Fields<'word'>, made: Fields<'word'>): Fields<'word'> {
  return kept.folder === DEFAULT_FOLDER ? { ...kept, folder: made.folder } : kept;
}

function addsToNote(kept: Fields<'highlight'>, made: Fields<'highlight'>): boolean {
  return NOTE_PARTS.some((part) => (made[part] ?? '') !== '' && made[part] !== kept[part]);
}

/** What is sent in place of the edit. With nothing, the edit stands. */
function join(edit: Edit, { data: kept, deleted, updatedAt }: SyncRecord): Edit[] {
  if (deleted) return [];
  // Dated just after the account's version, so that it undoes no other device's later edit.
  const version = (data: unknown, id = edit.id): Edit => ({
    ...edit,
    id,
    data: JSON.stringify(data),
    updatedAt: Date.parse(updatedAt) + 1,
  });
  if (edit.data === null) return [version(kept)];
  const made: unknown = JSON.parse(edit.data);
  switch (edit.kind) {
    case 'card':
      return [version(joinCards(cardSchema.parse(kept), cardSchema.parse(made)))];
    case 'word':
      return [version(joinWords(wordSchema.parse(kept), wordSchema.parse(made)))];
    case 'highlight':
      return addsToNote(highlightSchema.parse(kept), highlightSchema.parse(made))
        ? [version(kept), version(made, nameId(edit.id + edit.data))]
        : [version(kept)];
    default:
      return [];
  }
}

/** Joins these records of the account with the edits that were made without sight of them. */
export async function joinEdits(replica: Replica, records: SyncRecord[]): Promise<void> {
  // A record that the user edits meanwhile is left as it is, and so comes round again.
  for (;;) {
    const clashes = await replica.clashesWith(records);
    const joined = clashes.flatMap(({ place, ...edit }) => {
      const record = records[place];
      return record === undefined ? [] : join(edit, record);
    });
    if (joined.length === 0) return;
    await replica.replaceEdits(joined);
  }
}

/** Comes before the session is saved, so that no sync can run ahead of it. */
export async function prepareToJoin(db: SqlDatabase, accountId: string): Promise<void> {
  const account = new Replica(db, accountId);
  await account.startJoining();
  // The server does not send again what the device has from an earlier sign-in.
  await joinEdits(new Replica(db, ''), await account.sharedWithGuest());
}

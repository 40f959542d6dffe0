/** Review progress, a record a lemma. */
import { readSections } from '@/core/dictionary/entry';
import { lemmaId as idOf } from '@/core/dictionary/model';
import type { Example } from '@/core/dictionary/model';
import type { Pack } from '@/core/dictionary/pack';
import type { SqlDatabase } from '@/core/sql';
import type { Day } from '@/core/study/days';
import { headwordOf } from '@/core/study/lemma-ids';
import { gradeCard, newCard } from '@/core/study/schedule';
import type { Grade, ReviewCard } from '@/core/study/schedule';

import { nameId } from '../storage/ids';
import { writeRecords } from '../storage/records';
import { readWordsOf } from '../word-book/word-book';
import type { SavedWord } from '../word-book/word-book';
import { citationForm, classMark } from '../words/notation';

async function readCard(db: SqlDatabase, lemmaId: string): Promise<ReviewCard | undefined> {
  const [card] = await db.all<ReviewCard>('SELECT * FROM card WHERE id = :id', {
    id: nameId(lemmaId),
  });
  return card;
}

/** A grade that was given, with what it takes to undo it. */
export interface Turn {
  lemmaId: string;
  grade: Grade;
  /** Null if the word was new. */
  before: ReviewCard | null;
}

function writeCard(db: SqlDatabase, lemmaId: string, data: ReviewCard | null): Promise<void> {
  return writeRecords(db, [{ kind: 'card', id: nameId(lemmaId), data }]);
}

export async function saveGrade(
  db: SqlDatabase,
  lemmaId: string,
  grade: Grade,
  today: Day,
): Promise<Turn> {
  const before = (await readCard(db, lemmaId)) ?? null;
  await writeCard(db, lemmaId, gradeCard(before ?? newCard(lemmaId, today), grade, today));
  return { lemmaId, grade, before };
}

export function undoGrade(db: SqlDatabase, { lemmaId, before }: Turn): Promise<void> {
  return writeCard(db, lemmaId, before);
}

export interface CardFace extends Pick<SavedWord, 'lemmaId' | 'word' | 'mark' | 'gloss'> {
  example?: Example;
  /** Null for a new word. */
  stage: number | null;
}

/** From the lemma's pack; failing that, from the word book; failing that, from its spelling's page. */
export async function readFace(
  db: SqlDatabase,
  packs: readonly Pack[],
  lemmaId: string,
): Promise<CardFace> {
  const [card, [saved], sections] = await Promise.all([
    readCard(db, lemmaId),
    readWordsOf(db, [lemmaId]),
    readSections(packs, [headwordOf(lemmaId)]),
  ]);
  const described = sections.filter(({ lemma }) => lemma.gloss !== '');
  const section = described.find(({ lemma }) => idOf(lemma) === lemmaId);
  const stage = card?.stage ?? null;
  if (section === undefined) {
    const { word = headwordOf(lemmaId), mark = '', gloss = '' } = saved ?? {};
    return {
      lemmaId,
      stage,
      word,
      mark,
      gloss: gloss === '' ? (described[0]?.lemma.gloss ?? '') : gloss,
    };
  }
  const { lemma, senses } = section;
  const [example] = senses.flatMap(({ examples = [] }) => examples);
  return {
    lemmaId,
    stage,
    word: citationForm(lemma),
    mark: classMark(lemma),
    gloss: lemma.gloss,
    example,
  };
}

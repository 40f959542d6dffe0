import { useState } from 'react';

import type { SqlDatabase } from '@/core/sql';
import { dayOf } from '@/core/study/days';
import { queueAfter, queueBefore } from '@/core/study/schedule';
import type { Grade } from '@/core/study/schedule';

import { changeRecords, reportFailedSave } from '../storage/user-database';
import { saveGrade, undoGrade } from './cards';
import type { Turn } from './cards';

interface Position {
  /** The lemma ids still to show. */
  queue: string[];
  turns: Turn[];
}

interface Turns extends Position {
  grade: (grade: Grade) => void;
  undo: () => void;
}

/** A session moves on only once a step is saved. If that fails, the card stays. */
export function useTurns(cards: string[]): Turns {
  const [{ queue, turns }, setPosition] = useState<Position>({ queue: cards, turns: [] });
  const [isSaving, setSaving] = useState(false);
  const step = (save: (db: SqlDatabase) => Promise<Position>): void => {
    if (isSaving) return;
    setSaving(true);
    reportFailedSave(
      changeRecords(save)
        .then(setPosition)
        .finally(() => setSaving(false)),
    );
  };
  return {
    queue,
    turns,
    grade(grade) {
      const [lemmaId] = queue;
      if (lemmaId === undefined) return;
      step(async (db) => ({
        turns: [...turns, await saveGrade(db, lemmaId, grade, dayOf(new Date()))],
        queue: queueAfter(queue, grade),
      }));
    },
    undo() {
      const last = turns.at(-1);
      if (last === undefined) return;
      step(async (db) => {
        await undoGrade(db, last);
        return { turns: turns.slice(0, -1), queue: queueBefore(queue, last.lemmaId, last.grade) };
      });
    },
  };
}

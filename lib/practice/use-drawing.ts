import { useEffect, useState } from 'react';

import { sortBy } from '@/core/collections';
import { drawWord } from '@/core/practice/exercise';
import { headwordOf } from '@/core/study/lemma-ids';

import { usePacks } from '../packs/packs';
import { useSettings } from '../settings/settings';
import { useRecords, userDatabase } from '../storage/user-database';
import { ALL_WORDS, readWords } from '../word-book/word-book';
import { setWord, useRound } from './round';

/** Any word not seen yet, and after that the one seen longest ago. */
async function drawSavedWord(seen: string[]): Promise<string | null> {
  const rows = await userDatabase().all<{ lemmaId: string }>(
    'SELECT lemmaId FROM word ORDER BY random() LIMIT :count',
    { count: seen.length + 1 },
  );
  const words = rows.map(({ lemmaId }) => headwordOf(lemmaId));
  return sortBy(words, (word) => seen.lastIndexOf(word))[0] ?? null;
}

/** Draws a word from the chosen source whenever the round has none. */
export function useDrawing(): { isBookEmpty: boolean; error: Error | undefined } {
  const packs = usePacks();
  const source = useSettings(({ practiceSource }) => practiceSource);
  const challenge = useSettings(({ practiceChallenge }) => practiceChallenge);
  const needsWord = useRound(({ word, isOver }) => word === null && !isOver);
  const isBookEmpty = useRecords(readWords, ALL_WORDS, 1)?.length === 0 && source === 'wordBook';
  const [error, setError] = useState<Error>();
  useEffect(() => {
    if (!needsWord || isBookEmpty) return;
    let isCurrent = true;
    const { seen } = useRound.getState();
    const drawing =
      source === 'wordBook'
        ? drawSavedWord(seen)
        : drawWord(packs, Number(source), challenge, seen);
    setError(undefined);
    drawing.then((word) => {
      if (isCurrent && useRound.getState().word === null) setWord(word);
    }, setError);
    return () => {
      isCurrent = false;
    };
  }, [needsWord, isBookEmpty, source, challenge, packs]);
  return { isBookEmpty, error };
}

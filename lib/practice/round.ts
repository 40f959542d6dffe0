/** A round of sentences. It outlives its screen, so that leaving to look a word up loses nothing. */
import { create } from 'zustand';

import { groupBy } from '@/core/collections';
import type { SentenceInput, SentenceOutput } from '@/core/protocol/ai/sentence';

import type { AiAnswer } from '../ai/use-ai';

export const ROUND_LENGTH = 5;
/** This many of the latest words are not drawn again. */
const REMEMBERED_WORDS = 200;

export type Answer = AiAnswer<SentenceInput, SentenceOutput>;

interface Turn {
  /** Null until a word is drawn. */
  word: string | null;
  /** Picks one of the word's challenges. */
  roll: number;
  draft: string;
  /** The result on screen. There is none while the learner writes. */
  shown: Answer | null;
}

interface Round extends Turn {
  accountId: string | null;
  answers: Answer[];
  seen: string[];
  isOver: boolean;
}

const turnFor = (word: string | null): Turn => ({
  word,
  roll: Math.random(),
  draft: '',
  shown: null,
});
const freshRound = (): Omit<Round, 'accountId' | 'seen'> => ({
  ...turnFor(null),
  answers: [],
  isOver: false,
});

export const useRound = create<Round>(() => ({ ...freshRound(), accountId: null, seen: [] }));

/** Each word's first and latest answer, in the order of the round. */
export function resultsOf(answers: Answer[]): { first: Answer; last: Answer }[] {
  return Array.from(groupBy(answers, ({ input }) => input.word).values(), (tries) => ({
    first: tries[0],
    last: tries.at(-1) ?? tries[0],
  }));
}

export function startRound(): void {
  useRound.setState(freshRound());
}

/** One account never sees another's round. */
export function claimRound(accountId: string): void {
  if (useRound.getState().accountId !== accountId)
    useRound.setState({ ...freshRound(), accountId });
}

/** With null, the screen draws a word. */
export function setWord(word: string | null): void {
  const { isOver, seen, word: current } = useRound.getState();
  if (isOver) startRound();
  else if (word === current) return;
  useRound.setState({
    ...turnFor(word),
    seen: word === null ? seen : [...seen, word].slice(-REMEMBERED_WORDS),
  });
}

export function setDraft(draft: string): void {
  useRound.setState({ draft });
}

export function recordAnswer(answer: Answer): void {
  const { answers, word } = useRound.getState();
  if (word === answer.input.word)
    useRound.setState({ answers: [...answers, answer], shown: answer });
}

export function revise(): void {
  useRound.setState({ shown: null });
}

export function endRound(): void {
  useRound.setState({ isOver: true });
}

/** Moves on, and answers with the way back. */
export function skipWord(): () => void {
  const { word, roll, draft, shown } = useRound.getState();
  setWord(null);
  return () => useRound.setState({ word, roll, draft, shown });
}

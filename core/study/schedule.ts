/** The forgetting curve: what a grade does to a card, and which cards a day holds. */
import { groupBy } from '../collections';
import type { Fields } from '../protocol/records/kinds';
import { daysAfter } from './days';
import type { Day } from './days';

/** Days until the next review, by stage. */
const INTERVALS = [0, 1, 2, 4, 7, 15, 30, 60, 120];
/** A word counts as mastered once it waits a month between reviews. */
export const MASTERED_STAGE = INTERVALS.indexOf(30);

export const GRADES = ['forgot', 'hard', 'known'] as const;
export type Grade = (typeof GRADES)[number];

/** A word has a card from its first grade on. Folders and vocabulary books share it. */
export type ReviewCard = Fields<'card'>;

export function newCard(lemmaId: string, today: Day): ReviewCard {
  return { lemmaId, stage: 0, lapses: 0, dueAt: today, firstDay: today, lastDay: today };
}

function stageAfter(stage: number, grade: Grade): number {
  return { forgot: 0, hard: stage, known: Math.min(stage + 1, INTERVALS.length - 1) }[grade];
}

export function intervalAfter(stage: number, grade: Grade): number {
  return grade === 'hard' ? 1 : (INTERVALS[stageAfter(stage, grade)] ?? 0);
}

export function gradeCard(card: ReviewCard, grade: Grade, today: Day): ReviewCard {
  return {
    ...card,
    stage: stageAfter(card.stage, grade),
    lapses: card.lapses + Number(grade === 'forgot'),
    dueAt: daysAfter(today, intervalAfter(card.stage, grade)),
    lastDay: today,
  };
}

/** One card from two that were studied apart: the further one, or of equals the fresher. */
export function joinCards(a: ReviewCard, b: ReviewCard): ReviewCard {
  const isFirstAhead = a.stage === b.stage ? a.lastDay >= b.lastDay : a.stage > b.stage;
  return {
    ...(isFirstAhead ? a : b),
    lapses: Math.max(a.lapses, b.lapses),
    firstDay: a.firstDay < b.firstDay ? a.firstDay : b.firstDay,
  };
}

/** A forgotten word comes round again, after the others. */
export function queueAfter([first, ...rest]: readonly string[], grade: Grade): string[] {
  return grade === 'forgot' && first !== undefined ? [...rest, first] : rest;
}

/** The queue as it was before `lemmaId` got its grade. */
export function queueBefore(queue: readonly string[], lemmaId: string, grade: Grade): string[] {
  return [lemmaId, ...(grade === 'forgot' ? queue.slice(0, -1) : queue)];
}

export interface Progress {
  today: Day;
  /** When each card is due, by lemma id. */
  dueDays: ReadonlyMap<string, Day>;
  /** How many words were graded for the first time today, in any deck. */
  startedToday: number;
}

export interface DayPlan {
  /** Lemma ids, the longest overdue first. */
  reviews: string[];
  /** Lemma ids of the new words that today's cap leaves room for, in the deck's order. */
  fresh: string[];
  /** How many of the deck's words have a card. */
  started: number;
  /** The first day after today on which the deck has something to show. */
  nextDue: Day | null;
}

export function planDay(deck: readonly string[], progress: Progress, newCardCap: number): DayPlan {
  const { today, dueDays, startedToday } = progress;
  const byDay = groupBy(deck, (id) => dueDays.get(id));
  const unseen: string[] = byDay.get(undefined) ?? [];
  const days = [...byDay.keys()].filter((day) => day !== undefined).sort();
  const fresh = unseen.slice(0, Math.max(0, newCardCap - startedToday));
  return {
    reviews: days.filter((day) => day <= today).flatMap((day) => byDay.get(day) ?? []),
    fresh,
    started: deck.length - unseen.length,
    nextDue:
      unseen.length > fresh.length
        ? daysAfter(today, 1)
        : (days.find((day) => day > today) ?? null),
  };
}

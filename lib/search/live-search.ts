/** The search screen's state, kept outside React so that a keystroke redraws only what changes. */
import { create } from 'zustand';

import type { Hit } from '@/core/dictionary/search/ranking';

import { REST_DELAY_MS } from '../hooks/use-gradual';
import { packManager } from '../packs/packs';
import { runRead } from '../platform/run-read';
import { beginAnswer, finishAnswer } from './answers';
import type { Answer } from './answers';

interface LiveSearch {
  query: string;
  /** The pack filter. Undefined for all packs. */
  only: string | undefined;
  /** The start of the last answer, which stays until the next arrives. Null for an empty field. */
  result: Answer | null;
  /** The text that `result` answers. */
  answered: string;
  /** The whole answer, once the typing has paused. */
  settled: Answer | null;
  /** The place of the hit that the arrow keys or a tap chose. */
  chosen: number | null;
  /** The place that the arrow keys last went to, which the list scrolls to. */
  keyedTo: number;
  wantsFocus: boolean;
  error: Error | undefined;
}

const NO_ANSWER = { result: null, answered: '', settled: null, chosen: null, error: undefined };

export const useLiveSearch = create<LiveSearch>(() => ({
  query: '',
  only: undefined,
  keyedTo: 0,
  wantsFocus: false,
  ...NO_ANSWER,
}));

let searches = 0;
let answering = Promise.resolve();

async function answer(query: string, only: string | undefined): Promise<void> {
  const own = ++searches;
  const show = (state: Partial<LiveSearch>): void => {
    if (own === searches) useLiveSearch.setState(state);
  };
  const fail = (error: unknown): void => show({ ...NO_ANSWER, error: error as Error });
  if (query.trim() === '') {
    show(NO_ANSWER);
    return;
  }
  // One search at a time, so that quick typing on a slow phone skips the letters in between.
  await answering;
  if (own !== searches) return;
  try {
    const question = [packManager.store.getState().packs, query, only] as const;
    show({ ...NO_ANSWER, result: await runRead(beginAnswer, ...question), answered: query });
    setTimeout(() => {
      if (own === searches)
        runRead(finishAnswer, ...question).then((settled) => show({ settled }), fail);
    }, REST_DELAY_MS);
  } catch (error) {
    fail(error);
  }
}

/** The answer to what is in the field now, which the list may not show yet. */
export async function latestAnswer(): Promise<LiveSearch> {
  await answering;
  return useLiveSearch.getState();
}

export function searchWith(change: Partial<Pick<LiveSearch, 'query' | 'only'>>): void {
  const { query, only } = { ...useLiveSearch.getState(), ...change };
  answering = answer(query, only);
  useLiveSearch.setState({ query, only, keyedTo: 0 });
}

export function setQuery(query: string): void {
  searchWith({ query });
}

export function startNewSearch(): void {
  setQuery('');
  useLiveSearch.setState({ wantsFocus: true });
}

export function hitAt({ result, settled }: LiveSearch, place: number): Hit | undefined {
  return (settled ?? result)?.hits[place];
}

/** Beside a pane, the first hit counts as chosen already. */
export function moveChoice(step: number, hasPane: boolean): void {
  const state = useLiveSearch.getState();
  const next = (state.chosen ?? (hasPane ? 0 : -1)) + step;
  if (hitAt(state, next) !== undefined) useLiveSearch.setState({ chosen: next, keyedTo: next });
}

packManager.store.subscribe(({ packs }, before) => {
  if (packs === before.packs) return;
  const { only } = useLiveSearch.getState();
  searchWith({ only: packs.find(({ id }) => id === only)?.id });
});

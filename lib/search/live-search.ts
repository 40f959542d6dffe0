/** The search screen's state, kept outside React so that a keystroke redraws only what changes. */
import { create } from 'zustand';

import { isSpelled } from '@/core/dictionary/search/ranking';
import { searchWords } from '@/core/dictionary/search/search';
import type { SearchResult } from '@/core/dictionary/search/search';

import { REST_DELAY_MS } from '../hooks/use-gradual';
import { packManager } from '../packs/packs';

interface LiveSearch {
  query: string;
  /** The pack filter. Undefined for all packs. */
  only: string | undefined;
  /** The last answer, which stays until the next arrives. Null for an empty field. */
  result: SearchResult | null;
  /** The text that `result` answers. */
  answered: string;
  /** The answer with its extras, once the typing has paused. */
  settled: SearchResult | null;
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

/** A few letters spell some rare word on the way to most common ones. */
const FEW_LETTERS = 3;

/** Whether words lead the list. A rare word typed whole is as likely to be slang or a slip. */
export function leadsWithWords({ hits, gloss }: SearchResult): boolean {
  const [best] = hits;
  if (best === undefined || gloss.length > 0 || best.match === 'equivalentPrefix') return false;
  const isShort = (best.via?.form ?? best.lemma.headword).length <= FEW_LETTERS;
  return !isSpelled(best) || (isShort ? hits : [best]).some(({ lemma }) => lemma.band !== null);
}

let searches = 0;
let answering = Promise.resolve();

/** Nothing comes later above what is shown first, so that no row moves under a finger. */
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
  try {
    const { result, withExtras } = await searchWords(
      packManager.store.getState().packs,
      query,
      only,
    );
    if (own !== searches) return;
    const whole = leadsWithWords(result) ? null : withExtras();
    show({ ...NO_ANSWER, result: (await whole) ?? result, answered: query });
    setTimeout(() => {
      if (own === searches) (whole ?? withExtras()).then((settled) => show({ settled }), fail);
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

/** The queries leave before anything is redrawn, so that the two overlap. */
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

/** Beside a pane, the first hit counts as chosen already. */
export function moveChoice(step: number, hasPane: boolean): void {
  const { result, chosen } = useLiveSearch.getState();
  const next = (chosen ?? (hasPane ? 0 : -1)) + step;
  if (result?.hits[next] !== undefined) useLiveSearch.setState({ chosen: next, keyedTo: next });
}

packManager.store.subscribe(({ packs }, before) => {
  if (packs === before.packs) return;
  const { only } = useLiveSearch.getState();
  searchWith({ only: packs.find(({ id }) => id === only)?.id });
});

/** The search screen's state, kept outside React so that a keystroke redraws only what changes. */
import { create } from 'zustand';

import { search } from '@/core/dictionary/search/search';
import type { SearchResult } from '@/core/dictionary/search/search';

import { packManager } from '../packs/packs';

interface LiveSearch {
  query: string;
  /** The pack filter. Undefined for all packs. */
  only: string | undefined;
  /** The last answer, which stays until the next arrives. Null for an empty field. */
  result: SearchResult | null;
  error: Error | undefined;
}

export const useLiveSearch = create<LiveSearch>(() => ({
  query: '',
  only: undefined,
  result: null,
  error: undefined,
}));

let latest: Promise<SearchResult | null> = Promise.resolve(null);

/** The answer to what is in the field now, which the list may not show yet. */
export function latestResult(): Promise<SearchResult | null> {
  return latest.catch(() => null);
}

/** The queries leave before anything is redrawn, so that the two overlap. */
export function searchWith(change: Partial<Pick<LiveSearch, 'query' | 'only'>>): void {
  const { query, only } = { ...useLiveSearch.getState(), ...change };
  const answer =
    query.trim() === ''
      ? Promise.resolve(null)
      : search(packManager.store.getState().packs, query, only);
  latest = answer;
  const show = (outcome: Pick<LiveSearch, 'result' | 'error'>): void => {
    if (answer === latest) useLiveSearch.setState(outcome);
  };
  answer.then(
    (result) => show({ result, error: undefined }),
    (error: unknown) => show({ result: null, error: error as Error }),
  );
  useLiveSearch.setState({ query, only });
}

export function setQuery(query: string): void {
  searchWith({ query });
}

packManager.store.subscribe(({ packs }, before) => {
  if (packs !== before.packs) searchWith({});
});

/** The address of each screen. Each one also opens from outside the app. */
import { router } from 'expo-router';

import type { Analysis } from '@/core/dictionary/search/readings';

type Params = Record<string, string | undefined>;

/** `typed` is the form that led here, which the entry explains. */
export function openEntry(word: string, typed?: string): void {
  router.push({
    pathname: '/entry/[word]',
    params: { word, ...(typed !== undefined && { typed }) },
  });
}

export function openTranslation(word: string): void {
  router.push({ pathname: '/translation/[word]', params: { word } });
}

/** With an analysis, the table opens at that form. */
export function openConjugation(infinitive: string, via: Analysis | null = null): void {
  const params: Params = { verb: via?.pronominal === true ? `${infinitive}se` : infinitive };
  if (via !== null) params.slots = via.slots.join(',');
  router.push({ pathname: '/conjugation/[verb]', params });
}

export function openArticle(id: string): void {
  router.push({ pathname: '/reference/[id]', params: { id } });
}

export function openSpeaking(word: string): void {
  router.push({ pathname: '/speaking', params: { word } });
}

export type FixedScreen =
  | '/conjugation'
  | '/reference'
  | '/sounds'
  | '/listening'
  | '/speaking'
  | '/missed'
  | '/word-packs'
  | '/credits'
  | '/sign-in'
  | '/account'
  | '/paywall'
  | '/ai'
  | '/practice'
  | '/explain'
  | '/translate'
  | '/interpret'
  | '/write'
  | '/chat'
  | '/short-text'
  | '/ask'
  | '/word-book'
  | '/review'
  | '/notes'
  | '/feedback'
  | '/reader'
  | '/camera'
  | '/transfer'
  | '/papers'
  | '/encyclopedia'
  | '/tab-bar'
  | '/shortcuts'
  | '/logs';

export function linkTo(screen: FixedScreen, params?: Params): () => void {
  return () => {
    router.push({ pathname: screen, params });
  };
}

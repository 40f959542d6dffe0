/** The address of each screen. Each one also opens from outside the app. */
import { router, useNavigationContainerRef } from 'expo-router';
import { CommonActions, StackActions } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { readPage } from '@/core/dictionary/entry-page';
import type { Analysis } from '@/core/dictionary/search/readings';
import { readVerb } from '@/core/dictionary/verbs';
import { readArticle } from '@/core/reference/articles';

import { readAhead } from '../hooks/use-query';
import { TABS } from '../tab-bar/tabs';
import type { TabName } from '../tab-bar/tabs';

type Params = Record<string, string | undefined>;

let navigation: ReturnType<typeof useNavigationContainerRef> | undefined;
/** The page that is drawn and waiting. */
let prepared: string | undefined;

/** The root layout calls this, so that screens can be opened from outside React. */
export function useLinks(): void {
  const container = useNavigationContainerRef();
  useLayoutEffect(() => {
    navigation = container;
  }, [container]);
}

/** By the route's name: given an address, the router first compiles every route's pattern again. */
function push(route: string, params: Params): void {
  prepared = undefined;
  navigation?.dispatch(StackActions.push(route, params));
}

/**
 * In place of `push`, while a finger is on a link. A phone only reads the page, since mounting
 * native views would jolt a list that the finger goes on to scroll.
 */
export function prepare(route: string, params: Params): void {
  if (Platform.OS !== 'web') return;
  const page = JSON.stringify([route, params]);
  if (page !== prepared) navigation?.dispatch(CommonActions.preload(route, params));
  prepared = page;
}

/** Closes the pages above the tab bar, too. */
export function openTab(name: TabName, params?: Params): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: TABS[name].path, params });
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `typed` is the form that led here, which the entry explains. */
export function openEntry(word: string, typed?: string, go = push): void {
  const params = { word, ...(typed !== undefined && { typed }) };
  void readAhead(readPage, word, typed).then(() => go('entry/[word]', params));
}

export function openTranslation(word: string): void {
  push('translation/[word]', { word });
}

/** With an analysis, the table opens at that form. */
export function openConjugation(infinitive: string, via: Analysis | null = null, go = push): void {
  const verb = via?.pronominal === true ? `${infinitive}se` : infinitive;
  const params = { verb, ...(via !== null && { slots: via.slots.join(',') }) };
  void readAhead(readVerb, verb).then(() => go('conjugation/[verb]', params));
}

export function openArticle(id: string, go = push): void {
  void readAhead(readArticle, id).then(() => go('reference/[id]', { id }));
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

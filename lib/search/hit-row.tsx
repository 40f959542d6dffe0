import { useNavigation } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, useEffect } from 'react';
import type { ReactElement } from 'react';

import { meantLemma } from '@/core/dictionary/search/equivalents';
import { isSpelled } from '@/core/dictionary/search/ranking';
import type { Hit } from '@/core/dictionary/search/ranking';

import { REST_DELAY_MS } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';
import { openConjugation, openEntry, prepare } from '../shell/links';
import { saveRecords } from '../storage/user-database';
import { labelMark } from '../words/notation';
import { WordRow } from '../words/word-row';
import { addToHistory } from './history';
import { useLiveSearch } from './live-search';

/** Once the page being opened is drawn, so that it does not wait for the disk. */
export function remember(query: string, gloss: string): void {
  setTimeout(() => saveRecords((db) => addToHistory(db, query, gloss)), REST_DELAY_MS);
}

function rememberHit({ lemma, via }: Hit): void {
  remember(via?.form ?? lemma.headword, lemma.gloss);
}

/** The headword of the entry that a hit opens. */
export function pageOf({ participleOf, lemma }: Hit): string {
  return participleOf ?? lemma.headword;
}

/** Where and how the matching sense is used, and the English word that led to it. */
function asideOf({ equivalent, participleOf }: Hit, t: TFunction): string {
  if (participleOf !== undefined) return t('search.participleOf', { verb: participleOf });
  if (equivalent === null) return '';
  const { labels = [], pattern = '' } = equivalent.usage;
  const marks = labels.flatMap((label) => (label === 'prnl.' ? [] : labelMark(label, t)));
  const english = equivalent.language === 'en' ? `· ${equivalent.text}` : '';
  return [...marks, pattern, english].filter((part) => part !== '').join(' ');
}

interface PlacedHit {
  hit: Hit;
  place: number;
  hasPane: boolean;
}

export function openHit({ hit, place, hasPane }: PlacedHit): void {
  rememberHit(hit);
  if (hasPane) useLiveSearch.setState({ chosen: place });
  else openEntry(pageOf(hit), hit.via?.form);
}

function prepareHit(hit: Hit): void {
  openEntry(pageOf(hit), hit.via?.form, prepare);
}

/** After the list is painted whole. */
const PREPARE_AFTER_MS = 100;

/** One who pauses on a whole word is about to open it, and Enter gives no warning as a finger does. */
export function usePreparedHit(hit: Hit | undefined): void {
  const screen = useNavigation();
  useEffect(() => {
    if (hit === undefined || !isSpelled(hit)) return;
    const timer = setTimeout(() => {
      if (screen.isFocused()) prepareHit(hit);
    }, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [hit, screen]);
}

export const HitRow = memo(function HitRow(props: PlacedHit & { isChosen: boolean }): ReactElement {
  const t = useText();
  const { hit, isChosen, hasPane } = props;
  const { lemma, via, equivalent } = hit;
  const conjugate = (): void => {
    rememberHit(hit);
    openConjugation(lemma.headword, via);
  };
  return (
    <WordRow
      lemma={meantLemma(hit)}
      via={via}
      collocation={equivalent?.collocation}
      aside={asideOf(hit, t)}
      isChosen={isChosen}
      onPressIn={hasPane ? undefined : () => prepareHit(hit)}
      onPress={() => openHit(props)}
      action={
        isSpelled(hit) && lemma.pos === 'verb' && !lemma.headword.includes(' ')
          ? {
              label: t('search.conjugate'),
              onPressIn: () => openConjugation(lemma.headword, via, prepare),
              onPress: conjugate,
            }
          : undefined
      }
    />
  );
});

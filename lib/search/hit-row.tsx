import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSpelled } from '@/core/dictionary/search/ranking';
import type { Hit } from '@/core/dictionary/search/ranking';

import { openConjugation, openEntry } from '../shell/links';
import { saveRecords } from '../storage/user-database';
import { WordRow } from '../words/word-row';
import { addToHistory } from './history';

export function remember(query: string, gloss: string): void {
  saveRecords((db) => addToHistory(db, query, gloss));
}

function rememberHit({ lemma, via }: Hit): void {
  remember(via?.form ?? lemma.headword, lemma.gloss);
}

export function openHit(hit: Hit): void {
  rememberHit(hit);
  openEntry(hit.participleOf ?? hit.lemma.headword, hit.via?.form);
}

export function HitRow({ hit }: { hit: Hit }): ReactElement {
  const { t } = useTranslation();
  const { lemma, via, equivalent, participleOf } = hit;
  const english = equivalent?.language === 'en' ? equivalent.text : undefined;
  const conjugate = (): void => {
    rememberHit(hit);
    openConjugation(lemma.headword, via);
  };
  return (
    <WordRow
      lemma={{ ...lemma, gloss: equivalent?.gloss ?? lemma.gloss }}
      via={via}
      collocation={equivalent?.collocation}
      aside={
        participleOf === undefined ? english : t('search.participleOf', { verb: participleOf })
      }
      onPress={() => {
        openHit(hit);
      }}
      action={
        isSpelled(hit) && lemma.pos === 'verb' && !lemma.headword.includes(' ')
          ? { label: t('search.conjugate'), onPress: conjugate }
          : undefined
      }
    />
  );
}

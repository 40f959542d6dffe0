import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Hit } from '@/core/dictionary/search/ranking';

import { Notice } from '../components/notice';
import { Card } from '../components/surfaces';
import { EntryPane } from '../entry/entry-screen';
import { useText } from '../i18n/text-context';
import { pageOf } from './hit-row';
import { hitAt, useLiveSearch } from './live-search';
import { useDailyWord } from './use-daily-word';

/** Beside the home, the word of the day. */
function RestingPane(): ReactElement {
  const t = useText();
  const daily = useDailyWord();
  const isHome = useLiveSearch(({ result }) => result === null);
  return isHome && daily ? (
    <EntryPane word={daily.lemma.headword} />
  ) : (
    <Notice icon="book-open-page-variant-outline" title={t('search.emptyPane')} />
  );
}

/** On a wide screen, the entry of the chosen hit, or of the first once the typing pauses. */
export function ResultPane(): ReactElement {
  const [hit, setHit] = useState<Hit>();
  const wanted = useLiveSearch((search) =>
    search.result !== null && search.settled === null && search.chosen === null
      ? hit
      : hitAt(search, search.chosen ?? 0),
  );
  if (wanted !== hit) setHit(wanted);
  return (
    <Card className="mb-2 mr-3 flex-1 justify-center">
      {hit === undefined ? <RestingPane /> : <EntryPane word={pageOf(hit)} typed={hit.via?.form} />}
    </Card>
  );
}

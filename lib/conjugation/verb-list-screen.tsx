import { useState } from 'react';
import type { ReactElement } from 'react';

import { commonVerbs } from '@/core/dictionary/browse';
import type { Lemma } from '@/core/dictionary/model';
import type { Pack } from '@/core/dictionary/pack';
import type { Hit } from '@/core/dictionary/search/ranking';
import { searchWords } from '@/core/dictionary/search/search';

import { Notice, ReadError } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Card, Heading } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openConjugation } from '../shell/links';
import { useIsCramped } from '../theme/large-text';
import { citationForm } from '../words/notation';
import { Gloss, WordRow } from '../words/word-row';

async function searchVerbs(packs: Pack[], query: string): Promise<Hit[] | null> {
  if (query.trim() === '') return null;
  const { hits } = (await searchWords(packs, query)).result;
  return hits.filter(
    ({ lemma, equivalent }) =>
      lemma.pos === 'verb' &&
      !lemma.headword.includes(' ') &&
      (equivalent?.collocation ?? null) === null,
  );
}

function VerbGrid({ verbs }: { verbs: Lemma[] }): ReactElement {
  const t = useText();
  const shown = useGradualCount(verbs, 24);
  const isCramped = useIsCramped();
  return (
    <>
      <Heading>{t('conjugation.commonVerbs')}</Heading>
      <Card className="flex-row flex-wrap">
        {verbs.slice(0, shown).map((lemma) => (
          <View
            key={lemma.headword}
            className={`-mt-px border-t border-rule ${isCramped ? 'w-full' : 'w-1/2'}`}
          >
            <Touchable
              role="link"
              className="px-4 py-2"
              onPress={() => {
                openConjugation(lemma.headword);
              }}
            >
              <Text className="text-base font-semibold text-ink">{citationForm(lemma)}</Text>
              <Gloss lemma={lemma} lines={1} />
            </Touchable>
          </View>
        ))}
      </Card>
    </>
  );
}

export function VerbListScreen(): ReactElement {
  const t = useText();
  const [query, setQuery] = useState('');
  const { value: verbs } = usePackQuery(commonVerbs);
  const { value: hits = null, error } = usePackQuery(searchVerbs, query);
  return (
    <Screen title={t('search.tiles.conjugation')}>
      <Scroller>
        <ReadError error={error} />
        {hits === null && verbs !== undefined && <VerbGrid verbs={verbs} />}
        {hits?.length === 0 && (
          <Notice
            icon="text-search"
            title={t('conjugation.notFound')}
            detail={t('search.noResultsHint')}
          />
        )}
        <Card>
          {hits?.map(({ lemma, via }, place) => (
            <WordRow
              key={place}
              lemma={lemma}
              via={via}
              onPress={() => {
                openConjugation(lemma.headword, via);
              }}
            />
          ))}
        </Card>
      </Scroller>
      <Dock>
        <SearchField label={t('conjugation.placeholder')} value={query} onChange={setQuery} />
      </Dock>
    </Screen>
  );
}

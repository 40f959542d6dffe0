import { useLocalSearchParams } from 'expo-router';
import { memo, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScrollView } from 'react-native';

import type { Pack } from '@/core/dictionary/pack';
import { search } from '@/core/dictionary/search/search';
import type { SearchResult } from '@/core/dictionary/search/search';

import { ReadError } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { SearchField } from '../components/search-field';
import { usePackQuery } from '../hooks/use-query';
import { usePacks } from '../packs/packs';
import { openHit } from './hit-row';
import { Home } from './home';
import { PackFilter } from './pack-filter';
import { Results } from './results';

const StillHome = memo(Home);

async function searchIfTyped(
  packs: Pack[],
  query: string,
  only?: string,
): Promise<SearchResult | null> {
  return query.trim() === '' ? null : search(packs, query, only);
}

/** The part of the screen that a keystroke redraws. */
function SearchPanel({ only }: { only: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { q: linked = '' } = useLocalSearchParams<{ q?: string }>();
  const [query, setQuery] = useState(linked);
  const packs = usePacks();
  const { value: result = null, error } = usePackQuery(searchIfTyped, query, only);
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    setQuery(linked);
  }, [linked]);
  useEffect(() => {
    if (isScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  // It searches again, since the list on screen may be a keystroke behind.
  const openBest = async (): Promise<void> => {
    const best = (await searchIfTyped(packs, query, only).catch(() => null))?.hits[0];
    if (best?.match === 'exact' || best?.match === 'accentBlind') openHit(best);
  };
  return (
    <>
      <Scroller
        ref={scroller}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          isScrolled.current = nativeEvent.contentOffset.y > 0;
        }}
      >
        <ReadError error={error} />
        {result === null ? (
          <StillHome onPick={setQuery} />
        ) : (
          <Results result={result} onPick={setQuery} />
        )}
      </Scroller>
      <Dock>
        <SearchField
          label={t('search.placeholder')}
          value={query}
          onChange={setQuery}
          onSubmit={() => void openBest()}
        />
      </Dock>
    </>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [only, setOnly] = useState<string>();
  const filter = (
    <View className="pr-2">
      <PackFilter selected={only} onSelect={setOnly} />
    </View>
  );
  return (
    <Screen isTab title={t('common.appName')} actions={filter}>
      <SearchPanel only={only} />
    </Screen>
  );
}

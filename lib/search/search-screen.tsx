import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { isSpelled } from '@/core/dictionary/search/ranking';

import { ReadError } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { SearchField } from '../components/search-field';
import { View } from '../platform/primitives';
import { openHit } from './hit-row';
import { Home } from './home';
import { latestResult, searchWith, setQuery, useLiveSearch } from './live-search';
import { PackFilter } from './pack-filter';
import { Results } from './results';

async function openBest(): Promise<void> {
  const best = (await latestResult())?.hits[0];
  if (best !== undefined && isSpelled(best)) openHit(best);
}

function Field(): ReactElement {
  const { t } = useTranslation();
  const query = useLiveSearch((state) => state.query);
  return (
    <SearchField
      label={t('search.placeholder')}
      value={query}
      onChange={setQuery}
      onSubmit={() => void openBest()}
    />
  );
}

function Answer(): ReactElement {
  const result = useLiveSearch((state) => state.result);
  const error = useLiveSearch((state) => state.error);
  if (error !== undefined) return <ReadError error={error} />;
  return result === null ? (
    <Home onPick={setQuery} />
  ) : (
    <Results result={result} onPick={setQuery} />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { q: linked } = useLocalSearchParams<{ q?: string }>();
  const only = useLiveSearch((state) => state.only);
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    if (linked !== undefined) setQuery(linked);
  }, [linked]);
  useEffect(
    () =>
      useLiveSearch.subscribe(({ query }, before) => {
        if (query !== before.query && isScrolled.current)
          scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [],
  );

  const filter = (
    <View className="pr-2">
      <PackFilter selected={only} onSelect={(id) => searchWith({ only: id })} />
    </View>
  );
  return (
    <Screen isTab title={t('common.appName')} actions={filter}>
      <Scroller
        ref={scroller}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          isScrolled.current = nativeEvent.contentOffset.y > 0;
        }}
      >
        <Answer />
      </Scroller>
      <Dock>
        <Field />
      </Dock>
    </Screen>
  );
}

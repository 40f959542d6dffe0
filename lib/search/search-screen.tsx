import { useLocalSearchParams } from 'expo-router';
import { memo, useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScrollView } from 'react-native';

import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { Home } from './home';
import { searchWith, setQuery, useLiveSearch } from './live-search';
import { PackFilter } from './pack-filter';
import { ResultPane } from './result-pane';
import { Results } from './results';
import { SearchBox } from './search-box';

/** From this width, the list and an entry each have at least a small phone's room. */
const TWO_PANES_WIDTH = 700;
const USUAL_ROW_HEIGHT = 64;
/** The arrow keys keep about this many rows above the chosen one. */
const ROWS_ABOVE_CHOICE = 2;

/** The home is only hidden, since taking it down would slow the first letter. */
function Answer({ home, hasPane }: { home: ReactNode; hasPane: boolean }): ReactElement {
  const result = useLiveSearch((state) => state.result);
  const answered = useLiveSearch((state) => state.answered);
  const error = useLiveSearch((state) => state.error);
  if (error !== undefined) return <ReadError error={error} />;
  return (
    <>
      {result !== null && (
        <View role="region" className="flow" aria-label={answered}>
          <Results start={result} hasPane={hasPane} />
        </View>
      )}
      <View className={result === null ? 'flex' : 'hidden'}>{home}</View>
    </>
  );
}

function AnswerScroller({ hasPane }: { hasPane: boolean }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(
    () =>
      useLiveSearch.subscribe(({ query, keyedTo }, before) => {
        const y = USUAL_ROW_HEIGHT * Math.max(0, keyedTo - ROWS_ABOVE_CHOICE);
        if (keyedTo !== before.keyedTo || (query !== before.query && isScrolled.current))
          scroller.current?.scrollTo({ y, animated: false });
      }),
    [],
  );
  return (
    <Scroller
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
      }}
    >
      <Answer hasPane={hasPane} home={<Home onPick={setQuery} />} />
    </Scroller>
  );
}

// The router renders a screen again whenever another opens above it.
const SearchPage = memo(function SearchPage(): ReactElement {
  const t = useText();
  const only = useLiveSearch((state) => state.only);
  const hasPane = useWindowDimensions().width >= TWO_PANES_WIDTH;
  const filter = (
    <View className="pr-2">
      <PackFilter selected={only} onSelect={(id) => searchWith({ only: id })} />
    </View>
  );
  return (
    <Screen isTab width="wide" title={t('common.appName')} actions={filter}>
      <View className="w-full max-w-wide flex-1 flex-row self-center">
        <View className={hasPane ? 'w-[38%] min-w-80' : 'flex-1'}>
          <AnswerScroller hasPane={hasPane} />
          <SearchBox hasPane={hasPane} />
        </View>
        {hasPane && <ResultPane />}
      </View>
    </Screen>
  );
});

export function SearchScreen(): ReactElement {
  const { q: linked } = useLocalSearchParams<{ q?: string }>();
  useEffect(() => {
    if (linked !== undefined) setQuery(linked);
  }, [linked]);
  return <SearchPage />;
}

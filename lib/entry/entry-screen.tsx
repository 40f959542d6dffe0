import { useLocalSearchParams } from 'expo-router';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';

import { readPage } from '@/core/dictionary/entry-page';
import type { Page } from '@/core/dictionary/entry-page';

import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { TabStrip } from '../components/tab-strip';
import { usePackQuery } from '../hooks/use-query';
import type { Query } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Shortcuts } from '../keyboard/use-shortcuts';
import { View } from '../platform/primitives';
import { useSetting } from '../settings/setting-controls';
import { CHOICES } from '../settings/settings';
import type { Settings } from '../settings/settings';
import { ChineseTab } from './chinese-tab';
import { EntryActions } from './entry-actions';
import { EntryHeader } from './entry-header';
import { MissingWord } from './missing-word';
import { RelatedTab } from './related-tab';
import { SensesTab } from './senses-tab';

const LANGUAGES = { esZh: 'zh', esEs: 'es', esEn: 'en' } as const;

function TabContent({
  tab,
  page: { entry, forms },
}: {
  tab: Settings['entryTab'];
  page: Page;
}): ReactElement {
  if (tab === 'zhEs') return <ChineseTab entry={entry} />;
  if (tab === 'related') return <RelatedTab entry={entry} />;
  return <SensesTab key={tab} entry={entry} language={LANGUAGES[tab]} forms={forms} />;
}

function EntryPage({ page }: { page: Page }): ReactElement {
  const t = useText();
  // Each page keeps its own tab, so that going back finds it as it was left.
  const [lastTab, setLastTab] = useSetting('entryTab');
  const [tab, setTab] = useState(lastTab);
  const select = (next: Settings['entryTab']): void => {
    setTab(next);
    setLastTab(next);
  };
  const tabs = CHOICES.entryTab;
  return (
    <Scroller padded={false} stickyHeaderIndices={[1]}>
      <EntryHeader {...page} />
      <View>
        <Shortcuts nextDictionary={() => select(tabs[tabs.indexOf(tab) + 1] ?? tabs[0])} />
        <TabStrip
          tabs={tabs.map((value) => ({ value, label: t(`entry.tabs.${value}`) }))}
          selected={tab}
          onSelect={select}
        />
      </View>
      <View role="tabpanel" className="px-4">
        <TabContent tab={tab} page={page} />
      </View>
    </Scroller>
  );
}

function EntryBody({
  word,
  value: page,
  error,
}: Query<Page | null> & { word: string }): ReactElement {
  if (page === undefined) return <ReadError error={error} />;
  return page === null ? (
    <MissingWord word={word} />
  ) : (
    <EntryPage key={page.entry.headword} page={page} />
  );
}

interface EntryProps {
  word: string;
  typed?: string;
}

// The router renders a screen again when it comes to the front, and when another opens above it.
const FramedEntry = memo(function FramedEntry({ word, typed }: EntryProps): ReactElement {
  const query = usePackQuery(readPage, word, typed);
  return (
    <Screen ground="card" actions={query.value && <EntryActions {...query.value} />}>
      <EntryBody word={word} {...query} />
    </Screen>
  );
});

export function EntryScreen(): ReactElement {
  const { word, typed } = useLocalSearchParams<{ word: string; typed?: string }>();
  // The router may reuse a page that was prepared for another word.
  return <FramedEntry key={word} word={word} typed={typed} />;
}

/** An entry beside a list, on a wide screen. */
export function EntryPane({ word, typed }: EntryProps): ReactElement {
  const query = usePackQuery(readPage, word, typed);
  return (
    <View className="flex-1">
      <View className="flex-row justify-end px-1 pt-1">
        {query.value && <EntryActions {...query.value} />}
      </View>
      <EntryBody word={word} {...query} />
    </View>
  );
}

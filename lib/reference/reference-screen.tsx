import { useLocalSearchParams } from 'expo-router';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';

import { readContents, searchArticles } from '@/core/reference/articles';
import { LEVELS } from '@/core/reference/model';
import type { ArticleSummary, Level, Section } from '@/core/reference/model';

import { Chip, IconButton } from '../components/buttons';
import { Notice, ReadError } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Card } from '../components/surfaces';
import { TabStrip } from '../components/tab-strip';
import { Tiles } from '../components/tiles';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import { useRecords } from '../storage/user-database';
import { ArticleRow } from './article-links';
import { SectionBranch } from './article-tree';
import { readArticleMarks } from './progress';

const PARTS: Section['part'][] = ['grammar', 'pronunciation'];

function Drills(): ReactElement {
  const t = useText();
  return (
    <View className="mt-2">
      <Tiles
        tiles={[
          { label: t('sounds.title'), icon: 'alphabetical-variant', onPress: linkTo('/sounds') },
          { label: t('listening.title'), icon: 'ear-hearing', onPress: linkTo('/listening') },
          { label: t('speaking.title'), icon: 'microphone', onPress: linkTo('/speaking') },
        ]}
      />
    </View>
  );
}

const Reference = memo(function Reference({ linkedPart }: { linkedPart?: string }): ReactElement {
  const t = useText();
  const [part, setPart] = useState(PARTS.find((each) => each === linkedPart) ?? 'grammar');
  const [level, setLevel] = useState<Level | null>(null);
  const [query, setQuery] = useState('');
  const { value: contents, error } = usePackQuery(readContents);
  const { value: found = [] } = usePackQuery(searchArticles, query);
  const read = useRecords(readArticleMarks) ?? new Set<string>();

  const isSearching = query.trim() !== '';
  const atLevel = (articles: ArticleSummary[]): ArticleSummary[] =>
    articles.filter((each) => level === null || each.level === level);
  const sections = contents?.sections.filter((section) => section.part === part) ?? [];
  const articlesOf = (section: Section): ArticleSummary[] =>
    atLevel(contents?.articles.filter(({ id }) => section.articles.includes(id)) ?? []);
  const listed = isSearching ? atLevel(found) : sections.flatMap(articlesOf);
  const missedButton = (
    <IconButton
      icon="notebook-edit-outline"
      color="link"
      label={t('quiz.missed')}
      onPress={linkTo('/missed')}
    />
  );
  return (
    <Screen title={t('reference.title')} actions={missedButton}>
      <Scroller>
        <ReadError error={error} />
        {!isSearching && (
          <Card>
            <TabStrip
              tabs={PARTS.map((value) => ({ value, label: t(`reference.parts.${value}`) }))}
              selected={part}
              onSelect={setPart}
            />
          </Card>
        )}
        {!isSearching && part === 'pronunciation' && <Drills />}
        <View className="my-1 flex-row flex-wrap gap-x-2">
          {[null, ...LEVELS].map((each) => (
            <Chip
              key={each}
              label={each ?? t('reference.allLevels')}
              checked={each === level}
              onPress={() => {
                setLevel(each);
              }}
            />
          ))}
        </View>
        {contents !== undefined && listed.length === 0 && (
          <Notice icon="text-search" title={t('reference.none')} detail={t('reference.noneHint')} />
        )}
        {isSearching ? (
          <Card>
            {listed.map((article) => (
              <ArticleRow key={article.id} article={article} isRead={read.has(article.id)} />
            ))}
          </Card>
        ) : (
          sections.map((section) => (
            <SectionBranch
              key={`${section.id} ${level ?? ''}`}
              section={section}
              articles={articlesOf(section)}
              read={read}
              startsOpen={level !== null}
            />
          ))
        )}
      </Scroller>
      <Dock>
        <SearchField label={t('reference.placeholder')} value={query} onChange={setQuery} />
      </Dock>
    </Screen>
  );
});

export function ReferenceScreen(): ReactElement {
  return <Reference linkedPart={useLocalSearchParams<{ part?: string }>().part} />;
}

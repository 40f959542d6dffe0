import { router, useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { readArticle, readContents } from '@/core/reference/articles';
import type { Article, ArticleSummary } from '@/core/reference/model';

import { Chip } from '../components/buttons';
import { Notice, ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Badge } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { IsFirstDraft, useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { saveRecords, useRecords } from '../storage/user-database';
import { useFittingSize, useIsCramped } from '../theme/large-text';
import { ArticleLinks } from './article-links';
import { BlockView } from './block-view';
import { markArticle, readArticleMarks } from './progress';

/** The blocks that fill a phone's first screen. */
const FIRST_BLOCKS = 3;

function Neighbour({
  article,
  label,
}: {
  article: ArticleSummary | undefined;
  label: string;
}): ReactElement {
  const language = useLanguage();
  const share = useIsCramped() ? '' : 'flex-1';
  if (article === undefined) return <View className={share} />;
  return (
    <Touchable
      role="link"
      className={`rounded-card bg-tint p-3 ${share}`}
      onPress={() => {
        router.replace({ pathname: '/reference/[id]', params: { id: article.id } });
      }}
    >
      <Text className="text-xs text-link">{label}</Text>
      <Text className="text-sm font-semibold text-ink">{article.title[language]}</Text>
    </Touchable>
  );
}

function Onward({ article }: { article: Article }): ReactElement {
  const t = useText();
  const { articles = [] } = usePackQuery(readContents).value ?? {};
  const isCramped = useIsCramped();
  const place = articles.findIndex(({ id }) => id === article.id);
  const related = article.related.flatMap((id) => articles.find((each) => each.id === id) ?? []);
  return (
    <View>
      <ArticleLinks outlined title={t('reference.related')} articles={related} />
      <View className={`mt-2 gap-2 ${isCramped ? '' : 'flex-row'}`}>
        <Neighbour article={articles[place - 1]} label={t('reference.previous')} />
        <Neighbour article={articles[place + 1]} label={t('reference.next')} />
      </View>
      <Text className="mt-4 text-center text-xs text-muted">{t('sources.modelWritten')}</Text>
    </View>
  );
}

function ArticleBody({ article }: { article: Article }): ReactElement {
  const language = useLanguage();
  const shown = useGradualCount(article.id, FIRST_BLOCKS);
  const size = useFittingSize(article.title[language], 'text-2xl', 32);
  return (
    <Scroller padded={false}>
      <View role="article" className="gap-3 px-4">
        <Text role="heading" className={`font-bold text-ink ${size}`}>
          {article.title[language]}
        </Text>
        <View className="-mt-2 flex-row items-center gap-2">
          <Badge>{article.level}</Badge>
          <Text className="shrink text-sm text-muted">
            {article.title[language === 'es' ? 'zh' : 'es']}
          </Text>
        </View>
        <Text className="overflow-hidden rounded-card bg-tint p-3 text-base text-ink">
          {article.summary[language]}
        </Text>
        <IsFirstDraft value={shown !== Infinity}>
          {article.blocks.slice(0, shown).map((block, place) => (
            <BlockView key={place} block={block} article={article.id} />
          ))}
        </IsFirstDraft>
        {shown === Infinity && <Onward article={article} />}
      </View>
    </Scroller>
  );
}

function ReadSwitch({ id }: { id: string }): ReactElement {
  const t = useText();
  const isRead = useRecords(readArticleMarks)?.has(id) ?? false;
  return (
    <View className="pr-3">
      <Chip
        icon={isRead ? 'check-circle' : 'circle-outline'}
        label={t('reference.read')}
        checked={isRead}
        onPress={() => {
          saveRecords((db) => markArticle(db, id, !isRead));
        }}
      />
    </View>
  );
}

const FramedArticle = memo(function FramedArticle({ id }: { id: string }): ReactElement {
  const t = useText();
  const { value: article, error } = usePackQuery(readArticle, id);
  return (
    <Screen ground="card" actions={article !== null && <ReadSwitch id={id} />}>
      <ReadError error={error} />
      {article === null ? (
        <Notice icon="link-off" title={t('common.noPage')} />
      ) : (
        article !== undefined && <ArticleBody key={article.id} article={article} />
      )}
    </Screen>
  );
});

export function ArticleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FramedArticle key={id} id={id} />;
}

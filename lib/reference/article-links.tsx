import type { ReactElement } from 'react';

import type { ArticleSummary } from '@/core/reference/model';

import { Icon } from '../components/icon';
import { Badge, Card, Heading, Row } from '../components/surfaces';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { openArticle, prepare } from '../shell/links';

export function ArticleRow({
  article,
  isRead = false,
}: {
  article: ArticleSummary;
  isRead?: boolean;
}): ReactElement {
  const t = useText();
  const language = useLanguage();
  const end = (
    <View className="items-center gap-1">
      <Badge>{article.level}</Badge>
      {isRead && (
        <View role="img" aria-label={t('reference.read')}>
          <Icon name="check-circle" size={18} color="correct" />
        </View>
      )}
    </View>
  );
  return (
    <Row
      title={article.title[language]}
      detail={article.summary[language]}
      end={end}
      onPressIn={() => openArticle(article.id, prepare)}
      onPress={() => {
        openArticle(article.id);
      }}
    />
  );
}

interface ArticleLinksProps {
  title: string;
  articles: ArticleSummary[];
  /** For a screen whose ground is the cards' colour. */
  outlined?: boolean;
}

export function ArticleLinks({
  title,
  articles,
  outlined = false,
}: ArticleLinksProps): ReactElement | null {
  if (articles.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <Card className={`mb-2 ${outlined ? 'border border-rule' : ''}`}>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </Card>
    </>
  );
}

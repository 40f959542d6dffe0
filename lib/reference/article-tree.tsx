import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ArticleSummary, Section } from '@/core/reference/model';

import { Icon } from '../components/icon';
import { Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useLanguage } from '../i18n/i18n';
import { Text, View } from '../platform/primitives';
import { ArticleRow } from './article-links';

interface SectionBranchProps {
  section: Section;
  articles: ArticleSummary[];
  read: ReadonlySet<string>;
  startsOpen: boolean;
}

/** One section of the tree, with how much of it has been read. */
export function SectionBranch({
  section,
  articles,
  read,
  startsOpen,
}: SectionBranchProps): ReactElement | null {
  const language = useLanguage();
  const [isOpen, setOpen] = useState(startsOpen);
  if (articles.length === 0) return null;
  return (
    <Card className="mb-2">
      <Touchable
        aria-expanded={isOpen}
        className="flex-row items-center gap-2 px-4 py-3"
        onPress={() => {
          setOpen(!isOpen);
        }}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            className={`max-w-full text-base font-semibold ${isOpen ? 'text-link' : 'text-ink'}`}
          >
            {section.title[language]}
          </Text>
          <Text className="text-sm text-muted">{`${articles.filter(({ id }) => read.has(id)).length} / ${articles.length}`}</Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isOpen &&
        articles.map((article) => (
          <ArticleRow key={article.id} article={article} isRead={read.has(article.id)} />
        ))}
    </Card>
  );
}

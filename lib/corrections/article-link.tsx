import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '../components/touchable';
import { View } from '../platform/primitives';
import { openArticle } from '../shell/links';

interface ArticleLinkProps {
  article: string | null;
  className: string;
  children: ReactNode;
}

/** A ruled row of a card, which leads to an article if there is one. */
export function ArticleLink({ article, className, children }: ArticleLinkProps): ReactElement {
  const row = `-mt-px border-t border-rule px-4 py-3 ${className}`;
  return article === null ? (
    <View className={row}>{children}</View>
  ) : (
    <Touchable role="link" className={row} onPress={() => openArticle(article)}>
      {children}
    </Touchable>
  );
}

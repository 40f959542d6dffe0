import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { useText } from '../i18n/text-context';
import { openTab } from '../shell/links';

/** For a link to a word that no installed pack has. */
export function MissingWord({ word, title }: { word: string; title?: string }): ReactElement {
  const t = useText();
  return (
    <Notice icon="text-search" title={title ?? t('entry.notFound')} detail={word.slice(0, 100)}>
      <Button
        label={t('entry.searchFor')}
        onPress={() => {
          openTab('search', { q: word });
        }}
      />
    </Notice>
  );
}

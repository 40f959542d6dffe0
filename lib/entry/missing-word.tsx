import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/buttons';
import { Notice } from '../components/notice';

/** For a link to a word that no installed pack has. */
export function MissingWord({ word, title }: { word: string; title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice icon="text-search" title={title ?? t('entry.notFound')} detail={word.slice(0, 100)}>
      <Button
        label={t('entry.searchFor')}
        onPress={() => {
          router.navigate({ pathname: '/', params: { q: word } });
        }}
      />
    </Notice>
  );
}

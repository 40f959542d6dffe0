import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { readSoundGuide } from '@/core/reference/articles';

import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card, Row } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { linkTo } from '../shell/links';
import { ListeningDrill } from './listening-drill';

export function ListeningScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { contrast: id } = useLocalSearchParams<{ contrast?: string }>();
  const { value: guide, error } = usePackQuery(readSoundGuide);
  const contrast = guide?.contrasts.find((each) => each.id === id);
  return (
    <Screen title={contrast?.title[language] ?? t('listening.title')}>
      <Scroller>
        <ReadError error={error} />
        {contrast === undefined ? (
          <Card>
            {guide?.contrasts.map((each) => (
              <Row
                key={each.id}
                title={each.title[language]}
                value={each.pairs[0]?.join(' / ')}
                onPress={linkTo('/listening', { contrast: each.id })}
              />
            ))}
          </Card>
        ) : (
          <ListeningDrill contrast={contrast} />
        )}
      </Scroller>
    </Screen>
  );
}

import { router } from 'expo-router';
import { Fragment } from 'react';
import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';
import { listPapers } from '@/core/papers/papers';

import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card, Heading, Row } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';

export function PapersScreen(): ReactElement {
  const t = useText();
  const { value: papers = [], error } = usePackQuery(listPapers);
  return (
    <Screen title={t('papers.title')}>
      <Scroller>
        <Text className="px-1 text-sm text-muted">{t('papers.about')}</Text>
        <ReadError error={error} />
        {Array.from(
          groupBy(papers, ({ year }) => year),
          ([year, group]) => (
            <Fragment key={year}>
              <Heading>{t('papers.year', { year })}</Heading>
              <Card>
                {group.map(({ id, title, kind }) => (
                  <Row
                    key={id}
                    title={title}
                    badge={t(`papers.kinds.${kind}`)}
                    onPress={() => {
                      router.push({ pathname: '/papers/[id]', params: { id } });
                    }}
                  />
                ))}
              </Card>
            </Fragment>
          ),
        )}
      </Scroller>
    </Screen>
  );
}

import { useState } from 'react';
import type { ReactElement } from 'react';

import { readTopic, TOPICS } from '@/core/encyclopedia/terms';
import type { TermTopic } from '@/core/encyclopedia/terms';

import { Chip } from '../components/buttons';
import { ReadError } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { useGradualCount } from '../hooks/use-gradual';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { TermRow } from './term-links';

const FIRST_ROWS = 16;

export function EncyclopediaScreen(): ReactElement {
  const t = useText();
  const [topic, setTopic] = useState<TermTopic>(TOPICS[0]);
  const { value: terms, error } = usePackQuery(readTopic, topic);
  const drawn = useGradualCount(terms, FIRST_ROWS);
  return (
    <Screen title={t('encyclopedia.title')}>
      <Scroller>
        <View className="mb-1 flex-row flex-wrap gap-x-2">
          {TOPICS.map((each) => (
            <Chip
              key={each}
              label={t(`encyclopedia.topics.${each}`)}
              checked={each === topic}
              onPress={() => {
                setTopic(each);
              }}
            />
          ))}
        </View>
        <ReadError error={error} />
        <Card>
          {terms?.slice(0, drawn).map((summary) => (
            <TermRow key={summary.term} summary={summary} />
          ))}
        </Card>
        {terms !== undefined && (
          <Text className="mt-4 text-center text-xs text-muted">{t('sources.modelWritten')}</Text>
        )}
      </Scroller>
    </Screen>
  );
}

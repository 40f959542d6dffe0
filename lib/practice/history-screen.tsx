import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { SentenceInput, SentenceOutput } from '@/core/protocol/ai/sentence';

import { readOutputs } from '../ai/saved-outputs';
import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Screen, Scroller } from '../components/screen';
import { Card, Heading } from '../components/surfaces';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { useRecords } from '../storage/user-database';
import { AttemptRow } from './attempt-row';
import { MistakeList } from './mistake-list';
import { ScoreFigures } from './score-figures';

const PAGE_SIZE = 30;
/** The figures cover this many of the latest sentences, so that outgrown mistakes drop out. */
const RECENT = 200;

export function HistoryScreen(): ReactElement {
  const t = useText();
  const dates = new Intl.DateTimeFormat(useLanguage(), { dateStyle: 'medium' });
  const [shown, setShown] = useState(PAGE_SIZE);
  const saved = useRecords(
    readOutputs<SentenceInput, SentenceOutput>,
    'sentence',
    Math.max(shown, RECENT) + 1,
  );
  const recent = saved?.slice(0, RECENT) ?? [];
  return (
    <Screen title={t('practice.history')}>
      {saved?.length === 0 && (
        <Notice icon="history" title={t('practice.noHistory')} detail={t('practice.noHistoryHint')}>
          <Button label={t('practice.start')} onPress={() => router.dismissTo('/practice')} />
        </Notice>
      )}
      {saved !== undefined && saved.length > 0 && (
        <Scroller>
          <Card className="gap-2 p-4">
            <ScoreFigures attempts={recent} />
            {saved.length > RECENT && (
              <Text className="text-center text-xs text-muted">
                {t('practice.recentOnly', { number: RECENT })}
              </Text>
            )}
          </Card>
          <MistakeList title={t('practice.commonMistakes')} attempts={recent} />
          <Heading>{t('practice.allSentences')}</Heading>
          <Card className="mb-2">
            {saved.slice(0, shown).map((answer) => (
              <AttemptRow
                key={answer.id}
                answer={answer}
                aside={dates.format(new Date(answer.createdAt))}
              />
            ))}
          </Card>
          {saved.length > shown && (
            <Button quiet label={t('saved.more')} onPress={() => setShown(shown + PAGE_SIZE)} />
          )}
        </Scroller>
      )}
    </Screen>
  );
}

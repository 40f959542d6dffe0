import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GRADES } from '@/core/study/schedule';
import type { Grade } from '@/core/study/schedule';

import { Button } from '../components/buttons';
import { Icon } from '../components/icon';
import { Scroller } from '../components/screen';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { Figures } from './figures';
import { NextDue } from './next-due';
import { useDecks } from './use-decks';

interface SummaryProps {
  deckId: string;
  /** The first grade that each word got. There are none if nothing was due. */
  grades: Grade[];
}

export function Summary({ deckId, grades }: SummaryProps): ReactElement {
  const t = useText();
  const deck = useDecks()?.find(({ id }) => id === deckId);
  const isCapped = deck !== undefined && deck.started < deck.size && deck.fresh.length === 0;
  return (
    <Scroller>
      <Card className="gap-4 px-4 pb-4 pt-8">
        <View className="items-center gap-2">
          <Icon name="check-decagram" size={56} color="link" />
          <Text role="status" className="text-center text-xl font-semibold text-ink">
            {grades.length === 0
              ? t('review.doneToday')
              : t('review.reviewed', { number: grades.length })}
          </Text>
        </View>
        {grades.length > 0 && (
          <Figures
            figures={GRADES.map((grade) => ({
              label: t(`review.grades.${grade}`),
              value: grades.filter((given) => given === grade).length,
            }))}
          />
        )}
        <View>
          <NextDue day={deck?.nextDue ?? null} />
          {isCapped && <Text className="text-center text-sm text-muted">{t('review.capped')}</Text>}
        </View>
        <Button label={t('review.finish')} onPress={() => router.dismissTo('/review')} />
      </Card>
    </Scroller>
  );
}

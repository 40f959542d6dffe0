import type { ReactElement } from 'react';

import { Button } from '../components/buttons';
import { Icon } from '../components/icon';
import { Dock, Scroller } from '../components/screen';
import { Card, Heading } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { AttemptRow } from './attempt-row';
import { MistakeList } from './mistake-list';
import { resultsOf, startRound, useRound } from './round';
import { ScoreFigures } from './score-figures';

export function RoundSummary(): ReactElement {
  const t = useText();
  const answers = useRound((round) => round.answers);
  const results = resultsOf(answers);
  return (
    <>
      <Scroller>
        <Card className="mt-2 gap-4 p-4">
          <View className="items-center gap-1">
            <Icon name="check-decagram" size={48} color="link" />
            <Text role="status" className="text-center text-xl font-semibold text-ink">
              {t('practice.roundOver')}
            </Text>
          </View>
          <ScoreFigures attempts={results.map(({ last }) => last)} />
        </Card>
        <Heading>{t('practice.roundSentences')}</Heading>
        <Card>
          {results.map(({ first, last }) => (
            <AttemptRow
              key={last.id}
              answer={last}
              aside={
                first === last ? undefined : t('practice.firstScore', { score: first.output.score })
              }
            />
          ))}
        </Card>
        <MistakeList title={t('practice.roundMistakes')} attempts={answers} />
      </Scroller>
      <Dock>
        <Button label={t('practice.again')} onPress={startRound} />
      </Dock>
    </>
  );
}

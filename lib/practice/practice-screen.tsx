import { router, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';

import { useSession } from '../account/session';
import { AiScreen } from '../ai/ai-screen';
import { SampleBanner } from '../ai/ai-status';
import { Button, IconButton } from '../components/buttons';
import { Dock, Scroller } from '../components/screen';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { ResultView } from './result-view';
import { claimRound, endRound, resultsOf, revise, ROUND_LENGTH, setWord, useRound } from './round';
import type { Answer } from './round';
import { RoundBar } from './round-bar';
import { RoundSummary } from './round-summary';
import { TurnView } from './turn-view';

function Outcome({ answer }: { answer: Answer }): ReactElement {
  const t = useText();
  const isLast = useRound(({ answers }) => resultsOf(answers).length >= ROUND_LENGTH);
  return (
    <>
      <Scroller>
        <View className="h-2" />
        <SampleBanner engine={answer.engine} />
        <ResultView {...answer} />
      </Scroller>
      <Dock>
        <View className="flex-row flex-wrap gap-2">
          <Button quiet icon="pencil-outline" label={t('practice.revise')} onPress={revise} />
          {!isLast && <Button quiet label={t('practice.finish')} onPress={endRound} />}
          <View className="grow">
            {isLast ? (
              <Button label={t('practice.seeSummary')} onPress={endRound} />
            ) : (
              <Button label={t('practice.next')} onPress={() => setWord(null)} />
            )}
          </View>
        </View>
      </Dock>
    </>
  );
}

function Practice(): ReactElement {
  const { word } = useLocalSearchParams<{ word?: string }>();
  const accountId = useSession(({ account }) => account?.id);
  const shown = useRound((round) => round.shown);
  const isOver = useRound((round) => round.isOver);
  useLayoutEffect(() => {
    if (accountId !== undefined) claimRound(accountId);
  }, [accountId]);
  useLayoutEffect(() => {
    if (typeof word === 'string' && word.trim() !== '') setWord(word.trim());
  }, [word]);
  return (
    <>
      <RoundBar />
      {isOver ? <RoundSummary /> : shown === null ? <TurnView /> : <Outcome answer={shown} />}
    </>
  );
}

export function PracticeScreen(): ReactElement {
  const t = useText();
  const history = (
    <IconButton
      icon="history"
      label={t('practice.history')}
      onPress={() => router.push('/practice/history')}
    />
  );
  return (
    <AiScreen title={t('ai.names.sentence')} actions={history}>
      <Practice />
    </AiScreen>
  );
}

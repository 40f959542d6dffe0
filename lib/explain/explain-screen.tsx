import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { explain } from '@/core/protocol/ai/explain';

import { AiStatus, SampleBanner } from '../ai/ai-status';
import { useAi } from '../ai/use-ai';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { Dock, Scroller } from '../components/screen';
import { SearchField } from '../components/search-field';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { ExplanationView } from './explanation-view';

/** Mounted only for a member, so the word that it was opened with is explained after a purchase too. */
function Explainer(): ReactElement {
  const t = useText();
  const [word, setWord] = useState(String(useLocalSearchParams().word ?? ''));
  const ai = useAi(explain);
  const { data: input } = explain.input.safeParse({ word });
  const submit = (): void => {
    if (input !== undefined) ai.ask(input);
  };
  // eslint-disable-next-line react-hooks/exhaustive-deps -- later words wait for the button
  useEffect(submit, []);
  return (
    <>
      <Scroller key={ai.answer?.output.headword}>
        {ai.answer !== null && (
          <>
            <SampleBanner engine={ai.answer.engine} />
            <ExplanationView output={ai.answer.output} />
          </>
        )}
        {ai.answer === null && !ai.isBusy && (
          <Notice
            icon="lightbulb-on-outline"
            title={t('explain.empty')}
            detail={t('explain.emptyHint')}
          />
        )}
      </Scroller>
      <Dock>
        <AiStatus task={ai} onRetry={submit} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label={t('explain.word')}
              value={word}
              onChange={setWord}
              onSubmit={submit}
            />
          </View>
          <Button
            label={t('explain.submit')}
            disabled={input === undefined || ai.isBusy}
            onPress={submit}
          />
        </View>
      </Dock>
    </>
  );
}

export function ExplainScreen(): ReactElement {
  return (
    <AssistantScreen kind="explain">
      <Explainer />
    </AssistantScreen>
  );
}

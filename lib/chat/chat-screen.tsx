import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { castOf } from '@/core/chat/cast';
import { castIds } from '@/core/protocol/ai/chat';
import type { CastIds } from '@/core/protocol/ai/chat';

import { AiStatus, SampleBanner } from '../ai/ai-status';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Banner } from '../components/banner';
import { Chip, IconButton } from '../components/buttons';
import { Dock, Scroller } from '../components/screen';
import { Composer } from '../conversation/composer';
import { DictationNotices } from '../conversation/dictation-notices';
import { RollingScroller } from '../conversation/rolling-scroller';
import { SpokenRepliesSwitch } from '../conversation/spoken-replies';
import { ThreadEnd } from '../conversation/thread-end';
import { useDictation } from '../conversation/use-dictation';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { localeOf } from '../speech/voices';
import { ChatRecordView } from './chat-record-view';
import { Transcript } from './transcript';
import { useChat } from './use-chat';
import type { Chat } from './use-chat';

/** Speech goes into the field first, so that the report does not blame the learner for mishearings. */
function ChatComposer({ thread, finishing }: Chat): ReactElement {
  const t = useText();
  const dictation = useDictation();
  const isListening = dictation.heard !== null;
  const isWaiting = thread.task.isBusy || finishing.isBusy;
  const dictate = async (): Promise<void> => {
    const heard = await dictation.listen({ locale: localeOf('es'), throughPauses: true });
    thread.setDraft((typed) => `${typed} ${heard?.text ?? ''}`.trim());
  };
  return (
    <>
      <DictationNotices {...dictation} />
      <Composer
        label={t('chat.message')}
        draft={thread.draft}
        isBusy={isListening || isWaiting}
        onChange={thread.setDraft}
        onSend={(text) => {
          dictation.clearFault();
          thread.send(text);
        }}
      >
        <IconButton
          icon={isListening ? 'stop-circle' : 'microphone'}
          color={isListening ? 'wrong' : 'link'}
          label={t(isListening ? 'conversation.stopListening' : 'conversation.dictate')}
          disabled={isWaiting && !isListening}
          onPress={isListening ? dictation.stop : () => void dictate()}
        />
      </Composer>
    </>
  );
}

function Conversation({ ids }: { ids: CastIds }): ReactElement {
  const t = useText();
  const chat = useChat(ids);
  const { thread, turns, finish, finishing, finished } = chat;
  const latest = thread.exchanges.at(-1)?.output;
  const [hinted, setHinted] = useState<typeof latest>();
  if (finished !== null) {
    return (
      <Scroller>
        <SampleBanner engine={finished.engine} />
        <ChatRecordView input={ids} output={finished.output} />
      </Scroller>
    );
  }
  const isLearnersTurn = latest !== undefined && !thread.task.isBusy && !finishing.isBusy;
  return (
    <>
      <RollingScroller cue={thread.task.isBusy || finishing.isBusy}>
        <Transcript ids={ids} exchanges={thread.exchanges} />
        {latest?.goalReached && (
          <Text role="status" className="pt-2 text-center text-sm font-semibold text-correct">
            {t('chat.goalReached')}
          </Text>
        )}
        <ThreadEnd thread={thread} turns={turns} />
        <AiStatus task={finishing} onRetry={finish} />
      </RollingScroller>
      <Dock>
        {isLearnersTurn && hinted === latest && (
          <Banner icon="lightbulb-outline" text={latest.hint} />
        )}
        <View className="flex-row flex-wrap items-center gap-x-2 pl-1">
          <View className="grow">
            <SpokenRepliesSwitch />
          </View>
          <Chip
            icon="lightbulb-outline"
            label={t('chat.hint')}
            disabled={!isLearnersTurn || latest.hint === ''}
            onPress={() => setHinted(latest)}
          />
          <Chip
            icon="flag-checkered"
            label={t('chat.finish')}
            disabled={!isLearnersTurn}
            onPress={finish}
          />
        </View>
        <ChatComposer {...chat} />
      </Dock>
    </>
  );
}

export function ChatScreen(): ReactElement {
  const language = useLanguage();
  const { data: ids } = castIds.safeParse(useLocalSearchParams());
  if (ids === undefined) return <Redirect href="/chat" />;
  return (
    <AssistantScreen kind="chat" title={castOf(ids).scenario.title[language]}>
      <Conversation ids={ids} />
    </AssistantScreen>
  );
}

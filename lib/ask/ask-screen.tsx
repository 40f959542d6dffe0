import type { ReactElement } from 'react';

import { ask } from '@/core/protocol/ai/ask';
import { trimThread } from '@/core/protocol/ai/thread';

import { callAi } from '../ai/call-ai';
import { AssistantScreen } from '../assistant/assistant-screen';
import { Notice } from '../components/notice';
import { Dock } from '../components/screen';
import { Card, Row } from '../components/surfaces';
import { Composer } from '../conversation/composer';
import { RollingScroller } from '../conversation/rolling-scroller';
import { SpokenRepliesSwitch, useSpokenReplies } from '../conversation/spoken-replies';
import { ThreadEnd } from '../conversation/thread-end';
import { turnsOf, useThread } from '../conversation/use-thread';
import { engineOf, useThreadSaver } from '../conversation/use-thread-saver';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { AnswersView, passagesOf } from './answers-view';
import type { Answer } from './answers-view';

const STARTERS = ['contrast', 'grammar', 'region'] as const;

const textOf = ({ answer }: Answer): string => answer;

function Starters({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const t = useText();
  return (
    <>
      <Notice icon="chat-question-outline" title={t('ask.empty')} />
      <Card>
        {STARTERS.map((key) => t(`ask.starters.${key}`)).map((question) => (
          <Row key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </Card>
    </>
  );
}

export function AskScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const say = useSpokenReplies();
  const save = useThreadSaver('ask');
  const thread = useThread<Answer>(
    async (text, earlier) => {
      const turns = trimThread([...turnsOf(earlier, textOf), { speaker: 'learner', text }]);
      const { engine, output } = await callAi(ask, { turns });
      return { engine, output: { ...output, language } };
    },
    (answer, exchanges) => {
      save({ engine: engineOf(exchanges), input: { text: exchanges[0]?.said }, output: exchanges });
      void say(passagesOf(answer));
    },
  );
  return (
    <AssistantScreen kind="ask">
      <RollingScroller cue={thread.task.isBusy}>
        {thread.exchanges.length === 0 && thread.pending === null && (
          <Starters onAsk={thread.send} />
        )}
        <AnswersView output={thread.exchanges} />
        <ThreadEnd thread={thread} turns={turnsOf(thread.exchanges, textOf)} />
      </RollingScroller>
      <Dock>
        <Composer
          label={t('ask.question')}
          draft={thread.draft}
          isBusy={thread.task.isBusy}
          onChange={thread.setDraft}
          onSend={thread.send}
        >
          <SpokenRepliesSwitch />
        </Composer>
      </Dock>
    </AssistantScreen>
  );
}

import { useEffect, useState } from 'react';

import { castOf } from '@/core/chat/cast';
import { chatReply, chatReport } from '@/core/protocol/ai/chat';
import type { CastIds, ChatReply } from '@/core/protocol/ai/chat';
import type { AiReply } from '@/core/protocol/ai/kind';
import { trimThread } from '@/core/protocol/ai/thread';
import type { Turn } from '@/core/protocol/ai/thread';

import { callAi } from '../ai/call-ai';
import { useSpokenReplies } from '../conversation/spoken-replies';
import { turnsOf, useThread } from '../conversation/use-thread';
import type { Exchange, Thread } from '../conversation/use-thread';
import { engineOf, useThreadSaver } from '../conversation/use-thread-saver';
import { useTask } from '../hooks/use-task';
import type { Task } from '../hooks/use-task';
import type { ChatRecord } from './chat-record-view';
import { inVoiceOf } from './transcript';

export interface Chat {
  thread: Thread<ChatReply>;
  turns: Turn[];
  /** Asks for the report, which ends the conversation. */
  finish: () => void;
  finishing: Task;
  finished: AiReply<ChatRecord> | null;
}

export function useChat(ids: CastIds): Chat {
  const { scenario, partner } = castOf(ids);
  const say = useSpokenReplies();
  const save = useThreadSaver('chat');
  const finishing = useTask();
  const [finished, setFinished] = useState<Chat['finished']>(null);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the opening is said once
  useEffect(() => void say(inVoiceOf(partner, scenario.opening.es)), []);

  const fromOpening = (exchanges: Exchange<ChatReply>[]): Turn[] => [
    { speaker: 'assistant', text: scenario.opening.es },
    ...turnsOf(exchanges, ({ reply }) => reply),
  ];
  const thread = useThread<ChatReply>(
    (text, earlier) => {
      const turns = trimThread([...fromOpening(earlier), { speaker: 'learner', text }]);
      return callAi(chatReply, { ...ids, step: 'reply', turns });
    },
    ({ reply }, exchanges) => {
      save({ engine: engineOf(exchanges), input: ids, output: { exchanges, report: null } });
      void say(inVoiceOf(partner, reply));
    },
  );
  const { exchanges } = thread;
  const turns = fromOpening(exchanges);
  const finish = (): void =>
    finishing.run(async () => {
      const report = await callAi(chatReport, { ...ids, step: 'report', turns: trimThread(turns) });
      const record = {
        engine: report.engine,
        output: { exchanges, report: report.output },
      };
      save({ ...record, input: ids });
      setFinished(record);
    });
  return { thread, turns, finish, finishing, finished };
}

import { useState } from 'react';

import type { AiReply } from '@/core/protocol/ai/kind';
import { message } from '@/core/protocol/ai/text';
import type { Turn } from '@/core/protocol/ai/thread';

import { useTask } from '../hooks/use-task';
import type { Task } from '../hooks/use-task';

export type Exchange<Reply> = AiReply<Reply> & { said: string };

export interface Thread<Reply> {
  exchanges: Exchange<Reply>[];
  /** What was sent and is not yet answered. */
  pending: string | null;
  draft: string;
  setDraft: (draft: string | ((draft: string) => string)) => void;
  send: (said: string) => void;
  retry: () => void;
  task: Task;
}

export function turnsOf<Reply>(
  exchanges: Exchange<Reply>[],
  textOf: (reply: Reply) => string,
): Turn[] {
  return exchanges.flatMap(({ said, output }): Turn[] => [
    { speaker: 'learner', text: said },
    { speaker: 'assistant', text: textOf(output) },
  ]);
}

/** Messages and their replies. A message that gets none goes back into the field. */
export function useThread<Reply>(
  respond: (said: string, earlier: Exchange<Reply>[]) => Promise<AiReply<Reply>>,
  onReply: (reply: Reply, exchanges: Exchange<Reply>[]) => void,
): Thread<Reply> {
  const [exchanges, setExchanges] = useState<Exchange<Reply>[]>([]);
  const [pending, setPending] = useState<string | null>(null);
  const [draft, setDraft] = useState('');
  const task = useTask();
  const send = (said: string): void =>
    task.run(async () => {
      setPending(said);
      setDraft((typed) => (typed.trim() === said ? '' : typed));
      try {
        const reply = await respond(said, exchanges);
        const next = [...exchanges, { said, ...reply }];
        setExchanges(next);
        onReply(reply.output, next);
      } catch (error) {
        setDraft((typed) => `${said} ${typed}`.trim());
        throw error;
      } finally {
        setPending(null);
      }
    });
  const retry = (): void => {
    const { data: said } = message.safeParse(draft);
    if (said !== undefined) send(said);
  };
  return { exchanges, pending, draft, setDraft, send, retry, task };
}

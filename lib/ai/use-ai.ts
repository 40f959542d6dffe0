import { useState } from 'react';

import type { AiKind, AiReply } from '@/core/protocol/ai/kind';

import { useTask } from '../hooks/use-task';
import type { Task } from '../hooks/use-task';
import { saveRecords } from '../storage/user-database';
import { callAi } from './call-ai';
import { saveOutput } from './saved-outputs';

type Answer<Input, Output> = AiReply<Output> & { input: Input };

export interface Ai<Input, Output> extends Omit<Task, 'run'> {
  /** The latest reply, with what was asked. */
  answer: Answer<Input, Output> | null;
  ask: (input: Input, onAnswer?: (answer: Answer<Input, Output>) => void) => void;
  clear: () => void;
}

/** A screen's calls of one kind. Each reply is saved. */
export function useAi<Input, Output>(kind: AiKind<Input, Output>): Ai<Input, Output> {
  const { run, ...task } = useTask();
  const [answer, setAnswer] = useState<Answer<Input, Output> | null>(null);
  return {
    ...task,
    answer,
    ask: (input, onAnswer) =>
      run(async () => {
        const next = { input, ...(await callAi(kind, input)) };
        saveRecords((db) => saveOutput(db, kind.kind, next));
        setAnswer(next);
        onAnswer?.(next);
      }),
    clear: () => setAnswer(null),
  };
}

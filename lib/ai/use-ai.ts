import { useState } from 'react';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';

import type { AiKind, AiReply } from '@/core/protocol/ai/kind';

import { useTask } from '../hooks/use-task';
import type { Task } from '../hooks/use-task';
import { saveRecords } from '../storage/user-database';
import { callAi } from './call-ai';
import { saveOutput } from './saved-outputs';

/** A reply, with what was asked and the id of its saved copy. */
export type AiAnswer<Input, Output> = AiReply<Output> & { id: string; input: Input };

export interface Ai<Input, Output> extends Omit<Task, 'run'> {
  /** Of the latest call only: after a failure, an older one would pass for the new input's. */
  answer: AiAnswer<Input, Output> | null;
  ask: (input: Input, onAnswer?: (answer: AiAnswer<Input, Output>) => void) => void;
}

/** A screen's calls of one kind. Each reply is saved. */
export function useAi<Input, Output>(kind: AiKind<Input, Output>): Ai<Input, Output> {
  const { run, ...task } = useTask();
  const [answer, setAnswer] = useState<AiAnswer<Input, Output> | null>(null);
  return {
    ...task,
    answer,
    ask: (input, onAnswer) =>
      run(async () => {
        Keyboard.dismiss();
        setAnswer(null);
        const next = { id: uuid.v4(), input, ...(await callAi(kind, input)) };
        saveRecords((db) => saveOutput(db, kind.kind, next));
        setAnswer(next);
        onAnswer?.(next);
      }),
  };
}

import { useState } from 'react';
import uuid from 'react-native-uuid';

import type { AiKindName, Engine } from '@/core/protocol/ai/kind';

import { saveOutput } from '../ai/saved-outputs';
import { saveRecords } from '../storage/user-database';

/** One sample reply marks the whole thread. */
export function engineOf(replies: { engine: Engine }[]): Engine {
  return (replies.find(({ engine }) => engine === 'standIn') ?? replies[0])?.engine ?? 'model';
}

/** Keeps a thread as one saved output, which each call replaces. */
export function useThreadSaver(
  kind: AiKindName,
): (thread: { engine: Engine; input: unknown; output: unknown }) => void {
  const [id] = useState(() => uuid.v4());
  return (thread) => saveRecords((db) => saveOutput(db, kind, { id, ...thread }));
}

import type { ReactElement } from 'react';

import { THREAD_LIMITS, trimThread } from '@/core/protocol/ai/thread';
import type { Turn } from '@/core/protocol/ai/thread';

import { AiStatus, SampleBanner } from '../ai/ai-status';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { LearnerBubble } from './bubbles';
import type { Thread } from './use-thread';
import { engineOf } from './use-thread-saver';

/** What follows the last reply: the message on its way, and whatever the user should know. */
export function ThreadEnd({
  thread,
  turns,
}: {
  thread: Thread<unknown>;
  turns: Turn[];
}): ReactElement {
  const t = useText();
  return (
    <View className="pt-1">
      <SampleBanner engine={engineOf(thread.exchanges)} />
      {trimThread(turns).length < turns.length && (
        <Text className="py-1 text-center text-xs text-muted">
          {t('conversation.trimmed', THREAD_LIMITS)}
        </Text>
      )}
      {thread.pending !== null && <LearnerBubble text={thread.pending} />}
      <AiStatus task={thread.task} onRetry={thread.retry} />
    </View>
  );
}

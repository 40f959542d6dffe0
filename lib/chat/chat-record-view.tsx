import type { ReactElement } from 'react';

import type { CastIds, ChatReply, ChatReport } from '@/core/protocol/ai/chat';

import { SampleBanner } from '../ai/ai-status';
import { CorrectionsCard } from '../assistant/corrections-card';
import { Points } from '../assistant/points';
import { RulesOnlyNotice } from '../assistant/rules-only-notice';
import { Heading } from '../components/surfaces';
import type { Exchange } from '../conversation/use-thread';
import { engineOf } from '../conversation/use-thread-saver';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { Transcript } from './transcript';

/** A conversation as it is saved. One that was left unfinished has no report. */
export interface ChatRecord {
  exchanges: Exchange<ChatReply>[];
  report: ChatReport | null;
}

function Report({ assessment, messages, unchecked }: ChatReport): ReactElement {
  const t = useText();
  return (
    <>
      {assessment === null ? (
        <RulesOnlyNotice unchecked={unchecked} />
      ) : (
        <>
          <Points
            title={t(assessment.goalReached ? 'chat.goalReached' : 'chat.goalOpen')}
            points={[assessment.summary]}
          />
          <Points title={t('chat.strengths')} points={assessment.strengths} />
          <Points title={t('chat.advice')} points={assessment.advice} />
        </>
      )}
      {messages.length === 0 && unchecked.length === 0 && (
        <Points title={t('chat.corrections')} points={[t('output.noErrors')]} />
      )}
      {messages.length > 0 && <Heading>{t('chat.corrections')}</Heading>}
      <View className="gap-2">
        {messages.map((corrected, place) => (
          <CorrectionsCard key={place} {...corrected} />
        ))}
      </View>
      <Heading>{t('chat.transcript')}</Heading>
    </>
  );
}

export function ChatRecordView({
  input,
  output,
}: {
  input: CastIds;
  output: ChatRecord;
}): ReactElement {
  return (
    <>
      {output.report !== null && (
        <>
          <Report {...output.report} />
          {/* The checker's report is real even where the partner's lines were samples. */}
          <SampleBanner engine={engineOf(output.exchanges)} />
        </>
      )}
      <Transcript ids={input} exchanges={output.exchanges} />
    </>
  );
}

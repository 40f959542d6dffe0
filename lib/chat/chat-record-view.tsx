import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { castOf } from '@/core/chat/cast';
import type { CastIds, ChatReply, ChatReport } from '@/core/protocol/ai/chat';

import { SampleBanner } from '../ai/ai-status';
import { CorrectionsCard } from '../assistant/corrections-card';
import { Points } from '../assistant/points';
import { Banner } from '../components/banner';
import { Heading } from '../components/surfaces';
import type { Exchange } from '../conversation/use-thread';
import { engineOf } from '../conversation/use-thread-saver';
import { View } from '../platform/primitives';
import { Transcript } from './transcript';

/** A conversation as it is saved. One that was left unfinished has no report. */
export interface ChatRecord {
  exchanges: Exchange<ChatReply>[];
  report: ChatReport | null;
}

function Report({ assessment, messages }: ChatReport): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {assessment === null ? (
        <Banner icon="spellcheck" text={t('output.rulesOnly')} />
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
      {messages.length === 0 ? (
        <Points title={t('chat.corrections')} points={[t('output.noErrors')]} />
      ) : (
        <Heading>{t('chat.corrections')}</Heading>
      )}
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
      <Transcript cast={castOf(input)} exchanges={output.exchanges} />
    </>
  );
}

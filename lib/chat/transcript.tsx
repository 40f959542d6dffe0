import { Fragment, memo, useState } from 'react';
import type { ReactElement } from 'react';

import { castOf } from '@/core/chat/cast';
import type { Cast, Partner } from '@/core/chat/cast';
import type { CastIds, ChatReply } from '@/core/protocol/ai/chat';

import { SpanishText } from '../bubble/spanish-text';
import { IconButton } from '../components/buttons';
import { Card } from '../components/surfaces';
import { LearnerBubble, ReplyBubble } from '../conversation/bubbles';
import type { Exchange } from '../conversation/use-thread';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import type { Passage } from '../speech/passages';
import { ReadAloudButton } from '../speech/read-aloud-button';

export const inVoiceOf = ({ country }: Partner, text: string): Passage[] => [
  { text, language: 'es', country },
];

function Briefing({ scenario, partner }: Cast): ReactElement {
  const t = useText();
  const language = useLanguage();
  const words = partner.words
    .map(({ word, means }) => `${word} = ${means}`)
    .join(t('common.listSeparator'));
  return (
    <Card className="gap-1 px-3 py-2">
      <Text className="text-sm font-semibold text-link">{`${partner.home[language]} · ${scenario.level}`}</Text>
      <Text className="text-base text-ink">
        {t('chat.goal', { goal: scenario.goal[language] })}
      </Text>
      <Text className="text-sm text-muted">{t('chat.localWords', { words })}</Text>
    </Card>
  );
}

/** The translation waits to be asked for, so that the learner tries the Spanish first. */
const PartnerLine = memo(function PartnerLine({
  partner,
  reply,
  translation,
}: {
  partner: Partner;
  reply: string;
  translation: string;
}): ReactElement {
  const t = useText();
  const [isTranslated, setTranslated] = useState(false);
  const actions = (
    <>
      <ReadAloudButton passages={inVoiceOf(partner, reply)} />
      {translation !== '' && translation !== reply && !isTranslated && (
        <IconButton
          icon="translate"
          size={20}
          label={t('chat.showTranslation')}
          onPress={() => setTranslated(true)}
        />
      )}
    </>
  );
  return (
    <ReplyBubble actions={actions}>
      <Text className="text-base text-ink">
        <SpanishText text={reply} />
      </Text>
      {isTranslated && <Text className="text-sm text-muted">{translation}</Text>}
    </ReplyBubble>
  );
});

export const Transcript = memo(function Transcript({
  ids,
  exchanges,
}: {
  ids: CastIds;
  exchanges: Exchange<ChatReply>[];
}): ReactElement {
  const language = useLanguage();
  const { partner, scenario } = castOf(ids);
  return (
    <>
      <Briefing partner={partner} scenario={scenario} />
      <PartnerLine
        partner={partner}
        reply={scenario.opening.es}
        translation={scenario.opening[language]}
      />
      {exchanges.map(({ said, output }, place) => (
        <Fragment key={place}>
          <LearnerBubble text={said} />
          <PartnerLine partner={partner} {...output} />
        </Fragment>
      ))}
    </>
  );
});

import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { AiStatus } from '../ai/ai-status';
import { PassageText } from '../assistant/text-card';
import { Card } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { ReadAloudButton } from '../speech/read-aloud-button';
import type { Utterance } from './use-transcript';

function UtteranceCard({
  text,
  from,
  children,
}: Utterance & { children: ReactNode }): ReactElement {
  return (
    <Card className="mt-2 px-3 py-2">
      <Text className="text-base text-muted">
        <PassageText text={text} language={from} />
      </Text>
      {children}
    </Card>
  );
}

/** The screen is drawn again for each word that is heard, and these need not be. */
const Translated = memo(function Translated({
  translation,
  ...utterance
}: Utterance & { translation: string }): ReactElement {
  const passage = { text: translation, language: utterance.to };
  return (
    <UtteranceCard {...utterance}>
      <View className="-mr-3 flex-row items-center">
        <Text className="flex-1 text-lg font-semibold text-ink">
          <PassageText {...passage} />
        </Text>
        <ReadAloudButton passages={[passage]} />
      </View>
    </UtteranceCard>
  );
});

interface UtterancesViewProps {
  output: Utterance[];
  /** A saved transcript has none. */
  onRetry?: (place: number) => void;
}

export function UtterancesView({ output, onRetry }: UtterancesViewProps): ReactElement[] {
  const t = useText();
  return output.map((utterance, place) => {
    const { reply, failure } = utterance;
    if (reply !== null) return <Translated key={place} {...utterance} {...reply.output} />;
    return (
      <UtteranceCard key={place} {...utterance}>
        {onRetry === undefined ? (
          <Text className="text-sm text-hint">{t('interpret.untranslated')}</Text>
        ) : (
          <AiStatus task={{ isBusy: failure === null, failure }} onRetry={() => onRetry(place)} />
        )}
      </UtteranceCard>
    );
  });
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AiStatus } from '../ai/ai-status';
import { PassageText } from '../assistant/text-card';
import { Card } from '../components/surfaces';
import { Text, View } from '../platform/primitives';
import { ReadAloudButton } from '../speech/read-aloud-button';
import type { Utterance } from './use-transcript';

interface UtterancesViewProps {
  output: Utterance[];
  /** A saved transcript has none. */
  onRetry?: (place: number) => void;
}

export function UtterancesView({ output, onRetry }: UtterancesViewProps): ReactElement[] {
  const { t } = useTranslation();
  return output.map(({ text, from, to, reply, failure }, place) => {
    const translation = reply === null ? null : { text: reply.output.translation, language: to };
    return (
      <Card key={place} className="mt-2 px-3 py-2">
        <Text className="text-base text-muted">
          <PassageText text={text} language={from} />
        </Text>
        {translation !== null ? (
          <View className="-mr-3 flex-row items-center">
            <Text className="flex-1 text-lg font-semibold text-ink">
              <PassageText {...translation} />
            </Text>
            <ReadAloudButton passages={[translation]} />
          </View>
        ) : onRetry === undefined ? (
          <Text className="text-sm text-hint">{t('interpret.untranslated')}</Text>
        ) : (
          <AiStatus task={{ isBusy: failure === null, failure }} onRetry={() => onRetry(place)} />
        )}
      </Card>
    );
  });
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { ReactElement } from 'react';

import type { LanguagePair } from '@/core/protocol/ai/text';

import { Button } from '../components/buttons';
import { Icon } from '../components/icon';
import { areRepliesSpoken } from '../conversation/spoken-replies';
import type { Dictation } from '../conversation/use-dictation';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { Control } from '../platform/tab-stops';
import { localeOf } from '../speech/voices';

/** Recognisers give up after some seconds of silence. After this many in a row, so do we. */
const MOST_SILENCES = 6;

export interface MicrophoneProps {
  dictation: Dictation;
  pair: LanguagePair;
  offline: boolean;
  onSaid: (text: string, pair: LanguagePair) => Promise<boolean>;
}

export function HoldToTalk({ dictation, pair, offline, onSaid }: MicrophoneProps): ReactElement {
  const t = useText();
  const talk = async (): Promise<void> => {
    const heard = await dictation.listen({
      locale: localeOf(pair.from),
      offline,
      throughPauses: true,
    });
    if (heard !== null && heard.text !== '') await onSaid(heard.text, pair);
  };
  const isIdle = dictation.heard === null;
  return (
    <Control
      role="button"
      className="min-h-14 select-none flex-row items-center justify-center gap-2 rounded-card bg-accent px-4 active:opacity-80 web:touch-none"
      onPressIn={() => void talk()}
      onPressOut={dictation.stop}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={isIdle ? () => void talk() : dictation.stop}
    >
      <Icon name="microphone" color="on-accent" />
      <Text className="shrink text-base font-semibold text-on-accent">
        {isIdle
          ? t('interpret.hold', { language: t(`textLanguages.${pair.from}`) })
          : t('interpret.release')}
      </Text>
    </Control>
  );
}

/** Listens again after each pause, which works also where a recogniser has no continuous mode. */
export function ContinuousListening({
  dictation,
  pair,
  offline,
  onSaid,
}: MicrophoneProps): ReactElement {
  const t = useText();
  const [isOn, setOn] = useState(false);
  const current = useRef<symbol>(null);
  const { listen, stop: stopListening } = dictation;
  const stop = useCallback(() => {
    current.current = null;
    stopListening();
    setOn(false);
  }, [stopListening]);
  useFocusEffect(useCallback(() => stop, [stop]));

  const start = async (): Promise<void> => {
    const session = Symbol();
    const end = (): void => {
      if (current.current === session) stop();
    };
    current.current = session;
    setOn(true);
    for (let silences = 0; current.current === session && silences < MOST_SILENCES;) {
      const heard = await listen({ locale: localeOf(pair.from), offline });
      if (heard?.fault !== null) end();
      if (heard === null || heard.text === '') {
        silences++;
        continue;
      }
      silences = 0;
      const spoken = onSaid(heard.text, pair).then((wasTranslated) => {
        if (!wasTranslated) end();
      });
      if (areRepliesSpoken()) await spoken;
    }
    end();
  };
  return isOn ? (
    <Button quiet icon="stop" label={t('conversation.stopListening')} onPress={stop} />
  ) : (
    <Button icon="microphone" label={t('interpret.start')} onPress={() => void start()} />
  );
}

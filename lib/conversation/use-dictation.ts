import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { recogniser } from '../platform/recogniser';
import type { Heard, RecognitionFault } from '../platform/recognition';
import { stopPlaying } from '../speech/player';

interface DictationOptions {
  locale: string;
  throughPauses?: boolean;
  offline?: boolean;
}

export interface Dictation {
  /** What has been heard so far, or null while the microphone is off. */
  heard: string | null;
  fault: RecognitionFault | null;
  /** Set while the user is being asked whether speech may leave the device. */
  answerConsent: ((isAllowed: boolean) => void) | null;
  /** Resolves with what was said, or null if it was already listening or the user said no. */
  listen: (options: DictationOptions) => Promise<Heard | null>;
  stop: () => void;
  isListening: () => boolean;
  clearFault: () => void;
}

/** Holds until the app is closed. */
let hasConsent = false;

export function useDictation(): Dictation {
  const [heard, setHeard] = useState<string | null>(null);
  const [fault, setFault] = useState<RecognitionFault | null>(null);
  const [answerConsent, setAnswerConsent] = useState<Dictation['answerConsent']>(null);
  const current = useRef<AbortController>(null);
  const stop = useCallback(() => current.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const hear = async (
    { locale, throughPauses = false, offline = false }: DictationOptions,
    signal: AbortSignal,
  ): Promise<Heard | null> => {
    const place = await recogniser.placeFor(locale);
    if (place === 'nowhere' || (offline && place === 'elsewhere'))
      return { text: '', fault: 'unavailable' };
    const mayLeaveDevice = place !== 'onDevice';
    if (mayLeaveDevice && !hasConsent) {
      hasConsent = await new Promise<boolean>((resolve) => setAnswerConsent(() => resolve));
      setAnswerConsent(null);
      if (!hasConsent) return null;
    }
    stopPlaying();
    setHeard('');
    return recogniser.listen({
      locale,
      throughPauses,
      mayLeaveDevice,
      stop: signal,
      onHeard: setHeard,
    });
  };

  const listen: Dictation['listen'] = async (options) => {
    if (current.current !== null) return null;
    current.current = new AbortController();
    setFault(null);
    const result = await hear(options, current.current.signal).catch((): Heard => ({
      text: '',
      fault: 'failed',
    }));
    current.current = null;
    setHeard(null);
    setFault(result?.fault ?? null);
    return result;
  };
  return {
    heard,
    fault,
    answerConsent,
    listen,
    stop,
    isListening: () => current.current !== null,
    clearFault: () => setFault(null),
  };
}

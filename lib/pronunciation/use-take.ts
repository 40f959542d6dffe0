import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useRef, useState } from 'react';

import { stopPlaying } from '../speech/player';

export const LONGEST_TAKE_SECONDS = 5;

export type Take =
  | { state: 'none' | 'starting' | 'recording' | 'denied' | 'failed' }
  | { state: 'recorded'; uri: string };

/** One short recording of the learner, which is kept only until the next. */
export function useTake(): { take: Take; toggle: () => void } {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const [take, setTake] = useState<Take>({ state: 'none' });
  const limit = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(limit.current);
    },
    [],
  );

  const run = (step: () => Promise<Take>): void => {
    step().then(setTake, () => {
      setTake({ state: 'failed' });
    });
  };
  const stop = async (): Promise<Take> => {
    clearTimeout(limit.current);
    await recorder.stop();
    return recorder.uri === null ? { state: 'failed' } : { state: 'recorded', uri: recorder.uri };
  };
  const start = async (): Promise<Take> => {
    setTake({ state: 'starting' });
    if (!(await requestRecordingPermissionsAsync()).granted) return { state: 'denied' };
    stopPlaying();
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    limit.current = setTimeout(run, LONGEST_TAKE_SECONDS * 1000, stop);
    return { state: 'recording' };
  };
  return {
    take,
    toggle: () => {
      if (take.state !== 'starting') run(take.state === 'recording' ? stop : start);
    },
  };
}

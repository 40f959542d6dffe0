import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useLayoutEffect, useRef, useState } from 'react';

import { stopPlaying } from '../speech/player';

export const LONGEST_TAKE_SECONDS = 5;

/** On phones, AAC in an M4A file. */
const VOICE = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

export type Take =
  | { state: 'none' | 'starting' | 'recording' | 'denied' | 'failed' }
  | { state: 'recorded'; uri: string };

/** One recording of the learner, which is kept only until the next. */
export function useTake(
  longestSeconds = LONGEST_TAKE_SECONDS,
  onRecorded?: (uri: string) => void,
): { take: Take; toggle: () => void } {
  const recorder = useAudioRecorder(VOICE);
  const [take, setTake] = useState<Take>({ state: 'none' });
  const limit = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMounted = useRef(false);
  const isBusy = useRef(false);
  // A browser would keep the microphone open. This runs before expo-audio releases the recorder.
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      clearTimeout(limit.current);
      if (recorder.isRecording) void recorder.stop();
    };
  }, [recorder]);

  const run = (step: () => Promise<Take>): void => {
    if (isBusy.current) return;
    isBusy.current = true;
    void step()
      .catch((): Take => ({ state: 'failed' }))
      .then((next) => {
        isBusy.current = false;
        setTake(next);
        if (next.state === 'recorded') onRecorded?.(next.uri);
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
    if (!isMounted.current) return stop().then(() => ({ state: 'none' }));
    limit.current = setTimeout(run, longestSeconds * 1000, stop);
    return { state: 'recording' };
  };
  return {
    take,
    toggle: () => {
      run(take.state === 'recording' ? stop : start);
    },
  };
}

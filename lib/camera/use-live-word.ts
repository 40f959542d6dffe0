import type { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';

import { meaningAt } from '@/core/camera/meanings';
import { aimAtCentre } from '@/core/camera/regions';
import type { GlossedSegment } from '@/core/dictionary/search/word-by-word';
import type { OcrLanguage } from '@/core/protocol/ocr';

import { failureOf } from '../api/failure';
import type { FailureCode } from '../api/failure';
import { usePacks } from '../packs/packs';
import { capture, FRAMES, recognize } from './capture';

const REST_MS = 700;
/** A phone that was put down stops sending pictures after this many with no new word. */
const IDLE_FRAMES = 30;

interface LiveWord {
  /** The last word that the dictionary knew. A blurred frame does not take it away. */
  word: GlossedSegment | null;
  failure: FailureCode | null;
  isPaused: boolean;
  setPaused: (isPaused: boolean) => void;
}

/** Reads the word under the reticle, one frame at a time. */
export function useLiveWord(camera: CameraView | null, language: OcrLanguage): LiveWord {
  const packs = usePacks();
  const [word, setWord] = useState<GlossedSegment | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const [isPaused, setPaused] = useState(false);
  useEffect(() => {
    if (camera === null || isPaused) return;
    const stop = new AbortController();
    const isStopped = (): boolean => stop.signal.aborted;
    const readFrame = async (): Promise<GlossedSegment | null> => {
      // A camera that is starting or focusing refuses a picture now and then.
      const image = await capture(camera, FRAMES.live).catch(() => null);
      const aim =
        image === null ? null : aimAtCentre(await recognize({ image, language }, stop.signal));
      return aim === null ? null : meaningAt(packs, aim);
    };
    const watch = async (): Promise<null> => {
      let last = '';
      for (let idle = 0; idle < IDLE_FRAMES && !isStopped(); idle++) {
        const found = await readFrame();
        if (!isStopped() && found !== null && found.readings.length > 0 && found.text !== last) {
          [last, idle] = [found.text, 0];
          setWord(found);
        }
        await new Promise((resolve) => setTimeout(resolve, REST_MS));
      }
      return null;
    };
    setFailure(null);
    void watch()
      .catch(failureOf)
      .then((ending) => {
        if (isStopped()) return;
        setFailure(ending);
        setPaused(true);
      });
    return () => stop.abort();
  }, [camera, isPaused, language, packs]);
  return { word, failure, isPaused, setPaused };
}

import { useEffect, useState } from 'react';

import type { LanguagePair } from '@/core/protocol/ai/text';

import { useTask } from '../hooks/use-task';
import type { TranslationPackState } from '../platform/device-translation';
import { deviceTranslator } from '../platform/device-translator';
import { recogniser } from '../platform/recogniser';
import { localeOf } from '../speech/voices';

export interface OfflinePack {
  /** Null until the platform has answered. */
  state: TranslationPackState | 'downloading' | 'failed' | null;
  download: () => void;
}

/** The platform's own packs for a pair of languages. It is asked only in offline mode. */
export function useOfflinePack({ from, to }: LanguagePair, offline: boolean): OfflinePack {
  const [state, setState] = useState<TranslationPackState | null>(null);
  const { isBusy, failure, run } = useTask();
  useEffect(() => {
    if (!offline || isBusy) return;
    let isCurrent = true;
    void deviceTranslator
      .stateOf({ from, to })
      .catch(() => 'unsupported' as const)
      .then((next) => {
        if (isCurrent) setState(next);
      });
    return () => {
      isCurrent = false;
      setState(null);
    };
  }, [from, to, offline, isBusy]);
  const download = (): void =>
    run(() =>
      Promise.all([
        deviceTranslator.download({ from, to }),
        // Without a speech pack the user can still type, and is told so on trying to speak.
        Promise.allSettled([from, to].map((language) => recogniser.install(localeOf(language)))),
      ]),
    );
  if (isBusy) return { state: 'downloading', download };
  return { state: state === 'downloadable' && failure !== null ? 'failed' : state, download };
}

/** The browser's Translator API, which desktop Chrome and Edge have. */
import type { LanguagePair } from '@/core/protocol/ai/text';

import type { DeviceTranslator } from './device-translation';

interface Languages {
  sourceLanguage: string;
  targetLanguage: string;
}

interface Session {
  translate: (text: string) => Promise<string>;
  destroy: () => void;
}

const { Translator } = globalThis as {
  Translator?: {
    availability: (languages: Languages) => Promise<string>;
    create: (languages: Languages) => Promise<Session>;
  };
};

const languagesOf = ({ from, to }: LanguagePair): Languages => ({
  sourceLanguage: from,
  targetLanguage: to,
});

/** Downloads the pack if it is not there yet. */
function openSession(pair: LanguagePair): Promise<Session> {
  if (Translator === undefined) throw new Error('This browser has no translator');
  return Translator.create(languagesOf(pair));
}

export const deviceTranslator: DeviceTranslator = {
  async stateOf(pair) {
    const state = (await Translator?.availability(languagesOf(pair))) ?? 'unavailable';
    if (state === 'unavailable') return 'unsupported';
    return state === 'available' ? 'ready' : 'downloadable';
  },
  async download(pair) {
    (await openSession(pair)).destroy();
  },
  async translate(text, pair) {
    const session = await openSession(pair);
    return session.translate(text).finally(() => session.destroy());
  },
};

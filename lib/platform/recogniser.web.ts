/** The browser's own recogniser: the library's web build cannot ask for on-device recognition. */
import { faultOf, joinHeard } from './recognition';
import type { Heard, Recogniser } from './recognition';

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: (event: { results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start: () => void;
  stop: () => void;
}

interface LocalPack {
  langs: string[];
  processLocally: true;
}

interface RecognitionClass {
  new (): Recognition;
  available?: (pack: LocalPack) => Promise<string>;
  install?: (pack: LocalPack) => Promise<boolean>;
}

const { SpeechRecognition, webkitSpeechRecognition } = globalThis as {
  SpeechRecognition?: RecognitionClass;
  webkitSpeechRecognition?: RecognitionClass;
};
const Browser = SpeechRecognition ?? webkitSpeechRecognition;

export const recogniser: Recogniser = {
  async placeFor(locale) {
    if (Browser === undefined) return 'nowhere';
    const pack = await Browser.available?.({ langs: [locale], processLocally: true });
    return pack === 'available' ? 'onDevice' : 'elsewhere';
  },
  async install(locale) {
    await Browser?.install?.({ langs: [locale], processLocally: true });
  },
  listen: ({ locale, mayLeaveDevice, throughPauses, stop, onHeard }) =>
    new Promise((resolve) => {
      const heard: Heard = { text: '', fault: Browser === undefined ? 'unavailable' : null };
      if (Browser === undefined || stop.aborted) {
        resolve(heard);
        return;
      }
      const recognition = new Browser();
      recognition.lang = locale;
      recognition.continuous = throughPauses;
      recognition.interimResults = true;
      recognition.processLocally = !mayLeaveDevice;
      recognition.onresult = ({ results }) => {
        const parts = Array.from(results, (result) => result[0]?.transcript ?? '');
        heard.text = joinHeard(parts, locale);
        onHeard(heard.text);
      };
      // A refusal to start is not always followed by an end.
      recognition.onerror = ({ error }) => resolve({ ...heard, fault: faultOf(error) });
      recognition.onend = () => resolve(heard);
      stop.addEventListener('abort', () => recognition.stop());
      recognition.start();
    }),
};

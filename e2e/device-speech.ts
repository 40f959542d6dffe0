/** Stand-ins for the browser's speech recogniser and translator, written from their Web APIs. */
import type { Page } from '@playwright/test';

import { installVoices } from './app';

/** Voices that finish each utterance at once. */
export async function installQuickVoices(page: Page, languages: string[]) {
  const spoken = await installVoices(page, languages);
  await page.addInitScript(() => {
    addEventListener('DOMContentLoaded', () => {
      const record = speechSynthesis.speak;
      speechSynthesis.speak = (utterance) => {
        record(utterance);
        setTimeout(() => utterance.onend({}));
      };
    });
  });
  return async () => (await spoken()).map(({ lang, text }) => `${lang} ${text}`);
}

/** `pack` is what the browser says of its on-device model. With null, it has no recogniser. */
export async function installRecogniser(page: Page, pack: string | null) {
  await page.addInitScript((state) => {
    delete window.webkitSpeechRecognition;
    delete window.SpeechRecognition;
    window.sessions = [];
    if (state === null) return;
    window.SpeechRecognition = class {
      static available = async () => state;
      static install = async () => Boolean((state = 'available'));
      start() {
        window.sessions.push({ lang: this.lang, processLocally: this.processLocally });
        window.recognition = this;
      }
      stop() {
        if (window.recognition === this) window.recognition = null;
        this.onend();
      }
    };
  }, pack);
  const listening = () => page.waitForFunction(() => window.recognition);
  return {
    sessions: () => page.evaluate(() => window.sessions),
    isListening: () => page.evaluate(() => Boolean(window.recognition)),
    hear: async (...parts: string[]) =>
      (await listening()).evaluate(
        (recognition, all) =>
          recognition.onresult({ results: all.map((transcript) => [{ transcript }]) }),
        parts,
      ),
    pause: async () => (await listening()).evaluate((recognition) => recognition.stop()),
    fail: async (code: string) =>
      (await listening()).evaluate((recognition, error) => {
        window.recognition = null;
        recognition.onerror({ error });
      }, code),
  };
}

/** Its packs start undownloaded. Without `isPresent`, the browser has no translator. */
export async function installTranslator(page: Page, isPresent: boolean) {
  await page.addInitScript((present) => {
    delete window.Translator;
    if (!present) return;
    window.Translator = {
      availability: async ({ targetLanguage }) => sessionStorage[targetLanguage] ?? 'downloadable',
      async create({ targetLanguage }) {
        sessionStorage[targetLanguage] = 'available';
        return {
          translate: async (text) => `${targetLanguage}: ${text}`,
          destroy: () => undefined,
        };
      },
    };
  }, isPresent);
}

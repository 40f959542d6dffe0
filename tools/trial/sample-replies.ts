import type { AskOutput } from '@/core/protocol/ai/ask';
import type { ChatInput, ChatOutput } from '@/core/protocol/ai/chat';
import type { ExplainOutput } from '@/core/protocol/ai/explain';
import type { AiKindName } from '@/core/protocol/ai/kind';
import type { SentenceOutput } from '@/core/protocol/ai/sentence';
import type { ShortTextOutput } from '@/core/protocol/ai/short-text';
import type { TextLanguage } from '@/core/protocol/ai/text';
import type { TranslateOutput } from '@/core/protocol/ai/translate';
import type { WriteOutput } from '@/core/protocol/ai/write';

import type { Wording } from './sample-wording';

const TRANSLATIONS: Record<TextLanguage, string> = {
  zh: '这是示例译文。',
  en: 'This is a sample translation.',
  es: 'Esta es una traducción de muestra.',
  fr: 'Ceci est un exemple de traduction.',
  de: 'Dies ist eine Beispielübersetzung.',
  ru: 'Это пример перевода.',
};

const translation = ({ to }: { to: TextLanguage }): TranslateOutput => ({
  translation: TRANSLATIONS[to],
});

const chatSteps = (said: Wording): Record<ChatInput['step'], ChatOutput> => ({
  reply: {
    step: 'reply',
    reply: 'Muy bien. ¿Algo más?',
    translation: said.reply,
    hint: 'Sí, tengo una pregunta.',
    goalReached: false,
  },
  report: {
    step: 'report',
    assessment: { summary: said.summary, strengths: [], advice: [], goalReached: false },
    messages: [],
    unchecked: [],
  },
});

/** The stand-in's fixed outputs. The input only chooses among them, by target language or step. */
export const SAMPLE_REPLIES: Record<AiKindName, (input: never, said: Wording) => unknown> = {
  translate: translation,
  interpret: translation,
  chat: ({ step }: ChatInput, said) => chatSteps(said)[step],
  ask: (_input, said): AskOutput => ({
    answer: said.answer,
    examples: [{ es: 'Soy estudiante y estoy en Madrid.', translation: said.example }],
  }),
  explain: (_input, said): ExplainOutput => ({
    headword: 'paraguas',
    parts: [],
    family: [],
    synonyms: [],
    commentary: {
      memoryAids: [said.memoryAid],
      roots: said.roots,
      alternatives: [{ es: 'sombrilla', note: said.alternative }],
    },
  }),
  write: (_input, said): WriteOutput => ({
    text: 'Aprender un idioma lleva tiempo; sin embargo, cada palabra nueva abre una puerta.',
    corrections: [],
    unchecked: [],
    notes: [said.note],
  }),
  sentence: (): SentenceOutput => ({
    sentence: 'Esta es una frase de muestra.',
    score: 100,
    parts: [{ name: 'grammar', points: 100, outOf: 100 }],
    faults: [],
    corrections: [],
    usedAs: null,
    unknownWords: [],
    challengeMet: null,
    review: null,
    modelFailed: false,
  }),
  shortText: (_input, said): ShortTextOutput => ({
    title: 'Texto de muestra',
    text: 'Viajamos en tren hasta la playa y pasamos allí todo el día.',
    translation: said.shortText,
    bold: [
      { start: 0, end: 8 },
      { start: 26, end: 31 },
    ],
    missing: [],
  }),
};

import type { AskOutput } from '@/core/protocol/ai/ask';
import type { ChatInput, ChatOutput } from '@/core/protocol/ai/chat';
import type { ExplainOutput } from '@/core/protocol/ai/explain';
import type { AiKindName } from '@/core/protocol/ai/kind';
import type { SentenceOutput } from '@/core/protocol/ai/sentence';
import type { ShortTextOutput } from '@/core/protocol/ai/short-text';
import type { TextLanguage } from '@/core/protocol/ai/text';
import type { TranslateOutput } from '@/core/protocol/ai/translate';
import type { WriteOutput } from '@/core/protocol/ai/write';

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

const CHAT_STEPS: Record<ChatInput['step'], ChatOutput> = {
  reply: {
    step: 'reply',
    reply: 'Muy bien. ¿Algo más?',
    translation: '好的。还有别的吗？',
    hint: 'Sí, tengo una pregunta.',
    goalReached: false,
  },
  report: {
    step: 'report',
    assessment: { summary: '这是示例点评。', strengths: [], advice: [], goalReached: false },
    messages: [],
    unchecked: [],
  },
};

/** The stand-in's fixed outputs. The input only chooses among them, by target language or step. */
export const SAMPLE_REPLIES: Record<AiKindName, (input: never) => unknown> = {
  translate: translation,
  interpret: translation,
  chat: ({ step }: ChatInput) => CHAT_STEPS[step],
  ask: (): AskOutput => ({
    answer: 'ser 说明身份和本质，estar 说明位置和状态。',
    examples: [
      { es: 'Soy estudiante y estoy en Madrid.', translation: '我是学生，现在在马德里。' },
    ],
  }),
  explain: (): ExplainOutput => ({
    headword: 'paraguas',
    parts: [],
    family: [],
    synonyms: [],
    commentary: {
      memoryAids: ['把“水”“挡住”的东西，就是雨伞。'],
      roots: '由动词 parar（挡住）和名词 aguas（水）复合而成。',
      alternatives: [{ es: 'sombrilla', note: '多指遮阳伞。' }],
    },
  }),
  write: (): WriteOutput => ({
    text: 'Aprender un idioma lleva tiempo; sin embargo, cada palabra nueva abre una puerta.',
    corrections: [],
    unchecked: [],
    notes: ['sin embargo 表示转折，比 pero 更书面。'],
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
  shortText: (): ShortTextOutput => ({
    title: 'Texto de muestra',
    text: 'Viajamos en tren hasta la playa y pasamos allí todo el día.',
    translation: '我们坐火车去了海滩，在那里待了一整天。',
    bold: [
      { start: 0, end: 8 },
      { start: 26, end: 31 },
    ],
    missing: [],
  }),
};

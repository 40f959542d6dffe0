import type { Language } from '@/core/protocol/languages';

const CHINESE = {
  reply: '好的。还有别的吗？',
  summary: '这是示例点评。',
  answer: 'ser 说明身份和本质，estar 说明位置和状态。',
  example: '我是学生，现在在马德里。',
  memoryAid: '把“水”“挡住”的东西，就是雨伞。',
  roots: '由动词 parar（挡住）和名词 aguas（水）复合而成。',
  alternative: '多指遮阳伞。',
  note: 'sin embargo 表示转折，比 pero 更书面。',
  shortText: '我们坐火车去了海滩，在那里待了一整天。',
};

export type Wording = typeof CHINESE;

/** The samples' explanations. Like a model's, they do not translate Spanish into Spanish. */
export const WORDING: Record<Language, Wording> = {
  zh: CHINESE,
  en: {
    reply: 'Very well. Anything else?',
    summary: 'This is a sample assessment.',
    answer: 'Use ser for identity and nature, and estar for place and state.',
    example: 'I am a student, and I am in Madrid.',
    memoryAid: 'What stops the waters is an umbrella.',
    roots: 'A compound of the verb parar (to stop) and the noun aguas (waters).',
    alternative: 'Usually a sunshade.',
    note: 'Sin embargo marks a contrast, and is more formal than pero.',
    shortText: 'We took the train to the beach and spent the whole day there.',
  },
  es: {
    reply: '',
    summary: 'Esta es una valoración de muestra.',
    answer: 'Ser expresa identidad y naturaleza; estar, lugar y estado.',
    example: '',
    memoryAid: 'Lo que para las aguas es un paraguas.',
    roots: 'Se compone del verbo parar y el sustantivo aguas.',
    alternative: 'Suele ser para el sol.',
    note: 'Sin embargo marca un contraste y es más formal que pero.',
    shortText: '',
  },
};

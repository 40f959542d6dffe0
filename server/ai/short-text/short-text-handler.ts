import { markUses } from '@/core/practice/text-uses';
import { shortText } from '@/core/protocol/ai/short-text';
import type { ShortTextInput, ShortTextOutput } from '@/core/protocol/ai/short-text';
import type { Language } from '@/core/protocol/languages';

import type { AiHandler } from '../handler';
import { translationRule } from '../prompt-languages';

const STYLES: Record<ShortTextInput['style'], string> = {
  story: 'a short story with an ending',
  dialogue: 'a dialogue of two people, a line for each turn',
  news: 'a news item about a plainly invented local event',
  letter: 'a letter to a friend',
  essay: 'a short opinion essay',
};

const LEVELS: Record<ShortTextInput['level'], string> = {
  A1: '60 to 100 words, in short sentences and the present tense',
  A2: '90 to 130 words, with simple connectors and past tenses but no subjunctive',
  B1: '130 to 180 words, with varied tenses and the present subjunctive',
  B2: '170 to 230 words, with subordinate clauses and conditionals',
  C1: '200 to 280 words, with idioms and varied syntax',
};

const instructionsFor = ({ style, level }: ShortTextInput, language: Language): string =>
  `Write ${STYLES[style]} in Spanish for a learner at level ${level}: ${LEVELS[level]}.
Use every item of "words" at least once, inflected as its sentence needs, where the context shows its meaning. Run longer if that takes it.
"title": a few Spanish words. "text": plain text with no Markdown and no marks round the words; a line break ends a paragraph.
"translation": ${translationRule(language)}`;

export const shortTextHandler: AiHandler<ShortTextInput, ShortTextOutput> = {
  kind: shortText,
  async answer(input, { packs, model, language, signal }) {
    if (model === null) return null;
    const written = await model.ask({
      instructions: instructionsFor(input, language),
      data: { words: input.words },
      schema: shortText.output.pick({ title: true, text: true, translation: true }),
      signal,
    });
    // Models mark the words in Markdown even when told not to.
    const text = written.text.replace(/\*\*(\S[^*\n]*)\*\*/g, '$1').normalize();
    const marks = await markUses(packs, text, input.words);
    return { engine: 'model', output: { ...written, text, ...marks } };
  },
};

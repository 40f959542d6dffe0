import { commentary, explain } from '@/core/protocol/ai/explain';
import type { ExplainInput, ExplainOutput } from '@/core/protocol/ai/explain';
import type { Language } from '@/core/protocol/languages';

import { askIfAble } from '../ask-if-able';
import { groundingOf } from '../grounding';
import type { AiHandler } from '../handler';
import { LANGUAGE_NAMES } from '../prompt-languages';
import { findAskedWord } from './asked-word';
import { readWordFacts } from './word-facts';

const instructionsFor = (language: Language): string =>
  `You help a learner of Spanish to remember "word". Explain in ${LANGUAGE_NAMES[language]}, in plain text.
"entry" and "parts" come from a dictionary. Keep to its senses. If "entry" is empty and you do not know the word, say so under "roots" and leave the lists empty.
"memoryAids": two or three short aids, such as an English cognate, a vivid image or a contrast with a word that it is confused with. Never pass off a play on sounds as the word's origin.
"roots": two or three sentences on its root and affixes, and how they give its meaning. Say so where the origin is uncertain.
"alternatives": two to four other ways to say it in Spanish ("es"), each with a "note" on how it differs in sense, register or region.`;

export const explainHandler: AiHandler<ExplainInput, ExplainOutput> = {
  kind: explain,
  async answer(input, context) {
    const { packs, language } = context;
    const { word, entry } = await findAskedWord(packs, input.word);
    const facts = await readWordFacts(packs, entry, language);
    const written = await askIfAble(context, {
      instructions: instructionsFor(language),
      data: { word, entry: entry.sections.map(groundingOf), parts: facts.parts },
      schema: commentary,
    });
    return {
      engine: written === null ? 'rules' : 'model',
      output: { ...facts, commentary: written },
    };
  },
};

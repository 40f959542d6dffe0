import { sortBy, unique } from '@/core/collections';
import { readSections } from '@/core/dictionary/entry';
import type { EntrySection } from '@/core/dictionary/entry';
import type { Pack } from '@/core/dictionary/pack';
import { lookUp } from '@/core/dictionary/search/search';
import { ask } from '@/core/protocol/ai/ask';
import type { AskInput, AskOutput } from '@/core/protocol/ai/ask';
import { learnerTexts } from '@/core/protocol/ai/thread';
import type { Language } from '@/core/protocol/languages';
import { wordsOf } from '@/core/spanish/text';

import { groundingOf } from '../grounding';
import type { AiHandler } from '../handler';
import { LANGUAGE_NAMES, translationRule } from '../prompt-languages';

const WORDS_LOOKED_UP = 40;
const ENTRIES_SENT = 4;

const instructionsFor = (language: Language): string =>
  `You are a teacher of Spanish. Answer the learner's last question in "turns", which is about words, grammar or usage. If it is about something else, say briefly that you only help with Spanish.
"entries" are dictionary entries of words in the question. Rely on those that bear on it. Say so when you are unsure, or when regions differ.
"answer": in ${LANGUAGE_NAMES[language]}, with the conclusion first, in at most 150 words. It will be read aloud, so use plain sentences with no Markdown, lists or phonetic symbols.
"examples": up to three Spanish sentences ("es") that show the point. Each one's "translation": ${translationRule(language)}`;

/** The rarest Spanish words of a question are the likeliest to be its subject. */
async function entriesFor(packs: readonly Pack[], question: string): Promise<EntrySection[]> {
  const words = unique(wordsOf(question)).slice(0, WORDS_LOOKED_UP);
  const hits = await Promise.all(words.map((word) => lookUp(packs, word)));
  const lemmas = hits.flatMap(([best]) => best?.lemma ?? []);
  const headwords = unique(sortBy(lemmas, ({ rank }) => -rank).map(({ headword }) => headword));
  return readSections(packs, headwords.slice(0, ENTRIES_SENT));
}

export const askHandler: AiHandler<AskInput, AskOutput> = {
  kind: ask,
  async answer({ turns }, { packs, model, language, signal }) {
    if (model === null) return null;
    const entries = await entriesFor(packs, learnerTexts(turns).at(-1) ?? '');
    const output = await model.ask({
      instructions: instructionsFor(language),
      data: { entries: entries.map(groundingOf), turns },
      schema: ask.output,
      signal,
    });
    return { engine: 'model', output };
  },
};

/** What the model is asked about a practice sentence. */
import { z } from 'zod';

import {
  findingsForModel,
  REVISION_INSTRUCTIONS,
  revisionSchema,
} from '@/core/corrections/revision';
import type { Entry } from '@/core/dictionary/entry';
import type { Sense, WordClass } from '@/core/dictionary/model';
import type { RuleJudgement } from '@/core/practice/judge';
import { LONGEST_SENTENCE } from '@/core/protocol/ai/sentence';
import type { SentenceInput } from '@/core/protocol/ai/sentence';
import type { Language } from '@/core/protocol/languages';

import type { Question } from '../model';
import { LANGUAGE_NAMES } from '../prompt-languages';

const SENSES_SENT = 20;

/** A model writes the fields in this order, so its verdicts follow its reading and its corrections. */
const opinionSchema = revisionSchema
  .extend({
    chinese: z.string(),
    meaning: z.enum(['clear', 'awkward', 'nonsense']),
    wordUsedRightly: z.boolean(),
    senseNumber: z.number().nullable(),
    saysTheChinese: z.boolean().nullable(),
    natural: z.string().nullable(),
    explanation: z.string(),
  })
  .refine(({ corrected }) => corrected.length <= 2 * LONGEST_SENTENCE);
export type Opinion = z.infer<typeof opinionSchema>;

const instructionsIn = (language: Language): string =>
  `You teach Spanish to a Chinese speaker, who was asked to write a sentence with "word", in any of its forms. "sentence" is what they wrote, and "senses" are the word's senses in the dictionary.
${REVISION_INSTRUCTIONS}
"chinese": the corrected sentence in Simplified Chinese.
"meaning": apart from its errors of grammar and spelling, whether the learner's sentence is "clear"; "awkward", if a native speaker would have to guess; or "nonsense". A short or simple sentence is clear.
"wordUsedRightly": false only if the word cannot mean what the learner uses it for. A real sense that the list lacks is right too.
"senseNumber": the number of the sense used, or null.
"saysTheChinese": null unless "chineseToTranslate" is given. Then, whether the sentence says the same thing. Any wording that does is right, as is any person, number or tense that the Chinese leaves open.
"natural": how a native speaker would more likely say it with the same word, or null if the corrected sentence is natural already.
"explanation": one or two sentences to the learner on how they used the word, and on what makes "natural" better.
Write "explanation" and each "reason" in ${LANGUAGE_NAMES[language]}.`;

export function sensesSent(entry: Entry | null): (Sense & { pos: WordClass })[] {
  return (entry?.sections ?? [])
    .flatMap(({ lemma, senses }) => senses.map((sense) => ({ ...sense, pos: lemma.pos })))
    .slice(0, SENSES_SENT);
}

export function sentenceQuestion(
  { word, challenge }: SentenceInput,
  { judgement: { sentence }, findings, entry }: RuleJudgement,
  language: Language,
): Omit<Question<Opinion>, 'signal'> {
  const senses = sensesSent(entry).map(({ pos, labels, pattern, zh, en, es }, place) => ({
    number: place + 1,
    pos,
    labels,
    pattern,
    zh,
    definition: es ?? en,
  }));
  const data = {
    word: entry?.headword ?? word,
    senses,
    sentence,
    checkerFindings: findingsForModel(sentence, findings),
    // The dictionary's own Spanish is withheld, so that no other wording is marked down.
    ...(challenge?.type === 'translation' && { chineseToTranslate: challenge.chinese }),
  };
  return { instructions: instructionsIn(language), data, schema: opinionSchema };
}

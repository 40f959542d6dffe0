import { z } from 'zod';

import type { Tense } from '../../spanish/slots';
import { correctionSchema } from './corrections';
import { typedText } from './text';

export const LONGEST_SENTENCE = 300;
const LONGEST_PHRASE = 100;

export const CHALLENGE_TENSES = [
  'indicative.preterite',
  'indicative.imperfect',
  'indicative.presentPerfect',
  'indicative.future',
  'indicative.conditional',
  'subjunctive.present',
] as const satisfies Tense[];

const challengeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('tense'), tense: z.enum(CHALLENGE_TENSES) }),
  z.object({ type: z.literal('phrase'), phrase: typedText(LONGEST_PHRASE) }),
  z.object({ type: z.literal('translation'), chinese: typedText(LONGEST_SENTENCE) }),
]);
export type Challenge = z.infer<typeof challengeSchema>;

const input = z.object({
  /** The headword of the target. */
  word: typedText(LONGEST_PHRASE),
  sentence: typedText(LONGEST_SENTENCE),
  challenge: challengeSchema.optional(),
});
export type SentenceInput = z.infer<typeof input>;

/** What keeps a sentence from scoring well, however few its errors. */
const faultSchema = z.enum([
  'notSpanish',
  'missingWord',
  'repetition',
  'fragment',
  'scrambled',
  'oddOrder',
  'nonsense',
  'wrongSense',
]);
export type Fault = z.infer<typeof faultSchema>;

const partSchema = z.object({
  name: z.enum(['word', 'challenge', 'grammar', 'writing', 'meaning']),
  points: z.number().int(),
  outOf: z.number().int(),
});
export type ScorePart = z.infer<typeof partSchema>;

/** What only a model can say. */
const reviewSchema = z.object({
  meaning: z.enum(['clear', 'awkward', 'nonsense']),
  /** The dictionary's sense that the word was used in. */
  sense: z.string().nullable(),
  explanation: z.string(),
  natural: z.string().nullable(),
  chinese: z.string(),
});

const output = z.object({
  /** The sentence as it was judged, which the corrections' offsets refer to. */
  sentence: z.string(),
  /** The sum of the parts. With no review it is a grammar score. */
  score: z.number().int().min(0).max(100),
  parts: z.array(partSchema),
  faults: z.array(faultSchema),
  corrections: z.array(correctionSchema),
  /** The words that were taken for the target. */
  usedAs: z.string().nullable(),
  /** Words that no pack holds and nothing corrected. */
  unknownWords: z.array(z.string()),
  /** Null with no challenge, and for a translation that no model judged. */
  challengeMet: z.boolean().nullable(),
  review: reviewSchema.nullable(),
  /** A model is set up, but failed or was too slow. */
  modelFailed: z.boolean(),
});
export type SentenceOutput = z.infer<typeof output>;

export const sentence = { kind: 'sentence', input, output } as const;

/**
 * Tells Spanish word order from the same words shuffled: a logistic regression over runs of
 * neighbouring words. The pack builder fits it to the dictionary's own examples.
 */
import { sortBy } from '../../collections';
import { readMeta } from '../../dictionary/pack';
import type { Pack } from '../../dictionary/pack';
import { VIEWS, viewTexts } from './views';
import type { ViewedWord } from './views';

export const WORD_ORDER_META = 'wordOrder';

const { lemma, classes, inflected, plain } = VIEWS;
/** Each feature is a run of words, seen in these views. */
const RUNS = [
  [plain, plain],
  [classes, classes],
  [inflected, inflected],
  [lemma, plain],
  [plain, lemma],
  [lemma, inflected],
  [inflected, classes],
  [classes, inflected],
  [inflected, plain],
  [plain, inflected],
  [plain, plain, plain],
  [inflected, inflected, inflected],
  [inflected, plain, plain],
  [plain, inflected, plain],
  [plain, plain, inflected],
  [plain, classes, plain],
  [plain, plain, plain, plain],
];
/** Features are hashed into a table of 2¹⁷ weights. */
const TABLE_BITS = 17;
/** Weights are stored as whole hundredths. */
const PRECISION = 100;
const TRAINING = { passes: 8, rate: 0.04, keptFeatures: 0.6, randomWords: 0.2 };

function featuresOf(words: ViewedWord[], keep = (): boolean => true): number[] {
  const features: number[] = [];
  RUNS.forEach((run, place) => {
    for (let start = 0; start + run.length <= words.length; start++) {
      if (!keep()) continue;
      let hash = place + 1;
      for (let i = 0; i < run.length; i++) {
        hash = Math.imul(hash ^ (words[start + i]?.hashes[run[i] ?? 0] ?? 0), 0x9e3779b1);
        hash ^= hash >>> 15;
      }
      features.push(hash >>> (32 - TABLE_BITS));
    }
  });
  return features;
}

function sumOf(weights: ArrayLike<number>, features: number[]): number {
  return features.reduce((sum, feature) => sum + (weights[feature] ?? 0), 0);
}

/** Each step sets a sentence against a fresh shuffle of it, or against as many random words. */
export function fitWordOrder(sentences: ViewedWord[][], random: () => number): number[] {
  const { passes, rate, keptFeatures, randomWords } = TRAINING;
  const weights = new Float32Array(2 ** TABLE_BITS);
  const wordsOf = (sentence: ViewedWord[]): ViewedWord[] =>
    sentence.filter(({ isMark }) => !isMark);
  const anyOf = <Item>(items: Item[]): Item | undefined =>
    items[Math.floor(random() * items.length)];
  const vocabulary = sentences.flatMap(wordsOf);
  const learn = (words: ViewedWord[], truth: number, step: number): void => {
    const features = featuresOf(words, () => random() < keptFeatures);
    const error = truth - 1 / (1 + Math.exp(-sumOf(weights, features) / keptFeatures));
    for (const feature of features) weights[feature] = (weights[feature] ?? 0) + step * error;
  };
  const steps = passes * sentences.length;
  for (let done = 0; done < steps; done++) {
    const sentence = anyOf(sentences) ?? [];
    const others =
      random() < randomWords
        ? sentence.map(() => anyOf(vocabulary))
        : sortBy(wordsOf(sentence), random);
    const step = rate * (1 - done / steps);
    learn(sentence, 1, step);
    learn(
      sentence.map((word) => (word.isMark ? word : (others.pop() ?? word))),
      0,
      step,
    );
  }
  return Array.from(weights, (weight) => Math.round(weight * PRECISION));
}

const weightsByPack = new WeakMap<Pack, Promise<unknown>>();

/** The log odds that a text is in Spanish order and not shuffled. */
export async function wordOrderOdds([core]: readonly Pack[], text: string): Promise<number> {
  if (core === undefined) throw new Error('The core pack is not open');
  const loading = weightsByPack.get(core) ?? readMeta(core.db, WORD_ORDER_META);
  weightsByPack.set(core, loading);
  const [weights, [words = []]] = await Promise.all([loading, viewTexts(core, [text])]);
  return sumOf(weights as number[], featuresOf(words)) / PRECISION;
}

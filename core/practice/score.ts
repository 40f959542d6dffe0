/** Turns a judgement into points. docs/practice.md has the same figures as tables. */
import { sum } from '../collections';
import { tokensOf } from '../corrections/locate';
import { errorsOf } from '../protocol/ai/corrections';
import type { Correction, CorrectionKind } from '../protocol/ai/corrections';
import type { Fault, ScorePart, SentenceOutput } from '../protocol/ai/sentence';
import { wordsOf } from '../spanish/text';

export type Judgement = Omit<SentenceOutput, 'score' | 'parts' | 'modelFailed'>;
type PartName = ScorePart['name'];
/** How much of each part is earned, from 0 to 1. A part that was not judged is absent. */
type Shares = Partial<Record<PartName, number>>;

/** From here on a sentence has scored well. */
export const GOOD_SCORE = 80;
export const PASS_SCORE = 60;

/** The parts that were judged divide the 100 points in these proportions. */
const WEIGHTS: Record<PartName, number> = {
  word: 4,
  challenge: 9,
  grammar: 11,
  writing: 5,
  meaning: 9,
};
const POINT_STEP = 5;

/** The share of the writing points that one slip costs. Any other kind of error is grammar. */
const WRITING_COSTS: Partial<Record<CorrectionKind, number>> = {
  spelling: 0.48,
  accent: 0.32,
  capitals: 0.16,
  punctuation: 0.16,
};
const UNKNOWN_WORD_COST = 1;
const GRAMMAR_COST = 0.4;
/** A correction counts once for each this many words that it rewrites. */
const WORDS_AN_ERROR = 3;
/** In a longer sentence than this an error costs less, down to half, so that ambition pays. */
const PLAIN_LENGTH = 10;
const MEANING_SHARES = { clear: 1, awkward: 0.5, nonsense: 0 };

/** The share of each part that a fault leaves, and under `rest` that of the parts it does not name. */
const LEFT_BY_FAULT: Record<Fault, Shares & { rest: number }> = {
  notSpanish: { word: 0.5, rest: 0 },
  missingWord: { word: 0, rest: 0.4 },
  repetition: { grammar: 0, meaning: 0, rest: 0.5 },
  scrambled: { grammar: 0, meaning: 0, rest: 0.6 },
  fragment: { grammar: 0.2, meaning: 0.2, rest: 0.6 },
  oddOrder: { grammar: 0.2, challenge: 0.5, rest: 1 },
  nonsense: { meaning: 0, rest: 0.5 },
  wrongSense: { word: 0, meaning: 0, challenge: 0.5, rest: 1 },
};

function sharesOf({
  sentence,
  corrections,
  unknownWords,
  challengeMet,
  review,
}: Judgement): Shares {
  const errors = errorsOf(corrections);
  const leniency = Math.max(0.5, Math.min(1, PLAIN_LENGTH / wordsOf(sentence).length));
  const after = (costs: number[]): number => Math.max(0, 1 - leniency * sum(costs));
  const grammarCost = ({ kind, start, end }: Correction): number =>
    kind in WRITING_COSTS
      ? 0
      : GRAMMAR_COST * Math.max(1, tokensOf(sentence.slice(start, end)).length / WORDS_AN_ERROR);
  return {
    word: 1,
    ...(challengeMet !== null && { challenge: Number(challengeMet) }),
    grammar: after(errors.map(grammarCost)),
    writing: after([
      ...errors.map(({ kind }) => WRITING_COSTS[kind] ?? 0),
      unknownWords.length * UNKNOWN_WORD_COST,
    ]),
    ...(review !== null && { meaning: MEANING_SHARES[review.meaning] }),
  };
}

export function scoreOf(judgement: Judgement): Pick<SentenceOutput, 'score' | 'parts'> {
  const shares = sharesOf(judgement);
  const names = Object.keys(shares) as PartName[];
  const steps = 100 / POINT_STEP / sum(names.map((name) => WEIGHTS[name]));
  const rounded = (name: PartName): number => POINT_STEP * Math.round(steps * WEIGHTS[name]);
  const parts = names.map((name) => {
    const outOf = rounded(name) + (name === 'grammar' ? 100 - sum(names.map(rounded)) : 0);
    const left = judgement.faults.map(
      (fault) => LEFT_BY_FAULT[fault][name] ?? LEFT_BY_FAULT[fault].rest,
    );
    const share = left.reduce((product, each) => product * each, shares[name] ?? 0);
    return { name, points: Math.round(outOf * share), outOf };
  });
  return { score: sum(parts.map(({ points }) => points)), parts };
}

import { GOOD_SCORE, PASS_SCORE } from '@/core/practice/score';

const LOOKS = {
  good: { text: 'text-correct', fill: 'bg-correct' },
  fair: { text: 'text-hint', fill: 'bg-hint' },
  poor: { text: 'text-wrong', fill: 'bg-wrong' },
};
type Grade = keyof typeof LOOKS;

export function gradeOf(score: number): Grade {
  return score >= GOOD_SCORE ? 'good' : score >= PASS_SCORE ? 'fair' : 'poor';
}

/** The classes that colour a score out of 100. */
export function scoreLook(score: number): (typeof LOOKS)[Grade] {
  return LOOKS[gradeOf(score)];
}

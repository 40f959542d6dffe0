/** What a learner must know of a sense before using its word as a translation. */
import { labelKind } from './labels';
import type { Label } from './labels';
import type { Lemma, Sense } from './model';

export type Usage = Pick<Sense, 'labels' | 'pattern'>;

function needsPronoun(labels: Label[]): boolean {
  return labels.includes('prnl.') && !labels.some((label) => label.endsWith('tr.'));
}

/** Null for a sense that can be used freely. */
export function usageOf({ labels: all = [], pattern }: Sense): Usage | null {
  const labels = all.filter((label) =>
    label === 'prnl.' ? needsPronoun(all) : !['verb', 'field'].includes(labelKind(label)),
  );
  if (labels.length > 0) return { labels, pattern };
  return pattern === undefined ? null : { pattern };
}

/** The lemma as one sense has it: 迷路 is perderse, not perder. */
export function asUsed(lemma: Lemma, { labels = [] }: Usage): Lemma {
  return needsPronoun(labels) && !lemma.headword.includes(' ')
    ? { ...lemma, pronominal: 'only' }
    : lemma;
}

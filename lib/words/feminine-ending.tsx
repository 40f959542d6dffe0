import type { ReactElement } from 'react';

import type { Lemma } from '@/core/dictionary/model';

import { Text } from '../platform/primitives';
import type { TextSize } from '../theme/large-text';
import { feminineMark } from './notation';

interface FeminineEndingProps {
  lemma: Lemma;
  /** The ending is smaller only beside a headword that has not had to shrink. */
  wordSize: TextSize;
  color?: string;
}

/** Follows a large headword, inside its `Text`. */
export function FeminineEnding({
  lemma,
  wordSize,
  color = 'text-muted',
}: FeminineEndingProps): ReactElement {
  const size = wordSize === 'text-3xl' ? 'text-xl' : '';
  return <Text className={`font-normal ${color} ${size}`}>{feminineMark(lemma)}</Text>;
}

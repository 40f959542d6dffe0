import type { ReactElement } from 'react';

import type { SentenceInput, SentenceOutput } from '@/core/protocol/ai/sentence';

import { SavedFrame } from '../ai/saved-frame';
import { ResultView } from './result-view';

export function AttemptScreen(): ReactElement {
  return (
    <SavedFrame<SentenceInput, SentenceOutput> kind="sentence" list="/practice/history">
      {({ input, output }) => <ResultView input={input} output={output} />}
    </SavedFrame>
  );
}

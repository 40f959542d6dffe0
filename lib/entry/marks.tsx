import type { ReactElement } from 'react';

import type { Label } from '@/core/dictionary/labels';

import { TappableWord } from '../components/tappable-word';
import { showToast } from '../components/toast';
import { useText } from '../i18n/text-context';
import { isGrammarLabel, labelMark, labelMeaning } from '../words/notation';

/** A sense's labels, inside a `Text`. Each says what it means when it is tapped. */
export function LabelMarks({ labels = [] }: { labels?: Label[] }): ReactElement {
  const t = useText();
  return (
    <>
      {labels.map((label) => (
        <TappableWord
          key={label}
          className={`text-sm font-normal ${isGrammarLabel(label) ? 'italic text-muted' : 'text-hint'}`}
          onPress={() => {
            showToast(`${labelMark(label, t)} ${labelMeaning(label, t)}`);
          }}
        >
          {`${labelMark(label, t)} `}
        </TappableWord>
      ))}
    </>
  );
}

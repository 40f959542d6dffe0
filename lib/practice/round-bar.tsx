import type { ReactElement } from 'react';

import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { resultsOf, ROUND_LENGTH, useRound } from './round';
import { scoreLook } from './score-look';

/** One segment a sentence, in the colour of its score. */
export function RoundBar(): ReactElement {
  const t = useText();
  const results = resultsOf(useRound(({ answers }) => answers));
  return (
    <View
      role="progressbar"
      aria-label={t('practice.progress')}
      aria-valuenow={Math.min(results.length, ROUND_LENGTH)}
      aria-valuemax={ROUND_LENGTH}
      className="w-full max-w-reading flex-row gap-1 self-center px-3 pb-1"
    >
      {Array.from({ length: ROUND_LENGTH }, (_, place) => {
        const score = results[place]?.last.output.score;
        const fill = score === undefined ? 'bg-rule' : scoreLook(score).fill;
        return <View key={place} className={`h-1 flex-1 rounded-full ${fill}`} />;
      })}
    </View>
  );
}

import type { ReactElement } from 'react';

import type { Attempt } from '@/core/practice/mistakes';

import { useText } from '../i18n/text-context';
import { Figures } from '../review/figures';

export function ScoreFigures({ attempts }: { attempts: Attempt[] }): ReactElement {
  const t = useText();
  const scores = attempts.map(({ output }) => output.score);
  const total = scores.reduce((sum, score) => sum + score, 0);
  return (
    <Figures
      figures={[
        { label: t('practice.figures.sentences'), value: scores.length },
        {
          label: t('practice.figures.average'),
          value: Math.round(total / Math.max(1, scores.length)),
        },
        {
          label: t('practice.figures.flawless'),
          value: scores.filter((score) => score === 100).length,
        },
      ]}
    />
  );
}

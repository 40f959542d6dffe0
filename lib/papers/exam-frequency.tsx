import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamCount } from '@/core/papers/frequency';

import { Badge } from '../components/surfaces';

/** A badge for each kind of paper that uses the word. */
export function ExamFrequency({ counts }: { counts: ExamCount[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {counts.map(({ kind, times }) => (
        <Badge key={kind}>{t(`papers.frequency.${kind}`, { times })}</Badge>
      ))}
    </>
  );
}

import type { ReactElement } from 'react';

import type { ExamCount } from '@/core/papers/frequency';

import { Badge } from '../components/surfaces';
import { useText } from '../i18n/text-context';

/** A badge for each kind of paper that uses the word. */
export function ExamFrequency({ counts }: { counts: ExamCount[] }): ReactElement {
  const t = useText();
  return (
    <>
      {counts.map(({ kind, times }) => (
        <Badge key={kind}>{t(`papers.frequency.${kind}`, { times })}</Badge>
      ))}
    </>
  );
}

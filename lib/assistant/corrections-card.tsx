import type { ComponentProps, ReactElement } from 'react';

import { Card } from '../components/surfaces';
import { CorrectionList } from '../corrections/correction-list';
import { InlineCorrections } from '../corrections/inline-corrections';

/** A text corrected in place, above the reasons. */
export function CorrectionsCard(corrected: ComponentProps<typeof CorrectionList>): ReactElement {
  return (
    <Card>
      <InlineCorrections {...corrected} />
      <CorrectionList {...corrected} />
    </Card>
  );
}

import type { ShortTextOutput } from '@/core/protocol/ai/short-text';

import { showToast } from '../components/toast';
import { addTextToLibrary, describeFailure } from '../reader/library';

/** The same text always makes the same document, so shelving it twice adds nothing. */
export function shelve(
  { title, text, bold }: ShortTextOutput,
  onShelved: (id: string) => void,
): void {
  addTextToLibrary({ title: `${title} (AI)`, text, bold }).then(onShelved, (error: unknown) =>
    showToast(describeFailure(error)),
  );
}

import { z } from 'zod';

import { message, textLanguage } from './text';
import { translate } from './translate';

/** How many earlier utterances go with each one, to settle its pronouns and terms. */
export const EARLIER_UTTERANCES = 4;

const input = z.object({
  text: message,
  from: textLanguage,
  to: textLanguage,
  earlier: z.array(message).max(EARLIER_UTTERANCES),
});
export type InterpretInput = z.infer<typeof input>;

export const interpret = { kind: 'interpret', input, output: translate.output } as const;

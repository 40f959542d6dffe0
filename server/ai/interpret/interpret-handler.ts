import { interpret } from '@/core/protocol/ai/interpret';
import type { InterpretInput } from '@/core/protocol/ai/interpret';
import type { TranslateOutput } from '@/core/protocol/ai/translate';

import type { AiHandler } from '../handler';
import { LANGUAGE_NAMES } from '../prompt-languages';
import { machineTranslate } from '../translate/libre-translate';

const instructionsFor = ({ from, to }: InterpretInput): string =>
  `You interpret live speech from ${LANGUAGE_NAMES[from]} into ${LANGUAGE_NAMES[to]}.
"text" is the latest utterance, from a speech recogniser: it may lack punctuation or have a misheard word. "earlier" is what was said before it, for context only.
Translate "text" alone, in the speaker's own person and register, as it would be said aloud. Leave out fillers. Never answer the speaker.`;

export const interpretHandler: AiHandler<InterpretInput, TranslateOutput> = {
  kind: interpret,
  async answer(input, context) {
    if (context.model === null) return machineTranslate(input, context);
    const output = await context.model.ask({
      instructions: instructionsFor(input),
      data: { earlier: input.earlier, text: input.text },
      schema: interpret.output,
      signal: context.signal,
    });
    return { engine: 'model', output };
  },
};

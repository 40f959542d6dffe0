import { once } from 'node:events';

import type { StandIn } from '@/server/ai/ai-routes';
import { ApiFailure } from '@/server/failures';

import { SAMPLE_REPLIES } from './sample-replies';
import { WORDING } from './sample-wording';

/** Gives a sample where no engine is set up, and what an `X-Stand-In` header demands. */
export const standIn: StandIn = async ({ kind, input, language, request, signal, answer }) => {
  const output = SAMPLE_REPLIES[kind](input as never, WORDING[language]);
  const sample = { engine: 'standIn', output } as const;
  switch (request.headers['x-stand-in']) {
    case undefined:
      return (await answer()) ?? sample;
    case 'sample':
      return sample;
    case '402':
      throw new ApiFailure('notMember', 'Demanded of the stand-in');
    case '429':
      throw new ApiFailure('dailyLimit', 'Demanded of the stand-in');
    case 'timeout':
      if (!signal.aborted) await once(signal, 'abort');
      return null;
    default:
      throw new ApiFailure('invalid', 'X-Stand-In is one of sample, timeout, 402 and 429');
  }
};

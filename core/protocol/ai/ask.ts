import { z } from 'zod';

import { thread } from './thread';

const input = z.object({ turns: thread });
export type AskInput = z.infer<typeof input>;

const output = z.object({
  answer: z.string().trim().min(1),
  examples: z.array(z.object({ es: z.string(), translation: z.string() })),
});
export type AskOutput = z.infer<typeof output>;

export const ask = { kind: 'ask', input, output } as const;

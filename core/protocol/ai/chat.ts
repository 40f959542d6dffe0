import { z } from 'zod';

import { PARTNERS, SCENARIOS } from '../../chat/cast';
import { correctionSchema } from './corrections';
import { thread } from './thread';

export const castIds = z.object({
  scenario: z.enum(SCENARIOS.map(({ id }) => id)),
  partner: z.enum(PARTNERS.map(({ country }) => country)),
});
export type CastIds = z.infer<typeof castIds>;

const input = castIds.extend({ step: z.enum(['reply', 'report']), turns: thread });
export type ChatInput = z.infer<typeof input>;

export const partnerReply = z.object({
  reply: z.string().trim().min(1),
  translation: z.string(),
  /** Something that the learner could say next. */
  hint: z.string(),
  goalReached: z.boolean(),
});

export const assessment = z.object({
  summary: z.string(),
  strengths: z.array(z.string()),
  advice: z.array(z.string()),
  goalReached: z.boolean(),
});

const reply = partnerReply.extend({ step: z.literal('reply') });
export type ChatReply = z.infer<typeof reply>;

const report = z.object({
  step: z.literal('report'),
  /** Null when no model has read the conversation. */
  assessment: assessment.nullable(),
  /** The learner's messages that have something to correct. */
  messages: z.array(z.object({ text: z.string(), corrections: z.array(correctionSchema) })),
  /** With no model, the first words that the checker could not read. */
  unchecked: z.array(z.string()),
});
export type ChatReport = z.infer<typeof report>;

const output = z.discriminatedUnion('step', [reply, report]);
export type ChatOutput = z.infer<typeof output>;

export const chat = { kind: 'chat', input, output } as const;

/** The same endpoint, for a caller that knows which step it asks for. */
export const chatReply = { ...chat, output: reply };
export const chatReport = { ...chat, output: report };

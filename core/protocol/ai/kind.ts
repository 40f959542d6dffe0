/** What every `POST /ai/:kind` shares. Each kind's schemas are in a file beside this one. */
import { z } from 'zod';

import { LANGUAGES } from '../languages';
import type { Language } from '../languages';

export const DAILY_AI_REQUESTS = 300;
export const AI_TIMEOUT_MS = 20_000;

export type AiKindName =
  'explain' | 'translate' | 'interpret' | 'write' | 'chat' | 'shortText' | 'ask' | 'sentence';

export interface AiKind<Input, Output> {
  kind: AiKindName;
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
}

/** What made a reply. `rules` is the project's own checker and dictionary. */
const engineSchema = z.enum(['model', 'mt', 'rules', 'device', 'standIn']);
export type Engine = z.infer<typeof engineSchema>;

export interface AiRequest<Input> {
  input: Input;
  /** The language to explain in. */
  language: Language;
  /** Where the user's midnight is. */
  timeZone: string;
}

export interface AiReply<Output> {
  engine: Engine;
  output: Output;
}

export function requestSchemaOf<Input>({
  input,
}: AiKind<Input, unknown>): z.ZodType<AiRequest<Input>> {
  return z.object({
    input,
    language: z.enum(LANGUAGES).default('zh'),
    timeZone: z.string().max(64).default('UTC'),
  });
}

export function replySchemaOf<Output>({
  output,
}: AiKind<unknown, Output>): z.ZodType<AiReply<Output>> {
  return z.object({ engine: engineSchema, output });
}

import type { FastifyReply, FastifyRequest } from 'fastify';

import { AI_TIMEOUT_MS, replySchemaOf, requestSchemaOf } from '@/core/protocol/ai/kind';
import type { AiKindName, AiReply } from '@/core/protocol/ai/kind';
import type { Language } from '@/core/protocol/languages';
import { hasAccess } from '@/core/protocol/membership';

import type { Api } from '../api';
import type { Database } from '../database/database';
import { ApiFailure } from '../failures';
import type { Memberships } from '../membership/memberships';
import { withinDailyLimit } from './daily-limit';
import type { Engines } from './handler';
import { HANDLERS } from './handlers';

/** The server gives up first, so that a reply which the app no longer waits for is not counted. */
const DEADLINE_MS = AI_TIMEOUT_MS - 500;

export interface AiCall {
  kind: AiKindName;
  input: unknown;
  language: Language;
  request: FastifyRequest;
  signal: AbortSignal;
  answer: () => Promise<AiReply<unknown> | null>;
}

/** Takes a call before the real engines do, and may answer in their place. */
export type StandIn = (call: AiCall) => ReturnType<AiCall['answer']>;

interface AiOptions {
  db: Database;
  memberships: Memberships;
  engines: Engines;
  standIn?: StandIn;
}

function deadlineOf(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DEADLINE_MS);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function addAiRoutes(api: Api, { db, memberships, engines, standIn }: AiOptions): void {
  const requireMember = async ({ userId }: FastifyRequest): Promise<void> => {
    if (!hasAccess(await memberships.of(userId)))
      throw new ApiFailure('notMember', 'AI features need a membership');
  };

  const settle = async (call: AiCall): Promise<AiReply<unknown>> => {
    const reply = await (standIn === undefined ? call.answer() : standIn(call));
    if (call.signal.aborted) throw new ApiFailure('timeout', 'The answer took too long');
    if (reply === null) throw new ApiFailure('noEngine', `No engine is set up for ${call.kind}`);
    return reply;
  };

  for (const handler of HANDLERS) {
    const { kind } = handler.kind;
    const schema = {
      summary: `Answer an AI request of the kind ${kind}`,
      body: requestSchemaOf(handler.kind),
      response: { 200: replySchemaOf(handler.kind) },
    };
    api.post(`/ai/${kind}`, { onRequest: requireMember, schema }, (request, reply) => {
      const { input, language, timeZone } = request.body;
      const signal = deadlineOf(reply);
      const logFailure = (message: string): void => request.log.error({ kind }, message);
      const answer: AiCall['answer'] = () =>
        handler.answer(input, { ...engines, language, signal, logFailure });
      return withinDailyLimit(db, request.userId, timeZone, () =>
        settle({ kind, input, language, request, signal, answer }),
      );
    });
  }
}

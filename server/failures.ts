import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS } from '@/core/protocol/errors';
import type { ErrorCode, ErrorReply } from '@/core/protocol/errors';

/** A refusal that the client is told of. The message may be logged, so it never quotes a user. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAt?: number,
  ) {
    super(message);
  }
}

const LONGEST_MESSAGE = 500;
const CODE_OF_STATUS: Partial<Record<number, ErrorCode>> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupported',
};

/** An unforeseen error's message can quote the request, so only its kind and place are logged. */
export function describeSafely({
  name,
  code,
  stack = '',
  message,
}: Error & { code?: string }): string {
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/\n {4}at .*/g) ?? [];
  return `${name} ${code ?? ''}${frames.join('')}`;
}

export function sendFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const send = (status: number, body: ErrorReply): FastifyReply => reply.code(status).send(body);
  const log = (what: string): void => request.log.error({ route: request.routeOptions.url }, what);
  if (error instanceof ApiFailure) {
    const { code, message, retryAt } = error;
    if (ERROR_STATUS[code] >= 500) log(message);
    if (retryAt === undefined) return send(ERROR_STATUS[code], { error: code, message });
    reply.header('retry-after', Math.ceil((retryAt - Date.now()) / 1000));
    return send(ERROR_STATUS[code], {
      error: code,
      message,
      retryAt: new Date(retryAt).toISOString(),
    });
  }
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    return send(statusCode, {
      error: CODE_OF_STATUS[statusCode] ?? 'invalid',
      message: message.slice(0, LONGEST_MESSAGE),
    });
  }
  log(describeSafely(error));
  return send(500, { error: 'internal', message: 'The server failed' });
}

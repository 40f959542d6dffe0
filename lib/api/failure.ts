import { AxiosError, isAxiosError } from 'axios';

import { errorReplySchema } from '@/core/protocol/errors';
import type { ErrorCode } from '@/core/protocol/errors';

export type FailureCode = ErrorCode | 'offline';

/** A failure that the app itself finds. */
export class Failure extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
  }
}

/** Why a request failed. `t('failures.CODE')` says it to the user. */
export function failureOf(error: unknown): FailureCode {
  if (error instanceof Failure) return error.code;
  if (!isAxiosError(error)) return 'internal';
  if (error.response === undefined)
    return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
  return errorReplySchema.safeParse(error.response.data).data?.error ?? 'internal';
}

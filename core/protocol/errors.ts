import { z } from 'zod';

/** Every way that the backend refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  signedOut: 401,
  wrongPassword: 401,
  notMember: 402,
  forbidden: 403,
  notFound: 404,
  emailTaken: 409,
  purchaseTaken: 409,
  tooLarge: 413,
  storageFull: 413,
  unsupported: 415,
  engineRefused: 422,
  tooMany: 429,
  dailyLimit: 429,
  internal: 500,
  engineFailed: 502,
  storeFailed: 502,
  noEngine: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English, for whoever writes a client. The app has its own words for each code. */
  message: z.string(),
  /** When a limit lifts. */
  retryAt: z.iso.datetime().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Open machine translation, from any server that has LibreTranslate's `POST /translate`. */
import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import type { AiReply } from '@/core/protocol/ai/kind';
import type { TranslateInput, TranslateOutput } from '@/core/protocol/ai/translate';

import { ApiFailure } from '../../failures';
import type { AiContext } from '../handler';

const LARGEST_REPLY_BYTES = 1 << 20;

const replySchema = z.object({ translatedText: z.string().trim().min(1) });

/** The server words its errors in its own locale and may quote the text, so only the status is read. */
const STATUS_MEANINGS: Partial<Record<number, string>> = {
  400: 'it lacks these languages, wants a key, or has a lower character limit',
  403: 'it refuses the key or this address',
  429: 'its rate limit is reached',
};

function failureOf(error: unknown, signal: AbortSignal): ApiFailure {
  if (signal.aborted) return new ApiFailure('timeout', 'The MT server took too long');
  if (!isAxiosError(error))
    return new ApiFailure('engineFailed', 'The MT server gave no translation');
  const status = error.response?.status;
  if (status === undefined)
    return new ApiFailure('engineFailed', 'The MT server cannot be reached');
  const meaning = STATUS_MEANINGS[status] ?? 'it could not translate';
  return new ApiFailure('engineFailed', `The MT server answered ${status}: ${meaning}`);
}

/** Null when no MT server is set. */
export async function machineTranslate(
  { text, from, to }: Pick<TranslateInput, 'text' | 'from' | 'to'>,
  { settings: { MT_URL, MT_KEY }, signal }: AiContext,
): Promise<AiReply<TranslateOutput> | null> {
  if (MT_URL === undefined) return null;
  // Newer servers list Chinese as zh-Hans and still take zh; older ones take only zh.
  const body = { q: text, source: from, target: to, format: 'text', api_key: MT_KEY };
  try {
    const { data } = await axios.post<unknown>('/translate', body, {
      baseURL: MT_URL,
      signal,
      maxContentLength: LARGEST_REPLY_BYTES,
      // Users' text goes to the address that the operator set, and to no other.
      maxRedirects: 0,
      proxy: false,
    });
    return { engine: 'mt', output: { translation: replySchema.parse(data).translatedText } };
  } catch (error) {
    throw failureOf(error, signal);
  }
}

import { getCalendars } from 'expo-localization';
import i18next from 'i18next';

import { AI_TIMEOUT_MS, replySchemaOf } from '@/core/protocol/ai/kind';
import type { AiKind, AiReply } from '@/core/protocol/ai/kind';

import { api } from '../api/client';
import { failureOf } from '../api/failure';
import { checkMembership } from '../membership/membership';

/** One request, not saved. The server checks the membership on each. */
export async function callAi<Input, Output>(
  kind: AiKind<Input, Output>,
  input: Input,
): Promise<AiReply<Output>> {
  const request = {
    input,
    language: i18next.language,
    timeZone: getCalendars()[0].timeZone ?? undefined,
  };
  try {
    const { data } = await api.post<unknown>(`/ai/${kind.kind}`, request, {
      timeout: AI_TIMEOUT_MS,
    });
    return replySchemaOf(kind).parse(data);
  } catch (error) {
    if (failureOf(error) === 'notMember') checkMembership();
    throw error;
  }
}

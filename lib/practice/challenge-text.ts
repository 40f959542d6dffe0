import type { TFunction } from 'i18next';

import type { Challenge } from '@/core/protocol/ai/sentence';

/** The tense, phrase or Chinese sentence that a challenge sets. */
export function challengeText(challenge: Challenge, t: TFunction): string {
  if (challenge.type === 'tense') return t(`tenses.${challenge.tense}`);
  return challenge.type === 'phrase' ? challenge.phrase : challenge.chinese;
}

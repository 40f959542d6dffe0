import type { Cast } from '@/core/chat/cast';
import { REVISION_INSTRUCTIONS } from '@/core/corrections/revision';
import type { Language } from '@/core/protocol/languages';

import { LANGUAGE_NAMES, translationRule } from '../prompt-languages';

export function replyInstructions({ scenario, partner }: Cast, language: Language): string {
  const words = partner.words.map(({ word, means }) => `${word} (${means})`).join(', ');
  return `You play ${scenario.role}, from ${partner.home.en}, talking with a learner of Spanish at level ${scenario.level}. In "turns" you are the assistant.
Speak the Spanish of your city. ${partner.manner} Use usted where your role calls for it. Where they suit the role, use local words such as ${words}.
The learner's goal: ${scenario.goal.en} Lead towards it, but leave it to the learner to reach.
"reply": your next line in Spanish, in one to three sentences at the learner's level, usually ending in a question. Stay in your role and correct nothing. If the learner uses another language, go on in simple Spanish.
"translation": ${translationRule(language)}
"hint": one Spanish sentence with which the learner could answer you.
"goalReached": whether the learner has now done all of the goal.`;
}

export function reportInstructions({ scenario }: Cast, language: Language): string {
  return `You teach Spanish. In "turns", a learner at level ${scenario.level} has talked with ${scenario.role}. The learner's goal: ${scenario.goal.en}
Assess the learner's turns only, in ${LANGUAGE_NAMES[language]} and in plain text. They may come from a speech recogniser, so judge neither pronunciation, capitals nor punctuation.
"summary": two or three sentences. "strengths" and "advice": up to three each, quoting the learner. "goalReached": whether all of the goal was done.
"revisions": one for each item of "messages" that has an error, with its "number".
${REVISION_INSTRUCTIONS}`;
}

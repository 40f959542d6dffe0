import { REVISION_INSTRUCTIONS } from '@/core/corrections/revision';
import type { WriteMode } from '@/core/protocol/ai/write';
import type { Language } from '@/core/protocol/languages';

import { LANGUAGE_NAMES } from '../prompt-languages';

const TASKS: Record<WriteMode, string> = {
  correct: `Correct the learner's "text".
${REVISION_INSTRUCTIONS}
"notes": one to three remarks on the text as a whole: what it does well, and what to practise.`,
  polish: `"text": rewrite the learner's text as correct, natural Spanish of about the same length. Keep its meaning, voice and paragraphs. "checkerFindings" lists errors to mend on the way.
"notes": up to five of your main changes, each quoting the old and the new words and saying why.`,
  expand: `"text": expand the learner's text to about twice its length, and by at most 250 words, in correct Spanish. Keep its ideas and voice, and add detail, reasons and connectors. "checkerFindings" lists errors to mend on the way.
"notes": up to five of the additions that the learner could reuse, each with what it does.`,
  essay: `The learner's "text" is a topic in any language, perhaps with requirements.
"text": a model composition on it in Spanish, with an opening, a body and a conclusion. Unless the topic says otherwise, write 150 to 200 words at level B1. Never write more than 400.
"notes": one on its structure, and up to four on expressions in it that are worth learning.`,
  summary: `"text": summarise the learner's text in Spanish, whatever its language, in about a quarter of its length. Add no fact or opinion.
"notes": its main points, up to five.`,
};

export const writeInstructions = (mode: WriteMode, language: Language): string =>
  `You teach Spanish composition. Give notes and reasons in ${LANGUAGE_NAMES[language]}. Write plain text, with no Markdown.
${TASKS[mode]}`;

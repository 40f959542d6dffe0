import { mergeRevision } from '@/core/corrections/merge';
import { meaningIn } from '@/core/practice/exercise';
import { judgeByRules } from '@/core/practice/judge';
import type { RuleJudgement } from '@/core/practice/judge';
import { scoreOf } from '@/core/practice/score';
import type { Judgement } from '@/core/practice/score';
import { correctedText } from '@/core/protocol/ai/corrections';
import type { AiReply } from '@/core/protocol/ai/kind';
import { sentence } from '@/core/protocol/ai/sentence';
import type { SentenceInput, SentenceOutput } from '@/core/protocol/ai/sentence';
import { keyOf } from '@/core/spanish/text';

import { askIfAble } from '../ask-if-able';
import type { AiContext, AiHandler } from '../handler';
import { sensesSent, sentenceQuestion } from './sentence-question';
import type { Opinion } from './sentence-question';

/** After this the checker's result goes out alone, with 8 of the app's 20 seconds to spare. */
const MODEL_PATIENCE_MS = 12_000;

/** The model settles what the rules could only doubt. What they are sure of stands. */
async function withOpinion(
  { challenge }: SentenceInput,
  { judgement, findings, entry }: RuleJudgement,
  opinion: Opinion,
  { packs, language }: AiContext,
): Promise<Judgement> {
  const { meaning, explanation, chinese, natural } = opinion;
  const text = judgement.sentence;
  const corrections = await mergeRevision(packs, { text, findings, language }, opinion);
  const faults = judgement.faults.filter((fault) => fault !== 'oddOrder' || meaning === 'awkward');
  if (meaning === 'nonsense') faults.push('nonsense');
  else if (!opinion.wordUsedRightly && judgement.usedAs !== null) faults.push('wrongSense');
  const sense = faults.length === 0 ? sensesSent(entry)[(opinion.senseNumber ?? 0) - 1] : undefined;
  const isNew = ![correctedText(text, corrections), ''].map(keyOf).includes(keyOf(natural ?? ''));
  return {
    ...judgement,
    faults,
    corrections,
    unknownWords: [],
    challengeMet:
      challenge?.type === 'translation' ? opinion.saysTheChinese : judgement.challengeMet,
    review: {
      meaning,
      sense: sense === undefined ? null : meaningIn(sense, language),
      explanation,
      natural: isNew ? natural : null,
      chinese,
    },
  };
}

export async function answerSentence(
  input: SentenceInput,
  context: AiContext,
  patienceMs = MODEL_PATIENCE_MS,
): Promise<AiReply<SentenceOutput>> {
  const byRules = await judgeByRules(context.packs, input, context.language);
  const model = byRules.judgement.faults.includes('notSpanish') ? null : context.model;
  const question = sentenceQuestion(input, byRules, context.language);
  const opinion = await askIfAble({ ...context, model }, question, patienceMs);
  const judgement =
    opinion === null ? byRules.judgement : await withOpinion(input, byRules, opinion, context);
  return {
    engine: opinion === null ? 'rules' : 'model',
    output: {
      ...judgement,
      ...scoreOf(judgement),
      modelFailed: model !== null && opinion === null,
    },
  };
}

export const sentenceHandler: AiHandler<SentenceInput, SentenceOutput> = {
  kind: sentence,
  answer: answerSentence,
};

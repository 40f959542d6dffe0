import { z } from 'zod';

import { castOf } from '@/core/chat/cast';
import { checkerCorrections, mergeRevision } from '@/core/corrections/merge';
import { findingsForModel, revisionSchema } from '@/core/corrections/revision';
import { assessment, chat, partnerReply } from '@/core/protocol/ai/chat';
import type { ChatInput, ChatOutput } from '@/core/protocol/ai/chat';
import { correctedText } from '@/core/protocol/ai/corrections';
import type { AiReply } from '@/core/protocol/ai/kind';
import { learnerTexts } from '@/core/protocol/ai/thread';
import { checkText } from '@/core/spanish/checker/check';

import { askIfAble } from '../ask-if-able';
import type { AiContext, AiHandler } from '../handler';
import { uncheckedWords } from '../unchecked-words';
import { replyInstructions, reportInstructions } from './chat-prompts';

const review = assessment.extend({
  revisions: z.array(z.object({ number: z.number(), ...revisionSchema.shape })),
});

/** With no model, the report is the checker's findings alone. */
async function report(input: ChatInput, context: AiContext): Promise<AiReply<ChatOutput>> {
  const { packs, language } = context;
  const checked = await Promise.all(
    learnerTexts(input.turns).map(async (text, place) => ({
      number: place + 1,
      text,
      findings: await checkText(packs, text),
    })),
  );
  const reviewed = await askIfAble(context, {
    instructions: reportInstructions(castOf(input), language),
    data: {
      turns: input.turns,
      messages: checked.map(({ findings, ...message }) => ({
        ...message,
        checkerFindings: findingsForModel(message.text, findings),
      })),
    },
    schema: review,
  });
  const messages = await Promise.all(
    checked.map(async ({ number, text, findings }) => {
      const revision = reviewed?.revisions.find((each) => each.number === number);
      const corrections =
        revision === undefined
          ? checkerCorrections(findings, language)
          : await mergeRevision(packs, { text, findings, language }, revision);
      return { text, corrections };
    }),
  );
  const mended = messages.map(({ text, corrections }) => correctedText(text, corrections));
  return {
    engine: reviewed === null ? 'rules' : 'model',
    output: {
      step: 'report',
      assessment: reviewed,
      messages: messages.filter(({ corrections }) => corrections.length > 0),
      unchecked: reviewed === null ? await uncheckedWords(packs, mended.join('\n')) : [],
    },
  };
}

export const chatHandler: AiHandler<ChatInput, ChatOutput> = {
  kind: chat,
  async answer(input, context) {
    if (input.step === 'report') return report(input, context);
    const { model, language, signal } = context;
    if (model === null) return null;
    const reply = await model.ask({
      instructions: replyInstructions(castOf(input), language),
      data: { turns: input.turns },
      schema: partnerReply,
      signal,
    });
    return { engine: 'model', output: { step: 'reply', ...reply } };
  },
};

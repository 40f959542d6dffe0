import { z } from 'zod';

import { checkerCorrections, mergeRevision } from '@/core/corrections/merge';
import { findingsForModel, revisionSchema } from '@/core/corrections/revision';
import { correctedText } from '@/core/protocol/ai/corrections';
import type { AiReply } from '@/core/protocol/ai/kind';
import { write } from '@/core/protocol/ai/write';
import type { WriteInput, WriteOutput } from '@/core/protocol/ai/write';
import { checkText } from '@/core/spanish/checker/check';

import { askIfAble } from '../ask-if-able';
import type { AiContext, AiHandler } from '../handler';
import { uncheckedWords } from '../unchecked-words';
import { writeInstructions } from './write-prompts';

const { notes } = write.output.shape;
const rewriting = z.object({ text: z.string().trim().min(1), notes });

/** The checker answers alone when no model does. */
async function correct(text: string, context: AiContext): Promise<AiReply<WriteOutput>> {
  const { packs, language } = context;
  const findings = await checkText(packs, text);
  const revision = await askIfAble(context, {
    instructions: writeInstructions('correct', language),
    data: { text, checkerFindings: findingsForModel(text, findings) },
    schema: revisionSchema.extend({ notes }),
  });
  const corrections =
    revision === null
      ? checkerCorrections(findings, language)
      : await mergeRevision(packs, { text, findings, language }, revision);
  const mended = correctedText(text, corrections);
  const unchecked = revision === null ? await uncheckedWords(packs, mended) : [];
  return {
    engine: revision === null ? 'rules' : 'model',
    output: { text: mended, corrections, unchecked, notes: revision?.notes ?? [] },
  };
}

export const writeHandler: AiHandler<WriteInput, WriteOutput> = {
  kind: write,
  async answer({ mode, text }, context) {
    if (mode === 'correct') return correct(text, context);
    const { packs, model, language, signal } = context;
    if (model === null) return null;
    const isLearnersSpanish = mode === 'polish' || mode === 'expand';
    const findings = isLearnersSpanish ? await checkText(packs, text) : [];
    const written = await model.ask({
      instructions: writeInstructions(mode, language),
      data: {
        text,
        ...(isLearnersSpanish && { checkerFindings: findingsForModel(text, findings) }),
      },
      schema: rewriting,
      signal,
    });
    const corrections = checkerCorrections(findings, language);
    return { engine: 'model', output: { ...written, corrections, unchecked: [] } };
  },
};

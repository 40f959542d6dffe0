import { z } from 'zod';

import { WORD_CLASSES } from '../../dictionary/model';

const lemmaId = z.string().min(1).max(300);

/** A word book item, with enough of its lemma to be shown without the pack. */
export const wordSchema = z.object({
  lemmaId,
  headword: z.string().min(1).max(250),
  pos: z.enum(WORD_CLASSES),
  gender: z.enum(['m', 'f', 'mf']).nullable(),
  gloss: z.string().max(2000),
  folder: z.string().max(100),
  addedAt: z.iso.datetime(),
});

/** A lemma's review progress, whether or not it is in the word book. Its days are local dates. */
export const cardSchema = z.object({
  lemmaId,
  stage: z.int().min(0).max(8),
  dueAt: z.iso.date(),
  lapses: z.int().min(0),
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
});

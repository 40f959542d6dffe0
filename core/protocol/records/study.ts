import { z } from 'zod';

export const LONGEST_FOLDER_NAME = 60;

const lemmaId = z.string().min(1).max(300);

/** A word book item, with enough of its lemma to be shown without the pack. */
export const wordSchema = z.object({
  lemmaId,
  /** As a learner should remember it: quejarse. */
  word: z.string().min(1).max(300),
  sortKey: z.string().max(400),
  /** Its class, as m. or adj. */
  mark: z.string().max(40),
  gloss: z.string().max(2000),
  folder: z.string().max(LONGEST_FOLDER_NAME),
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

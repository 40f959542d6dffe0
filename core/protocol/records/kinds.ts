/** Every kind of record that syncs, and its fields. Device and server both hold writes to these. */
import { z } from 'zod';

import { highlightSchema } from './highlight';
import { cardSchema, wordSchema } from './study';

const article = z.string().min(1).max(100);

export const RECORD_SCHEMAS = {
  word: wordSchema,
  card: cardSchema,
  highlight: highlightSchema,
  history: z.object({ query: z.string().min(1).max(500), gloss: z.string().max(2000) }),
  read_article: z.object({ article }),
  missed_question: z.object({ article, prompt: z.string().max(2000) }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type Fields<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export type Saved<Kind extends RecordKind> = Fields<Kind> & { id: string };

import { z } from 'zod';

import { mediaKeySchema } from '../media';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const MAX_NOTE_LENGTH = 10_000;
export const MAX_QUOTE_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 300;

/** A highlight on a lemma or in a document, and its note. */
export const highlightSchema = z
  .object({
    lemmaId: z.string().min(1).max(300).nullable(),
    docId: z.string().min(1).max(100).nullable(),
    /** The headword, or the document's title. */
    title: z.string().max(MAX_TITLE_LENGTH),
    /** The highlighted passage, so that the note makes sense on a device without the document. */
    quote: z.string().max(MAX_QUOTE_LENGTH),
    /** Where the passage is, in the Reader's own notation. */
    range: z.string().max(500),
    color: z.enum(HIGHLIGHT_COLORS),
    noteText: z.string().max(MAX_NOTE_LENGTH),
    audioKey: mediaKeySchema.nullable(),
    imageKey: mediaKeySchema.nullable(),
  })
  .refine(
    ({ lemmaId, docId }) => (lemmaId === null) !== (docId === null),
    'A highlight is on either a lemma or a document',
  );

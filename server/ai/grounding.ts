import type { EntrySection } from '@/core/dictionary/entry';

const SENSES_SENT = 8;

/** What a model is told of a word, so that it answers from the dictionary and not from memory. */
export function groundingOf({ lemma, senses, note, etymology }: EntrySection): unknown {
  return {
    word: lemma.headword,
    class: lemma.pos,
    gender: lemma.gender ?? undefined,
    senses: senses
      .slice(0, SENSES_SENT)
      .map(({ labels, pattern, zh, en, es }) => ({ labels, pattern, zh, en, es })),
    note: note?.text,
    etymology: etymology?.text,
  };
}

/** Decides which of the words that sources relate to a page are worth a link. */
import { uniqueBy } from '@/core/collections';
import type { Relation } from '@/core/dictionary/model';

import { THESAURUS } from '../../importers/word-lists';

/** What is known of every page, while one is being merged. */
export interface Pages {
  has(word: string): boolean;
  /** A word's English equivalents, as index keys. */
  english(word: string): string[];
}

const THESAURUS_LINKS = 12;

/**
 * The thesaurus mixes all of a word's senses, and gives odio for gato. Where English can tell,
 * a synonym must share an equivalent with the word.
 */
export function linkedRelations(headword: string, relations: Relation[], pages: Pages): Relation[] {
  const linked = relations.filter(({ word }) => word !== headword && pages.has(word));
  const loose = linked.filter(({ source }) => source === THESAURUS);
  const own = loose.length === 0 ? [] : pages.english(headword);
  const close = loose
    .filter(({ word }) => own.length === 0 || pages.english(word).some((key) => own.includes(key)))
    .slice(0, THESAURUS_LINKS);
  return uniqueBy(
    linked.filter((relation) => !loose.includes(relation) || close.includes(relation)),
    ({ kind, word }) => kind + word,
  );
}

/** Ready-made decks: each frequency band of the core dictionary, and each subject's word pack. */
import { groupBy } from '../collections';
import { lemmaId } from '../dictionary/model';
import type { Gender, WordClass } from '../dictionary/model';
import { CORE_PACK } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';

export interface VocabularyBook {
  pack: string;
  /** Null for a whole pack. */
  band: number | null;
  /** The commonest first. */
  lemmaIds: string[];
}

/** A pack with more words than this is a general dictionary, which nobody learns through. */
const LARGEST_WORD_PACK = 10_000;

// One row of JSON crosses to JavaScript several times faster than thousands of rows.
const WORDS_SQL = `SELECT json_group_array(json_array(band, headword, pos, gender)) AS words
  FROM (SELECT * FROM lemma WHERE gloss <> '' ORDER BY rank, id)`;
type WordRow = [band: number | null, headword: string, pos: WordClass, gender: Gender | null];

const known = new WeakMap<Pack, VocabularyBook[]>();

async function readBooks(pack: Pack): Promise<VocabularyBook[]> {
  const [row] = await pack.db.all<{ words: string }>(WORDS_SQL);
  const rows = JSON.parse(row?.words ?? '[]') as WordRow[];
  const bands = groupBy(rows, ([band]) => (pack.id === CORE_PACK ? band : null));
  const books = Array.from(bands, ([band, words]) => ({
    pack: pack.id,
    band,
    lemmaIds: words.map(([, headword, pos, gender]) => lemmaId({ headword, pos, gender })),
  }));
  known.set(pack, books);
  return books;
}

export async function vocabularyBooks(packs: readonly Pack[]): Promise<VocabularyBook[]> {
  const learnable = packs.filter(
    ({ id, counts }) => id === CORE_PACK || (counts.words > 0 && counts.words <= LARGEST_WORD_PACK),
  );
  return (
    await Promise.all(learnable.map(async (pack) => known.get(pack) ?? readBooks(pack)))
  ).flat();
}

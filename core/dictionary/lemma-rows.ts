import type { Lemma } from './model';

/** Ranks from here on belong to words that the core dictionary does not describe. */
export const UNCOMMON_RANK = 20_000;

/** The columns of a lemma aliased as `l`, for `toLemma`. */
export const LEMMA_COLUMNS = `l.headword, l.pos, l.gender, l.feminine, l.pluralOnly, l.pronominal,
  l.rank, l.band, l.gloss, l.glossMatched`;

export type LemmaRow = Omit<Lemma, 'pluralOnly' | 'glossMatched'> & {
  pluralOnly: number;
  glossMatched: number;
};

export function toLemma(row: LemmaRow): Lemma {
  const { headword, pos, gender, feminine, pronominal, rank, band, gloss } = row;
  const flags = { pluralOnly: row.pluralOnly === 1, glossMatched: row.glossMatched === 1 };
  return { headword, pos, gender, feminine, pronominal, rank, band, gloss, ...flags };
}

/** Of two packs' views of one lemma, the earlier pack's, unless only the later has a meaning. */
export function fullerLemma(earlier: Lemma, later: Lemma): Lemma {
  return earlier.gloss === '' ? later : earlier;
}

/** Frequency on the scale that all of search's costs are added to. */
export function rarity(rank: number): number {
  return Math.log(rank + 20);
}

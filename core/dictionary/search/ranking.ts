/** Merges the ways that a Latin-script query can match into one list. */
import { groupBy, uniqueBy } from '../../collections';
import { UNCOMMON_RANK } from '../lemma-rows';
import { lemmaId } from '../model';
import type { Lemma } from '../model';
import type { Equivalent, EquivalentMatch } from './equivalents';
import type { Analysis, Reading } from './readings';

export type MatchKind = 'exact' | 'accentBlind' | 'prefix' | 'equivalent' | 'equivalentPrefix';

export interface Hit {
  lemma: Lemma;
  match: MatchKind;
  /** Set when an inflected form matched. */
  via: Analysis | null;
  /** Set when a Chinese or English word, or a collocation, matched. */
  equivalent: Equivalent | null;
  /** For a participle shown as an adjective: the verb whose entry it opens. */
  participleOf?: string;
}

/** A verb past this rank is rare beside the words before it: número outranks yo numero. */
const RARE_VERB_RANK = 4000;

/** Whether the whole word was typed, with or without its accents. */
export function isSpelled({ match }: Hit): boolean {
  return match === 'exact' || match === 'accentBlind';
}

export function readingHit({ lemma, via, exact }: Reading): Hit {
  return { lemma, match: exact ? 'exact' : 'accentBlind', via, equivalent: null };
}

/**
 * An agreeing participle (decoradas) is at work as an adjective, which few sources list.
 * It is shown in its dictionary form too, as Chinese dictionaries do: decorado, da.
 */
export function participleHits(readings: Reading[]): Hit[] {
  return readings.flatMap((reading): Hit[] => {
    const { lemma, via } = reading;
    if (via?.slots[0] !== 'participleAgreeing' || lemma.gloss === '' || !reading.exact) return [];
    const stem = via.form.replace(/[oa]s?$/, '');
    const headword = `${stem}o`;
    if (readings.some((other) => other.lemma.headword === headword)) return [];
    const adjective: Lemma = {
      ...lemma,
      headword,
      feminine: `${stem}a`,
      pos: 'adjective',
      pronominal: null,
    };
    return [{ ...readingHit(reading), lemma: adjective, via: null, participleOf: lemma.headword }];
  });
}

export function completionHit(lemma: Lemma): Hit {
  return { lemma, match: 'prefix', via: null, equivalent: null };
}

export function equivalentHit({ lemma, equivalent, prefix }: EquivalentMatch): Hit {
  return { lemma, match: prefix ? 'equivalentPrefix' : 'equivalent', via: null, equivalent };
}

/** Whether a hit that comes later by its kind of match still belongs before an earlier one. */
function outranks(later: Hit, { lemma, via }: Hit): boolean {
  if (later.match === 'equivalentPrefix' || later.equivalent?.language === 'pinyin') return false;
  const isDescribed = later.lemma.rank < UNCOMMON_RANK;
  // A listed spelling with no meaning yields to the common word or English word that was meant.
  if (via === null && lemma.gloss === '') return isDescribed && later.match !== 'prefix';
  if (via === null || lemma.pos !== 'verb' || lemma.rank < RARE_VERB_RANK) return false;
  if (lemma.rank >= UNCOMMON_RANK) return isDescribed;
  return later.equivalent === null && later.lemma.rank < RARE_VERB_RANK;
}

/** Moves the form of a rare verb below every common word that the query also reaches. */
function sinkRareForms(hits: Hit[]): Hit[] {
  return hits.reduceRight<Hit[]>((later, hit) => {
    const after = isSpelled(hit)
      ? later.map((other) => outranks(other, hit)).lastIndexOf(true)
      : -1;
    later.splice(after + 1, 0, hit);
    return later;
  }, []);
}

/** A page's minor classes are left to the page itself: the lower, the better described. */
function standingOf({ band, pos, gloss }: Lemma): number {
  if (band !== null) return 0;
  return gloss === '' ? 3 : pos === 'unclassed' ? 2 : 1;
}

/** Takes the hits in order of their kind of match, and keeps each lemma once. */
export function rankHits(hits: Hit[]): Hit[] {
  const pages = groupBy(hits, ({ lemma }) => lemma.headword);
  const leading = hits.filter(({ lemma }) =>
    pages.get(lemma.headword)?.every((other) => standingOf(other.lemma) >= standingOf(lemma)),
  );
  const distinct = uniqueBy(
    leading,
    ({ lemma, equivalent }) =>
      equivalent?.collocation ?? (lemma.headword.includes(' ') ? lemma.headword : lemmaId(lemma)),
  );
  return sinkRareForms(distinct);
}

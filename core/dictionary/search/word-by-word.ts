/** An offline gloss of text that is no single entry. */
import { groupBy, sortBy, uniqueBy } from '../../collections';
import { wordSpans } from '../../spanish/text';
import { lemmaId } from '../model';
import type { Lemma, WordClass } from '../model';
import { chineseRuns } from '../tokens';
import { meantLemma } from './equivalents';
import type { EquivalentMatch } from './equivalents';
import type { FoundForms } from './forms';
import { hypothesesFor } from './hypotheses';
import type { Hypothesis } from './hypotheses';
import { exactFirstCost, readingsOf } from './readings';
import type { Analysis, Reading } from './readings';

export interface GlossedSegment {
  text: string;
  /** Empty for a word that no pack knows. A collocation stands in place of its lemma. */
  readings: { lemma: Lemma; via: Analysis | null; collocation?: string | null }[];
}

const LONGEST_PHRASE = 6;
const LONGEST_CHINESE_WORD = 8;
const READINGS_SHOWN = 2;
/** A second reading is shown only when it is about as likely as the first. */
const RIVAL_MARGIN = 1.5;

/** What the word before says of a word's class, as a change to a reading's cost. */
const CONTEXT_COSTS: Partial<Record<WordClass, Partial<Record<WordClass, number>>>> = {
  article: { noun: -3, adjective: -1.5, verb: 2 },
  determiner: { noun: -3, adjective: -1.5, verb: 2 },
  contraction: { noun: -3 },
  preposition: { noun: -1.5 },
  pronoun: { verb: -4 },
  noun: { adjective: -1.5, verb: -1.5 },
};

/** Phrases, compound tenses and pronominal forms count as one word; articles and no do not. */
function standsInSentence({ lead }: Hypothesis): boolean {
  const [first] = lead.words;
  return (
    first === undefined ||
    lead.auxiliary?.[0]?.text === first ||
    /^(?:me|te|se|nos|os)$/.test(first)
  );
}

export function sentenceHypotheses(words: string[]): Hypothesis[] {
  return words.flatMap((_, start) =>
    words
      .slice(start, start + LONGEST_PHRASE)
      .flatMap((__, extra) => hypothesesFor(words, start, start + extra + 1))
      .filter(standsInSentence),
  );
}

function contextCost(previous: Reading | undefined, reading: Reading): number {
  return previous === undefined ? 0 : (CONTEXT_COSTS[previous.lemma.pos]?.[reading.lemma.pos] ?? 0);
}

/** Weighs a word's readings by the one chosen before it and the best that could follow it. */
function likeliest(readings: Reading[], previous: Reading | undefined, next: Reading[]): Reading[] {
  const costOf = (reading: Reading): number =>
    exactFirstCost(reading) +
    contextCost(previous, reading) +
    (next.length === 0
      ? 0
      : Math.min(...next.map((after) => exactFirstCost(after) + contextCost(reading, after))));
  const ranked = sortBy(readings, costOf);
  const limit = ranked[0] === undefined ? 0 : costOf(ranked[0]) + RIVAL_MARGIN;
  return ranked.filter((reading) => costOf(reading) <= limit).slice(0, READINGS_SHOWN);
}

/** Takes the longest phrase that starts at each word. `found` answers `sentenceHypotheses`. */
export function glossSpanish(text: string, found: FoundForms['found']): GlossedSegment[] {
  const spans = wordSpans(text);
  const bySpan = groupBy(found, ({ hypothesis }) => `${hypothesis.start}-${hypothesis.end}`);
  const readingsAt = (start: number, end: number): Reading[] => {
    const readings = readingsOf(bySpan.get(`${start}-${end}`) ?? []);
    if (end - start === 1) return readings;
    // Words parted by punctuation are no phrase, and rare phrases are mostly chance meetings.
    const isUnbroken = !/[,.;:!?—]/.test(text.slice(spans[start]?.start, spans[end - 1]?.end));
    return readings.filter(
      ({ lemma, exact }) =>
        isUnbroken && exact && (lemma.band !== null || !lemma.headword.includes(' ')),
    );
  };
  const segments: { text: string; readings: Reading[] }[] = [];
  for (let start = 0; start < spans.length;) {
    let end = Math.min(spans.length, start + LONGEST_PHRASE);
    while (end > start + 1 && readingsAt(start, end).length === 0) end--;
    segments.push({
      text: text.slice(spans[start]?.start, spans[end - 1]?.end),
      readings: readingsAt(start, end),
    });
    start = end;
  }
  segments.forEach((each, i) => {
    each.readings = likeliest(
      each.readings,
      segments[i - 1]?.readings[0],
      segments[i + 1]?.readings ?? [],
    );
  });
  return segments;
}

/** Splits into the fewest known words, and of equal splits the one with commoner words. */
function segment(run: string[], costOf: (word: string) => number | undefined): string[] {
  const best: { cost: number; words: string[] }[] = [{ cost: 0, words: [] }];
  for (let end = 1; end <= run.length; end++) {
    const options = best.slice(-LONGEST_CHINESE_WORD).flatMap((before, i, recent) => {
      const word = run.slice(end - recent.length + i, end).join('');
      const cost = costOf(word) ?? (i === recent.length - 1 ? 40 : undefined);
      return cost === undefined
        ? []
        : [{ cost: before.cost + cost, words: [...before.words, word] }];
    });
    best.push(options.reduce((a, b) => (b.cost < a.cost ? b : a)));
  }
  return best.at(-1)?.words ?? [];
}

const runsOf = (text: string): string[][] => chineseRuns(text).map((run) => Array.from(run));

/** Every stretch of a Chinese text that could be a word. */
export function chineseCandidates(text: string): string[] {
  return runsOf(text).flatMap((run) =>
    run.flatMap((_, start) =>
      run
        .slice(start, start + LONGEST_CHINESE_WORD)
        .map((__, extra) => run.slice(start, start + extra + 1).join('')),
    ),
  );
}

/** `matches` answers `chineseCandidates`. */
export function glossChinese(text: string, matches: EquivalentMatch[]): GlossedSegment[] {
  const byKey = groupBy(matches, ({ equivalent }) => equivalent.key);
  const costOf = (word: string): number | undefined => {
    const rank = byKey.get(word)?.[0].lemma.rank;
    return rank === undefined ? undefined : 10 + Math.log(rank);
  };
  return runsOf(text)
    .flatMap((run) => segment(run, costOf))
    .map((word) => {
      const readings = (byKey.get(word) ?? []).map(({ lemma, equivalent }) => ({
        lemma: meantLemma({ lemma, equivalent }),
        via: null,
        collocation: equivalent.collocation,
      }));
      const written = readings.filter(({ lemma }) => !lemma.glossMatched);
      const words = written.filter(({ collocation }) => collocation === null);
      const best = [words, written].find(({ length }) => length > 0) ?? readings;
      const shown = uniqueBy(best, ({ lemma, collocation }) => collocation ?? lemmaId(lemma));
      return { text: word, readings: shown.slice(0, READINGS_SHOWN) };
    });
}

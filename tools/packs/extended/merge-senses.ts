/** Puts the imported senses of a lemma in order, without what an earlier sense already says. */
import { sortBy } from '@/core/collections';
import { splitGloss } from '@/core/dictionary/glosses';
import { isMarginal, labelKind } from '@/core/dictionary/labels';
import type { Sense } from '@/core/dictionary/model';
import { englishKey } from '@/core/dictionary/tokens';
import { fold, wordsOf } from '@/core/spanish/text';

/** Some extracts drop their labels, so a sexual sense of an everyday word is known by its wording. */
const SEXUAL =
  /\b(?:prostitut[ao]s?|pene|vulva|vagina|coito|testículos?|masturba\p{L}+|semen|órgano sexual|relaciones sexuales|acto sexual|homosexual|sexual intercourse|have sex|prostitute|whore|penis|pussy|fuck\p{L}*)(?!\p{L})/iu;
const FILLER = new Set(
  'algo alguien para como cosa entre sobre otro otra esta este tiene hace hacer'.split(' '),
);
const STEM_LENGTH = 5;
/** Definitions that share this much of their wording say the same thing. */
const SAME_WORDING = 0.5;

function stemsOf(definition: string): string[] {
  const words = wordsOf(fold(definition)).filter((word) => word.length > 3 && !FILLER.has(word));
  return [...new Set(words.map((word) => word.slice(0, STEM_LENGTH)))];
}

function sameDefinition(earlier: string, later: string): boolean {
  const [a, b] = [stemsOf(earlier), stemsOf(later)];
  const shared = a.filter((stem) => b.includes(stem)).length;
  return (
    earlier === later || (shared >= 2 && shared >= SAME_WORDING * Math.min(a.length, b.length))
  );
}

export const equivalentsOf = (gloss: string): string[] =>
  splitGloss(gloss).map(({ text }) => (englishKey(text) === '' ? text : englishKey(text)));

export function repeats(earlier: Sense, later: Sense): boolean {
  if (later.es !== undefined)
    return earlier.es !== undefined && sameDefinition(earlier.es, later.es);
  const language = later.en === undefined ? 'zh' : 'en';
  const given = equivalentsOf(earlier[language] ?? '');
  const [first = later[language] ?? '', ...rest] = equivalentsOf(later[language] ?? '');
  const shared = rest.filter((equivalent) => given.includes(equivalent));
  return first === earlier[language] || given.includes(first) || 2 * shared.length > rest.length;
}

function withVulgarLabel(sense: Sense, isEverydayWord: boolean): Sense {
  const { labels = [], es, en } = sense;
  const isTechnical = labels.some((label) => labelKind(label) === 'field');
  const needsLabel =
    isEverydayWord && !isTechnical && !labels.includes('vulg.') && SEXUAL.test(es ?? en ?? '');
  return needsLabel ? { ...sense, labels: [...labels, 'vulg.'] } : sense;
}

/**
 * `earlier` is what the page already shows, `pageLead` its first sense. A sense that several
 * sources give comes first, and rare, old and vulgar ones last.
 */
export function mergeSenses(
  imported: Sense[],
  earlier: Sense[],
  pageLead: Sense | undefined,
): Sense[] {
  const isEverydayWord = !SEXUAL.test(`${pageLead?.es ?? ''} ${pageLead?.en ?? ''}`);
  const kept: { sense: Sense; votes: number }[] = [];
  for (const sense of imported) {
    if (earlier.some((other) => repeats(other, sense))) continue;
    const twin = kept.find((other) => repeats(other.sense, sense));
    if (twin === undefined) kept.push({ sense: withVulgarLabel(sense, isEverydayWord), votes: 1 });
    else twin.votes++;
  }
  const costOf = ({ sense: { labels = [] }, votes }: (typeof kept)[number]): number =>
    (isMarginal(labels) ? 100 : 0) +
    (labels.some((label) => labelKind(label) !== 'verb') ? 0.5 : 0) -
    Math.min(votes, 3);
  return sortBy(kept, costOf).map(({ sense }) => sense);
}

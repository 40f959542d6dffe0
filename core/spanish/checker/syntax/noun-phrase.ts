/** The noun phrase as far as its head: determiners, numbers and adjectives, then the noun. */
import type { Features } from '../lexicon/reading';
import type { Token } from './token';

const MODIFIER = 'DET|NUM|ADJ|@degree';

/** The noun of the phrase that starts at a token, which may be that noun. */
export function headFrom(first: Token): Token | undefined {
  const head = first.is(MODIFIER) ? first.after(MODIFIER) : first;
  return head.is('NOUN') && phraseStart(head).start <= first.start ? head : undefined;
}

/** Which determiners may stand before another: todos los, los otros, mis muchos. */
function stacks(outer: Token, inner: Token): boolean {
  return outer.is('~todo')
    ? inner.is('@definite|~un')
    : inner.is('~otro|~poco|demás') || (outer.is('@definite') && inner.is('~mucho'));
}

export function phraseStart(head: Token): Token {
  let first = head;
  while (first.is('NAME') && first.prev.is('NAME')) first = first.prev;
  for (;;) {
    const { prev } = first;
    const joins = first.is('DET')
      ? prev.is('DET') && stacks(prev, first)
      : prev.is('DET|NUM') ||
        (prev.is('ADJ&@core') && prev.before('@degree').is('!NOUN')) ||
        (prev.is('@degree') && first.is('ADJ'));
    if (!joins) return first;
    first = prev;
  }
}

/** The last of the adjectives and names that follow a head. */
export function phraseEnd(head: Token): Token {
  let last = head;
  while (last.after('@degree').is('ADJ|PART|NAME')) last = last.after('@degree');
  return last;
}

/** A noun's gender and number, as far as every noun of that spelling shares them: el/la capital. */
export function nounFeatures(noun: Token): Features {
  // El parte, a report, is never said in these ways.
  if (
    noun.is('parte|partes') &&
    (noun.prev.is('gran|mayor|mejor|~otro|~algún|~mucho|~ningún|~todo') ||
      noun.after('@degree').is('~importante|~favorito'))
  )
    return { gender: 'f', number: noun.number };
  const nouns = noun.options.filter(
    ({ tag, form, source }) =>
      tag === 'NOUN' && form === noun.word && source === noun.reading.source,
  );
  const isSure = nouns.every(({ gender }) => gender === noun.gender) && noun.is('!@eitherGender');
  return {
    gender: isSure ? noun.gender : null,
    number: nouns.every(({ number }) => number === noun.number) ? noun.number : null,
  };
}

/** Whether a noun stands for people. */
export function isHuman(noun: Token): boolean {
  return noun.is('NOUN&@person|gente|familia');
}

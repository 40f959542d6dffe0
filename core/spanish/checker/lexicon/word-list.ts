/** Words that are known to exist though no pack describes them, and guesses at what they are. */
import { z } from 'zod';

import { groupBy } from '../../../collections';
import { readMeta } from '../../../dictionary/pack';
import type { Pack } from '../../../dictionary/pack';
import { pluralsOf } from '../../plural';
import { fold } from '../../text';
import { plainReading } from './reading';
import type { Reading } from './reading';

/** The rarity of a word just beyond the core dictionary. */
const COST = 12;

/** What a word's ending says of it. Gender is given only where the ending leaves no doubt. */
export function guessReadings(form: string, source: Reading['source']): Reading[] {
  const rest = { source, cost: COST };
  if (/^\p{Lu}/u.test(form)) return [plainReading(form, 'NAME', rest)];
  if (form.endsWith('mente')) return [plainReading(form, 'ADV', rest)];
  if (/(?:[cs]ión|dad)$/.test(form))
    return [plainReading(form, 'NOUN', { ...rest, gender: 'f', number: 'sg' })];
  return [
    plainReading(form, 'NOUN', rest),
    plainReading(form, 'ADJ', { ...rest, cost: COST + 0.5 }),
  ];
}

/** The listed spellings, plurals included, of an accent-blind key. */
export type WordList = (key: string) => string[];

export async function readWordList(packs: readonly Pack[]): Promise<WordList> {
  const texts = await Promise.all(packs.map(({ db }) => readMeta(db, 'wordList')));
  const words = groupBy(
    texts.flatMap((text) => z.string().nullable().parse(text)?.split(' ') ?? []),
    fold,
  );
  return (key) => {
    const singulars = key.endsWith('s')
      ? [key.slice(0, -1), key.slice(0, -2), `${key.slice(0, -3)}z`]
      : [];
    const plurals = singulars
      .flatMap((singular) => words.get(singular) ?? [])
      .filter((word) => word === word.toLowerCase())
      .flatMap(pluralsOf);
    return [...(words.get(key) ?? []), ...plurals.filter((plural) => fold(plural) === key)];
  };
}

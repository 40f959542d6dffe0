/** Draws what a second reading of the dictionary reads. docs/writing-entries.md gives the method. */
import { groupBy, sortBy } from '@/core/collections';

import { seededRandom } from '../bench/report';
import type { WrittenEntry, WrittenSense } from './entries';

const SENSES = 300;
const WORDS = 200;

function draw<Item>(items: Iterable<Item>, count: number, random: () => number): Item[] {
  return sortBy(items, random).slice(0, count);
}

const classOf = ({ pos, gender }: WrittenEntry): string => gender ?? pos;
const usageOf = ({ labels = [], pattern = '' }: WrittenSense): string =>
  [...labels, pattern].join(' ').trim();

function senseLine(entry: WrittenEntry, sense: WrittenSense): string {
  const { zh, en, es, examples } = sense;
  const word = `${entry.headword} (${classOf(entry)})`;
  return [word, usageOf(sense), zh, en, es, examples[0].es, examples[0].zh].join('|');
}

/** Every class of the spelling is shown, since a sense may be under any of them. */
function wordLine([headword, entries]: [string, WrittenEntry[]]): string {
  const classes = entries.map((entry) => {
    const senses = entry.senses.map((sense) => `${usageOf(sense)} ${sense.en}`.trim());
    return `${classOf(entry)}, band ${entry.band}: ${senses.join('; ')}`;
  });
  return [headword, ...classes].join('|');
}

/** The same numbered senses and words for the same entries and seed. */
export function sampleForReading(entries: WrittenEntry[], seed: number): string {
  const random = seededRandom(seed);
  const senses = entries.flatMap((entry) => entry.senses.map((sense) => senseLine(entry, sense)));
  const words = entries.filter(({ headword }) => !headword.includes(' '));
  const pages = groupBy(words, ({ headword }) => headword);
  const numbered = (line: string, index: number): string => `${index + 1} ${line}`;
  return [
    `# ${SENSES} of ${senses.length} senses: is a language, a label or the example wrong?`,
    ...draw(senses, SENSES, random).map(numbered),
    `# ${WORDS} of ${pages.size} words: is an everyday sense missing?`,
    ...draw(pages, WORDS, random).map(wordLine).map(numbered),
  ].join('\n');
}

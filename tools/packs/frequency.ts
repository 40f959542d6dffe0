/** How common each spelling is, from the subtitle and Wikipedia lists of zxcvbn-ts. */
import { dictionary } from '@zxcvbn-ts/language-es-es';

const LISTS = [
  { words: dictionary['commonWords-es-es'], weight: 0.6 },
  { words: dictionary['wikipedia-es-es'], weight: 0.4 },
];

/** The lists leave out words of one letter. These are about their places. */
const ONE_LETTER_PLACES = { y: 5, a: 6, o: 50, e: 200, u: 1500 };

let shares: Map<string, number> | undefined;

/** The lists give only an order, so Zipf's law turns each place into a share of running text. */
export function spellingShares(): Map<string, number> {
  if (shares !== undefined) return shares;
  shares = new Map();
  for (const { words, weight } of LISTS) {
    for (const [place, word] of words.entries()) {
      shares.set(word, (shares.get(word) ?? 0) + weight / (place + 1));
    }
  }
  for (const [word, place] of Object.entries(ONE_LETTER_PLACES)) shares.set(word, 1 / place);
  return shares;
}

/** A spelling's place in frequency order, or undefined if neither list has it. */
export function spellingRank(spelling: string): number | undefined {
  const share = spellingShares().get(spelling.toLowerCase());
  return share === undefined ? undefined : Math.round(1 / share);
}

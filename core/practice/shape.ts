/** Whether a text is a Spanish sentence at all. The checker only finds errors in what is one. */
import type { Pack } from '../dictionary/pack';
import type { Fault } from '../protocol/ai/sentence';
import { fold } from '../spanish/text';
import { wordOrderOdds } from '../spanish/word-order/model';
import { countClashes } from './clashes';
import { isFragment } from './completeness';
import { canFill } from './words';
import type { Word } from './words';

const OTHER_SCRIPT = /(?:(?!\p{Script=Latin})\p{L})+/gu;
/** Chinese has no spaces, and about two characters to a word. */
const CHINESE_WORD = /\p{Script=Han}{1,2}/gu;
/** Two or more foreign words that make up this share of a text make it another language. */
const FOREIGN_SHARE = 1 / 3;
/** A word three times running, or several words twice running, with no comma between. */
const STUTTER = /(?<!\p{L})(?:(\p{L}+) \1 \1|(\p{L}+(?: \p{L}+)+) \2)(?!\p{L})/u;
/** Log odds of Spanish order, below which words are all but surely jumbled, or may be. */
const ORDER_LIMITS = { scrambled: -6, oddOrder: -2.5 };
/** What each impossible pair takes off those odds. */
const CLASH_ODDS = 3;
/** The model takes the first word of Vivo bien for an adjective, and a short sentence cannot make up for it. */
const SHORT_FIRST_PERSON_ODDS = 1.5;

const commonWords = (words: Word[]): Word[] =>
  words.filter(({ text, pos }) => pos !== 'properNoun' && /^\p{Script=Latin}/u.test(text));

const isSpanish = ({ known, readings }: Word): boolean =>
  known || readings.some(({ lemma }) => lemma.band !== null);

/** Words of other scripts, and those that no pack holds, names aside. */
export function foreignWords(text: string, words: Word[]): string[] {
  const unknown = commonWords(words).filter((word) => !isSpanish(word));
  return [...unknown.map((word) => word.text), ...(text.match(OTHER_SCRIPT) ?? [])];
}

/** The checker can respell a word of a sister language into Spanish, so each respelling counts half. */
export function isForeign(text: string, words: Word[], respellings: number): boolean {
  const unknown = foreignWords(text, words).flatMap((word) => word.match(CHINESE_WORD) ?? word);
  // In a text that is all capitals, a capital marks no name.
  const shouted = /\p{Ll}/u.test(text)
    ? []
    : words.filter(({ pos, known }) => pos === 'properNoun' && !known);
  const foreign = unknown.length + shouted.length + respellings / 2;
  const spanish = commonWords(words).filter(isSpanish).length - respellings / 2;
  return spanish <= 0 || (foreign >= 2 && foreign >= FOREIGN_SHARE * (foreign + spanish));
}

function isRepetitive(text: string, words: Word[]): boolean {
  const distinct = new Set(words.map(({ spelling }) => spelling)).size;
  return distinct <= words.length / 2 || STUTTER.test(fold(text));
}

/** The worst fault in the build of a text, which should have its errors mended first. */
export async function shapeFault(
  packs: readonly Pack[],
  text: string,
  words: Word[],
): Promise<Fault | null> {
  if (isRepetitive(text, words)) return 'repetition';

  const clashes = countClashes(words);
  const mayOpenWithVerb = canFill(words[0], (slot) => slot === 'indicative.present/1');
  const allowance = words.length <= 3 && mayOpenWithVerb ? SHORT_FIRST_PERSON_ODDS : 0;
  const odds = (await wordOrderOdds(packs, text)) - CLASH_ODDS * clashes + allowance;
  if (odds < ORDER_LIMITS.scrambled && words.length > 3) return 'scrambled';
  if (isFragment(words)) return 'fragment';
  return odds < ORDER_LIMITS.oddOrder || clashes > 0 ? 'oddOrder' : null;
}

/** What the word-order model sees of a sentence: each word and mark, from exact to general. */
import { unique } from '../../collections';
import type { WordClass } from '../../dictionary/model';
import type { Pack } from '../../dictionary/pack';
import { readEachWord } from '../../dictionary/search/each-word';
import { exactFirstCost } from '../../dictionary/search/readings';
import type { Reading } from '../../dictionary/search/readings';
import { hash } from '../misspelling';
import { isFiniteSlot, parseFiniteSlot } from '../slots';

/**
 * A word is seen as its lemma; as every class that it may well have; as its likeliest class with
 * gender, number or person, where a grammar word stands for itself; and as that class alone.
 */
export const VIEWS = { lemma: 0, classes: 1, inflected: 2, plain: 3 } as const;

export interface ViewedWord {
  /** The hash of each view, at its place in `VIEWS`. */
  hashes: number[];
  isMark: boolean;
}

const TOKEN = /\p{Script=Latin}+|\d+(?:[.,: ]\d+)*|[.?!]+|[,;:¿¡]/gu;
const OPEN_CLASSES: WordClass[] = ['noun', 'verb', 'adjective', 'adverb', 'numeral'];
/** How much less likely than the best reading another may be, and still count. */
const RIVAL_MARGIN = 6;
/** Words up to these frequency ranks (ser, haber; no, muy) have a grammar of their own. */
const GRAMMAR_RANKS: Partial<Record<WordClass, number>> = { verb: 60, adverb: 200 };
/** A commoner word than this is no name, even with a capital. */
const COMMONEST_NAME = 300;

function viewed(views: string[], isMark = false): ViewedWord {
  return { hashes: views.map(hash), isMark };
}

const standIn = (name: string): ViewedWord => viewed([name, name, name, name]);
const mark = (text: string): ViewedWord => viewed([text, text, text, 'mark'], true);

/** Stands before, between and after sentences. */
const EDGE: ViewedWord = { ...standIn('edge'), isMark: true };
const NAME = standIn('properNoun');
const NUMBER = standIn('numeral');
const UNKNOWN = viewed(['unknown', 'unknown', 'unknown', 'noun']);

function plainClass({ lemma, via }: Reading): string {
  if (via?.derivation === 'adverb') return 'adverb';
  if (lemma.pos !== 'verb') return lemma.pos;
  const [slot = 'base'] = via?.slots ?? [];
  return isFiniteSlot(slot) ? 'finite' : slot;
}

function inflection({ lemma, via }: Reading, word: string): string {
  const [slot = 'base'] = via?.slots ?? [];
  if (isFiniteSlot(slot)) return `${slot.split('.')[0] ?? ''} ${parseFiniteSlot(slot).person}`;
  const isFeminine = lemma.gender === 'f' || slot.startsWith('feminine');
  const isMasculine = !isFeminine && (lemma.gender === 'm' || lemma.feminine !== null);
  return [isFeminine, isMasculine, word.endsWith('s') && (via !== null || lemma.pluralOnly)].join();
}

function viewOfWord(word: string, best: Reading, readings: Reading[]): ViewedWord {
  const { headword, pos, rank } = best.lemma;
  const plain = plainClass(best);
  const limit = exactFirstCost(best) + RIVAL_MARGIN;
  const classes = unique(readings.filter((each) => exactFirstCost(each) <= limit).map(plainClass));
  const inflected = OPEN_CLASSES.includes(pos)
    ? [rank <= (GRAMMAR_RANKS[pos] ?? 0) ? headword : '', plain, inflection(best, word)].join()
    : word;
  return viewed([headword, classes.join(), inflected, plain]);
}

/** A token as it is seen at the start of a sentence, and inside one, where a capital marks a name. */
function viewsOfToken(token: string, readings: Reading[]): [ViewedWord, ViewedWord?] {
  if (/^\d/.test(token)) return [NUMBER];
  if (/^[.?!]/.test(token)) return [EDGE];
  if (!/\p{L}/u.test(token)) return [mark(token)];
  const word = token.toLowerCase();
  const [best] = readings;
  if (best === undefined) return [word === token ? UNKNOWN : NAME];
  if (best.lemma.pos === 'properNoun') return [NAME];
  const view = viewOfWord(word, best, readings);
  return /^\p{Lu}\p{Ll}/u.test(token) && best.lemma.rank > COMMONEST_NAME ? [view, NAME] : [view];
}

/** Reads any number of texts with one query. Each begins and ends with `EDGE`. */
export async function viewTexts(core: Pack, texts: string[]): Promise<ViewedWord[][]> {
  const tokenized = texts.map((text) => text.replace(/[^\p{L}\d]+$/u, '').match(TOKEN) ?? []);
  const tokens = unique(tokenized.flat());
  const readingsOf = await readEachWord([core], tokens);
  const views = new Map(tokens.map((token) => [token, viewsOfToken(token, readingsOf(token))]));
  return tokenized.map((text) => [
    EDGE,
    ...text.map((token, i) => {
      const [opening = UNKNOWN, inside = opening] = views.get(token) ?? [];
      return /^[.¿?¡!:]/.test(text[i - 1] ?? '.') ? opening : inside;
    }),
    EDGE,
  ]);
}

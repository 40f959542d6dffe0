/** Gives each token its possible readings, and picks the cheapest path through them (Viterbi). */
import { fold } from '../../text';
import type { Lexicon } from '../lexicon/lexicon';
import { plainReading } from '../lexicon/reading';
import type { Reading } from '../lexicon/reading';
import { guessReadings } from '../lexicon/word-list';
import { GIVEN_NAMES } from '../words/names';
import { splitSentences } from './sentences';
import { span } from './token';
import type { Token } from './token';
import { transitionCost } from './transitions';

const SPANISH_WORD = /^[a-záéíóúüñàèìòù]{1,30}$/;
/** What it costs to suppose that an accent is wrong, when the word as typed is common or rare. */
const ACCENT_SLIP_COST = { core: 6.5, rare: 3, guess: 0 };
/** Accents are left out far more often than they are added. */
const TYPED_ACCENT_COST = 5;
/** A capital at the start of a sentence may still be a name's, even a common word's. */
const NAME_COST = { ofWord: 15, other: 11.5 };

function symbolReading({ text, word }: Token): Reading {
  if (/^\d[\d.,]*$/.test(word)) return plainReading(word, 'NUM', { source: 'core' });
  if (/^\p{Lu}/u.test(text)) return plainReading(word, 'NAME');
  return plainReading(word, /[\p{L}\d]/u.test(word) ? 'FOREIGN' : 'PUNCT');
}

/** Other accents that the writer may have meant. Where the class is the same, context cannot tell. */
function accentSlips({ word, entry: { readings, variants } }: Token): Reading[] {
  const [typed] = readings;
  // Canada is Canadá, not a cañada.
  if (typed === undefined && variants[0]?.tag === 'NAME' && variants[0].source === 'core')
    return [];
  const isNominal = (tag: string): boolean => tag === 'NOUN' || tag === 'ADJ';
  const cost =
    ACCENT_SLIP_COST[typed?.source ?? 'guess'] +
    (typed === undefined || word === fold(word) ? 0 : TYPED_ACCENT_COST);
  return variants
    .filter(
      ({ form }) => form === form.toLowerCase() && (form.includes('ñ') || !word.includes('ñ')),
    )
    .filter(({ source }) => source === 'core' || typed === undefined)
    .filter((variant) =>
      readings.every(({ tag, source }) =>
        source === 'core' ? tag !== variant.tag : !(isNominal(tag) && isNominal(variant.tag)),
      ),
    )
    .map((variant) => {
      // A stressed ending shows that a past was meant: escribó is escribió, not escribo.
      const dropsPast =
        typed === undefined &&
        variant.tag === 'VERB' &&
        /[éó]$/.test(word) &&
        /[eo]$/.test(variant.form) &&
        word.length > 3;
      return { ...variant, cost: variant.cost + cost + (dropsPast ? TYPED_ACCENT_COST : 0) };
    });
}

function nameReading(token: Token): Reading {
  const { word, entry, next, prev } = token;
  const known = entry.variants.find(
    ({ tag, form }) => tag === 'NAME' && form.toLowerCase() === word,
  );
  const isWordToo =
    (entry.readings[0]?.source === 'core' || word.endsWith('mente')) && next.is('!@capitalised');
  // A longer name may be of the other sex, or a place's: José María, San Juan.
  const isAlone = next.is('!@capitalised') && prev.is('!@capitalised&-@opening|san|santa');
  return plainReading(word, 'NAME', {
    lemma: token.text,
    gender: isAlone ? (GIVEN_NAMES.get(word) ?? null) : null,
    source: known?.source ?? 'guess',
    cost: Math.min(isWordToo ? NAME_COST.ofWord : NAME_COST.other, known?.cost ?? Infinity),
  });
}

function optionsOf(token: Token): Reading[] {
  const { word, entry } = token;
  if (!SPANISH_WORD.test(word)) return [symbolReading(token)];
  const options =
    entry.variants.length === 0 ? entry.readings : [...entry.readings, ...accentSlips(token)];
  if (!token.is('@capitalised')) return options.length > 0 ? options : guessReadings(word, 'guess');
  const isStray =
    token.prev.is(',') &&
    token.next.is('!@capitalised|PUNCT') &&
    entry.readings[0]?.tag === 'CLITIC';
  const isAcronym = word.length > 1 && token.text === word.toUpperCase() && token.is('!@shouted');
  const mayBeWord =
    (token.is('@opening|@shouted') && !GIVEN_NAMES.has(word) && !isAcronym) || isStray;
  return mayBeWord ? [...options, nameReading(token)] : [nameReading(token)];
}

/** Looks up tokens that are already linked into their sentence. */
export async function describe(lexicon: Lexicon, tokens: Token[]): Promise<void> {
  const entries = await lexicon.lookUp(
    tokens.map(({ word }) => word).filter((word) => SPANISH_WORD.test(word)),
  );
  for (const token of tokens) {
    token.entry = entries.get(token.word) ?? token.entry;
    token.options = optionsOf(token);
    token.reading = token.options[0] ?? token.reading;
  }
}

interface Path {
  token: Token;
  reading: Reading;
  cost: number;
  previous?: Path;
}

export function tag(edge: Token): void {
  let paths: Path[] = [{ token: edge, reading: edge.reading, cost: 0 }];
  let token = edge;
  do {
    token = token.next;
    const extended: Path[] = [];
    for (const reading of token.options) {
      const path: Path = { token, reading, cost: Infinity, previous: undefined };
      for (const previous of paths) {
        const cost = previous.cost + transitionCost(previous.reading, reading) + reading.cost;
        if (cost < path.cost) [path.cost, path.previous] = [cost, previous];
      }
      extended.push(path);
    }
    paths = extended;
  } while (token.next !== token);
  for (let path = paths[0]; path !== undefined; path = path.previous)
    path.token.reading = path.reading;
}

/** The opening edge of each sentence of a text, tagged. */
export async function tagSentences(lexicon: Lexicon, text: string): Promise<Token[]> {
  const edges = splitSentences(text);
  await describe(
    lexicon,
    edges.flatMap((edge) => span(edge.next)),
  );
  edges.forEach(tag);
  return edges;
}

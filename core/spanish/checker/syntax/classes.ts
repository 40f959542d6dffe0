/** The classes that a token description can name with @: word lists, and tests of form. */
import { stressedVowel } from '../../syllables';
import { ADJECTIVE_CLASSES } from '../words/adjectives';
import { ENGLISH_WORDS, PLACE_NAMES } from '../words/english';
import { GRAMMAR_CLASSES, SUBJECT_PERSONS } from '../words/grammar';
import { GIVEN_NAMES, NOT_PLACES } from '../words/names';
import { NOUN_CLASSES } from '../words/nouns';
import { VERB_CLASSES } from '../words/verbs';
import type { Test } from './selector';
import type { Token } from './token';

const ofLemma =
  (...lists: Set<string>[]): Test =>
  ({ lemma }) =>
    lists.some((lemmas) => lemmas.has(lemma));

/** A participle counts as the adjective that is spelled like it. */
const ofAdjective =
  (lemmas: Set<string>): Test =>
  ({ lemma, tag, reading }) =>
    lemmas.has(tag === 'PART' ? (reading.formAt('base') ?? lemma) : lemma);

const inSlot =
  (pattern: RegExp): Test =>
  ({ tag, reading }) =>
    tag === 'VERB' && reading.slots.some((slot) => pattern.test(slot));

const onlyInSlot =
  (pattern: RegExp): Test =>
  ({ tag, word, options }) =>
    tag === 'VERB' &&
    options.every(
      (option) =>
        option.tag !== 'VERB' ||
        option.form !== word ||
        option.slots.every((slot) => pattern.test(slot)) ||
        (option.source !== 'core' &&
          options.some((other) => other.tag === 'VERB' && other.source === 'core')),
    );

const isUpper = ({ text, word }: Token): boolean =>
  text.length > 1 && text !== word && text === text.toUpperCase();

/** At the start of a sentence or a quotation, where any word takes a capital. */
function isOpening({ prev }: Token): boolean {
  return prev.tag === 'EDGE' || (prev.tag === 'PUNCT' && !/^[,;)»”，、&/]$/.test(prev.word));
}

const { weekday, month, season, duration, occasion, kin, role, profession } = NOUN_CLASSES;
const { possessive, demonstrative } = GRAMMAR_CLASSES;
const PLACES = new Set(PLACE_NAMES.values());
const isPointing = ofLemma(possessive, demonstrative);

/** The rarity of a word among the commonest two thousand or so. */
const COMMON_COST = 8;

const TESTS: Record<string, Test> = {
  capitalised: ({ text, word }) => text !== word && /^\p{Lu}/u.test(text),
  shouted: (token) => isUpper(token) && (isUpper(token.prev) || isUpper(token.next)),
  opening: isOpening,
  /** Ends a clause, or begins one. */
  pause: ({ tag, word }) => tag === 'EDGE' || (tag === 'PUNCT' && /^[,.;:!?¡¿…—]/.test(word)),
  stop: ({ tag, word }) => tag === 'EDGE' || /^[.;!?]$/.test(word),
  quote: ({ word }) => /^["“”«»'‘’]$/.test(word),
  digits: ({ word }) => /^\d/.test(word),
  year: ({ word }) => /^(?:1\d|20)\d\d$/.test(word),
  core: ({ reading }) => reading.source === 'core',
  common: ({ reading }) => reading.source === 'core' && reading.cost <= COMMON_COST,
  unknown: ({ entry, tag }) =>
    tag !== 'PUNCT' &&
    tag !== 'NUM' &&
    tag !== 'EDGE' &&
    entry.readings.length + entry.variants.length === 0,
  /** The tagger takes it for another spelling. */
  doubted: ({ reading, word }) => reading.form !== word,
  /** Has letters that no Spanish word would, however misspelled. */
  foreign: ({ word }) => /[kw]|[bgs]h|[^aeiou]y$|ing$/.test(word),
  /** A subject of study, whose name may stand with no article: Anatomía es difícil. */
  course: ({ word }) => /(?:ía|icas?|ura|ina|historia|derecho|ciencias)$/.test(word),
  givenName: ({ tag, word, prev }) =>
    tag === 'NAME' && GIVEN_NAMES.has(word) && prev.tag !== 'NAME',
  placeName: ({ tag, word, reading }) =>
    tag === 'NAME' &&
    (reading.source === 'core' ? !NOT_PLACES.has(word) : PLACES.has(reading.lemma)),
  english: ({ word }) => ENGLISH_WORDS.has(word),
  sg: ({ number }) => number === 'sg',
  pl: ({ number }) => number === 'pl',
  m: ({ gender }) => gender === 'm',
  f: ({ gender }) => gender === 'f',
  twoGenders: ({ options, gender }) =>
    options.some((other) => other.tag === 'NOUN' && other.gender !== gender),
  superlative: ({ word }) => /ísim[oa]s?$/.test(word),
  sexed: ({ reading }) => reading.hasSex,
  stressedA: ({ word }) =>
    /^h?[aá]/.test(word) && stressedVowel(word) === Number(word.startsWith('h')),
  definite: (token) => token.tag === 'DET' && (token.lemma === 'el' || isPointing(token)),
  subject: ({ word }) => SUBJECT_PERSONS.has(word),
  time: ofLemma(weekday, month, season, duration, occasion),
  person: ofLemma(kin, role, profession),
  verbal: ({ tag }) => tag === 'VERB' || tag === 'INF' || tag === 'GER' || tag === 'PART',
  enclitic: ({ reading }) => reading.clitics.length > 0,
  first: inSlot(/\/1/),
  third: inSlot(/^(?!imp).*\/3/),
  command: inSlot(/^imperative/),
  we: inSlot(/\/4/),
  they: inSlot(/\/6/),
  present: onlyInSlot(/^(?:indicative\.present|imperative)/),
  preterite: inSlot(/preterite/),
  imperfect: inSlot(/^indicative\.imperfect/),
  past: onlyInSlot(/^indicative\.(?:preterite|imperfect)/),
  future: inSlot(/^indicative\.future/),
  conditional: inSlot(/conditional/),
  indicative: onlyInSlot(/^(?:indicative|imperative)/),
  subjunctive: onlyInSlot(/^(?:subjunctive|imperative.*\/[346])/),
  presentSubjunctive: inSlot(/^subjunctive\.present/),
  pastSubjunctive: inSlot(/^subjunctive\.imperfect/),
};

export const LEMMA_LISTS = new Map(
  Object.entries({ ...GRAMMAR_CLASSES, ...NOUN_CLASSES, ...VERB_CLASSES }),
);

export const CLASSES: ReadonlyMap<string, Test> = new Map([
  ...Array.from(LEMMA_LISTS, ([name, lemmas]) => [name, ofLemma(lemmas)] as const),
  ...Object.entries(ADJECTIVE_CLASSES).map(
    ([name, lemmas]) => [name, ofAdjective(lemmas)] as const,
  ),
  ...Object.entries(TESTS),
]);

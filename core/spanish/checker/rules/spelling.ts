/** Words that are no words. */
import { sortBy } from '../../../collections';
import { fold } from '../../text';
import type { Reading } from '../lexicon/reading';
import type { Respelling } from '../lexicon/respellings';
import { patternRule } from '../patterns';
import { HELPER_VERBS } from '../rule';
import type { Fix, Rule } from '../rule';
import { capitalise } from '../syntax/inflect';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';
import { transitionCost } from '../syntax/transitions';
import { ENGLISH_COGNATES, TOLERATED, PLACE_NAMES } from '../words/english';
import { SOUND_ALIKE } from './sound-alikes';

/** How much likelier than the next a respelling must be, on the tagger's scale. */
const MARGIN = 0.7;
const SHORTEST = 3;
const SHORTEST_OPENING = 6;
const LONGEST_TITLE = 4;
/** These make new words of any word, so no list has them all. */
const FREE_AFFIX =
  /^(?:super|hiper|ultra|micro|macro|mini|mega|multi|anti|auto|semi|ciber|eco|bio|neo|pseudo|pos|vice).{5}|.{3}ear$/;

/** In a short quotation, a word is mentioned or foreign more often than it is misspelled. */
function isQuoted(token: Token): boolean {
  const [open, close] = [token.before('!PUNCT'), token.after('!PUNCT')];
  return (
    open.is('@quote|(') &&
    (close.is('@quote|)') || close.next.is('@quote')) &&
    span(open.next, close.prev).length <= LONGEST_TITLE
  );
}

function isAmongForeign(token: Token): boolean {
  const isForeign = (other: Token): boolean =>
    other.is('@english&-my&-and|@unknown&-NAME&@foreign');
  return isForeign(token.prev) || isForeign(token.next) || isQuoted(token);
}

export function mayBeMisspelled(token: Token): boolean {
  const { word, entry } = token;
  if (
    token.is('PUNCT|NUM|FOREIGN|@english|@capitalised&-@opening|@givenName') ||
    word.length < SHORTEST ||
    TOLERATED.has(word)
  )
    return false;
  if (entry.readings.some(({ source }) => source === 'core') || FREE_AFFIX.test(word)) return false;
  // A noun that only lacks its accent is plain to see, but a verb form that near may be chance.
  if (entry.variants.some(({ tag, source }) => tag !== 'VERB' && source === 'core')) return false;
  return !isAmongForeign(token);
}

/** Whether a word that is only ever a verb follows one that only a noun can: su trabaja. */
export function isVerbInNounPlace({ entry, prev, text, word }: Token): boolean {
  const readings = [...entry.readings, ...entry.variants];
  return (
    (prev.is('un|su|sus|mis|tus|del|al|nuestro|nuestra') ||
      (prev.is('una|la|las|los|mi|muchos|muchas') && prev.prev.is('~ser|~tener|hay|en|con'))) &&
    text === word &&
    // Any verb may have a noun in -o that the core lacks: un recargo.
    !word.endsWith('o') &&
    entry.readings.some(({ source }) => source === 'core') &&
    readings.every(({ tag, lemma }) => tag === 'VERB' && !HELPER_VERBS.includes(lemma))
  );
}

/** An unknown word that opens a sentence is most often a name, unless no name could stand there. */
export function fitsPlace(token: Token, { misconjugated, tag }: Respelling): boolean {
  if (token.is('!@capitalised'))
    return tag !== 'VERB' || token.prev.is('!PREP|el|un|una|@possessive');
  if (token.next.is('NAME') || token.entry.variants.some((variant) => variant.tag === 'NAME'))
    return false;
  if (tag === 'SUB' || tag === 'PREP')
    return token.word.length > SHORTEST + 1 && token.next.is('DET|@subject|@first&-@third');
  const isLong = token.word.length >= SHORTEST_OPENING;
  return tag === 'VERB'
    ? (misconjugated || isLong) &&
        token.next.is('?DET|NUM|INF|PART|GER|ADJ|NOUN|PREP&-de&-del|que|muy')
    : isLong && (tag === 'ADV' || tag === 'PRON') && token.next.is('!@third');
}

const isRespelling = (reading: Reading): reading is Respelling => 'misconjugated' in reading;

function respelled(token: Token, misconjugated: boolean): Fix | undefined {
  const { reading, prev, next } = token;
  if (!isRespelling(reading) || reading.misconjugated !== misconjugated) return undefined;
  const costHere = (option: Reading): number =>
    transitionCost(prev.reading, option) + option.cost + transitionCost(option, next.reading);
  const [rival] = sortBy(
    token.options.filter(
      ({ lemma, form }) => lemma !== reading.lemma && fold(form) !== fold(reading.form),
    ),
    costHere,
  );
  return rival === undefined || costHere(rival) - costHere(reading) >= MARGIN
    ? { text: reading.form, names: { verb: reading.lemma } }
    : undefined;
}

const ARTICLES_BY_SLOT: [RegExp, string][] = [
  [/preterite/, 'irregular-preterite'],
  [/future|conditional/, 'irregular-future'],
  [/participle/, 'participle'],
  [/gerund/, 'gerund'],
];

function articleOnForm({ word, reading }: Token): string | undefined {
  const spelledAlike = (form: string): string =>
    fold(form).replace(/qu|z/g, 'c').replace(/gu|j/g, 'g');
  if (spelledAlike(word) === spelledAlike(reading.form)) return 'spelling-changes';
  return ARTICLES_BY_SLOT.find(([slot]) => slot.test(reading.slots[0] ?? ''))?.[1];
}

const IS_ENGLISH = {
  zh: '{from} 是英语，西班牙语写作 {to}。',
  en: '{from} is English. The Spanish is {to}.',
  es: '{from} es inglés; en español se escribe {to}.',
};

export const SPELLING_RULES: Rule[] = [
  patternRule(
    {
      id: 'word-division',
      kind: 'spelling',
      reason: {
        zh: '注意连写与分写：这里应写作 {to}，而不是 {from}。',
        en: 'Mind where the words divide: this is written {to}, not {from}.',
        es: 'Atención a la separación de palabras: se escribe {to}, no {from}.',
      },
    },
    `[aveces] → a veces
    [amenudo] → a menudo
    [atraves|através] → a través
    [apesar] de → a pesar
    [derrepente|derepente] → de repente
    [porfavor] → por favor
    [porsupuesto] → por supuesto
    [sinembargo] → sin embargo
    [enserio] → en serio
    [osea] → o sea
    [almenos] → al menos
    [con migo] → conmigo
    [con tigo] → contigo
    [video|vídeo juego|juegos] → video$2
    [tan bien] @gustar&VERB → también
    !de [a fuera] !de → afuera
    [ami] → a mi
    [estadosunidos] → Estados Unidos
    [=INF&-@enclitic me|se|nos|le|les] @stop|PREP|CONJ → $1$2`,
  ),
  patternRule(
    {
      id: 'english-word',
      kind: 'spelling',
      reason: IS_ENGLISH,
    },
    `@core&-NAME|, [and] @core&-NAME&-@english → y
    @core&-NAME|, [or] @core&-NAME&-@english → o
    !@english [my] NOUN&@core|ADJ&@core → mi
    @core&-@english|NAME [is] @core&-NAME&-@english&-a → es
    @core&-NAME&-@english [in] DET|NUM|NAME&@core → en`,
  ),
  {
    id: 'english-spelling',
    kind: 'spelling',
    reason: IS_ENGLISH,
    on: [...ENGLISH_COGNATES.keys()].join('|'),
    fix: (token) =>
      token.is('@capitalised') || isAmongForeign(token)
        ? undefined
        : { text: ENGLISH_COGNATES.get(token.word) },
  },
  {
    id: 'repeated-word',
    kind: 'spelling',
    reason: {
      zh: '{to} 重复了，删去一个。',
      en: '{to} is written twice.',
      es: '{to} está escrito dos veces.',
    },
    on: 'de|con|en|a|el|los|las|un|una|y|mi|su',
    fix: ({ word, next }) =>
      next.text === word && next.next.is('!PUNCT') ? { last: next, text: word } : undefined,
  },
  {
    id: 'place-name',
    kind: 'spelling',
    reason: {
      zh: '这个地名在西班牙语里写作 {to}，不是 {from}。',
      en: 'In Spanish, {from} is written {to}.',
      es: 'En español, {from} se escribe {to}.',
    },
    on: 'NAME|@unknown',
    fix: (name) =>
      name.prev.is('NAME|@english|@quote') || name.next.is('NAME|@english')
        ? undefined
        : { text: PLACE_NAMES.get(capitalise(name.text)) },
  },
  SOUND_ALIKE,
  {
    id: 'misconjugated',
    kind: 'irregularForm',
    reason: {
      zh: '{verb} 没有 {from} 这个形式，注意词干、词尾和拼写的变化：应为 {to}。',
      en: '{verb} has no form {from}. Mind its stem, ending and spelling: {to}.',
      es: '{verb} no tiene la forma {from}; atención a la raíz, la terminación y la grafía: {to}.',
    },
    on: '@doubted',
    fix(token) {
      const fix = respelled(token, true);
      return fix && { ...fix, article: articleOnForm(token) };
    },
  },
  {
    id: 'misspelled',
    kind: 'spelling',
    reason: {
      zh: '{from} 拼写有误，你想写的应该是 {to}。',
      en: '{from} is misspelled. You probably mean {to}.',
      es: '{from} está mal escrito; seguramente querías escribir {to}.',
    },
    on: '@doubted',
    fix: (token) => respelled(token, false),
  },
];

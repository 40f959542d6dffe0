/** Capital letters, which Spanish uses less than English. */
import type { Rule } from '../rule';
import { follows } from '../syntax/clause';
import { capitalise } from '../syntax/inflect';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';
import { patternRule } from '../patterns';
import { NOUN_CLASSES } from '../words/nouns';
import { list } from '../words/list';

const { weekday, month, season, language } = NOUN_CLASSES;
const NATIONALITIES = list(`americano estadounidense mexicano europeo asiático africano tailandés
  canadiense británico colombiano peruano cubano chileno brasileño hispano filipino
  australiano irlandés holandés sueco griego egipcio venezolano puertorriqueño taiwanés
  latinoamericano afroamericano católico budista musulmán judío`);
/** Also names of people or countries. */
const NAMES_TOO = list('julio domingo abril china filipinas');

function isCommonWord(name: Token): boolean {
  const isIn = (...lists: Set<string>[]): boolean =>
    name.entry.readings.some(({ lemma }) => lists.some((lemmas) => lemmas.has(lemma)));
  if (name.prev.is('NAME') || name.next.is('NAME') || name.text !== capitalise(name.word))
    return false;
  const isDate =
    name.prev.is('de') && name.prev.prev.is('NUM') && name.prev.prev.prev.is('!NAME|NOUN&-@time');
  if (NAMES_TOO.has(name.word)) return isDate && isIn(month);
  // Part of a longer name: la Fiesta de la Primavera, el Departamento de Español.
  if (name.before('de|del|la').is('NAME') || (name.next.is('de') && name.next.next.is('NAME')))
    return false;
  if (isIn(weekday, month, season)) return true;
  return isIn(language, NATIONALITIES) && name.prev.is('NOUN|@verbal|en|y|e');
}

const OFFICES = list('presidente senador gobernador profesor madre padre hermano abuelo');

/** Whether its place shows a capitalised word to be an ordinary one: ayer, Mi tío; soy Budista. */
function isPlainWord({ entry, next, prev, text, word }: Token): boolean {
  const [reading] = entry.readings;
  if (
    reading?.source !== 'core' ||
    text !== capitalise(word) ||
    word.length < 2 ||
    next.is('@capitalised')
  )
    return false;
  if (prev.is(','))
    return (
      !follows(prev, 'VERB&-@copula|@quote|NAME') &&
      (reading.tag === 'VERB' || ['mi', 'yo', 'él', 'nosotros'].includes(reading.lemma)) &&
      next.is('!PUNCT|VERB&@third&-@first')
    );
  if (OFFICES.has(reading.lemma))
    return prev.is(NOUN_CLASSES.kin.has(reading.lemma) ? 'mi|mis' : 'DET|ADJ|~ser|al|del');
  return reading.tag === 'ADJ' && prev.is('muy') && next.is('@pause|CONJ');
}

export const CAPITAL_RULES: Rule[] = [
  {
    id: 'needless-capital',
    kind: 'capitals',
    reason: {
      zh: '星期、月份、季节、语言和国籍在西班牙语里都不大写：{from} 应写作 {to}。',
      en: 'Days, months, seasons, languages and nationalities take no capital: write {to}.',
      es: 'Los días, meses, estaciones, idiomas y gentilicios van en minúscula: {to}.',
    },
    on: 'NAME&-@opening',
    fix: (name) => (isCommonWord(name) ? { text: name.word } : undefined),
  },
  {
    id: 'stray-capital',
    kind: 'capitals',
    reason: {
      zh: '逗号后面句子还没有结束，{from} 不用大写。',
      en: 'The sentence goes on after a comma, so {from} takes no capital.',
      es: 'La oración sigue tras la coma, así que {from} va en minúscula.',
    },
    on: 'CLITIC&@capitalised&-@opening&-@shouted',
    fix: ({ word }) => ({ text: word }),
  },
  {
    id: 'common-word-capital',
    kind: 'capitals',
    reason: {
      zh: '{from} 在这里不是专有名词，也不在句首，要小写：{to}。',
      en: '{from} is no name here, and opens no sentence, so it takes no capital: {to}.',
      es: '{from} no es aquí un nombre propio ni abre la oración, así que va en minúscula: {to}.',
    },
    on: 'NAME&-@opening&-@givenName&-@core',
    fix: (name) => (isPlainWord(name) ? { text: name.word } : undefined),
  },
  {
    id: 'name-capital',
    kind: 'capitals',
    reason: {
      zh: '{to} 是专有名词，首字母要大写。',
      en: '{to} is a name, so it takes a capital.',
      es: '{to} es un nombre propio y lleva mayúscula.',
    },
    on: '-@capitalised&-@core&-PUNCT',
    fix: ({ entry }) => ({
      text:
        entry.readings.length > 0
          ? undefined
          : entry.variants.find(({ tag, source }) => tag === 'NAME' && source === 'core')?.form,
    }),
  },
  patternRule(
    {
      id: 'country-capital',
      kind: 'capitals',
      reason: {
        zh: '这里的 {to} 是国名，要大写。',
        en: 'Here {to} is the country, so it takes a capital.',
        es: 'Aquí {to} es el país y lleva mayúscula.',
      },
    },
    `los|en|de|a [estados&-@capitalised unidos] → Estados Unidos
    en|a|de|desde [china&-@capitalised] @pause|CONJ|PREP → China
    estados&@capitalised [unidos&-@capitalised] → Unidos
    [estados&-@capitalised] unidos&@capitalised → Estados
    corea|américa del [sur&-@capitalised] → Sur
    corea|américa del [norte&-@capitalised] → Norte
    [nueva&-@capitalised|nuevo] york → Nueva`,
  ),
];

/** Tried last, when other fixes have settled which word comes first. */
export const OPENING_CAPITAL: Rule = {
  id: 'opening-capital',
  kind: 'capitals',
  reason: {
    zh: '句子的第一个字母要大写：{to}。',
    en: 'A sentence begins with a capital: {to}.',
    es: 'La oración empieza con mayúscula: {to}.',
  },
  on: '@opening&-@capitalised&-PUNCT&-FOREIGN&-@digits',
  fix(first) {
    if (first.before('¿|¡').is('!EDGE') || first.text !== first.word || first.next.is(')'))
      return undefined;
    const tokens = span(first);
    // A few words with no stop may be a list or a phrase: pan y vino.
    const isWhole = tokens.some((token) => token.is('@stop|CLITIC|@subject|DET'));
    return isWhole && tokens.some((token) => token.is('VERB'))
      ? { text: capitalise(first.text) }
      : undefined;
  },
};

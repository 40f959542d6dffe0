/** Written accents and ñ, where they are missing or misplaced. */
import { removeAcute } from '../../syllables';
import { patternRule } from '../patterns';
import type { Explanation, Rule } from '../rule';
import { isMainVerb, sentenceStart } from '../syntax/clause';
import { capitalise } from '../syntax/inflect';
import { pastTimeAt } from '../syntax/time';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';
import { TOLERATED } from '../words/english';

/** A form rarer than this is too far-fetched to offer. */
const DEAREST = 16.5;
const LONG_WORD = 7;

/** The spelling that the tagger chose, if it differs from the typed one only in its marks. */
function reaccented({ reading, word, entry }: Token): string | undefined {
  if (TOLERATED.has(word)) return undefined;
  return entry.variants.some(({ form }) => form === reading.form) && reading.cost <= DEAREST
    ? reading.form
    : undefined;
}

/** A name that is known only with an accent: Mexico, Peru. */
function accentedName(name: Token): string | undefined {
  const { readings, variants } = name.entry;
  // A long word is seldom a foreign name by chance: Economia, Sovietica.
  const isLongWord =
    readings.length === 0 && name.word.length >= LONG_WORD && !name.word.endsWith('ion');
  const known = variants.find(
    ({ source, tag }) => source === 'core' && (tag === 'NAME' || (isLongWord && tag !== 'VERB')),
  )?.form;
  const isAlone = name.prev.is('!NAME|@english') && name.next.is('!NAME|@english');
  return isAlone && name.is('!rumania') && known !== undefined && known.toLowerCase() !== name.word
    ? capitalise(known)
    : undefined;
}

/** Explains any rule's fix of a verb that only lacked its accent: hable for hablé. */
export const VERB_ACCENT: Omit<Explanation, 'id'> = {
  kind: 'accent',
  article: 'written-accents',
  reason: {
    zh: '重音符号会改变动词的人称和时态：这里应写作 {to}，而不是 {from}。',
    en: 'The accent changes a verb’s person and tense: here it is {to}, not {from}.',
    es: 'La tilde cambia la persona y el tiempo del verbo: aquí va {to}, no {from}.',
  },
};

export const ACCENT_RULES: Rule[] = [
  patternRule(
    {
      id: 'enye',
      kind: 'spelling',
      article: 'm-n-enye',
      reason: {
        zh: 'ñ 和 n 是两个字母，{from} 是另一个词。这里应写作 {to}。',
        en: 'Ñ and n are different letters, and {from} is another word. Here it is {to}.',
        es: 'La ñ y la n son letras distintas, y {from} es otra palabra. Aquí va {to}.',
      },
    },
    `[anos] → años
    !el|del|al [ano] → año
    [ano] NUM|ADJ|PART|que|de → año
    NUM NOUN al [ano] → año
    todo el [ano] → año
    DET|~tener|de [sueno] → sueño
    EDGE|yo|siempre [sueno] con INF → sueño`,
  ),
  {
    id: 'accent',
    kind: 'accent',
    reason: {
      zh: '{from} 的重音符号漏写或写错了，应写作 {to}。',
      en: 'The accent on {from} is missing or misplaced: write {to}.',
      es: 'En {from} falta o sobra una tilde: se escribe {to}.',
    },
    on: '@doubted',
    fix(token) {
      const text = reaccented(token);
      return text !== undefined && removeAcute(text) === removeAcute(token.word)
        ? { text }
        : undefined;
    },
  },
  {
    id: 'other-mark',
    kind: 'spelling',
    reason: {
      zh: '注意字母上方的符号：{from} 应写作 {to}。',
      en: 'Mind the marks over the letters: {from} is written {to}.',
      es: 'Atención a los signos sobre las letras: {from} se escribe {to}.',
    },
    on: '@doubted',
    fix: (token) => ({ text: reaccented(token) }),
  },
  {
    id: 'preterite-accent',
    kind: 'accent',
    article: 'preterite',
    reason: {
      zh: '{from} 是现在时第一人称单数；这里说的是第三人称的过去，要加重音符号：{to}。',
      en: '{from} is the present, for “yo”. The past for someone else takes an accent: {to}.',
      es: '{from} es presente de «yo»; el pasado de tercera persona lleva tilde: {to}.',
    },
    on: '@first&@present',
    fix: (verb) =>
      verb.before('me|te|le|nos|les').is('se') && verb.before('CLITIC|@aside').is('!yo')
        ? { text: verb.entry.variants.find(({ lemma }) => lemma === verb.lemma)?.form }
        : undefined,
  },
  {
    id: 'dated-preterite',
    kind: 'accent',
    article: 'preterite',
    reason: {
      zh: '这句话说的是过去的事，简单过去时要加重音符号：{from} 应写作 {to}。',
      en: 'The sentence tells of the past, and the preterite takes an accent: {to}.',
      es: 'La oración habla del pasado, y el indefinido lleva tilde: {to}.',
    },
    on: '?VERB',
    fix(verb) {
      const past = verb.entry.variants.find(({ slots }) =>
        slots.includes('indicative.preterite/1'),
      );
      if (past === undefined) return undefined;
      const before = verb.before('me|lo|la|le|no|también');
      const lead = span(sentenceStart(verb), before);
      // What opens the sentence is a time, and no clause that a command could follow.
      const isDated =
        before.is(',|@year|pasado|pasada') &&
        lead.some(
          (token) =>
            token.is('@year') ||
            pastTimeAt(token) !== undefined ||
            (token.is('@past') && lead[0]?.is('cuando') === true),
        ) &&
        lead.filter((token) => token.is('VERB&-hace')).length <= Number(lead[0]?.is('cuando'));
      return isDated && verb.next.is('PREP&-de&-del|DET|NAME|ADV')
        ? { text: past.form }
        : undefined;
    },
  },
  {
    id: 'second-preterite',
    kind: 'accent',
    article: 'preterite',
    reason: {
      zh: '{from} 接着 {verb} 叙述过去的事，简单过去时要加重音符号：{to}。',
      en: '{from} goes on from {verb}, and the preterite takes an accent: {to}.',
      es: '{from} continúa a {verb}, y el indefinido lleva tilde: {to}.',
    },
    on: 'y',
    fix(and) {
      const [earlier, verb] = [
        and.before('!VERB|SUB|@pause'),
        and.after('CLITIC|también|luego|después'),
      ];
      const slot = earlier.reading.slots.find((each) => /preterite\/[13]/.test(each));
      // The present may be meant, of a state or a habit: me llamó y espero verlo.
      if (
        slot === undefined ||
        verb.is('!VERB') ||
        (verb.is('@present') && verb.prev.is('me')) ||
        verb.is('@stative|@modal|@believing|~esperar|~amar|~extrañar|~odiar|~llevar') ||
        !isMainVerb(earlier)
      )
        return undefined;
      if (span(verb).some((token) => token.is('ahora|hoy|desde|todavía|siempre|cada|~todo')))
        return undefined;
      const text = verb.entry.variants.find(
        ({ lemma, slots }) => lemma === verb.lemma && slots.includes(slot),
      )?.form;
      return { first: verb, last: verb, text, names: { verb: earlier.word } };
    },
  },
  {
    id: 'name-accent',
    kind: 'accent',
    reason: {
      zh: '专有名词也要按规则标重音：{from} 应写作 {to}。',
      en: 'Names take accents too: {from} is written {to}.',
      es: 'Los nombres propios también llevan tilde: {from} se escribe {to}.',
    },
    on: 'NAME',
    fix: (name) => ({ text: accentedName(name) }),
  },
];

/** Y and o before their own sound, pero and sino, and the paired conjunctions of Chinese. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

export const CONJUNCTION_RULES: Rule[] = [
  {
    id: 'y-e',
    kind: 'conjunction',
    reason: {
      zh: '{next} 的第一个音与 {from} 相同，为避免同音相连，{from} 要变成 {to}。',
      en: '{next} begins with the sound of {from}, which therefore becomes {to}.',
      es: '{next} empieza con el sonido de {from}, que por eso cambia a {to}.',
    },
    on: 'y|o',
    fix({ word, next, prev, tag }) {
      const names = { next: next.text };
      // In a foreign name, h may be sounded and i may be a diphthong.
      if (
        tag === 'NAME' ||
        next.is('FOREIGN|@english|@unknown&-NAME') ||
        (next.is('NAME&-@core') &&
          next.is('!instagram|isabel|ignacio|inés|iván|irene|internet|ibiza|islandia')) ||
        next.word.length < 2
      )
        return undefined;
      if (word === 'o') return /^h?[oó]/.test(next.word) ? { text: 'u', names } : undefined;
      return /^h?[ií](?![aeoáéó])/.test(next.word) && prev.is('!¿')
        ? { text: 'e', names }
        : undefined;
    },
  },
  {
    id: 'e-y',
    kind: 'conjunction',
    reason: {
      zh: '只有在 i 音前面，y 才变成 e。{next} 前面仍用 {to}。',
      en: '“Y” becomes “e” only before the sound i. Before {next} it stays {to}.',
      es: '«Y» solo cambia a «e» ante el sonido i; ante {next} sigue siendo {to}.',
    },
    on: 'e&CONJ',
    fix: ({ prev, next }) =>
      prev.tag === next.tag &&
      next.is('NOUN&@core|ADJ&@core') &&
      prev.is('!letra|vocal') &&
      !/^h?[ií]/.test(next.word)
        ? { text: 'y', names: { next: next.word } }
        : undefined,
  },
  patternRule(
    {
      id: 'sino',
      kind: 'conjunction',
      reason: {
        zh: '表示“不是……而是……”用 {to}，不用 {from}。',
        en: 'To put one thing in place of another that is denied, use {to}, not {from}.',
        es: 'Para sustituir lo negado por otra cosa se usa {to}, no {from}.',
      },
    },
    `no VERB DET* NOUN ,* [pero] DET* NOUN @stop → sino
    no ~ser @language ,* [pero] @language @stop → sino
    no solo|sólo|solamente !pero|sino|solo|sólo|solamente* [pero] también CLITIC* VERB → sino que
    no solo|sólo|solamente !pero|sino|solo|sólo|solamente* [pero] también → sino`,
  ),
  patternRule(
    {
      id: 'paired-conjunction',
      kind: 'conjunction',
      reason: {
        zh: '汉语的关联词成对出现，西班牙语只用一个：前面已有连词，就不再加 {from}。',
        en: 'Chinese pairs its conjunctions, but Spanish uses one: leave out {from}.',
        es: 'El chino usa las conjunciones por pares; en español basta una y sobra {from}.',
      },
    },
    `EDGE aunque !,|pero|aunque* ,* [pero] !@pause* @stop → ∅
    EDGE como|porque !,|como|porque* , [por eso] → ∅`,
  ),
  patternRule(
    {
      id: 'missing-que',
      kind: 'conjunction',
      article: 'connectors',
      reason: {
        zh: '{from} 后面接带变位动词的从句时要加 que：{to}。',
        en: 'Before a clause with a conjugated verb, {from} needs “que”: {to}.',
        es: 'Ante un verbo conjugado, {from} necesita «que»: {to}.',
      },
    },
    `[a pesar de] no|CLITIC* =VERB → a pesar de que
    [debido a] no|CLITIC* =VERB → debido a que
    EDGE|yo [creo|pienso] es|son|está|hay|tiene → $1 que
    porque|pero|y|también|@subject [creo|pienso|supongo|cree|piensa|creía|pensaba|pensé] no* es|son|está|hay|tiene|era|sería|fue → $1 que
    EDGE|yo|porque|pero [creo|pienso|supongo] DET NOUN ADJ* es|son|está|están|tiene → $1 que
    EDGE|yo|porque|pero [creo|pienso|supongo|espero] @subject&-yo no|CLITIC* VERB → $1 que
    EDGE [cada vez] @subject* =VERB&@first !@pause|más|menos|mejor|peor* , → cada vez que
    tiempo|años|meses [desde] @subject|CLITIC* VERB&-hace&-hacía&-hará → desde que
    [desde] yo* era|tenía → desde que`,
  ),
];

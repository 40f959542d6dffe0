/** Numerals, and words whose number is fixed. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { declined } from '../syntax/inflect';
import { pairs } from '../words/list';

const FUSED_UNITS =
  pairs(`un:ún uno:uno una:una dos:dós tres:trés cuatro:cuatro cinco:cinco seis:séis
  siete:siete ocho:ocho nueve:nueve`);

export const NUMBER_RULES: Rule[] = [
  {
    id: 'twenties',
    kind: 'spelling',
    article: 'numbers',
    reason: {
      zh: '21 到 29 写成一个词：{from} 应写作 {to}。',
      en: 'The numbers from 21 to 29 are one word: {to}, not {from}.',
      es: 'Los números del 21 al 29 se escriben en una palabra: {to}, no {from}.',
    },
    on: 'veinte',
    fix({ prev, next }) {
      const unit =
        next.is('y') && prev.is('!entre|los|las') ? FUSED_UNITS.get(next.next.word) : undefined;
      return unit === undefined || next.next.next.is('!@pl')
        ? undefined
        : { last: next.next, text: `veinti${unit}` };
    },
  },
  patternRule(
    {
      id: 'numeral',
      kind: 'number',
      article: 'numbers',
      reason: {
        zh: 'y 只用在十位和个位之间，mil 表示确切数字时不用复数：{from} 应改为 {to}。',
        en: '“Y” only joins tens to units, and “mil” in a number has no plural: {to}, not {from}.',
        es: '«Y» solo une decenas y unidades, y «mil» no varía en una cifra: {to}, no {from}.',
      },
    },
    `!por|entre [ciento y] NUM → ciento
    NUM [miles] !de → mil`,
  ),
  {
    id: 'singular-noun',
    kind: 'number',
    article: 'indefinites',
    reason: {
      zh: '{cue} 后面的名词用单数：{from} 应改为 {to}。',
      en: 'After {cue}, the noun is singular: {to}, not {from}.',
      es: 'Tras {cue}, el sustantivo va en singular: {to}, no {from}.',
    },
    on: 'NOUN&@pl&@core',
    fix(noun) {
      const isWeekend = noun.is('semanas') && noun.prev.is('de') && noun.prev.prev.is('~fin');
      if (!isWeekend && noun.prev.is('!cada|ningún|ninguna|cualquier')) return undefined;
      return {
        text: declined(noun, { gender: null, number: 'sg' }),
        names: { cue: isWeekend ? 'fin de' : noun.prev.word },
      };
    },
  },
];

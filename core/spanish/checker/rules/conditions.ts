/** The tenses that may follow si. */
import type { Rule } from '../rule';
import { follows, mainVerbBeside, verbAfter } from '../syntax/clause';
import { conjugated } from '../syntax/inflect';
import { clauseRule, needsSubjunctive } from './clause-rule';

export const CONDITION_RULES: Rule[] = [
  {
    id: 'unreal-result',
    kind: 'tense',
    article: 'conditions',
    reason: {
      zh: '{condition} 是与事实不符的假设，结果要用条件式：{from} 应改为 {to}。',
      en: '{condition} supposes what is not so, and its result is a conditional: {to}, not {from}.',
      es: '{condition} plantea algo irreal, y su consecuencia va en condicional: {to}, no {from}.',
    },
    on: 'si&@opening',
    fix(opener) {
      const condition = verbAfter(opener);
      const verb = condition && mainVerbBeside(condition);
      if (
        condition?.is('tuviera|pudiera|fuera') !== true ||
        verb?.is('@future&@first|quiero') !== true
      )
        return undefined;
      const text = conjugated(verb, { tense: 'indicative.conditional' });
      return { first: verb, last: verb, text, names: { condition: condition.word } };
    },
  },
  clauseRule(
    {
      id: 'unreal-condition',
      article: 'conditions',
      reason: needsSubjunctive(
        '引出与事实不符的假设',
        'supposes what is not so',
        'plantea algo irreal',
      ),
    },
    'si',
    (opener, verb) => {
      if (opener.prev.is('como'))
        return verb.is('@indicative') && !follows(opener, 'tanto')
          ? [opener.prev, 'subjunctive.imperfect']
          : undefined;
      return opener.prev.is('EDGE|,|pero|y') &&
        (verb.is('@conditional') || (verb.is('soy') && verb.next.is('tú|usted'))) &&
        mainVerbBeside(verb)?.is('@conditional') === true
        ? [opener, 'subjunctive.imperfect']
        : undefined;
    },
  ),
  clauseRule(
    {
      id: 'real-condition',
      article: 'conditions',
      reason: {
        zh: '{cue} 表示“如果”时，后面不用将来时或虚拟式现在时，而用陈述式现在时：{from} 应改为 {to}。',
        en: 'A likely condition after {cue} is in the present indicative: {to}, not {from}.',
        es: 'La condición real tras {cue} va en presente de indicativo: {to}, no {from}.',
      },
    },
    'si',
    (opener, verb) =>
      opener.prev.is('EDGE') &&
      verb.is('@future|@subjunctive&@presentSubjunctive') &&
      verb.next.is('!o') &&
      mainVerbBeside(verb) !== undefined
        ? [opener, 'indicative.present']
        : undefined,
  ),
];

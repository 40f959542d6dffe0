/** The tenses that may follow si. */
import type { Rule } from '../rule';
import { follows, mainVerbBeside } from '../syntax/clause';
import { clauseRule, needsSubjunctive } from './clause-rule';

export const CONDITION_RULES: Rule[] = [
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
        verb.is('@conditional') &&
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

/** A pronoun that is an object needs its unstressed form beside the verb. */
import { attachClitics } from '../../clitics';
import type { Rule } from '../rule';
import { pairs } from '../words/list';

const DIRECT = pairs('mí:me ti:te él:lo ella:la nosotros:nos nosotras:nos ellos:los ellas:las');
const INDIRECT = new Map([...DIRECT, ...pairs('él:le ella:le ellos:les ellas:les')]);

export const MISSING_CLITIC: Rule = {
  id: 'missing-clitic',
  kind: 'pronoun',
  article: 'direct-object-pronouns',
  reason: {
    zh: '{pronoun} 不能单独作宾语，动词要带宾格或与格代词：{from} 应改为 {to}。',
    en: '{pronoun} cannot be the object by itself. The verb needs an object pronoun: {to}.',
    es: '{pronoun} no puede ser por sí solo el objeto; el verbo necesita un pronombre átono: {to}.',
  },
  on: '@personObject&-@enclitic|@telling&-@enclitic',
  fix(verb) {
    const pronoun = verb.after('a');
    const clitic = (verb.is('@telling') ? INDIRECT : DIRECT).get(pronoun.word);
    if (
      clitic === undefined ||
      verb.before('@verbal|a|que|de').is('CLITIC') ||
      pronoun.next.is('y|e|o|ni|NUM|~mismo|~todo|VERB|CLITIC')
    )
      return undefined;
    const fix = { last: pronoun, names: { pronoun: pronoun.word } };
    // With no a, the pronoun may be the subject: al llegar ella, dijo él.
    if (verb.is('VERB'))
      return verb.next.is('a') ? { ...fix, text: `${clitic} ${verb.word}` } : undefined;
    const isObject = verb.next.is('a') || verb.before('a|que').is('VERB&-@third&-@they|@gustar');
    return verb.is('INF') && isObject
      ? { ...fix, text: attachClitics(verb.word, [clitic]) }
      : undefined;
  },
};

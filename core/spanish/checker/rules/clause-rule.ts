import type { Tense } from '../../slots';
import type { Explanation, Rule } from '../rule';
import { mainVerbBeside, verbAfter } from '../syntax/clause';
import { conjugated, personsOf } from '../syntax/inflect';
import { subjectOf } from '../syntax/subject';
import { span, textOf } from '../syntax/token';
import type { Token } from '../syntax/token';

/** The first word of what calls for another tense, and that tense. */
type Demand = [cue: Token, tense: Tense] | undefined;

/** A rule on the verb of the clause that a conjunction opens. */
export function clauseRule(
  explanation: Omit<Explanation, 'kind'>,
  on: string,
  demand: (opener: Token, verb: Token) => Demand,
): Rule {
  return {
    ...explanation,
    kind: 'subjunctive',
    on,
    fix(opener) {
      const verb = verbAfter(opener);
      const [cue, tense] = (verb?.is('@core') === true ? demand(opener, verb) : undefined) ?? [];
      if (verb === undefined || cue === undefined) return undefined;
      // Tenga is yo or él: its subject says which, or failing that the other verb's.
      const main = mainVerbBeside(verb);
      const likely =
        subjectOf(verb)?.persons ?? (main !== undefined && opener.is('si') ? personsOf(main) : []);
      const person = likely.find((each) => personsOf(verb).includes(each));
      return {
        first: verb,
        last: verb,
        text: conjugated(verb, { tense, person }),
        names: { cue: textOf(span(cue, opener)) },
      };
    },
  };
}

export const needsSubjunctive = (zh: string, en: string, es: string): Explanation['reason'] => ({
  zh: `{cue} ${zh}，从句要用虚拟式：{from} 应改为 {to}。`,
  en: `{cue} ${en}, so the subjunctive follows: {to}, not {from}.`,
  es: `{cue} ${es} y pide subjuntivo: {to}, no {from}.`,
});

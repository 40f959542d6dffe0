/** What the rules of gender and number share. */
import { differ } from '../lexicon/reading';
import type { Features } from '../lexicon/reading';
import { inEachLanguage } from '../rule';
import type { Fix, Rule, Wording } from '../rule';
import type { Token } from '../syntax/token';

const TERMS = {
  m: { zh: '阳性', en: 'masculine', es: 'masculino' },
  f: { zh: '阴性', en: 'feminine', es: 'femenino' },
  sg: { zh: '单数', en: 'singular', es: 'singular' },
  pl: { zh: '复数', en: 'plural', es: 'plural' },
};

function featureTerm({ gender, number }: Features): Wording {
  const terms = [gender, number].flatMap((feature) => (feature === null ? [] : TERMS[feature]));
  return inEachLanguage((language) =>
    terms.map((term) => term[language]).join(language === 'zh' ? '' : ' '),
  );
}

/** A word that should have other features, and the fix that gives it them. */
export type Mismatch = Fix & { wanted: Features };

/** One check as two rules, since a learner's gender and number mistakes are counted apart. */
export function agreementRules(
  rule: Omit<Rule, 'kind' | 'fix'>,
  find: (token: Token) => Mismatch | undefined,
): Rule[] {
  return (['gender', 'number'] as const).map((kind) => ({
    ...rule,
    id: `${rule.id}-${kind}`,
    kind,
    fix(token) {
      const found = find(token);
      if (
        found === undefined ||
        !token.options.some(
          (option) =>
            differ(option[kind], found.wanted[kind]) &&
            (token[kind] ?? option[kind]) === option[kind],
        )
      )
        return undefined;
      return { ...found, names: { features: featureTerm(found.wanted), ...found.names } };
    },
  }));
}

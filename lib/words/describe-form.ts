import type { TFunction } from 'i18next';

import { groupBy } from '@/core/collections';
import type { Lemma } from '@/core/dictionary/model';
import type { Analysis } from '@/core/dictionary/search/readings';
import { isFiniteSlot, parseFiniteSlot } from '@/core/spanish/slots';
import type { Person, Slot, Tense } from '@/core/spanish/slots';

const SUBJECTS: Record<Person, string> = {
  1: 'yo',
  2: 'tú',
  3: 'él/ella/usted',
  4: 'nosotros',
  5: 'vosotros',
  6: 'ellos/ellas/ustedes',
  vos: 'vos',
};
const COMMANDED: Partial<Record<Person, string>> = { 3: 'usted', 6: 'ustedes' };

export function subjectOf(tense: Tense, person: Person): string {
  return (tense.startsWith('imperative') ? COMMANDED[person] : undefined) ?? SUBJECTS[person];
}

export function slotName(slot: Slot, t: TFunction): string {
  return isFiniteSlot(slot) ? t(`tenses.${parseFiniteSlot(slot).tense}`) : t(`slots.${slot}`);
}

/** An inflected form's analysis in words: 陈述式简单过去时 ellos/ellas/ustedes. */
export function describeForm(
  { slots, clitics, pronominal, derivation }: Analysis,
  lemma: Lemma,
  t: TFunction,
): string {
  if (derivation !== null) return t(`derivations.${derivation}`);
  const named = slots.filter((slot) => slot !== 'base' || lemma.pos === 'verb');
  const readings = Array.from(
    groupBy(named, (slot) => slotName(slot, t)),
    ([name, group]) => {
      const subjects = group
        .filter(isFiniteSlot)
        .map(parseFiniteSlot)
        .map(({ tense, person }) => subjectOf(tense, person));
      return `${name} ${subjects.join(', ')}`.trim();
    },
  );
  const pronouns =
    pronominal && clitics.length === 1
      ? t('slots.pronominal', { pronoun: clitics[0] })
      : clitics.join(' + ');
  return [readings.join(t('common.listSeparator')), pronouns]
    .filter((part) => part !== '')
    .join(' + ');
}

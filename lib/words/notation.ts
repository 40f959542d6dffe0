/** Words and classes written as Chinese dictionaries of Spanish write them. */
import type { TFunction } from 'i18next';

import { CLASS_MARKS } from '@/core/dictionary/class-marks';
import { labelKind } from '@/core/dictionary/labels';
import type { Label } from '@/core/dictionary/labels';
import type { Lemma, WordClass } from '@/core/dictionary/model';
import { removeAcute, syllabify } from '@/core/spanish/syllables';

const MARKS: Record<Exclude<WordClass, 'noun'>, string> = {
  ...CLASS_MARKS,
  abbreviation: 'abrev.',
  affix: 'afijo',
  unclassed: '',
};
const GENDER_MARKS = { m: 'm.', f: 'f.', mf: 'm., f.' };
const PHRASE_CLASSES: WordClass[] = [
  'verb',
  'adjective',
  'adverb',
  'preposition',
  'conjunction',
  'pronoun',
];

const isPhrase = ({ headword, pos }: Lemma): boolean =>
  headword.includes(' ') && PHRASE_CLASSES.includes(pos);

export function classMark(lemma: Lemma): string {
  const { pos, gender, pluralOnly, pronominal } = lemma;
  if (pos === 'noun')
    return `${gender === null ? 's.' : GENDER_MARKS[gender]}${pluralOnly ? ' pl.' : ''}`;
  if (pronominal === 'only') return 'prnl.';
  return `${isPhrase(lemma) ? 'loc. ' : ''}${MARKS[pos]}`;
}

/** What `classMark` stands for. */
export function className(lemma: Lemma, t: TFunction): string {
  const { pos, gender, pluralOnly } = lemma;
  const name = pos === 'noun' && gender !== null ? t(`genders.${gender}`) : t(`classes.${pos}`);
  if (pluralOnly) return t('classes.pluralOnly', { name });
  return isPhrase(lemma) ? t('classes.phrase', { name }) : name;
}

/** The headword as a learner should remember it: quejarse, not quejar. */
export function citationForm({ headword, pronominal }: Lemma): string {
  return pronominal === 'only' ? `${headword}se` : headword;
}

/** The feminine's last syllable (bueno, na), or all of it where more changes (actor, actriz). */
export function feminineMark({ headword, feminine }: Lemma): string {
  if (feminine === null) return '';
  const isRegular = removeAcute(feminine) === `${removeAcute(headword).replace(/o$/, '')}a`;
  const ending = /.?[íú]a$/.exec(feminine)?.[0].slice(-2) ?? syllabify(feminine).at(-1);
  return `, ${isRegular && !headword.includes(' ') && headword.length > 3 ? (ending ?? feminine) : feminine}`;
}

type Undotted<Text> = Text extends `${infer Name}.` ? Name : never;
const labelKey = (label: Label): Undotted<Label> => label.slice(0, -1) as Undotted<Label>;

export const isGrammarLabel = (label: Label): boolean =>
  labelKind(label) === 'verb' || label === 'm.' || label === 'f.';

/** Grammar labels keep their Spanish abbreviation, and the rest are translated: 〔口〕. */
export function labelMark(label: Label, t: TFunction): string {
  return t(`labels.${labelKey(label)}.mark`);
}

export function labelMeaning(label: Label, t: TFunction): string {
  return t(`labels.${labelKey(label)}.meaning`);
}

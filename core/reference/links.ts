/** The article that explains each irregularity and each stress rule. */
import type { IrregularReason } from '../spanish/conjugation/changes';
import type { StressRule } from '../spanish/pronunciation';

export const IRREGULARITY_ARTICLES: Record<IrregularReason, string> = {
  'e-ie': 'stem-changes',
  'o-ue': 'stem-changes',
  'e-i': 'stem-changes',
  'o-u': 'stem-changes',
  'u-ue': 'stem-changes',
  'i-ie': 'stem-changes',
  'c-zc': 'irregular-present',
  'y-added': 'irregular-present',
  'g-added': 'irregular-present',
  'stress-shift': 'spelling-changes',
  unique: 'irregular-present',
  'preterite-stem': 'irregular-preterite',
  'future-stem': 'irregular-future',
  participle: 'participle',
  'short-command': 'affirmative-imperative',
};

export const STRESS_ARTICLES: Record<StressRule, string> = {
  monosyllable: 'stress',
  softEnding: 'stress',
  hardEnding: 'stress',
  loanword: 'stress',
  diacritic: 'diacritic-accents',
  hiatus: 'diphthongs-hiatus',
  accentOnLast: 'written-accents',
  accentOnPenultimate: 'written-accents',
  accentEarlier: 'written-accents',
  adverb: 'written-accents',
};

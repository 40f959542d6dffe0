import type { Rule } from '../rule';
import { ACCENT_RULES } from './accents';
import { ADJECTIVE_AGREEMENT_RULES } from './adjective-agreement';
import { ARTICLE_RULES, CONTRACTION } from './articles';
import { BARE_NOUN_RULES } from './bare-nouns';
import { CALQUE_RULES } from './calques';
import { CAPITAL_RULES, OPENING_CAPITAL } from './capitals';
import { NEGATIVE_COMMAND } from './commands';
import { CONDITION_RULES } from './conditions';
import { CONJUNCTION_RULES } from './conjunctions';
import { DEGREE_RULES } from './degree';
import { DIACRITIC_RULES } from './diacritics';
import { GUSTAR_RULES } from './gustar';
import { MISSING_WORD_RULES } from './missing-words';
import { NOUN_AGREEMENT_RULES } from './noun-agreement';
import { NUMBER_RULES } from './numbers';
import { MISSING_CLITIC } from './object-pronouns';
import { PERSONAL_A_RULES } from './personal-a';
import { PLACE_AND_TIME_RULES } from './place-and-time';
import { PREDICATE_NOUN, PREDICATE_RULES } from './predicate-agreement';
import { PREPOSITION_RULES } from './prepositions';
import { PRONOUN_RULES } from './pronouns';
import { CHINESE_MARKS, PUNCTUATION_RULES } from './punctuation';
import { SER_ESTAR_RULES } from './ser-estar';
import { SHORT_FORM_RULES } from './short-forms';
import { SPELLING_RULES } from './spelling';
import { STYLE_RULES } from './style';
import { SUBJECT_VERB_RULES } from './subject-verb';
import { SUBJUNCTIVE_RULES } from './subjunctive';
import { TENSE_RULES } from './tenses';
import { VERB_FORM_RULES } from './verb-forms';
import { WORD_ORDER_RULES } from './word-order';

/**
 * In the order that they run. Each sees the fixes of those before, so words are mended first,
 * then chosen, then made to agree; capitals and marks wait until the words are settled.
 */
export const RULES: readonly Rule[] = [
  CHINESE_MARKS,
  ...SPELLING_RULES,
  ...ACCENT_RULES,
  ...DIACRITIC_RULES,
  ...CAPITAL_RULES,
  ...WORD_ORDER_RULES,
  ...MISSING_WORD_RULES,
  ...CALQUE_RULES,
  ...NUMBER_RULES,
  ...DEGREE_RULES,
  ...SHORT_FORM_RULES,
  ...CONJUNCTION_RULES,
  ...VERB_FORM_RULES,
  ...PREPOSITION_RULES,
  ...PLACE_AND_TIME_RULES,
  ...SER_ESTAR_RULES,
  ...ARTICLE_RULES,
  ...BARE_NOUN_RULES,
  PREDICATE_NOUN,
  ...NOUN_AGREEMENT_RULES,
  CONTRACTION,
  ...ADJECTIVE_AGREEMENT_RULES,
  ...GUSTAR_RULES,
  ...PRONOUN_RULES,
  MISSING_CLITIC,
  ...SUBJECT_VERB_RULES,
  ...PREDICATE_RULES,
  ...PERSONAL_A_RULES,
  ...TENSE_RULES,
  ...SUBJUNCTIVE_RULES,
  ...CONDITION_RULES,
  NEGATIVE_COMMAND,
  OPENING_CAPITAL,
  ...PUNCTUATION_RULES,
  ...STYLE_RULES,
];

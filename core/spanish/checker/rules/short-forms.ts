/** Words that lose their ending before a noun. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

const NOUN = '?NOUN&-?VERB&-?ADV&-?INF&-@pl|NOUN&@sg&-?ADV';

export const SHORT_FORM_RULES: Rule[] = [
  patternRule(
    {
      id: 'short-form',
      kind: 'shortForm',
      reason: {
        zh: '{from} 放在 {next} 前面，要用短尾形式 {to}。',
        en: 'Before {next}, {from} shortens to {to}.',
        es: 'Ante {next}, {from} se acorta en {to}.',
      },
    },
    `!cada|número|el|a|y|o [uno] @preposed&ADJ* ?NOUN&-?ADJ&-?VERB&-?ADV&-?INF&-@pl|NOUN&@sg&-?ADJ&-?ADV|@person → un
    y|o|a|EDGE [uno] =NOUN&@sg|@kin → un
    y [uno] años|días → un
    !lo [bueno] NOUN&@sg&@m → buen
    !lo [malo] NOUN&@sg&@m → mal
    DET&-lo|al|del [primero] ${NOUN} → primer
    DET&-lo|al|del|en [tercero] ${NOUN} → tercer
    DET&-lo|al|del [grande] NOUN&@sg → gran
    [alguno] ${NOUN} → algún
    [ninguno] ${NOUN} → ningún
    !NOUN|un|una [cualquiera] =NOUN&@sg → cualquier
    !por|NUM [ciento] =NOUN&@pl|mil → cien`,
  ),
  patternRule(
    {
      id: 'full-form',
      kind: 'shortForm',
      reason: {
        zh: '短尾形式 {from} 只用在名词前面，这里要用完整形式 {to}。',
        en: 'The short form {from} only stands before a noun. Here it is {to}.',
        es: 'La forma corta {from} solo va ante un sustantivo; aquí es {to}.',
      },
    },
    `[buen] @stop|,|PREP|pero|porque → bueno
    [gran] @stop|,|PREP|pero|porque → grande
    [primer] @stop|PREP → primero
    [un] de DET|PRON → uno
    [un] es|era → uno`,
  ),
];

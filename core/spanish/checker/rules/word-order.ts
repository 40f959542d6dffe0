/** The place of adjectives and of negation. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

export const WORD_ORDER_RULES: Rule[] = [
  patternRule(
    {
      id: 'adjective-after',
      kind: 'wordOrder',
      article: 'adjective-position',
      reason: {
        zh: '{1} 这类起区分作用的形容词要放在名词后面：{to}。',
        en: 'An adjective that classifies, such as {1}, follows its noun: {to}.',
        es: 'Un adjetivo que clasifica, como {1}, va tras el sustantivo: {to}.',
      },
    },
    `DET [@postposed =NOUN&@core&-@language&-clase] → $2 $1
    ~ser DET [@postposed NOUN&-?ADJ] @pause → $2 $1
    @possessive [favorito|favorita|favoritos|favoritas ?NOUN&-@copula&-?PREP&-?ADV&-SUB] @copula|de → $2 $1
    [primaria|secundaria escuela] → $2 $1
    @possessive [~perfecto plan|día|viaje|vacación|vacaciones|trabajo|casa|lugar] → $2 $1`,
  ),
  patternRule(
    {
      id: 'fixed-order',
      kind: 'wordOrder',
      reason: {
        zh: '这里的词序与汉语、英语不同：要说 {to}，不说 {from}。',
        en: 'Spanish puts these words in another order: {to}, not {from}.',
        es: 'Estas palabras van en otro orden: {to}, no {from}.',
      },
    },
    `@possessive [~amigo ~mejor] !que|PART → $2 $1
    ~tener [NUM más NOUN&@pl] @pause → $1 $3 $2
    ¿ [dónde ~ser|~venir de] ? → de $1 $2
    DET [@language&@m&@sg clase|examen] → $2 de $1
    [gracias muy mucho] → muchas gracias
    ~el|somos|son|éramos [~amigo ~mejor] @pause|de|CONJ → $2 $1
    @verbal|PREP [NUM&-uno&-una más =NOUN&@pl] → $1 $3 $2
    [unidos estados] → Estados Unidos`,
  ),
  patternRule(
    {
      id: 'no-before-verb',
      kind: 'negation',
      reason: {
        zh: '否定词 no 要放在动词前面：{to}。',
        en: '“No” goes before the verb: {to}.',
        es: '«No» va delante del verbo: {to}.',
      },
    },
    `!no [hay|tengo|tiene no] NOUN|~mucho → no $1
    !no|que [es|soy|está|estoy no] muy|un|una → no $1
    !no|que [es|soy|era|son|está|estoy no] @praising|@trait|@evaluating|~alto|~malo @pause|CONJ|porque|para → no $1
    !no [hay|tengo|tiene no] un|una NOUN !,|sino → no $1`,
  ),
  patternRule(
    {
      id: 'double-negative',
      kind: 'negation',
      reason: {
        zh: '{next} 放在动词后面时，动词前还要加 no：{to}。',
        en: 'When {next} follows the verb, “no” must come before it: {to}.',
        es: 'Si {next} va tras el verbo, hace falta «no» delante: {to}.',
      },
    },
    'EDGE @subject* [VERB&@indicative&-~ser] nada|nadie|ningún|ninguna !más|menos → no $1',
  ),
  patternRule(
    {
      id: 'single-negative',
      kind: 'negation',
      reason: {
        zh: '{to} 本身就是否定词，放在动词前不再加 no：{from} 应改为 {to}。',
        en: '{to} is negative by itself, and needs no “no” before the verb: {to}, not {from}.',
        es: '{to} ya es negativo y no lleva «no» ante el verbo: {to}, no {from}.',
      },
    },
    `!PREP|VERB|INF [nadie|nunca|tampoco no] CLITIC* VERB → $1
    !VERB [no nunca] CLITIC* VERB → nunca
    !sino [también no] CLITIC* VERB → tampoco`,
  ),
];

/** Prepositions of place and of time. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

const AMOUNT = 'NUM&-@year|unos|unas|muchos|muchas|mucho|varios|varias|algunos|algunas';

export const PLACE_AND_TIME_RULES: Rule[] = [
  patternRule(
    {
      id: 'destination',
      kind: 'preposition',
      article: 'a-de-en',
      reason: {
        zh: '{cue} 后面的去处要用 a 引出：{to}。',
        en: 'The place after {cue} takes “a”: {to}.',
        es: 'El destino de {cue} lleva «a»: {to}.',
      },
    },
    `voy|vas|vamos|fui|fuimos|ir|iré|iría|iremos|viajar|viajé|viajamos|viajaría|llegué|llegamos [@placeName|casa] → a $1
    voy|vas|vamos|fui|fuimos|ir|iré|iremos|viajar|llego|llegué|llegamos|~asistir [la|una] @place|clase|fiesta|reunión|conferencia|boda → a $1
    voy|vas|vamos|fui|fuimos|ir|iré|iremos|llegué|llegamos|~asistir [el] @place|concierto → al
    ~ir&@verbal&-fue&-fueron&-@third&-@they|~viajar&@verbal|~mudar&@verbal|~regresar&@verbal&-@third [@placeName] → a $1
    ~viajar&@verbal&-@they&-@we|~ir&INF|fui|voy [muchos|muchas|otros|otras|diferentes|varios|otro|otra] ~país|~lugar|~ciudad → a $1
    regresé|regresamos|regresar|volví|volvimos|volver [casa|@placeName] → a $1
    regresé|regresamos|volví|volvimos|llegué|llegamos|fui|fuimos|voy|ir [@possessive] @place|casa|cuarto|pueblo !ADJ → a $1
    me|se|nos ~mudar&VERB [NAME&@core|estados|nueva] → a $1`,
  ),
  patternRule(
    {
      id: 'since',
      kind: 'preposition',
      article: 'time-expressions',
      reason: {
        zh: '{from} 后面接起点；说“已经有多久”要用 {to}。',
        en: '{from} takes a starting point. For how long it has been, use {to}.',
        es: '{from} señala el inicio; para el tiempo transcurrido se usa {to}.',
      },
    },
    '~vivir|~estudiar|~trabajar|~aprender|~conocer|~estar !@verbal|@pause* [desde] NUM|un|una|mucho|muchos @duration @stop → desde hace',
  ),
  patternRule(
    {
      id: 'location',
      kind: 'preposition',
      article: 'a-de-en',
      reason: {
        zh: 'a 表示去向；{cue} 说的是“在哪里”，要用 {to}。',
        en: '“A” is for where one goes. With {cue}, the place takes {to}.',
        es: '«A» indica destino; con {cue}, el lugar lleva {to}.',
      },
    },
    `!a @staying&@verbal&-~quedar [a] @placeName|casa → en
    !a @staying&@verbal&-~quedar [a] la|una|un|mi|su @place|casa → en
    !a @staying&@verbal&-~quedar [al] @place → en el`,
  ),
  patternRule(
    {
      id: 'duration',
      kind: 'preposition',
      article: 'por-para',
      reason: {
        zh: '说动作持续了多久不用 {from}，可以用 {to} 或 durante，也可以不加前置词。',
        en: 'How long something lasts takes {to}, “durante” or nothing, but not {from}.',
        es: 'La duración se expresa con {to}, con «durante» o sin preposición, no con {from}.',
      },
    },
    `@lasting !@verbal|@pause* [para] ${AMOUNT}|un|una @duration !de|ADJ → por
    EDGE [para] mucho|muchos @duration ,|VERB|@subject → por`,
  ),
  patternRule(
    {
      id: 'date-preposition',
      kind: 'preposition',
      article: 'dates-time',
      reason: {
        zh: '星期和日期前面只用定冠词，不加前置词：{from} 应改为 {to}。',
        en: 'Days and dates take the article and no preposition: {to}, not {from}.',
        es: 'Los días y las fechas llevan artículo, sin preposición: {to}, no {from}.',
      },
    },
    `!~pensar|~caer|~convertir|~fijar [en el|los] @weekday → $2
    !~pensar|~fijar [en el] NUM de @month → el
    ~nacer|es [en] NUM de @month → el
    !~pensar [en los] fines de semana → los
    ~clase|~examen|~reunión|~cita [en] @weekday&-@pl !NUM → el`,
  ),
  patternRule(
    {
      id: 'time-of-day',
      kind: 'preposition',
      article: 'dates-time',
      reason: {
        zh: '钟点后面接时段、月份后面接年份，都用 {to}，不用 {from}。',
        en: 'The part of the day after an hour, and the year after a date, take {to}, not {from}.',
        es: 'La parte del día tras la hora y el año tras la fecha llevan {to}, no {from}.',
      },
    },
    `las NUM y|media|cuarto* [en] la mañana|tarde|noche → de
    de @month [en] @year → de`,
  ),
];

/** Ser, estar and hay, where only one of them is possible. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

/** Fue and fui are forms of ir too, which a place or a gerund may follow. */
const SER = '~ser&@verbal&-@preterite&-@pastSubjunctive&-sea';
const ESTAR = '~estar&@verbal';
const GRADED = '@degree|@aside&ADV*';

export const SER_ESTAR_RULES: Rule[] = [
  patternRule(
    {
      id: 'state-with-estar',
      kind: 'serEstar',
      reason: {
        zh: '这里（{cue}）说的是一种状态，要用 estar：{from} 应改为 {to}。',
        en: 'This is a state ({cue}), which takes “estar”: {to}, not {from}.',
        es: 'Aquí se expresa un estado ({cue}), que va con «estar»: {to}, no {from}.',
      },
    },
    `[${SER}] ${GRADED} @withEstar&-NOUN !NOUN|por → ~estar
    !CLITIC [fue|fui|fueron|fuimos] muy @withEstar&-NOUN @pause|CONJ|porque|cuando → ~estar
    !@subject|DET|NOUN|NAME [${SER}] muy* bien|mal @pause|CONJ → ~estar
    yo|tú|nosotros|@kin [${SER}] muy* bien|mal @pause|CONJ → ~estar
    [${SER}] de acuerdo|vacaciones|pie → ~estar
    [soy|somos|eres] ${GRADED} ~cansado|~ocupado @pause|CONJ|ADV → ~estar
    puerta|ventana|tienda|banco|museo [es] ~abierto|~cerrado @stop → ~estar
    puerta|ventana|tienda|banco|museo|biblioteca [es] ~abierto|~cerrado hoy|ahora → ~estar
    [soy|somos|eres] ${GRADED} ~cansado|~ocupado @demonstrative @time → ~estar
    @gustar [ser] afuera|con|en → ~estar
    @gustar [ser] al aire libre → ~estar
    NOUN [es|son] muy bien @stop → ~estar`,
  ),
  patternRule(
    {
      id: 'progressive-with-estar',
      kind: 'serEstar',
      article: 'gerund-periphrases',
      reason: {
        zh: '“正在做”用 estar 加副动词：{next} 前面应是 {to}，不是 {from}。',
        en: 'An action under way takes “estar”: {to} before {next}, not {from}.',
        es: 'La acción en curso va con «estar»: {to} ante {next}, no {from}.',
      },
    },
    `EDGE|@subject|@person @aside* [${SER}] =GER !como|que|cuando → ~estar`,
  ),
  patternRule(
    {
      id: 'place-with-estar',
      kind: 'serEstar',
      reason: {
        zh: '说人或物在哪里要用 estar：{from} 应改为 {to}。',
        en: 'Where someone or something is takes “estar”: {to}, not {from}.',
        es: 'Para situar a alguien o algo se usa «estar»: {to}, no {from}.',
      },
    },
    `@subject|@person|@place|@placeName|casa|cuando @aside* [${SER}] en DET* @place|NAME|casa|clase|norte|sur|centro @pause|CONJ|PREP|ADJ → ~estar
    @subject|cuando|mientras @aside* [${SER}] en DET NOUN&-@time&-fondo&-opinión&-sentido&-caso&-actualidad&-práctica&-modo → ~estar
    [soy|eres|somos|éramos] en DET* @place|NAME|casa|clase → ~estar
    @subject|@person|@place|NAME|casa|que @aside* [${SER}] ${GRADED} cerca|lejos → ~estar
    @thing|~gato|~perro|~llave|móvil [es|son] en DET mesa|cama|bolso|mochila|silla|caja → ~estar
    @person|~libro|~gato|~perro|@subject [es|son] debajo|encima|detrás|delante|dentro de|del → ~estar
    [soy|eres|somos|ser] aquí|allí|afuera @pause → ~estar
    @subject|@person|@place|casa [${SER}] al lado de|del → ~estar
    @place|casa [es|son] enfrente|detrás|delante|debajo de|del → ~estar
    @subject|@kin @aside* [era|eran] en DET|NUM NOUN&-@time&-fondo → ~estar
    EDGE|@subject|NAME|@person|cuando|mientras @aside* [era|eran] en @place → ~estar`,
  ),
  patternRule(
    {
      id: 'identity-with-ser',
      kind: 'serEstar',
      reason: {
        zh: '说明身份、来源、性质或作评价（{cue}）要用 ser：{from} 应改为 {to}。',
        en: 'What someone or something is ({cue}) takes “ser”: {to}, not {from}.',
        es: 'La identidad y las cualidades ({cue}) van con «ser»: {to}, no {from}.',
      },
    },
    `[${ESTAR}] ${GRADED} @withSer&ADJ → ~ser
    [${ESTAR}] @profession&NOUN|amigos|amigas|novios|personas → ~ser
    [estoy|estás|estamos|estar&-@opening] un|una ADJ* NOUN&-@time&-@partitive&-@measure → ~ser
    !PREP DET* @subject|NAME|@kin @aside* [${ESTAR}] un|una ADJ* NOUN&-@time&-@partitive&-@measure → ~ser
    [estoy|estás|estar] @possessive ADJ* @person → ~ser
    EDGE @subject [${ESTAR}] @possessive|~el ADJ* NOUN&-@time → ~ser
    EDGE NAME [está] la capital → ~ser
    [estoy|estás|estamos] de @placeName @stop → ~ser
    [estoy|estás] @language @stop → ~ser
    [${ESTAR}] médico|médica|@weekday @stop → ~ser
    EDGE|porque|pero [está|estaba] un|una ADJ* @profession|persona muy* ADJ&-@state&-@withEstar → ~ser
    @subject|NAME|@kin [${ESTAR}] uno|una de DET → ~ser
    @subject|NAME|@kin [está|están] de @placeName → ~ser
    ~favorito [está|están] el|la|los|las|INF → ~ser
    cuando yo* [estaba] niño|niña|adolescente → ~ser
    [estaba|estaban|están] las NUM de la mañana|tarde|noche → ~ser
    no|NOUN [estaba|está] @possessive NOUN ~favorito → ~ser
    @subject|NAME|@kin @aside* [está|estaba] @role&NOUN&@sg&-?ADJ&-?PART → ~ser`,
  ),
  patternRule(
    {
      id: 'hay-estar',
      kind: 'serEstar',
      article: 'hay-estar',
      reason: {
        zh: '表示某处“有”不特指的人或物用 hay，表示特指的人或物“在”哪里用 estar：{from} 应改为 {to}。',
        en: '“Hay” says that something exists, and “estar” where a known thing is: {to}, not {from}.',
        es: '«Hay» presenta algo nuevo, y «estar» sitúa algo conocido: {to}, no {from}.',
      },
    },
    `EDGE|aquí|allí|dónde [hay] el|la|mi|tu|su @place&@sg|@person&@sg|@thing&@sg en|?|. → está
    EDGE en mi|~nuestro ciudad|país|universidad|escuela|pueblo|familia [tiene] NUM|~mucho → hay
    EDGE en DET* NOUN|NAME [están|son] muchos|muchas NOUN&-@time ADJ* @stop → hay
    EDGE en DET NOUN [son] NUM NOUN&-@time&-@person&-@sexed&-@measure&-euros&-dólares&-yuanes&-pesos @stop → hay`,
  ),
  patternRule(
    {
      id: 'impersonal-haber',
      kind: 'subjectVerb',
      article: 'hay-estar',
      reason: {
        zh: '表示“有”的 haber 和表示时间的 hacer 没有主语，只用单数：{from} 应改为 {to}。',
        en: '“Haber” for “there is” and “hacer” for time stay singular: {to}, not {from}.',
        es: '«Haber» existencial y «hacer» temporal son impersonales: {to}, no {from}.',
      },
    },
    `[habían] DET|NUM|=NOUN → había
    [hubieron] DET|NUM|=NOUN → hubo
    [habrán] DET|NUM|=NOUN → habrá
    EDGE|desde [hacen] NUM|muchos|unos año|años|meses|días|semanas !de → hace`,
  ),
  patternRule(
    {
      id: 'clock-time',
      kind: 'subjectVerb',
      article: 'dates-time',
      reason: {
        zh: '一点钟用 es，两点及以上用 son：{from} 应改为 {to}。',
        en: 'One o’clock takes “es”, and the other hours “son”: {to}, not {from}.',
        es: 'La una va con «es», y las demás horas, con «son»: {to}, no {from}.',
      },
    },
    `[son] la una @pause|y|menos|de|en → es
    EDGE|ahora|ya [es] las NUM @pause|y|menos|de|en → son`,
  ),
];

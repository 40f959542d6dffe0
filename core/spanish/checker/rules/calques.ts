/** Chinese and English put into Spanish word for word. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

const calque = (
  id: string,
  article: string,
  [zh, en, es]: [string, string, string],
  patterns: string,
): Rule =>
  patternRule(
    {
      id,
      kind: 'calque',
      article,
      reason: {
        zh: `${zh}：{from} 应改为 {to}。`,
        en: `${en}: {to}, not {from}.`,
        es: `${es}: {to}, no {from}.`,
      },
    },
    patterns,
  );

export const CALQUE_RULES: Rule[] = [
  calque(
    'age',
    'tener-expressions',
    [
      '说年龄用 tener … años',
      'Age is told with “tener … años”',
      'La edad se dice con «tener … años»',
    ],
    `[soy|eres|estoy] NUM NUM|y* años @pause|CONJ|de → ~tener
    @subject|@person|cuando|NAME [es|era|está|estaba] NUM NUM|y* años @pause|CONJ|de → ~tener
    ~tener NUM NUM|y* [años ~viejo] → años
    EDGE [es|está] NUM NUM|y* años de edad → ~tener`,
  ),
  calque(
    'sensation',
    'tener-expressions',
    [
      '{cue} 是名词，要与 tener 搭配',
      '{cue} is a noun, which one has',
      '{cue} es un sustantivo y va con «tener»',
    ],
    `[~estar&@verbal|soy|eres|somos] muy|~mucho* @sensation&@sg&-calor → ~tener
    [estoy|estás|estamos|soy] muy|~mucho* calor → ~tener
    [~ser&@verbal] muy miedo|hambre|sed|suerte|éxito → ~tener`,
  ),
  calque(
    'weather',
    'defective-verbs',
    ['描述冷热等天气用 hacer', 'Weather is told with “hacer”', 'El tiempo se dice con «hacer»'],
    `EDGE|hoy|aquí|porque|cuando|y [es|era|está|estaba] muy|mucho* calor|viento|sol @pause|CONJ|en → ~hacer
    EDGE|hoy|aquí [es|era] mucho frío @stop → ~hacer
    en el* @season|@month|@placeName [es|era|está|estaba] muy|mucho* calor|viento @pause|CONJ|en → ~hacer
    EDGE|porque|pero no [es|está] muy|mucho* calor .|en → ~hacer`,
  ),
  calque(
    'name',
    'pronominal-verbs',
    [
      'llamarse 已经是“名叫”，后面不再加 es',
      '“Llamarse” needs no “es” after it',
      '«Llamarse» no lleva «es» detrás',
    ],
    `me|te|se [~llamar&VERB es] NAME → $1`,
  ),
  calque(
    'know',
    'saber-conocer',
    [
      '认识人、熟悉地方用 conocer，知道事情、会做某事用 saber',
      '“Conocer” is for people and places, and “saber” for facts and skills',
      '«Conocer» va con personas y lugares, y «saber», con datos y habilidades',
    ],
    `[sé|sabes|sabemos] a @possessive @person → ~conocer
    !a [~conocer&VERB] qué|dónde|cuándo|si|=INF → ~saber
    [~conocer&VERB] cómo =INF → ~saber`,
  ),
  calque(
    'ask',
    'pedir-preguntar',
    [
      '请求用 pedir，提问说 hacer una pregunta',
      'One asks for things with “pedir”, and a question with “hacer”',
      'Las cosas se piden y las preguntas se hacen',
    ],
    `[~preguntar&@verbal] ayuda|permiso|perdón|dinero → ~pedir
    [~pedir&@verbal|~preguntar&@verbal] una|muchas|unas ~pregunta → ~hacer`,
  ),
  calque(
    'play',
    'verb-collocations',
    ['演奏乐器用 tocar', 'Instruments are played with “tocar”', 'Los instrumentos se tocan'],
    `[~jugar&@verbal] el|la|un|una* @instrument → ~tocar`,
  ),
  calque(
    'collocation',
    'verb-collocations',
    [
      '与 {cue} 搭配的动词不能照字面翻译',
      'The verb that goes with {cue} is not the literal one',
      'El verbo que va con {cue} no es el literal',
    ],
    `[~comer&@verbal] DET* ~medicina|~medicamento|~pastilla → ~tomar
    [~hacer&@verbal] DET ADJ* ~decisión → ~tomar
    [~hacer&@verbal] un|muchos|algunos ~error → ~cometer
    [~abrir&@verbal] el|la televisión|tele|televisor @pause|CONJ → ~encender
    [~cerrar&@verbal] el|la tele|televisor @pause|CONJ → ~apagar
    [~atender&@verbal] a|al la* escuela|universidad|colegio|concierto → ~asistir
    [~hacer&@verbal] el mismo error → ~cometer`,
  ),
  calque(
    'obligation',
    'infinitive-periphrases',
    [
      'hay que 没有主语，说某人必须做某事用 tener que',
      '“Hay que” has no subject; a person uses “tener que”',
      '«Hay que» es impersonal; con sujeto se usa «tener que»',
    ],
    'yo [hay] que → tengo',
  ),
  calque(
    'occasions',
    'time-expressions',
    [
      '表示次数用 vez，tiempo 指时间',
      'An occasion is “vez”; “tiempo” is time that passes',
      'Cada ocasión es una «vez», no un «tiempo»',
    ],
    `!en|de|~haber|~tener [muchos tiempos] !verbales → muchas veces
    [a tiempos] , → a veces
    ~ir|~visitar|~ver|~viajar|~leer|fui !@verbal|@pause|en|de|los* NUM [tiempos] @stop → veces
    cada [tiempo] que → vez
    por [primero|primer tiempo] → primera vez`,
  ),
  calque(
    'interested',
    'ser-estar',
    [
      'interesante 是“有趣的”，“感兴趣的”是 interesado',
      '“Interesante” is “interesting”, not “interested”',
      'Quien siente interés está interesado',
    ],
    'estoy|estás|estamos @degree* [~interesante] en → interesado',
  ),
  calque(
    'holiday',
    'plural',
    ['“假期”总是用复数', 'A holiday is always plural', 'Se usa siempre en plural'],
    'de [vacación] → vacaciones',
  ),
  calque(
    'stacked-verbs',
    'verb-basics',
    [
      '一个谓语只要一个变位动词，前面不加“是”',
      'A verb needs no “ser” or “estar” before it',
      'El verbo conjugado no lleva «ser» ni «estar» delante',
    ],
    `EDGE yo* [soy|estoy =VERB&@first&@present] → $2
    EDGE yo* [soy estudio|trabajo] en|@language → $2`,
  ),
];

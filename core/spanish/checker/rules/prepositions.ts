/** Prepositions that a verb, a noun or an adverb calls for, or does not. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

/** Fue and fui are forms of ser too. */
const IR = '~ir&@verbal&-fue&-fuera&-fueron&-@presentSubjunctive';

export const PREPOSITION_RULES: Rule[] = [
  patternRule(
    {
      id: 'infinitive-link',
      kind: 'preposition',
      article: 'infinitive-periphrases',
      reason: {
        zh: '{cue} 不能直接接原形动词，要说 {cue} {to}。',
        en: '{cue} needs a link before an infinitive: {to}.',
        es: '{cue} necesita un enlace ante el infinitivo: {to}.',
      },
    },
    `${IR} [INF] → a $1
    !le|me|te|nos|les @aInfinitive&@verbal&-~acostumbrar [INF] → a $1
    ~empezar|~comenzar|~enseñar [INF] → a $1
    !se|le|me|te|nos|les ~tratar&@verbal|~acabar&@verbal [INF] → de $1
    !que ~tener&@verbal [=INF] → que $1
    ~tener|por DET* oportunidad|ganas|posibilidad|intención|capacidad|habilidad [=INF] → de $1
    ~soñar [INF&-ser] → con $1
    una|mejor manera|forma [=INF] → de $1
    ~estar @degree* ~contento|~feliz|~orgulloso|~harto|~emocionado [=INF] → de $1`,
  ),
  patternRule(
    {
      id: 'needless-link',
      kind: 'preposition',
      article: 'infinitive-periphrases',
      reason: {
        zh: '{prev} 后面直接接原形动词 {next}，不加 {from}。',
        en: 'The infinitive {next} follows {prev} directly, without {from}.',
        es: 'El infinitivo {next} sigue a {prev} sin {from}.',
      },
    },
    `@modal&@verbal&-~decidir&-~preferir&-PART|@gustar&VERB mucho* [a] INF&-pesar&-partir&-juzgar → ∅
    ~querer&VERB|~poder&VERB|~necesitar&VERB|~intentar&VERB|~preferir&VERB [de|que] INF → ∅
    me|te|le|nos|les @gustar&VERB [de] INF → ∅
    !CLITIC ~decidir&VERB [a|de] INF&-pesar&-partir → ∅
    es|era|fue|sería|será @degree* @evaluating [a] INF&-pesar&-partir&-juzgar → ∅
    EDGE es|era|fue @degree* @evaluating [de] INF ?NOUN → ∅`,
  ),
  patternRule(
    {
      id: 'governed-preposition',
      kind: 'preposition',
      reason: {
        zh: '{cue} 在这里要搭配 {to}，不用 {from}。',
        en: 'Here {cue} goes with {to}, not {from}.',
        es: 'Aquí {cue} se construye con {to}, no con {from}.',
      },
    },
    `~soñar [de|sobre] !noche|día|niño|niña|pequeño|pequeña|nuevo|joven → con
    ~enamorar|~enamorado [con] NAME|@subject|@possessive → de
    ~depender [en] !gran|parte|buena|exceso|absoluto|cierta → de
    ~casar&@verbal&@enclitic [a] NAME|@subject → con
    se ~casar&VERB [a] un|una* NAME|@subject|@person|@language → con
    ${IR}|~viajar [a] autobús|tren|coche|avión|metro|taxi|bicicleta → en
    voy|vamos|ir a|al|DET|NOUN* [en] pie → a
    EDGE|yo sueño [de] INF → con
    ~tener ~mucho cosas [a] INF → que
    ~confiar [de|a] ti|mí → en
    !que|qué ~pensar [de] INF|ti|mí @pause → en
    !CLITIC ~pensar [a] ti|@possessive !manera|modo → en
    ~preocupar|~preocupado [sobre] → por
    ~convertir [a] un|una → en
    ~agradecido|~agradecer&PART|~conocido|~famoso [para] @possessive|INF|todo !edad → por
    !las gracias [para] INF|@possessive|todo|~el → por
    !con oportunidad|ganas|capacidad|habilidad [a] INF → de
    cerca [con] @possessive|@subject → de
    ~ser @degree* ~importante|~especial [a] mí|ti|@subject → para
    ~emocionado|~emocionar&PART [a] INF → de
    diferente|diferentes [desde] → de
    ~estar @degree* ~interesado [sobre|de] → en
    ~llegar&@verbal|${IR} [en] @placeName|casa → a
    ~llegar&@verbal|${IR} [en] la|una|mi|su @place → a`,
  ),
  patternRule(
    {
      id: 'needless-preposition',
      kind: 'preposition',
      reason: {
        zh: '{cue} 后面不需要 {from}。',
        en: '{cue} takes no {from} here.',
        es: 'Aquí {cue} no lleva {from}.',
      },
    },
    `~buscar&@verbal [por|para] @possessive|un|una NOUN&-@time&-@place&-@person&-casa&-cuenta&-lado&-~nombre → ∅
    ~pensar|~creer|~opinar [de] que → ∅
    VERB|INF sobre&PREP [de] → ∅
    ~solicitar&@verbal [para|por] un|una ~trabajo|~beca|~puesto → ∅`,
  ),
  patternRule(
    {
      id: 'todo-de',
      kind: 'preposition',
      article: 'indefinites',
      reason: {
        zh: '{prev} 直接放在 {next} 前面，不加 de。',
        en: '{prev} goes straight before {next}, without “de”.',
        es: '{prev} va justo delante de {next}, sin «de».',
      },
    },
    `!~ser|NOUN|, todos|todas [de] mis|tus|sus|los|las|nuestros|nuestras|estos|estas → ∅
    PREP&-sobre&-del&-de todo|toda [de] mi|tu|su → ∅`,
  ),
  patternRule(
    {
      id: 'missing-de',
      kind: 'preposition',
      article: 'other-prepositions',
      reason: {
        zh: '{prev} 后面的 de 不能省：{prev} {to}。',
        en: 'The “de” after {prev} cannot be left out: {to}.',
        es: 'No se puede omitir «de» tras {prev}: {to}.',
      },
    },
    `@pause antes|después [INF] → de $1
    ~estar|~vivir|NOUN @degree* cerca|lejos [la|los|las|mi|mis|su|sus|NAME] → de $1
    ~estar|~vivir|NOUN @degree* cerca|lejos [el] → del
    EDGE después|antes [la|las|mi|su|unos|unas|NUM] NOUN , → de $1
    EDGE después [eso|esto] , → de $1
    !y|, después|antes [la|las|mi|mis|su] escuela|~clase|cena|trabajo @pause → de $1
    !y|, después|antes [el] colegio|desayuno|almuerzo|trabajo|examen|partido|viaje|vuelo @pause → del
    salí|salgo|salimos [el] @place → del
    después|antes [escuela] → de la $1
    @verbal debajo|dentro|delante|detrás|encima|alrededor [la|mi|su] @place|casa|mesa|cama|puerta → de $1
    ~salir&@first|~salir&INF [mi|su] casa|cuarto|trabajo|habitación → de $1
    un poco [@mass&=NOUN|@language&NOUN] → de $1
    millón|millones [=NOUN&@pl] → de $1
    ~dar cuenta [que] → de que`,
  ),
  patternRule(
    {
      id: 'missing-preposition',
      kind: 'preposition',
      reason: {
        zh: '{cue} 和 {from} 之间少了前置词：应为 {to}。',
        en: 'A preposition is missing between {cue} and {from}: {to}.',
        es: 'Falta una preposición entre {cue} y {from}: {to}.',
      },
    },
    `vivo|vives|vivimos|nací|nacimos|vivir [@placeName] → en $1
    me acuerdo [eso|@possessive] → de $1
    ~viajar [el] mundo → por el
    ~viajar [todo] el mundo → por todo
    se|me ~convertir&VERB [=NOUN] → en $1
    @subject|EDGE se|me ~convertir&VERB [un|una] → en $1`,
  ),
  patternRule(
    {
      id: 'set-phrase',
      kind: 'preposition',
      article: 'por-para',
      reason: {
        zh: '这是固定说法：应为 {to}，不是 {from}。',
        en: 'This is a set phrase: {to}, not {from}.',
        es: 'Es una expresión fija: {to}, no {from}.',
      },
    },
    `[para ejemplo|supuesto|favor] → por $2
    [por ejemplos] , → por ejemplo
    [para|por la primera vez] !que → por primera vez
    [por la tanto] → por lo tanto
    [para primera vez] → por primera vez
    EDGE [en último] , → por último
    EDGE [en hecho|facto] → de hecho
    [en|de el|la otro|otra mano] , → por otro lado
    ${IR}|~estar [en vacaciones] @stop|con|a → de vacaciones
    [al|a la mismo tiempo] → al mismo tiempo
    [en el mismo tiempo] !que → al mismo tiempo
    [porque de] @possessive|eso|esto|~el|@demonstrative !@verbal|@pause* @pause → por`,
  ),
];

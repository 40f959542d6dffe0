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
    ~estar @degree* ~contento|~feliz|~orgulloso|~harto|~emocionado [=INF] → de $1
    me|te|nos ~ayudar&VERB&-@third|~invitar&VERB|~obligar&VERB [=INF] → a $1
    la|su|mi oportunidad|capacidad|habilidad|posibilidad [=INF] → de $1
    capaz|capaces [=INF] → de $1
    !CLITIC ~volver&VERB|~venir&@first [=INF] → a $1`,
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
    EDGE es|era|fue @degree* @evaluating [de] INF ?NOUN → ∅
    ~olvidar&VERB|~evitar&VERB|~prometer&VERB|~odiar&VERB [a] =INF&-partir → ∅
    sueño|meta|objetivo|plan|deseo es|era [a] =INF&-partir → ∅
    EDGE|porque|pero|y es|era @degree* difícil|fácil|imposible|posible [para] =INF&-empezar&-comenzar&-ser DET → ∅`,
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
    ~llegar&@verbal|${IR} [en] la|una|mi|su @place → a
    ~viajar&@verbal [con] otro|otros ~país → a
    ~tratar&@verbal [a] =INF → de
    ~consistir [de|a] INF → en
    ~pensar&@verbal [a] =INF → en
    ${IR} [a] compras|vacaciones !ADJ|PART → de
    ~casado|~casar&PART [a] NAME|@subject|un|una → con
    !demasiado|tan|bastante ~emocionado|~emocionar&PART|~entusiasmado [para] INF|@definite|mí|ti → por
    ~orgulloso|~harto|capaz|capaces [a] INF → de
    @copula @degree* ~importante|~especial|~difícil|~fácil [a] mí|ti|@subject → para
    @copula @degree* ~importante|~especial [a] @possessive @kin|familia|@pause → para
    NOUN|más @degree* ~importante|~especial [a] mí|mi @pause|es|porque → para
    ~ser @degree* ~amable|~simpático|~respetuoso|~cariñoso|~generoso|~paciente|~estricto [a] todos|@subject|@possessive !manera|modo → con
    NUM @measure|pies [a] largo|alto|ancho → de
    ~dar|~tener la|una oportunidad [por] INF → de
    ~ser&@present [desde] @placeName @pause|CONJ → de
    ~estar @degree* cerca [con] @subject|~todo|NAME → de
    ~estar @degree* ~listo|~preparado [por] INF → para
    ~convertir&@verbal [a] =NOUN&@person → en
    ~enamorar|~enamorado [con] un|una|el|la @person → de
    ~cuidar&@verbal [por] @subject|mí|@possessive @pause|@person → de
    ~reír&@verbal|~burlar&@verbal [a] mí|ti|@subject → de
    ~participar&@verbal [a] el|la|los|un|una|muchos|muchas NOUN&-@person&-@time → en
    ~participar&@verbal [al] NOUN&-@person&-@time&-final&-principio&-máximo&-público → en el
    se|me ~casar&VERB [de] un|una @person → con
    ~ser @degree* bueno|buena|malo|mala [a] INF|las|los !NUM|de → en
    voy|vamos|ir|fui|fuimos a|al|DET|NOUN* [por|con] pie @stop → a`,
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
    ~solicitar&@verbal [para|por] un|una ~trabajo|~beca|~puesto → ∅
    durante [en|de] DET → ∅
    para|de [a] @possessive NOUN&-lado&-vez&-alrededor !INF → ∅
    me|te|le|nos|les @gustar&VERB [a] la|los|las|el @thing|@place&-@institution → ∅
    ~tener ~el* pelo|cabello|ojos [de] @colour @pause|CONJ → ∅
    comida|música|~película|~libro|cultura [de] =ADJ&@core&-@preposed @stop|porque → ∅`,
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
    PREP&-sobre&-del&-de todo|toda [de] mi|tu|su → ∅
    ~pasar|~gastar|~perder|~usar|EDGE todo|toda [de] @possessive NOUN&@mass|vida|familia → ∅`,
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
    ~dar cuenta [que] → de que
    ~salir&@verbal&-@third&-@they [mi|su|sus|la|esta|nuestra] @place|~casa|cuarto|pueblo|clase → de $1
    en contra [@possessive] @person → de $1
    NUM&-@year [@month&NOUN] de @year → de $1
    ~divorciar&@verbal|~enamorar&@enclitic|~despedir&@enclitic [@possessive] @person → de $1
    se|me|nos ~enamorar&VERB&-@third [@possessive|NAME|él|ella] → de $1
    la mayoría [los|las|mis|sus|=NOUN&@pl] !VERB → de $1
    un par|montón [=NOUN&@pl] → de $1
    ~fin [semana] → de $1
    ~tener|~haber|~ganar|~vender|por|hace más [NUM&-uno&-una] NOUN&@pl → de $1`,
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
    @subject|EDGE se|me ~convertir&VERB [un|una] → en $1
    ~entrar&@verbal&-@third&-@they [el|la|mi|su|un|una] @place|casa|cuarto|edificio|sala|aula → en $1
    @subject|@person ~entrar&VERB [el|la|mi|su|un|una] @place|casa|cuarto|edificio|sala|aula → en $1
    !qué ~consistir&@verbal [INF] → en $1
    me|nos ~unir&VERB&-@third&-@they [un|una|la] → a $1
    ~asistir&@verbal [la|una|un|mi|su|muchas|muchos] ADJ* @place|~clase|~concierto|~fiesta → a $1
    me|te|se|nos ~parecer&VERB&-@third&-@they mucho* [@possessive] @kin → a $1
    se ~parecer&VERB mucho* [@possessive] @kin .|porque → a $1
    me|nos ~casar&VERB&-@third&-@they [NAME|él|ella] → con $1
    EDGE [@possessive] casa|escuela|ciudad tenemos|tengo DET|NUM → en $1
    ~nacer&VERB|~morir&VERB&@third [@year] → en $1
    hablo|hablé|hablamos [@possessive] @kin|~amigo !VERB → con $1
    ~estar [acuerdo] → de $1`,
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
    [porque de] @possessive|eso|esto|~el|@demonstrative !@verbal|@pause* @pause → por
    [por la|el otro|otra mano] → por otro lado
    [para esta|esa razón] !ADJ → por $2 $3`,
  ),
];

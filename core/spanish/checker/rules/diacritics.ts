/** Words that differ only by an accent, which context must tell apart. */
import { patternRule } from '../patterns';
import type { Explanation, Rule } from '../rule';

const pair = (id: string, zh: string, en: string, es: string): Explanation => ({
  id,
  kind: 'accent',
  article: 'diacritic-accents',
  reason: { zh: `${zh}这里应写作 {to}。`, en: `${en} Here it is {to}.`, es: `${es} Aquí va {to}.` },
});

const ASKING =
  '~saber|~preguntar|~entender|~explicar|~decidir|~imaginar|~aprender|~enseñar|~averiguar';

export const DIACRITIC_RULES: Rule[] = [
  patternRule(
    pair(
      'other-word',
      '{from} 是另一个词，意思不同。',
      '{from} is another word.',
      '{from} es otra palabra.',
    ),
    `mi|tu|su|nuestra|una|buena|mejor [mama] !derecha|izquierda → mamá
    mi|tu|su|nuestro [papa] → papá
    mis|tus|nuestros [papas] !fritas → papás
    el|un|al|del|mi|su|este [bebe] !NOUN|DET → bebé
    los|unos|mis|sus|NUM [bebes] → bebés
    !las|sus [ingles] → inglés
    DET|al|del [rio] → río
    DET|PREP|NOUN|@degree|~hacer|~tener|@copula [frio] !DET → frío
    [ojala] → ojalá
    [aún] así → aun
    EDGE|@subject|no|eso|esto|que [seria] @degree|ADJ|DET|INF → sería
    los [angeles] !NAME → Ángeles
    EDGE la [bebe] ADJ|es|está → bebé
    una|nuestro|nuestra|primer|nuevo [bebe] !NOUN|DET → bebé
    me|nos [enseño] a INF !mismo|misma|solo|sola|yo|a → enseñó`,
  ),
  patternRule(
    pair(
      'el',
      'él 是代词“他”，el 是冠词。',
      '“Él” is the pronoun, and “el” the article.',
      '«Él» es el pronombre, y «el», el artículo.',
    ),
    `[el] @aside&ADV* CLITIC&-la&-los&-las&-te|=VERB&@core&@third&@indicative&-?NOUN → él
    [el] @aside&ADV* te VERB&-es&-está → él
    EDGE|SUB|CONJ|, [el] @aside&ADV* =VERB&@core&@third&@indicative !de|del|ADJ|VERB → él
    [el] @aside&ADV* es|era|fue|está|esta → él
    EDGE [el] y → él
    EDGE [el] habla @language|muy|con|bien → él
    PREP [el] @pause|y|porque|cuando|pero|en|para|por|con → él
    [él] ?NOUN&-PRON&-@third&-?ADJ&-?ADV&-@time&-@pl&-PREP&-SUB&@core VERB|de|del|que|ADJ → el`,
  ),
  patternRule(
    pair(
      'mi',
      'mí 用在前置词后，表示“我”；mi 是“我的”。',
      '“Mí” is “me” after a preposition, and “mi” is “my”.',
      '«Mí» es el pronombre, y «mi», el posesivo.',
    ),
    `PREP&-con&-en [mi] @pause|CLITIC|CONJ|SUB|PREP|=VERB&@core|no|también|es|el|la|un|una|mi → mí
    PREP [mi] mismo|misma !NOUN → mí
    !PREP|CONJ [mí] ?NOUN&-@gustar → mi
    [mí] =NOUN&@sg&-@time → mi`,
  ),
  patternRule(
    pair(
      'tu',
      'tú 是“你”，tu 是“你的”。',
      '“Tú” is “you”, and “tu” is “your”.',
      '«Tú» es el pronombre, y «tu», el posesivo.',
    ),
    `[tu] @pause|CLITIC|y|=VERB&@core|no|también → tú
    PREP&-entre&-según&-hasta&-excepto&-salvo [tú] =NOUN&@sg → tu
    [tú] ?NOUN&-?ADV&-?ADJ es|está → tu`,
  ),
  patternRule(
    pair(
      'se',
      'sé 是动词 saber 或 ser 的变位，se 是代词。',
      '“Sé” is a verb form, and “se” a pronoun.',
      '«Sé» es una forma verbal, y «se», un pronombre.',
    ),
    `[se] @pause|que|si|@question|nada|mucho|por|como|donde → sé
    yo|no [se] INF → sé
    !lo|no|yo|que [sé] =VERB&@third → se`,
  ),
  patternRule(
    pair(
      'te',
      'té 是“茶”，te 是代词。',
      '“Té” is tea, and “te” a pronoun.',
      '«Té» es la bebida, y «te», un pronombre.',
    ),
    `el|un|del [te] es|está → té
    el|un|del|de|~beber|~tomar|y|o [te] @pause|CONJ|PREP|=ADJ|verde|negro|chino|caliente|frío → té`,
  ),
  patternRule(
    pair(
      'si',
      'sí 表示“是的”或“自己”，si 表示“如果、是否”。',
      '“Sí” is “yes” or “oneself”, and “si” is “if”.',
      '«Sí» afirma o es pronombre; «si» es la conjunción.',
    ),
    `PREP [si] ~mismo → sí
    que [si] @stop → sí
    EDGE|¡|@quote [si] , !por|como|en|al|a → sí
    EDGE [sí] @subject CLITIC|no* VERB → si`,
  ),
  patternRule(
    pair(
      'mas',
      'más 表示“更、更多”；mas 是书面语的“但是”。',
      '“Más” is “more”; “mas” is a literary “but”.',
      '«Más» indica cantidad; «mas» equivale a «pero».',
    ),
    `!@pause [mas] !no → más
    [mas] ADJ|tarde|de|o|que|@pause → más`,
  ),
  patternRule(
    pair(
      'esta',
      'está 是动词 estar 的变位，esta 是“这个”。',
      '“Está” is a form of “estar”, and “esta” is “this”.',
      '«Está» es del verbo «estar», y «esta», el demostrativo.',
    ),
    `!PREP [esta] GER|en|bien|mal|aquí|allí|cerca|lejos → está
    @subject|NAME|NOUN|no|CLITIC|dónde|cómo|siempre [esta] @degree|PREP|ADJ&-@preposed|PART|@stop → está
    @subject|NAME|@person|no [esta] ?ADJ&-@preposed|?PART !NOUN|VERB → está
    EDGE [esta] =ADJ|?PART&@m|@withEstar @pause|CONJ|PREP → está
    NOUN [esta] ?ADJ&-@time&-tarde @stop → está
    y|porque|que|cuando|todavía [esta] @degree ADJ|PART !NOUN → está
    dónde|cómo [esta] DET|NAME|@subject → está
    @subject|NAME|@person|porque [esta] DET&-~otro → está
    EDGE [esta] muy ADJ|PART @pause|CONJ|PREP → está
    tú|cómo|dónde|no|te [estas] !NOUN|NUM|ADJ → estás
    !PREP [estas] GER → estás
    EDGE|PREP [está] NOUN&@f&@sg&-?ADJ&-?PART&-@kin → esta`,
  ),
  patternRule(
    {
      id: 'por-que',
      kind: 'spelling',
      article: 'diacritic-accents',
      reason: {
        zh: '问“为什么”写 por qué，答“因为”写 porque。这里应写作 {to}。',
        en: '“Por qué” asks why, and “porque” is “because”. Here it is {to}.',
        es: '«Por qué» pregunta y «porque» da la causa. Aquí va {to}.',
      },
    },
    `¿ [porque|porqué] → por qué
    ¿ y* [por que] → por qué
    EDGE [por que] !@pause* ? → por qué
    no ~saber|~entender [porque|porqué] → por qué
    ~saber|~entender|~preguntar|~explicar [por que] → por qué
    !DET|del|~razón|~motivo|~causa|~luchar|~optar|~votar|~preocupar|~velar|~rezar|~apostar|~abogar|~esforzar|preocupación|interés|eso|es [por que] !VERB* @indicative → porque
    !DET|del [porqué] → porque
    EDGE no|CLITIC* @gustar !@pause|@gustar|VERB|~saber|~entender|~preguntar|CONJ* [por qué] !INF → porque`,
  ),
  patternRule(
    pair(
      'question-word',
      '疑问词和感叹词要带重音符号，在间接问句里也一样。',
      'A word that asks or exclaims takes an accent, in indirect questions too.',
      'Los interrogativos y exclamativos llevan tilde, también en preguntas indirectas.',
    ),
    `¿ PREP* [que] !no|si|sí|@question|@subject → qué
    ¿ PREP* [donde] → dónde
    ¿ [como] CLITIC* VERB → cómo
    ¿ PREP* [cuando] !@pause|VERB* VERB !@pause|VERB|que* ?|que → cuándo
    ¿ PREP* [cuando] ? → cuándo
    ¿ PREP* [quien] → quién
    ¿ PREP* [quienes] → quiénes
    ¿ PREP* [cual] → cuál
    ¿ PREP* [cuales] → cuáles
    ¿ PREP* [cuanto] → cuánto
    ¿ PREP* [cuanta] → cuánta
    ¿ PREP* [cuantos] → cuántos
    ¿ PREP* [cuantas] → cuántas
    ¡ [que] ADJ|NOUN|bien|mal → qué
    EDGE [que] ADJ !VERB|@pause* ! → qué
    EDGE|,|@quote [donde] CLITIC* VERB !VERB|@pause* ? → dónde
    EDGE|,|@quote [como] CLITIC* VERB !VERB|@pause* ? → cómo
    EDGE [cual] VERB → cuál
    no sé [que] ~querer|~hacer|~decir|~pasar → qué
    ${ASKING} [que] INF !@pause|VERB* @pause → qué
    ${ASKING}|sobre [como] INF → cómo
    ~saber|~preguntar|~imaginar|~explicar [como] CLITIC* VERB → cómo
    ~saber|~preguntar [donde] → dónde
    ~saber|~preguntar [quien] → quién
    ~saber|~preguntar [cual] → cuál
    ~saber|~preguntar|~entender|~explicar|~mostrar|~aprender [como] @subject|CLITIC* VERB&-@copula&-@modal → cómo
    no sé [como] DET NOUN CLITIC* VERB → cómo
    no sé|sabía [que] @modal INF @stop → qué
    sobre [como] CLITIC* VERB → cómo
    ${ASKING}|sobre [donde] INF → dónde
    ~saber|~preguntar|~imaginar [cuanto] @subject|CLITIC* VERB|tiempo → cuánto`,
  ),
];

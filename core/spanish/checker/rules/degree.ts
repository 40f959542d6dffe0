/** Muy and mucho, bien and bueno, and comparisons. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';

export const DEGREE_RULES: Rule[] = [
  patternRule(
    {
      id: 'muy',
      kind: 'muyMucho',
      reason: {
        zh: '修饰形容词或副词（{next}）用 muy，不用 {from}。',
        en: 'Before an adjective or adverb such as {next}, use “muy”, not {from}.',
        es: 'Ante un adjetivo o adverbio como {next} va «muy», no {from}.',
      },
    },
    `@copula|~sentir|NOUN @aside* [~mucho] ?ADJ&-@language&-antes&-~mejor&-~peor&-~mayor&-~menor&-@person&-@mass&-~superior&-~inferior @pause|CONJ|PREP|SUB → muy
    @copula|~hablar|~cantar|~cocinar|~bailar [mucho] bien|lejos|cerca|tarde !de|del → muy
    ~dormir|~llegar|~levantar|~acostar|~despertar [mucho] tarde|temprano → muy`,
  ),
  patternRule(
    {
      id: 'mucho',
      kind: 'muyMucho',
      reason: {
        zh: 'muy 只修饰形容词和副词的原级；修饰名词、动词或比较级要用 mucho：{from} 应改为 {to}。',
        en: 'Nouns, verbs and comparatives take “mucho”, not “muy”: {to}, not {from}.',
        es: 'Con sustantivos, verbos y comparativos va «mucho», no «muy»: {to}, no {from}.',
      },
    },
    `[muy ~mucho] → $2
    [muy] más|menos|mejor|peor → mucho
    ~tener|~hacer|~haber [muy] =NOUN&@f&@sg !NOUN|ADJ → mucha
    ~tener|~hacer|~haber [muy] =NOUN|frío|sueño !NOUN|ADJ → mucho
    @gustar [muy] @stop|el|la|los|las|INF → mucho
    ?VERB&-@copula [muy] @stop → mucho
    ~tener [muy] amigos @stop → muchos
    [muy me|te|le|nos|les @liking] → $2 $3 mucho
    ~tener|~hacer|~haber [muy] =NOUN&@pl&@core → muchos
    @activity|@intransitive|trabajo|estudio [muy] ~el|porque|con → mucho`,
  ),
  patternRule(
    {
      id: 'invariable-adverb',
      kind: 'muyMucho',
      article: 'adverbs',
      reason: {
        zh: '这里的 {to} 是副词，没有性数变化，不能写成 {from}。',
        en: 'Here {to} is an adverb, so it does not change to {from}.',
        es: 'Aquí {to} es adverbio y no varía: no se dice {from}.',
      },
    },
    `@gustar [mucha|muchos|muchas] @definite|INF → mucho
    gusta [mucha|muchos|muchas] @pause|porque → mucho
    ~estar [demasiada|demasiados|demasiadas] ADJ|PART @pause|CONJ|PREP → demasiado
    @copula [un|una poca] ADJ !NOUN → un poco
    @copula [una poco] ADJ !NOUN → un poco
    @intransitive&@verbal [mucha] @pause|CONJ|SUB|PREP&-de → mucho
    @intransitive&@verbal&-@they&-INF&-@we [muchos|muchas] @pause|CONJ|SUB|PREP&-de → mucho
    @person [mucha] @stop|porque → mucho
    ~trabajar|~estudiar muy* [dura] @pause|CONJ|SUB|PREP → duro
    @copula [mucha|muchos|muchas] más|menos =ADJ !NOUN → mucho`,
  ),
  patternRule(
    {
      id: 'bien-bueno',
      kind: 'calque',
      article: 'adverbs',
      reason: {
        zh: 'bueno 是形容词，修饰名词；bien 是副词，修饰动词。这里的 {from} 应改为 {to}。',
        en: '“Bueno” describes a noun and “bien” a verb: {to}, not {from}.',
        es: '«Bueno» califica a un sustantivo, y «bien», a un verbo: {to}, no {from}.',
      },
    },
    `~ser|~tener un|una NOUN muy* [bien] @pause|CONJ|porque|para → bueno
    ~ser un|una NOUN muy* [mal] @stop|CONJ|, → malo
    un|una|mucha|~tener muy* [bien] =NOUN&@core&-@time&-@kin → buen
    @thing|comida|relación|~clase|~nota ~ser muy* [bien] @pause|CONJ → bueno
    ~cocinar|~cantar|~bailar|~hablar|~jugar|~dormir|~escribir muy* [bueno] @stop|CONJ → bien
    ~tener|hay|con un|una|unos|unas|~mucho* NOUN muy [bien] @stop|CONJ → bueno
    ~ser muy* [bien] persona|@person&NOUN&-?ADJ&-@kin&-~hombre&-~mujer → buen`,
  ),
  patternRule(
    {
      id: 'irregular-comparative',
      kind: 'comparison',
      reason: {
        zh: '{to} 本身已表示“更”或“极”，不说 {from}。',
        en: '{to} already holds the comparison, so {from} is not said.',
        es: '{to} ya expresa el grado; no se dice {from}.',
      },
    },
    `!cuanto|mientras|vez|nada [más ~mejor|~peor] → $2
    [muy|más @superlative] → $2`,
  ),
  patternRule(
    {
      id: 'comparison-link',
      kind: 'comparison',
      reason: {
        zh: '“和……一样”是 tan … como，“比……更”是 más … que，“多于某个数”是 más de：这里的 {from} 应改为 {to}。',
        en: 'It is “tan … como” and “más … que”, but “más de” before a number: {to}, not {from}.',
        es: 'Se dice «tan … como» y «más … que», pero «más de» ante una cifra: {to}, no {from}.',
      },
    },
    `tan ADJ|ADV [que] @subject|NAME @stop → como
    más|menos ADJ [de|como] yo|tú @stop → que
    @copula [tanto|tanta] ?ADJ como → tan
    EDGE !no|nunca|sin|nada|ni|~valer|más|menos* más|menos [que] NUM&-uno&-una NOUN → de`,
  ),
  patternRule(
    {
      id: 'superlative-article',
      kind: 'comparison',
      article: 'superlative',
      reason: {
        zh: '最高级里冠词只出现一次：{prev} 后面不再加 {from}。',
        en: 'A superlative has its article once: leave out {from} after {prev}.',
        es: 'El superlativo lleva un solo artículo: sobra {from} tras {prev}.',
      },
    },
    'EDGE|~ser ~el NOUN [~el] más|menos ADJ → ∅',
  ),
];

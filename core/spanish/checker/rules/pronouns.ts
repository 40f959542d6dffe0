/** The form of a pronoun, and its place beside the verb. */
import { attachClitics, REFLEXIVE_PRONOUN } from '../../clitics';
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { personsOf } from '../syntax/inflect';
import type { Token } from '../syntax/token';

/** The reflexive pronoun of whoever does an infinitive: quiero sentarme, me gusta sentarme. */
function doerOf(infinitive: Token): { verb: Token; pronoun: string } | undefined {
  // The second of two infinitives has the doer of the first.
  const { prev } =
    infinitive.prev.is('y') && infinitive.prev.prev.is('INF') ? infinitive.prev.prev : infinitive;
  if (prev.is('VERB&@gustar'))
    return prev.prev.is('me|te|nos') ? { verb: prev, pronoun: prev.prev.word } : undefined;
  const isLinked =
    (prev.is('a') && prev.prev.is('~ir|~empezar|~comenzar')) ||
    (prev.is('que') && prev.prev.is('~tener'));
  const verb = isLinked ? prev.prev : prev;
  const [person, ...others] = personsOf(verb).filter((each) => each !== 'vos');
  return person !== undefined && others.length === 0 && (isLinked || verb.is('@modal'))
    ? { verb, pronoun: REFLEXIVE_PRONOUN[person] }
    : undefined;
}

export const PRONOUN_RULES: Rule[] = [
  patternRule(
    {
      id: 'after-preposition-pronoun',
      kind: 'pronoun',
      article: 'prepositional-pronouns',
      reason: {
        zh: '人称代词在这个位置要换一种形式：{from} 应改为 {to}。',
        en: 'The pronoun has another form in this place: {to}, not {from}.',
        es: 'El pronombre tiene otra forma en esta posición: {to}, no {from}.',
      },
    },
    `[con mí|yo] !NOUN|y → conmigo
    [con mi|me] @pause|CONJ|PREP|SUB → conmigo
    [con ti|tú] !NOUN|y → contigo
    a|de|para|por|sin|en|sobre [yo] !y|INF|VERB|CLITIC|no → mí
    a|de|para|por|sin|en|sobre [me] @pause|CONJ|PREP|SUB|me → mí
    para|por|sin|en|sobre [tú|te] @pause|PREP|SUB → ti
    según [ti] → tú
    según|como [mí] → yo
    como [mi|me] @pause → yo
    ADJ que [mí|mi] @stop → yo
    ADJ que [ti] @stop → tú
    con|para|de|sin|a [los|les] @stop → ellos
    con|para|de|sin|a [nos] @pause → nosotros
    con|para|de|sin [lo|le] @stop → él
    ~ser más|menos ADJ&-@withEstar&-@state&-~cercano&-~lejano&-~seguro [de mí] @stop → que yo`,
  ),
  patternRule(
    {
      id: 'me-mi',
      kind: 'pronoun',
      article: 'possessives',
      reason: {
        zh: 'mi 是“我的”，放在名词前；me 是代词，放在动词前。{next} 前面应是 {to}。',
        en: '“Mi” goes before a noun and “me” before a verb. Before {next} it is {to}.',
        es: '«Mi» va ante un sustantivo, y «me», ante un verbo. Ante {next} es {to}.',
      },
    },
    `!PREP [mi] =VERB&@common !ADJ|NOUN → me
    [me] =NOUN&@core&-?VERB → mi`,
  ),
  patternRule(
    {
      id: 'owner-pronoun',
      kind: 'pronoun',
      article: 'possessives',
      reason: {
        zh: '汉语可以说“我妈妈”，西班牙语的 {next} 前面却要用物主形容词：{from} 应改为 {to}。',
        en: 'To say whose {next}, use the possessive: {to}, not {from}.',
        es: 'Para decir de quién es {next} se usa el posesivo: {to}, no {from}.',
      },
    },
    `EDGE [yo] =NOUN&@core&-@time ADJ* es|son|está|tiene → mi
    EDGE [ella] =NOUN&@core&-@time ADJ* es|son|está|tiene → su
    EDGE [él] =NOUN&@f&@kin VERB → su
    EDGE [él] =NOUN&@core&@f&-@time ADJ* es|son|está|tiene → su`,
  ),
  patternRule(
    {
      id: 'pronoun-cluster',
      kind: 'pronoun',
      reason: {
        zh: '两个代词连用时 se 在最前，le、les 遇到 lo、la 也要变成 se：{from} 应改为 {to}。',
        en: '“Se” comes first, and “le” or “les” becomes “se” before “lo” or “la”: {to}, not {from}.',
        es: '«Se» va primero, y «le» o «les» pasa a «se» ante «lo» o «la»: {to}, no {from}.',
      },
    },
    `[le|les lo|la|los|las] VERB → se $2
    [me|te|le|nos se] VERB → se $1`,
  ),
  patternRule(
    {
      id: 'pronoun-before-verb',
      kind: 'pronoun',
      reason: {
        zh: '宾格、与格代词要紧挨着放在变位动词前面：{from} 应改为 {to}。',
        en: 'An object pronoun goes right before the conjugated verb: {to}, not {from}.',
        es: 'El pronombre átono va justo delante del verbo conjugado: {to}, no {from}.',
      },
    },
    `[he|has|ha|hemos|han lo|la|le|me|te|se|nos] ?PART → $2 $1
    [VERB&@indicative&@first lo|le|te|les] @stop|todos → $2 $1
    [me|te|le|nos|les no] VERB → no $1
    [~estar&VERB me|te|le|nos|se|lo] =GER → $2 $1
    @subject|NAME|@person @aside* [@personObject&VERB&-@enclitic|@telling&VERB&-@enclitic me|nos] !VERB|CLITIC|INF → $2 $1`,
  ),
  patternRule(
    {
      id: 'object-pronoun',
      kind: 'pronoun',
      article: 'direct-object-pronouns',
      reason: {
        zh: '{2} 是主格代词，不能作宾语；要用宾格代词，并放在动词前：{to}。',
        en: '{2} is a subject pronoun. The object has its own, before the verb: {to}.',
        es: '{2} es pronombre de sujeto; el objeto tiene el suyo, delante del verbo: {to}.',
      },
    },
    `!CLITIC [@personObject&@first&-@third|quiero ella] @pause|mucho|en → la $1
    !CLITIC [@personObject&@first&-@third|quiero él] @pause|mucho|en → lo $1
    !CLITIC [@personObject&@first&-@third|quiero tú] @pause|mucho|en → te $1`,
  ),
  patternRule(
    {
      id: 'needless-pronoun',
      kind: 'pronoun',
      article: 'gustar',
      reason: {
        zh: '{cue} 的用法与 gustar 不同：人就是主语，不需要 {from}。',
        en: '{cue} does not work like “gustar”: the person is its subject, so leave out {from}.',
        es: '{cue} no funciona como «gustar»: la persona es el sujeto y sobra {from}.',
      },
    },
    '[me] amo|odio|adoro|prefiero|disfruto INF|@possessive|NOUN|~el → ∅',
  ),
  patternRule(
    {
      id: 'indirect-pronoun',
      kind: 'pronoun',
      article: 'indirect-object-pronouns',
      reason: {
        zh: '说话的对象是 {cue} 的间接宾语，不论男女都用 {to}，不用 {from}。',
        en: 'The listener is the indirect object of {cue}: {to} for either sex, not {from}.',
        es: 'Quien escucha es objeto indirecto de {cue}: {to} para ambos sexos, no {from}.',
      },
    },
    '!CLITIC [la] ~decir&VERB|~preguntar&VERB que|si → le',
  ),
  patternRule(
    {
      id: 'which-one',
      kind: 'pronoun',
      article: 'questions',
      reason: {
        zh: '问“是哪一个、是多少”用 {to}；{from} es 问的是定义。',
        en: 'To ask which one it is, use {to}. {from} asks for a definition.',
        es: 'Para pedir un dato se usa {to}; {from} pide una definición.',
      },
    },
    `¿|EDGE [qué] es tu|su nombre|número|dirección|apellido|nacionalidad|teléfono → cuál
    ¿|EDGE [qué] es tu|su NOUN ~favorito|~preferido → cuál`,
  ),
  {
    id: 'pronoun-on-infinitive',
    kind: 'pronoun',
    reason: {
      zh: '代词不能放在原形动词前面，要连写在它后面：{from} 应改为 {to}。',
      en: 'A pronoun is attached to the end of an infinitive: {to}, not {from}.',
      es: 'El pronombre se une al final del infinitivo: {to}, no {from}.',
    },
    on: 'me|te|se|nos|le|les|lo',
    fix: ({ word, prev, next }) =>
      next.is('=INF&-@enclitic') && prev.is('PREP|@modal|@gustar')
        ? { last: next, text: attachClitics(next.word, [word]) }
        : undefined,
  },
  patternRule(
    {
      id: 'reflexive-subject',
      kind: 'pronoun',
      article: 'pronominal-verbs',
      reason: {
        zh: '自复代词要随主语变化：主语是 {prev}，{from} 应改为 {to}。',
        en: 'The reflexive pronoun changes with the subject. With {prev} it is {to}, not {from}.',
        es: 'El pronombre reflexivo cambia con el sujeto: con {prev} va {to}, no {from}.',
      },
    },
    `yo [se] @first → me
    !PREP nosotros|nosotras [se] VERB&-@third&-@they → nos
    tú [se] VERB&-@third&-@they → te`,
  ),
  {
    id: 'reflexive-person',
    kind: 'pronoun',
    article: 'pronominal-verbs',
    reason: {
      zh: '原形动词上的自复代词也要随人称变化，与 {verb} 一致：{from} 应改为 {to}。',
      en: 'The reflexive pronoun follows the person of {verb}: {to}, not {from}.',
      es: 'El pronombre reflexivo sigue la persona de {verb}: {to}, no {from}.',
    },
    on: 'INF&@enclitic',
    fix(infinitive) {
      const doer = infinitive.reading.clitics.join() === 'se' ? doerOf(infinitive) : undefined;
      return doer && { text: infinitive.lemma + doer.pronoun, names: { verb: doer.verb.word } };
    },
  },
  patternRule(
    {
      id: 'relative-que',
      kind: 'pronoun',
      article: 'relatives',
      reason: {
        zh: '紧跟在 {prev} 后面、没有逗号和前置词时，关系代词用 {to}，不用 {from}。',
        en: 'Straight after {prev}, with no comma or preposition, the relative is {to}, not {from}.',
        es: 'Justo tras {prev}, sin coma ni preposición, el relativo es {to}, no {from}.',
      },
    },
    `EDGE ~el @person [quien|quienes] → que
    !PREP un|una|unos|unas|muchas|muchos|NUM @person @degree|ADJ* [quien|quienes] → que
    alguien|personas|gente [quien|quienes] → que`,
  ),
  patternRule(
    {
      id: 'lo-as-subject',
      kind: 'pronoun',
      article: 'subject-pronouns',
      reason: {
        zh: '西班牙语没有作主语的“它”，{from} 不能作主语，直接用动词 {next} 即可。',
        en: 'Spanish has no subject “it”. Leave out {from} and begin with {next}.',
        es: '{from} no puede ser sujeto; basta con el verbo {next}.',
      },
    },
    'EDGE|porque [lo] es|fue|era|está muy|un|una|=ADJ → ∅',
  ),
];

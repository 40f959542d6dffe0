/** Articles that Spanish needs or forbids, and their contractions. */
import { patternRule } from '../patterns';
import type { Explanation, Fix, Rule } from '../rule';
import { definiteArticle } from '../syntax/inflect';
import { phraseEnd } from '../syntax/noun-phrase';
import type { Token } from '../syntax/token';

function withArticle(noun: Token): Fix | undefined {
  // A noun for either sex takes its gender from todos or todas.
  const article =
    definiteArticle(noun) ??
    (noun.prev.is('todos|todas') ? noun.prev.word.replace('tod', 'l') : undefined);
  if (article === undefined) return undefined;
  const names = { noun: noun.word, cue: noun.prev.word };
  return article === 'el' && noun.prev.is('a')
    ? { first: noun.prev, text: `al ${noun.word}`, names }
    : { text: `${article} ${noun.word}`, names };
}

const missingArticle = (
  explanation: Omit<Explanation, 'kind'>,
  on: string,
  needsOne: (noun: Token) => boolean,
): Rule => ({
  ...explanation,
  kind: 'article',
  on,
  fix: (noun) => (needsOne(noun) ? withArticle(noun) : undefined),
});

export const ARTICLE_RULES: Rule[] = [
  patternRule(
    {
      id: 'un-otro',
      kind: 'article',
      article: 'indefinite-article',
      reason: {
        zh: '{next} 前面不加不定冠词 {from}。',
        en: '{next} never takes {from} before it.',
        es: '{next} no lleva delante el artículo {from}.',
      },
    },
    `[un|una] otro|otra → ∅
    !y|NUM [un] cien !por → ∅
    ¡ qué [un|una] NOUN → ∅`,
  ),
  missingArticle(
    {
      id: 'todos-los',
      article: 'indefinites',
      reason: {
        zh: '{cue} 和名词 {noun} 之间要有定冠词：{cue} {to}。',
        en: 'The article goes between {cue} and {noun}: {to}.',
        es: 'Entre {cue} y {noun} va el artículo: {to}.',
      },
    },
    '@person&@pl|=NOUN&@pl&-partes&-lados&-modos&-formas&-maneras&-horas&-luces&-direcciones&-sitios',
    ({ prev }) => prev.is('todos|todas') && prev.prev.is('!~ser|a'),
  ),
  missingArticle(
    {
      id: 'bare-subject',
      reason: {
        zh: '名词 {noun} 作主语，即使是泛指也要带定冠词：{to}。',
        en: 'As the subject, {noun} needs its article even in a general sense: {to}.',
        es: 'Como sujeto, {noun} lleva artículo aunque sea genérico: {to}.',
      },
    },
    'vida|=NOUN&@common&-@time&-@kin&-@course&-dios|=NOUN&@core&@pl&-@time&-@course|@language&@m&@sg',
    (noun) =>
      (noun.prev.is('EDGE|porque') || (noun.prev.is('que') && noun.prev.prev.is('@believing'))) &&
      noun.next.is('!NAME') &&
      noun.is('!@partitive|miles|cientos') &&
      (phraseEnd(noun)
        .after(noun.next.next.is('aquí|allí') ? 'de|aquí|allí|@aside' : '@aside')
        .is(
          'es|son|era|eran|fue|fueron|está|están|estaba|estaban|tiene|tienen|puede|pueden|necesitan|deben|quieren',
        ) ||
        (noun.is('@mass|@thing') &&
          noun.next.is('me|nos') &&
          noun.next.next.is('~ayudar|~hacer|~permitir|~enseñar'))),
  ),
  missingArticle(
    {
      id: 'bare-place',
      reason: {
        zh: '{noun} 在 {cue} 后面表示地点，要带冠词：{to}。',
        en: 'As a place after {cue}, {noun} needs an article: {to}.',
        es: 'Como lugar tras {cue}, {noun} lleva artículo: {to}.',
      },
    },
    'NOUN&@place&@sg&-cine&-teatro&-cocina&-baño&-montaña&-ciudad&-habitación&-banco&-piscina&-hotel',
    ({ prev, word }) =>
      prev.is('a|en') &&
      prev.prev.word !== word &&
      prev.prev.is('!~convertir|~transformar') &&
      prev.prev.prev.is('!de'),
  ),
  patternRule(
    {
      id: 'fixed-article',
      kind: 'article',
      reason: {
        zh: '这里的 {from} 前面要带定冠词：{to}。',
        en: 'Here {from} needs the article: {to}.',
        es: 'Aquí {from} lleva artículo: {to}.',
      },
    },
    `!DET|PREP|NUM|ADJ [año|mes|verano|invierno|trimestre|semestre] pasado → el $1
    !DET|PREP|NUM|ADJ [semana] pasada → la $1
    !DET|PREP|NUM|ADJ [próximo] año|mes|verano|trimestre → el $1
    EDGE|CONJ|SUB|, [mayoría] de → la $1
    después|antes de [escuela] → la $1
    EDGE por|en [tarde|noche] !de|ADJ|NUM → la $1
    VERB&@activity por|en [tarde|noche] !de|ADJ → la $1
    VERB&-~dejar|NOUN|, por [mañana] @pause|CONJ → la $1
    en [mundo] → el $1
    todo [día|tiempo|año] @pause|CONJ|en|con → el $1
    toda [noche|mañana|tarde|semana|familia] @pause|CONJ|en|con → la $1
    es|fue|era [primera|última] vez → la $1
    ~tener|en|a [misma] =NOUN → la $1
    ~tener|en [mismo] =NOUN → el $1
    ~favorito es|son [=NOUN&@m&@sg&@core&-@month&-@language|@colour&@sg|@weekday] → el $1
    ~favorito es [=NOUN&@f&@sg&@core&-@stressedA&-@course] → la $1
    ~favorito es [=NOUN&@m&@pl&@core] → los $1
    ~favorito es [=NOUN&@f&@pl&@core&-@course] → las $1
    ~amar&VERB|~odiar&VERB|~adorar&VERB [=NOUN&@m&@pl&@core] → los $1
    EDGE|ahora|ya son [NUM] de la mañana|tarde|noche → las $1
    EDGE [señor|profesor] NAME es|está|tiene → el $1
    EDGE [señora|profesora] NAME es|está|tiene → la $1
    cumpleaños es [NUM] de @month → el $1
    ~nacer [NUM] de @month → el $1
    VERB&-~ser&-~llamar&-~decir|con|para|por [señor&-@capitalised] NAME → el $1
    VERB&-~ser&-~llamar&-~decir|PREP [señora&-@capitalised] NAME → la $1
    EDGE|y [señor|presidente|príncipe|doctor|profesor|rey] NAME CLITIC* VERB&@third&@past → el $1
    EDGE|y [señora|princesa|doctora|profesora|reina] NAME CLITIC* VERB&@third&@past → la $1
    durante [vacaciones] → las $1
    durante [verano|invierno|día|viaje] !y → el $1
    ~levantar|~acostar|~despertar|~empezar|~cenar a [NUM&-una&-uno&-@digits] @stop → las $1
    VERB|NOUN a [NUM&-una&-uno] de la mañana|tarde|noche → las $1
    para|con todos [que] VERB → los $1
    en [futuro|pasado] , → el $1
    !DET|PREP|NUM|ADJ [próxima] semana → la $1
    uno de [mejores] NOUN&@m → los $1
    una de [mejores] NOUN&@f → las $1
    en|por todo [mundo] @stop → el $1`,
  ),
  patternRule(
    {
      id: 'neuter-article',
      kind: 'article',
      article: 'neuter-lo',
      reason: {
        zh: '{next} 在这里不指某个名词，而是泛指“……的事”，要用中性冠词 {to}。',
        en: '{next} stands for no particular noun here, so its article is the neuter {to}.',
        es: '{next} no se refiere aquí a ningún sustantivo, así que lleva el neutro {to}.',
      },
    },
    `~pensar|~decir|~opinar [el] mismo @stop → lo
    EDGE [el] más* importante|bueno|malo es que|INF → lo`,
  ),
  patternRule(
    {
      id: 'doubled-word',
      kind: 'article',
      reason: {
        zh: '{from} 里有重复的成分，写 {to} 就够了。',
        en: '{from} says the same thing twice. {to} is enough.',
        es: 'En {from} hay una repetición; basta con {to}.',
      },
    },
    `[al el] NOUN → al
    [del el] NOUN → del
    [al la|los|las|un|una|mi|su|mis|sus] NOUN → a $2
    [del la|los|las|un|una|mi|su|mis|sus] NOUN → de $2
    [el|la|los|las mi|mis|tu|tus|su|sus] NOUN → $2`,
  ),
];

/** Tried after agreement, which may leave an el beside a or de. */
export const CONTRACTION = patternRule(
  {
    id: 'contraction',
    kind: 'contraction',
    reason: {
      zh: '{from} 必须缩合成 {to}。',
      en: '{from} always contracts to {to}.',
      es: '{from} se contrae siempre en {to}.',
    },
  },
  `[a el&-@capitalised] !PUNCT|EDGE → al
    [de el&-@capitalised] !PUNCT|EDGE → del`,
);

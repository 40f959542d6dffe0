/** Singular nouns left with no article, as Chinese leaves them. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { definiteArticle } from '../syntax/inflect';
import type { Token } from '../syntax/token';

function needsIndefinite(noun: Token): boolean {
  const adjective = noun.after('muy');
  if (adjective.is('!ADJ&-@linking')) return false;
  // Hijo único and profesor titular name a status, which takes no article.
  const isDescribed = noun.next.is('muy') || adjective.is('@praising');
  return (
    isDescribed &&
    noun.prev.is(
      noun.is('@person') ? 'es|soy|eres|era' : 'es|era|fue|~ver|~leer|~comprar|~visitar|~tener|hay',
    ) &&
    noun.prev.prev.is('!no')
  );
}

export const BARE_NOUN_RULES: Rule[] = [
  {
    id: 'bare-count-noun',
    kind: 'article',
    article: 'indefinite-article',
    reason: {
      zh: '单数可数名词 {from} 带有形容词时，前面要加不定冠词：{to}。',
      en: 'A singular noun that can be counted, such as {from}, needs an article here: {to}.',
      es: 'Un sustantivo contable en singular, como {from}, lleva aquí artículo: {to}.',
    },
    on: 'NOUN&@countable&@sg|NOUN&@place&@sg|chico|chica|experiencia',
    fix: (noun) =>
      needsIndefinite(noun)
        ? { text: `${noun.gender === 'f' ? 'una' : 'un'} ${noun.word}` }
        : undefined,
  },
  {
    id: 'bare-superlative',
    kind: 'article',
    article: 'superlative',
    reason: {
      zh: '表示“最……的”要带定冠词：{from} 应改为 {to}。',
      en: 'A superlative takes the definite article: {to}, not {from}.',
      es: 'El superlativo lleva artículo determinado: {to}, no {from}.',
    },
    on: 'es|era|fue|soy|eres',
    fix({ next: first }) {
      const noun = first.is('mejor|peor') ? first.next : first;
      const rest = noun === first ? noun.next.after('ADJ') : noun.next;
      const isSuperlative =
        noun.is('NOUN&@countable|NOUN&@person|día|momento|parte|experiencia|cosa') &&
        (noun !== first || (noun.next.is('más') && rest !== noun.next.next)) &&
        (rest.is('de|del') || (rest.is('en') && rest.next.is('@possessive'))) &&
        rest.after('!que').is('EDGE') &&
        rest.next.is('!lo');
      const article = isSuperlative ? definiteArticle(noun) : undefined;
      return article === undefined
        ? undefined
        : { first, last: first, text: `${article} ${first.word}` };
    },
  },
  patternRule(
    {
      id: 'bare-unique',
      kind: 'article',
      reason: {
        zh: '{from} 在这里指确定的那一个，前面要带定冠词：{to}。',
        en: '{from} points to one known thing here, so it needs the article: {to}.',
        es: '{from} señala aquí algo único y lleva artículo: {to}.',
      },
    },
    `en|desde [norte|sur|oeste|centro|noreste|sureste|noroeste|suroeste] de|del NAME|DET|país → el $1
    en|durante|desde [primer|segundo|último] día|año|semestre|trimestre ,|VERB|CLITIC → el $1
    en|durante|desde [primera|segunda|última] semana|noche → la $1
    ~abrir|~cerrar [puerta|ventana] @pause|CONJ|de|del → la $1
    ~lavar|~cepillar [dientes] → los $1
    ~lavar [manos] → las $1
    ~resolver|~solucionar [problema] → el $1`,
  ),
];

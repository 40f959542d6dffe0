/** Opening marks, Chinese marks and the few commas that are not a matter of taste. */
import { patternRule } from '../patterns';
import type { Fix, Rule } from '../rule';
import { follows, sentenceStart } from '../syntax/clause';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';

// prettier-ignore
const SPANISH_MARKS = new Map([
  ['，', ','], ['、', ','], ['。', '.'], ['．', '.'], ['！', '!'], ['？', '?'], ['：', ':'], ['；', ';'],
  ['（', '('], ['）', ')'], ['《', '«'], ['》', '»'], ['「', '«'], ['」', '»'],
]);

/** A Chinese mark has its space built in, so the Spanish one needs a space beside it. */
function spanishMark(mark: Token): Fix | undefined {
  const text = SPANISH_MARKS.get(mark.word);
  const { prev, next } = mark;
  if (text === undefined || prev.is('FOREIGN') || next.is('FOREIGN')) return undefined;
  if ('(«'.includes(text)) {
    return mark.gap === '' && prev.is('!EDGE')
      ? { first: prev, text: `${prev.text} ${text}`, names: { from: mark.text, to: text } }
      : { text };
  }
  const needsSpace = next.gap === '' && next.is('-PUNCT&-EDGE|¿|¡|“');
  return needsSpace
    ? { last: next, text: `${text} ${next.text}`, names: { from: mark.text, to: text } }
    : { text };
}

function openingMark(closing: Token): Fix | undefined {
  const mark = closing.is('?') ? '¿' : '¡';
  const tokens = span(sentenceStart(closing), closing.prev);
  if (closing.prev.is('EDGE') || tokens.some((token) => token.is('¿|¡|?|!'))) return undefined;
  const quotes = tokens.filter((token) => token.is('@quote'));
  const opener =
    quotes.length % 2 === 1 ? quotes.at(-1) : tokens.filter((token) => token.is(':')).at(-1);
  const asking = tokens.find(
    (token) => token.prev.is(',') && token.prev.after('PREP').is('@question'),
  );
  const tag =
    closing.prev.is('no|verdad') && closing.prev.prev.is(',') && mark === '¿'
      ? closing.prev
      : undefined;
  const first = tag ?? asking ?? opener?.next ?? tokens.find((token) => token.is('!PUNCT'));
  if (
    first === undefined ||
    first === closing ||
    (closing.prev.is('NAME') && closing.next.is('!EDGE|PUNCT'))
  )
    return undefined;
  return {
    first,
    last: first,
    text: mark + first.text,
    names: { mark, closing: closing.text, from: first.text },
  };
}

/** Whether a word follows a mark with no space between. Not so in EE.UU., Node.js or :D. */
function runsOn({ word, prev, next }: Token): boolean {
  if (next.gap !== '') return false;
  return word === '.'
    ? /\p{Ll}{2}$/u.test(prev.text) && /^(?:\p{Lu}\p{Ll}|[¿¡])/u.test(next.text)
    : next.is('¿|¡|y|o|a') || /^\p{Script=Latin}{2}/u.test(next.text);
}

function spacedMark(mark: Token): Fix | undefined {
  const { prev, next } = mark;
  const lacksSpace = runsOn(mark);
  const isDetached = mark.gap === ' ' && (lacksSpace || next.gap !== '' || next.is('EDGE'));
  if (prev.is('EDGE|PUNCT|FOREIGN') || (!lacksSpace && !isDetached)) return undefined;
  return {
    first: isDetached ? prev : mark,
    last: lacksSpace ? next : mark,
    text: (isDetached ? prev.text : '') + mark.text + (lacksSpace ? ` ${next.text}` : ''),
    names: { mark: mark.text, prev: prev.text },
  };
}

export const CHINESE_MARKS: Rule = {
  id: 'chinese-mark',
  kind: 'punctuation',
  reason: {
    zh: '“{from}”是中文标点。西班牙语要用半角的“{to}”。',
    en: '{from} is a Chinese mark. Spanish uses {to}.',
    es: '{from} es un signo chino; en español se usa {to}.',
  },
  on: 'PUNCT',
  fix: spanishMark,
};

export const PUNCTUATION_RULES: Rule[] = [
  {
    id: 'opening-mark',
    kind: 'punctuation',
    reason: {
      zh: '问号和感叹号要成对使用：句末有“{closing}”，{from} 前面就要加“{mark}”。',
      en: 'What ends with {closing} opens with {mark}: put it before {from}.',
      es: 'Lo que se cierra con {closing} se abre con {mark}: ponlo delante de {from}.',
    },
    on: '?|!',
    fix: openingMark,
  },
  {
    id: 'comma-before-pero',
    kind: 'punctuation',
    reason: {
      zh: 'pero 连接两个分句时，前面要加逗号：{from} 后面少了逗号。',
      en: 'A comma goes before “pero” when it joins two clauses: add one after {from}.',
      es: 'Se escribe coma ante «pero» cuando une dos oraciones: falta tras {from}.',
    },
    on: 'pero&CONJ',
    fix(pero) {
      const { prev } = pero;
      const joinsClauses =
        pero.before('!VERB|@stop|¿|¡').is('VERB') &&
        !(follows(pero, 'que') && !follows(pero.before('!que'), 'VERB')) &&
        (pero.after('!VERB|@pause|SUB').is('VERB|cuando|si|porque|como') ||
          pero.next.is('no|también|solo'));
      const isContrast = prev.is('ADJ|PART|ADV') && pero.after('ADV').is('ADJ|PART');
      return joinsClauses && !isContrast && prev.is('!PUNCT|muy')
        ? { first: prev, last: prev, text: `${prev.text},` }
        : undefined;
    },
  },
  patternRule(
    {
      id: 'comma-in-list',
      kind: 'punctuation',
      reason: {
        zh: '列举时，最后一项前面的 {next} 之前不加逗号。',
        en: 'No comma goes before the {next} that closes a list.',
        es: 'No se escribe coma ante la {next} que cierra una enumeración.',
      },
    },
    `ADJ , @degree* ADJ [,] y|e|o @degree* ADJ @stop → ∅
    NOUN , DET* NOUN [,] y|e|o DET* NOUN @stop → ∅
    NAME , NAME [,] y|e|o NAME @stop → ∅
    INF , INF [,] y|e|o INF @stop → ∅
    NOUN ADJ* , DET* NOUN ADJ* [,] y|e|o DET* NOUN ADJ* @stop → ∅
    INF DET|NOUN|PREP|ADJ* , INF DET|NOUN|PREP|ADJ* [,] y|e|o INF !VERB|@pause* @stop → ∅`,
  ),
  patternRule(
    {
      id: 'stray-comma',
      kind: 'punctuation',
      reason: {
        zh: '主语和动词 {next} 之间不加逗号。',
        en: 'No comma goes between the subject and its verb, {next}.',
        es: 'No se escribe coma entre el sujeto y su verbo, {next}.',
      },
    },
    `EDGE @definite NOUN&-@time ADJ* [,] es|son|era|fue|tiene|está !PUNCT* . → ∅`,
  ),
  patternRule(
    {
      id: 'connector-comma',
      kind: 'punctuation',
      article: 'connectors',
      reason: {
        zh: '句首的连接语 {from} 后面要加逗号。',
        en: 'A comma follows {from} at the start of a sentence.',
        es: 'Tras el conector {from} se escribe coma.',
      },
    },
    `EDGE [sin embargo] !PUNCT|EDGE → $1 $2,
    EDGE [por ejemplo|último|desgracia] !PUNCT|EDGE|para → $1 $2,
    EDGE [en conclusión|resumen|cambio] !PUNCT|EDGE|de → $1 $2,
    EDGE [además] !PUNCT|EDGE|de|del → $1,
    EDGE [por otro|otra lado|parte] DET|@subject → $1 $2 $3,
    EDGE [por lo tanto] !PUNCT|EDGE|que → $1 $2 $3,
    EDGE [de hecho] !PUNCT|EDGE → $1 $2,
    EDGE [hola] NAME|me|soy|mi → $1,`,
  ),
  {
    id: 'mark-spacing',
    kind: 'punctuation',
    reason: {
      zh: '“{mark}”要紧跟在 {prev} 后面，与下一个词之间空一格。',
      en: '{mark} goes right after {prev}, with a space before the next word.',
      es: '{mark} va pegado a {prev} y separado de la palabra siguiente.',
    },
    on: ',|.|;|:|?|!',
    fix: spacedMark,
  },
];

/** What is correct, but not how a native speaker would put it. */
import { patternRule } from '../patterns';
import type { Rule } from '../rule';
import { sentenceStart } from '../syntax/clause';
import { span } from '../syntax/token';
import type { Token } from '../syntax/token';

/** Whether yo adds nothing: its verb shows the person, and it is set against nobody else. */
function isNeedless(pronoun: Token): boolean {
  const verb = pronoun.after('CLITIC|no');
  if (verb.is('!@first&-@third') || pronoun.prev.is('!EDGE|porque|cuando|y|pero|,')) return false;
  const tokens = span(sentenceStart(pronoun));
  if (tokens.some((token) => token.is('@subject&-yo|~mismo|~solo|también|tampoco|sí|VERB&-@first')))
    return false;
  if (tokens.some((token) => token.is('yo') && token.start < pronoun.start)) return true;
  // With other verbs, an opening yo is often an offer: yo invito, yo lavo los platos.
  const describesSelf =
    verb.is('@stative&-~saber|~estudiar|~trabajar|~hablar') &&
    verb.next.is('!@pause') &&
    !(verb.is('soy') && verb.next.is('NAME'));
  return pronoun.prev.is('EDGE') && describesSelf && !tokens.some((token) => token.is(','));
}

/** Whether él would point someone out, or set him against another: él es mi tío, él canta y yo bailo. */
function isStressed(verb: Token): boolean {
  return (
    (verb.is('es|era|fue') && verb.next.is('@definite|NAME|quien')) ||
    span(sentenceStart(verb)).some(
      (token) => token.is('@subject&-él|mismo|sí') && token.prev.is('!PREP|DET'),
    )
  );
}

export const STYLE_RULES: Rule[] = [
  {
    // Never a finding by itself: it finishes the fix of an el that lacked its accent.
    id: 'needless-mended-el',
    kind: 'subjectPronoun',
    reason: {
      zh: '不强调是谁时，省去 {from}、直接用 {verb} 更地道。',
      en: 'Unless you stress who, {verb} is more natural without {from}.',
      es: 'Si no se destaca quién, {verb} suena más natural sin {from}.',
    },
    on: 'él',
    fix(pronoun) {
      const verb = pronoun.after('CLITIC|no|nunca|todavía|ya');
      const first = pronoun.prev.is('a') && pronoun.prev.typed === 'el' ? pronoun.prev : pronoun;
      const isSubject = first.prev.is('EDGE|,|y|porque') && verb.is('VERB');
      return pronoun.typed === 'el' && isSubject && !isStressed(verb)
        ? { first, text: '', names: { verb: verb.word } }
        : undefined;
    },
  },
  {
    id: 'needless-yo',
    kind: 'subjectPronoun',
    isStyle: true,
    reason: {
      zh: '{verb} 的词尾已经表明主语是“我”。不强调、不对比时，省去 {from} 更地道。',
      en: '{verb} already shows who. Unless you mean a contrast, it is more natural without {from}.',
      es: '{verb} ya indica la persona; si no hay contraste, suena más natural sin {from}.',
    },
    on: 'yo',
    fix: (pronoun) =>
      isNeedless(pronoun)
        ? { text: '', names: { verb: pronoun.after('CLITIC|no').word } }
        : undefined,
  },
  patternRule(
    {
      id: 'own-body',
      kind: 'article',
      article: 'possessives',
      isStyle: true,
      reason: {
        zh: '代词已经说明是谁的 {next}，用定冠词 {to} 比 {from} 更地道。',
        en: 'The pronoun already says whose {next} it is, so {to} is more natural than {from}.',
        es: 'El pronombre ya dice de quién es {next}; {to} suena más natural que {from}.',
      },
    },
    `me ~doler|~lavar [mi] NOUN&@f&@body → la
    me ~doler|~lavar [mi] NOUN&@m&@body → el
    me ~doler|~lavar [mis] NOUN&@f&@body → las
    me ~doler|~lavar [mis] NOUN&@m&@body → los`,
  ),
  patternRule(
    {
      id: 'profession-article',
      kind: 'article',
      article: 'indefinite-article',
      isStyle: true,
      reason: {
        zh: '只说明职业或身份时，{next} 前面一般不加 {from}。',
        en: 'To say only what someone does, {next} usually goes without {from}.',
        es: 'Para decir solo la profesión, {next} suele ir sin {from}.',
      },
    },
    '~ser&@verbal [un|una] @profession&-~artista&-~maestro&-~jugador .|EDGE|y → ∅',
  ),
];

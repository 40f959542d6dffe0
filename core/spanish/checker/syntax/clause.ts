/** Finds a verb's subject and a clause's verb, where the words leave no doubt. */
import { REFLEXIVE_PRONOUN } from '../../clitics';
import type { Person } from '../../slots';
import type { Features } from '../lexicon/reading';
import { SUBJECT_PERSONS } from '../words/grammar';
import { personsOf } from './inflect';
import { nounFeatures, phraseEnd, phraseStart } from './noun-phrase';
import { span, textOf } from './token';
import type { Token } from './token';

export interface Subject extends Features {
  first: Token;
  head: Token;
  last: Token;
  /** The persons that its verb may be in. */
  persons: Person[];
}

/** The first of the pronouns and short adverbs that lead up to a verb. */
export function verbStart(verb: Token): Token {
  return verb.before('CLITIC|@aside').next;
}

/** Whether a clause may begin at a token. After a comma, a noun may as well be an aside or in a list. */
function opensClause(first: Token): boolean {
  const before = first.before('ADV&-@relational&-@degree');
  if (before.is(','))
    return !span(sentenceStart(before), before).some((token) =>
      token.is('NOUN&-@time&-ejemplo&-embargo|NAME|PRON&-eso'),
    );
  if (before.is('que'))
    return !span(sentenceStart(before), before).some((token) =>
      token.is('más|menos|~mejor|~peor|~mayor|~menor|igual|~mismo'),
    );
  return before.is('EDGE|¡|¿|;|pero|porque|aunque|cuando|si|mientras');
}

export function sentenceStart(token: Token): Token {
  return token.before('!EDGE').next;
}

/** The noun, name or pronoun whose phrase ends at a token, back through any "de" complements. */
function phraseEndingAt(last: Token): { first: Token; head: Token } | undefined {
  const head = last.is('ADJ') ? last.before('ADJ|@degree') : last;
  if (head.is('PRON')) return { first: head, head };
  if (head.is('!NOUN|NAME')) return undefined;
  const first = phraseStart(head);
  if (first.prev.is('de|del')) return phraseEndingAt(first.prev.prev);
  return head.is('NAME') && first.is('NAME') && first.prev.is('NOUN&@person')
    ? phraseEndingAt(first.prev)
    : { first, head };
}

function simpleSubject(first: Token, head: Token, last: Token): Subject | undefined {
  if (head.is('PRON')) {
    const persons = SUBJECT_PERSONS.get(head.word);
    return persons && { first, head, last, persons, gender: head.gender, number: head.number };
  }
  if (head.is('NAME')) return { first, head, last, persons: [3, 6], gender: null, number: null };
  if (first.is('!DET') || first.is('@question')) return undefined;
  const features = nounFeatures(head);
  // The speaker may be one of them: los estudiantes somos.
  const persons: Person[] = features.number === 'sg' && head.is('!@partitive') ? [3] : [6, 4, 5];
  return {
    first,
    head,
    last,
    ...features,
    persons: features.number === 'pl' ? persons : [3, ...persons],
  };
}

/** The phrase that stands in the subject's place, just before a verb. */
export function subjectOf(verb: Token): Subject | undefined {
  const last = verbStart(verb).prev;
  const phrase = phraseEndingAt(last);
  if (phrase === undefined) return undefined;
  const { first, head } = phrase;
  if (first.prev.is('y|e')) {
    const partner = phraseEndingAt(first.prev.prev);
    if (
      partner !== undefined &&
      opensClause(partner.first) &&
      partner.first.is('!NOUN|cada') &&
      phraseEnd(partner.head).next === first.prev
    ) {
      const hasSpeaker = head.is('yo') || partner.head.is('yo');
      return {
        first: partner.first,
        head,
        last,
        persons: hasSpeaker ? [4] : [6, 5, 4],
        gender: null,
        number: 'pl',
      };
    }
    // What ends in a noun may go on with another, so only other endings show a new clause.
    const isNewClause =
      first.prev.prev.is('VERB|INF|ADV') ||
      (first.prev.prev.is('ADJ') && first.prev.prev.before('ADV').is('@copula'));
    return isNewClause ? simpleSubject(first, head, last) : undefined;
  }
  const isSubject = opensClause(first) || (head.is('@subject') && first.prev.is(',|donde|ADV'));
  return isSubject ? simpleSubject(first, head, last) : undefined;
}

export function subjectText({ first, last }: Subject): string {
  return textOf(span(first, last));
}

/** The conjugated verb of the clause that a word such as que opens, past any subject. */
export function verbAfter(opener: Token): Token | undefined {
  const verb = opener.after('CLITIC|ADV|DET|NOUN|NAME|PRON|ADJ|NUM|de|del');
  return verb.is('VERB') && !span(opener.next, verb).some((token) => token.is('@question'))
    ? verb
    : undefined;
}

/** The conjugated verbs of a token's sentence. */
export function verbsAround(token: Token): Token[] {
  return span(sentenceStart(token)).filter((each) => each.is('VERB'));
}

export function isNegated(verb: Token): boolean {
  return span(verbStart(verb).prev.is('nadie') ? verbStart(verb).prev : verbStart(verb), verb).some(
    (token) => token.is('no|nunca|tampoco|jamás|nadie'),
  );
}

export function isQuestion(token: Token): boolean {
  return span(token).some((each) => each.is('?'));
}

/** Whether nothing before the verb could make its clause a subordinate one. */
export function isMainVerb(verb: Token): boolean {
  return verb
    .before(
      '!SUB|@question|~cuanto|~cuyo|ojalá|quizá|quizás|tal|acaso|posiblemente|probablemente|seguramente',
    )
    .is('EDGE');
}

export function isReflexive(verb: Token): boolean {
  return personsOf(verb).some((person) => verb.prev.word === REFLEXIVE_PRONOUN[person]);
}

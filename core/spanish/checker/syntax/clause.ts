/** The verbs of a sentence, and the clauses that they stand in. */
import { REFLEXIVE_PRONOUN } from '../../clitics';
import { personsOf } from './inflect';
import { span } from './token';
import type { Token } from './token';

/** The first of the pronouns and short adverbs that lead up to a verb. */
export function verbStart(verb: Token): Token {
  return verb.before('CLITIC|@aside').next;
}

export function sentenceStart(token: Token): Token {
  return token.before('!EDGE').next;
}

/** Whether a word of some kind comes earlier in a token's sentence. */
export function follows(token: Token, description: string): boolean {
  return token.before(`!${description}`).is('!EDGE');
}

/** The conjugated verb of the clause that a word such as que opens, past any subject. */
export function verbAfter(opener: Token): Token | undefined {
  const subjectWords = 'CLITIC|ADV|DET|NOUN|NAME|PRON|ADJ|NUM|de|del|en';
  const next = opener.after(subjectWords);
  const verb =
    next.is('y') && (next.next.is('yo') || next.prev.is('yo')) ? next.after(subjectWords) : next;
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

/** The only other conjugated verb of a sentence with two clauses. */
export function mainVerbBeside(verb: Token): Token | undefined {
  const others = verbsAround(verb).filter((other) => other !== verb);
  return others.length === 1 ? others[0] : undefined;
}

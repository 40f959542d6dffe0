/** Finds the subject that stands before a verb, where the words leave no doubt. */
import type { Person } from '../../slots';
import type { Features } from '../lexicon/reading';
import { SUBJECT_PERSONS } from '../words/grammar';
import { follows, isMainVerb, verbStart } from './clause';
import { nounFeatures, phraseEnd, phraseStart } from './noun-phrase';
import { span, textOf } from './token';
import type { Token } from './token';

interface Phrase {
  first: Token;
  head: Token;
  last: Token;
}

export interface Subject extends Phrase, Features {
  /** The persons that its verb may be in, the likeliest first. */
  persons: Person[];
}

const UNKNOWN: Features = { gender: null, number: null };

/** The phrase that ends at a token, back through its complements: el hermano de mi amiga. */
function phraseEndingAt(last: Token): Phrase | undefined {
  const head = last.is('ADJ') ? last.before('ADJ|@degree') : last;
  if (head.is('PRON')) return { first: head, head, last };
  if (head.is('dos') && head.prev.is('los')) return { first: head.prev, head, last };
  if (head.is('!NOUN|NAME')) return undefined;
  const first = phraseStart(head);
  const isApposed = first.is('NAME') && first.prev.is('NOUN&@person');
  const isPlaced =
    first.prev.is('en') && first.prev.before('ADJ').is('NOUN&-@time|vida|vacaciones');
  if (!isApposed && !isPlaced && first.prev.is('!de|del')) return { first, head, last };
  const outer = phraseEndingAt(isApposed ? first.prev : first.prev.prev);
  return outer && { ...outer, last };
}

/** Whether the words before a comma are a clause or an opening phrase, and not the start of a list. */
function endsLeadIn(comma: Token): boolean {
  const lead = span(comma.before('!@pause').next, comma);
  return (
    lead.some((token) => token.is('VERB|@time')) || lead[0]?.is('PREP|ADV|CONJ|INTERJ') === true
  );
}

function opensClause(first: Token): boolean {
  const before = first.before('ADV&-@relational&-@degree');
  if (before.is('pasado|pasada') && before.prev.is('@time') && before.prev.prev.is('@opening'))
    return true;
  if (before.is(',')) return endsLeadIn(before);
  if (before.is('que'))
    return (
      before.prev.is('!yo') && !follows(before, 'más|menos|~mejor|~peor|~mayor|~menor|igual|~mismo')
    );
  return (
    before.is('EDGE|¡|¿|(|;|pero|porque|aunque|cuando|si|mientras') ||
    (before.is('eso|@year') && before.prev.is('por|en') && before.prev.prev.is('EDGE|y|,'))
  );
}

function simpleSubject(phrase: Phrase): Subject | undefined {
  const { first, head } = phrase;
  if (head.is('dos|todos|ambos'))
    return { ...phrase, persons: [6, 4, 5], gender: null, number: 'pl' };
  if (head.is('nadie|alguien')) return { ...phrase, persons: [3, 4], gender: null, number: 'sg' };
  if (head.is('PRON')) {
    const persons = SUBJECT_PERSONS.get(head.word);
    return persons && { ...phrase, persons, gender: head.gender, number: head.number };
  }
  if (head.is('@givenName')) return { ...phrase, persons: [3], gender: head.gender, number: 'sg' };
  if (head.is('NAME')) return { ...phrase, persons: [3, 6], ...UNKNOWN };
  if (first.is('!DET') || first.is('@question|~tanto') || head.is('!@core')) return undefined;
  const features = nounFeatures(head);
  // The speaker may be one of many: los estudiantes somos.
  const plural: Person[] = features.number === 'sg' && head.is('!@partitive') ? [] : [6, 4, 5];
  return { ...phrase, ...features, persons: features.number === 'pl' ? plural : [3, ...plural] };
}

/** After y, a phrase is the second half of a subject, or else the subject of a new clause. */
function subjectAfterAnd(phrase: Phrase, and: Token): Subject | undefined {
  const partner = phraseEndingAt(and.prev);
  const isPair =
    partner?.first.is('!NOUN|cada') === true &&
    partner.head.is('!?VERB&-@core') &&
    phrase.first.is('DET|PRON|NAME|@person') &&
    phraseEnd(partner.head).next === and &&
    opensClause(partner.first) &&
    !(partner.first.prev.is(',') && follows(partner.first, 'VERB') && phrase.head.is('!yo'));
  if (isPair) {
    // With one determiner, both nouns may name one person: mi amigo y vecino.
    if (phrase.first.is('NOUN&-@kin&@sg')) return undefined;
    const hasSpeaker = phrase.head.is('yo') || partner.head.is('yo');
    return {
      ...phrase,
      first: partner.first,
      persons: hasSpeaker ? [4] : [6, 5, 4],
      gender: null,
      number: 'pl',
    };
  }
  const verb = and.before(',').next.before('!VERB|SUB|CONJ|PUNCT');
  const isNewClause = verb.is('VERB') && (isMainVerb(verb) || and.prev.is('ADJ|,'));
  return isNewClause ? simpleSubject(phrase) : undefined;
}

export function subjectOf(verb: Token): Subject | undefined {
  const phrase = phraseEndingAt(verbStart(verb).prev);
  if (phrase === undefined) return undefined;
  const { first, head } = phrase;
  if (first.prev.is('y|e')) return subjectAfterAnd(phrase, first.prev);
  const isSubject =
    opensClause(first) || (head.is('@subject') && first.prev.is(',|donde|ADV&-@degree'));
  return isSubject ? simpleSubject(phrase) : undefined;
}

/** The noun that a relative que just before a verb stands for, when no other noun could be meant. */
export function antecedentOf(verb: Token): Token | undefined {
  const que = verbStart(verb).before('más');
  const noun = que.before('ADJ');
  const isSure =
    que.is('que') &&
    noun.is('NOUN&@core&-@time') &&
    phraseStart(noun).prev.is('EDGE|~tener|~haber|~comprar|~ser');
  return isSure ? noun : undefined;
}

export function subjectText({ first, last }: Subject): string {
  return textOf(span(first, last));
}

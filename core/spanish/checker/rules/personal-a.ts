/** The a before a direct object that is a person, and only there. */
import { patternRule } from '../patterns';
import type { Fix, Rule } from '../rule';
import { verbStart } from '../syntax/clause';
import { subjectOf } from '../syntax/subject';
import { personsOf } from '../syntax/inflect';
import { headFrom, isHuman } from '../syntax/noun-phrase';
import type { Token } from '../syntax/token';

/** Whether what follows the verb cannot be its subject: ayer llamó tu madre. */
function hasOtherSubject(verb: Token, object: Token): boolean {
  if (verb.is('@enclitic')) return false;
  if (verb.is('!VERB')) {
    const governor = verb.before('a|que|de');
    if (verb.is('PART') && governor.is('!~haber')) return false;
    return governor.is('VERB&-@liking&-~ser')
      ? hasOtherSubject(governor, object) ||
          (verbStart(governor).prev.is('EDGE|CONJ') && governor.prev.is('!CLITIC'))
      : governor.is('!al');
  }
  if (verb.prev.is('CLITIC')) return false;
  return (
    !personsOf(verb).includes(object.is('@pl') ? 6 : 3) ||
    subjectOf(verb)?.head.is('PRON|NAME|@person') === true
  );
}

function missingA(verb: Token): Fix | undefined {
  const first = verb.after(verb.is('~echar') ? 'de|menos|mucho' : 'mucho&-DET|también|siempre');
  if (verb.is('~echar') && first.prev.is('!menos')) return undefined;
  const object = first.is('NAME|PRON') ? first : headFrom(first);
  if (object === undefined || !hasOtherSubject(verb, object)) return undefined;
  const isFullName =
    object.next.is('NAME&-@placeName&-@english') &&
    object.is(
      '!@placeName|@english|san|santa|nueva|los|las|el|la|estados|costa|puerto|buenos|hong',
    );
  const isKnown = first.is('@definite') || (first.is('~todo') && first.next.is('@definite'));
  const needsA = object.is('NOUN')
    ? isHuman(object) &&
      (isKnown
        ? verb.is('@personObject') || first.is('@possessive')
        : verb.is(
            '@onlyPersonObject|~visitar|~amar|~apoyar|~admirar|~respetar|~inspirar|~conocer&@preterite',
          ) && first.is('DET'))
    : object.is('NAME')
      ? verb.is('@onlyPersonObject') ||
        (object.is('@givenName') && verb.is('@personObject&-~llamar')) ||
        (isFullName && verb.is('admiro|respeto|llamé'))
      : object.is('alguien|nadie') ||
        (object.is('otros|otras|todos') &&
          verb.is('@onlyPersonObject|~amar|~respetar|~inspirar|~apoyar') &&
          verb.is('!@we'));
  if (!needsA || (verb.is('~esperar') && object.is('~hijo|~bebé'))) return undefined;
  return {
    first,
    last: first,
    text: first.is('el') ? 'al' : `a ${first.plain}`,
    names: { verb: verb.lemma, object: object.plain },
  };
}

export const PERSONAL_A_RULES: Rule[] = [
  {
    id: 'missing-personal-a',
    kind: 'personalA',
    reason: {
      zh: '{verb} 的直接宾语 {object} 指人，前面要加前置词 a。',
      en: 'The object of {verb}, {object}, is a person, so it takes “a”.',
      es: 'El objeto directo de {verb}, {object}, es de persona y lleva «a».',
    },
    on: '@personObject&@verbal|@definiteObject&@verbal',
    fix: missingA,
  },
  patternRule(
    {
      id: 'needless-personal-a',
      kind: 'personalA',
      reason: {
        zh: '只有指特定的人的直接宾语才加 a，{cue} 后面这里不用。',
        en: 'Only an object that is a particular person takes “a”, so {cue} needs none here.',
        es: 'Solo lleva «a» el objeto que es una persona determinada; aquí {cue} va sin ella.',
      },
    },
    `!CLITIC @thingObject&@verbal&-@enclitic&-ven&-ve [a] DET* @thing|@place&-@institution → ∅
    !CLITIC @thingObject&@verbal&-@enclitic&-ven&-ve [al] @thing|@place&-@institution → el
    ~visitar|~explorar [a] @placeName → ∅
    hay [a] muchos|muchas|NUM @person → ∅`,
  ),
];

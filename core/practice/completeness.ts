/** Tells a sentence from a fragment. In doubt it is a sentence. */
import { list } from '../spanish/checker/words/list';
import { isFiniteSlot } from '../spanish/slots';
import { canFill, isSurelyConjugated } from './words';
import type { Word } from './words';

/** Words that something must follow. */
const DANGLING = list(`el la los las un al del mi mis tu tus su sus a de en con por sin desde hasta
  hacia y e o u ni pero que porque aunque cuando muy tan me te se le les nos`);
/** A clause that one of these opens needs a main clause. */
const SUBORDINATING = list('cuando aunque porque mientras si');
/** Words that make a whole utterance with no verb: anywhere in it, and at its start. */
const FORMULAS = list(`qué cuánto cuánta cuántos cuántas gracias hola adiós enhorabuena felicidades
  bienvenido bienvenida bienvenidos bienvenidas`);
const FORMULA_OPENERS = list('encantado encantada cuidado perdón prohibido sí');
const GREETING =
  /^(?:buen[oa]?s? (?:días?|tardes|noches|suerte|viaje|provecho|fin)|feli(?:z|ces)|hasta (?:luego|pronto|mañana))(?: |$)/;
/** From this length on, a text that starts like a noun phrase (cambio de…) seldom is only that. */
const LONG_PHRASE = 6;

/** The tagger takes trabajo for a noun unless it must not, and a sentence's only verb often is such a word. */
export function mayBeMainVerb(word: Word, place: number, words: Word[]): boolean {
  if (isSurelyConjugated(word) || (word.slot !== null && isFiniteSlot(word.slot))) return true;
  const common = { ...word, readings: word.readings.filter(({ lemma }) => lemma.band !== null) };
  if (!canFill(common, isFiniteSlot)) return false;
  if (word.pos === 'verb') return true;
  const [before, next] = [words[place - 1], words[place + 1]];
  const followsNounMarker =
    before?.marks === '' &&
    ['determiner', 'preposition', 'numeral'].includes(before.pos) &&
    before.spelling !== 'poco';
  if (next === undefined || followsNounMarker) return false;
  if (word.pos === 'preposition') return next.pos === 'preposition' || word.spelling === 'bajo';
  const isModified = next.pos === 'adjective' || ['de', 'del', 'y'].includes(next.spelling);
  const mayBeAdverb = next.readings.some(({ lemma }) => lemma.pos === 'adverb');
  return !isModified || mayBeAdverb || words.length >= LONG_PHRASE;
}

/** Greetings, orders and exclamations: para mí, un café; ¡a la cama! */
function isFormula(words: Word[]): boolean {
  const [first, second] = words;
  if (first === undefined || second === undefined) return false;
  const isOrder = first.pos === 'preposition' && second.marks === ',';
  const isCall =
    words.some(({ marks }) => marks.includes('!')) &&
    first.pos !== 'determiner' &&
    first.pos !== 'verb';
  return (
    isOrder ||
    isCall ||
    GREETING.test(`${first.spelling} ${second.spelling}`) ||
    FORMULA_OPENERS.has(first.spelling) ||
    words.some(
      ({ spelling, pos }, place) =>
        FORMULAS.has(spelling) ||
        pos === 'interjection' ||
        (spelling === 'favor' && words[place - 1]?.spelling === 'por'),
    )
  );
}

export function isFragment(words: Word[]): boolean {
  const [first, last] = [words[0], words.at(-1)];
  if (first === undefined || last === undefined) return true;
  // After an article it is a word that is being talked about: empieza por una a.
  if (DANGLING.has(last.text) && words.at(-2)?.pos !== 'determiner' && !/[»”"]/.test(last.marks))
    return true;
  const lacksPredicate =
    last.lemma === 'ser' && words.length <= 3 && first.pos === 'determiner' && last.marks === '.';
  if (lacksPredicate) return true;
  const needsMainClause =
    SUBORDINATING.has(first.spelling) && !words.some(({ marks }) => /[,?!]/.test(marks));
  return words.filter(mayBeMainVerb).length < (needsMainClause ? 2 : 1) && !isFormula(words);
}

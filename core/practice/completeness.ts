/** Tells a sentence from a fragment. In doubt it is a sentence. */
import type { WordClass } from '../dictionary/model';
import { list } from '../spanish/checker/words/list';
import { isFiniteSlot } from '../spanish/slots';
import { canFill, isOnlyConjugated } from './words';
import type { Word } from './words';

/** Words that something must follow. */
const DANGLING = list(`el la los las un al del mi mis tu tus su sus a de en con por sin desde hasta
  hacia y e o u ni pero que porque aunque muy tan me te se le les nos`);
/** A clause that one of these opens needs a main clause. */
const SUBORDINATING = list('cuando aunque porque mientras si');
/** Words that make a whole utterance with no verb: anywhere in it, and at its start. */
const FORMULAS = list(`qué cuánto cuánta cuántos cuántas gracias hola adiós enhorabuena felicidades
  bienvenido bienvenida bienvenidos bienvenidas`);
const FORMULA_OPENERS = list('encantado encantada cuidado perdón prohibido sí');
const GREETING =
  /^(?:buen[oa]?s? (?:días?|tardes|noches|suerte|viaje|provecho|fin)|feli(?:z|ces)|hasta (?:luego|pronto|mañana))(?: |$)/;
/** From this length on, a text that starts like a noun phrase (cambio de…) seldom is only that. */
const LONG_PHRASE = 5;
const FUSED_WITH_CON = list('conmigo contigo');
const NOUN_MARKERS: WordClass[] = ['determiner', 'preposition', 'numeral'];

/** A sentence's only verb often is a word such as trabajo, which the tagger may take for a noun. */
export function mayBeMainVerb(word: Word, place: number, words: Word[]): boolean {
  const [before, next] = [words[place - 1], words[place + 1]];
  const opensWithNoun = before === undefined && word.readings[0]?.lemma.pos === 'noun';
  if (word.slot !== null && isFiniteSlot(word.slot) && !opensWithNoun) return true;
  const followsNounMarker =
    before?.marks === '' && NOUN_MARKERS.includes(before.pos) && before.spelling !== 'poco';
  if (isOnlyConjugated(word)) return word.pos === 'verb' || !followsNounMarker;
  const common = { ...word, readings: word.readings.filter(({ lemma }) => lemma.band !== null) };
  if (
    next === undefined ||
    followsNounMarker ||
    word.pos === 'determiner' ||
    !canFill(common, isFiniteSlot)
  )
    return false;
  // Correr como el viento, fuerte como un roble.
  const compares =
    place === 1 &&
    word.spelling === 'como' &&
    (before?.pos === 'verb' || before?.pos === 'adjective');
  if (compares && before.marks === '') return false;
  const mayBeAdverb = next.readings.some(({ lemma }) => lemma.pos === 'adverb');
  if (word.pos === 'preposition') {
    if (next.pos === 'preposition' || FUSED_WITH_CON.has(next.spelling)) return true;
    return word.spelling === 'bajo' && (mayBeAdverb || words.length > 3);
  }
  const isModified =
    next.pos === 'adjective' ||
    ['de', 'del'].includes(next.spelling) ||
    (next.spelling === 'y' && !canFill(words[place + 2], isFiniteSlot));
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

/** El tren que sale a las dos. */
function opensWithRelative([first, second, third]: Word[]): boolean {
  return first?.pos === 'determiner' && second?.pos === 'noun' && third?.spelling === 'que';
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
    (SUBORDINATING.has(first.spelling) || opensWithRelative(words)) &&
    !words.some(({ marks }) => /[,?!]/.test(marks));
  return words.filter(mayBeMainVerb).length < (needsMainClause ? 2 : 1) && !isFormula(words);
}

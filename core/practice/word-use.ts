/** Whether a sentence uses a word or phrase, in any of its forms. */
import { readEntry } from '../dictionary/entry';
import type { Entry } from '../dictionary/entry';
import type { Pack } from '../dictionary/pack';
import { list } from '../spanish/checker/words/list';
import { mayBeMainVerb } from './completeness';
import { canFill, readWords } from './words';
import type { Word } from './words';

/** What a dictionary writes for whatever the learner puts there. */
const PLACEHOLDERS = list('alguien algo');
/** Within a phrase these come and go: sacar una foto is also in saqué muchas fotos. */
const FREE_DETERMINERS = list('el la los las un una unos unas su sus');
/** Forms that the dictionary lists as words of their own. */
const SEPARATE_FORMS = new Map(
  Object.entries({
    a: 'al',
    de: 'del',
    el: 'al del',
    con: 'conmigo contigo consigo',
    él: 'ellos',
    ella: 'ellas',
    la: 'las',
    lo: 'los',
    le: 'les',
    ninguno: 'ningún',
    alguno: 'algún',
    cualquiera: 'cualquier',
  }).map(([word, forms]) => [word, list(forms)]),
);
/** How many words may stand between two of a phrase's: tengo mucha hambre. */
const LONGEST_GAP = { afterVerb: 4, otherwise: 1 };

/** The como of tan alto como tú is no form of comer, nor the casa of mi casa one of casar. */
function headwordsAt(word: Word, place: number, words: Word[]): string[] {
  const mayBeVerb =
    word.pos === 'verb' ||
    canFill(word, (slot) => slot === 'base' || slot.startsWith('participle')) ||
    (mayBeMainVerb(word, place, words) && !isInClauseWithVerb(place, words));
  return [
    word.spelling,
    word.lemma,
    ...word.readings.flatMap(({ lemma, via }) =>
      lemma.pos === 'verb'
        ? mayBeVerb
          ? [lemma.headword, ...(via?.clitics ?? [])]
          : []
        : lemma.headword,
    ),
  ].map((headword) => headword.toLowerCase());
}

/**
 * Whether a verb stands before the place, with no conjunction or comma since. An infinitive that
 * no other verb precedes does not count: antes de salir como algo.
 */
function isInClauseWithVerb(place: number, words: Word[]): boolean {
  const nearest = words
    .slice(0, place)
    .filter(
      ({ pos, marks, spelling }) =>
        pos === 'verb' || pos === 'conjunction' || spelling === 'que' || marks !== '',
    )
    .at(-1);
  return (
    nearest?.pos === 'verb' &&
    nearest.marks === '' &&
    !(nearest.slot === 'base' && nearest === words.find(({ pos }) => pos === 'verb'))
  );
}

/** A headword is its own lemma, while a phrase may hold any form: cruzar los dedos. */
function fits(wanted: Word, isPhrase: boolean, headwords: string[]): boolean {
  const [spelling = ''] = headwords;
  return (
    headwords.includes(wanted.spelling) ||
    (isPhrase && (headwords.includes(wanted.lemma) || spelling === `${wanted.spelling}s`)) ||
    SEPARATE_FORMS.get(wanted.spelling)?.has(spelling) === true
  );
}

function requiredWords(phrase: Word[], startsWithVerb: boolean): Word[] {
  return phrase.filter(({ spelling }, place) => {
    const isFree = FREE_DETERMINERS.has(spelling);
    if (!startsWithVerb) return !(isFree && place === 0 && phrase.length > 2);
    const leadsToPlaceholder =
      spelling === 'a' && PLACEHOLDERS.has(phrase[place + 1]?.spelling ?? '');
    return !isFree && !PLACEHOLDERS.has(spelling) && !leadsToPlaceholder;
  });
}

/** Each place where the sentence uses the target, as the words that make it up there. */
export function findUses(target: Word[], sentence: Word[]): Word[][] {
  const startsWithVerb =
    target[0]?.pos === 'verb' && /r(?:se)?(?:l[aeo]s?)?$/.test(target[0].spelling);
  const headwords = sentence.map(headwordsAt);
  const gapBefore = (place: number): number => {
    if (startsWithVerb) return LONGEST_GAP.afterVerb;
    // An article starts a phrase of its own: de un nuevo libro has no de nuevo.
    return FREE_DETERMINERS.has(sentence[place - 1]?.spelling ?? '') ? 0 : LONGEST_GAP.otherwise;
  };
  /** Extends, word by word, a match that ends at each place of the sentence. */
  const follow = (wanted: Word[]): Word[][] => {
    let matches: (Word[] | null)[] = [];
    wanted.forEach((next, step) => {
      const earlier = matches;
      matches = sentence.map((word, place) => {
        const nearestFirst = earlier
          .slice(Math.max(0, place - gapBefore(place) - 1), place)
          .reverse();
        const before = step === 0 ? [] : nearestFirst.find((match) => match !== null);
        return before !== undefined && fits(next, target.length > 1, headwords[place] ?? [])
          ? [...before, word]
          : null;
      });
    });
    return matches.filter((match) => match !== null);
  };
  const wanted = requiredWords(target, startsWithVerb);
  const inOrder = follow(wanted);
  if (inOrder.length > 0 || !startsWithVerb || wanted.at(-1)?.pos !== 'noun') return inOrder;
  // A verb's object can also come before it: ¡qué frío hace!
  return follow([...wanted.slice(1), ...wanted.slice(0, 1)]);
}

/** The words of a target, which may be given in any form: levantarse stands for levantar. */
export async function readTarget(
  packs: readonly Pack[],
  word: string,
): Promise<{ entry: Entry | null; target: Word[] }> {
  const entry = await readEntry(packs, word);
  return { entry, target: await readWords(packs, entry?.headword ?? word) };
}

/** The words that an unknown one may be a slip for. The tagger chooses among them in context. */
import { unique, uniqueBy } from '../../../collections';
import { queryPacks } from '../../../dictionary/pack';
import { suggest } from '../../../dictionary/search/suggestions';
import { slipDistance, soundKey } from '../../misspelling';
import { fold } from '../../text';
import { pairs } from '../words/list';
import type { Lexicon } from './lexicon';
import type { Reading } from './reading';

export interface Respelling extends Reading {
  /** The writer conjugated an irregular verb by the wrong rule: sabo, quieremos. */
  misconjugated: boolean;
}

const MISTAKES_SQL = 'SELECT text FROM mistake WHERE key IN (SELECT value FROM json_each(:keys))';
/** What a slip of one whole letter costs, on the scale of a word's rarity. */
const SLIP_COST = 7;
const MISCONJUGATION_DISTANCE = 0.3;
const SAME_SOUND_DISTANCE = 0.35;
const OMISSION_SHARE = 0.6;
const SMALL_SLIP_SHARE = 0.7;
/** A short word is one consonant away from many others, slang that no list has included. */
const SHORT = { letters: 5, farthest: 0.8 };
const MISSING_SPACE_COST = 6;
/** Obscenities, and the rarer of two participles. */
const NEVER_OFFERED =
  /^(?:.+scripto|put[oa]s?|mierdas?|coños?|culos?|penes?|pollas?|joder|follar)$/;

/**
 * Beyond this cost, a word that the lexicon lacks is likelier than so large a slip for so rare a
 * word. The longer a word, the less likely that another is near it by chance.
 */
function dearestFor({ length }: string): number {
  return Math.min(19, 7 + 1.15 * length);
}

/** Whether a long word has one wrong vowel, or one letter too many inside it. */
function isSmallSlip(typed: string, meant: string): boolean {
  const at = Array.from(typed).findIndex((letter, i) => letter !== meant[i]);
  if (typed.length <= SHORT.letters + 1 || at < 1 || at === typed.length - 1) return false;
  const isVowelSwap = /^[aeiou]{2}$/.test(typed.charAt(at) + meant.charAt(at));
  return [meant.slice(at), isVowelSwap && meant.slice(at + 1)].includes(typed.slice(at + 1));
}

function distanceBetween(typed: string, meant: string): number {
  if (soundKey(typed) === soundKey(meant)) return SAME_SOUND_DISTANCE;
  const distance = Math.max(
    slipDistance(typed, meant),
    slipDistance(soundKey(typed), soundKey(meant)),
  );
  // There is one way to leave a letter out or swap two, and many to put a wrong one in.
  const isOmission =
    Array.from(meant).reduce((found, letter) => found + Number(letter === typed[found]), 0) ===
    typed.length;
  const isSwap = Array.from(typed).sort().join() === Array.from(meant).sort().join();
  if (isOmission || isSwap) return distance * OMISSION_SHARE;
  return isSmallSlip(typed, meant) ? distance * SMALL_SLIP_SHARE : distance;
}

/** The key with a stem change undone that does not belong in the form: quieremos, vuelví. */
function withoutDiphthong(key: string): string[] {
  return [
    key.replace(/ie(?=[^aeiou]+[aeiou])/, 'e'),
    key.replace(/ue(?=[^aeiou]+[aeiou])/, 'o'),
    key.replace(/^jueg/, 'jug'),
  ].filter((each) => each !== key);
}

/** Endings of one conjugation that are put on a verb of another: vivemos, aprendé, corrando. */
const OTHER_ENDINGS = pairs(
  'emos:imos é:í ó:ió aste:iste aron:ieron aba:ía aban:ían ando:iendo ió:ó ieron:aron',
);

function inOtherClass(word: string, isWord: boolean): string[] {
  // Of real words, only a rare verb's subjunctive is unlikely enough to be doubted.
  return [...OTHER_ENDINGS]
    .filter(([ending]) => word.endsWith(ending) && (!isWord || ending === 'emos'))
    .map(([ending, other]) => word.slice(0, -ending.length) + other);
}

/** Two words with the space left out: lagente, provinciade. */
async function splitInTwo(lexicon: Lexicon, word: string): Promise<Respelling[]> {
  const splits = [/^(el|la|los|las|en|de|que|para|mi|muy|una?)(.{2,})$/, /^(.{4,})(de|que|con)$/]
    .map((pattern) => pattern.exec(word)?.slice(1))
    .filter((parts) => parts !== undefined);
  const entries = await lexicon.lookUp(splits.flat());
  return splits.flatMap((parts) => {
    const [first, second] = parts.map((part) => entries.get(part)?.readings[0]);
    if (first?.source !== 'core' || second?.source !== 'core' || second.tag === 'VERB') return [];
    const cost = Math.max(first.cost, second.cost) + MISSING_SPACE_COST;
    return { ...second, form: parts.join(' '), cost, misconjugated: false };
  });
}

/** Nouns that differ from a verb form in their last vowel alone: trabajo for trabaja. */
export async function findNounsNear(lexicon: Lexicon, word: string): Promise<Respelling[]> {
  const forms = ['o', 'a', 'e'].map((vowel) => word.replace(/[oae](?=s?$)/, vowel));
  return [...(await lexicon.lookUp(forms)).values()]
    .flatMap(({ readings }) => readings)
    .filter(({ tag, source }) => tag === 'NOUN' && source === 'core')
    .map((noun) => ({ ...noun, misconjugated: false }));
}

const endsStressed = (word: string): boolean => /[áéíó]s?$/.test(word);

/** A rare word that does exist is only tried as a common verb, wrongly conjugated: rompido. */
export async function findRespellings(lexicon: Lexicon, word: string): Promise<Respelling[]> {
  const { core } = lexicon;
  const key = fold(word);
  const isWord = ((await lexicon.lookUp([word])).get(word)?.readings.length ?? 0) > 0;
  const undone = isWord ? [] : withoutDiphthong(key);
  const mistakes = await queryPacks<{ text: string }>(core, 'words', MISTAKES_SQL, {
    keys: JSON.stringify([key, ...undone]),
  });
  const commonVerbs = async (keys: string[]): Promise<Reading[]> =>
    [...(await lexicon.lookUp(keys)).values()]
      .flatMap(({ readings, variants }) => [...readings, ...variants])
      .filter(({ source, formAt }) => source === 'core' && formAt('gerund') !== undefined);
  const mended = [
    ...(await commonVerbs(undone)).filter(({ formAt }) =>
      /ie|ue/.test(formAt('indicative.present/3') ?? ''),
    ),
    ...(await commonVerbs(inOtherClass(word, isWord))),
  ].filter(({ form }) => endsStressed(form) === endsStressed(word));
  const conjugated = new Set([
    ...mistakes.map(({ text }) => text),
    ...mended.map(({ form }) => form),
  ]);
  const near = isWord ? [] : await suggest(core, word);
  const forms = unique([...conjugated, ...near].map((form) => form.toLowerCase()));
  const entries = await lexicon.lookUp(forms);
  const respellings = forms.flatMap((form) => {
    const misconjugated = conjugated.has(form);
    const distance = misconjugated ? MISCONJUGATION_DISTANCE : distanceBetween(key, fold(form));
    if (key.length <= SHORT.letters && distance > SHORT.farthest) return [];
    if (fold(form) === key || NEVER_OFFERED.test(form)) return [];
    // One who stresses the last letter is seldom wrong about that.
    const movesStress = endsStressed(word) && !endsStressed(form) && !misconjugated;
    const cost = SLIP_COST * distance + (movesStress ? 3 : 0);
    return (entries.get(form)?.readings ?? [])
      .filter(({ source, tag }) => source === 'core' && !(misconjugated && tag === 'NOUN'))
      .map((reading) => ({ ...reading, cost: reading.cost + cost, misconjugated }));
  });
  if (!isWord) respellings.push(...(await splitInTwo(lexicon, word)));
  return uniqueBy(
    respellings.filter(({ cost, misconjugated }) => cost <= dearestFor(key) || misconjugated),
    ({ form, lemma, tag }) => [form, lemma, tag].join(),
  );
}

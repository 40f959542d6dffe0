/** The words that an unknown one may be a slip for. The tagger chooses among them in context. */
import { unique, uniqueBy } from '../../../collections';
import { CORE_PACK, queryPacks } from '../../../dictionary/pack';
import { suggest } from '../../../dictionary/search/suggestions';
import { slipDistance, soundKey } from '../../misspelling';
import { fold } from '../../text';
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
/** Beyond this, a word that the lexicon lacks is likelier than so large a slip for so rare a word. */
const DEAREST = 16;

/** The longer a word, the less likely that a near one is near by chance. */
function farthestFor(key: string): number {
  if (key.length <= 4) return 0.75;
  return key.length <= 7 ? 1.15 : 1.5;
}

function distanceBetween(typed: string, meant: string): number {
  if (soundKey(typed) === soundKey(meant)) return SAME_SOUND_DISTANCE;
  const distance = Math.max(
    slipDistance(typed, meant),
    slipDistance(soundKey(typed), soundKey(meant)),
  );
  // There is one way to leave a letter out, and many to put a wrong one in.
  const isOmission =
    Array.from(meant).reduce((found, letter) => found + Number(letter === typed[found]), 0) ===
    typed.length;
  return isOmission ? distance * OMISSION_SHARE : distance;
}

/** The key with a stem change undone that does not belong in the form: quieremos, vuelví. */
function withoutDiphthong(key: string): string[] {
  return [
    key.replace(/ie(?=[^aeiou]+[aeiou])/, 'e'),
    key.replace(/ue(?=[^aeiou]+[aeiou])/, 'o'),
    key.replace(/^jueg/, 'jug'),
  ].filter((each) => each !== key);
}

export async function findRespellings(lexicon: Lexicon, word: string): Promise<Respelling[]> {
  const core = lexicon.packs.filter(({ id }) => id === CORE_PACK);
  const key = fold(word);
  const undone = withoutDiphthong(key);
  const mistakes = await queryPacks<{ text: string }>(core, 'words', MISTAKES_SQL, {
    keys: JSON.stringify([key, ...undone]),
  });
  const unchanged = [...(await lexicon.lookUp(undone)).values()]
    .flatMap(({ readings, variants }) => [...readings, ...variants])
    .filter(
      (verb) => verb.source === 'core' && /ie|ue/.test(verb.formAt('indicative.present/3') ?? ''),
    );
  const conjugated = new Set([
    ...mistakes.map(({ text }) => text),
    ...unchanged.map(({ form }) => form),
  ]);
  const forms = unique(
    [...conjugated, ...(await suggest(core, word))].map((form) => form.toLowerCase()),
  );
  const entries = await lexicon.lookUp(forms);
  const respellings = forms.flatMap((form) => {
    const misconjugated = conjugated.has(form);
    const distance = misconjugated ? MISCONJUGATION_DISTANCE : distanceBetween(key, fold(form));
    if (distance > farthestFor(key) || fold(form) === key) return [];
    // One who stresses the last letter is seldom wrong about that.
    const movesStress = /[áéíó]$/.test(word) !== /[áéíó]$/.test(form) && !misconjugated;
    const cost = SLIP_COST * distance + (movesStress ? 2 : 0);
    return (entries.get(form)?.readings ?? [])
      .filter(({ source }) => source === 'core')
      .map((reading) => ({ ...reading, cost: reading.cost + cost, misconjugated }));
  });
  return uniqueBy(
    respellings.filter(({ cost }) => cost <= DEAREST),
    ({ form, lemma, tag }) => [form, lemma, tag].join(),
  );
}

/** Everything that the checker knows of a spelling, from all packs, in one cached lookup. */
import { sortBy, unique, uniqueBy } from '../../../collections';
import { CORE_PACK, queryPacks } from '../../../dictionary/pack';
import type { Pack } from '../../../dictionary/pack';
import { attachClitics, splitClitics, takesAttachedClitics } from '../../clitics';
import { splitDerivation } from '../../derivation';
import type { Derivation } from '../../derivation';
import { removeAcute } from '../../syllables';
import { fold } from '../../text';
import { ALSO_CONTENT_WORDS, FUNCTION_WORDS } from './function-words';
import { PackReader } from './pack-readings';
import { byVowelEnding, plainReading } from './reading';
import type { Entry, Reading } from './reading';
import { Recent } from './recent';
import { findRespellings } from './respellings';
import type { Respelling } from './respellings';
import { guessReadings, readWordList } from './word-list';
import type { WordList } from './word-list';

const CACHED_WORDS = 30_000;
const CACHED_MISSPELLINGS = 2000;
const READ_AHEAD = { atOnce: 250, total: 10_000 };
/** The spelling table is in frequency order. */
const COMMON_SQL = 'SELECT text FROM spelling WHERE id >= :from AND id < :to';
const CLITIC_COST = 1;
const DERIVATION_COST = 4;

type Stored = (key: string) => Reading[];

function withClitics(key: string, stored: Stored): Reading[] {
  return splitClitics(key).flatMap(({ host, clitics }) =>
    stored(host).flatMap((verb) => {
      const slots = verb.slots.filter(takesAttachedClitics);
      if (!['VERB', 'INF', 'GER'].includes(verb.tag) || slots.length === 0) return [];
      const form = attachClitics(verb.form, clitics);
      const cost = verb.cost + CLITIC_COST * (verb.tag === 'VERB' ? 4 : 1);
      return fold(form) === key ? { ...verb, form, slots, clitics, cost } : [];
    }),
  );
}

function derive(word: string, base: Reading, derivation: Derivation): Reading[] {
  const rest = { lemma: base.lemma, cost: base.cost + DERIVATION_COST, source: base.source };
  if (derivation === 'adverb') {
    const fits =
      (base.tag === 'ADJ' || word === `${base.form}mente`) &&
      base.gender !== 'm' &&
      base.number !== 'pl';
    return fits
      ? [plainReading(`${base.form}mente`, 'ADV', { ...rest, lemma: `${base.form}mente` })]
      : [];
  }
  if (!['NOUN', 'ADJ', 'ADV', 'PART'].includes(base.tag) || base.source !== 'core') return [];
  const form = removeAcute(word).replace(/isim(?=.s?$)/, 'ísim');
  const { number } = byVowelEnding(form);
  return [plainReading(form, base.tag, { ...rest, source: 'rare', hasSex: base.hasSex, number })];
}

function keysFor(key: string): string[] {
  return [
    key,
    ...splitClitics(key).map(({ host }) => host),
    ...splitDerivation(key).map(({ base }) => base),
  ];
}

/** A class that the core gives a form hides what other packs say of that class. */
function preferCore(readings: Reading[]): Reading[] {
  const core = readings.filter(({ source }) => source === 'core');
  const others = readings.filter(
    (reading) => !core.some(({ form, tag }) => form === reading.form && tag === reading.tag),
  );
  return sortBy(
    uniqueBy([...core, ...others], ({ form, lemma, tag, gender }) =>
      [form, lemma, tag, gender].join(),
    ),
    ({ cost }) => cost,
  );
}

function entryOf(word: string, stored: Stored, wordList: WordList): Entry {
  const key = fold(word);
  const own = FUNCTION_WORDS.get(word) ?? [];
  if (own.length > 0 && !ALSO_CONTENT_WORDS.has(word)) return { readings: own, variants: [] };
  const described = [...stored(key), ...withClitics(key, stored)].flatMap((reading) => {
    const closed = FUNCTION_WORDS.get(reading.form);
    if (closed === undefined) return reading;
    const isContent = ['NOUN', 'VERB', 'ADJ'].includes(reading.tag) && reading.source === 'core';
    return ALSO_CONTENT_WORDS.has(reading.form) && isContent ? reading : closed;
  });
  const derived = described.some(({ source }) => source === 'core')
    ? []
    : splitDerivation(key).flatMap(({ base, derivation }) =>
        stored(base).flatMap((reading) => derive(word, reading, derivation)),
      );
  const spellings = wordList(key);
  const listed = spellings
    .filter(
      (form) =>
        !described.some(
          (reading) =>
            reading.form === form && ['NOUN', 'ADJ', 'NAME', 'INF', 'GER'].includes(reading.tag),
        ),
    )
    .flatMap((form) => guessReadings(form, 'rare'));
  // Beside a common word, an obscure one that differs only in its accent is a slip: pais, union.
  const isObscure = ({ form, source, tag }: Reading): boolean =>
    source !== 'core' &&
    tag !== 'VERB' &&
    !spellings.includes(form) &&
    described.some(
      (other) => other.source === 'core' && other.form !== form && other.tag !== 'VERB',
    );
  const all = preferCore([
    ...own,
    ...described.filter((reading) => !isObscure(reading)),
    ...derived,
    ...listed,
  ]);
  return {
    readings: all.filter(({ form }) => form === word),
    variants: all.filter(({ form }) => form !== word),
  };
}

export class Lexicon {
  private readonly readers: PackReader[];
  private readonly entries = new Recent<Entry>(CACHED_WORDS);
  private readonly misspellings = new Recent<Respelling[]>(CACHED_MISSPELLINGS);
  private wordList: WordList | undefined;
  private readAhead = 0;
  readonly core: Pack[];

  constructor(readonly packs: readonly Pack[]) {
    this.core = packs.filter(({ id }) => id === CORE_PACK);
    this.readers = packs
      .filter(({ counts }) => counts.words > 0)
      .map((pack) => new PackReader(pack));
  }

  /** The entries of lower-case words, with one query a pack for all that are not cached. */
  async lookUp(words: Iterable<string>): Promise<Map<string, Entry>> {
    const found = new Map<string, Entry>();
    const missing = new Set<string>();
    for (const word of words) {
      const entry = this.entries.get(word);
      if (entry === undefined) missing.add(word);
      else found.set(word, entry);
    }
    if (missing.size === 0) return found;
    const asked = new Set(missing);
    for (const word of await this.nextCommonWords()) if (!this.entries.has(word)) missing.add(word);
    const wordList = (this.wordList ??= await readWordList(this.packs));
    const keys = unique([...missing].flatMap((word) => keysFor(fold(word))));
    const answers = await Promise.all(this.readers.map((reader) => reader.read(keys)));
    const stored: Stored = (key) => answers.flatMap((answer) => answer.get(key) ?? []);
    for (const word of missing) {
      const entry = entryOf(word, stored, wordList);
      this.entries.set(word, entry);
      if (asked.has(word)) found.set(word, entry);
    }
    return found;
  }

  /** A word costs far less in a batch, so the first queries bring the commonest ones along. */
  private async nextCommonWords(): Promise<string[]> {
    const from = this.readAhead;
    if (from >= READ_AHEAD.total) return [];
    this.readAhead += READ_AHEAD.atOnce;
    const rows = await queryPacks<{ text: string }>(this.core, 'words', COMMON_SQL, {
      from,
      to: this.readAhead,
    });
    return rows.map(({ text }) => text.toLowerCase());
  }

  /** Does all the reading ahead, which would otherwise slow a server's first forty answers. */
  async warmUp(): Promise<void> {
    while (this.readAhead < READ_AHEAD.total) {
      await this.lookUp(await this.nextCommonWords());
      // Requests get their turn between batches.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  /** What the writer of an unknown word may have meant. */
  async respell(word: string): Promise<Respelling[]> {
    const respellings = this.misspellings.get(word) ?? (await findRespellings(this, word));
    this.misspellings.set(word, respellings);
    return respellings;
  }
}

const lexicons = new WeakMap<Pack, Lexicon>();

/** The lexicon of these packs, which lasts as long as they are used together. */
export function lexiconOf(packs: readonly Pack[]): Lexicon {
  const last = packs.at(-1);
  if (last === undefined) throw new Error('The checker needs the core pack');
  const known = lexicons.get(last);
  if (known?.packs.length === packs.length && known.packs.every((pack, i) => pack === packs[i]))
    return known;
  const lexicon = new Lexicon([...packs]);
  lexicons.set(last, lexicon);
  return lexicon;
}

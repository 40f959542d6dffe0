/** Turns the entries that the project wrote into a pack's words. */
import { groupBy, sortBy, unique } from '@/core/collections';
import { UNCOMMON_RANK } from '@/core/dictionary/lemma-rows';
import type { Pronominal, Relation } from '@/core/dictionary/model';
import { splitClitics } from '@/core/spanish/clitics';
import { wordsOf } from '@/core/spanish/text';

import { CORE_SOURCE } from '../content/entries';
import type { WordPack, WrittenEntry } from '../content/entries';
import { listedPronominal, listedVerbs } from '../verbs/verb-forms';
import { lemmaForms } from './lemma-forms';
import { lemmaShares } from './lemma-shares';
import { rowGloss } from './row-gloss';
import type { Word } from './word-writer';

/** The ranks that each band spans, then those of verbs with no entry. */
const BAND_RANKS = [1, 1000, 2000, 4000, 6000, 10_000];
const UNLISTED_VERB_RANKS = [UNCOMMON_RANK, 4 * UNCOMMON_RANK];
/** A middling first-band word's share of running text. Each later band has a quarter as much. */
const FIRST_BAND_SHARE = 1 / 400;
/** A phrase is not listed under these: they would have hundreds. */
const UNLISTED_CLASSES = new Set([
  'article',
  'preposition',
  'contraction',
  'determiner',
  'conjunction',
]);

const isPhrase = ({ lemma }: Word): boolean => lemma.headword.includes(' ');

function pronominalOf({ pos, headword, senses }: WrittenEntry): Pronominal | null {
  if (pos !== 'verb' || headword.includes(' ')) return null;
  const has = (labels: string[]): boolean =>
    senses.some((sense) => sense.labels?.some((label) => labels.includes(label)));
  if (!has(['prnl.'])) return listedPronominal(headword) === null ? null : 'also';
  return has(['tr.', 'intr.', 'cop.', 'aux.', 'impers.']) ? 'also' : 'only';
}

function writtenWord(entry: WrittenEntry): Word {
  const { headword, pos, gender, feminine, pluralOnly, band, senses, note } = entry;
  const names = { headword, pos, gender, feminine, pluralOnly, pronominal: pronominalOf(entry) };
  return {
    lemma: { ...names, rank: 0, band, gloss: rowGloss(senses), glossMatched: false },
    forms: lemmaForms(entry),
    body: { senses, ...(note !== undefined && { note: { text: note, source: CORE_SOURCE } }) },
  };
}

function bareVerb(headword: string): Word {
  const names = { headword, pos: 'verb' as const, gender: null, feminine: null, pluralOnly: false };
  return {
    lemma: {
      ...names,
      pronominal: listedPronominal(headword),
      rank: 0,
      band: null,
      gloss: '',
      glossMatched: false,
    },
    forms: lemmaForms(names),
    body: { senses: [] },
  };
}

/** The band decides a word's rank, and the frequency of its forms its place inside the band. */
function assignRanks(words: Word[]): void {
  const firstOfPage = groupBy(words, ({ lemma }) => lemma.headword);
  const shares = lemmaShares(
    words.map((word) => {
      const { headword, pos, band } = word.lemma;
      const typical = FIRST_BAND_SHARE / 4 ** ((band ?? 8) - 1);
      // A page lists its commonest class first.
      const isFirst = firstOfPage.get(headword)?.[0] === word;
      return { pos, forms: word.forms, prior: isFirst ? typical : typical / 3 };
    }),
  );
  const shareOf = new Map(words.map((word, i) => [word, shares[i] ?? 0]));
  for (const [band, members] of groupBy(words, ({ lemma }) => lemma.band)) {
    const [from = 0, to = 0] = band === null ? UNLISTED_VERB_RANKS : BAND_RANKS.slice(band - 1);
    const ordered = sortBy(
      members.filter((word) => !isPhrase(word)),
      (word) => -(shareOf.get(word) ?? 0),
    );
    for (const word of members.filter(isPhrase)) word.lemma.rank = to - 1;
    ordered.forEach(({ lemma }, place) => {
      lemma.rank = from + Math.floor((place / ordered.length) * (to - from - 1));
    });
  }
}

/** Lists each phrase of a source under its words: darse cuenta under dar and cuenta. */
function linkPhrases(words: Word[], source: string): void {
  const written = sortBy(
    words.filter(({ lemma }) => lemma.band !== null),
    ({ lemma }) => lemma.rank,
  );
  const owners = groupBy(
    written.flatMap((word) => word.forms.map((form) => ({ ...form, word }))),
    ({ text }) => text.toLowerCase(),
  );
  const ownerOf = (spelling: string): Word | undefined => {
    const hosts = splitClitics(spelling).map(({ host }) => host);
    const candidates = [spelling, ...hosts].flatMap((text) => owners.get(text) ?? []);
    const nominal = candidates.find(
      ({ slot, word }) => slot === 'base' || word.lemma.pos === 'noun',
    );
    const isCommonVerb =
      candidates[0]?.word.lemma.pos === 'verb' && (nominal?.word.lemma.band ?? 0) > 2;
    return (isCommonVerb ? candidates[0] : (nominal ?? candidates[0]))?.word;
  };
  const own = written.filter(({ body }) => body.senses[0]?.source === source);
  for (const { lemma } of own.filter(isPhrase)) {
    const relation: Relation = { kind: 'phrase', word: lemma.headword, source };
    const parts = unique(
      wordsOf(lemma.headword.toLowerCase()).flatMap((part) => ownerOf(part) ?? []),
    );
    const full = parts.filter(
      (part) => !UNLISTED_CLASSES.has(part.lemma.pos) && part.lemma.headword.length > 2,
    );
    for (const { body } of full.length > 0 ? full : parts) (body.relations ??= []).push(relation);
  }
}

/** The written entries, and every other verb of conjugate-esp. */
export function coreWords(entries: WrittenEntry[]): Word[] {
  const writtenVerbs = new Set(
    entries.flatMap(({ pos, headword }) => (pos === 'verb' ? headword : [])),
  );
  const words = [
    ...entries.map(writtenWord),
    ...listedVerbs()
      .filter((verb) => !writtenVerbs.has(verb))
      .map(bareVerb),
  ];
  assignRanks(words);
  linkPhrases(words, CORE_SOURCE);
  return words;
}

/** A word pack's terms, then each core word that its phrases are listed under, with nothing else. */
export function wordPackWords(pack: WordPack, terms: WrittenEntry[], core: WrittenEntry[]): Word[] {
  const own = terms.map(writtenWord);
  const spelled = new Set(terms.flatMap(({ headword }) => wordsOf(headword)));
  // Conjugating is slow, and a term holds a verb only as an infinitive.
  const hosts = core
    .filter(({ pos, headword }) => pos !== 'verb' || spelled.has(headword))
    .map(writtenWord);
  assignRanks([...hosts, ...own]);
  linkPhrases([...hosts, ...own], pack);
  const links = hosts.flatMap(({ lemma, body: { relations } }): Word[] =>
    relations === undefined
      ? []
      : [{ lemma: { ...lemma, gloss: '' }, forms: [], body: { senses: [], relations } }],
  );
  return [...own, ...links];
}

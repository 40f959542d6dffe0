/** Turns all the source rows of one spelling into lemmas. */
import { sortBy, uniqueBy } from '@/core/collections';
import { UNCOMMON_RANK } from '@/core/dictionary/lemma-rows';
import { lemmaId } from '@/core/dictionary/model';
import type { Lemma, LemmaName, Sense, WordClass } from '@/core/dictionary/model';

import type { WrittenEntry } from '../../content/entries';
import { MATCHED } from '../../importers/matched-chinese';
import type { SourceWord } from '../../importers/source-word';
import { PARTICIPLE } from '../../importers/wikcionario';
import { INFINITIVE, listedPronominal } from '../../verbs/verb-forms';
import { spellingRank } from '../frequency';
import { lemmaForms } from '../lemma-forms';
import { rowGloss } from '../row-gloss';
import type { Word } from '../word-writer';
import type { KnownWord } from './known-words';
import type { Pages } from './links';
import { bodyMaker } from './merge-body';
import { mergeSenses } from './merge-senses';
import { EXTENDED_PACK, sensesOfRows, yieldToWordPacks } from './superseded';

/** What the project wrote of a page: in the core dictionary, and in its word packs. */
interface Written {
  known: KnownWord[];
  terms: WrittenEntry[];
}

interface Draft extends LemmaName {
  known?: KnownWord;
  rows: SourceWord[];
}

/** Sources draw the lines between these classes differently. */
const GRAMMAR_CLASSES: WordClass[] = [
  'determiner',
  'article',
  'pronoun',
  'numeral',
  'contraction',
  'adjective',
];
/** Ranks past the frequency list: for words that another list attests, and for the rest. */
const ATTESTED_RANK = UNCOMMON_RANK + 25_000;
const UNATTESTED_RANK = 150_000;

function findDraft(
  drafts: Draft[],
  { headword, pos, gender, senses }: SourceWord,
): Draft | undefined {
  const sameClass = drafts.filter((draft) => draft.pos === pos);
  if (sameClass.length === 0) {
    // A phrase is one lemma whatever class a source gives it.
    if (headword.includes(' ')) return drafts[0];
    const isGrammar = (other: WordClass): boolean => GRAMMAR_CLASSES.includes(other);
    return isGrammar(pos)
      ? drafts.find((draft) => isGrammar(draft.pos) && draft.known !== undefined)
      : undefined;
  }
  if (pos !== 'noun') return sameClass[0];
  if (gender === undefined) return sameClass.length === 1 ? sameClass[0] : undefined;
  const agreeing = sameClass.find((draft) => (draft.gender === 'f') === (gender === 'f'));
  // The lists with definitions mistake genders (gato as feminine), so they make no second noun.
  return (
    agreeing ??
    (senses === undefined && sameClass[0]?.known === undefined ? undefined : sameClass[0])
  );
}

function draftsOf(headword: string, rows: SourceWord[], { known, terms }: Written): Draft[] {
  const drafts: Draft[] = [
    ...known.map((word) => ({ ...word.lemma, known: word, rows: [] })),
    // With a term's class and gender, its rows join it when its word pack is installed.
    ...terms.map(({ pos, gender }) => ({ headword, pos, gender, rows: [] })),
  ];
  const page: Draft = { headword, pos: 'unclassed', gender: null, rows: [] };
  for (const row of [
    ...rows.filter(({ addsOnly }) => addsOnly !== true),
    ...rows.filter(({ addsOnly }) => addsOnly),
  ]) {
    const draft = findDraft(drafts, row);
    const isAmbiguous =
      row.pos === 'noun' && row.gender === undefined && drafts.some(({ pos }) => pos === 'noun');
    if (draft !== undefined) draft.rows.push(row);
    else if (row.pos === 'unclassed' || isAmbiguous) page.rows.push(row);
    else if (row.addsOnly !== true)
      drafts.push({ headword, pos: row.pos, gender: row.gender ?? null, rows: [row] });
  }
  const used = drafts.filter((draft) => draft.known !== undefined || draft.rows.length > 0);
  const isWord = used.length > 0 || page.rows.some(({ addsOnly }) => addsOnly !== true);
  // Past the core's own lemmas, the commoner class leads.
  const ordered = sortBy(used, (draft) => (draft.known === undefined ? rankOf(draft) : 0));
  return isWord ? [...ordered, page] : [];
}

function firstOf<Key extends keyof SourceWord>(
  rows: SourceWord[],
  key: Key,
): SourceWord[Key] | undefined {
  return rows.find((row) => row[key] !== undefined)?.[key];
}

function rankOf({ headword, pos, rows }: Draft): number {
  const place = firstOf(rows, 'frequencyPlace');
  if (place !== undefined && pos !== 'properNoun') return UNCOMMON_RANK + place;
  const attested = pos === 'unclassed' ? undefined : spellingRank(headword);
  return attested === undefined ? UNATTESTED_RANK : ATTESTED_RANK + Math.min(attested, 100_000);
}

function lemmaOf(draft: Draft, senses: Sense[]): Lemma {
  const { headword, pos, rows } = draft;
  const isPronominal = senses.some(({ labels }) => labels?.includes('prnl.'));
  const pronominal = listedPronominal(headword) ?? (isPronominal ? 'also' : null);
  return {
    headword,
    pos,
    gender: pos === 'noun' ? draft.gender : null,
    feminine: firstOf(rows, 'feminine') ?? null,
    pluralOnly: rows[0]?.pluralOnly ?? false,
    pronominal: pos === 'verb' && INFINITIVE.test(headword) ? pronominal : null,
    rank: rankOf(draft),
    band: null,
    gloss: rowGloss(senses.filter(({ hiddenBy }) => hiddenBy !== EXTENDED_PACK)),
    glossMatched: senses.find(({ zh }) => zh !== undefined)?.source === MATCHED,
  };
}

/** Joined Chinese, and a definition that only names a verb, are for pages that have nothing better. */
function withoutLastResorts(senses: Sense[], page: Sense[]): Sense[] {
  const isLastResort = ({ source, es = '' }: Sense): boolean =>
    source === MATCHED || PARTICIPLE.test(es);
  const better = page.filter((sense) => !isLastResort(sense));
  return senses.filter((sense) => {
    const language = sense.source === MATCHED ? 'zh' : 'es';
    return !isLastResort(sense) || better.every((other) => other[language] === undefined);
  });
}

export function mergePage(
  headword: string,
  rows: SourceWord[],
  written: Written,
  pages: Pages,
): Word[] {
  const { known } = written;
  const termSenses = written.terms.flatMap(({ senses }) => senses);
  const bodyOf = bodyMaker(headword, rows, pages, known.length > 0);
  const shown = known.flatMap(({ body }) => body.senses);
  const pageLead = shown[0] ?? rows.flatMap(({ senses = [] }) => senses)[0];
  const words = draftsOf(headword, rows, written).flatMap((draft): Word[] => {
    const isCore = draft.pos === 'unclassed' ? known.length > 0 : draft.known !== undefined;
    const imported = sensesOfRows(draft.rows, isCore);
    const candidates = withoutLastResorts(imported, [...shown, ...imported]);
    const earlier = draft.pos === 'unclassed' ? shown : (draft.known?.body.senses ?? []);
    const senses = mergeSenses(candidates, earlier, pageLead).map((sense) =>
      yieldToWordPacks(sense, termSenses),
    );
    shown.push(...senses);
    const lemma = draft.known?.lemma ?? lemmaOf(draft, senses);
    const isSilent = draft.pos === 'unclassed' && senses.length === 0;
    const plurals = firstOf(draft.rows, 'plurals');
    const ownForms = draft.known?.body.forms;
    const forms =
      ownForms === undefined
        ? lemmaForms({ ...lemma, plurals })
        : [{ text: headword, slot: 'base' as const }, ...ownForms];
    const body = bodyOf(draft.rows, senses, forms);
    const isEmpty = JSON.stringify(body) === '{"senses":[]}';
    // A word list's extra class or gender for a core word adds nothing without a meaning.
    if (isEmpty && (known.length > 0 || draft.pos === 'unclassed')) return [];
    return [{ lemma, forms: isSilent ? [] : forms, body }];
  });
  return uniqueBy(words, ({ lemma }) => lemmaId(lemma));
}

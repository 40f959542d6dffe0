/** An entry page: one spelling, with what every pack says of each of its lemmas. */
import { groupBy, sortBy, unique, uniqueBy } from '../collections';
import type { Form } from '../spanish/slots';
import { cleanText } from '../spanish/text';
import { isMarginal } from './labels';
import { fullerLemma, LEMMA_COLUMNS, toLemma } from './lemma-rows';
import type { LemmaRow } from './lemma-rows';
import { lemmaId } from './model';
import type { Lemma, LemmaBody, Relation } from './model';
import { queryPacks } from './pack';
import type { Pack } from './pack';
import { lookUp } from './search/search';

export interface EntrySection extends LemmaBody {
  lemma: Lemma;
}

export interface Entry {
  headword: string;
  sections: EntrySection[];
}

const SECTIONS_SQL = `SELECT ${LEMMA_COLUMNS}, b.json FROM lemma l LEFT JOIN body b ON b.lemma = l.id
  WHERE l.headword IN (SELECT value FROM json_each(:headwords)) ORDER BY l.id`;

function mergeSections([first, ...later]: [EntrySection, ...EntrySection[]]): EntrySection {
  const merged = later.reduce(
    (section, other) => ({
      ...other,
      ...section,
      lemma: fullerLemma(section.lemma, other.lemma),
      senses: [...section.senses, ...other.senses],
      examples: [...(section.examples ?? []), ...(other.examples ?? [])],
      relations: [...(section.relations ?? []), ...(other.relations ?? [])],
    }),
    first,
  );
  const imported = merged.senses.slice(first.senses.length);
  const ordered = sortBy(imported, ({ labels = [] }) => Number(isMarginal(labels)));
  return { ...merged, senses: [...first.senses, ...ordered] };
}

/** The sections of several pages, each page's in the order that it shows them. */
export async function readSections(
  packs: readonly Pack[],
  headwords: string[],
): Promise<EntrySection[]> {
  const rows = await queryPacks<LemmaRow & { json: string | null }>(packs, 'words', SECTIONS_SQL, {
    headwords: JSON.stringify(headwords),
  });
  const sections = rows.map((row) => {
    const body = row.json === null ? { senses: [] } : (JSON.parse(row.json) as LemmaBody);
    const senses = body.senses.filter(({ hiddenBy }) => packs.every(({ id }) => id !== hiddenBy));
    return { lemma: toLemma(row), ...body, senses };
  });
  const merged = Array.from(
    groupBy(sections, ({ lemma }) => lemmaId(lemma)).values(),
    mergeSections,
  );
  return sortBy(merged, ({ lemma }) =>
    lemma.pos === 'unclassed' ? 2 : Number(lemma.gloss === ''),
  );
}

/** Opens a headword's page. Any other form (quedarse, embarazada) opens its likeliest lemma's. */
export async function readEntry(packs: readonly Pack[], word: string): Promise<Entry | null> {
  const spelling = cleanText(word);
  const sections = await readSections(packs, [spelling]);
  const own = sections.length > 0 ? { headword: spelling, sections } : null;
  if (sections.some(({ senses }) => senses.length > 0)) return own;
  // A spelling that is listed without a meaning opens the word that it is a form of, if any.
  const hits = await lookUp(packs, spelling);
  const hit =
    own === null
      ? hits[0]
      : hits.find(({ match, lemma }) => match === 'exact' && lemma.gloss !== '');
  if (hit === undefined) return own;
  return {
    headword: hit.lemma.headword,
    sections: await readSections(packs, [hit.lemma.headword]),
  };
}

/** The words related to an entry, those of its senses first, each kind without repeats. */
export function relationsOf({ sections }: Entry): Relation[] {
  const ofSenses = sections
    .flatMap(({ senses }) => senses)
    .flatMap(({ source, synonyms = [], antonyms = [] }): Relation[] => [
      ...synonyms.map((word) => ({ kind: 'synonym' as const, word, source })),
      ...antonyms.map((word) => ({ kind: 'antonym' as const, word, source })),
    ]);
  const all = [...ofSenses, ...sections.flatMap(({ relations = [] }) => relations)];
  return uniqueBy(all, ({ kind, word }) => `${kind} ${word}`);
}

const FORMS_SQL = `SELECT s.text || e.text || s.tail AS text, e.slot FROM lemma l
  CROSS JOIN stem s ON s.lemma = l.id CROSS JOIN ending e ON e.paradigm = s.paradigm
  WHERE l.headword = :headword AND (:verbsOnly = 0 OR l.pos = 'verb') ORDER BY e.position`;

/** The forms of a page's lemmas, from the first pack that has the page. */
export async function readForms(
  packs: readonly Pack[],
  headword: string,
  verbsOnly = false,
): Promise<Form[]> {
  for (const pack of packs) {
    const params = { headword, verbsOnly: Number(verbsOnly) };
    const forms = await queryPacks<Form>([pack], 'words', FORMS_SQL, params);
    if (forms.length > 0) return forms;
  }
  return [];
}

/** Every spelling of a page's word, in lower case. */
export async function readSpellings(packs: readonly Pack[], headword: string): Promise<string[]> {
  return unique((await readForms(packs, headword)).map(({ text }) => text.toLowerCase()));
}

import { groupBy } from '../collections';
import { readSections, relationsOf } from './entry';
import type { Entry } from './entry';
import { splitGloss } from './glosses';
import type { Relation, Sense } from './model';
import type { Pack } from './pack';

/** A sense's equivalents, and what their brackets say. */
function cluesOf({ zh = '', en = '' }: Sense): string[] {
  return splitGloss(`${zh},${en}`.replace(/[()（）]/g, ',')).map(({ text }) => text);
}

/** Each related word with the Chinese of the sense that relates it: beside libro, volumen is no loudness. */
export async function readRelated(
  packs: readonly Pack[],
  entry: Entry,
): Promise<(Relation & { meaning: string })[]> {
  const relations = relationsOf(entry);
  // A chip has no room to say that its Chinese is machine-matched.
  const written = packs.filter(({ credits }) => credits.some(({ origin }) => origin === 'model'));
  const sections = await readSections(
    written,
    relations.map(({ word }) => word),
  );
  const pages = groupBy(sections, ({ lemma }) => lemma.headword);
  const own = new Set(entry.sections.flatMap(({ senses }) => senses.flatMap(cluesOf)));
  return relations.map((relation) => {
    const senses = pages.get(relation.word)?.flatMap((section) => section.senses) ?? [];
    const fitting =
      senses.find(({ synonyms = [], antonyms = [] }) =>
        [...synonyms, ...antonyms].includes(entry.headword),
      ) ?? senses.find((sense) => cluesOf(sense).some((clue) => own.has(clue)));
    return { ...relation, meaning: splitGloss((fitting ?? senses[0])?.zh ?? '')[0]?.text ?? '' };
  });
}

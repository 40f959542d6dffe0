/** What the dictionary alone can explain of a word. */
import { sortBy, uniqueBy } from '@/core/collections';
import { readSections, relationsOf } from '@/core/dictionary/entry';
import type { Entry, EntrySection } from '@/core/dictionary/entry';
import type { RelationKind } from '@/core/dictionary/model';
import type { Pack } from '@/core/dictionary/pack';
import type { ExplainOutput, Glossed } from '@/core/protocol/ai/explain';
import type { Language } from '@/core/protocol/languages';
import { readFormation } from '@/core/word-formation/formation';
import type { Affix } from '@/core/word-formation/splits';

const MOST_OF_A_KIND = 12;

type WordFacts = Omit<ExplainOutput, 'commentary'>;

export async function readWordFacts(
  packs: readonly Pack[],
  entry: Entry,
  language: Language,
): Promise<WordFacts> {
  const glossAffix = ({ name, meaning }: Affix): Glossed => ({
    text: name,
    meaning: meaning[language],
  });
  const glossWord = ({ lemma, senses }: EntrySection): Glossed => ({
    text: lemma.headword,
    meaning: senses[0]?.[language] ?? lemma.gloss,
  });
  const listOf = (sections: EntrySection[]): Glossed[] =>
    uniqueBy(sections.map(glossWord), ({ text }) => text).slice(0, MOST_OF_A_KIND);
  const related = async (...kinds: RelationKind[]): Promise<EntrySection[]> => {
    const words = relationsOf(entry).flatMap(({ kind, word }) =>
      kinds.includes(kind) ? word : [],
    );
    return sortBy(await readSections(packs, words), ({ lemma }) => words.indexOf(lemma.headword));
  };

  const formations = await Promise.all(entry.sections.map((each) => readFormation(packs, each)));
  // A page's later lemmas may be unrelated words, so only the first is taken apart.
  const [parts = []] = formations.map(({ prefixes, base, suffixes }) => [
    ...prefixes.map(glossAffix),
    glossWord(base),
    ...suffixes.map(glossAffix),
  ]);
  return {
    headword: entry.headword,
    parts: parts.length > 1 ? parts : [],
    family: listOf([
      ...formations.flatMap(({ family }) => family),
      ...(await related('base', 'derivative')),
    ]),
    synonyms: listOf(await related('synonym')),
  };
}

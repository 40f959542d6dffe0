/** Chooses what goes round a lemma's senses: its etymology, examples and links. */
import { labelKind } from '@/core/dictionary/labels';
import type { LemmaBody, Relation, Sense } from '@/core/dictionary/model';
import type { Form } from '@/core/spanish/slots';
import { wordsOf } from '@/core/spanish/text';

import type { SourceWord } from '../../importers/source-word';
import { linkedRelations } from './links';
import type { Pages } from './links';

/** Leaves out empty lists, which most imported senses are full of. */
function compact<Value extends object>(value: Value): Value {
  const entries = Object.entries(value).filter(
    ([, item]) => !(Array.isArray(item) && item.length === 0),
  );
  return Object.fromEntries(entries) as Value;
}

/** A form that is also another word, as como is, does not show that a sentence is about comer. */
function usesWord(sentence: string, headword: string, forms: Form[], pages: Pages): boolean {
  const text = ` ${wordsOf(sentence.toLowerCase()).join(' ')} `;
  return (
    text.includes(` ${headword.toLowerCase()}`) ||
    forms.some((form) => text.includes(` ${form.text} `) && !pages.has(form.text))
  );
}

const isPlain = ({ labels = [] }: Sense): boolean =>
  labels.map(labelKind).every((kind) => kind !== 'region' && kind !== 'register');

/** Makes the bodies of one page's lemmas, each without what an earlier one has shown. */
export function bodyMaker(
  headword: string,
  pageRows: SourceWord[],
  pages: Pages,
  isCore: boolean,
): (rows: SourceWord[], senses: Sense[], forms: Form[]) => LemmaBody {
  const shown = new Set<string>();
  const isNew = (text: string): boolean => !shown.has(text) && shown.add(text).has(text);
  const relationsOf = (rows: SourceWord[]): Relation[] =>
    rows.flatMap((row) => row.relations ?? []);
  const family = relationsOf(pageRows).flatMap(({ kind, word }) =>
    kind === 'base' || kind === 'derivative' ? word : [],
  );
  // The synonyms of a regional or slang sense would bury an everyday word's own.
  const links = (sense: Sense, words: string[] = []): string[] =>
    isCore && !isPlain(sense) ? [] : words.filter((word) => word !== headword && pages.has(word));

  return (rows, senses, forms) => {
    const [etymology] = rows.flatMap((row) => row.etymology ?? []);
    const relations = relationsOf(rows).filter(
      ({ kind, word }) => kind !== 'associated' || !family.includes(word),
    );
    return {
      ...compact({
        etymology: etymology !== undefined && isNew(etymology.text) ? etymology : undefined,
        examples: rows
          .flatMap((row) => row.examples ?? [])
          .filter(({ es }) => usesWord(es, headword, forms, pages) && isNew(es)),
        relations: linkedRelations(headword, relations, pages),
      }),
      senses: senses.map((sense) =>
        compact({
          ...sense,
          synonyms: links(sense, sense.synonyms),
          antonyms: links(sense, sense.antonyms),
        }),
      ),
    };
  };
}

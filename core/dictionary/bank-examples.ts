import { groupBy } from '../collections';
import { readSpellings } from './entry';
import type { Entry } from './entry';
import type { Pack } from './pack';
import { findForms } from './search/forms';
import { hypothesesFor } from './search/hypotheses';
import { readingsOf } from './search/readings';
import { sentencesWithSpanish } from './sentences';
import type { Sentence } from './sentences';

/** Sentences that hold any form of an entry's word, besides those that its senses show. */
export async function readBankExamples(
  packs: readonly Pack[],
  entry: Entry,
  limit: number,
): Promise<Sentence[]> {
  const forms = await readSpellings(packs, entry.headword);
  const shown = new Set(
    entry.sections.flatMap(({ senses }) =>
      senses.flatMap(({ examples = [] }) => examples.map(({ es }) => es)),
    ),
  );
  // A form that is also a commoner word (casa, of casar) would bring that word's sentences.
  const { found: rows } = await findForms(
    packs,
    forms.flatMap((form) => hypothesesFor([form], 0, 1).slice(0, 1)),
  );
  const stolen = Array.from(groupBy(rows, ({ hypothesis }) => hypothesis.typed))
    .filter(
      ([form, group]) =>
        form !== entry.headword && readingsOf(group)[0]?.lemma.headword !== entry.headword,
    )
    .map(([form]) => form);
  const own = forms.filter((form) => !stolen.includes(form));
  const sentences = await sentencesWithSpanish(packs, own, limit + shown.size);
  return sentences.filter(({ es }) => !shown.has(es)).slice(0, limit);
}

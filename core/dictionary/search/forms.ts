/** The one query a pack that answers the Spanish side of a keystroke. */
import { groupBy, sortBy, uniqueBy } from '../../collections';
import { LEMMA_COLUMNS, toLemma } from '../lemma-rows';
import { lemmaId } from '../model';
import type { Lemma } from '../model';
import { PREFIX_END, queryPacks } from '../pack';
import type { Pack } from '../pack';
import type { Hypothesis } from './hypotheses';
import type { FormRow } from './readings';

const COMPLETIONS = 20;
/** Shorter text starts too many conjugated forms to be worth completing. */
const SHORTEST_FORM_PREFIX = 5;

// CROSS JOIN fixes the order: each cut of a word is tried as a stem, then the rest as an ending.
const FORMS_SQL = `
WITH candidate AS MATERIALIZED (
  SELECT key AS id, value ->> 0 AS head, value ->> 1 AS tail FROM json_each(:candidates)
)
SELECT c.id AS candidate, s.text || e.text || s.tail AS form, e.slot, ${LEMMA_COLUMNS}
FROM candidate c
CROSS JOIN cut ON cut.length <= length(c.head)
CROSS JOIN stem s ON s.key = substr(c.head, 1, cut.length) AND s.tailKey = c.tail
CROSS JOIN ending e ON e.paradigm = s.paradigm AND e.key = substr(c.head, cut.length + 1)
CROSS JOIN lemma l ON l.id = s.lemma
UNION ALL
SELECT -1, '', 'base', ${LEMMA_COLUMNS} FROM lemma l WHERE l.id IN (
  SELECT id FROM lemma WHERE :prefix <> '' AND key >= :prefix AND key < :prefix || '${PREFIX_END}' AND gloss <> ''
  ORDER BY rank LIMIT ${COMPLETIONS}
)
UNION ALL
SELECT -2, '', 'base', ${LEMMA_COLUMNS} FROM lemma l WHERE l.band IS NOT NULL AND l.id IN (
  SELECT s.lemma FROM cut
  CROSS JOIN stem s ON s.key = substr(:prefix, 1, cut.length) AND s.tailKey = ''
  CROSS JOIN ending e ON e.paradigm = s.paradigm AND e.key > substr(:prefix, cut.length + 1)
    AND e.key < substr(:prefix, cut.length + 1) || '${PREFIX_END}'
  WHERE length(:prefix) >= ${SHORTEST_FORM_PREFIX} AND cut.length < length(:prefix)
)`;

export interface FoundForms {
  found: { hypothesis: Hypothesis; row: FormRow }[];
  /** Lemmas whose headword, or failing that one of whose forms, starts with the prefix. */
  completions: Lemma[];
}

export async function findForms(
  packs: readonly Pack[],
  hypotheses: Hypothesis[],
  prefix = '',
): Promise<FoundForms> {
  const candidates = [...groupBy(hypotheses, ({ head, tail }) => head + tail).values()];
  const cuts = JSON.stringify(candidates.map(([{ head, tail }]) => [head, tail]));
  const answers = packs.map((pack, place) =>
    queryPacks<FormRow & { candidate: number }>([pack], 'words', FORMS_SQL, {
      candidates: cuts,
      // Two letters start thousands of rare words, and the first pack's would outrank them all.
      prefix: place === 0 || prefix.length > 2 ? prefix : '',
    }),
  );
  const rows = (await Promise.all(answers)).flat();
  const completed = (candidate: number): Lemma[] =>
    sortBy(
      rows.filter((row) => row.candidate === candidate),
      ({ rank }) => rank,
    ).map(toLemma);
  const found = rows.flatMap((row) =>
    (candidates[row.candidate] ?? []).map((hypothesis) => ({ hypothesis, row })),
  );
  const byForm = found.length === 0 ? completed(-2) : [];
  const completions = sortBy(uniqueBy([...completed(-1), ...byForm], lemmaId), ({ rank }) => rank);
  return { found, completions: completions.slice(0, COMPLETIONS) };
}

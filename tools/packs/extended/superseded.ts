/** Marks the imported senses that a page is better without. Lookup still finds the word by them. */
import type { Sense } from '@/core/dictionary/model';

import { MATCHED } from '../../importers/matched-chinese';
import type { SourceWord } from '../../importers/source-word';
import { repeats } from './merge-senses';

export const EXTENDED_PACK = 'extended';

/** A word with this many English senses of its own needs none from tables turned round. */
const WELL_DESCRIBED = 3;

/** The senses of one lemma's rows. `isCore` says that the core dictionary describes it. */
export function sensesOfRows(rows: SourceWord[], isCore: boolean): Sense[] {
  const english = (standing: SourceWord['standing']): number =>
    rows
      .flatMap((row) => (row.standing === standing ? (row.senses ?? []) : []))
      .filter(({ en }) => en !== undefined).length;
  const hasCurrent = english(undefined) > 0;
  const isHidden = {
    older: hasCurrent,
    reversed: hasCurrent || isCore || english('older') >= WELL_DESCRIBED,
  };
  return rows.flatMap(({ standing, senses = [] }) =>
    standing !== undefined && isHidden[standing]
      ? senses.map((sense) => ({ ...sense, hiddenBy: EXTENDED_PACK }))
      : senses,
  );
}

/** A word pack may or may not be installed, so what it says better is marked and not dropped. */
export function yieldToWordPacks(sense: Sense, written: Sense[]): Sense {
  const better = written.find((other) => sense.source === MATCHED || repeats(other, sense));
  return better === undefined ? sense : { hiddenBy: better.source, ...sense };
}

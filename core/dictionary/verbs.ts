import { buildTable } from '../spanish/conjugation/table';
import type { ConjugationTable } from '../spanish/conjugation/table';
import { cleanText, fold } from '../spanish/text';
import { readForms } from './entry';
import type { Lemma } from './model';
import type { Pack } from './pack';
import { lookUp } from './search/search';

export interface Verb {
  lemma: Lemma;
  /** Whether it was asked for with -se. */
  askedPronominal: boolean;
  table(pronominal: boolean): ConjugationTable;
}

/** Finds a verb by its infinitive, plain or with -se, with or without its accent. */
export async function readVerb(packs: readonly Pack[], infinitive: string): Promise<Verb | null> {
  const typed = cleanText(infinitive);
  const plain = typed.replace(/se$/i, '');
  const hit = (await lookUp(packs, plain)).find(
    ({ lemma }) => lemma.pos === 'verb' && fold(lemma.headword) === fold(plain),
  );
  if (hit === undefined || plain.includes(' ')) return null;
  const { lemma } = hit;
  const forms = await readForms(packs, lemma.headword, true);
  return {
    lemma,
    askedPronominal: plain !== typed,
    table: (pronominal) => buildTable(lemma.headword, forms, pronominal),
  };
}

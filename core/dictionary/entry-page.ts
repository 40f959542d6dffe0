/** All that an entry's first screen shows. */
import { readExamFrequency } from '../papers/frequency';
import type { ExamCount } from '../papers/frequency';
import { readEntry, readSpellings } from './entry';
import type { Entry } from './entry';
import type { Pack } from './pack';
import type { Hit } from './search/ranking';
import { lookUp } from './search/search';

export interface Page {
  entry: Entry;
  forms: string[];
  /** The reading of the form that led here. */
  typed: Hit | undefined;
  examCounts: ExamCount[];
}

export async function readPage(packs: Pack[], word: string, typed = word): Promise<Page | null> {
  const ofHeadword = (headword: string): Promise<[string[], ExamCount[]]> =>
    Promise.all([readSpellings(packs, headword), readExamFrequency(packs, headword)]);
  const [entry, hits, ofWord] = await Promise.all([
    readEntry(packs, word),
    lookUp(packs, typed),
    ofHeadword(word),
  ]);
  if (entry === null) return null;
  const [forms, examCounts] = entry.headword === word ? ofWord : await ofHeadword(entry.headword);
  return {
    entry,
    forms,
    examCounts,
    typed: hits.find(({ lemma }) => lemma.headword === entry.headword),
  };
}

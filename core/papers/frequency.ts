/** How often the installed papers use a word, in any of its forms. */
import { groupBy, sortBy, sum } from '../collections';
import { queryPacks } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';
import { PAPER_KINDS } from './papers';
import type { PaperKind } from './papers';

export interface ExamCount {
  kind: PaperKind;
  times: number;
  papers: number;
}

export interface FrequentWord {
  headword: string;
  /** How the paper spells it, in lower case. */
  forms: string[];
  counts: ExamCount[];
}

const FREQUENT_WORDS = 40;
const FEWEST_TIMES = 3;

const COUNTS_SQL = `
SELECT headword, kind, sum(times) AS times, count(*) AS papers
FROM paper_word CROSS JOIN paper ON position = paper
WHERE headword IN (SELECT value FROM json_each(:headwords)) GROUP BY headword, kind`;

const total = (counts: ExamCount[], field: 'times' | 'papers'): number =>
  sum(counts.map((count) => count[field]));

/** Past and practice papers are never added together. */
function byKind(counts: ExamCount[]): ExamCount[] {
  return PAPER_KINDS.flatMap((kind) => {
    const own = counts.filter((count) => count.kind === kind);
    return own.length === 0
      ? []
      : [{ kind, times: total(own, 'times'), papers: total(own, 'papers') }];
  });
}

function readCounts(
  packs: readonly Pack[],
  headwords: string[],
): Promise<(ExamCount & { headword: string })[]> {
  return queryPacks(packs, 'papers', COUNTS_SQL, { headwords: JSON.stringify(headwords) });
}

export async function readExamFrequency(
  packs: readonly Pack[],
  headword: string,
): Promise<ExamCount[]> {
  return byKind(await readCounts(packs, [headword]));
}

/** The words of one paper that the most papers use, past the basic ones, the most used first. */
export async function readFrequentWords(
  packs: readonly Pack[],
  paper: string,
): Promise<FrequentWord[]> {
  const sql = `SELECT headword, forms FROM paper_word
    WHERE paper = (SELECT position FROM paper WHERE id = :paper) AND forms IS NOT NULL`;
  const rows = await queryPacks<{ headword: string; forms: string }>(packs, 'papers', sql, {
    paper,
  });
  const headwords = rows.map(({ headword }) => headword);
  const counted = groupBy(await readCounts(packs, headwords), ({ headword }) => headword);
  const words = rows
    .map(({ headword, forms }) => ({
      headword,
      forms: JSON.parse(forms) as string[],
      counts: byKind(counted.get(headword) ?? []),
    }))
    .filter(({ counts }) => total(counts, 'times') >= FEWEST_TIMES);
  const byTimes = sortBy(words, ({ counts }) => -total(counts, 'times'));
  const widest = sortBy(byTimes, ({ counts }) => -total(counts, 'papers')).slice(0, FREQUENT_WORDS);
  return byTimes.filter((word) => widest.includes(word));
}

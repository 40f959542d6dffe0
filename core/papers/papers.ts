/** Exam papers, from every installed pack. */
import { sortBy } from '../collections';
import { queryPacks } from '../dictionary/pack';
import type { Pack } from '../dictionary/pack';

/** A practice paper was never sat, so it is labelled wherever it or its counts are shown. */
export const PAPER_KINDS = ['past', 'practice'] as const;
export type PaperKind = (typeof PAPER_KINDS)[number];

export interface PaperSummary {
  id: string;
  title: string;
  year: number;
  kind: PaperKind;
  /** The id of a source in the pack's credits. */
  source: string;
}

export interface PaperSection {
  title: string;
  /** A question and its options are lines of one paragraph. */
  paragraphs: string[];
}

export interface Paper extends PaperSummary {
  sections: PaperSection[];
}

const COLUMNS = 'id, title, year, kind, source';

/** The newest first. */
export async function listPapers(packs: readonly Pack[]): Promise<PaperSummary[]> {
  const sql = `SELECT ${COLUMNS} FROM paper ORDER BY position`;
  return sortBy(await queryPacks<PaperSummary>(packs, 'papers', sql), ({ year }) => -year);
}

export async function readPaper(packs: readonly Pack[], id: string): Promise<Paper | null> {
  const sql = `SELECT ${COLUMNS}, sections FROM paper WHERE id = :id`;
  const [row] = await queryPacks<PaperSummary & { sections: string }>(packs, 'papers', sql, { id });
  return row === undefined
    ? null
    : { ...row, sections: JSON.parse(row.sections) as PaperSection[] };
}

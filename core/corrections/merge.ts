/** One list of corrections from the checker's findings and a model's corrected text. */
import { sortBy, unique } from '../collections';
import type { Pack } from '../dictionary/pack';
import { correctedText, errorsOf } from '../protocol/ai/corrections';
import type { Correction } from '../protocol/ai/corrections';
import type { Language } from '../protocol/languages';
import { checkText, LONGEST_CHECKED_TEXT } from '../spanish/checker/check';
import { applyEdits } from '../spanish/checker/finding';
import type { Edit, Finding } from '../spanish/checker/finding';
import { explainEdits } from './explain';
import { locateEdits } from './locate';
import type { Revision } from './revision';

type Span = Pick<Edit, 'start' | 'end'>;

const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export function checkerCorrections(findings: readonly Finding[], language: Language): Correction[] {
  return findings.map((each) => ({ ...each, reason: each.reason[language], source: 'checker' }));
}

/** Corrections that touch the same words. The span is in the text as the checker mended it. */
interface Cluster extends Span {
  members: [Correction, ...Correction[]];
}

function clustersOf(first: Correction[], second: Correction[]): Cluster[] {
  let shift = 0;
  const placed = first.map((correction) => {
    const start = correction.start + shift;
    shift += correction.replacement.length - (correction.end - correction.start);
    return { start, end: correction.end + shift, correction };
  });
  const all = [...placed, ...second.map((correction) => ({ ...correction, correction }))];
  const clusters: Cluster[] = [];
  for (const { start, end, correction } of sortBy(all, (each) => each.start)) {
    const last = clusters.at(-1);
    if (last !== undefined && start < last.end) {
      last.end = Math.max(last.end, end);
      last.members.push(correction);
    } else clusters.push({ start, end, members: [correction] });
  }
  return clusters;
}

/** Restates the model's corrections, which are of the mended text, as corrections of the original. */
function compose(text: string, byChecker: Correction[], byModel: Correction[]): Correction[] {
  const mended = applyEdits(text, byChecker);
  let shift = 0;
  return clustersOf(byChecker, byModel).flatMap((cluster) => {
    const start = cluster.start - shift;
    const further = cluster.members.filter(({ source }) => source === 'model');
    for (const each of cluster.members) {
      if (each.source === 'checker') shift += each.replacement.length - (each.end - each.start);
    }
    const end = cluster.end - shift;
    const replacement = applyEdits(mended.slice(0, cluster.end), further).slice(cluster.start);
    if (replacement === text.slice(start, end)) return [];
    // The checker's reason names its own fix, and holds only if the model kept that.
    const holding = cluster.members.filter(
      (each) =>
        each.reason !== '' && (each.source === 'model' || replacement.includes(each.replacement)),
    );
    const reason = unique(holding.map((each) => each.reason)).join(' ');
    const lead = holding[0] ?? further[0] ?? cluster.members[0];
    return { ...lead, start, end, replacement, reason, source: further[0]?.source ?? 'checker' };
  });
}

/**
 * `findings` are the checker's, of `text`. The model's version is checked in turn, so that it can
 * neither wave one of them through nor bring in an error that the rules know.
 */
export async function mergeRevision(
  packs: readonly Pack[],
  { text, findings, language }: { text: string; findings: readonly Finding[]; language: Language },
  { corrected, changes }: Revision,
): Promise<Correction[]> {
  const own = checkerCorrections(findings, language);
  const advice = own.filter(({ severity }) => severity === 'style');
  const mended = correctedText(text, own);
  const remaining =
    corrected.length > LONGEST_CHECKED_TEXT ? [] : await checkText(packs, corrected);
  const edits = locateEdits(mended, correctedText(corrected, remaining));
  const isAdvice = (edit: Edit): boolean =>
    advice.some(
      (each) => overlap(each, edit) && applyEdits(text, [each]) === applyEdits(text, [edit]),
    );
  const errors = compose(text, errorsOf(own), explainEdits(mended, edits, changes)).filter(
    (error) => !isAdvice(error),
  );
  const untouched = advice.filter((each) => !errors.some((error) => overlap(each, error)));
  return sortBy([...errors, ...untouched], ({ start }) => start);
}

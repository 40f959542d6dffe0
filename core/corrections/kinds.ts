import type { CorrectionKind } from '../protocol/ai/corrections';
import { KINDS } from '../spanish/checker/kinds';
import type { Kind } from '../spanish/checker/kinds';

export function isCheckerKind(kind: CorrectionKind): kind is Kind {
  return kind in KINDS;
}

/** No one article teaches the kinds that only a model can tell. */
export function articleOfKind(kind: CorrectionKind): string | null {
  return isCheckerKind(kind) ? KINDS[kind].article : null;
}

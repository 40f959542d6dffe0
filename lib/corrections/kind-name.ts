import { isCheckerKind } from '@/core/corrections/kinds';
import type { CorrectionKind } from '@/core/protocol/ai/corrections';
import { KINDS } from '@/core/spanish/checker/kinds';

import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';

export function useKindName(): (kind: CorrectionKind) => string {
  const t = useText();
  const language = useLanguage();
  return (kind) =>
    isCheckerKind(kind) ? KINDS[kind].name[language] : t(`corrections.kinds.${kind}`);
}

import { useTranslation } from 'react-i18next';

import { isCheckerKind } from '@/core/corrections/kinds';
import type { CorrectionKind } from '@/core/protocol/ai/corrections';
import { KINDS } from '@/core/spanish/checker/kinds';

import { useLanguage } from '../i18n/i18n';

export function useKindName(): (kind: CorrectionKind) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (kind) =>
    isCheckerKind(kind) ? KINDS[kind].name[language] : t(`corrections.kinds.${kind}`);
}

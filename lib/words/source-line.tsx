import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { Credit } from '@/core/dictionary/pack';

import { useText } from '../i18n/text-context';
import { useCredit } from '../packs/packs';
import { Text } from '../platform/primitives';

/** Says who made a text, and never lets a model's or a machine's pass for a person's. */
export function creditName({ origin, name, kind }: Credit, t: TFunction): string {
  if (origin === 'model') return t('sources.modelWritten');
  if (origin === 'matched') return t('sources.matched', { name });
  return kind === 'news' || kind === 'textbook' ? t(`sources.${kind}`, { name }) : name;
}

export function SourceLine({ source, author }: { source: string; author?: string }): ReactElement {
  const t = useText();
  const credit = useCredit(source);
  const parts = [credit === undefined ? source : creditName(credit, t), author ?? ''];
  return (
    <Text className="text-xs text-muted">{parts.filter((part) => part !== '').join(' · ')}</Text>
  );
}

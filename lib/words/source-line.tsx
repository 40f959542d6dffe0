import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { unique } from '@/core/collections';
import type { Credit } from '@/core/dictionary/pack';

import { useText } from '../i18n/text-context';
import { usePacks } from '../packs/packs';
import { Text } from '../platform/primitives';

/** Says who made a text, and never lets a model's or a machine's pass for a person's. */
export function creditName({ origin, name, kind }: Credit, t: TFunction): string {
  if (origin === 'model') return t('sources.modelWritten');
  if (origin === 'matched') return t('sources.matched', { name });
  return kind === 'news' || kind === 'textbook' ? t(`sources.${kind}`, { name }) : name;
}

interface SourceLineProps {
  source: string | string[];
  author?: string;
}

export function SourceLine({ source, author = '' }: SourceLineProps): ReactElement {
  const t = useText();
  const credits = usePacks().flatMap((pack) => pack.credits);
  const names = [source].flat().map((id) => {
    const credit = credits.find((each) => each.id === id);
    return credit === undefined ? id : creditName(credit, t);
  });
  const parts = unique([...names, author]).filter((part) => part !== '');
  return <Text className="text-xs text-muted">{parts.join(' · ')}</Text>;
}

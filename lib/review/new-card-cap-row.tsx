import type { ReactElement } from 'react';

import { sortBy, unique } from '@/core/collections';

import { PickerRow } from '../components/pickers';
import { useText } from '../i18n/text-context';
import { useSetting } from '../settings/setting-controls';
import { CHOICES } from '../settings/settings';

export function NewCardCapRow(): ReactElement {
  const t = useText();
  const [cap, setCap] = useSetting('newCardCap');
  return (
    <PickerRow
      icon="cards-outline"
      title={t('review.newCardCap')}
      choices={sortBy(unique(CHOICES.newCardCap), Number)}
      labelOf={String}
      selected={cap}
      onSelect={setCap}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortBy, unique } from '@/core/collections';

import { PickerRow } from '../components/pickers';
import { useSetting } from '../settings/setting-controls';
import { CHOICES } from '../settings/settings';

export function NewCardCapRow(): ReactElement {
  const { t } = useTranslation();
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

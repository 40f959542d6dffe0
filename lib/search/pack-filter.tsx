import { useState } from 'react';
import type { ReactElement } from 'react';

import { Chip } from '../components/buttons';
import { PickerSheet } from '../components/sheet';
import { useText } from '../i18n/text-context';
import { packName } from '../packs/pack-name';
import { usePacks } from '../packs/packs';

interface PackFilterProps {
  /** Undefined for all packs. */
  selected: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function PackFilter({ selected, onSelect }: PackFilterProps): ReactElement {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const options = [
    { value: undefined, label: t('search.allPacks') },
    ...usePacks()
      .filter(({ counts }) => counts.words > 0)
      .map(({ id }) => ({ value: id, label: packName(id) })),
  ];
  return (
    <>
      <Chip
        icon="filter-variant"
        label={selected === undefined ? t('search.allPacks') : packName(selected)}
        onPress={() => {
          setOpen(true);
        }}
      />
      {isOpen && (
        <PickerSheet
          title={t('search.packFilter')}
          options={options}
          selected={selected}
          onSelect={onSelect}
          onClose={() => {
            setOpen(false);
          }}
        />
      )}
    </>
  );
}

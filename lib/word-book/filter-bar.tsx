import type { ReactElement } from 'react';

import { PickerChip } from '../components/pickers';
import { SearchField } from '../components/search-field';
import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { folderName } from './folder-name';
import { WORD_ORDERS } from './word-book';
import type { Folder, WordQuery } from './word-book';

interface FilterBarProps {
  folders: Folder[];
  query: WordQuery;
  onChange: (change: Partial<WordQuery>) => void;
}

export function FilterBar({ folders, query, onChange }: FilterBarProps): ReactElement {
  const t = useText();
  const sizeOf = (folder: string | null): number =>
    folders.reduce(
      (sum, { name, size }) => sum + (folder === null || folder === name ? size : 0),
      0,
    );
  return (
    <>
      <SearchField
        label={t('wordBook.search')}
        value={query.text}
        onChange={(text) => onChange({ text })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <PickerChip
          icon="folder-outline"
          title={t('wordBook.folder')}
          choices={[null, ...folders.map(({ name }) => name)]}
          labelOf={(folder) => `${folderName(folder)} · ${sizeOf(folder)}`}
          selected={query.folder}
          onSelect={(folder) => onChange({ folder })}
        />
        <PickerChip
          icon="sort"
          title={t('wordBook.order')}
          choices={WORD_ORDERS}
          labelOf={(order) => t(`wordBook.orders.${order}`)}
          selected={query.order}
          onSelect={(order) => onChange({ order })}
        />
      </View>
    </>
  );
}

import { memo } from 'react';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { headwordOf } from '@/core/study/lemma-ids';

import { Icon } from '../components/icon';
import { Notice } from '../components/notice';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { useFittingSize } from '../theme/large-text';
import type { SavedWord } from './word-book';

interface RowProps extends Pick<SavedWord, 'lemmaId' | 'word' | 'mark' | 'gloss'> {
  isSelected: boolean;
  onToggle: (lemmaId: string) => void;
}

const SavedWordRow = memo(function SavedWordRow({
  lemmaId,
  word,
  mark,
  gloss,
  isSelected,
  onToggle,
}: RowProps): ReactElement {
  const size = useFittingSize(word, 'text-lg', 72);
  return (
    <View className={`flex-row border-b border-rule ${isSelected ? 'bg-tint' : 'bg-card'}`}>
      <Touchable
        role="link"
        className="flex-1 py-2 pl-4"
        onPress={() => openEntry(headwordOf(lemmaId))}
      >
        <Text className={`font-semibold text-ink ${size}`}>
          {word}
          <Text className="text-sm font-normal italic text-muted">{`  ${mark}`}</Text>
        </Text>
        <Text numberOfLines={1} className="text-sm text-muted">
          {gloss}
        </Text>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={word}
        aria-checked={isSelected}
        className="w-14 items-center justify-center"
        onPress={() => onToggle(lemmaId)}
      >
        <Icon
          name={isSelected ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
          size={22}
          color={isSelected ? 'link' : 'muted'}
        />
      </Touchable>
    </View>
  );
});

interface SavedWordListProps extends Pick<RowProps, 'onToggle'> {
  words: SavedWord[];
  selected: ReadonlySet<string>;
  onEndReached: () => void;
}

export function SavedWordList({
  words,
  selected,
  onToggle,
  onEndReached,
}: SavedWordListProps): ReactElement {
  const t = useText();
  return (
    <FlatList
      className="flex-1"
      contentContainerClassName="w-full max-w-reading self-center md:px-3"
      keyboardShouldPersistTaps="handled"
      data={words}
      extraData={selected}
      renderItem={({ item }) => (
        <SavedWordRow {...item} isSelected={selected.has(item.lemmaId)} onToggle={onToggle} />
      )}
      onEndReached={onEndReached}
      ListEmptyComponent={<Notice icon="magnify" title={t('wordBook.noMatch')} />}
    />
  );
}

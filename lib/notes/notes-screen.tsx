import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { fold } from '@/core/spanish/text';

import { Icon } from '../components/icon';
import { Notice } from '../components/notice';
import { Dock, Screen } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Card } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { useGradualCount } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { openEntry } from '../shell/links';
import { useRecords } from '../storage/user-database';
import { readHighlights } from './highlights';
import type { Highlight } from './highlights';
import { NoteCard } from './note-card';
import { NoteEditor } from './note-editor';

/** A screenful. The others are read a moment later. */
const FIRST_NOTES = 8;

function openPlace({ id, docId, title }: Highlight): void {
  if (docId === null) openEntry(title);
  else router.push({ pathname: '/read/[id]', params: { id: docId, highlight: id } });
}

function NoteRow({
  highlight,
  onEdit,
}: {
  highlight: Highlight;
  onEdit: () => void;
}): ReactElement {
  const isWord = highlight.docId === null;
  return (
    <Card className="mb-2 px-4 pb-1">
      <Touchable
        role="link"
        className="-mr-2 flex-row items-center gap-2"
        onPress={() => openPlace(highlight)}
      >
        {!isWord && <Icon name="book-open-variant" size={18} />}
        <Text
          numberOfLines={1}
          className={`flex-1 ${isWord ? 'text-lg font-semibold text-ink' : 'text-sm text-muted'}`}
        >
          {highlight.title}
        </Text>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      <NoteCard highlight={highlight} onPress={onEdit} />
    </Card>
  );
}

export function NotesScreen(): ReactElement {
  const t = useText();
  const count = useGradualCount('notes', FIRST_NOTES);
  const all = useRecords(readHighlights, count === Infinity ? undefined : count);
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<Highlight>();
  const wanted = fold(query.trim());
  const shown =
    wanted === ''
      ? all
      : all?.filter(({ title, quote, noteText }) =>
          fold(`${title}\n${quote}\n${noteText}`).includes(wanted),
        );
  return (
    <Screen title={t('notes.title')}>
      {all?.length === 0 && (
        <Notice icon="marker" title={t('notes.empty')} detail={t('notes.emptyHint')} />
      )}
      {all !== undefined && all.length > 0 && (
        <>
          <FlatList
            data={shown}
            contentContainerClassName="w-full max-w-reading self-center px-3"
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => <NoteRow highlight={item} onEdit={() => setOpened(item)} />}
            ListEmptyComponent={<Notice icon="magnify" title={t('notes.noMatch')} />}
          />
          <Dock>
            <SearchField label={t('notes.search')} value={query} onChange={setQuery} />
          </Dock>
        </>
      )}
      {opened !== undefined && (
        <NoteEditor highlight={opened} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}

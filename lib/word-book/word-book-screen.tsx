import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../components/buttons';
import { Notice } from '../components/notice';
import { Dock, Screen, Scroller } from '../components/screen';
import { showToast } from '../components/toast';
import { logError } from '../diagnostics/error-log';
import { useText } from '../i18n/text-context';
import { reportFailedRead, useRecordsInFront, userDatabase } from '../storage/user-database';
import { FilterBar } from './filter-bar';
import { ImportSheet } from './import-sheet';
import { SavedWordList } from './saved-word-list';
import { SelectionBar } from './selection-bar';
import { useSelection } from './use-selection';
import { ALL_WORDS, readFolders, readWords } from './word-book';
import type { WordQuery } from './word-book';
import { exportWords } from './word-files';

/** How many words are read at first. Scrolling to the end doubles it. */
const FIRST_PAGE = 50;

export function WordBookScreen(): ReactElement {
  const t = useText();
  const [query, setQuery] = useState(ALL_WORDS);
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [isImporting, setImporting] = useState(false);
  const words = useRecordsInFront(readWords, query, limit);
  const folders = useRecordsInFront(readFolders);
  const { selected, select, toggle } = useSelection(folders);

  const changeQuery = (change: Partial<WordQuery>): void => {
    setQuery({ ...query, ...change });
    setLimit(FIRST_PAGE);
  };
  // A folder ends with its last word.
  if (query.folder !== null && folders?.every(({ name }) => name !== query.folder))
    changeQuery({ folder: null });

  const selectAll = async (): Promise<void> => {
    const all = await readWords(userDatabase(), query);
    select(all.map(({ lemmaId }) => lemmaId));
  };
  const share = (): void => {
    exportWords(query).catch((error: unknown) => {
      logError(error);
      showToast(t('wordBook.exportFailed'));
    });
  };
  const startImport = (): void => setImporting(true);

  const isEmpty = folders?.length === 0;
  const isSelecting = selected.size > 0;
  const actions = isSelecting ? (
    <>
      <IconButton
        icon="check-all"
        label={t('wordBook.selectAll')}
        onPress={() => reportFailedRead(selectAll())}
      />
      <IconButton icon="close" label={t('common.cancel')} onPress={() => select([])} />
    </>
  ) : (
    <>
      <IconButton icon="tray-arrow-down" label={t('wordBook.import.title')} onPress={startImport} />
      <IconButton icon="export-variant" label={t('wordBook.export')} onPress={share} />
    </>
  );
  return (
    <Screen
      title={isSelecting ? t('wordBook.selected', { number: selected.size }) : t('wordBook.title')}
      actions={!isEmpty && actions}
    >
      {isEmpty && (
        <Scroller>
          <Notice
            icon="star-plus-outline"
            title={t('wordBook.empty')}
            detail={t('wordBook.emptyHint')}
          >
            <Button label={t('wordBook.goSearch')} onPress={() => router.dismissTo('/')} />
            <Button quiet label={t('wordBook.import.title')} onPress={startImport} />
          </Notice>
        </Scroller>
      )}
      {!isEmpty && words !== undefined && folders !== undefined && (
        <>
          <SavedWordList
            key={JSON.stringify([query.folder, query.order])}
            words={words}
            selected={selected}
            onToggle={toggle}
            onEndReached={() => setLimit(Math.max(limit, 2 * words.length))}
          />
          <Dock>
            {isSelecting ? (
              <SelectionBar lemmaIds={[...selected]} folders={folders} onDone={() => select([])} />
            ) : (
              <FilterBar folders={folders} query={query} onChange={changeQuery} />
            )}
          </Dock>
        </>
      )}
      {isImporting && <ImportSheet onClose={() => setImporting(false)} />}
    </Screen>
  );
}

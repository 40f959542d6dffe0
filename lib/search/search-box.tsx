import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native';

import { isSpelled } from '@/core/dictionary/search/ranking';

import { IconButton } from '../components/buttons';
import { Dock } from '../components/screen';
import { SearchField } from '../components/search-field';
import { useText } from '../i18n/text-context';
import { goesForward } from '../keyboard/shortcuts';
import { useShortcuts } from '../keyboard/use-shortcuts';
import { View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import { openHit } from './hit-row';
import { hitAt, latestAnswer, moveChoice, setQuery, useLiveSearch } from './live-search';
import { DockedSuggestions } from './suggestions';

/** The chosen hit, or else the first if it is the word that was typed. */
async function openChosen(hasPane: boolean): Promise<void> {
  const search = await latestAnswer();
  const place = search.chosen ?? 0;
  const hit = hitAt(search, place);
  if (hit !== undefined && (search.chosen !== null || isSpelled(hit)))
    openHit({ hit, place, hasPane });
}

interface FieldProps {
  input: RefObject<TextInput | null>;
  onSubmit: () => void;
}

/** All that a keystroke redraws before its answer comes. */
function Field(props: FieldProps): ReactElement {
  const t = useText();
  const query = useLiveSearch((state) => state.query);
  return (
    <SearchField label={t('search.placeholder')} value={query} onChange={setQuery} {...props} />
  );
}

export function SearchBox({ hasPane }: { hasPane: boolean }): ReactElement {
  const t = useText();
  const input = useRef<TextInput>(null);
  const wantsFocus = useLiveSearch((state) => state.wantsFocus);
  useFocusEffect(
    useCallback(() => {
      if (!wantsFocus) return;
      input.current?.focus();
      useLiveSearch.setState({ wantsFocus: false });
    }, [wantsFocus]),
  );
  const openResult = (): void => void openChosen(hasPane);
  useShortcuts({
    openResult,
    chooseResult: (key) => moveChoice(goesForward(key) ? 1 : -1, hasPane),
  });
  return (
    <Dock>
      <DockedSuggestions />
      <View className="-mr-1 flex-row items-center gap-1">
        <View className="flex-1">
          <Field input={input} onSubmit={openResult} />
        </View>
        <IconButton
          icon="camera-outline"
          color="link"
          size={26}
          label={t('camera.title')}
          onPress={linkTo('/camera')}
        />
      </View>
    </Dock>
  );
}
